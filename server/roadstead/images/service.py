import asyncio
from collections.abc import Sequence
from concurrent.futures import ThreadPoolExecutor
from typing import BinaryIO
from uuid import UUID, uuid4

import structlog
from fastapi.responses import FileResponse
from sqlalchemy import ColumnElement, delete, select

from roadstead.core.context import Context
from roadstead.core.errors import InvalidFieldError, UnavailableError
from roadstead.images.encoding import encode_image
from roadstead.images.storage import (
    ImageSize,
    delete_image_files,
    get_image_path,
    write_image_files,
)
from roadstead.models.image import Image, ImagePurpose
from roadstead.outbox.service import OutboxPayload, enqueue_task

logger = structlog.get_logger()

PUBLIC_PURPOSES = (ImagePurpose.LISTING, ImagePurpose.AVATAR)
URL_PREFIX = "/images/"
# Two at a time: a decoded 64-megapixel photo takes about 250 MB.
encoding_executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="image-encoding")


class DeleteImageFiles(OutboxPayload):
    image_ids: list[UUID]


def build_image_url(image_id: UUID) -> str:
    """Return the server-relative URL. Clients add `?size=card` for the small size."""
    return f"{URL_PREFIX}{image_id}"


def build_optional_image_url(image_id: UUID | None) -> str | None:
    return build_image_url(image_id) if image_id else None


async def store_image(
    context: Context, owner_id: UUID, file: BinaryIO, purpose: ImagePurpose
) -> Image:
    loop = asyncio.get_running_loop()
    image_id = uuid4()
    try:
        encoded = await loop.run_in_executor(encoding_executor, encode_image, file)
        directory = context.settings.image_directory
        await asyncio.to_thread(write_image_files, directory, image_id, encoded)
    except OSError as error:
        logger.error("image_write_failed", exc_info=error)
        message = "We couldn’t store that photo. Try again in a moment."
        raise UnavailableError("image_not_stored", message) from error
    image = Image(
        id=image_id,
        owner_id=owner_id,
        purpose=purpose,
        width=encoded.width,
        height=encoded.height,
        created_at=context.now,
    )
    context.session.add(image)
    await context.session.flush()
    return image


async def claim_images(
    context: Context,
    user_id: UUID,
    image_ids: Sequence[UUID],
    purpose: ImagePurpose,
    shared_with_user_id: UUID | None = None,
    field: str = "imageIds",
) -> list[Image]:
    """Return the images in order, or raise 422 unless each is the user's own upload for `purpose`.

    A private image can be shared with one other user only.
    """
    if len(set(image_ids)) < len(image_ids):
        raise InvalidFieldError("duplicate_image", "The same photo was added twice.", field)
    found_images = await context.session.scalars(
        select(Image)
        .where(Image.id.in_(image_ids), Image.owner_id == user_id, Image.purpose == purpose)
        .order_by(Image.id)
        .with_for_update(key_share=True)
    )
    images = {
        image.id: image
        for image in found_images
        if image.shared_with_user_id in (None, shared_with_user_id)
    }
    if len(images) < len(image_ids):
        raise InvalidFieldError("unknown_image", "A photo is missing. Add it again.", field)
    for image in images.values():
        image.shared_with_user_id = shared_with_user_id
    return [images[image_id] for image_id in image_ids]


async def delete_images(context: Context, condition: ColumnElement[bool]) -> None:
    """Delete the rows that match `condition` now, and their files after the commit."""
    statement = delete(Image).where(condition).returning(Image.id)
    if image_ids := list(await context.session.scalars(statement)):
        await enqueue_task(context, DeleteImageFiles(image_ids=image_ids))


async def remove_files(context: Context, payload: DeleteImageFiles, _idempotency_key: str) -> None:
    await asyncio.to_thread(delete_image_files, context.settings.image_directory, payload.image_ids)


def build_image_response(context: Context, image: Image, size: ImageSize) -> FileResponse:
    """Serve the file. The caller has checked that the requester may see it."""
    is_public = image.purpose in PUBLIC_PURPOSES
    return FileResponse(
        get_image_path(context.settings.image_directory, image.id, size),
        media_type="image/jpeg",
        headers={"Cache-Control": "public, max-age=604800, immutable" if is_public else "no-store"},
    )
