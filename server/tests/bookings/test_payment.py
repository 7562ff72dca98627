import asyncio

import pytest
from sqlalchemy import select, text, update

from dev.gateway import Fault
from roadstead.bookings.payment import pay_request
from roadstead.models.base import Base
from roadstead.models.listing import Listing
from roadstead.models.outbox import OutboxTask
from roadstead.payments.cards import CardInput
from roadstead.users.service import get_user
from tests.factories.bookings import (
    CARD,
    DECLINED_CARD,
    create_requested_booking,
    create_unpaid_booking,
    get_gateway_amounts,
    list_notification_titles,
)
from tests.support.server import START_TIME

BOTH_HOLDS = {"authorized": 16500, "deposit_hold": 20000}


async def test_payment_holds_total_and_deposit(server):
    booking = await create_unpaid_booking(server)

    response = await booking.pay()

    assert (response.json()["state"], response.json()["cardLastDigits"]) == ("requested", "4242")
    assert get_gateway_amounts(server, booking) == BOTH_HOLDS


async def test_holds_survive_the_jobs(server):
    booking = await create_requested_booking(server)

    await server.advance_clock(hours=1)

    assert get_gateway_amounts(server, booking) == BOTH_HOLDS


async def test_payment_notifies_owner(server):
    booking = await create_requested_booking(server)

    assert await list_notification_titles(server, booking.owner) == ["Sofia wants to book"]


async def test_declined_card_holds_nothing(server):
    booking = await create_unpaid_booking(server)

    response = await booking.pay(DECLINED_CARD)

    assert (response.status_code, response.json()["code"]) == (402, "card_declined")
    assert get_gateway_amounts(server, booking) == {}


async def test_declined_card_can_be_replaced_on_same_booking(server):
    booking = await create_unpaid_booking(server)
    await booking.pay(DECLINED_CARD)

    await booking.pay()

    assert get_gateway_amounts(server, booking) == BOTH_HOLDS


async def test_declined_deposit_releases_total(server):
    booking = await create_unpaid_booking(server)
    server.gateway.inject_fault("authorize_deposit", Fault.REFUSE)

    response = await booking.pay()

    assert response.status_code == 402
    assert get_gateway_amounts(server, booking) == {}


async def test_concurrent_replays_authorize_once(server):
    booking = await create_unpaid_booking(server)
    headers = {"Idempotency-Key": "first"}

    responses = await asyncio.gather(*(booking.pay(headers=headers) for _ in range(5)))

    assert [response.status_code for response in responses] == [200] * 5
    assert get_gateway_amounts(server, booking) == BOTH_HOLDS


async def test_replay_of_declined_payment_is_declined(server):
    booking = await create_unpaid_booking(server)
    headers = {"Idempotency-Key": "first"}
    server.gateway.inject_fault("authorize_rental", Fault.REFUSE)
    await booking.pay(headers=headers)

    assert (await booking.pay(headers=headers)).status_code == 402


async def test_second_payment_is_refused(server):
    booking = await create_requested_booking(server)

    response = await booking.pay()

    assert (response.status_code, response.json()["code"]) == (409, "already_paid")


@pytest.mark.parametrize("operation", ["authorize_rental", "authorize_deposit", "capture"])
@pytest.mark.parametrize("fault", [Fault.ERROR, Fault.ERROR_AFTER_EFFECT])
async def test_retry_after_gateway_failure_charges_once(server, operation, fault):
    booking = await create_unpaid_booking(server, instant_book=True)
    server.gateway.inject_fault(operation, fault)

    failure = await booking.pay()
    await booking.pay()
    await server.advance_clock(minutes=1)

    record = server.gateway.get_payment_record(booking.id)
    assert failure.status_code == 503
    assert record.captured_amount - record.refunded_amount == 16500
    assert (record.authorized_amount, record.deposit_hold_amount) == (0, 0)


async def test_gateway_timeout_leaves_no_hold(server):
    booking = await create_unpaid_booking(server)
    server.runtime.settings.gateway_timeout_seconds = 0.05
    server.gateway.inject_fault("authorize_deposit", Fault.TIMEOUT)

    response = await booking.pay()
    await server.advance_clock(minutes=1)

    assert (response.status_code, response.json()["code"]) == (503, "gateway_unavailable")
    assert get_gateway_amounts(server, booking) == {}


async def test_lost_commit_leaves_no_hold(server):
    booking = await create_unpaid_booking(server)

    async with server.runtime.create_session() as uncommitted_session:
        context = server.runtime.create_context(uncommitted_session)
        renter = await get_user(context, booking.renter.id)
        await pay_request(context, renter, booking.id, CardInput.model_validate(CARD))
        await server.advance_clock(minutes=1)
        assert get_gateway_amounts(server, booking) == BOTH_HOLDS
    await server.run_jobs()

    assert get_gateway_amounts(server, booking) == {}
    assert await server.fetch_all(select(OutboxTask)) == []


async def test_payment_is_refused_after_30_minutes_without_the_job(server):
    booking = await create_unpaid_booking(server)
    server.clock.set_time(START_TIME.replace(minute=30))

    response = await booking.pay()

    assert (response.status_code, response.json()["code"]) == (409, "request_expired")


async def test_payment_is_refused_once_listing_is_paused(server):
    booking = await create_unpaid_booking(server)
    await server.execute(update(Listing).values(state="paused"))

    response = await booking.pay()

    assert (response.status_code, response.json()["code"]) == (409, "listing_unavailable")


async def test_eleventh_card_attempt_is_rate_limited(server):
    booking = await create_unpaid_booking(server)

    status_codes = [(await booking.pay(DECLINED_CARD)).status_code for _ in range(11)]

    assert status_codes == [402] * 10 + [429]


@pytest.mark.parametrize(
    ("changes", "field"),
    [
        ({"number": "4242 4242 4242 4241"}, "card.number"),
        ({"number": "４２４２" * 4}, "card.number"),
        ({"cvc": "12"}, "card.cvc"),
        ({"expiryMonth": 13}, "card.expiryMonth"),
        ({"expiryMonth": 2, "expiryYear": 27}, "card.expiryYear"),
    ],
)
async def test_invalid_card_is_refused_without_echo(server, changes, field):
    booking = await create_unpaid_booking(server)

    response = await booking.pay(CARD | changes)

    assert (response.status_code, list(response.json()["fields"])) == (422, [field])
    assert "4242" not in response.text


async def test_card_is_valid_through_its_expiry_month(server):
    booking = await create_unpaid_booking(server)

    response = await booking.pay(CARD | {"expiryMonth": 3, "expiryYear": 27})

    assert response.status_code == 200


async def test_card_number_is_in_no_table(server):
    await create_requested_booking(server)

    for table in Base.metadata.tables:
        rows = await server.fetch_all(text(f"SELECT stored::text FROM {table} AS stored"))
        assert "424242424242" not in "".join(rows).replace(" ", "")


async def test_gateway_error_that_quotes_card_is_not_logged(server, monkeypatch, capfd):
    booking = await create_unpaid_booking(server)

    async def fail(card):
        raise RuntimeError(f"Invalid number {card.number}")

    monkeypatch.setattr(server.gateway, "create_payment_method", fail)

    response = await booking.pay()

    assert response.status_code == 503
    assert "424242424242" not in "".join(capfd.readouterr()) + response.text
