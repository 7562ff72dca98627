"""What the routes share for reading a record and a form."""

from typing import Annotated, TypeVar
from uuid import UUID

from fastapi import Form

from roadstead.core.context import Context
from roadstead.core.errors import NotFoundError
from roadstead.core.schemas import limit_text
from roadstead.models.base import Entity

MAX_REASON_LENGTH = 500

EntityT = TypeVar("EntityT", bound=Entity)
ReasonField = Annotated[str, Form(), limit_text(MAX_REASON_LENGTH, min_length=1)]


async def get_record(context: Context, model: type[EntityT], record_id: UUID) -> EntityT:
    record = await context.session.get(model, record_id)
    if record is None:
        raise NotFoundError("not_found", "This record doesn’t exist, or has been removed.")
    return record
