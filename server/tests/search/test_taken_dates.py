import asyncio
from datetime import date

import pytest
from sqlalchemy import delete, select, update

from roadstead.models.listing import Listing
from roadstead.models.notification import Notification
from roadstead.models.unavailability import Unavailability
from roadstead.search import alerts
from roadstead.search.jobs import send_due_alerts
from tests.factories.listings import block_dates, create_listing

TAKEN_DATES = {"startDate": "2027-07-11", "endDate": "2027-07-13"}
FREE_DATES = {"startDate": "2027-07-20", "endDate": "2027-07-22"}


@pytest.fixture
async def listing(server, owner):
    """A listing that is blocked from 10 through 12 July."""
    listing = await create_listing(server, owner, title="Reef 24")
    await block_dates(server, listing, date(2027, 7, 10), date(2027, 7, 12))
    return listing


async def get_alternatives(user, listing, dates):
    response = await user.client.get(f"/listings/{listing.id}/alternative-dates", params=dates)
    return response.raise_for_status().json()


async def post_alert(user, listing, dates=TAKEN_DATES):
    return await user.client.post(f"/listings/{listing.id}/availability-alerts", json=dates)


async def list_alerts(user):
    return (await user.client.get("/me/availability-alerts")).json()["items"]


async def list_notification_bodies(server):
    return await server.fetch_all(select(Notification.body))


async def test_alternatives_are_the_nearest_free_ranges_of_the_same_length(renter, listing):
    alternatives = await get_alternatives(renter, listing, TAKEN_DATES)

    assert alternatives["items"] == [
        {"startDate": "2027-07-07", "endDate": "2027-07-09"},
        {"startDate": "2027-07-13", "endDate": "2027-07-15"},
        {"startDate": "2027-07-14", "endDate": "2027-07-16"},
    ]


async def test_free_dates_need_no_alternatives(renter, listing):
    alternatives = await get_alternatives(renter, listing, FREE_DATES)

    assert (alternatives["isAvailable"], alternatives["items"]) == (True, [])


async def test_dates_within_the_advance_notice_are_not_reported_as_taken(server, owner, renter):
    listing = await create_listing(server, owner, advance_notice_hours=48)
    dates = {"startDate": "2027-03-02", "endDate": "2027-03-03"}

    alternatives = await get_alternatives(renter, listing, dates)

    assert alternatives["isTaken"] is False
    assert alternatives["items"][0] == {"startDate": "2027-03-03", "endDate": "2027-03-04"}


async def test_alternatives_name_the_callers_alert(renter, listing):
    alert = (await post_alert(renter, listing)).json()

    alternatives = await get_alternatives(renter, listing, TAKEN_DATES)

    assert (alternatives["isTaken"], alternatives["alertId"]) == (True, alert["id"])


async def test_alert_stays_silent_while_the_dates_are_taken(server, renter, listing):
    await post_alert(renter, listing)

    await server.run_jobs()

    assert await list_notification_bodies(server) == []


async def test_alert_notifies_once_when_the_dates_free_up(server, renter, listing):
    await post_alert(renter, listing)
    await server.execute(delete(Unavailability))

    await asyncio.gather(*(send_due_alerts(server.runtime) for _ in range(3)))
    await server.run_jobs()

    assert await list_notification_bodies(server) == ["Reef 24 is now available for Jul 11 – 13."]


async def test_alert_stays_silent_for_a_paused_listing(server, renter, listing):
    await post_alert(renter, listing)
    await server.execute(delete(Unavailability))
    await server.execute(update(Listing).values(state="paused"))

    await server.run_jobs()

    assert await list_notification_bodies(server) == []


async def test_simultaneous_requests_create_one_alert(renter, listing):
    await asyncio.gather(*(post_alert(renter, listing) for _ in range(3)))

    assert len(await list_alerts(renter)) == 1


async def test_alert_for_free_dates_is_refused(renter, listing):
    assert (await post_alert(renter, listing, FREE_DATES)).json()["code"] == "dates_available"


async def test_alert_beyond_the_limit_is_refused(renter, listing, monkeypatch):
    monkeypatch.setattr(alerts, "MAX_ALERT_COUNT", 1)
    await post_alert(renter, listing)

    response = await post_alert(renter, listing, {**TAKEN_DATES, "endDate": "2027-07-14"})

    assert response.json()["code"] == "too_many_alerts"


async def test_user_deletes_their_alert(renter, listing):
    alert = (await post_alert(renter, listing)).json()

    await renter.client.delete(f"/me/availability-alerts/{alert['id']}")

    assert await list_alerts(renter) == []


async def test_another_user_cannot_delete_an_alert(owner, renter, listing):
    alert = (await post_alert(renter, listing)).json()

    response = await owner.client.delete(f"/me/availability-alerts/{alert['id']}")

    assert (response.status_code, len(await list_alerts(renter))) == (404, 1)


async def test_alert_is_deleted_after_its_start_date(server, renter, listing):
    await post_alert(renter, listing)

    await server.advance_clock(days=134)

    assert await list_alerts(renter) == []
