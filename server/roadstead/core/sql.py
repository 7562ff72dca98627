from sqlalchemy import ColumnElement, literal_column


def inline_constant(value: int) -> ColumnElement[int]:
    """Write `value` into the SQL text, for a LIMIT or a partial index's condition.

    As a bind parameter it would make PostgreSQL plan the prepared statement at every execution,
    or keep a plan that cannot use it.
    """
    return literal_column(str(value))
