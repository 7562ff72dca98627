"""Masking by booking state, blocks, suspensions, closure and unread notifications."""

import pytest
from sqlalchemy import select

from roadstead.chat.erasure import erase_messages
from roadstead.core.errors import ForbiddenError, InvalidFieldError
from roadstead.models.conversation import Message
from roadstead.models.notification import Notification
from tests.factories.bookings import create_confirmed_booking, create_requested_booking
from tests.factories.conversations import create_conversation, create_message
from tests.factories.images import create_image
from tests.factories.users import suspend_user


async def send_phone_number(server, chat):
    """Return the text that is stored."""
    await create_message(server, chat, chat.renter, "305-555-0142")
    return await server.fetch_one(select(Message.body))


async def confirm_trip(server, chat):
    return await create_confirmed_booking(server, chat.owner, chat.renter, chat.listing)


async def list_message_notifications(server):
    return await server.fetch_all(select(Notification).where(Notification.category == "messages"))


async def test_request_does_not_lift_masking(server, chat):
    await create_requested_booking(server, chat.owner, chat.renter, chat.listing)

    assert await send_phone_number(server, chat) == "•••••••"


async def test_confirmed_booking_lifts_masking(server, chat):
    await confirm_trip(server, chat)

    assert await send_phone_number(server, chat) == "305-555-0142"


async def test_cancellation_restores_masking(server, chat):
    booking = await confirm_trip(server, chat)
    (await chat.owner.client.post(f"{booking.url}/cancel")).raise_for_status()

    assert await send_phone_number(server, chat) == "•••••••"


async def test_booking_of_another_listing_does_not_lift_masking(server, chat):
    await create_confirmed_booking(server, chat.owner, chat.renter)

    assert await send_phone_number(server, chat) == "•••••••"


async def test_booking_by_another_renter_does_not_lift_masking(server, chat):
    await create_confirmed_booking(server, chat.owner, listing=chat.listing)

    assert await send_phone_number(server, chat) == "•••••••"


@pytest.mark.parametrize("sender_role", ["renter", "owner"])
async def test_block_stops_messages_both_ways(server, chat, sender_role):
    await chat.owner.client.put(f"/me/blocks/{chat.renter.id}")

    with pytest.raises(ForbiddenError, match="can’t message"):
        await create_message(server, chat, getattr(chat, sender_role))


async def test_only_blocker_is_told_of_block(chat):
    await chat.owner.client.put(f"/me/blocks/{chat.renter.id}")

    assert (await chat.owner.client.get(chat.url)).json()["restriction"] == "blocked_by_you"
    assert (await chat.renter.client.get(chat.url)).json()["restriction"] == "unavailable"


async def test_suspended_user_cannot_send_without_open_trip(server, chat):
    await suspend_user(server, chat.renter)

    with pytest.raises(ForbiddenError, match="suspended"):
        await create_message(server, chat, chat.renter)


async def test_suspended_user_receives_nothing_without_open_trip(server, chat):
    await suspend_user(server, chat.renter)

    with pytest.raises(ForbiddenError, match="can’t receive"):
        await create_message(server, chat, chat.owner)


async def test_suspended_user_keeps_only_chat_of_open_trip(server, chat):
    other_chat = await create_conversation(server, renter=chat.renter)
    await create_message(server, other_chat, other_chat.owner)
    await confirm_trip(server, chat)
    await suspend_user(server, chat.renter)

    await create_message(server, chat, chat.owner)

    inbox = (await chat.renter.client.get("/conversations")).json()
    assert [row["id"] for row in inbox["items"]] == [chat.id]
    assert (await chat.renter.client.get("/me/unread-messages")).json()["active"] == 1


async def test_erasure_empties_only_that_users_messages(server, chat):
    await create_message(server, chat, chat.renter, "Question")
    await create_message(server, chat, chat.owner, "Answer")

    async with server.runtime.begin() as context:
        await erase_messages(context, chat.renter.id)

    assert await server.fetch_all(select(Message.body).order_by(Message.sequence)) == ["", "Answer"]


async def test_unread_messages_share_one_masked_notification(server, chat):
    await create_message(server, chat, chat.renter, "Hello")
    await create_message(server, chat, chat.renter, "Call 305-555-0142")

    await server.advance_clock(minutes=1)

    (notification,) = await list_message_notifications(server)
    assert notification.user_id == chat.owner.id
    assert notification.title == "2 messages from Sofia about Aldren Meridian sedan"
    assert (notification.body, notification.link) == ("Call •••••••", f"chat/{chat.id}")


async def test_message_read_within_a_minute_makes_no_notification(server, chat):
    await create_message(server, chat, chat.renter)
    await server.advance_clock(seconds=59)
    await chat.owner.client.post(f"{chat.url}/read", json={"sequence": 1})

    await server.advance_clock(minutes=5)

    assert await list_message_notifications(server) == []


@pytest.mark.parametrize(("gap_minutes", "expected_count"), [(10, 1), (60, 2)])
async def test_further_unread_message_notifies_only_after_an_hour(
    server, chat, gap_minutes, expected_count
):
    await create_message(server, chat, chat.renter)
    await server.advance_clock(minutes=gap_minutes)

    await create_message(server, chat, chat.renter)
    await server.advance_clock(minutes=1)

    assert len(await list_message_notifications(server)) == expected_count


async def test_image_sent_to_one_user_cannot_be_sent_to_another(server, chat):
    image_url = f"/images/{await create_image(server, chat.renter, 'chat')}"
    await create_message(server, chat, chat.renter, imageUrl=image_url)
    other_chat = await create_conversation(server, renter=chat.renter)

    with pytest.raises(InvalidFieldError, match="A photo is missing"):
        await create_message(server, other_chat, chat.renter, imageUrl=image_url)
