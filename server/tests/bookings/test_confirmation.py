import asyncio
from datetime import date, timedelta

from sqlalchemy import select, update

from dev.gateway import Fault
from roadstead.bookings.answers import accept_request
from roadstead.listings.moderation import unlist_listing
from roadstead.models.listing import Listing
from roadstead.models.outbox import OutboxTask
from roadstead.models.user import User
from roadstead.users.service import get_user
from tests.factories.bookings import (
    create_confirmed_booking,
    create_requested_booking,
    create_unpaid_booking,
    get_gateway_amounts,
    list_notification_titles,
    load_booking,
    post_booking,
)
from tests.factories.listings import block_dates, create_listing
from tests.factories.users import create_user, suspend_user
from tests.support.server import START_TIME


async def create_requests(server, *date_ranges, create=create_requested_booking, **columns):
    owner = await create_user(server, is_owner=True)
    listing = await create_listing(server, owner, **columns)
    return [await create(server, owner, None, listing, *dates) for dates in date_ranges]


async def test_accept_captures_total(server):
    booking = await create_requested_booking(server)

    response = await booking.accept()

    assert response.json()["state"] == "confirmed"
    assert get_gateway_amounts(server, booking) == {"captured": 16500}


async def test_accept_notifies_renter(server):
    booking = await create_requested_booking(server)

    await booking.accept()

    assert await list_notification_titles(server, booking.renter) == [
        "Daniel accepted your request"
    ]


async def test_yen_have_no_minor_unit(server):
    dates = {"start_date": date(2027, 3, 10), "end_date": date(2027, 3, 11)}

    booking = await create_confirmed_booking(server, daily_price=10000, currency="JPY", **dates)

    assert get_gateway_amounts(server, booking) == {"captured": 11000}
    assert (await booking.fetch(booking.owner))["ownerEarning"] == 8500
    assert "¥11,000" in server.mail.list_messages(booking.renter.email)[0].body


async def test_accept_declines_overlapping_requests(server):
    first, second = await create_requests(
        server, ("2027-07-10", "2027-07-12"), ("2027-07-11", "2027-07-13")
    )

    await first.accept()

    assert (await second.fetch())["state"] == "declined"
    assert get_gateway_amounts(server, second) == {}


async def test_overlapping_request_cannot_be_accepted_afterwards(server):
    first, second = await create_requests(
        server, ("2027-07-10", "2027-07-12"), ("2027-07-11", "2027-07-13")
    )

    await first.accept()

    assert (await second.accept()).status_code == 409


async def test_accept_keeps_request_for_following_dates(server):
    first, second = await create_requests(
        server, ("2027-07-10", "2027-07-12"), ("2027-07-13", "2027-07-14")
    )

    await first.accept()

    assert (await second.fetch())["state"] == "requested"


async def test_same_day_turnaround_keeps_request_from_return_day(server):
    first, second = await create_requests(
        server, ("2027-07-10", "2027-07-12"), ("2027-07-12", "2027-07-14"), same_day_turnaround=True
    )

    await first.accept()

    assert (await second.accept()).json()["state"] == "confirmed"


async def test_concurrent_accepts_of_overlapping_requests_have_one_winner(server):
    requests = await create_requests(server, *[("2027-07-10", "2027-07-12")] * 4)

    responses = await asyncio.gather(*(request.accept() for request in requests))

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]


async def test_ten_concurrent_instant_bookings_charge_one_renter(server):
    bookings = await create_requests(
        server,
        *[("2027-07-10", "2027-07-13")] * 10,
        create=create_unpaid_booking,
        instant_book=True,
    )

    responses = await asyncio.gather(*(booking.pay() for booking in bookings))

    amounts = [get_gateway_amounts(server, booking) for booking in bookings]
    assert sorted(response.status_code for response in responses) == [200] + [409] * 9
    assert list(filter(None, amounts)) == [{"captured": 16500}]


async def test_concurrent_accept_and_withdrawal_leave_no_money(server):
    booking = await create_requested_booking(server)

    await asyncio.gather(booking.accept(), booking.renter.client.post(f"{booking.url}/cancel"))

    assert (await booking.fetch())["state"] == "cancelled"
    assert get_gateway_amounts(server, booking) in ({}, {"captured": 16500, "refunded": 16500})


async def test_instant_book_confirms_at_payment(server):
    booking = await create_unpaid_booking(server, instant_book=True)

    response = await booking.pay()

    assert (response.json()["state"], response.json()["isInstant"]) == ("confirmed", True)


async def test_stale_calendar_feed_turns_instant_book_into_request(server):
    booking = await create_unpaid_booking(server, instant_book=True, calendar_stale_at=START_TIME)

    assert (await booking.pay()).json()["state"] == "requested"


async def test_refused_capture_cancels_request(server):
    booking = await create_requested_booking(server)
    server.gateway.inject_fault("capture", Fault.REFUSE)

    response = await booking.accept()

    assert (response.status_code, (await booking.fetch())["state"]) == (402, "cancelled")
    assert get_gateway_amounts(server, booking) == {}


async def test_refused_capture_notifies_both_parties(server):
    booking = await create_requested_booking(server)
    server.gateway.inject_fault("capture", Fault.REFUSE)

    await booking.accept()

    assert "Your card was declined" in await list_notification_titles(server, booking.renter)
    assert "Sofia’s card was declined" in await list_notification_titles(server, booking.owner)


async def test_refused_capture_frees_dates(server):
    booking = await create_requested_booking(server)
    server.gateway.inject_fault("capture", Fault.REFUSE)

    await booking.accept()

    assert (await post_booking(booking.renter, booking.listing)).status_code == 201


async def test_refused_capture_counts_as_answer(server):
    booking = await create_requested_booking(server)
    server.gateway.inject_fault("capture", Fault.REFUSE)

    await booking.accept()

    assert (await load_booking(server, booking.id)).request_outcome == "answered"


async def test_accept_after_lost_capture_response_charges_once(server):
    booking = await create_requested_booking(server)
    server.gateway.inject_fault("capture", Fault.ERROR_AFTER_EFFECT)

    status_codes = [(await booking.accept()).status_code for _ in range(2)]

    assert status_codes == [503, 200]
    assert get_gateway_amounts(server, booking) == {"captured": 16500}


async def test_expiry_refunds_capture_whose_response_was_lost(server):
    booking = await create_requested_booking(server)
    server.gateway.inject_fault("capture", Fault.ERROR_AFTER_EFFECT)
    await booking.accept()

    await server.advance_clock(hours=24)

    assert get_gateway_amounts(server, booking) == {"captured": 16500, "refunded": 16500}


async def accept_without_commit(server, booking):
    """Leave the state of a process that is killed between the capture and the commit."""
    async with server.runtime.create_session() as session:
        context = server.runtime.create_context(session)
        await accept_request(context, await get_user(context, booking.owner.id), booking.id)


async def test_interrupted_acceptance_is_confirmed_within_a_minute(server):
    booking = await create_requested_booking(server)
    await accept_without_commit(server, booking)

    await server.advance_clock(minutes=1)

    assert (await booking.fetch())["state"] == "confirmed"


async def test_interrupted_acceptance_is_not_resumed_for_a_suspended_owner(server):
    booking = await create_requested_booking(server)
    await accept_without_commit(server, booking)
    await suspend_user(server, booking.owner)

    await server.advance_clock(minutes=1)

    assert (await booking.fetch())["state"] == "requested"


async def test_interrupted_acceptance_charges_once(server):
    booking = await create_requested_booking(server)
    await accept_without_commit(server, booking)

    await server.advance_clock(minutes=1)

    assert get_gateway_amounts(server, booking) == {"captured": 16500}


async def test_interrupted_acceptance_is_refunded_if_the_renter_withdraws_first(server):
    booking = await create_requested_booking(server)
    await accept_without_commit(server, booking)
    await booking.renter.client.post(f"{booking.url}/cancel")

    await server.advance_clock(minutes=1)

    assert get_gateway_amounts(server, booking) == {"captured": 16500, "refunded": 16500}


async def test_interrupted_acceptance_keeps_one_task_during_a_gateway_outage(server):
    booking = await create_requested_booking(server)
    server.gateway.inject_fault("capture", Fault.ERROR, count=2)
    await booking.accept()

    await server.advance_clock(minutes=1)

    assert await server.fetch_all(select(OutboxTask.name)) == ["ResumeAcceptance"]


async def test_acceptance_refused_for_blocked_dates_is_not_repeated(server):
    booking = await create_requested_booking(server)
    await block_dates(server, booking.listing, date(2027, 3, 13), date(2027, 3, 13))

    await booking.accept()

    assert await server.fetch_all(select(OutboxTask.name)) == []


async def test_only_the_listing_owner_can_accept(server):
    booking = await create_requested_booking(server)
    users = [await create_user(server, is_owner=True), booking.renter]

    responses = [await user.client.post(f"{booking.url}/accept") for user in users]

    assert [response.status_code for response in responses] == [404, 404]


async def test_accept_over_later_block_is_refused(server):
    booking = await create_requested_booking(server)
    await block_dates(server, booking.listing, date(2027, 3, 13), date(2027, 3, 13))

    response = await booking.accept()

    assert (response.status_code, response.json()["code"]) == (409, "dates_unavailable")
    assert get_gateway_amounts(server, booking) == {"authorized": 16500, "deposit_hold": 20000}


async def test_paused_listing_keeps_its_requests(server):
    booking = await create_requested_booking(server)
    await server.execute(update(Listing).values(state="paused"))

    assert (await booking.accept()).json()["state"] == "confirmed"


async def test_accept_is_refused_once_renter_licence_is_rejected(server):
    booking = await create_requested_booking(server)
    await server.execute(update(User).values(licence_status="rejected"))

    assert (await booking.accept()).json()["code"] == "renter_licence_missing"


async def test_decline_releases_holds(server):
    booking = await create_requested_booking(server)

    response = await booking.owner.client.post(f"{booking.url}/decline")

    assert response.json()["state"] == "declined"
    assert get_gateway_amounts(server, booking) == {}


async def test_same_day_request_cannot_be_accepted_after_start(server):
    server.clock.set_time(START_TIME.replace(hour=13))  # 08:00 in Miami
    booking = await create_requested_booking(server, start_date="2027-03-01", end_date="2027-03-02")

    server.clock.advance(timedelta(hours=2, minutes=1))

    assert (await booking.fetch())["expiresAt"] == "2027-03-01T15:00:00Z"
    assert (await booking.accept()).status_code == 409


async def test_accept_keeps_request_that_overlaps_only_a_block(server):
    first, second = await create_requests(
        server, ("2027-07-10", "2027-07-12"), ("2027-08-10", "2027-08-12")
    )
    await block_dates(server, first.listing, date(2027, 8, 10), date(2027, 8, 10))

    await first.accept()

    assert (await second.fetch())["state"] == "requested"


async def test_unlisted_listing_accepts_no_request_until_it_is_approved_again(server):
    booking = await create_requested_booking(server)
    async with server.runtime.begin() as context:
        await unlist_listing(context, booking.listing.id, "The brakes are unsafe.")
    (await booking.owner.client.post(f"/listings/{booking.listing.id}/submit")).raise_for_status()

    response = await booking.accept()

    assert (response.status_code, response.json()["code"]) == (409, "listing_unavailable")


async def test_accept_is_refused_once_renter_is_suspended(server):
    booking = await create_requested_booking(server)
    await suspend_user(server, booking.renter)

    response = await booking.accept()

    assert (response.status_code, response.json()["code"]) == (409, "renter_unavailable")
