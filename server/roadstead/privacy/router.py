from datetime import timedelta

from fastapi import APIRouter
from fastapi.responses import StreamingResponse

from roadstead.auth.dependencies import SessionUser
from roadstead.core.context import RequestContext
from roadstead.core.rate_limits import RateLimit, check_rate_limit
from roadstead.privacy import deletion
from roadstead.privacy.export import build_archive
from roadstead.privacy.reports import create_report
from roadstead.privacy.schemas import DeletionStatus, ReportRequest
from roadstead.privacy.status import build_deletion_status

router = APIRouter()

EXPORT_LIMIT = RateLimit("data_exports", 5, timedelta(hours=1))
REPORT_LIMIT = RateLimit("reports", 20, timedelta(hours=1))


@router.get("/me/deletion", tags=["Deletion"])
async def get_deletion_status(context: RequestContext, user: SessionUser) -> DeletionStatus:
    return await build_deletion_status(context, user)


@router.post("/me/deletion", tags=["Deletion"])
async def request_deletion(context: RequestContext, user: SessionUser) -> DeletionStatus:
    """Record the request. Repeating it keeps the first deadline."""
    await deletion.request_deletion(context, user)
    return await build_deletion_status(context, user)


@router.delete("/me/deletion", tags=["Deletion"], status_code=204)
async def withdraw_deletion(context: RequestContext, user: SessionUser) -> None:
    await deletion.withdraw_deletion(context, user)


@router.get(
    "/me/export",
    tags=["Export"],
    response_class=StreamingResponse,
    responses={200: {"content": {"application/zip": {}}}},
)
async def export_my_data(context: RequestContext, user: SessionUser) -> StreamingResponse:
    await check_rate_limit(context, EXPORT_LIMIT, user.id)
    headers = {"Content-Disposition": 'attachment; filename="roadstead-data.zip"'}
    return StreamingResponse(
        await build_archive(context, user.id), headers=headers, media_type="application/zip"
    )


@router.post("/reports", tags=["Reports"], status_code=204)
async def report_abuse(context: RequestContext, user: SessionUser, body: ReportRequest) -> None:
    await check_rate_limit(context, REPORT_LIMIT, user.id)
    await create_report(context, user.id, body)
