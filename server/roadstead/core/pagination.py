"""Keyset pagination. A cursor is the sort key of the previous page's last row."""

import base64
from datetime import UTC, datetime
from typing import Annotated, Generic, TypeVar, TypeVarTuple, cast
from uuid import UUID

from fastapi import Query
from pydantic import AwareDatetime, Field, TypeAdapter
from sqlalchemy import Select, SQLColumnExpression, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from roadstead.core.errors import InvalidFieldError
from roadstead.core.schemas import ApiModel

DEFAULT_PAGE_SIZE = 20
MAX_PAGE_SIZE = 100

ItemT = TypeVar("ItemT")
KeyT = TypeVar("KeyT")
ColumnTs = TypeVarTuple("ColumnTs")


class Page(ApiModel, Generic[ItemT]):
    """Subclass it, as in `class ReviewPage(Page[Review])`, so that the schema has a plain name."""

    items: list[ItemT]
    next_cursor: str | None


class PageParameters(ApiModel):
    """Subclass it for a list that takes filters too."""

    cursor: str | None = Field(default=None, max_length=500)
    limit: int = Field(default=DEFAULT_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)


PageQuery = Annotated[PageParameters, Query()]

CursorTime = Annotated[
    AwareDatetime, Field(gt=datetime(1970, 1, 1, tzinfo=UTC), lt=datetime(3000, 1, 1, tzinfo=UTC))
]
TIME_KEY: TypeAdapter[tuple[datetime, UUID]] = TypeAdapter(tuple[CursorTime, UUID])


def encode_cursor(key_type: TypeAdapter[KeyT], key: KeyT) -> str:
    return base64.urlsafe_b64encode(key_type.dump_json(key)).decode()


def decode_cursor(key_type: TypeAdapter[KeyT], cursor: str) -> KeyT:
    try:
        return key_type.validate_json(base64.urlsafe_b64decode(cursor))
    except ValueError:
        raise InvalidFieldError(
            "invalid_cursor", "This list is out of date. Refresh it.", "cursor"
        ) from None


async def fetch_page_by_time(
    session: AsyncSession,
    statement: Select[*ColumnTs],
    time_column: SQLColumnExpression[datetime] | SQLColumnExpression[datetime | None],
    id_column: SQLColumnExpression[UUID],
    page: PageParameters,
    *,
    ascending: bool = False,
) -> tuple[list[tuple[*ColumnTs]], str | None]:
    """Return one page of the rows of `statement` as tuples, newest first, and the next cursor."""
    if page.cursor:
        key = tuple_(time_column, id_column)
        last_key = decode_cursor(TIME_KEY, page.cursor)
        statement = statement.where(key > last_key if ascending else key < last_key)
    order = (time_column, id_column) if ascending else (time_column.desc(), id_column.desc())
    result = await session.execute(
        statement.add_columns(time_column.label("page_time"), id_column.label("page_id"))
        .order_by(*order)
        .limit(page.limit + 1)
    )
    rows = result.all()
    items = [cast(tuple[*ColumnTs], row[:-2]) for row in rows[: page.limit]]
    if len(rows) <= page.limit:
        return items, None
    last_row = rows[page.limit - 1]
    return items, encode_cursor(TIME_KEY, (last_row.page_time, last_row.page_id))
