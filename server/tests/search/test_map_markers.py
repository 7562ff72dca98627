from datetime import date

import pytest

from tests.factories.listings import block_dates, create_listing
from tests.factories.search import MIAMI_BOUNDS, SPLIT, create_listings

WORLD_BOUNDS = "-180,-90,180,90"


async def get_markers(user, bounds=MIAMI_BOUNDS, **filters):
    response = await user.client.get("/map-markers", params={"bounds": bounds, **filters})
    return response.raise_for_status().json()


async def test_lone_listing_is_a_price_pin_at_its_public_point(server, owner, renter):
    listing = await create_listing(server, owner)

    markers = await get_markers(renter)

    assert markers["clusters"] == []
    assert markers["pins"] == [
        {
            "listingId": str(listing.id),
            "lat": listing.public_lat,
            "lng": listing.public_lng,
            "kind": "vehicle",
            "dailyPrice": 5000,
            "currency": "USD",
        }
    ]


async def test_world_view_clusters_the_listings_of_each_town(server, owner, renter):
    await create_listings(server, owner, [{}, {"lat": 25.9}, {"lat": 26.0}, SPLIT, SPLIT])

    markers = await get_markers(renter, WORLD_BOUNDS)

    assert [cluster["count"] for cluster in markers["clusters"]] == [3, 2]


async def test_zooming_to_a_cluster_splits_it(server, owner, renter):
    await create_listings(server, owner, [{}, {"lat": 25.9}])
    (cluster,) = (await get_markers(renter, WORLD_BOUNDS))["clusters"]

    markers = await get_markers(renter, "{west},{south},{east},{north}".format(**cluster["bounds"]))

    assert (len(markers["pins"]), markers["clusters"]) == (2, [])


async def test_cluster_at_one_public_point_says_that_it_cannot_split(server, owner, renter):
    await create_listings(server, owner, [{}, {}])

    (cluster,) = (await get_markers(renter))["clusters"]

    assert cluster["isSinglePoint"] is True


async def test_cluster_count_is_capped_at_50(server, owner, renter):
    await create_listings(server, owner, [{}] * 60)

    (cluster,) = (await get_markers(renter))["clusters"]

    assert (cluster["count"], cluster["hasMore"]) == (50, True)


async def test_panning_keeps_a_cluster_unchanged(server, owner, renter):
    await create_listings(server, owner, [{}, {"lat": 25.78}])

    panned_markers = await get_markers(renter, "-80.33,25.57,-79.93,26.17")

    assert panned_markers == await get_markers(renter, "-80.4,25.5,-80.0,26.1")


@pytest.mark.parametrize("bounds", ["178,-18,-178,-15", "178,-18,182,-15", "-182,-18,-178,-15"])
async def test_bounds_may_cross_the_antimeridian(server, owner, renter, bounds):
    points = [{"lat": -16.5, "lng": lng} for lng in (179.4, -179.4, 0)]
    await create_listings(server, owner, points)

    markers = await get_markers(renter, bounds)

    assert sorted(round(pin["lng"], 1) for pin in markers["pins"]) == [-179.4, 179.4]


async def test_view_wider_than_the_world_shows_each_listing_once(server, owner, renter):
    await create_listing(server, owner)

    assert len((await get_markers(renter, "-300,-100,300,100"))["pins"]) == 1


@pytest.mark.parametrize(
    "filters",
    [{"kind": "boat"}, {"maxPrice": 4999}, {"startDate": "2027-07-10", "endDate": "2027-07-11"}],
    ids=str,
)
async def test_map_applies_the_filters_of_the_list(server, owner, renter, filters):
    listing = await create_listing(server, owner)
    await block_dates(server, listing, date(2027, 7, 10), date(2027, 7, 10))

    assert await get_markers(renter, **filters) == {"pins": [], "clusters": []}


@pytest.mark.parametrize("bounds", ["", "1,2,3", "a,b,c,d", "0,10,5,5", "nan,0,1,1", "0,0,inf,1"])
async def test_malformed_bounds_are_refused(renter, bounds):
    response = await renter.client.get("/map-markers", params={"bounds": bounds})

    assert response.status_code == 422
