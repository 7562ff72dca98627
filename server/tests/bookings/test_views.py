import pytest

from tests.factories.bookings import (
    create_confirmed_booking,
    create_requested_booking,
    create_unpaid_booking,
    move_clock_to,
)
from tests.factories.users import create_user, suspend_user
from tests.support.lifecycle import finish_trip

HIDDEN = (None, None, None)
DISCLOSED = (
    "100 Biscayne Boulevard, Miami",
    {"lat": 25.7743, "lng": -80.1937},
    {"fullName": "Daniel Kim", "phone": "+13055550100", "displayPhone": "+1 305-555-0100"},
)


async def fetch_private_fields(booking):
    trip = await booking.fetch()
    return trip["addressText"], trip["pickupPoint"], trip["otherPartyContact"]


async def list_ids(user, **parameters):
    page = (await user.client.get("/bookings", params=parameters)).raise_for_status().json()
    return [item["id"] for item in page["items"]]


async def create_later_booking(server, booking, create, start_date):
    parties = (booking.owner, booking.renter, booking.listing)
    return await create(server, *parties, start_date, start_date)


async def test_request_hides_address_and_contact(server):
    assert await fetch_private_fields(await create_requested_booking(server)) == HIDDEN


async def test_confirmation_discloses_address_and_contact(server):
    assert await fetch_private_fields(await create_confirmed_booking(server)) == DISCLOSED


async def test_cancellation_hides_address_and_contact(server):
    booking = await create_confirmed_booking(server)

    await booking.renter.client.post(f"{booking.url}/cancel")

    assert await fetch_private_fields(booking) == HIDDEN


@pytest.mark.parametrize(("seconds", "fields"), [(-1, DISCLOSED), (0, HIDDEN)])
async def test_address_is_visible_until_report_window_ends(server, seconds, fields):
    booking = await finish_trip(server)

    await server.advance_clock(hours=24, seconds=seconds)

    assert await fetch_private_fields(booking) == fields


@pytest.mark.parametrize("path", ["", "/receipt", "/cancellation-preview"])
async def test_stranger_gets_404(server, path):
    booking = await create_confirmed_booking(server)
    stranger = await create_user(server)

    assert (await stranger.client.get(booking.url + path)).status_code == 404


async def test_owner_does_not_see_card(server):
    booking = await create_confirmed_booking(server)

    assert (await booking.fetch(booking.owner))["cardLastDigits"] is None


async def test_request_is_upcoming_for_renter(server):
    trip = await create_confirmed_booking(server)
    request = await create_later_booking(server, trip, create_requested_booking, "2027-04-01")

    assert await list_ids(trip.renter, segment="upcoming") == [str(trip.id), str(request.id)]


async def test_request_is_pending_for_owner(server):
    trip = await create_confirmed_booking(server)
    request = await create_later_booking(server, trip, create_requested_booking, "2027-04-01")

    assert await list_ids(trip.owner, role="owner", segment="upcoming") == [str(trip.id)]
    assert await list_ids(trip.owner, role="owner", segment="pending") == [str(request.id)]


async def test_past_trips_omit_requests_that_were_never_paid(server):
    paid = await create_requested_booking(server)
    await create_later_booking(server, paid, create_unpaid_booking, "2027-04-01")

    await server.advance_clock(hours=24)

    assert await list_ids(paid.renter, segment="past") == [str(paid.id)]


async def test_cursor_continues_list(server):
    first = await create_confirmed_booking(server)
    second = await create_later_booking(server, first, create_confirmed_booking, "2027-04-01")
    page = (await first.renter.client.get("/bookings?limit=1")).json()

    assert await list_ids(first.renter, cursor=page["nextCursor"]) == [str(second.id)]


async def test_counts_summarize_open_bookings(server):
    trip = await create_confirmed_booking(server)
    await create_later_booking(server, trip, create_requested_booking, "2027-04-01")

    response = await trip.owner.client.get("/me/booking-counts?role=owner")

    assert response.json() == {
        "pending": 1,
        "confirmed": 1,
        "active": 0,
        "nextStartsAt": "2027-03-10T15:00:00Z",
        "hasPast": False,
    }


async def test_receipt_nets_refund(server):
    booking = await create_confirmed_booking(server)
    await move_clock_to(server, booking.starts_at.replace(hour=1))
    await booking.renter.client.post(f"{booking.url}/cancel")

    receipt = (await booking.renter.client.get(f"{booking.url}/receipt")).json()

    assert (receipt["total"], receipt["refundedAmount"], receipt["netAmount"]) == (
        16500,
        9000,
        7500,
    )


async def test_request_has_no_receipt(server):
    booking = await create_requested_booking(server)

    assert (await booking.renter.client.get(f"{booking.url}/receipt")).status_code == 409


async def test_receipt_page_keeps_title_as_text(server):
    booking = await create_confirmed_booking(server, title="<b>Sedan</b> {name}")

    page = (await booking.renter.client.get(f"{booking.url}/receipt.html")).text

    assert "&lt;b&gt;Sedan&lt;/b&gt; {name}" in page
    assert "$165.00" in page


async def test_suspended_owner_is_offered_only_to_decline(server):
    booking = await create_requested_booking(server)
    await suspend_user(server, booking.owner)

    assert (await booking.fetch(booking.owner))["allowedActions"] == ["decline"]
