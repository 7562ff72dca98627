from typing import TypeVar

from sqlalchemy import ColumnElement, bindparam, literal_column, select
from sqlalchemy.types import TypeEngine

ValueT = TypeVar("ValueT")


def inline_constant(value: int) -> ColumnElement[int]:
    """Write `value` into the SQL text, for a LIMIT or a partial index's condition.

    As a bind parameter it would make PostgreSQL plan the prepared statement at every execution.
    """
    return literal_column(str(value))


def bind_opaque(name: str, value_type: TypeEngine[ValueT]) -> ColumnElement[ValueT]:
    """Bind a parameter in a subquery, which hides its value from the planner.

    If a value promises a cheaper plan, PostgreSQL plans a prepared statement anew at every
    execution. For a search, that takes longer than running it.
    """
    return select(bindparam(name, type_=value_type)).scalar_subquery()
