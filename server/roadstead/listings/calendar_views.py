"""A listing's calendar, as a renter and as its owner sees it."""

from uuid import UUID

from sqlalchemy import select

from roadstead.core.context import Context
from roadstead.listings.schedule import MAX_TRIP_DAYS, get_local_date
from roadstead.listings.schemas import (
    CalendarEntryKind,
    ListingUnavailability,
    OwnerCalendar,
    OwnerCalendarEntry,
    UnavailableRange,
)
from roadstead.listings.trip_options import (
    CALENDAR_LENGTH,
    build_trip_options,
    list_unavailabilities,
)
from roadstead.models.booking import Booking
from roadstead.models.listing import Listing
from roadstead.models.unavailability import Unavailability
from roadstead.models.user import User


async def build_unavailability(context: Context, listing: Listing) -> ListingUnavailability:
    rows = await list_unavailabilities(context, listing)
    return ListingUnavailability(
        items=[UnavailableRange.model_validate(row) for row in rows],
        today=get_local_date(listing, context.now),
        minimum_days=listing.minimum_days,
        maximum_days=MAX_TRIP_DAYS,
        advance_notice_hours=listing.advance_notice_hours,
        trip_options=build_trip_options(listing, rows, context.now),
    )


def get_entry_kind(row: Unavailability) -> CalendarEntryKind:
    if row.booking_id:
        return CalendarEntryKind.BOOKING
    return CalendarEntryKind.IMPORTED_BLOCK if row.calendar_feed_id else CalendarEntryKind.BLOCK


async def fetch_renter_names(context: Context, booking_ids: list[UUID]) -> dict[UUID | None, str]:
    result = await context.session.execute(
        select(Booking.id, User)
        .join(User, User.id == Booking.renter_id)
        .where(Booking.id.in_(booking_ids))
    )
    return {booking_id: renter.first_name for booking_id, renter in result}


async def build_owner_calendar(context: Context, listing: Listing) -> OwnerCalendar:
    rows = await list_unavailabilities(context, listing)
    booking_ids = [row.booking_id for row in rows if row.booking_id]
    renter_names = await fetch_renter_names(context, booking_ids)
    today = get_local_date(listing, context.now)
    return OwnerCalendar(
        title=listing.title,
        today=today,
        last_date=today + CALENDAR_LENGTH,
        items=[
            OwnerCalendarEntry(
                id=row.id,
                kind=get_entry_kind(row),
                start_date=row.start_date,
                end_date=row.end_date,
                booking_id=row.booking_id,
                renter_name=renter_names.get(row.booking_id),
            )
            for row in rows
        ],
    )
