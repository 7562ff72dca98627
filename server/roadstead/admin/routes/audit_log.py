from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Request, Response

from roadstead.admin.audit import fetch_audit_page
from roadstead.admin.rendering import render_page
from roadstead.core.context import RequestContext
from roadstead.core.pagination import PageParameters

router = APIRouter()


class AuditLogParameters(PageParameters):
    subject: UUID | None = None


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
