from uuid import UUID

from roadstead.core.context import Context
from roadstead.core.errors import ConflictError
from roadstead.listings.service import get_visible_listing
from roadstead.models.report import Report
from roadstead.privacy.schemas import ReportRequest
from roadstead.users.service import get_user


async def find_reported_user_id(
    context: Context, reporter_id: UUID, request: ReportRequest
) -> UUID:
    if request.listing_id:
        return (await get_visible_listing(context, request.listing_id, reporter_id)).owner_id
    assert request.user_id
    return (await get_user(context, request.user_id)).id


async def create_report(context: Context, reporter_id: UUID, request: ReportRequest) -> None:
    reported_user_id = await find_reported_user_id(context, reporter_id, request)
    if reported_user_id == reporter_id:
        raise ConflictError("own_account", "You can’t report yourself or your own listing.")
    context.session.add(
        Report(
            reporter_id=reporter_id,
            reported_user_id=reported_user_id,
            listing_id=request.listing_id,
            reason=request.reason,
            details=request.details,
            created_at=context.now,
        )
    )


async def resolve_report(context: Context, report_id: UUID) -> None:
    report = await context.session.get_one(
        Report, report_id, with_for_update=True, populate_existing=True
    )
    if report.resolved_at:
        raise ConflictError("report_resolved", "This report has already been closed.")
    report.resolved_at = context.now
