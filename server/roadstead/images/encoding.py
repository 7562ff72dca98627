"""Turns an upload into upright sRGB JPEGs without metadata."""

import errno
import io
import tempfile
from dataclasses import dataclass
from typing import BinaryIO

from PIL import Image, ImageCms, ImageOps, UnidentifiedImageError
from pillow_heif import register_heif_opener

from roadstead.core.errors import InvalidFieldError

register_heif_opener()

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP", "HEIF")
MAX_MEGAPIXELS = 64
FULL_SIZE = 1600
FULL_QUALITY = 85
CARD_SIZE = 720
CARD_QUALITIES = (78, 65, 50, 35, 20)
MAX_CARD_BYTES = 60_000
NO_SPACE_ERRNOS = (errno.ENOSPC, errno.EDQUOT, errno.EFBIG)
SRGB_PROFILE = ImageCms.createProfile("sRGB")


@dataclass(frozen=True)
class EncodedImage:
    full: bytes
    card: bytes
    width: int
    height: int


def decode_image(file: BinaryIO) -> Image.Image:
    """Return the upright image, at most `FULL_SIZE` on its long side, or raise 422."""
    try:
        image: Image.Image = Image.open(file, formats=ACCEPTED_FORMATS)
        # Opening reads only the header, so this refusal allocates no pixels.
        if image.width * image.height > MAX_MEGAPIXELS * 1_000_000:
            raise Image.DecompressionBombError
        if image.mode == "I;16":
            image = image.point(lambda value: value / 256).convert("L")
        elif image.mode in ("1", "P"):
            image = image.convert("RGBA")
        # At the default gap of 2, a 12-megapixel JPEG is decoded whole and not at half size.
        image.thumbnail((FULL_SIZE, FULL_SIZE), reducing_gap=1.25)
        return ImageOps.exif_transpose(image)
    except UnidentifiedImageError:
        message = "That file isn’t a photo we can read. Use a JPEG, PNG, WebP or HEIC."
        raise InvalidFieldError("unsupported_image", message, "file") from None
    except Image.DecompressionBombError:
        message = f"That photo is too large. The limit is {MAX_MEGAPIXELS} megapixels."
        raise InvalidFieldError("too_many_pixels", message, "file") from None
    except (OSError, ValueError, SyntaxError, EOFError, RuntimeError) as error:
        # Pillow asks for the file's descriptor, which moves an upload from memory to disk.
        if isinstance(error, OSError) and error.errno in NO_SPACE_ERRNOS:
            raise
        message = "That photo is damaged or incomplete. Choose it again, or use another."
        raise InvalidFieldError("damaged_image", message, "file") from None


def convert_to_srgb(image: Image.Image) -> Image.Image:
    profile = image.info.get("icc_profile")
    if image.has_transparency_data:
        background = Image.new("RGBA", image.size, "white")
        image = Image.alpha_composite(background, image.convert("RGBA")).convert("RGB")
    if profile:
        try:
            source_profile = io.BytesIO(profile)
            image = (
                ImageCms.profileToProfile(image, source_profile, SRGB_PROFILE, outputMode="RGB")
                or image
            )
        except ImageCms.PyCMSError:
            # Browsers also read an image with an unusable profile as sRGB.
            pass
    converted = image.convert("RGB")
    converted.info.clear()
    return converted


def encode_jpeg(image: Image.Image, quality: int) -> bytes:
    # Pillow holds the GIL while it encodes to memory, which would stall every request for 30 ms.
    with tempfile.TemporaryFile() as output:
        image.save(output, "JPEG", quality=quality, optimize=True)
        output.seek(0)
        return output.read()


def encode_card(image: Image.Image) -> bytes:
    """Use the highest quality that fits in `MAX_CARD_BYTES`."""
    card = image.copy()
    card.thumbnail((CARD_SIZE, CARD_SIZE))
    for quality in CARD_QUALITIES:
        content = encode_jpeg(card, quality)
        if len(content) <= MAX_CARD_BYTES:
            break
    return content


def encode_image(file: BinaryIO) -> EncodedImage:
    image = convert_to_srgb(decode_image(file))
    return EncodedImage(encode_jpeg(image, FULL_QUALITY), encode_card(image), *image.size)
