from datetime import date
from unittest.mock import ANY

import pytest

from roadstead.models.calendar_feed import CalendarFeed
from tests.factories.bookings import create_confirmed_booking
from tests.factories.listings import block_dates, create_listing
from tests.factories.users import create_user


async def post_dates(owner, listing, action, start_date, end_date):
    body = {"startDate": start_date, "endDate": end_date}
    return await owner.client.post(f"/listings/{listing.id}/{action}", json=body)


def list_ranges(response):
    return [(item["startDate"], item["endDate"]) for item in response.json()["items"]]


async def test_renter_sees_a_block(server, owner):
    listing = await create_listing(server, owner)
    renter = await create_user(server)

    await post_dates(owner, listing, "block", "2027-07-10", "2027-07-10")

    response = await renter.client.get(f"/listings/{listing.id}/unavailability")
    assert response.json()["items"] == [
        {
            "id": ANY,
            "listingId": str(listing.id),
            "startDate": "2027-07-10",
            "endDate": "2027-07-10",
            "reason": "owner_block",
        }
    ]


@pytest.mark.parametrize("start_date", ["2027-03-11", "2027-03-13"])
async def test_overlapping_or_adjacent_blocks_merge(server, owner, start_date):
    listing = await create_listing(server, owner)
    await post_dates(owner, listing, "block", "2027-03-10", "2027-03-12")

    response = await post_dates(owner, listing, "block", start_date, "2027-03-15")

    assert list_ranges(response) == [("2027-03-10", "2027-03-15")]


async def test_unblocking_the_middle_splits_a_block(server, owner):
    listing = await create_listing(server, owner)
    await post_dates(owner, listing, "block", "2027-03-10", "2027-03-20")

    response = await post_dates(owner, listing, "unblock", "2027-03-13", "2027-03-15")

    assert list_ranges(response) == [("2027-03-10", "2027-03-12"), ("2027-03-16", "2027-03-20")]


async def test_block_on_the_return_day_of_a_booking_is_a_conflict(server):
    booking = await create_confirmed_booking(server, end_date=date(2027, 3, 13))

    response = await post_dates(booking.owner, booking.listing, "block", "2027-03-13", "2027-03-15")

    assert (response.status_code, response.json()["code"]) == (409, "dates_booked")


async def test_unblock_leaves_a_booking(server):
    booking = await create_confirmed_booking(server)

    response = await post_dates(
        booking.owner, booking.listing, "unblock", "2027-03-01", "2027-03-31"
    )

    assert [item["kind"] for item in response.json()["items"]] == ["booking"]


async def test_unblock_leaves_an_imported_block(server, owner):
    listing = await create_listing(server, owner)
    async with server.runtime.begin() as context:
        feed = CalendarFeed(listing_id=listing.id, name="Family", created_at=context.now)
        context.session.add(feed)
    day = date(2027, 3, 10)
    await block_dates(server, listing, day, day, calendar_feed_id=feed.id)

    response = await post_dates(owner, listing, "unblock", "2027-03-01", "2027-03-31")

    assert [item["kind"] for item in response.json()["items"]] == ["imported_block"]


@pytest.mark.parametrize(
    ("start_date", "end_date", "expected_code"),
    [
        ("2027-03-12", "2027-03-10", "end_before_start"),
        ("2027-02-28", "2027-03-10", "start_passed"),
        ("2027-03-10", "9999-12-31", "end_too_far"),
    ],
)
async def test_invalid_block_dates_are_refused(server, owner, start_date, end_date, expected_code):
    listing = await create_listing(server, owner)

    response = await post_dates(owner, listing, "block", start_date, end_date)

    assert (response.status_code, response.json()["code"]) == (422, expected_code)


async def test_owner_calendar_names_the_renter_of_a_booking(server):
    renter = await create_user(server, full_name="Sofia Lopez")
    booking = await create_confirmed_booking(server, renter=renter)

    response = await booking.owner.client.get(f"/me/listings/{booking.listing.id}/calendar")

    (entry,) = response.json()["items"]
    assert (entry["bookingId"], entry["renterName"]) == (str(booking.id), "Sofia")
