import warnings
from contextlib import suppress
from io import BytesIO

import pytest
from hypothesis import given
from hypothesis import strategies as st
from PIL import ExifTags, Image

from okawari.media.errors import MediaTooLargeError, MediaUnsupportedError
from okawari.media.files import prepare_files
from okawari.media.images import ACCEPTED_FORMATS, MAX_PHOTO_BYTES, decode_photo
from tests.support.images import create_jpeg, encode_image


def store_photo(content, size="full"):
    return prepare_files("photo", BytesIO(content)).files_by_size[size].getvalue()


def create_sideways_jpeg():
    """The left half is red, which is the top half once orientation 6 is applied."""
    image = Image.new("RGB", (40, 20), "blue")
    image.paste("red", (0, 0, 20, 20))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (35.0, 39.0, 29.0)}
    return encode_image(image, "JPEG", exif=exif, comment="private", xmp=b"<private/>")


def test_the_exif_orientation_is_applied():
    image = Image.open(BytesIO(store_photo(create_sideways_jpeg())))

    assert image.size == (20, 40)
    assert image.getpixel((10, 5)) == pytest.approx((255, 0, 0), abs=10)


@pytest.mark.parametrize("size", ["full", "thumbnail"])
def test_gps_and_all_other_metadata_are_removed(size):
    content = store_photo(create_sideways_jpeg(), size)

    assert dict(Image.open(BytesIO(content)).getexif()) == {}
    assert b"private" not in content


@pytest.mark.parametrize(("size", "expected"), [("full", (2048, 512)), ("thumbnail", (640, 160))])
def test_a_large_photo_is_scaled_down(size, expected):
    assert Image.open(BytesIO(store_photo(create_jpeg((4000, 1000)), size))).size == expected


def test_a_photo_that_is_reduced_in_strips_has_no_seam():
    content = encode_image(Image.new("RGB", (1501, 1499), "red"), "PNG", compress_level=1)

    decoded = decode_photo(BytesIO(content), 500)

    assert decoded.getcolors() == [(decoded.width * decoded.height, (255, 0, 0))]


@given(st.sampled_from(ACCEPTED_FORMATS), st.integers(0, 10_000), st.binary(min_size=1, max_size=8))
def test_a_damaged_photo_is_stored_or_refused_with_an_api_error(image_format, offset, damage):
    sideways = Image.open(BytesIO(create_sideways_jpeg()))
    content = bytearray(encode_image(sideways, image_format, exif=sideways.getexif()))
    start = offset % len(content)
    content[start : start + len(damage)] = damage

    with (
        suppress(MediaTooLargeError, MediaUnsupportedError),
        warnings.catch_warnings(action="ignore"),
    ):
        assert store_photo(bytes(content)).startswith(b"\xff\xd8")


@pytest.mark.parametrize(
    ("image", "image_format", "expected_color"),
    [
        (Image.new("RGBA", (8, 8), (0, 0, 0, 0)), "PNG", (255, 255, 255)),
        (Image.new("I;16", (8, 8), 32768), "PNG", (128, 128, 128)),
        (Image.new("1", (8, 8), 0), "PNG", (0, 0, 0)),
        (Image.new("RGB", (8, 8), "red").quantize(), "GIF", (255, 0, 0)),
        (Image.new("RGB", (8, 8), "red"), "WEBP", (255, 0, 0)),
        (Image.new("CMYK", (8, 8), (0, 255, 255, 0)), "JPEG", (255, 0, 0)),
    ],
    ids=["transparent", "16-bit", "1-bit", "palette", "WebP", "CMYK"],
)
def test_other_pixel_formats_keep_their_appearance(image, image_format, expected_color):
    decoded = decode_photo(BytesIO(encode_image(image, image_format)), 100)

    assert decoded.getpixel((4, 4)) == pytest.approx(expected_color, abs=5)


@pytest.mark.parametrize(
    "content",
    [
        b"",
        b"<svg xmlns='http://www.w3.org/2000/svg'/>",
        create_jpeg((400, 400))[:-500],
        encode_image(Image.new("RGB", (8, 8)), "TIFF"),
    ],
    ids=["empty", "SVG", "truncated", "TIFF"],
)
def test_a_file_that_is_not_a_supported_photo_is_refused(content):
    with pytest.raises(MediaUnsupportedError):
        store_photo(content)


@pytest.mark.parametrize("size", [(7100, 7100), (14000, 14000)])
def test_more_than_50_megapixels_are_refused(size):
    header = bytearray(create_jpeg((8, 8)))
    size_offset = header.index(b"\xff\xc0") + 5
    header[size_offset : size_offset + 4] = b"".join(edge.to_bytes(2) for edge in size)

    with pytest.raises(MediaTooLargeError, match="50 megapixels"):
        store_photo(bytes(header))


def test_more_than_15_megabytes_are_refused():
    with pytest.raises(MediaTooLargeError, match="15 MB"):
        store_photo(create_jpeg() + bytes(MAX_PHOTO_BYTES))
