"""Downloads a calendar from a URL that an owner typed, and from public addresses only."""

import asyncio
import re
from ipaddress import IPv6Address, ip_address, ip_network

import httpx

from roadstead.calendars.parsing import MAX_CALENDAR_BYTES, TOO_LARGE_MESSAGE, CalendarError
from roadstead.core.adapters import Network

FETCH_TIMEOUT_SECONDS = 10
MAX_REDIRECTS = 3
# The rest of the IPv6 space includes prefixes that embed an IPv4 address, such as NAT64's.
GLOBAL_UNICAST_IPV6 = ip_network("2000::/3")


def parse_feed_url(text: str) -> httpx.URL:
    message = "Use a calendar link that starts with https:// or webcal://."
    try:
        url = httpx.URL(re.sub(r"^webcals?://", "https://", text, flags=re.IGNORECASE))
        has_host = bool(url.host)
    except (httpx.InvalidURL, UnicodeError):
        raise CalendarError(message) from None
    if url.scheme != "https" or not has_host or url.userinfo or url.port not in (None, 443):
        raise CalendarError(message)
    return url


def is_public_address(text: str) -> bool:
    address = ip_address(text)
    if isinstance(address, IPv6Address) and (
        address not in GLOBAL_UNICAST_IPV6 or address.sixtofour
    ):
        return False
    return address.is_global and not address.is_multicast


async def build_request(network: Network, url: httpx.URL) -> httpx.Request:
    """Address the request to the IP that was checked, so that a second lookup cannot change it."""
    host = url.raw_host.decode()
    addresses = await network.resolve_host(host)
    if not all(map(is_public_address, addresses)):
        raise CalendarError("That link isn’t on the public internet.")
    return httpx.Request(
        "GET",
        url.copy_with(host=addresses[0]),
        headers={
            "Host": url.netloc.decode(),
            "Accept": "text/calendar, */*",
            "User-Agent": "Roadstead",
        },
        extensions={"sni_hostname": host},
    )


async def read_body(response: httpx.Response) -> bytes:
    if response.status_code != httpx.codes.OK:
        raise CalendarError("The calendar’s site didn’t send it. Check that the link still works.")
    body = bytearray()
    async for chunk in response.aiter_bytes():
        body += chunk
        if len(body) > MAX_CALENDAR_BYTES:
            raise CalendarError(TOO_LARGE_MESSAGE)
    return bytes(body)


async def follow_redirects(network: Network, url: httpx.URL) -> bytes:
    for _ in range(MAX_REDIRECTS + 1):
        request = await build_request(network, url)
        async with network.create_transport() as transport:
            response = await transport.handle_async_request(request)
            if not response.has_redirect_location:
                return await read_body(response)
        url = parse_feed_url(str(url.join(response.headers["Location"])))
    raise CalendarError("That link redirects too many times.")


async def fetch_calendar(network: Network, url: str) -> bytes:
    try:
        async with asyncio.timeout(FETCH_TIMEOUT_SECONDS):
            return await follow_redirects(network, parse_feed_url(url))
    except TimeoutError:
        raise CalendarError("The calendar’s site took too long to answer.") from None
    except (OSError, UnicodeError, httpx.HTTPError, httpx.InvalidURL):
        raise CalendarError("We couldn’t reach the calendar’s site.") from None
