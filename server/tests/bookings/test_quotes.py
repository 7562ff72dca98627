from datetime import date

import pytest

from tests.factories.bookings import (
    create_confirmed_booking,
    create_renter,
    request_quote,
)
from tests.factories.listings import create_listing
from tests.factories.users import create_user

SPLIT = {"lat": 43.5081, "lng": 16.4402, "currency": "EUR"}
MENDOZA = {"lat": -32.8908, "lng": -68.8272, "currency": "ARS"}


async def fetch_quote(server, *dates, **listing_columns):
    listing = await create_listing(server, await create_user(server), **listing_columns)
    return await request_quote(await create_user(server), listing, *dates)


async def test_quote_breaks_down_price(server):
    quote = (await fetch_quote(server)).json()

    assert (quote["days"], quote["subtotal"], quote["serviceFee"]) == (3, 15000, 1500)
    assert (quote["total"], quote["depositAmount"], quote["currency"]) == (16500, 20000, "USD")


async def test_timeline_dates_each_movement_of_money(server):
    quote = (await fetch_quote(server)).json()

    assert quote["timeline"] == {
        "answerDeadline": "2027-03-02T12:00:00Z",
        "fullRefundDeadline": "2027-03-08T15:00:00Z",
        "lateRefund": 9000,
        "depositHoldAt": "2027-03-08T15:00:00Z",
        "depositReleaseAt": "2027-03-14T15:00:00Z",
    }


async def test_timeline_omits_steps_that_do_not_apply(server):
    dates = (date(2027, 3, 2), date(2027, 3, 5))

    quote = (await fetch_quote(server, *dates, instant_book=True, deposit_amount=0)).json()

    assert quote["timeline"] == {
        "answerDeadline": None,
        "fullRefundDeadline": None,
        "lateRefund": 9000,
        "depositHoldAt": None,
        "depositReleaseAt": None,
    }


async def test_days_ignore_daylight_saving_change(server):
    quote = (await fetch_quote(server, date(2027, 10, 30), date(2027, 11, 1), **SPLIT)).json()

    assert (quote["days"], quote["total"]) == (2, 11000)
    assert (quote["startsAt"], quote["dueBackAt"]) == (
        "2027-10-30T08:00:00Z",
        "2027-11-01T09:00:00Z",
    )


async def test_same_day_trip_is_one_day_of_eight_hours(server):
    quote = (await fetch_quote(server, date(2027, 3, 10), date(2027, 3, 10))).json()

    assert (quote["days"], quote["dueBackAt"]) == (1, "2027-03-10T23:00:00Z")


async def test_handover_time_is_local_in_trip(server):
    booking = await create_confirmed_booking(server, **MENDOZA)

    trip = await booking.fetch()

    assert booking.starts_at.isoformat() == "2027-03-10T13:00:00+00:00"
    assert (trip["startsAt"], trip["timeZone"]) == (
        "2027-03-10T13:00:00Z",
        "America/Argentina/Mendoza",
    )


async def test_handover_time_is_local_in_mail(server):
    booking = await create_confirmed_booking(server, **MENDOZA)

    assert "Wed, Mar 10, 10:00 AM" in server.mail.list_messages(booking.renter.email)[0].body


@pytest.mark.parametrize(
    ("start_date", "end_date", "code"),
    [
        ("2027-03-10", "2027-03-09", "end_before_start"),
        ("2027-03-10", "2027-04-10", "trip_too_long"),
        ("2027-02-28", "2027-03-02", "start_passed"),
        ("2028-03-02", "2028-03-03", "start_too_far"),
        ("9999-12-31", "9999-12-31", "start_out_of_range"),
    ],
)
async def test_impossible_dates_are_refused(server, start_date, end_date, code):
    response = await fetch_quote(server, start_date, end_date)

    assert (response.status_code, response.json()["code"]) == (422, code)


async def test_trip_may_last_30_days(server):
    response = await fetch_quote(server, "2027-03-10", "2027-04-09")

    assert response.json()["days"] == 30


async def test_quote_names_missing_boating_licence(server):
    response = await fetch_quote(server, kind="boat")

    assert response.json()["missingLicence"] == "boating"


async def test_quote_holds_no_exact_address(server):
    listing = await create_listing(server, await create_user(server))

    response = await request_quote(await create_renter(server), listing)

    assert "Biscayne" not in response.text


async def test_quote_rounds_the_rating_as_the_listing_does(server):
    listing = await create_listing(server, await create_user(server), rating_sum=14, rating_count=3)

    response = await request_quote(await create_renter(server), listing)

    assert response.json()["listing"]["ratingAvg"] == 4.67
