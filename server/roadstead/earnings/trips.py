"""Gross, fee and net per trip: the sum of each booking's ledger entries."""

from collections import defaultdict
from datetime import datetime
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.orm import aliased

from roadstead.core.context import Context
from roadstead.core.pagination import PageParameters, fetch_page_by_time
from roadstead.earnings.schemas import TripEarning, TripEarningPage, TripEarningStatus
from roadstead.images.service import build_optional_image_url
from roadstead.models.booking import Booking, BookingState
from roadstead.models.ledger import LedgerEntry, LedgerReason

EarlierEntry = aliased(LedgerEntry)
IS_FIRST_ENTRY_OF_BOOKING = ~exists().where(
    EarlierEntry.booking_id == LedgerEntry.booking_id,
    EarlierEntry.sequence_number < LedgerEntry.sequence_number,
)


def get_status(booking: Booking, available_at: datetime, now: datetime) -> TripEarningStatus:
    if booking.state == BookingState.DISPUTED:
        return TripEarningStatus.DISPUTED
    return TripEarningStatus.PENDING if available_at > now else TripEarningStatus.AVAILABLE


def build_trip_earning(booking: Booking, entries: list[LedgerEntry], now: datetime) -> TripEarning:
    if booking.state == BookingState.DISPUTED:
        # The offset would make every figure 0. The owner needs to see what is at stake.
        entries = [entry for entry in entries if entry.reason != LedgerReason.DISPUTE_OFFSET]
    net = sum(entry.amount for entry in entries)
    fee = sum(entry.fee for entry in entries)
    award = sum(entry.amount for entry in entries if entry.reason == LedgerReason.DEPOSIT_AWARD)
    available_at = max(entry.available_at for entry in entries)
    return TripEarning(
        id=booking.id,
        listing_title=booking.listing_title,
        listing_kind=booking.listing_kind,
        photo_url=build_optional_image_url(booking.cover_image_id),
        start_date=booking.start_date,
        end_date=booking.end_date,
        is_cancelled=booking.state == BookingState.CANCELLED,
        currency=booking.currency,
        gross=net + fee - award,
        fee=fee,
        deposit_award=award,
        net=net,
        status=get_status(booking, available_at, now),
        available_at=available_at,
    )


async def group_entries_by_booking(
    context: Context, booking_ids: list[UUID]
) -> dict[UUID | None, list[LedgerEntry]]:
    entries: dict[UUID | None, list[LedgerEntry]] = defaultdict(list)
    statement = select(LedgerEntry).where(LedgerEntry.booking_id.in_(booking_ids))
    for entry in await context.session.scalars(statement):
        entries[entry.booking_id].append(entry)
    return entries


async def build_trip_earning_page(
    context: Context, owner_id: UUID, page: PageParameters
) -> TripEarningPage:
    statement = (
        select(Booking)
        .join(LedgerEntry, LedgerEntry.booking_id == Booking.id)
        .where(LedgerEntry.owner_id == owner_id, IS_FIRST_ENTRY_OF_BOOKING)
    )
    rows, next_cursor = await fetch_page_by_time(
        context.session, statement, LedgerEntry.created_at, LedgerEntry.id, page
    )
    entries = await group_entries_by_booking(context, [booking.id for (booking,) in rows])
    items = [build_trip_earning(booking, entries[booking.id], context.now) for (booking,) in rows]
    return TripEarningPage(items=items, next_cursor=next_cursor)
