"""The sockets that one process holds."""

import asyncio
from collections.abc import Awaitable, Callable, Iterable, Iterator, Mapping, Sequence
from contextlib import contextmanager
from enum import IntEnum
from uuid import UUID

from roadstead.core.context import Runtime
from roadstead.core.direct_pool import DirectPool
from roadstead.realtime.schemas import Frame

MAX_QUEUED_FRAME_COUNT = 500

# Returns the `message.new` frame of each message id. Chat, a higher layer, supplies it.
MessageFrameLoader = Callable[[DirectPool, Sequence[UUID]], Awaitable[Mapping[UUID, Frame]]]


class CloseCode(IntEnum):
    NORMAL = 1000
    # After either of these two, the client reconnects and catches up over HTTP.
    EVENTS_INTERRUPTED = 1012
    SLOW_CONSUMER = 1013
    SESSION_ENDED = 4401


class Subscriber:
    """The frames waiting for one socket, and the code to close it with."""

    def __init__(self, user_id: UUID, session_id: UUID) -> None:
        self.user_id = user_id
        self.session_id = session_id
        self.frames: asyncio.Queue[str] = asyncio.Queue(MAX_QUEUED_FRAME_COUNT)
        self.close_code: asyncio.Future[CloseCode] = asyncio.get_running_loop().create_future()

    def enqueue_frame(self, text: str) -> None:
        """Never waits, so that one stalled client delays nobody else."""
        if self.close_code.done():
            return
        try:
            self.frames.put_nowait(text)
        except asyncio.QueueFull:
            self.close(CloseCode.SLOW_CONSUMER)

    def close(self, code: CloseCode) -> None:
        if not self.close_code.done():
            self.close_code.set_result(code)


class SocketHub:
    def __init__(self, runtime: Runtime, load_message_frames: MessageFrameLoader) -> None:
        self.runtime = runtime
        self.load_message_frames = load_message_frames
        self.is_listening = asyncio.Event()
        self.subscribers_by_user_id: dict[UUID, set[Subscriber]] = {}

    @contextmanager
    def subscribe(self, user_id: UUID, session_id: UUID) -> Iterator[Subscriber]:
        subscriber = Subscriber(user_id, session_id)
        subscribers = self.subscribers_by_user_id.setdefault(user_id, set())
        subscribers.add(subscriber)
        try:
            yield subscriber
        finally:
            subscribers.remove(subscriber)
            if not subscribers:
                del self.subscribers_by_user_id[user_id]

    def get_subscribers(self, user_ids: Iterable[UUID]) -> list[Subscriber]:
        return [
            subscriber
            for user_id in set(user_ids)
            for subscriber in self.subscribers_by_user_id.get(user_id, ())
        ]

    def get_all_subscribers(self) -> list[Subscriber]:
        return self.get_subscribers(self.subscribers_by_user_id)
