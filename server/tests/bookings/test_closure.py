from roadstead.bookings.closure import (
    close_requests_of_user,
    erase_booking_snapshots,
    list_trips_ending_after,
)
from tests.factories.bookings import (
    create_confirmed_booking,
    create_requested_booking,
    get_gateway_amounts,
    load_booking,
)
from tests.support.lifecycle import finish_trip


async def delete_listing(booking, user):
    return await user.client.delete(f"/listings/{booking.listing.id}")


async def test_listing_deletion_declines_its_requests(server):
    booking = await create_requested_booking(server)

    response = await delete_listing(booking, booking.owner)

    assert (response.status_code, (await booking.fetch())["state"]) == (204, "declined")
    assert get_gateway_amounts(server, booking) == {}


async def test_listing_with_confirmed_trip_cannot_be_deleted(server):
    booking = await create_confirmed_booking(server)

    response = await delete_listing(booking, booking.owner)

    assert (response.status_code, response.json()["code"]) == (409, "listing_has_trips")


async def test_listing_deletion_keeps_past_trip_readable(server):
    booking = await finish_trip(server)

    (await delete_listing(booking, booking.owner)).raise_for_status()

    assert (await booking.fetch())["listing"]["title"] == "Aldren Meridian sedan"


async def test_only_the_owner_can_delete_listing(server):
    booking = await create_requested_booking(server)

    assert (await delete_listing(booking, booking.renter)).status_code == 404


async def test_closing_requests_covers_both_roles(server):
    made = await create_requested_booking(server)
    received = await create_requested_booking(server, owner=made.renter)

    async with server.runtime.begin() as context:
        await close_requests_of_user(context, made.renter.id)

    assert (await made.fetch())["endReason"] == "withdrawn"
    assert (await received.fetch())["endReason"] == "listing_removed"


async def test_trips_ending_after_instant_exclude_earlier_ones(server):
    early = await create_confirmed_booking(server)
    late = await create_confirmed_booking(
        server, renter=early.renter, start_date="2027-04-01", end_date="2027-04-02"
    )

    async with server.runtime.begin() as context:
        trips = await list_trips_ending_after(context, early.renter.id, early.due_back_at)

    assert [trip.id for trip in trips] == [late.id]


async def test_erasing_snapshots_keeps_amounts(server):
    booking = await finish_trip(server)

    async with server.runtime.begin() as context:
        await erase_booking_snapshots(context, booking.owner.id)

    trip = await booking.fetch()
    assert (trip["addressText"], trip["pickupPoint"], trip["rules"]) == ("", None, "")
    assert trip["total"] == 16500


async def test_erasing_snapshots_keeps_payment_method_of_unsettled_booking_only(server):
    ended = await finish_trip(server)
    await server.advance_clock(hours=24)
    upcoming = await create_confirmed_booking(
        server, renter=ended.renter, start_date="2027-04-01", end_date="2027-04-02"
    )

    async with server.runtime.begin() as context:
        await erase_booking_snapshots(context, ended.renter.id)

    assert (await load_booking(server, ended.id)).payment_method_id is None
    assert (await load_booking(server, upcoming.id)).payment_method_id is not None
