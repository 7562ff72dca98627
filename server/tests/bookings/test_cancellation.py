from datetime import datetime, timedelta

import pytest

from dev.gateway import Fault
from tests.factories.bookings import (
    create_confirmed_booking,
    create_renter,
    create_requested_booking,
    get_gateway_amounts,
    list_ledger_amounts,
    move_clock_to,
    post_booking,
    request_quote,
)
from tests.factories.listings import create_listing
from tests.factories.users import create_user, suspend_user

SECOND = timedelta(seconds=1)
NOTICE = timedelta(hours=48)


async def cancel(booking, user, **body):
    return await user.client.post(f"{booking.url}/cancel", json=body or None)


async def test_withdrawal_is_free_even_just_before_start(server):
    booking = await create_requested_booking(server, start_date="2027-03-02", end_date="2027-03-05")

    response = await cancel(booking, booking.renter)

    assert (response.json()["state"], response.json()["endReason"]) == ("cancelled", "withdrawn")
    assert get_gateway_amounts(server, booking) == {}


async def test_owner_cannot_cancel_request(server):
    booking = await create_requested_booking(server)

    assert (await cancel(booking, booking.owner)).status_code == 409


@pytest.mark.parametrize(
    ("notice", "refund", "ledger_amounts"),
    [(NOTICE + SECOND, 16500, []), (NOTICE, 9000, [7500]), (SECOND, 9000, [7500])],
)
async def test_renter_refund_depends_on_notice(server, notice, refund, ledger_amounts):
    booking = await create_confirmed_booking(server)
    await move_clock_to(server, booking.starts_at - notice)

    await cancel(booking, booking.renter)

    assert get_gateway_amounts(server, booking) == {"captured": 16500, "refunded": refund}
    assert await list_ledger_amounts(server, booking) == ledger_amounts


@pytest.mark.parametrize("daily_price", [3325, 5000])
@pytest.mark.parametrize("is_late", [False, True])
async def test_refund_paid_is_the_one_the_timeline_promised(server, daily_price, is_late):
    owner, renter = await create_user(server), await create_renter(server)
    listing = await create_listing(server, owner, daily_price=daily_price)
    # Daylight saving time begins between the deadline and the start.
    dates = ("2027-03-15", "2027-03-16")
    quote = (await request_quote(renter, listing, *dates)).json()
    booking = await create_confirmed_booking(server, owner, renter, listing, *dates)
    deadline = datetime.fromisoformat(quote["timeline"]["fullRefundDeadline"])
    await move_clock_to(server, deadline if is_late else deadline - SECOND)

    await cancel(booking, renter)

    promised_refund = quote["timeline"]["lateRefund"] if is_late else quote["total"]
    assert get_gateway_amounts(server, booking)["refunded"] == promised_refund


async def test_late_share_is_available_48_hours_later(server):
    booking = await create_confirmed_booking(server)
    await move_clock_to(server, booking.starts_at - NOTICE)

    await cancel(booking, booking.renter)

    trip = await booking.fetch(booking.owner)
    assert trip["ownerEarning"] == 7500
    assert trip["deadlines"]["earningAvailableAt"] == "2027-03-10T15:00:00Z"


async def test_owner_cancellation_refunds_all(server):
    booking = await create_confirmed_booking(server)
    await move_clock_to(server, booking.starts_at - SECOND)

    await cancel(booking, booking.owner)

    assert get_gateway_amounts(server, booking) == {"captured": 16500, "refunded": 16500}


async def test_owner_cancellation_is_recorded(server):
    booking = await create_confirmed_booking(server)
    await move_clock_to(server, booking.starts_at - SECOND)

    response = await cancel(booking, booking.owner)

    assert response.json()["cancelledBy"] == "owner"


async def test_cancellation_frees_dates(server):
    booking = await create_confirmed_booking(server)

    await cancel(booking, booking.renter)

    assert (await post_booking(booking.renter, booking.listing)).status_code == 201


async def test_cancellation_is_refused_from_the_start(server):
    booking = await create_confirmed_booking(server)
    await move_clock_to(server, booking.starts_at)

    response = await cancel(booking, booking.renter)

    assert (response.status_code, response.json()["code"]) == (409, "trip_started")


async def test_preview_shows_amounts(server):
    booking = await create_confirmed_booking(server)
    await move_clock_to(server, booking.starts_at - NOTICE)

    response = await booking.renter.client.get(f"{booking.url}/cancellation-preview")

    assert response.json() == {
        "currency": "USD",
        "chargedAmount": 16500,
        "refund": 9000,
        "ownerShare": 7500,
        "countsAgainstOwner": False,
    }


async def test_preview_changes_nothing(server):
    booking = await create_confirmed_booking(server)
    await move_clock_to(server, booking.starts_at - NOTICE)

    await booking.renter.client.get(f"{booking.url}/cancellation-preview")

    assert (await booking.fetch())["state"] == "confirmed"


async def test_stale_expected_refund_is_refused(server):
    booking = await create_confirmed_booking(server)
    await move_clock_to(server, booking.starts_at - NOTICE)

    response = await cancel(booking, booking.renter, expectedRefund=16500)

    assert (response.status_code, response.json()["code"]) == (409, "refund_changed")


async def test_refund_with_lost_response_is_paid_once(server):
    booking = await create_confirmed_booking(server, daily_price=1, deposit_amount=0)
    await move_clock_to(server, booking.starts_at - NOTICE)
    server.gateway.inject_fault("refund", Fault.ERROR_AFTER_EFFECT)

    await cancel(booking, booking.renter)
    await server.advance_clock(minutes=1)

    assert get_gateway_amounts(server, booking) == {"captured": 3, "refunded": 2}


async def test_suspended_renter_can_cancel(server):
    booking = await create_confirmed_booking(server)
    await suspend_user(server, booking.renter)

    assert (await cancel(booking, booking.renter)).json()["state"] == "cancelled"
