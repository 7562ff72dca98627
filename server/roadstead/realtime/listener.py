"""Receives every process's events through LISTEN and hands them to this process's sockets.

PostgreSQL keeps no event for an absent listener. So whenever one may have been missed, every socket
is closed: reconnecting checks the session again and makes the client catch up.
"""

import asyncio
from collections.abc import AsyncIterator, Mapping
from contextlib import asynccontextmanager, suppress
from uuid import UUID

import structlog
from sqlalchemy import Uuid, any_, bindparam, select
from sqlalchemy.dialects.postgresql import ARRAY

from roadstead.core.database import connect_to_database
from roadstead.models.auth import UserSession
from roadstead.realtime.hub import CloseCode, SocketHub
from roadstead.realtime.schemas import EventEnvelope, Frame, MessageCreated, SessionsRevoked
from roadstead.realtime.service import EVENT_CHANNEL

logger = structlog.get_logger()

RECONNECT_DELAY_SECONDS = 0.5
HEALTH_CHECK_INTERVAL_SECONDS = 20
HEALTH_CHECK_TIMEOUT_SECONDS = 10
MAX_BATCH_SIZE = 100

SELECT_VALID_SESSION_IDS = select(UserSession.id).where(
    UserSession.id == any_(bindparam("session_ids", type_=ARRAY(Uuid))),
    UserSession.expires_at > bindparam("now"),
)


def deliver_event(
    hub: SocketHub, envelope: EventEnvelope, message_frames: Mapping[UUID, Frame]
) -> None:
    event = envelope.event
    subscribers = hub.get_subscribers(envelope.user_ids)
    if isinstance(event, SessionsRevoked):
        for subscriber in subscribers:
            if event.session_id in (None, subscriber.session_id):
                subscriber.close(CloseCode.SESSION_ENDED)
        return
    frame = message_frames[event.message_id] if isinstance(event, MessageCreated) else event
    text = frame.model_dump_json()
    for subscriber in subscribers:
        subscriber.enqueue_frame(text)


async def load_message_frames(hub: SocketHub, batch: list[EventEnvelope]) -> Mapping[UUID, Frame]:
    message_ids = [
        item.event.message_id for item in batch if isinstance(item.event, MessageCreated)
    ]
    if not message_ids:
        return {}
    return await hub.load_message_frames(hub.runtime.direct_pool, message_ids)


async def deliver_events(hub: SocketHub, envelopes: asyncio.Queue[EventEnvelope]) -> None:
    """Deliver in commit order, with one query for all the messages that have queued up."""
    while True:
        batch = [await envelopes.get()]
        batch += [envelopes.get_nowait() for _ in range(min(envelopes.qsize(), MAX_BATCH_SIZE))]
        message_frames = await load_message_frames(hub, batch)
        for envelope in batch:
            deliver_event(hub, envelope, message_frames)
        # Lets the sockets drain, or a backlog would fill their queues and count as slow reading.
        await asyncio.sleep(0)


async def close_ended_sessions(hub: SocketHub) -> None:
    """Close the sockets whose session has expired, or was revoked during their handshake."""
    subscribers = hub.get_all_subscribers()
    if not subscribers:
        return
    session_ids = [subscriber.session_id for subscriber in subscribers]
    async with hub.runtime.begin() as context:
        parameters = {"session_ids": session_ids, "now": context.now}
        valid_ids = set(await context.session.scalars(SELECT_VALID_SESSION_IDS, parameters))
    for subscriber in subscribers:
        if subscriber.session_id not in valid_ids:
            subscriber.close(CloseCode.SESSION_ENDED)


async def listen_until_failure(hub: SocketHub) -> None:
    envelopes: asyncio.Queue[EventEnvelope] = asyncio.Queue()
    is_terminated = asyncio.Event()

    def receive_event(_connection: object, _pid: int, _channel: str, payload: object) -> None:
        envelope = EventEnvelope.model_validate_json(str(payload))
        if hub.get_subscribers(envelope.user_ids):
            envelopes.put_nowait(envelope)

    connection = await connect_to_database(hub.runtime.settings)
    try:
        connection.add_termination_listener(lambda _connection: is_terminated.set())
        await connection.add_listener(EVENT_CHANNEL, receive_event)
        hub.is_listening.set()
        async with asyncio.TaskGroup() as tasks:
            tasks.create_task(deliver_events(hub, envelopes))
            while True:
                with suppress(TimeoutError):
                    await asyncio.wait_for(is_terminated.wait(), HEALTH_CHECK_INTERVAL_SECONDS)
                # Raises on a terminated connection, and on one that the network dropped silently.
                await connection.execute("SELECT 1", timeout=HEALTH_CHECK_TIMEOUT_SECONDS)
                await close_ended_sessions(hub)
    finally:
        hub.is_listening.clear()
        connection.terminate()


async def listen_forever(hub: SocketHub) -> None:
    while True:
        try:
            await listen_until_failure(hub)
        except Exception as error:
            logger.warning("event_listener_failed", exc_info=error)
        for subscriber in hub.get_all_subscribers():
            subscriber.close(CloseCode.EVENTS_INTERRUPTED)
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)


@asynccontextmanager
async def listen_for_events(hub: SocketHub) -> AsyncIterator[None]:
    task = asyncio.create_task(listen_forever(hub))
    try:
        yield
    finally:
        task.cancel()
        await asyncio.wait([task])
