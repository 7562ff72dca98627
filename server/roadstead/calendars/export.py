"""The secret feed of a listing's taken dates."""

import secrets

import icalendar
from sqlalchemy import delete, select

from roadstead.core.context import Context
from roadstead.core.dates import ONE_DAY
from roadstead.core.errors import NotFoundError
from roadstead.listings.schedule import get_local_date
from roadstead.models.calendar_feed import CalendarExport
from roadstead.models.listing import Listing
from roadstead.models.unavailability import Unavailability


async def get_export_url(context: Context, listing: Listing) -> str | None:
    export = await context.session.get(CalendarExport, listing.id)
    return f"{context.settings.public_url}/calendars/{export.secret}.ics" if export else None


async def revoke_export(context: Context, listing: Listing) -> None:
    await context.session.execute(
        delete(CalendarExport).where(CalendarExport.listing_id == listing.id)
    )


async def create_export(context: Context, listing: Listing) -> None:
    """Make a new link. An earlier one stops working."""
    await revoke_export(context, listing)
    context.session.add(CalendarExport(listing_id=listing.id, secret=secrets.token_hex(24)))
    await context.session.flush()


async def render_export(context: Context, secret: str) -> bytes:
    listing = await context.session.scalar(
        select(Listing)
        .join(CalendarExport)
        .where(CalendarExport.secret == secret, Listing.deleted_at.is_(None))
    )
    if listing is None:
        raise NotFoundError("calendar_not_found", "This calendar link no longer works.")
    taken_ranges = await context.session.scalars(
        select(Unavailability)
        .where(
            Unavailability.listing_id == listing.id,
            Unavailability.end_date >= get_local_date(listing, context.now),
            # Exporting imported blocks would echo them between two platforms for ever.
            Unavailability.calendar_feed_id.is_(None),
        )
        .order_by(Unavailability.start_date)
    )
    calendar = icalendar.Calendar()
    calendar.add("PRODID", "-//Roadstead//Calendar//EN")
    calendar.add("VERSION", "2.0")
    for taken in taken_ranges:
        event = icalendar.Event()
        event.add("UID", f"{taken.id}@roadstead")
        event.add("DTSTAMP", context.now)
        event.add("DTSTART", taken.start_date)
        event.add("DTEND", taken.end_date + ONE_DAY)
        event.add("SUMMARY", "Not available (Roadstead)")
        calendar.add_component(event)
    content: bytes = calendar.to_ical()
    return content
