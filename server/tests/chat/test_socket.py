import asyncio
import json
import socket
from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import text
from websockets.exceptions import InvalidStatus

from roadstead.auth.sessions import create_session, revoke_all_sessions
from roadstead.models.user import User
from roadstead.realtime.listener import close_ended_sessions
from roadstead.realtime.schemas import BookingChanged, EarningsChanged
from roadstead.realtime.service import publish_event
from tests.factories.conversations import create_message
from tests.factories.users import SignedInUser, create_user

TERMINATE_LISTENER = text("""
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND query LIKE 'LISTEN%'
""")


@pytest.fixture
async def user(server):
    return await create_user(server)


async def sign_in_again(server, user):
    async with server.runtime.begin() as context:
        token = await create_session(context, await context.session.get_one(User, user.id))
    return SignedInUser(user.id, user.email, token, server.create_client(token))


async def publish(server, user, event):
    async with server.runtime.begin() as context:
        await publish_event(context, [user.id], event)


async def test_handshake_without_token_gets_401(sockets):
    with pytest.raises(InvalidStatus, match="HTTP 401"):
        await sockets.connect(None)


async def test_handshake_with_revoked_session_gets_401(sockets, user):
    await user.client.delete("/auth/sessions/current")

    with pytest.raises(InvalidStatus, match="HTTP 401"):
        await sockets.connect(user)


async def test_plain_request_gets_426(user):
    assert (await user.client.get("/ws")).status_code == 426


async def test_ping_gets_pong(sockets, user):
    client = await sockets.connect(user)

    await client.connection.send(json.dumps({"type": "ping"}))

    assert await client.receive_frame("pong") == {"type": "pong"}


async def test_event_reaches_socket(server, sockets, user):
    client = await sockets.connect(user)
    booking_id = uuid4()

    await publish(server, user, BookingChanged(booking_id=booking_id))

    expected = {"type": "booking.changed", "bookingId": str(booking_id)}
    assert await client.receive_frame("booking.changed") == expected


async def test_event_of_rolled_back_transaction_is_not_sent(server, sockets, user):
    client = await sockets.connect(user)
    async with server.runtime.begin() as context:
        await publish_event(context, [user.id], BookingChanged(booking_id=uuid4()))
        await context.session.rollback()

    await publish(server, user, EarningsChanged())

    frame = await client.receive_frame("booking.changed", "earnings.changed")
    assert frame == {"type": "earnings.changed"}


async def test_sign_out_closes_only_that_sessions_socket(server, sockets, user):
    client = await sockets.connect(user)
    other_client = await sockets.connect(await sign_in_again(server, user))

    await user.client.delete("/auth/sessions/current")
    await publish(server, user, EarningsChanged())

    assert await client.get_close_code() == 4401
    assert await other_client.receive_frame("earnings.changed") == {"type": "earnings.changed"}


async def test_revoking_all_sessions_closes_every_socket(server, sockets, user):
    clients = [
        await sockets.connect(user),
        await sockets.connect(await sign_in_again(server, user)),
    ]

    async with server.runtime.begin() as context:
        await revoke_all_sessions(context, user.id)

    assert [await client.get_close_code() for client in clients] == [4401, 4401]


async def test_expired_session_closes_its_socket(server, sockets, user):
    client = await sockets.connect(await sign_in_again(server, user))
    server.clock.advance(timedelta(days=90))

    await close_ended_sessions(sockets.hub)

    assert await client.get_close_code() == 4401


async def test_idle_sockets_hold_no_database_connection(server, sockets, user):
    for _ in range(30):
        await sockets.connect(user)

    assert server.runtime.engine.pool.checkedout() == 0


async def test_lost_listener_connection_makes_clients_reconnect(server, sockets, user):
    client = await sockets.connect(user)

    await server.execute(TERMINATE_LISTENER)

    assert await client.get_close_code() == 1012


async def test_delivery_resumes_after_lost_listener_connection(server, sockets, chat):
    first_client = await sockets.connect(chat.owner)
    await server.execute(TERMINATE_LISTENER)
    await first_client.get_close_code()
    second_client = await sockets.connect(chat.owner)

    await create_message(server, chat, chat.renter, "Still there?")

    assert (await second_client.receive_frame("message.new"))["body"] == "Still there?"


async def test_client_that_stops_reading_is_closed(sockets, user):
    client = await sockets.connect(user, compression=None)
    transport = client.connection.transport
    transport.get_extra_info("socket").setsockopt(socket.SOL_SOCKET, socket.SO_RCVBUF, 65_536)
    transport.pause_reading()
    (subscriber,) = sockets.hub.get_all_subscribers()

    for _ in range(5000):
        subscriber.enqueue_frame("a" * 8000)
        await asyncio.sleep(0)

    assert subscriber.close_code.result() == 1013
