from datetime import timedelta

import pytest

from tests.factories.listings import create_listing
from tests.factories.search import create_listings, search, search_titles
from tests.support.server import START_TIME

BASEL = {"lat": 47.5584, "lng": 7.5733}
SAINT_LOUIS = {"lat": 47.5921, "lng": 7.5592}
BOAT = {"kind": "boat", "transmission": None, "needs_skipper": True}


@pytest.mark.parametrize(
    ("filters", "expected_titles"),
    [
        ({"kind": "vehicle"}, ["automatic", "manual"]),
        ({"kind": "boat"}, ["20 ft", "40 ft"]),
        ({"minPrice": 6000}, ["20 ft", "40 ft", "manual"]),
        ({"maxPrice": 6000}, ["automatic", "manual"]),
        ({"minSeats": 7}, ["40 ft", "manual"]),
        ({"transmission": "manual"}, ["20 ft", "40 ft", "manual"]),
        ({"minLengthFt": 30}, ["40 ft", "automatic", "manual"]),
        ({"maxLengthFt": 30}, ["20 ft", "automatic", "manual"]),
        ({"instantBook": True}, ["20 ft"]),
        ({"transmission": "auto", "minLengthFt": 30, "minSeats": 6}, ["40 ft"]),
    ],
    ids=str,
)
async def test_filter_keeps_the_matching_listings(server, owner, renter, filters, expected_titles):
    listings = [
        {"title": "automatic"},
        {"title": "manual", "transmission": "manual", "seats": 7, "daily_price": 6000},
        {**BOAT, "title": "20 ft", "length_ft": 20, "daily_price": 20000, "instant_book": True},
        {**BOAT, "title": "40 ft", "length_ft": 40, "daily_price": 60000, "seats": 10},
    ]
    await create_listings(server, owner, listings)

    assert sorted(await search_titles(renter, **filters)) == expected_titles


async def test_instant_book_filter_drops_a_listing_with_a_stale_calendar(server, owner, renter):
    stale_at = START_TIME - timedelta(minutes=1)
    await create_listing(server, owner, instant_book=True, calendar_stale_at=stale_at)

    assert await search_titles(renter, instantBook=True) == []


@pytest.mark.parametrize("parameters", [{"sort": "price_low"}, {"maxPrice": 9000}], ids=str)
async def test_prices_are_compared_in_the_searched_currency(server, owner, renter, parameters):
    await create_listing(server, owner, title="Francs", currency="CHF", **BASEL)
    await create_listing(server, owner, title="Euros", currency="EUR", **SAINT_LOUIS)

    page = await search(renter, BASEL, **parameters)

    assert [card["title"] for card in page["items"]] == ["Francs"]
    assert (page["priceCurrency"], page["hidesOtherCurrencies"]) == ("CHF", True)


async def test_search_without_prices_shows_every_currency(server, owner, renter):
    await create_listing(server, owner, title="Francs", currency="CHF", **BASEL)
    await create_listing(server, owner, title="Euros", currency="EUR", **SAINT_LOUIS)

    page = await search(renter, BASEL)

    assert [card["title"] for card in page["items"]] == ["Francs", "Euros"]
    assert page["hidesOtherCurrencies"] is False


async def test_other_currency_is_not_reported_when_a_filter_drops_it_anyway(server, owner, renter):
    await create_listing(server, owner, kind="boat", currency="EUR", **SAINT_LOUIS)

    page = await search(renter, BASEL, sort="price_low", kind="vehicle")

    assert page["hidesOtherCurrencies"] is False
