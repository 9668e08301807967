"""Photo extractors for tests. A picture of one solid colour selects a scripted outcome."""

import asyncio
from io import BytesIO

from PIL import Image, ImageStat

from okawari.imports.errors import ExtractionFailedError
from okawari.imports.extractor import PhotoExtractor
from okawari.imports.structuring.draft import Draft

Color = tuple[int, int, int]

SUCCESS_COLOR = (0, 255, 0)
FAILURE_COLOR = (255, 0, 0)
NO_RESPONSE_COLOR = (0, 0, 255)
NO_RECIPE_COLOR = (255, 255, 0)
SCRIPT_COLORS = (SUCCESS_COLOR, FAILURE_COLOR, NO_RESPONSE_COLOR, NO_RECIPE_COLOR)
COLOR_TOLERANCE = 24

SCRIPTED_DRAFT = Draft(
    title="Lemon pancakes",
    servings=2,
    ingredients=["200 g flour", "2 eggs", "1 lemon", "1/2 tsp salt"],
    steps=["Whisk everything into a smooth batter.", "Fry for 2 minutes on each side."],
    doubtful_lines=["1/2 tsp salt"],
)


def find_script_color(image: bytes) -> Color | None:
    mean_color = ImageStat.Stat(Image.open(BytesIO(image))).mean
    for color in SCRIPT_COLORS:
        if all(
            abs(mean - value) < COLOR_TOLERANCE
            for mean, value in zip(mean_color, color, strict=True)
        ):
            return color
    return None


class FakePhotoExtractor:
    """Scripts the outcome by the first image's colour, so that parallel tests share no state.

    Any other image goes to `real_extractor`, or succeeds if there is none.
    """

    def __init__(self, real_extractor: PhotoExtractor | None = None) -> None:
        self._real_extractor = real_extractor

    async def extract_recipe(self, images: list[bytes]) -> Draft | None:
        color = find_script_color(images[0])
        if color is None and self._real_extractor:
            return await self._real_extractor.extract_recipe(images)
        if color == FAILURE_COLOR:
            raise ExtractionFailedError("The image has the colour that scripts a failure")
        if color == NO_RESPONSE_COLOR:
            await asyncio.Event().wait()
        return None if color == NO_RECIPE_COLOR else SCRIPTED_DRAFT
