import math
import os
import struct
import warnings
from io import BytesIO
from typing import BinaryIO

from PIL import ExifTags, Image, ImageOps

from okawari.media.errors import MediaTooLargeError, MediaUnsupportedError

MAX_PHOTO_BYTES = 15 * 1024 * 1024
MAX_MEGAPIXELS = 50
# The WebP decoder holds three copies of the image.
MAX_WEBP_MEGAPIXELS = 16
# A very thin image costs far more memory and time than its pixel count suggests.
MAX_EDGE_LENGTH = 65_535
STRIP_PIXEL_COUNT = 1_000_000
ORIENTATION_TAG = ExifTags.Base.Orientation
ORIENTATIONS = range(1, 9)
UPRIGHT_ORIENTATION = 1
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP", "GIF")
JPEG_QUALITY = 85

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
        raise MediaTooLargeError(f"A photo must not exceed {MAX_MEGAPIXELS} megapixels") from error
    except (OSError, ValueError) as error:
        raise MediaUnsupportedError(
            f"A photo must be in one of the formats {', '.join(ACCEPTED_FORMATS)}"
        ) from error
    max_megapixels = MAX_WEBP_MEGAPIXELS if image.format == "WEBP" else MAX_MEGAPIXELS
    if image.width * image.height > max_megapixels * 1_000_000 or max(image.size) > MAX_EDGE_LENGTH:
        raise MediaTooLargeError(
            f"A {image.format} photo must not exceed {max_megapixels} megapixels "
            f"or {MAX_EDGE_LENGTH} pixels on a side"
        )
    return image


def decode_photo(file: BinaryIO, max_edge: int) -> Image.Image:
    """Return an upright RGB image without metadata, at most `max_edge` pixels on either side."""
    image = open_photo(file)
    try:
        return normalize_image(image, max_edge)
    # Pillow reports a damaged PNG chunk as SyntaxError.
    except (OSError, ValueError, SyntaxError) as error:
        raise MediaUnsupportedError("The photo is truncated or damaged") from error


def normalize_image(image: Image.Image, max_edge: int) -> Image.Image:
    scale = min(1, max_edge / max(image.size))
    # A JPEG then decodes directly at a half, a quarter or an eighth of its size.
    image.draft(None, (math.ceil(image.width * scale), math.ceil(image.height * scale)))
    reduced = flatten_and_reduce(image, max(1, max(image.size) // max_edge))
    reduced.thumbnail((max_edge, max_edge))
    reduced.getexif()[ORIENTATION_TAG] = read_orientation(image)
    upright = ImageOps.exif_transpose(reduced)
    upright.info.clear()
    return upright


def read_orientation(image: Image.Image) -> int:
    """A damaged EXIF block counts as upright: the pixels are still worth keeping."""
    try:
        orientation = image.getexif().get(ORIENTATION_TAG)
    except (IndexError, SyntaxError, ValueError, struct.error):
        return UPRIGHT_ORIENTATION
    if isinstance(orientation, int) and orientation in ORIENTATIONS:
        return orientation
    return UPRIGHT_ORIENTATION


def flatten_and_reduce(image: Image.Image, factor: int) -> Image.Image:
    """Work in horizontal strips, so that no second copy of a large image is in memory."""
    size = (math.ceil(image.width / factor), math.ceil(image.height / factor))
    result = Image.new("RGB", size, "white")
    strip_height = math.ceil(STRIP_PIXEL_COUNT / image.width / factor) * factor
    for top in range(0, image.height, strip_height):
        strip = image.crop((0, top, image.width, min(top + strip_height, image.height)))
        if strip.mode == "I;16":
            # A direct conversion to 8 bits clips the values instead of scaling them.
            strip = strip.point(lambda value: value / 256).convert("L")
        reduced_strip = strip.convert("RGBA").reduce(factor)
        result.paste(reduced_strip, (0, top // factor), mask=reduced_strip)
    return result


def encode_jpeg(image: Image.Image, max_edge: int) -> bytes:
    resized = image.copy()
    resized.thumbnail((max_edge, max_edge))
    buffer = BytesIO()
    resized.save(buffer, "JPEG", quality=JPEG_QUALITY)
    return buffer.getvalue()
