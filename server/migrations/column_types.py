"""Column types for revisions, which import no application code and so outlive its changes."""

from typing import Literal

from alembic.autogenerate.api import AutogenContext
from sqlalchemy.types import UserDefinedType


class ExtensionType(UserDefinedType[str]):
    """A type that a PostgreSQL extension defines, by its SQL name."""

    cache_ok = True

    def __init__(self, name: str) -> None:
        self.name = name

    def get_col_spec(self, **_options: object) -> str:
        return self.name


def render_item(kind: str, item: object, context: AutogenContext) -> str | Literal[False]:
    """Render a model's own column type as an ExtensionType. False selects Alembic's default."""
    if kind != "type" or not isinstance(item, UserDefinedType):
        return False
    context.imports.add("from migrations.column_types import ExtensionType")
    return f"ExtensionType({item.get_col_spec()!r})"
