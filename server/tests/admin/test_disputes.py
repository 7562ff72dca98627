from datetime import date

import pytest

from tests.factories.admins import extract_text, list_audit_entries, sign_in_admin
from tests.factories.bookings import get_gateway_amounts, move_clock_to
from tests.factories.conversations import create_conversation, create_message
from tests.factories.handovers import (
    answer_dispute,
    build_damage,
    check_in,
    check_out,
    create_active_booking,
    create_disputed_booking,
    create_starting_booking,
    report_problem,
)

DECISION = {"refund_subtotal": "50", "deposit_award": "120,50", "note": "We compared the photos."}


@pytest.fixture
async def booking(server):
    booking = await create_disputed_booking(server)
    await answer_dispute(booking)
    return booking


@pytest.fixture
async def admin(server, booking):
    """Signed in after the trip, which outlasts a session."""
    return await sign_in_admin(server)


async def test_open_dispute_is_in_the_queue(admin):
    page = await admin.read_page("/queues/disputes")

    assert "Aldren Meridian sedan Damage · Both sides heard" in page


async def test_case_page_shows_both_statements(admin, booking):
    page = await admin.read_page(f"/disputes/{booking.id}")

    assert "The rear bumper is dented." in page
    assert "The dent was there before." in page


async def test_case_page_shows_the_chat(server, admin, booking):
    conversation = await create_conversation(server, booking.owner, booking.renter, booking.listing)
    await create_message(server, conversation, booking.renter, "Sorry about the bumper")

    assert "Sorry about the bumper" in await admin.read_page(f"/disputes/{booking.id}")


async def test_case_page_separates_damage_by_when_it_was_noted(server):
    earlier = await create_active_booking(server)
    damage = await build_damage(server, earlier.renter, note="Old scratch")
    await check_out(server, earlier, damages=[damage])
    dates = {"start_date": date(2027, 4, 1), "end_date": date(2027, 4, 2)}
    booking = await create_starting_booking(
        server, owner=earlier.owner, listing=earlier.listing, **dates
    )
    damage = await build_damage(server, booking.renter, note="Small dent")
    await check_in(server, booking, damages=[damage])
    await report_problem(booking)

    page = await (await sign_in_admin(server)).read_page(f"/disputes/{booking.id}")

    assert "Before this trip Rear Old scratch" in page
    assert "Noted at check-in Rear Small dent" in page


async def test_case_page_shows_the_distance_driven(server):
    booking = await create_starting_booking(server)
    await check_in(server, booking, meterReading=12000, meterUnit="mi")
    await move_clock_to(server, booking.due_back_at)
    await check_out(server, booking, meterReading=12240.5, meterUnit="mi")
    await report_problem(booking)

    page = await (await sign_in_admin(server)).read_page(f"/disputes/{booking.id}")

    assert "Used on this trip: 240.5 mi" in page


async def test_preview_shows_each_partys_amounts(admin, booking):
    page = extract_text(await admin.submit(f"/disputes/{booking.id}?preview=true", **DECISION))

    assert "Sofia, the renter Refund $55.00 Charged from the deposit $120.50" in page
    assert "Daniel, the owner Earning $85.00 $42.50 less Awarded from the deposit $120.50" in page


async def test_preview_moves_no_money(server, admin, booking):
    await admin.submit(f"/disputes/{booking.id}?preview=true", **DECISION)

    assert get_gateway_amounts(server, booking) == {"captured": 16500, "deposit_hold": 20000}


async def test_decision_moves_the_previewed_amounts(server, admin, booking):
    await admin.submit(f"/disputes/{booking.id}/decide", **DECISION)

    assert get_gateway_amounts(server, booking) == {"captured": 28550, "refunded": 5500}


async def test_decision_is_logged(server, admin, booking):
    await admin.submit(f"/disputes/{booking.id}/decide", **DECISION)

    assert await list_audit_entries(server) == [
        ("dispute_decided", booking.id, "$55.00 refunded, $120.50 of the deposit awarded")
    ]


@pytest.mark.parametrize(
    ("change", "message"),
    [
        ({"refund_subtotal": "150.01"}, "Refund up to $150.00"),
        ({"deposit_award": "200.01"}, "Award up to $200.00"),
        ({"refund_subtotal": "1,250"}, "Enter an amount like 50.00"),
        ({"deposit_award": "-5"}, "Enter an amount like 50.00"),
    ],
)
async def test_refused_amount_keeps_the_form(admin, booking, change, message):
    response = await admin.submit(f"/disputes/{booking.id}?preview=true", **(DECISION | change))

    assert message in extract_text(response)
    assert ">We compared the photos.</textarea>" in response.text


async def test_dispute_is_decided_once(admin, booking):
    await admin.submit(f"/disputes/{booking.id}/decide", **DECISION)

    assert (await admin.submit(f"/disputes/{booking.id}/decide", **DECISION)).status_code == 409


async def test_party_cannot_decide_their_own_dispute(server, booking):
    admin = await sign_in_admin(server, booking.renter)

    assert (await admin.submit(f"/disputes/{booking.id}/decide", **DECISION)).status_code == 403


async def test_unanswered_dispute_offers_no_form_yet(server):
    booking = await create_disputed_booking(server)

    page = await (await sign_in_admin(server)).read_page(f"/disputes/{booking.id}")

    assert "An answer can still come until Mar 16, 2027, 11:00 EDT." in page
    assert "Preview amounts" not in page
