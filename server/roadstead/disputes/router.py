from uuid import UUID

from fastapi import APIRouter

from roadstead.auth.dependencies import SessionUser
from roadstead.bookings.access import get_booking_for_party
from roadstead.core.context import RequestContext
from roadstead.disputes.case import build_trip_dispute
from roadstead.disputes.schemas import DisputeStatementInput, ProblemReportInput, TripDispute
from roadstead.disputes.service import file_answer, file_report

router = APIRouter(prefix="/bookings/{booking_id}/dispute", tags=["Disputes"])


@router.post("", status_code=201)
async def report_problem(
    context: RequestContext, user: SessionUser, booking_id: UUID, body: ProblemReportInput
) -> TripDispute:
    booking = await file_report(context, user, booking_id, body)
    return await build_trip_dispute(context, booking, user.id)


@router.get("")
async def get_dispute(context: RequestContext, user: SessionUser, booking_id: UUID) -> TripDispute:
    booking = await get_booking_for_party(context, user.id, booking_id)
    return await build_trip_dispute(context, booking, user.id)


@router.post("/answer")
async def answer_dispute(
    context: RequestContext, user: SessionUser, booking_id: UUID, body: DisputeStatementInput
) -> TripDispute:
    booking = await file_answer(context, user, booking_id, body)
    return await build_trip_dispute(context, booking, user.id)
