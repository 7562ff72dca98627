"""The search statements. Each is built once, and reads one index in the order of its results."""

from dataclasses import dataclass
from functools import cache
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Integer,
    Select,
    SQLColumnExpression,
    Subquery,
    Uuid,
    and_,
    bindparam,
    exists,
    func,
    null,
    or_,
    select,
    true,
    tuple_,
)

from roadstead.core.sql import inline_constant
from roadstead.models.listing import Listing
from roadstead.search.area import CELLS, DISTANCE, IS_IN_BOX, IS_IN_RADIUS
from roadstead.search.cards import select_cards
from roadstead.search.filters import CURRENCY, MATCHES_PRICE, build_match_predicate
from roadstead.search.schemas import SearchSort

PAGE_SIZE = 20
MAX_MATCH_COUNT = 100
# The extra row shows whether a next page exists.
ROW_LIMIT = inline_constant(PAGE_SIZE + 1)

SortKey = ColumnElement[float] | ColumnElement[int]


@dataclass(frozen=True)
class SortOrder:
    key: SortKey
    is_descending: bool

    def build_clauses(
        self, key: SortKey, listing_id: SQLColumnExpression[UUID]
    ) -> list[SortKey | SQLColumnExpression[UUID]]:
        return [key.desc(), listing_id.desc()] if self.is_descending else [key, listing_id]

    def build_cursor_predicate(self) -> ColumnElement[bool]:
        row_key = tuple_(self.key, Listing.id)
        last_key = tuple_(
            bindparam("last_key", type_=self.key.type), bindparam("last_id", type_=Uuid)
        )
        return row_key < last_key if self.is_descending else row_key > last_key


SORT_ORDERS = {
    SearchSort.NEAREST: SortOrder(DISTANCE, is_descending=False),
    SearchSort.PRICE_LOW: SortOrder(Listing.daily_price.expression, is_descending=False),
    SearchSort.PRICE_HIGH: SortOrder(Listing.daily_price.expression, is_descending=True),
    SearchSort.RATING: SortOrder(Listing.rating_key.expression, is_descending=True),
}
PRICE_SORTS = (SearchSort.PRICE_LOW, SearchSort.PRICE_HIGH)


def select_candidates(
    sort: SearchSort, has_place: bool, predicate: ColumnElement[bool]
) -> Subquery:
    """Select the id and sort key of a few matches, among which are those of the page."""
    order = SORT_ORDERS[sort]
    matches = select(Listing.id, order.key.label("sort_key")).where(predicate)
    if sort == SearchSort.NEAREST:
        # Ordering by id too would lose the index order, so ties are kept and broken outside.
        nearby_matches = matches.where(IS_IN_BOX, IS_IN_RADIUS)
        return nearby_matches.order_by(DISTANCE).fetch(ROW_LIMIT, with_ties=True).subquery()

    first_matches = matches.order_by(*order.build_clauses(order.key, Listing.id)).limit(ROW_LIMIT)
    if not has_place:
        return first_matches.subquery()
    if sort in PRICE_SORTS:
        first_matches = first_matches.where(Listing.currency == CURRENCY)
    cell_matches = first_matches.where(Listing.cell == CELLS.c.cell, IS_IN_RADIUS).lateral()
    return select(cell_matches).select_from(CELLS).join(cell_matches, true()).subquery()


def select_match_count(has_place: bool, predicate: ColumnElement[bool]) -> Select[int]:
    matches = select(Listing.id).where(predicate)
    if has_place:
        matches = matches.where(IS_IN_BOX, IS_IN_RADIUS)
    else:
        matches = matches.order_by(Listing.rating_key.desc())
    return select(func.count()).select_from(
        matches.limit(inline_constant(MAX_MATCH_COUNT)).subquery()
    )


@cache
def select_page(
    sort: SearchSort, *, has_place: bool, has_dates: bool, is_first_page: bool
) -> Select[Listing, bool, float, int | None]:
    """Select each listing, its owner's badge, its sort key and, on a first page, the count."""
    order = SORT_ORDERS[sort]
    predicate = and_(MATCHES_PRICE, build_match_predicate(has_dates))
    match_count: ColumnElement[int] = null().cast(Integer)
    if is_first_page:
        match_count = select_match_count(has_place, predicate).scalar_subquery()
    else:
        predicate = and_(order.build_cursor_predicate(), predicate)

    candidates = select_candidates(sort, has_place, predicate)
    page = (
        select(candidates)
        .order_by(*order.build_clauses(candidates.c.sort_key, candidates.c.id))
        .limit(ROW_LIMIT)
        .subquery()
    )
    return (
        select_cards()
        .add_columns(page.c.sort_key, match_count.label("match_count"))
        .join(page, page.c.id == Listing.id)
        .order_by(*order.build_clauses(page.c.sort_key, page.c.id))
    )


@cache
def select_has_other_currencies(has_dates: bool) -> Select[bool]:
    """Select whether a listing would match, were it not priced in another currency."""
    nearby_match = exists().where(
        Listing.cell == CELLS.c.cell, IS_IN_RADIUS, build_match_predicate(has_dates)
    )
    # Each inequality is a range of the price index; "<>" would read every listing of the cells.
    return select(
        or_(
            nearby_match.where(Listing.currency < CURRENCY),
            nearby_match.where(Listing.currency > CURRENCY),
        )
    )
