from datetime import timedelta
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, UploadFile
from fastapi.responses import FileResponse

from roadstead.auth.dependencies import BearerCredentials, SessionUser, get_current_session
from roadstead.core.body_limit import FILE_TOO_LARGE_MESSAGE, MAX_FILE_BYTES
from roadstead.core.context import RequestContext
from roadstead.core.errors import NotFoundError, TooLargeError
from roadstead.core.rate_limits import RateLimit, check_rate_limit
from roadstead.core.schemas import ApiModel
from roadstead.images.service import (
    PUBLIC_PURPOSES,
    build_image_response,
    build_image_url,
    store_image,
)
from roadstead.images.storage import ImageSize
from roadstead.models.image import Image, ImagePurpose

router = APIRouter(prefix="/images", tags=["Images"])

UPLOAD_LIMIT = RateLimit("uploads", 300, timedelta(hours=1))


class UploadedImage(ApiModel):
    id: UUID
    url: str


@router.post("", status_code=201)
async def upload_image(
    context: RequestContext,
    user: SessionUser,
    file: UploadFile,
    purpose: Annotated[ImagePurpose, Form()],
) -> UploadedImage:
    if file.size and file.size > MAX_FILE_BYTES:
        raise TooLargeError("too_large", FILE_TOO_LARGE_MESSAGE)
    # Return the connection that authentication took: uploads queue for the encoder.
    await context.session.close()
    await check_rate_limit(context, UPLOAD_LIMIT, user.id)
    image = await store_image(context, user.id, file.file, purpose)
    return UploadedImage(id=image.id, url=build_image_url(image.id))


@router.get(
    "/{image_id}", response_class=FileResponse, responses={200: {"content": {"image/jpeg": {}}}}
)
async def get_image(
    context: RequestContext,
    credentials: BearerCredentials,
    image_id: UUID,
    size: ImageSize = ImageSize.FULL,
) -> FileResponse:
    """Listing photos and avatars need no session. Other images go only to their parties."""
    image = await context.session.get(Image, image_id)
    if image and image.purpose in PUBLIC_PURPOSES:
        return build_image_response(context, image, size)
    user = (await get_current_session(context, credentials)).user
    if image and user.id in (image.owner_id, image.shared_with_user_id):
        return build_image_response(context, image, size)
    raise NotFoundError("image_not_found", "This photo is no longer available.")
