from datetime import date
from uuid import uuid4

import pytest

from tests.factories.listings import MIAMI, block_dates, create_listing
from tests.factories.search import SPLIT, create_listings, search, search_all_pages, search_titles
from tests.factories.users import create_user

SORTS = ["nearest", "price_low", "price_high", "rating"]


async def test_nearest_listing_comes_first(server, owner, renter):
    await create_listing(server, owner, title="Fort Lauderdale", lat=26.12, lng=-80.14)
    await create_listing(server, owner, title="Downtown")
    await create_listing(server, owner, title="Miami Beach", lat=25.79, lng=-80.13)

    assert await search_titles(renter) == ["Downtown", "Miami Beach", "Fort Lauderdale"]


@pytest.mark.parametrize("sort", SORTS)
async def test_search_covers_50_km(server, owner, renter, sort):
    await create_listing(server, owner, title="49 km north", lat=26.215)
    await create_listing(server, owner, title="51 km north", lat=26.235)

    assert await search_titles(renter, sort=sort) == ["49 km north"]


@pytest.mark.parametrize("sort", ["nearest", "rating"])
@pytest.mark.parametrize(
    ("listing_point", "place"),
    [
        ({"lat": -16.8, "lng": -179.9}, {"lat": -16.8, "lng": 179.9}),
        ({"lat": 78.2, "lng": 17.5}, {"lat": 78.2, "lng": 15.6}),
        ({"lat": 89.9, "lng": 170}, {"lat": 89.9, "lng": -10}),
    ],
    ids=["antimeridian", "high latitude", "pole"],
)
async def test_distance_is_measured_on_the_sphere(
    server, owner, renter, listing_point, place, sort
):
    await create_listing(server, owner, title="Nearby", **listing_point)

    assert await search_titles(renter, place, sort=sort) == ["Nearby"]


@pytest.mark.parametrize(
    ("sort", "expected_prices"),
    [("price_low", [3000, 5000, 9000]), ("price_high", [9000, 5000, 3000])],
)
async def test_price_sort_spans_cells(server, owner, renter, sort, expected_prices):
    await create_listing(server, owner, daily_price=5000, lat=26.1)
    await create_listing(server, owner, daily_price=9000)
    await create_listing(server, owner, daily_price=3000, lat=25.45)

    page = await search(renter, sort=sort)

    assert [card["dailyPrice"] for card in page["items"]] == expected_prices


async def test_rating_sort_puts_unrated_listings_last(server, owner, renter):
    await create_listing(server, owner, title="New")
    await create_listing(server, owner, title="4.5", rating_sum=9, rating_count=2)
    await create_listing(server, owner, title="4.9", rating_sum=49, rating_count=10)

    assert await search_titles(renter, sort="rating") == ["4.9", "4.5", "New"]


async def test_search_without_a_place_shows_the_best_rated_anywhere(server, owner, renter):
    await create_listing(server, owner, title="Miami", rating_sum=4, rating_count=1)
    await create_listing(server, owner, title="Split", rating_sum=5, rating_count=1, **SPLIT)

    page = await search(renter, place={})

    assert [card["title"] for card in page["items"]] == ["Split", "Miami"]
    assert page["sort"] == "rating"


@pytest.mark.parametrize(
    ("place", "sort"),
    [*((MIAMI, sort) for sort in SORTS), ({}, "rating")],
    ids=[*SORTS, "no place"],
)
async def test_pages_hold_each_listing_once_when_sort_keys_tie(server, owner, renter, place, sort):
    overrides = [
        {"lat": 25.7 + index % 2 * 0.4, "daily_price": 5000 + index % 3} for index in range(150)
    ]
    listing_ids = await create_listings(server, owner, overrides)

    cards = await search_all_pages(renter, place, sort=sort)

    assert sorted(card["id"] for card in cards) == sorted(listing_ids)


@pytest.mark.parametrize(
    ("sort", "field", "is_descending"),
    [
        ("nearest", "distanceKm", False),
        ("price_low", "dailyPrice", False),
        ("price_high", "dailyPrice", True),
        ("rating", "ratingAvg", True),
    ],
)
async def test_order_holds_across_pages(server, owner, renter, sort, field, is_descending):
    overrides = [
        {
            "lat": 25.45 + index * 37 % 150 / 200,
            "daily_price": 1000 + index * 53 % 150,
            "rating_sum": 100 + index * 71 % 150,
            "rating_count": 50,
        }
        for index in range(150)
    ]
    await create_listings(server, owner, overrides)

    values = [card[field] for card in await search_all_pages(renter, sort=sort)]

    assert len(values) == 150
    assert values == sorted(values, reverse=is_descending)


@pytest.mark.parametrize(("listing_count", "expected_count"), [(1, 1), (45, 45), (130, 100)])
async def test_match_count_is_capped_at_100(server, owner, renter, listing_count, expected_count):
    await create_listings(server, owner, [{}] * listing_count)

    assert (await search(renter))["matchCount"] == expected_count


async def test_later_pages_have_no_match_count(server, owner, renter):
    await create_listings(server, owner, [{}] * 21)
    first_page = await search(renter)

    assert (await search(renter, cursor=first_page["nextCursor"]))["matchCount"] is None


async def test_search_with_no_match_is_an_empty_page(renter):
    page = await search(renter)

    assert (page["items"], page["matchCount"], page["nextCursor"]) == ([], 0, None)


async def test_page_of_the_largest_cards_is_under_25_kb(server, owner, renter):
    largest = {"title": "🛥" * 80, "photo_ids": [uuid4() for _ in range(20)]}
    await create_listings(server, owner, [largest] * 21)

    response = await renter.client.get("/listings", params=MIAMI)

    assert len(response.json()["items"]) == 20
    assert len(response.content) < 25_000


async def test_card_shows_the_trip_total_for_the_searched_dates(server, owner, renter):
    await create_listing(server, owner, daily_price=5000)

    page = await search(renter, startDate="2027-07-10", endDate="2027-07-13")

    assert page["items"][0]["tripTotal"] == 16500


async def test_card_shows_the_distance_from_the_searched_point(server, owner, renter):
    await create_listing(server, owner, lat=25.8643)

    assert (await search(renter))["items"][0]["distanceKm"] == pytest.approx(10, abs=0.7)


async def test_card_shows_the_super_owner_badge(server, renter):
    await create_listing(server, await create_user(server, super_owner=True))

    assert (await search(renter))["items"][0]["superOwner"] is True


async def test_blocked_dates_hide_a_listing_from_the_count_too(server, owner, renter):
    listing = await create_listing(server, owner)
    await create_listing(server, owner)
    await block_dates(server, listing, date(2027, 7, 10), date(2027, 7, 12))

    page = await search(renter, startDate="2027-07-12", endDate="2027-07-14")

    assert (len(page["items"]), page["matchCount"]) == (1, 1)


@pytest.mark.parametrize(
    ("parameters", "expected_code"),
    [
        ({"lat": 25.7}, "incomplete_place"),
        ({"startDate": "2027-07-10"}, "incomplete_dates"),
        ({"startDate": "2027-07-10", "endDate": "2027-07-09"}, "end_before_start"),
        ({"startDate": "2027-07-01", "endDate": "2027-08-01"}, "trip_too_long"),
        ({**MIAMI, "minPrice": 900, "maxPrice": 100}, "reversed_range"),
        ({"maxPrice": 100}, "place_required"),
        ({"cursor": "not-a-cursor"}, "invalid_cursor"),
    ],
)
async def test_invalid_search_is_refused(renter, parameters, expected_code):
    response = await renter.client.get("/listings", params=parameters)

    assert (response.status_code, response.json()["code"]) == (422, expected_code)


async def test_cursor_of_another_sort_is_refused(server, owner, renter):
    await create_listings(server, owner, [{}] * 21)
    cursor = (await search(renter))["nextCursor"]

    response = await renter.client.get(
        "/listings", params={**MIAMI, "sort": "rating", "cursor": cursor}
    )

    assert response.json()["code"] == "invalid_cursor"
