"""Every test uses the stand-in network, which opens no socket."""

import asyncio

import pytest

from dev.network import PUBLIC_ADDRESS, StandInNetwork, WebPage
from roadstead.calendars import fetching
from roadstead.calendars.fetching import fetch_calendar
from roadstead.calendars.parsing import CalendarError
from tests.factories.calendars import FEED_URL


@pytest.fixture
def network():
    network = StandInNetwork()
    network.publish(WebPage(url=FEED_URL, body="calendar"))
    return network


def publish_redirect(network, location):
    url = "https://short.example/link"
    network.publish(WebPage(url=url, status=302, location=location))
    return url


async def test_webcal_link_is_fetched_over_https(network):
    assert await fetch_calendar(network, "WebCal://Calendars.example/boat.ics") == b"calendar"


async def test_request_goes_to_the_checked_address_under_the_hosts_name(network):
    await fetch_calendar(network, FEED_URL)

    (request,) = network.requests
    assert (request.url.host, request.extensions["sni_hostname"]) == (
        PUBLIC_ADDRESS,
        "calendars.example",
    )


@pytest.mark.parametrize(
    "url",
    [
        "http://calendars.example/a",
        "file:///calendar.ics",
        "https://calendars.example:8443/a",
        "https://user:secret@calendars.example/a",
        "calendar",
        "https://",
    ],
)
async def test_other_kinds_of_url_are_refused(network, url):
    with pytest.raises(CalendarError, match="starts with https"):
        await fetch_calendar(network, url)


@pytest.mark.parametrize(
    "address",
    [
        "127.0.0.1",
        "10.0.0.5",
        "169.254.1.1",
        "100.64.0.1",
        "224.0.0.1",
        "::1",
        "fd00::1",
        "::ffff:10.0.0.5",
        "64:ff9b::a00:5",
        "2002:a00:5::1",
    ],
)
async def test_host_with_any_private_address_is_refused(network, address):
    network.host_addresses["calendars.example"] = [PUBLIC_ADDRESS, address]

    with pytest.raises(CalendarError, match="public internet"):
        await fetch_calendar(network, FEED_URL)


async def test_redirect_is_followed(network):
    assert await fetch_calendar(network, publish_redirect(network, FEED_URL)) == b"calendar"


async def test_redirect_to_a_private_address_is_refused(network):
    network.host_addresses["calendars.example"] = ["10.0.0.5"]

    with pytest.raises(CalendarError, match="public internet"):
        await fetch_calendar(network, publish_redirect(network, FEED_URL))


async def test_redirect_to_plain_http_is_refused(network):
    with pytest.raises(CalendarError, match="starts with https"):
        await fetch_calendar(network, publish_redirect(network, "http://calendars.example/a"))


async def test_redirect_loop_ends(network):
    with pytest.raises(CalendarError, match="redirects too many times"):
        await fetch_calendar(network, publish_redirect(network, "/link"))


async def test_oversized_feed_is_refused(network):
    network.publish(WebPage(url=FEED_URL, body="x" * (2 * 1024 * 1024 + 1)))

    with pytest.raises(CalendarError, match="2 MB"):
        await fetch_calendar(network, FEED_URL)


async def test_slow_feed_times_out(network, monkeypatch):
    monkeypatch.setattr(fetching, "FETCH_TIMEOUT_SECONDS", 0.01)
    network.handle_request = lambda _request: asyncio.sleep(60)

    with pytest.raises(CalendarError, match="too long"):
        await fetch_calendar(network, FEED_URL)
