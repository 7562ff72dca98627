from datetime import timedelta

import pytest

from tests.factories.bookings import create_confirmed_booking, load_booking, move_clock_to
from tests.factories.handovers import (
    answer_dispute,
    check_in,
    create_active_booking,
    create_completed_booking,
    create_disputed_booking,
    decide_case,
    get_notification_body,
    report_problem,
)
from tests.factories.images import create_images
from tests.factories.users import create_user


async def test_report_moves_the_booking_to_disputed(server):
    booking = await create_completed_booking(server)

    await report_problem(booking)

    assert (await load_booking(server, booking.id)).state == "disputed"


@pytest.mark.parametrize(("seconds", "status_code"), [(24 * 3600 - 1, 201), (24 * 3600, 409)])
async def test_report_closes_24_hours_after_completion(server, seconds, status_code):
    booking = await create_completed_booking(server)
    await server.advance_clock(seconds=seconds)

    assert (await report_problem(booking)).status_code == status_code


@pytest.mark.parametrize(("lead_seconds", "status_code"), [(1, 409), (0, 201)])
async def test_report_opens_at_the_start(server, lead_seconds, status_code):
    booking = await create_confirmed_booking(server)
    await move_clock_to(server, booking.starts_at - timedelta(seconds=lead_seconds))

    assert (await report_problem(booking, reason="no_show")).status_code == status_code


async def test_early_check_in_opens_reports(server):
    booking = await create_confirmed_booking(server)
    await move_clock_to(server, booking.starts_at - timedelta(hours=1))
    await check_in(server, booking)

    response = await report_problem(booking, booking.renter, reason="not_as_described")

    assert response.status_code == 201


async def test_booking_has_one_dispute_even_after_the_decision(server):
    booking = await create_disputed_booking(server)
    await answer_dispute(booking)
    await decide_case(server, booking)

    assert (await report_problem(booking, booking.renter)).json()["code"] == "already_disputed"


async def test_dispute_keeps_the_deposit_hold_past_the_report_window(server):
    booking = await create_disputed_booking(server)

    await server.advance_clock(hours=48)

    assert server.gateway.get_payment_record(booking.id).deposit_hold_amount == 20000


async def test_report_tells_the_other_party_the_local_deadline(server):
    booking = await create_disputed_booking(server)

    body = await get_notification_body(booking.renter, "Daniel reported a problem")

    # 72 elapsed hours, across the start of daylight saving time on 14 March.
    assert body.endswith("Damage. Give your side by Tue, Mar 16, 11:00 AM.")


@pytest.mark.parametrize(
    ("role", "claimed_amount", "status_code"),
    [("owner", 20000, 201), ("owner", 20001, 422), ("renter", 15000, 201), ("renter", 15001, 422)],
)
async def test_claim_is_limited_to_the_deposit_or_the_subtotal(
    server, role, claimed_amount, status_code
):
    booking = await create_active_booking(server)

    response = await report_problem(booking, getattr(booking, role), claimedAmount=claimed_amount)

    assert response.status_code == status_code


async def test_report_without_text_is_refused(server):
    booking = await create_active_booking(server)

    assert list((await report_problem(booking, text="  ")).json()["fields"]) == ["text"]


async def test_other_party_can_open_the_photos_of_a_report(server):
    booking = await create_active_booking(server)
    image_ids = await create_images(server, booking.owner, "inspection", 2)

    dispute = (await report_problem(booking, imageIds=image_ids)).json()

    url = dispute["statements"][0]["photos"][1]["url"]
    assert (await booking.renter.client.get(url)).status_code == 200


async def test_stranger_cannot_read_the_dispute(server):
    booking = await create_disputed_booking(server)
    stranger = await create_user(server)

    assert (await stranger.client.get(f"{booking.url}/dispute")).status_code == 404


async def test_answer_follows_the_report(server):
    booking = await create_disputed_booking(server)

    dispute = (await answer_dispute(booking)).json()

    assert [statement["authorRole"] for statement in dispute["statements"]] == ["owner", "renter"]


async def test_reporter_cannot_answer_their_own_report(server):
    booking = await create_disputed_booking(server)

    assert (await answer_dispute(booking, booking.owner)).json()["code"] == "already_answered"


async def test_late_answer_is_accepted_until_the_decision(server):
    booking = await create_disputed_booking(server)
    await server.advance_clock(hours=80)

    assert (await answer_dispute(booking)).status_code == 200


async def test_answer_after_the_decision_is_refused(server):
    booking = await create_disputed_booking(server)
    await server.advance_clock(hours=72)
    await decide_case(server, booking)

    assert (await answer_dispute(booking)).json()["code"] == "already_decided"
