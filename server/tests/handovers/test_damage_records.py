from datetime import date

import pytest

from tests.factories.bookings import create_requested_booking
from tests.factories.handovers import (
    build_damage,
    check_in,
    check_out,
    create_active_booking,
    create_starting_booking,
    get_handovers,
)
from tests.factories.users import create_user

NEXT_DATES = {"start_date": date(2027, 3, 20), "end_date": date(2027, 3, 22)}


@pytest.fixture
async def damaged_trip(server):
    """A completed booking whose renter noted one damage at check-out."""
    booking = await create_active_booking(server)
    await check_out(server, booking, damages=[await build_damage(server, booking.renter)])
    return booking


async def create_next_booking(server, booking, factory=create_starting_booking):
    return await factory(server, owner=booking.owner, listing=booking.listing, **NEXT_DATES)


async def list_records(booking, **parameters):
    url = f"/listings/{booking.listing.id}/damage-records"
    return (await booking.owner.client.get(url, params=parameters)).json()["items"]


async def set_repaired(booking, user, *, is_repaired=True):
    (record,) = (await get_handovers(booking))["damageRecords"]
    url = f"/listings/{booking.listing.id}/damage-records/{record['id']}"
    return await user.client.patch(url, json={"isRepaired": is_repaired})


async def test_owner_lists_the_damage_noted_at_a_handover(damaged_trip):
    (record,) = await list_records(damaged_trip)

    assert (record["angle"], record["note"]) == ("rear", "Scratch on the bumper")


async def test_next_renter_sees_the_record_and_its_photo(server, damaged_trip):
    next_trip = await create_next_booking(server, damaged_trip)

    (record,) = (await get_handovers(next_trip))["damageRecords"]

    assert (await next_trip.renter.client.get(record["photoUrl"])).status_code == 200


async def test_only_records_of_earlier_trips_predate_a_trip(server, damaged_trip):
    next_trip = await create_next_booking(server, damaged_trip)

    damage = await build_damage(server, next_trip.renter, note="Chipped mirror")
    await check_in(server, next_trip, damages=[damage])

    records = (await get_handovers(next_trip))["damageRecords"]
    assert [(record["note"], record["predatesTrip"]) for record in records] == [
        ("Chipped mirror", False),
        ("Scratch on the bumper", True),
    ]


async def test_earlier_trip_does_not_show_later_damage(server, damaged_trip):
    next_trip = await create_next_booking(server, damaged_trip)

    await check_in(server, next_trip, damages=[await build_damage(server, next_trip.renter)])

    assert len((await get_handovers(damaged_trip))["damageRecords"]) == 1


async def test_unaccepted_request_shows_neither_record_nor_photo(server, damaged_trip):
    request = await create_next_booking(server, damaged_trip, create_requested_booking)
    (record,) = await list_records(damaged_trip)

    photo = await request.renter.client.get(f"{request.url}/damage-records/{record['id']}/photo")

    assert (await get_handovers(request))["damageRecords"] == []
    assert photo.status_code == 404


async def test_repaired_damage_is_not_shown_to_the_next_renter(server, damaged_trip):
    await set_repaired(damaged_trip, damaged_trip.owner)

    next_trip = await create_next_booking(server, damaged_trip)

    assert (await get_handovers(next_trip))["damageRecords"] == []


async def test_repair_after_check_in_leaves_the_record_on_that_trip(server, damaged_trip):
    next_trip = await create_next_booking(server, damaged_trip, create_active_booking)
    await server.advance_clock(hours=1)

    await set_repaired(damaged_trip, damaged_trip.owner)

    assert (await get_handovers(next_trip))["damageRecords"][0]["predatesTrip"] is True


async def test_repair_moves_the_record_to_the_repaired_list(damaged_trip):
    await set_repaired(damaged_trip, damaged_trip.owner)

    assert await list_records(damaged_trip) == []
    assert len(await list_records(damaged_trip, isRepaired=True)) == 1


async def test_repair_can_be_undone(damaged_trip):
    await set_repaired(damaged_trip, damaged_trip.owner)

    response = await set_repaired(damaged_trip, damaged_trip.owner, is_repaired=False)

    assert response.json()["repairedAt"] is None


async def test_renter_cannot_set_a_record_to_repaired(damaged_trip):
    assert (await set_repaired(damaged_trip, damaged_trip.renter)).status_code == 404


async def test_stranger_cannot_list_the_records(server, damaged_trip):
    stranger = await create_user(server)

    response = await stranger.client.get(f"/listings/{damaged_trip.listing.id}/damage-records")

    assert response.status_code == 404


async def test_note_is_masked(server):
    booking = await create_starting_booking(server)
    damage = await build_damage(server, booking.renter, note="Dent, call 305 555 0142")

    await check_in(server, booking, damages=[damage])

    assert (await list_records(booking))[0]["note"] == "Dent, call •••••••"
