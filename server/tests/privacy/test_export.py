import io
import json
import zipfile

from tests.factories.bookings import create_requested_booking
from tests.factories.conversations import create_conversation, create_message
from tests.factories.handovers import create_completed_booking, post_review
from tests.factories.images import SMALL_JPEG
from tests.factories.users import create_user


async def download_archive(user):
    response = (await user.client.get("/me/export")).raise_for_status()
    return zipfile.ZipFile(io.BytesIO(response.content))


async def download_records(user):
    return json.loads((await download_archive(user)).read("records.json"))


async def test_archive_holds_the_profile(server):
    user = await create_user(server, full_name="Ivan Marić")

    assert [profile["fullName"] for profile in (await download_records(user))["profile"]] == [
        "Ivan Marić"
    ]


async def test_archive_holds_the_users_own_images(server):
    user = await create_user(server)
    await create_user(server)

    archive = await download_archive(user)

    assert [archive.read(name) for name in archive.namelist() if name.startswith("images/")] == [
        SMALL_JPEG
    ]


async def test_archive_holds_both_sides_of_a_conversation(server):
    conversation = await create_conversation(server)
    await create_message(server, conversation, conversation.renter, "Is it free?")
    await create_message(server, conversation, conversation.owner, "It is.")

    records = await download_records(conversation.renter)

    assert [message["body"] for message in records["messages"]] == ["Is it free?", "It is."]


async def test_renters_archive_does_not_reveal_the_pickup_address(server):
    booking = await create_requested_booking(server)

    (record,) = (await download_records(booking.renter))["bookingsAsRenter"]

    assert {"addressText", "lat", "lng"} & set(record) == set()


async def test_archive_does_not_reveal_an_unpublished_review(server):
    booking = await create_completed_booking(server)
    await post_review(booking, booking.owner)

    assert (await download_records(booking.renter))["reviewsReceived"] == []


async def test_owners_archive_does_not_reveal_the_renters_card(server):
    booking = await create_requested_booking(server)

    (record,) = (await download_records(booking.owner))["bookingsAsOwner"]

    assert {"cardLastDigits", "paymentMethodId"} & set(record) == set()
