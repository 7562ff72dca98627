from typing import Annotated
from uuid import UUID

from pydantic import Field, TypeAdapter

from roadstead.auth.read_context import ReadContext
from roadstead.core.pagination import decode_cursor, encode_cursor
from roadstead.core.schemas import MAX_AMOUNT
from roadstead.listings.schedule import count_trip_days
from roadstead.search.area import build_area_parameters
from roadstead.search.cards import build_card
from roadstead.search.filters import (
    build_filter_parameters,
    find_currency,
    get_center,
    get_trip_dates,
)
from roadstead.search.schemas import SearchPage, SearchParameters, SearchSort
from roadstead.search.statements import (
    PAGE_SIZE,
    PRICE_SORTS,
    select_has_other_currencies,
    select_page,
)

MAX_RATING_KEY = 5000

CursorType = TypeAdapter[tuple[float, UUID]]
PRICE_CURSOR: CursorType = TypeAdapter(tuple[Annotated[int, Field(ge=0, le=MAX_AMOUNT)], UUID])
CURSOR_TYPES: dict[SearchSort, CursorType] = {
    SearchSort.NEAREST: TypeAdapter(tuple[Annotated[float, Field(ge=0, le=2)], UUID]),
    SearchSort.PRICE_LOW: PRICE_CURSOR,
    SearchSort.PRICE_HIGH: PRICE_CURSOR,
    SearchSort.RATING: TypeAdapter(tuple[Annotated[int, Field(ge=0, le=MAX_RATING_KEY)], UUID]),
}


async def search_listings(context: ReadContext, search: SearchParameters) -> SearchPage:
    center, dates = get_center(search), get_trip_dates(search)
    sort = search.sort if center else SearchSort.RATING
    compares_prices = search.has_price_range or sort in PRICE_SORTS
    currency = await find_currency(context, center) if compares_prices else None

    parameters = build_filter_parameters(context, search, currency)
    if center:
        parameters |= build_area_parameters(*center)
    if search.cursor:
        last_key, last_id = decode_cursor(CURSOR_TYPES[sort], search.cursor)
        parameters |= {"last_key": last_key, "last_id": last_id}

    is_first_page = not search.cursor
    statement = select_page(
        sort, has_place=bool(center), has_dates=bool(dates), has_cursor=not is_first_page
    )
    rows = await context.pool.fetch_all(statement, parameters)

    next_cursor = None
    if len(rows) > PAGE_SIZE:
        last_row = rows[PAGE_SIZE - 1]
        next_cursor = encode_cursor(CURSOR_TYPES[sort], (last_row["sort_key"], last_row["id"]))
    hides_other_currencies = bool(
        compares_prices
        and is_first_page
        and await context.pool.fetch_all(select_has_other_currencies(bool(dates)), parameters)
    )
    trip_days = count_trip_days(*dates) if dates else None
    return SearchPage(
        items=[build_card(row, center, trip_days) for row in rows[:PAGE_SIZE]],
        next_cursor=next_cursor,
        match_count=(rows[0]["match_count"] if rows else 0) if is_first_page else None,
        sort=sort,
        price_currency=currency,
        hides_other_currencies=hides_other_currencies,
    )
