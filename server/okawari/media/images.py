import os
import warnings
from io import BytesIO
from typing import BinaryIO

from PIL import Image, ImageOps

from okawari.media.errors import MediaTooLargeError, MediaUnsupportedError

MAX_PHOTO_BYTES = 15 * 1024 * 1024
MAX_PIXEL_COUNT = 50_000_000
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP", "GIF")
JPEG_QUALITY = 85
PIXEL_LIMIT_MESSAGE = f"A photo must not exceed {MAX_PIXEL_COUNT // 1_000_000} megapixels"

# open_photo enforces a lower limit than the one that Pillow warns about.
warnings.simplefilter("ignore", Image.DecompressionBombWarning)


def open_photo(file: BinaryIO) -> Image.Image:
    """Check the format and the limits from the header, without decoding any pixel."""
    if file.seek(0, os.SEEK_END) > MAX_PHOTO_BYTES:
        raise MediaTooLargeError(f"A photo must not exceed {MAX_PHOTO_BYTES // 1024**2} MB")
    file.seek(0)
    try:
        image = Image.open(file, formats=ACCEPTED_FORMATS)
    except Image.DecompressionBombError as error:
        raise MediaTooLargeError(PIXEL_LIMIT_MESSAGE) from error
    except (OSError, ValueError) as error:
        raise MediaUnsupportedError(
            f"A photo must be in one of the formats {', '.join(ACCEPTED_FORMATS)}"
        ) from error
    if image.width * image.height > MAX_PIXEL_COUNT:
        raise MediaTooLargeError(PIXEL_LIMIT_MESSAGE)
    return image


def decode_photo(file: BinaryIO, max_edge: int) -> Image.Image:
    """Return an upright RGB image without metadata, at most `max_edge` pixels on either side."""
    image = open_photo(file)
    try:
        return normalize_image(image, max_edge)
    # Pillow reports a damaged PNG chunk or EXIF block as SyntaxError.
    except (OSError, ValueError, SyntaxError) as error:
        raise MediaUnsupportedError("The photo is truncated or damaged") from error


def normalize_image(image: Image.Image, max_edge: int) -> Image.Image:
    if image.mode == "I;16":
        # A direct conversion to 8 bits clips the values instead of scaling them.
        image = image.point(lambda value: value / 256).convert("L")
    elif image.mode in {"1", "P"}:
        # Pillow resizes these modes with nearest-neighbour sampling only.
        image = image.convert("RGBA")
    image.thumbnail((max_edge, max_edge))
    upright = ImageOps.exif_transpose(image).convert("RGBA")
    flattened = Image.new("RGB", upright.size, "white")
    flattened.paste(upright, mask=upright)
    return flattened


def encode_jpeg(image: Image.Image, max_edge: int) -> bytes:
    resized = image.copy()
    resized.thumbnail((max_edge, max_edge))
    buffer = BytesIO()
    resized.save(buffer, "JPEG", quality=JPEG_QUALITY)
    return buffer.getvalue()
