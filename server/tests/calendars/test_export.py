from datetime import date

import icalendar

from tests.factories.bookings import create_confirmed_booking
from tests.factories.calendars import (
    build_all_day_event,
    build_calendar,
    import_file,
    list_taken_ranges,
)
from tests.factories.listings import block_dates, create_listing


async def create_export_url(owner, listing):
    return (await owner.client.post(f"/listings/{listing.id}/calendar-export")).json()["exportUrl"]


async def download_export(server, owner, listing):
    return (await server.client.get(await create_export_url(owner, listing))).content


async def test_export_imports_back_to_the_same_dates(server, owner, listing):
    await create_confirmed_booking(server, owner, listing=listing)
    await block_dates(server, listing, date(2027, 7, 10), date(2027, 7, 10))
    second_listing = await create_listing(server, owner)

    await import_file(owner, second_listing, await download_export(server, owner, listing))

    assert await list_taken_ranges(server, second_listing) == [
        ("2027-03-10", "2027-03-13"),
        ("2027-07-10", "2027-07-10"),
    ]


async def test_export_holds_dates_only(server, owner, listing):
    await create_confirmed_booking(server, owner, listing=listing)

    (event,) = icalendar.Calendar.from_ical(await download_export(server, owner, listing)).events

    assert set(event) == {"UID", "DTSTAMP", "DTSTART", "DTEND", "SUMMARY"}
    assert event["SUMMARY"] == "Not available (Roadstead)"


async def test_imported_blocks_are_not_exported(server, owner, listing):
    await import_file(owner, listing, build_calendar(build_all_day_event("20270624", "20270628")))

    assert b"VEVENT" not in await download_export(server, owner, listing)


async def test_revoked_link_stops_working(server, owner, listing):
    url = await create_export_url(owner, listing)

    await owner.client.delete(f"/listings/{listing.id}/calendar-export")

    assert (await server.client.get(url)).status_code == 404


async def test_new_link_replaces_the_earlier_one(server, owner, listing):
    first_url = await create_export_url(owner, listing)

    await create_export_url(owner, listing)

    assert (await server.client.get(first_url)).status_code == 404
