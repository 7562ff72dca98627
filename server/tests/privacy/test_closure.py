import pytest
from sqlalchemy import func, select, text

from dev.gateway import Fault
from roadstead.models.base import Base
from roadstead.models.calendar_feed import CalendarFeed
from roadstead.models.dispute import DisputeStatement
from roadstead.models.image import Image
from roadstead.models.ledger import LedgerEntry
from roadstead.models.payout import Payout
from roadstead.models.user import User
from tests.factories.bookings import create_confirmed_booking, create_renter, move_clock_to
from tests.factories.calendars import build_calendar, publish_feed, subscribe_to_feed
from tests.factories.conversations import create_conversation, create_message
from tests.factories.earnings import create_earning, create_owner_with_balance
from tests.factories.handovers import (
    answer_dispute,
    build_damage,
    check_in,
    check_out,
    create_completed_booking,
    create_disputed_booking,
    create_starting_booking,
    decide_case,
    post_review,
    report_problem,
)
from tests.factories.images import create_image
from tests.factories.listings import create_listing
from tests.factories.sign_in import request_code, sign_in
from tests.factories.users import close_account, create_user

IDENTITY = {"full_name": "Zebulon Quillfeather", "email": "zq@example.org", "phone": "+13055550177"}
ADDRESS = "77 Halyard Close"
FREE_TEXT = "Words of my own"
PERSONAL_VALUES = ["Zebulon", "Quillfeather", "zq@example.org", "3055550177", ADDRESS, FREE_TEXT]


async def load_user(server, user):
    return await server.fetch_one(select(User).where(User.id == user.id))


async def find_personal_values(server):
    """Return each (table, value) pair in which a personal value is still stored."""
    matches = []
    for table in Base.metadata.tables:
        rows = await server.fetch_all(text(f"SELECT whole_row::text FROM {table} whole_row"))
        matches += [(table, value) for value in PERSONAL_VALUES if value in "".join(rows)]
    return matches


async def list_image_ids(server, user):
    return await server.fetch_all(select(Image.id).where(Image.owner_id == user.id))


async def create_user_with_history(server, role):
    """Create a user who has done everything that stores personal data, in `role`."""
    user, other = await create_renter(server, **IDENTITY), await create_renter(server)
    owner, renter = (user, other) if role == "owner" else (other, user)
    listing = await create_listing(
        server, user, address_text=ADDRESS, title="Zebulon’s sedan", rules=FREE_TEXT
    )
    if role == "renter":
        listing = await create_listing(server, other)
    await user.client.patch(
        "/me", json={"avatarImageId": await create_image(server, user, "avatar")}
    )
    await user.client.post(
        "/reports", json={"userId": str(other.id), "reason": "other", "details": FREE_TEXT}
    )
    conversation = await create_conversation(server, owner, renter, listing)
    await create_message(
        server,
        conversation,
        user,
        FREE_TEXT,
        imageUrl=f"/images/{await create_image(server, user, 'chat')}",
    )
    booking = await create_confirmed_booking(server, owner, renter, listing)
    await move_clock_to(server, booking.starts_at)
    (
        await check_in(
            server, booking, user, damages=[await build_damage(server, user, note=FREE_TEXT)]
        )
    ).raise_for_status()
    (await check_out(server, booking, user)).raise_for_status()
    (await post_review(booking, user, text=FREE_TEXT)).raise_for_status()
    (await post_review(booking, other, text="Thank you, Zebulon")).raise_for_status()
    (await report_problem(booking, user, text=FREE_TEXT)).raise_for_status()
    (await answer_dispute(booking, other)).raise_for_status()
    await decide_case(server, booking)
    await request_code(server, user.email)
    return user


@pytest.mark.parametrize("role", ["owner", "renter"])
async def test_closure_leaves_no_personal_value_in_any_table(server, role):
    user = await create_user_with_history(server, role)
    assert {value for _, value in await find_personal_values(server)} == set(PERSONAL_VALUES)

    await close_account(server, user)

    assert await find_personal_values(server) == []


@pytest.mark.parametrize("role", ["owner", "renter"])
async def test_closure_leaves_no_image_file(server, role):
    user = await create_user_with_history(server, role)
    image_ids = await list_image_ids(server, user)

    await close_account(server, user)

    directory = server.runtime.settings.image_directory
    assert [path for image_id in image_ids for path in directory.rglob(f"{image_id}*")] == []


async def test_closure_keeps_the_ledger_sum(server):
    user = await create_user_with_history(server, "owner")

    await close_account(server, user)

    assert await server.fetch_one(select(func.sum(LedgerEntry.amount))) == 12750


async def test_closure_revokes_sessions(server):
    user = await create_user(server)

    await close_account(server, user)

    assert (await user.client.get("/me")).status_code == 401


async def test_signing_in_again_starts_a_new_account(server):
    user = await create_user(server)
    await close_account(server, user)

    assert (await sign_in(server, user.email))["user"]["id"] != str(user.id)


@pytest.mark.parametrize(("days", "expected_is_closed"), [(13, False), (14, True)])
async def test_account_without_blockers_closes_after_14_days(server, days, expected_is_closed):
    user = await create_user(server)
    await user.client.post("/me/deletion")

    await server.advance_clock(days=days)

    assert ((await load_user(server, user)).closed_at is not None) == expected_is_closed


async def test_balance_below_the_minimum_is_paid_out_before_closure(server):
    owner = await create_owner_with_balance(server, 500)
    await owner.client.post("/me/deletion")

    await server.advance_clock(days=14)

    payout = await server.fetch_one(select(Payout))
    assert (payout.amount, (await load_user(server, owner)).closed_at) == (500, None)


async def test_account_closes_once_its_payout_has_settled(server):
    owner = await create_owner_with_balance(server, 500)
    await owner.client.post("/me/deletion")
    await server.advance_clock(days=14)

    await server.advance_clock(hours=25)

    assert (await load_user(server, owner)).erased_at == server.clock.get_current_time()


async def test_account_with_unpayable_money_closes_before_day_30_and_stays_on_record(server):
    owner = await create_user(server)
    await create_earning(server, owner, 500)
    await owner.client.post("/me/deletion")

    await server.advance_clock(days=29, hours=23)

    row = await load_user(server, owner)
    assert (row.closed_at, row.erased_at) == (server.clock.get_current_time(), None)


async def test_other_party_sees_a_former_member(server):
    booking = await create_completed_booking(server)

    await close_account(server, booking.owner)

    assert (await booking.fetch())["otherParty"]["firstName"] == "Former member"


async def test_open_dispute_keeps_only_its_evidence(server):
    booking = await create_disputed_booking(server)
    await answer_dispute(booking, text="It was there before.")

    await close_account(server, booking.renter)

    purposes = await server.fetch_all(
        select(Image.purpose).where(Image.owner_id == booking.renter.id)
    )
    assert purposes == ["inspection"] * 8
    assert "It was there before." in await server.fetch_all(select(DisputeStatement.text))


async def test_evidence_is_erased_once_the_dispute_is_decided(server):
    booking = await create_disputed_booking(server)
    await close_account(server, booking.renter)
    await decide_case(server, booking)

    await server.advance_clock(hours=1)

    assert await list_image_ids(server, booking.renter) == []


async def decide_with_uncollected_award(server, booking):
    """Refund the whole subtotal and award 150.00, of which the card declines each capture."""
    server.gateway.inject_fault("capture", Fault.REFUSE, count=1000)
    await decide_case(server, booking, refund_subtotal=15000, deposit_award=15000)


async def test_award_is_collected_from_a_renter_whose_account_has_closed(server):
    booking = await create_disputed_booking(server)
    await close_account(server, booking.renter)
    await decide_with_uncollected_award(server, booking)
    await server.advance_clock(hours=1)
    server.gateway.clear_faults()

    await server.advance_clock(hours=12)

    assert (await booking.fetch(booking.owner))["depositState"] == "captured"


async def test_closed_owner_stays_on_record_while_an_award_is_uncollected(server):
    booking = await create_disputed_booking(server)
    await close_account(server, booking.owner)
    await decide_with_uncollected_award(server, booking)

    await server.advance_clock(hours=1)

    assert (await load_user(server, booking.owner)).erased_at is None


async def test_closure_erases_the_links_of_calendar_subscriptions(server):
    owner = await create_user(server)
    publish_feed(server, build_calendar())
    (await subscribe_to_feed(owner, await create_listing(server, owner))).raise_for_status()

    await close_account(server, owner)

    assert await server.fetch_all(select(CalendarFeed.url)) == []


async def test_review_written_after_the_closure_keeps_only_its_stars(server):
    renter = await create_renter(server, **IDENTITY)
    booking = await create_starting_booking(server, renter=renter)
    await renter.client.post("/me/deletion")
    await check_in(server, booking)
    await move_clock_to(server, booking.due_back_at)
    await check_out(server, booking)
    await server.advance_clock(days=11)

    response = await post_review(booking, booking.owner, stars=4, text="Thank you, Zebulon")

    review = response.json()["ownReview"]
    assert (review["stars"], review["text"]) == (4, "")
