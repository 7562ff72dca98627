"""The clock reads 07:00 on 1 March 2027 in Miami, three hours before the handover time."""

from datetime import date, time, timedelta

import pytest
from sqlalchemy import Date, column, literal, select, true, update, values
from sqlalchemy.exc import IntegrityError

from roadstead.listings.availability import build_availability_predicate
from roadstead.listings.trip_options import list_dates, list_trip_options
from roadstead.models.listing import Listing
from roadstead.models.unavailability import Unavailability
from tests.factories.bookings import create_confirmed_booking, create_requested_booking
from tests.factories.listings import block_dates, create_listing
from tests.factories.users import create_user


def to_march_date(day):
    return date(2027, 3, day)


async def book_days(server, owner, listing, first_day, last_day):
    return await create_confirmed_booking(
        server,
        owner=owner,
        listing=listing,
        start_date=to_march_date(first_day),
        end_date=to_march_date(last_day),
    )


async def get_refusal_code(server, listing, start_date, end_date):
    """Return the error code of a quote, or None if the dates can be booked."""
    renter = await create_user(server)
    parameters = {"startDate": str(start_date), "endDate": str(end_date)}
    response = await renter.client.get(f"/listings/{listing.id}/quote", params=parameters)
    return None if response.is_success else response.json()["code"]


@pytest.mark.parametrize(
    ("settings", "start_date", "end_date", "expected_code"),
    [
        ({}, to_march_date(1), to_march_date(1), None),
        ({"handover_time": time(7)}, to_march_date(1), to_march_date(2), "start_passed"),
        ({"advance_notice_hours": 3}, to_march_date(1), to_march_date(2), None),
        ({"advance_notice_hours": 4}, to_march_date(1), to_march_date(2), "start_too_soon"),
        ({"minimum_days": 3}, to_march_date(10), to_march_date(13), None),
        ({"minimum_days": 3}, to_march_date(10), to_march_date(12), "trip_too_short"),
        ({}, to_march_date(1), to_march_date(31), None),
        ({}, to_march_date(1), date(2027, 4, 1), "trip_too_long"),
        ({}, to_march_date(2), to_march_date(1), "end_before_start"),
        ({}, date(2028, 2, 29), date(2028, 3, 2), None),
        ({}, date(2028, 3, 1), date(2028, 3, 2), "start_too_far"),
        ({}, date.max, date.max, "start_out_of_range"),
        ({}, date.min, date.min, "start_out_of_range"),
    ],
)
async def test_settings_limit_the_dates(
    server, owner, settings, start_date, end_date, expected_code
):
    listing = await create_listing(server, owner, **settings)

    assert await get_refusal_code(server, listing, start_date, end_date) == expected_code


@pytest.mark.parametrize(
    ("has_turnaround", "booked_days", "days", "expected_code"),
    [
        (False, (10, 12), (12, 14), "dates_unavailable"),
        (False, (10, 12), (13, 14), None),
        (True, (10, 12), (12, 14), None),
        (True, (10, 12), (8, 10), None),
        (True, (10, 12), (11, 14), "dates_unavailable"),
        (True, (10, 12), (10, 10), "dates_unavailable"),
        (True, (10, 10), (10, 12), "dates_unavailable"),
    ],
)
async def test_turnaround_frees_only_the_return_day_of_a_longer_trip(
    server, owner, has_turnaround, booked_days, days, expected_code
):
    listing = await create_listing(server, owner, same_day_turnaround=has_turnaround)
    await book_days(server, owner, listing, *booked_days)

    assert await get_refusal_code(server, listing, *map(to_march_date, days)) == expected_code


async def test_turnaround_does_not_free_the_last_day_of_a_block(server, owner):
    listing = await create_listing(server, owner, same_day_turnaround=True)
    await block_dates(server, listing, to_march_date(10), to_march_date(12))

    assert (
        await get_refusal_code(server, listing, to_march_date(12), to_march_date(14))
        == "dates_unavailable"
    )


async def test_turnaround_does_not_apply_after_the_handover_time_changes(server, owner):
    listing = await create_listing(server, owner, same_day_turnaround=True)
    await book_days(server, owner, listing, 10, 12)

    await owner.client.patch(f"/listings/{listing.id}", json={"handoverTime": "08:00"})

    assert (
        await get_refusal_code(server, listing, to_march_date(12), to_march_date(14))
        == "dates_unavailable"
    )


async def test_request_accepted_after_a_handover_time_change_keeps_its_return_day(server, owner):
    listing = await create_listing(server, owner, same_day_turnaround=True)
    request = await create_requested_booking(
        server, owner=owner, listing=listing, end_date=to_march_date(13)
    )
    await owner.client.patch(f"/listings/{listing.id}", json={"handoverTime": "08:00"})

    await owner.client.post(f"{request.url}/accept")

    code = await get_refusal_code(server, listing, to_march_date(13), to_march_date(15))
    assert code == "dates_unavailable"


async def test_switching_turnaround_on_frees_the_return_day_of_an_existing_trip(server, owner):
    listing = await create_listing(server, owner)
    await book_days(server, owner, listing, 10, 12)

    await owner.client.patch(f"/listings/{listing.id}", json={"sameDayTurnaround": True})
    booking = await book_days(server, owner, listing, 12, 14)

    assert (await owner.client.get(booking.url)).json()["state"] == "confirmed"


async def test_database_refuses_overlapping_bookings(server, owner):
    listing = await create_listing(server, owner)
    await book_days(server, owner, listing, 10, 12)
    booking = await book_days(server, owner, listing, 13, 15)
    row = Unavailability.booking_id == booking.id

    with pytest.raises(IntegrityError, match="ex_unavailabilities_booked_dates"):
        await server.execute(update(Unavailability).where(row).values(start_date=to_march_date(12)))


@pytest.mark.parametrize(
    "settings",
    [
        {},
        {"same_day_turnaround": True},
        {"same_day_turnaround": True, "minimum_days": 2, "advance_notice_hours": 48},
    ],
)
async def test_trip_options_are_exactly_the_available_trips(server, owner, settings):
    has_turnaround = settings.get("same_day_turnaround", False)
    listing = await create_listing(server, owner, same_day_turnaround=has_turnaround)
    for days in [(4, 6), (9, 9), (12, 13), (15, 18)]:
        await book_days(server, owner, listing, *days)
    for days in [(15, 15), (22, 23)]:
        await block_dates(server, listing, *map(to_march_date, days))
    await server.execute(update(Listing).values({"minimum_days": 1, **settings}))
    start_dates = [
        *list_dates(date(2027, 2, 27), date(2027, 3, 26)),
        *list_dates(date(2028, 2, 28), date(2028, 3, 2)),
    ]
    trips = values(column("start_date", Date), column("end_date", Date), name="trips").data(
        [(start, start + timedelta(days=days)) for start in start_dates for days in range(31)]
    )

    async with server.runtime.begin() as context:
        options = await list_trip_options(context, await context.session.get(Listing, listing.id))
        is_available = build_availability_predicate(*trips.c, literal(context.now))
        rows = await context.session.execute(
            select(trips).join(Listing, true()).where(is_available)
        )

    assert {tuple(row) for row in rows} == {
        (option.start_date, end_date)
        for option in options
        if option.start_date in start_dates
        for end_date in list_dates(option.earliest_end_date, option.latest_end_date)
    }


async def test_calendar_uses_the_date_at_the_listing(server, owner):
    listing = await create_listing(server, owner, time_zone="Pacific/Auckland")

    response = await owner.client.get(f"/listings/{listing.id}/unavailability")

    assert response.json()["today"] == "2027-03-02"
