"""The search statements. Each is built once, and prepared once on each connection."""

from dataclasses import dataclass
from functools import cache
from uuid import UUID

from sqlalchemy import (
    CTE,
    ColumnElement,
    Select,
    SQLColumnExpression,
    Subquery,
    Uuid,
    bindparam,
    exists,
    func,
    or_,
    select,
    true,
    tuple_,
    union_all,
)

from roadstead.core.direct_pool import CompiledStatement
from roadstead.core.sql import inline_constant
from roadstead.models.listing import Listing
from roadstead.search.area import CELLS, DISTANCE, IS_IN_BOX, IS_IN_CELL, IS_IN_RADIUS
from roadstead.search.cards import SELECT_FACTS
from roadstead.search.filters import CURRENCY, MATCHES_PRICE, build_match_predicate
from roadstead.search.schemas import SearchSort

PAGE_SIZE = 20
MAX_MATCH_COUNT = 100
MATCH_LIMIT = inline_constant(MAX_MATCH_COUNT)
# The extra row shows whether a next page exists.
ROW_LIMIT = inline_constant(PAGE_SIZE + 1)

Matches = Select[UUID, float]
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
            bindparam("last_key", type_=self.key.type), bindparam("last_id", type_=Uuid())
        )
        return row_key < last_key if self.is_descending else row_key > last_key


SORT_ORDERS = {
    SearchSort.NEAREST: SortOrder(DISTANCE, is_descending=False),
    SearchSort.PRICE_LOW: SortOrder(Listing.daily_price.expression, is_descending=False),
    SearchSort.PRICE_HIGH: SortOrder(Listing.daily_price.expression, is_descending=True),
    SearchSort.RATING: SortOrder(Listing.rating_key.expression, is_descending=True),
}
PRICE_SORTS = (SearchSort.PRICE_LOW, SearchSort.PRICE_HIGH)


def select_first_matches(sort: SearchSort, has_place: bool, matches: Matches) -> Subquery:
    """Read an index in the order of the results, and stop soon after a page is full."""
    order = SORT_ORDERS[sort]
    if sort == SearchSort.NEAREST:
        # Ordering by id too would lose the index order, so ties are kept and broken outside.
        nearby_matches = matches.where(IS_IN_BOX, IS_IN_RADIUS)
        return nearby_matches.order_by(DISTANCE).fetch(ROW_LIMIT, with_ties=True).subquery()

    first_matches = matches.order_by(*order.build_clauses(order.key, Listing.id)).limit(ROW_LIMIT)
    if not has_place:
        return first_matches.subquery()
    if sort in PRICE_SORTS:
        first_matches = first_matches.where(Listing.currency == CURRENCY)
    cell_matches = first_matches.where(IS_IN_CELL, IS_IN_RADIUS).lateral()
    return select(cell_matches).select_from(CELLS).join(cell_matches, true()).subquery()


def select_sample(has_place: bool, matches: Matches) -> CTE:
    """Read any `MAX_MATCH_COUNT` matches, through the index that is quickest to scan."""
    if has_place:
        matches = matches.where(IS_IN_CELL, IS_IN_RADIUS)
    else:
        matches = matches.order_by(Listing.rating_key.desc())
    return matches.limit(MATCH_LIMIT).cte("sample")


@cache
def select_page(
    sort: SearchSort, *, has_place: bool, has_dates: bool, has_cursor: bool
) -> CompiledStatement:
    """Select each listing's facts, its sort key and the capped count of matches."""
    order = SORT_ORDERS[sort]
    matches: Matches = select(Listing.id, order.key.label("sort_key"))
    if has_cursor:
        matches = matches.where(order.build_cursor_predicate())
    matches = matches.where(MATCHES_PRICE, build_match_predicate(has_dates))

    sample = select_sample(has_place, matches)
    match_count = select(func.count()).select_from(sample).correlate(None).scalar_subquery()
    # A sample that is not full holds every match. Reading in order would scan the area again.
    candidates = union_all(
        select(sample).where(match_count < MATCH_LIMIT),
        select(select_first_matches(sort, has_place, matches)).where(match_count == MATCH_LIMIT),
    ).subquery()
    page = (
        select(candidates)
        .order_by(*order.build_clauses(candidates.c.sort_key, candidates.c.id))
        .limit(ROW_LIMIT)
        .subquery()
    )
    return CompiledStatement(
        SELECT_FACTS.add_columns(page.c.sort_key, match_count.label("match_count"))
        .join(page, page.c.id == Listing.id)
        .order_by(*order.build_clauses(page.c.sort_key, page.c.id))
    )


@cache
def select_has_other_currencies(has_dates: bool) -> CompiledStatement:
    """Select one row if a listing would match, were it not priced in another currency."""
    nearby_match = exists().where(IS_IN_CELL, IS_IN_RADIUS, build_match_predicate(has_dates))
    # Each inequality is a range of the price index; "<>" would read every listing of the cells.
    has_other_currencies = or_(
        nearby_match.where(Listing.currency < CURRENCY),
        nearby_match.where(Listing.currency > CURRENCY),
    )
    return CompiledStatement(select(true()).where(has_other_currencies))
