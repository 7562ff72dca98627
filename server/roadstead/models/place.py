from sqlalchemy import Computed, Index, Integer, PrimaryKeyConstraint, Text, text
from sqlalchemy.orm import Mapped, mapped_column

from roadstead.models.base import Base
from roadstead.models.cube import Cube

# Few names have this weight, so a partial index ranks those with a short prefix in a few pages.
MAJOR_NAME_WEIGHT = 100_000
# A large city has hundreds of alternate names, which would otherwise match most prefixes first.
ALTERNATE_NAME_DIVISOR = 50


class Place(Base):
    """A town of the gazetteer. `id` is its GeoNames id."""

    __tablename__ = "places"

    id: Mapped[int] = mapped_column(Integer, primary_key=True, autoincrement=False)
    name: Mapped[str]
    # The state of a town in the United States. The bundled data names no other country's regions.
    region: Mapped[str | None]
    region_code: Mapped[str | None]
    country: Mapped[str]
    country_code: Mapped[str]
    population: Mapped[int] = mapped_column(Integer)
    lat: Mapped[float]
    lng: Mapped[float]
    point: Mapped[str] = mapped_column(
        Cube,
        Computed(
            "cube(ARRAY[cos(radians(lat)) * cos(radians(lng)), "
            "cos(radians(lat)) * sin(radians(lng)), sin(radians(lat))])",
            persisted=True,
        ),
        deferred=True,
    )

    @property
    def label(self) -> str:
        """Such as "Miami, Florida" or "Split, Croatia"."""
        area = self.region or self.country
        return self.name if area == self.name else f"{self.name}, {area}"


# Splitting a page of cubes takes quadratic time, so sparse pages build four times faster.
POINT_INDEX = Index(None, Place.point, postgresql_using="gist", postgresql_with={"fillfactor": 20})


class PlaceName(Base):
    """A normalised name. `weight` is the population, divided for an alternate name."""

    __tablename__ = "place_names"
    __table_args__ = (
        PrimaryKeyConstraint("name", "place_id", postgresql_include=["weight"]),
        Index(
            "ix_place_names_major",
            "name",
            postgresql_include=["place_id", "weight"],
            postgresql_where=text(f"weight >= {MAJOR_NAME_WEIGHT}"),
        ),
    )

    # In byte order, the names with one prefix are one range of the index.
    name: Mapped[str] = mapped_column(Text(collation="C"))
    # No foreign key: checking one would slow the import, which replaces both tables together.
    place_id: Mapped[int] = mapped_column(Integer)
    weight: Mapped[int] = mapped_column(Integer)
