"""Handover photos for the seeded trips, made from each listing's own photos."""

import io
import shutil
from uuid import UUID, uuid4

from PIL import Image as PillowImage
from PIL import ImageDraw

from roadstead.core.context import Context
from roadstead.images.service import store_image
from roadstead.images.storage import ImageSize, get_image_path
from roadstead.models.image import Image, ImagePurpose
from roadstead.models.listing import Listing

REAR_PHOTO_INDEX = 2
CLOSE_UP_SIZE = (840, 560)
SCRATCHES = [
    [(250, 300), (360, 318), (480, 322), (590, 310)],
    [(290, 330), (400, 344), (540, 340)],
    [(330, 286), (420, 297), (500, 296)],
]

Box = tuple[int, int, int, int]


async def copy_listing_photos(context: Context, listing: Listing, user_id: UUID) -> list[UUID]:
    """Copy the encoded files: encoding eight uploads for each trip would take half a minute."""
    directory = context.settings.image_directory
    copies = []
    for photo_id in listing.photo_ids:
        source = await context.session.get_one(Image, photo_id)
        copy = Image(
            id=uuid4(),
            owner_id=user_id,
            purpose=ImagePurpose.INSPECTION,
            width=source.width,
            height=source.height,
            created_at=context.now,
        )
        for size in ImageSize:
            path = get_image_path(directory, copy.id, size)
            path.parent.mkdir(exist_ok=True)
            shutil.copyfile(get_image_path(directory, photo_id, size), path)
        copies.append(copy)
    context.session.add_all(copies)
    return [copy.id for copy in copies]


async def upload_damage_photo(context: Context, listing: Listing, user_id: UUID, box: Box) -> UUID:
    """Upload a close-up of `box` in the listing's rear photo, with scratches drawn on it."""
    path = get_image_path(context.settings.image_directory, listing.photo_ids[REAR_PHOTO_INDEX])
    with PillowImage.open(path) as photo:
        close_up = photo.crop(box).resize(CLOSE_UP_SIZE)
    for points in SCRATCHES:
        ImageDraw.Draw(close_up).line(points, fill="#55505A", width=3, joint="curve")
    file = io.BytesIO()
    close_up.save(file, "JPEG", quality=90)
    return (await store_image(context, user_id, file, ImagePurpose.INSPECTION)).id
