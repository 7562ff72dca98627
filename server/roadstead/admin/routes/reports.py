from uuid import UUID

from fastapi import APIRouter, Request, Response
from sqlalchemy import func, select

from roadstead.admin.audit import record_action
from roadstead.admin.labels import get_label
from roadstead.admin.records import get_record
from roadstead.admin.rendering import redirect_to, render_page
from roadstead.admin.security import CurrentAdmin, require_not_own_case
from roadstead.core.context import RequestContext
from roadstead.models.audit import AuditAction, AuditSubject
from roadstead.models.listing import Listing
from roadstead.models.report import Report
from roadstead.models.user import User
from roadstead.privacy.reports import resolve_report

router = APIRouter(prefix="/reports")


@router.get("/{report_id}")
async def show_report(
    request: Request, context: RequestContext, admin: CurrentAdmin, report_id: UUID
) -> Response:
    report = await get_record(context, Report, report_id)
    # The page names the reporter, whom the reported user must not learn.
    require_not_own_case(admin, report.reported_user_id)
    count_reports = select(func.count()).where(Report.reported_user_id == report.reported_user_id)
    return render_page(
        request,
        "report.html",
        report=report,
        reporter=await get_record(context, User, report.reporter_id),
        user=await get_record(context, User, report.reported_user_id),
        listing=report.listing_id and await get_record(context, Listing, report.listing_id),
        report_count=await context.session.scalar(count_reports),
        is_own_case=admin.id == report.reporter_id,
    )


@router.post("/{report_id}/close")
async def close_report(context: RequestContext, admin: CurrentAdmin, report_id: UUID) -> Response:
    report = await get_record(context, Report, report_id)
    require_not_own_case(admin, report.reporter_id, report.reported_user_id)
    await resolve_report(context, report_id)
    action = AuditAction.REPORT_CLOSED
    record_action(
        context, admin, action, AuditSubject.USER, report.reported_user_id, get_label(report.reason)
    )
    return redirect_to("/queues/reports", action)
