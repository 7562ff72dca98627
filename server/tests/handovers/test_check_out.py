import asyncio

from tests.factories.bookings import move_clock_to
from tests.factories.handovers import (
    check_in,
    check_out,
    create_active_booking,
    create_completed_booking,
    create_starting_booking,
    get_handovers,
    post_photos,
)
from tests.factories.users import suspend_user


async def test_check_out_completes_the_booking(server):
    booking = await create_active_booking(server)

    assert (await check_out(server, booking, booking.owner)).json()["state"] == "completed"


async def test_check_out_before_check_in_is_a_conflict(server):
    booking = await create_starting_booking(server)

    assert (await check_out(server, booking)).status_code == 409


async def test_simultaneous_check_outs_have_one_winner(server):
    booking = await create_active_booking(server)

    responses = await asyncio.gather(
        check_out(server, booking, booking.renter), check_out(server, booking, booking.owner)
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_photos_are_paired_by_angle(server):
    booking = await create_active_booking(server)

    await check_out(server, booking, angles=["rear", "rear", "front", "interior"])

    pairs = (await get_handovers(booking))["pairs"]
    assert [(pair["angle"], len(pair["checkIn"]), len(pair["checkOut"])) for pair in pairs] == [
        ("front", 1, 1),
        ("left", 1, 0),
        ("rear", 1, 2),
        ("right", 1, 0),
        ("interior", 0, 1),
    ]


async def test_distance_is_in_the_unit_of_the_check_in(server):
    booking = await create_starting_booking(server)
    await check_in(server, booking, meterReading=48210, meterUnit="mi")

    await check_out(server, booking, meterReading=48522)

    assert (await get_handovers(booking))["usage"] == {"amount": 312, "unit": "mi"}


async def test_boat_usage_is_in_engine_hours(server):
    booking = await create_starting_booking(server, kind="boat")
    await check_in(server, booking, meterReading=412.3)

    await check_out(server, booking, meterReading=418.9)

    assert (await get_handovers(booking))["usage"] == {"amount": 6.6, "unit": "h"}


async def test_usage_is_absent_without_a_check_in_reading(server):
    booking = await create_active_booking(server)

    await check_out(server, booking, meterReading=48522)

    assert (await get_handovers(booking))["usage"] is None


async def test_check_out_refuses_a_reading_below_the_check_in(server):
    booking = await create_starting_booking(server)
    await check_in(server, booking, meterReading=48210)

    response = await check_out(server, booking, meterReading=4852)

    assert response.json()["fields"] == {
        "meterReading": "The reading at check-in was 48,210 km. "
        "Enter at least that, or leave this empty."
    }


async def test_check_out_refuses_another_unit_than_the_check_in(server):
    booking = await create_starting_booking(server)
    await check_in(server, booking, meterReading=100, meterUnit="km")

    response = await check_out(server, booking, meterReading=200, meterUnit="mi")

    assert response.json()["code"] == "invalid_meter_unit"


async def test_check_out_closes_the_check_in_to_new_photos(server):
    booking = await create_active_booking(server)
    await check_out(server, booking)

    response = await post_photos(server, booking, booking.owner, "handovers/checkin/photos", 1)

    assert response.json()["code"] == "handover_closed"


async def test_other_party_can_add_photos_to_the_check_out(server):
    booking = await create_completed_booking(server)

    response = await post_photos(server, booking, booking.owner, "handovers/checkout/photos", 1)

    assert len(response.json()["pairs"][0]["checkOut"]) == 2


async def test_suspended_renter_can_check_out(server):
    booking = await create_active_booking(server)
    await move_clock_to(server, booking.due_back_at)
    await suspend_user(server, booking.renter)

    assert (await check_out(server, booking)).status_code == 200
