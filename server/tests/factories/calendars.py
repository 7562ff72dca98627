from sqlalchemy import select

from dev.network import WebPage
from roadstead.models.unavailability import Unavailability

FEED_URL = "https://calendars.example/boat.ics"


def build_event(*lines, uid="event-1"):
    return ["BEGIN:VEVENT", f"UID:{uid}", *lines, "END:VEVENT"]


def build_all_day_event(start, exclusive_end, *lines, uid="event-1"):
    return build_event(
        f"DTSTART;VALUE=DATE:{start}", f"DTEND;VALUE=DATE:{exclusive_end}", *lines, uid=uid
    )


def build_calendar(*events, producer="Other platform"):
    lines = [line for event in events for line in event]
    return "\r\n".join(
        ["BEGIN:VCALENDAR", "VERSION:2.0", f"PRODID:{producer}", *lines, "END:VCALENDAR", ""]
    )


def publish_feed(server, body="", url=FEED_URL, **fields):
    server.runtime.adapters.network.publish(WebPage(url=url, body=body, **fields))


async def import_file(owner, listing, content, name="calendar.ics"):
    files = {"file": (name, content, "text/calendar")}
    return await owner.client.post(f"/listings/{listing.id}/calendar-imports", files=files)


async def subscribe_to_feed(owner, listing, url=FEED_URL):
    return await owner.client.post(f"/listings/{listing.id}/calendar-feeds", json={"url": url})


async def get_calendar_sync(owner, listing):
    return (
        (await owner.client.get(f"/listings/{listing.id}/calendar-sync")).raise_for_status().json()
    )


async def list_taken_ranges(server, listing):
    statement = select(Unavailability).where(Unavailability.listing_id == listing.id)
    rows = await server.fetch_all(statement.order_by(Unavailability.start_date))
    return [(str(row.start_date), str(row.end_date)) for row in rows]
