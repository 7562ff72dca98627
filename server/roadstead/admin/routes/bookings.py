from uuid import UUID

from fastapi import APIRouter, Request, Response
from sqlalchemy import select

from roadstead.admin.audit import list_recent_actions
from roadstead.admin.records import get_record
from roadstead.admin.rendering import render_page
from roadstead.admin.search import SearchQuery, match_bookings
from roadstead.core.context import RequestContext
from roadstead.core.pagination import fetch_page_by_time
from roadstead.handovers.comparison import build_handover_comparison
from roadstead.models.booking import Booking
from roadstead.models.user import User

router = APIRouter(prefix="/bookings")


@router.get("")
async def show_bookings(request: Request, context: RequestContext, search: SearchQuery) -> Response:
    statement = (
        select(Booking, User)
        .join(User, User.id == Booking.renter_id)
        .where(await match_bookings(context, search.query))
    )
    rows, next_cursor = await fetch_page_by_time(
        context.session, statement, Booking.requested_at, Booking.id, search
    )
    return render_page(
        request, "bookings.html", rows=rows, query=search.query, next_cursor=next_cursor
    )


@router.get("/{booking_id}")
async def show_booking(request: Request, context: RequestContext, booking_id: UUID) -> Response:
    booking = await get_record(context, Booking, booking_id)
    return render_page(
        request,
        "booking.html",
        booking=booking,
        owner=await get_record(context, User, booking.owner_id),
        renter=await get_record(context, User, booking.renter_id),
        handovers=await build_handover_comparison(context, booking),
        audit_rows=await list_recent_actions(context, booking_id),
    )
