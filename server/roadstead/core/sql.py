from collections.abc import Sequence
from typing import TypeVar

from sqlalchemy import ColumnElement, bindparam, literal_column, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.types import TypeEngine

ItemT = TypeVar("ItemT")


def inline_constant(value: int) -> ColumnElement[int]:
    """Write `value` into the SQL text, for a LIMIT or a partial index's condition.

    As a bind parameter it would make PostgreSQL plan the prepared statement at every execution.
    """
    return literal_column(str(value))


def bind_array(name: str, item_type: TypeEngine[ItemT]) -> ColumnElement[Sequence[ItemT]]:
    """Bind an array for `unnest`, in a subquery that hides its length from the planner.

    Seeing a short array, PostgreSQL would keep planning the statement at every execution.
    """
    return select(bindparam(name, type_=ARRAY(item_type))).scalar_subquery()
