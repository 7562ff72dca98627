"""The home page, the queues' lists, the audit log and images."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Request, Response

from roadstead.admin.audit import fetch_audit_page, list_recent_actions, record_action
from roadstead.admin.queue_definitions import QUEUES
from roadstead.admin.queues import fetch_queue_page, summarize_queue
from roadstead.admin.records import get_record
from roadstead.admin.rendering import render_page
from roadstead.admin.security import CurrentAdmin
from roadstead.core.context import RequestContext
from roadstead.core.errors import NotFoundError
from roadstead.core.pagination import PageParameters, PageQuery
from roadstead.images.service import build_image_response
from roadstead.images.storage import ImageSize
from roadstead.models.audit import AuditAction, AuditSubject
from roadstead.models.image import Image, ImagePurpose

router = APIRouter()


class AuditLogParameters(PageParameters):
    subject: UUID | None = None


@router.get("/")
async def show_home(request: Request, context: RequestContext) -> Response:
    summaries = [await summarize_queue(context, queue) for queue in QUEUES]
    audit_rows = await list_recent_actions(context)
    return render_page(request, "home.html", summaries=summaries, audit_rows=audit_rows)


@router.get("/queues/{name}")
async def show_queue(
    request: Request, context: RequestContext, name: str, page: PageQuery
) -> Response:
    queue = next((queue for queue in QUEUES if queue.name == name), None)
    if queue is None:
        raise NotFoundError("queue_not_found", "There is no such queue.")
    items, next_cursor = await fetch_queue_page(context, queue, page)
    return render_page(request, "queue.html", queue=queue, items=items, next_cursor=next_cursor)


@router.get("/audit-log")
async def show_audit_log(
    request: Request, context: RequestContext, page: Annotated[AuditLogParameters, Query()]
) -> Response:
    audit_rows, next_cursor = await fetch_audit_page(context, page, page.subject)
    return render_page(
        request,
        "audit_log.html",
        audit_rows=audit_rows,
        subject_id=page.subject,
        next_cursor=next_cursor,
    )


@router.get("/images/{image_id}")
async def show_image(
    context: RequestContext, admin: CurrentAdmin, image_id: UUID, size: ImageSize = ImageSize.FULL
) -> Response:
    """A licence view is logged here, with the image itself, so that no page can omit it."""
    image = await get_record(context, Image, image_id)
    if image.purpose == ImagePurpose.LICENCE:
        record_action(context, admin, AuditAction.LICENCE_VIEWED, AuditSubject.USER, image.owner_id)
    return build_image_response(context, image, size)
