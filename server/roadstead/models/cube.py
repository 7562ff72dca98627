from sqlalchemy.dialects.postgresql.base import PGDialect
from sqlalchemy.types import UserDefinedType


class Cube(UserDefinedType[str]):
    """The point type of PostgreSQL's `cube` extension."""

    cache_ok = True

    def get_col_spec(self, **_options: object) -> str:
        return "cube"


# Lets Alembic reflect the type when it compares the database with the models.
PGDialect.ischema_names["cube"] = Cube
