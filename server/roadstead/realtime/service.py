from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import text

from roadstead.core.context import Context
from roadstead.realtime.schemas import Event, EventEnvelope

EVENT_CHANNEL = "roadstead_events"
NOTIFY = text("SELECT pg_notify(:channel, :payload)")


async def publish_event(context: Context, user_ids: Iterable[UUID], event: Event) -> None:
    """Send `event` to the sockets of `user_ids` on every process, if the transaction commits."""
    payload = EventEnvelope(user_ids=list(user_ids), event=event).model_dump_json()
    await context.session.execute(NOTIFY, {"channel": EVENT_CHANNEL, "payload": payload})
