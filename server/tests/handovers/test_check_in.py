from datetime import timedelta

import pytest
from sqlalchemy import update
from sqlalchemy.exc import DBAPIError

from roadstead.models.inspection import InspectionPhoto
from tests.factories.bookings import (
    create_confirmed_booking,
    list_notification_titles,
    load_booking,
    move_clock_to,
)
from tests.factories.handovers import (
    check_in,
    create_active_booking,
    create_starting_booking,
    get_handovers,
    post_photos,
)
from tests.factories.images import create_image, create_images
from tests.factories.users import create_user

ADD_PATH = "handovers/checkin/photos"


@pytest.mark.parametrize("role", ["renter", "owner"])
async def test_check_in_by_either_party_activates_the_booking(server, role):
    booking = await create_starting_booking(server)

    response = await check_in(server, booking, getattr(booking, role))

    assert response.json()["state"] == "active"


@pytest.mark.parametrize(
    ("lead_time", "status_code"), [(timedelta(hours=2), 200), (timedelta(hours=2, seconds=1), 409)]
)
async def test_check_in_opens_two_hours_before_the_start(server, lead_time, status_code):
    booking = await create_confirmed_booking(server)
    await move_clock_to(server, booking.starts_at - lead_time)

    assert (await check_in(server, booking)).status_code == status_code


async def test_check_in_with_three_photos_changes_nothing(server):
    booking = await create_starting_booking(server)

    response = await check_in(server, booking, photo_count=3)

    assert response.json()["fields"] == {"imageIds": "Add at least 4 photos. You have 3 so far."}
    assert (await load_booking(server, booking.id)).state == "confirmed"


async def test_check_in_refuses_one_photo_sent_four_times(server):
    booking = await create_starting_booking(server)
    image_id = await create_image(server, booking.renter, "inspection")

    response = await check_in(server, booking, imageIds=[image_id] * 4)

    assert response.json()["code"] == "duplicate_image"


async def test_check_in_refuses_the_uploads_of_the_other_party(server):
    booking = await create_starting_booking(server)
    image_ids = await create_images(server, booking.owner, "inspection")

    assert (await check_in(server, booking, imageIds=image_ids)).status_code == 422


async def test_check_in_by_a_stranger_is_not_found(server):
    booking = await create_starting_booking(server)

    assert (await check_in(server, booking, await create_user(server))).status_code == 404


async def test_second_check_in_is_a_conflict(server):
    booking = await create_active_booking(server)

    assert (await check_in(server, booking, booking.owner)).status_code == 409


async def test_check_in_notifies_the_other_party(server):
    booking = await create_starting_booking(server)

    await check_in(server, booking)

    assert "Sofia checked in" in await list_notification_titles(server, booking.owner)


@pytest.mark.parametrize(
    ("kind", "expected_angles"),
    [
        ("vehicle", ["front", "left", "rear", "right", "interior", "dashboard", "other"]),
        ("boat", ["bow", "port", "stern", "starboard", "deck", "helm", "other"]),
    ],
)
async def test_photos_without_angles_take_the_guided_ones(server, kind, expected_angles):
    booking = await create_starting_booking(server, kind=kind)

    await check_in(server, booking, photo_count=8)

    assert [pair["angle"] for pair in (await get_handovers(booking))["pairs"]] == expected_angles


@pytest.mark.parametrize("angles", [["front", "rear"], ["bow", "port", "stern", "deck"]])
async def test_check_in_refuses_angles_that_do_not_fit(server, angles):
    booking = await create_starting_booking(server)

    assert (await check_in(server, booking, angles=angles)).json()["code"] == "invalid_angle"


async def test_photos_are_served_only_to_the_two_parties(server):
    booking = await create_active_booking(server)
    url = (await get_handovers(booking))["pairs"][0]["checkIn"][0]["url"]
    stranger = await create_user(server)

    assert (await booking.owner.client.get(url)).status_code == 200
    assert (await stranger.client.get(url)).status_code == 404


async def test_added_photo_follows_the_first_of_its_angle(server):
    booking = await create_active_booking(server)
    await server.advance_clock(minutes=5)

    response = await post_photos(server, booking, booking.owner, ADD_PATH, 1, angles=["front"])

    front_photos = response.json()["pairs"][0]["checkIn"]
    assert [photo["authorRole"] for photo in front_photos] == ["renter", "owner"]


@pytest.mark.parametrize(("seconds", "status_code"), [(24 * 3600 - 1, 200), (24 * 3600, 409)])
async def test_photos_can_be_added_for_24_hours(server, seconds, status_code):
    booking = await create_active_booking(server)
    await server.advance_clock(seconds=seconds)

    response = await post_photos(server, booking, booking.owner, ADD_PATH, 1)

    assert response.status_code == status_code


async def test_repeated_addition_is_a_conflict(server):
    booking = await create_active_booking(server)
    body = {"imageIds": await create_images(server, booking.owner, "inspection", 1)}
    await booking.owner.client.post(f"{booking.url}/{ADD_PATH}", json=body)

    response = await booking.owner.client.post(f"{booking.url}/{ADD_PATH}", json=body)

    assert response.json()["code"] == "photos_already_added"


async def test_a_party_cannot_exceed_24_photos_at_a_handover(server):
    booking = await create_active_booking(server)

    response = await post_photos(server, booking, booking.renter, ADD_PATH, 21)

    assert response.json()["code"] == "too_many_photos"


async def test_database_refuses_to_change_a_photo(server):
    await create_active_booking(server)

    with pytest.raises(DBAPIError):
        await server.execute(update(InspectionPhoto).values(angle="other"))
