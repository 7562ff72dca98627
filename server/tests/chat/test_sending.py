import asyncio
import json
from datetime import timedelta

import pytest
from sqlalchemy import select

from roadstead.chat import frame_handling
from roadstead.core.rate_limits import RateLimit
from roadstead.models.conversation import Message
from tests.factories.conversations import create_conversation, create_message
from tests.factories.images import create_image
from tests.factories.users import create_user
from tests.support.sockets import build_send_frame


@pytest.fixture
async def renter_socket(sockets, chat):
    return await sockets.connect(chat.renter)


@pytest.fixture
async def owner_socket(sockets, chat):
    return await sockets.connect(chat.owner)


async def test_sender_gets_ack(chat, renter_socket):
    ack = await renter_socket.send_message(chat.id, clientId="client-1")

    assert (ack["type"], ack["clientId"], ack["sequence"]) == ("message.ack", "client-1", 1)
    assert ack["sentAt"] == "2027-03-01T12:00:00Z"


async def test_recipient_gets_masked_message_in_real_time(chat, renter_socket, owner_socket):
    ack = await renter_socket.send_message(chat.id, "Call 305-555-0142")

    message = await owner_socket.receive_frame("message.new")

    assert (message["id"], message["body"], message["isMasked"]) == (
        ack["id"],
        "Call •••••••",
        True,
    )


async def test_senders_other_device_gets_message(sockets, chat, renter_socket):
    second_socket = await sockets.connect(chat.renter)

    await renter_socket.send_message(chat.id, "From my phone")

    assert (await second_socket.receive_frame("message.new"))["body"] == "From my phone"


async def test_sender_is_told_when_message_is_read(chat, renter_socket):
    await renter_socket.send_message(chat.id)

    await chat.owner.client.post(f"{chat.url}/read", json={"sequence": 1})

    event = await renter_socket.receive_frame("message.read")
    assert (event["readerId"], event["sequence"]) == (str(chat.owner.id), 1)


async def test_client_id_sent_20_times_at_once_makes_one_message(server, sockets, chat):
    frame = build_send_frame(chat.id)
    clients = [await sockets.connect(chat.renter) for _ in range(20)]

    acks = await asyncio.gather(*(client.send_frame(frame) for client in clients))

    assert acks == [acks[0]] * 20
    assert await server.fetch_all(select(Message.sequence)) == [1]


async def test_two_users_may_pick_same_client_id(chat, renter_socket, owner_socket):
    await renter_socket.send_message(chat.id, "Question", clientId="1")

    ack = await owner_socket.send_message(chat.id, "Answer", clientId="1")

    assert (ack["sequence"], ack["body"]) == (2, "Answer")


async def test_message_of_2000_emoji_is_delivered(chat, renter_socket, owner_socket):
    await renter_socket.send_message(chat.id, "⛵🌊" + "🚤" * 1998)

    assert (await owner_socket.receive_frame("message.new"))["body"] == "⛵🌊" + "🚤" * 1998


@pytest.mark.parametrize(
    "fields",
    [
        {"body": "a" * 2001},
        {"body": " \n "},
        {"body": "a\x00b"},
        {"body": "\ud83d"},
        {"imageUrl": "https://example.com/photo.jpg"},
        {"conversationId": "not-an-id"},
        {"type": "message.edit"},
    ],
    ids=["too long", "blank", "NUL", "lone surrogate", "foreign URL", "bad id", "unknown type"],
)
async def test_invalid_message_gets_error_frame_with_its_client_id(chat, renter_socket, fields):
    error = await renter_socket.send_message(chat.id, clientId="client-1", **fields)

    assert (error["code"], error["clientId"]) == ("invalid_input", "client-1")
    assert error["isRetryable"] is False


@pytest.mark.parametrize(
    ("data", "expected_code"),
    [
        ("{", "invalid_input"),
        ("[]", "invalid_input"),
        ("[" * 30_000, "invalid_input"),
        (b"\x00\x01", "invalid_input"),
        (json.dumps({"type": "ping", "padding": "a" * 40_000}), "too_large"),
    ],
    ids=["broken JSON", "no object", "deep nesting", "binary", "too large"],
)
async def test_malformed_frame_does_not_block_next_message(
    chat, renter_socket, data, expected_code
):
    await renter_socket.connection.send(data)

    error = await renter_socket.receive_frame("error")
    ack = await renter_socket.send_message(chat.id)

    assert (error["code"], ack["sequence"]) == (expected_code, 1)


async def test_stranger_cannot_send(server, sockets, chat):
    stranger_socket = await sockets.connect(await create_user(server))

    error = await stranger_socket.send_message(chat.id)

    assert error["code"] == "conversation_not_found"


async def test_message_above_rate_limit_is_retryable(chat, renter_socket, monkeypatch):
    limit = RateLimit("messages", max_count=1, window=timedelta(minutes=1))
    monkeypatch.setattr(frame_handling, "MESSAGE_RATE_LIMIT", limit)
    await renter_socket.send_message(chat.id)

    error = await renter_socket.send_message(chat.id)

    assert (error["code"], error["isRetryable"]) == ("rate_limited", True)


async def test_sent_image_is_readable_by_recipient(server, chat, renter_socket, owner_socket):
    image_id = await create_image(server, chat.renter, "chat")
    await renter_socket.send_message(chat.id, "", imageUrl=f"/images/{image_id}")

    message = await owner_socket.receive_frame("message.new")

    assert (await chat.owner.client.get(message["imageUrl"])).status_code == 200


async def test_other_users_image_cannot_be_attached(server, chat, renter_socket):
    image_id = await create_image(server, chat.owner, "chat")

    error = await renter_socket.send_message(chat.id, imageUrl=f"/images/{image_id}")

    assert error["code"] == "unknown_image"


async def test_refused_message_leaves_no_gap_or_unread_count(server, chat, renter_socket):
    image_id = await create_image(server, chat.renter, "licence")
    await renter_socket.send_message(chat.id, imageUrl=f"/images/{image_id}")

    await renter_socket.send_message(chat.id)

    conversation = (await chat.owner.client.get(chat.url)).json()
    assert (conversation["lastMessage"]["sequence"], conversation["unreadCount"]) == (1, 1)


async def test_message_reaches_only_its_parties(server, chat, renter_socket):
    other_chat = await create_conversation(server, owner=chat.owner, listing=chat.listing)
    await create_message(server, other_chat, chat.owner, "For another renter")
    await create_message(server, chat, chat.owner, "For Sofia")

    assert (await renter_socket.receive_frame("message.new"))["body"] == "For Sofia"
