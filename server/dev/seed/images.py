"""Sample images. They are clean JPEGs already, so only their card size is encoded."""

import io
from functools import cache
from pathlib import Path
from uuid import UUID, uuid4

from PIL import Image as PillowImage
from PIL import ImageDraw

from roadstead.core.context import Context
from roadstead.images.encoding import FULL_QUALITY, encode_card, encode_jpeg
from roadstead.images.storage import ImageSize, get_image_path
from roadstead.models.image import Image, ImagePurpose
from roadstead.models.listing import Listing

PHOTOS_DIRECTORY = Path(__file__).with_name("photos")
REAR_PHOTO_INDEX = 2
CLOSE_UP_SIZE = (840, 560)
SCRATCHES = [
    [(250, 300), (360, 318), (480, 322), (590, 310)],
    [(290, 330), (400, 344), (540, 340)],
    [(330, 286), (420, 297), (500, 296)],
]

Box = tuple[int, int, int, int]


@cache
def encode_card_once(content: bytes) -> bytes:
    return encode_card(PillowImage.open(io.BytesIO(content)))


def add_image(context: Context, owner_id: UUID, purpose: ImagePurpose, content: bytes) -> UUID:
    """Store the JPEG `content` as the full size of a new image."""
    width, height = PillowImage.open(io.BytesIO(content)).size
    image = Image(
        id=uuid4(),
        owner_id=owner_id,
        purpose=purpose,
        width=width,
        height=height,
        created_at=context.now,
    )
    for size in ImageSize:
        path = get_image_path(context.settings.image_directory, image.id, size)
        path.parent.mkdir(parents=True, exist_ok=True)
        path.write_bytes(encode_card_once(content) if size == ImageSize.CARD else content)
    context.session.add(image)
    return image.id


def copy_listing_photos(context: Context, listing: Listing, user_id: UUID) -> list[UUID]:
    """Add the listing's own photos as handover photos."""
    directory = context.settings.image_directory
    paths = [get_image_path(directory, photo_id) for photo_id in listing.photo_ids]
    return [
        add_image(context, user_id, ImagePurpose.INSPECTION, path.read_bytes()) for path in paths
    ]


def add_damage_photo(context: Context, listing: Listing, user_id: UUID, box: Box) -> UUID:
    """Add a close-up of `box` in the listing's rear photo, with scratches drawn on it."""
    path = get_image_path(context.settings.image_directory, listing.photo_ids[REAR_PHOTO_INDEX])
    with PillowImage.open(path) as photo:
        close_up = photo.crop(box).resize(CLOSE_UP_SIZE)
    for points in SCRATCHES:
        ImageDraw.Draw(close_up).line(points, fill="#55505A", width=3, joint="curve")
    return add_image(context, user_id, ImagePurpose.INSPECTION, encode_jpeg(close_up, FULL_QUALITY))
