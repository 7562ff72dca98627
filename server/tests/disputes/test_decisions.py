import pytest
from sqlalchemy import select

from roadstead.core.errors import ConflictError, ForbiddenError, InvalidFieldError
from roadstead.disputes.decision import preview_decision
from roadstead.models.ledger import LedgerEntry
from tests.factories.bookings import load_booking
from tests.factories.handovers import (
    answer_dispute,
    create_completed_booking,
    create_disputed_booking,
    decide_case,
    get_notification_body,
    post_review,
    report_problem,
)


@pytest.fixture
async def booking(server):
    """A disputed booking of 150.00 with a deposit of 200.00, and both statements."""
    booking = await create_disputed_booking(server)
    await answer_dispute(booking)
    return booking


async def sum_ledger(server):
    return sum(await server.fetch_all(select(LedgerEntry.amount)))


async def list_listing_stars(booking):
    response = await booking.owner.client.get(f"/listings/{booking.listing.id}/reviews")
    return [review["stars"] for review in response.json()["items"]]


async def test_decision_is_refused_just_before_the_answer_deadline(server):
    booking = await create_disputed_booking(server)
    await server.advance_clock(hours=72, seconds=-1)

    with pytest.raises(ConflictError, match="An answer can still come"):
        await decide_case(server, booking)


async def test_decision_is_possible_at_the_answer_deadline(server):
    booking = await create_disputed_booking(server)
    await server.advance_clock(hours=72)

    await decide_case(server, booking)

    assert (await load_booking(server, booking.id)).state == "completed"


async def test_open_dispute_offsets_the_earning(server, booking):
    assert await sum_ledger(server) == 0


async def test_partial_refund_recomputes_both_fees(server, booking):
    await decide_case(server, booking, refund_subtotal=5000)

    assert server.gateway.get_payment_record(booking.id).refunded_amount == 5500
    assert await sum_ledger(server) == 8500


async def test_preview_gives_each_share(server, booking):
    preview = preview_decision(await load_booking(server, booking.id), 5000, 0)

    assert (preview.refund, preview.owner_share, preview.platform_share) == (5500, 8500, 2500)


async def test_award_is_captured_from_the_deposit(server, booking):
    await decide_case(server, booking, deposit_award=15000)

    record = server.gateway.get_payment_record(booking.id)
    assert (record.captured_amount, record.deposit_hold_amount) == (31500, 0)


async def test_award_is_credited_without_a_fee(server, booking):
    await decide_case(server, booking, deposit_award=15000)

    assert await sum_ledger(server) == 27750


@pytest.mark.parametrize(("refund_subtotal", "deposit_award"), [(15001, 0), (0, 20001)])
async def test_amount_above_its_limit_is_refused(server, booking, refund_subtotal, deposit_award):
    with pytest.raises(InvalidFieldError):
        await decide_case(server, booking, refund_subtotal, deposit_award)


async def test_second_decision_is_refused(server, booking):
    await decide_case(server, booking)

    with pytest.raises(ConflictError, match="already been decided"):
        await decide_case(server, booking, refund_subtotal=5000)


async def test_administrator_cannot_decide_their_own_trip(server, booking):
    with pytest.raises(ForbiddenError):
        await decide_case(server, booking, admin=booking.owner)


async def test_decision_tells_the_renter_their_amounts(server, booking):
    await decide_case(server, booking, refund_subtotal=5000, deposit_award=2000)

    body = await get_notification_body(booking.renter, "We’ve decided your case")

    assert body.endswith("You get $55.00 back. $20.00 of your deposit goes to the owner.")


@pytest.fixture
async def claim_after_review(server):
    """The renter leaves 3 stars, and the owner then claims 150.00."""
    booking = await create_completed_booking(server)
    await post_review(booking, booking.renter, stars=3)
    await report_problem(booking, claimedAmount=15000)
    return booking


async def test_claim_captures_nothing_before_the_decision(server, claim_after_review):
    await server.advance_clock(hours=100)

    assert server.gateway.get_payment_record(claim_after_review.id).captured_amount == 16500


async def test_review_stays_hidden_during_the_dispute(claim_after_review):
    assert await list_listing_stars(claim_after_review) == []


async def test_review_survives_the_decision(server, claim_after_review):
    await server.advance_clock(days=3)
    await decide_case(server, claim_after_review, deposit_award=15000)

    await server.advance_clock(days=11)

    assert await list_listing_stars(claim_after_review) == [3]
