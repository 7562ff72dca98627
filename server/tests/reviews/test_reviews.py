import asyncio
from datetime import date, timedelta

import pytest

from tests.factories.handovers import (
    create_active_booking,
    create_completed_booking,
    get_notification_body,
    post_review,
)
from tests.factories.users import create_user

REVIEW_WINDOW_SECONDS = 14 * 24 * 3600


@pytest.fixture
async def booking(server):
    return await create_completed_booking(server)


async def get_json(booking, url, **parameters):
    return (await booking.owner.client.get(url, params=parameters)).raise_for_status().json()


async def get_summary(booking):
    return await get_json(booking, f"/listings/{booking.listing.id}/review-summary")


async def review_both(booking, *, owner_stars, renter_stars=5):
    """Each party receives the stars that bear its name."""
    await post_review(booking, booking.renter, stars=owner_stars)
    await post_review(booking, booking.owner, stars=renter_stars)


async def test_first_review_is_hidden_from_its_target(booking):
    await post_review(booking, booking.renter)

    reviews = await get_json(booking, f"{booking.url}/reviews")

    assert (reviews["receivedReview"], reviews["hasOtherPartyReviewed"]) == (None, True)


async def test_hidden_review_counts_toward_no_rating(booking):
    await post_review(booking, booking.renter, stars=1)

    profile = await get_json(booking, f"/users/{booking.owner.id}")

    assert profile["asOwner"]["ratingAvg"] is None
    assert (await get_summary(booking))["starCounts"] == [0, 0, 0, 0, 0]


async def test_notification_of_a_hidden_review_gives_no_stars(booking):
    await post_review(booking, booking.renter, stars=2)

    body = await get_notification_body(booking.owner, "Sofia reviewed you")

    assert body.endswith(
        "Write yours by Sat, Mar 27, 11:00 AM, and you’ll both see them straight away."
    )


async def test_second_review_publishes_both(booking):
    await post_review(booking, booking.renter, stars=4)

    reviews = (await post_review(booking, booking.owner)).json()

    assert reviews["receivedReview"]["stars"] == 4
    assert reviews["ownReview"]["publishedAt"] is not None


async def test_simultaneous_reviews_are_both_published(booking):
    await asyncio.gather(post_review(booking, booking.renter), post_review(booking, booking.owner))

    assert (await get_summary(booking))["ratingCount"] == 1


@pytest.mark.parametrize(
    ("seconds", "rating_count"), [(REVIEW_WINDOW_SECONDS - 1, 0), (REVIEW_WINDOW_SECONDS, 1)]
)
async def test_single_review_is_published_after_14_days(server, booking, seconds, rating_count):
    await post_review(booking, booking.renter)

    await server.advance_clock(seconds=seconds)

    assert (await get_summary(booking))["ratingCount"] == rating_count


async def test_concurrent_publication_jobs_count_a_review_once(server, booking):
    await post_review(booking, booking.renter)
    server.clock.advance(timedelta(days=14))

    await asyncio.gather(server.run_jobs(), server.run_jobs())

    assert (await get_summary(booking))["ratingCount"] == 1


@pytest.mark.parametrize(
    ("seconds", "status_code"), [(REVIEW_WINDOW_SECONDS - 1, 201), (REVIEW_WINDOW_SECONDS, 409)]
)
async def test_reviews_close_after_14_days(server, booking, seconds, status_code):
    await server.advance_clock(seconds=seconds)

    assert (await post_review(booking, booking.renter)).status_code == status_code


async def test_review_before_completion_is_a_conflict(server):
    booking = await create_active_booking(server)

    assert (await post_review(booking, booking.renter)).status_code == 409


async def test_party_reviews_once(booking):
    await post_review(booking, booking.renter)

    assert (await post_review(booking, booking.renter)).json()["code"] == "already_reviewed"


async def test_stranger_cannot_review(server, booking):
    assert (await post_review(booking, await create_user(server))).status_code == 404


@pytest.mark.parametrize("fields", [{"stars": 0}, {"stars": 6}, {"text": "a" * 1001}])
async def test_review_outside_its_limits_is_refused(booking, fields):
    assert (await post_review(booking, booking.renter, **fields)).status_code == 422


async def test_review_text_is_masked(booking):
    response = await post_review(booking, booking.renter, text="Book at dan@example.com instead")

    assert response.json()["ownReview"]["text"] == "Book at ••••••• instead"


async def test_listing_owner_and_renter_have_separate_ratings(booking):
    await review_both(booking, owner_stars=4, renter_stars=2)

    owner = await get_json(booking, f"/users/{booking.owner.id}")
    renter = await get_json(booking, f"/users/{booking.renter.id}")

    assert (await get_summary(booking))["ratingAvg"] == 4
    assert (owner["asOwner"]["ratingAvg"], owner["asRenter"]["ratingAvg"]) == (4, None)
    assert (renter["asOwner"]["ratingAvg"], renter["asRenter"]["ratingAvg"]) == (None, 2)


async def test_user_reviews_are_those_of_one_role(booking):
    await review_both(booking, owner_stars=4, renter_stars=2)
    url = f"/users/{booking.renter.id}/reviews"

    assert [item["stars"] for item in (await get_json(booking, url, role="renter"))["items"]] == [2]
    assert (await get_json(booking, url, role="owner"))["items"] == []


async def test_listing_reviews_are_paged_newest_first(server, booking):
    await review_both(booking, owner_stars=3)
    dates = {"start_date": date(2027, 3, 20), "end_date": date(2027, 3, 21)}
    later = await create_completed_booking(
        server, owner=booking.owner, listing=booking.listing, **dates
    )
    await review_both(later, owner_stars=5)
    url = f"/listings/{booking.listing.id}/reviews"

    first_page = await get_json(booking, url, limit=1)
    second_page = await get_json(booking, url, limit=1, cursor=first_page["nextCursor"])

    assert [item["stars"] for item in first_page["items"] + second_page["items"]] == [5, 3]
    assert second_page["nextCursor"] is None


async def test_public_profile_has_no_surname_or_contact_data(booking):
    response = await booking.owner.client.get(f"/users/{booking.renter.id}")

    assert response.json()["asRenter"]["firstName"] == "Sofia"
    assert not any(text in response.text for text in ("Lopez", "5550100", "example.com"))


async def test_review_that_the_job_published_first_is_counted_once(server, booking):
    await post_review(booking, booking.renter)
    await server.advance_clock(seconds=REVIEW_WINDOW_SECONDS)
    # The second review's request began just before the deadline, and waited for the job's lock.
    server.clock.advance(timedelta(seconds=-1))

    (await post_review(booking, booking.owner)).raise_for_status()

    assert (await get_summary(booking))["ratingCount"] == 1
