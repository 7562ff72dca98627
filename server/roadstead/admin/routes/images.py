from uuid import UUID

from fastapi import APIRouter, Response

from roadstead.admin.audit import record_action
from roadstead.admin.records import get_record
from roadstead.admin.security import CurrentAdmin
from roadstead.core.context import RequestContext
from roadstead.images.service import build_image_response
from roadstead.images.storage import ImageSize
from roadstead.models.audit import AuditAction, AuditSubject
from roadstead.models.image import Image, ImagePurpose

router = APIRouter()


@router.get("/images/{image_id}")
async def show_image(
    context: RequestContext, admin: CurrentAdmin, image_id: UUID, size: ImageSize = ImageSize.FULL
) -> Response:
    """A licence view is logged here, with the image itself, so that no page can omit it."""
    image = await get_record(context, Image, image_id)
    if image.purpose == ImagePurpose.LICENCE:
        record_action(context, admin, AuditAction.LICENCE_VIEWED, AuditSubject.USER, image.owner_id)
    return build_image_response(context, image, size)
