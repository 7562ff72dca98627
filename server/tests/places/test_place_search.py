import pytest

from roadstead.places.currencies import get_country_currency
from roadstead.places.time_zones import find_time_zone
from tests.factories.users import create_user


@pytest.fixture
async def user(server):
    return await create_user(server)


async def search_labels(user, query):
    response = await user.client.get("/places", params={"query": query})
    return [place["label"] for place in response.raise_for_status().json()["items"]]


async def get_nearest_place(user, lat, lng):
    return (await user.client.get("/places/nearest", params={"lat": lat, "lng": lng})).json()


@pytest.mark.parametrize(
    ("query", "expected_label"),
    [
        ("  sPLit ", "Split, Croatia"),
        ("sibenik", "Šibenik, Croatia"),
        ("SÃO PAULO", "São Paulo, Brazil"),
        ("tromso", "Tromsø, Norway"),
    ],
)
async def test_search_ignores_case_and_accents(user, query, expected_label):
    assert (await search_labels(user, query))[0] == expected_label


@pytest.mark.parametrize(
    ("query", "expected_label"),
    [
        ("München", "Munich, Germany"),
        ("Spalato", "Split, Croatia"),
        ("Рим", "Rome, Italy"),
        ("東京", "Tokyo, Japan"),
        ("NYC", "New York City, New York"),
    ],
)
async def test_search_knows_alternate_names(user, query, expected_label):
    assert (await search_labels(user, query))[0] == expected_label


async def test_prefix_matches_rank_by_population(user):
    assert await search_labels(user, "miam") == ["Miami, Florida", "Miami Beach, Florida"]


async def test_exact_name_precedes_a_somewhat_larger_town_that_begins_with_it(user):
    labels = await search_labels(user, "Bar")

    assert labels.index("Bar, Montenegro") < labels.index("Bari, Italy")


async def test_saint_may_be_abbreviated(user):
    assert "Saint-Denis, France" in await search_labels(user, "St. Denis")


@pytest.mark.parametrize(
    ("address", "expected_label"),
    [
        ("1200 Brickell Ave, Miami, FL 33131", "Miami, Florida"),
        ("401 Collins Ave Miami Beach FL", "Miami Beach, Florida"),
        ("10 Washington Street, Boston, MA", "Boston, Massachusetts"),
        ("10 Washington Street Boston MA 02108", "Boston, Massachusetts"),
        ("Obala Lazareta 3, 21000 Split, Croatia", "Split, Croatia"),
        ("12 Rue de Rome, 75008 Paris", "Paris, France"),
        ("10 Downing Street, London SW1A 2AA, UK", "London, United Kingdom"),
        ("Via Roma 5, 20121 Milano MI", "Milan, Italy"),
        ("Sydney NSW 2000", "Sydney, Australia"),
        ("1200 Brickell Ave, Miam", "Miami, Florida"),
        ("Seattle, Washington", "Seattle, Washington"),
        ("Paris, Tex", "Paris, Texas"),
        ("london canada", "London, Canada"),
    ],
)
async def test_search_finds_the_town_in_an_address(user, address, expected_label):
    assert (await search_labels(user, address))[0] == expected_label


@pytest.mark.parametrize("query", ["", " ", "%", "_", "12345", "', --", "qqqq"])
async def test_query_without_a_place_name_finds_nothing(user, query):
    assert await search_labels(user, query) == []


async def test_point_in_a_city_is_named_after_the_city_and_not_a_neighbourhood(user):
    assert (await get_nearest_place(user, 25.80, -80.21))["label"] == "Miami, Florida"


async def test_point_near_a_border_stays_in_the_country_of_the_closest_town(user):
    place = await get_nearest_place(user, 47.578, 7.565)

    assert (place["label"], place["currency"]) == ("Saint-Louis, France", "EUR")


async def test_nearest_place_may_lie_across_the_antimeridian(user):
    assert (await get_nearest_place(user, -16.45, -179.95))["label"] == "Labasa, Fiji"


@pytest.mark.parametrize(
    ("country_code", "expected_currency"),
    [("HR", "EUR"), ("JP", "JPY"), ("KW", "KWD"), ("PA", "USD"), ("AQ", "USD")],
)
def test_country_currency_is_its_current_legal_tender(country_code, expected_currency):
    assert get_country_currency(country_code) == expected_currency


def test_time_zone_follows_the_point():
    assert find_time_zone(-32.89, -68.84) == "America/Argentina/Mendoza"
