import io
import random

import pytest
from PIL import ExifTags, Image, ImageCms

from roadstead.images.encoding import encode_image
from tests.factories.images import build_image_bytes


def reencode(content):
    return Image.open(io.BytesIO(encode_image(io.BytesIO(content)).full))


def build_phone_photo(image_format):
    """Return a photo stored sideways, with a location. Upright, it is red above blue."""
    image = Image.new("RGB", (80, 40), "blue")
    image.paste("red", (0, 0, 40, 40))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSLatitude] = (25.0, 46.0, 27.0)
    profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    file = io.BytesIO()
    image.save(file, image_format, exif=exif.tobytes(), icc_profile=profile, comment=b"Home")
    return file.getvalue()


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "HEIF"])
def test_rotated_photo_is_stored_upright(image_format):
    image = reencode(build_phone_photo(image_format))

    assert image.size == (40, 80)
    assert image.getpixel((20, 10)) == pytest.approx((255, 0, 0), abs=10)


@pytest.mark.parametrize("image_format", ["JPEG", "HEIF"])
def test_metadata_is_removed(image_format):
    image = reencode(build_phone_photo(image_format))

    assert {"exif", "icc_profile", "xmp", "comment"} & set(image.info) == set()


@pytest.mark.parametrize(
    ("size", "expected_size"), [((4000, 3000), (1600, 1200)), ((300, 200), (300, 200))]
)
def test_long_side_is_at_most_1600_pixels(size, expected_size):
    assert reencode(build_image_bytes(size)).size == expected_size


@pytest.mark.parametrize(
    ("image_format", "mode", "color", "expected_color"),
    [
        ("PNG", "RGBA", (0, 0, 0, 0), (255, 255, 255)),
        ("PNG", "I;16", 32768, (128, 128, 128)),
        ("PNG", "P", (255, 0, 0), (255, 0, 0)),
        ("JPEG", "CMYK", (255, 0, 0, 0), (0, 255, 255)),
    ],
)
def test_other_color_modes_become_rgb(image_format, mode, color, expected_color):
    image = reencode(build_image_bytes(image_format=image_format, mode=mode, color=color))

    assert image.getpixel((5, 5)) == pytest.approx(expected_color, abs=3)


def test_card_of_a_detailed_photo_is_under_60_kb():
    noise = Image.frombytes("RGB", (1600, 1200), random.Random(1).randbytes(1600 * 1200 * 3))
    file = io.BytesIO()
    noise.save(file, "JPEG")

    assert len(encode_image(file).card) <= 60_000
