import html
import re
from datetime import timedelta

import pytest

from tests.factories.admins import extract_text
from tests.factories.bookings import create_confirmed_booking
from tests.factories.listings import create_listing
from tests.factories.users import create_user


@pytest.fixture
async def ivan(server):
    return await create_user(
        server, full_name="Ivan Marić", email="ivan@example.com", phone="+385915550116"
    )


@pytest.mark.parametrize("query", [" MARIC ", "marić ivan", "Ivan@Example", "00385 91 555 0116"])
async def test_user_is_found_as_people_type(admin, ivan, query):
    page = await admin.read_page("/users", query=query)

    assert ("Ivan Marić" in page, "Ada Admin" in page) == (True, False)


async def test_whole_address_finds_only_its_user(server, admin, ivan):
    await create_user(server, full_name="Sam Sullivan", email="sullivan@example.com")

    page = await admin.read_page("/users", query=" Ivan@Example.com ")

    assert ("Ivan Marić" in page, "Sam Sullivan" in page) == (True, False)


async def test_user_is_found_by_the_start_of_the_id(admin, ivan):
    assert "Ivan Marić" in await admin.read_page("/users", query=ivan.id.hex[:8].upper())


@pytest.mark.parametrize("query", ["%", "_van", "\\", "' OR 1=1 --"])
async def test_wildcards_and_quotes_are_plain_text(admin, ivan, query):
    assert "No users match" in await admin.read_page("/users", query=query)


@pytest.mark.parametrize("query", ["skoda", "ivan@example.com"])
async def test_listing_is_found_by_title_or_owner(server, admin, ivan, owner, query):
    await create_listing(server, ivan, title="Škoda estate")
    await create_listing(server, owner, title="Reef 24")

    page = await admin.read_page("/listings", query=query)

    assert ("Škoda estate" in page, "Reef 24" in page) == (True, False)


@pytest.mark.parametrize("query", ["sofia", "daniel kim", "meridian", "{id}"])
async def test_booking_is_found_by_party_title_or_id(server, admin, query):
    booking = await create_confirmed_booking(server)

    page = await admin.read_page("/bookings", query=query.format(id=booking.id))

    assert "Mar 10, 2027 – Mar 13, 2027 Sofia Lopez Confirmed $165.00" in page


async def test_booking_of_other_people_is_not_found(server, admin, ivan):
    await create_confirmed_booking(server)

    assert "No bookings match" in await admin.read_page("/bookings", query="ivan")


async def test_booking_page_shows_times_in_the_listings_zone(server, admin):
    booking = await create_confirmed_booking(server)

    assert "Starts Mar 10, 2027, 10:00 EST" in await admin.read_page(booking.url)


async def test_next_page_keeps_the_query(server, admin):
    for name in ("Sam Older", "Sam Newer"):
        server.clock.advance(timedelta(minutes=1))
        await create_user(server, full_name=name, licences=())
    first_page = await admin.get("/users", query="sam", limit=1)
    next_url = html.unescape(re.search(r'href="([^"]*)">Next page', first_page.text)[1])

    page = extract_text(await admin.client.get(next_url))

    assert ("Sam Older" in page, "Next page" in page) == (True, False)
