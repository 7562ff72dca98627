from tests.factories.bookings import (
    create_confirmed_booking,
    create_renter,
    create_requested_booking,
    list_notification_titles,
    request_quote,
)
from tests.factories.calendars import (
    build_all_day_event,
    build_calendar,
    get_calendar_sync,
    import_file,
    list_taken_ranges,
    publish_feed,
    subscribe_to_feed,
)

JUNE_STAY = build_calendar(build_all_day_event("20270624", "20270628"))
JUNE_RANGE = ("2027-06-24", "2027-06-27")
# Overlaps the dates of the booking factories.
MARCH_STAY = build_calendar(build_all_day_event("20270311", "20270312"))


async def subscribe_to_june_stay(server, owner, listing):
    publish_feed(server, JUNE_STAY)
    return (await subscribe_to_feed(owner, listing)).raise_for_status().json()["calendars"][0]


async def test_imported_dates_cannot_be_booked(server, owner, listing):
    await import_file(owner, listing, MARCH_STAY)

    assert (await request_quote(await create_renter(server), listing)).status_code == 409


async def test_moved_event_in_a_newer_file_leaves_one_block(server, owner, listing):
    await import_file(owner, listing, JUNE_STAY)

    await import_file(
        owner,
        listing,
        build_calendar(build_all_day_event("20270623", "20270627")),
        "calendar (1).ics",
    )

    assert await list_taken_ranges(server, listing) == [("2027-06-23", "2027-06-26")]


async def test_file_from_another_calendar_adds_its_blocks(server, owner, listing):
    await import_file(owner, listing, JUNE_STAY)

    await import_file(
        owner,
        listing,
        build_calendar(build_all_day_event("20270701", "20270702"), producer="A third platform"),
    )

    assert await list_taken_ranges(server, listing) == [JUNE_RANGE, ("2027-07-01", "2027-07-01")]


async def test_unreadable_file_keeps_the_earlier_blocks(server, owner, listing):
    await import_file(owner, listing, JUNE_STAY)

    response = await import_file(owner, listing, JUNE_STAY[:-30])

    assert (response.status_code, await list_taken_ranges(server, listing)) == (422, [JUNE_RANGE])


async def test_unreachable_link_is_not_saved(owner, listing):
    response = await subscribe_to_feed(owner, listing)

    assert response.json()["fields"] == {
        "url": "The calendar’s site didn’t send it. Check that the link still works."
    }
    assert (await get_calendar_sync(owner, listing))["calendars"] == []


async def test_rolling_event_with_a_new_uid_leaves_one_block(server, owner, listing):
    await subscribe_to_june_stay(server, owner, listing)
    publish_feed(server, build_calendar(build_all_day_event("20270625", "20270629", uid="new")))

    await server.advance_clock(hours=1)

    assert await list_taken_ranges(server, listing) == [("2027-06-25", "2027-06-28")]


async def test_error_and_then_an_empty_body_keep_the_blocks(server, owner, listing):
    await subscribe_to_june_stay(server, owner, listing)

    for status in (500, 200):
        publish_feed(server, status=status)
        await server.advance_clock(hours=1)

    assert await list_taken_ranges(server, listing) == [JUNE_RANGE]


async def test_failed_sync_shows_its_latest_error(server, owner, listing):
    await subscribe_to_june_stay(server, owner, listing)

    for status in (500, 200):
        publish_feed(server, status=status)
        await server.advance_clock(hours=1)

    (calendar,) = (await get_calendar_sync(owner, listing))["calendars"]
    assert calendar["lastError"] == "That isn’t an iCal calendar. Look for one that ends in .ics."


async def test_calendar_without_events_clears_its_blocks(server, owner, listing):
    calendar = await subscribe_to_june_stay(server, owner, listing)
    publish_feed(server, build_calendar())

    await owner.client.post(f"/listings/{listing.id}/calendar-feeds/{calendar['id']}/sync")

    assert await list_taken_ranges(server, listing) == []


async def test_removing_a_calendar_frees_its_dates(server, owner, listing):
    calendar = await subscribe_to_june_stay(server, owner, listing)

    await owner.client.delete(f"/listings/{listing.id}/calendar-feeds/{calendar['id']}")

    assert await list_taken_ranges(server, listing) == []


async def test_stale_feed_turns_instant_book_into_a_request(server, owner, listing):
    await subscribe_to_june_stay(server, owner, listing)
    publish_feed(server, status=500)
    await server.advance_clock(hours=6)

    booking = await create_requested_booking(server, owner, listing=listing)

    assert (await booking.fetch())["state"] == "requested"


async def test_owner_is_told_once_about_a_stale_feed(server, owner, listing):
    await subscribe_to_june_stay(server, owner, listing)
    publish_feed(server, status=500)

    await server.advance_clock(hours=6)
    await server.advance_clock(hours=6)

    assert await list_notification_titles(server, owner) == ["We can’t sync calendars.example"]


async def test_conflict_is_shown(server, owner, listing):
    booking = await create_confirmed_booking(server, owner, listing=listing)

    response = await import_file(owner, listing, MARCH_STAY)

    assert [conflict["bookingId"] for conflict in response.json()["conflicts"]] == [str(booking.id)]


async def test_conflict_cancels_nothing(server, owner, listing):
    booking = await create_confirmed_booking(server, owner, listing=listing)

    await import_file(owner, listing, MARCH_STAY)

    assert (await booking.fetch())["state"] == "confirmed"


async def test_owner_is_told_once_about_a_conflict(server, owner, listing):
    await create_confirmed_booking(server, owner, listing=listing)

    await import_file(owner, listing, MARCH_STAY)
    await import_file(owner, listing, MARCH_STAY)

    assert (await list_notification_titles(server, owner)).count("Two calendars overlap") == 1
