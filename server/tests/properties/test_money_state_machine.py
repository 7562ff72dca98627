"""Random bookings, gateway failures and clock moves never lose, duplicate or strand money."""

import asyncio
import os
from datetime import timedelta
from typing import get_args

from hypothesis import HealthCheck, Phase, seed, settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    RuleBasedStateMachine,
    initialize,
    invariant,
    precondition,
    rule,
    run_state_machine_as_test,
)

from dev.gateway_store import Fault, Operation
from roadstead.bookings.actions import BookingAction as Action
from tests.factories.bookings import move_clock_to
from tests.factories.earnings import post_payout
from tests.factories.handovers import answer_dispute, decide_case
from tests.properties.marketplace import ACTIONS, ROLES, Marketplace
from tests.properties.money_checks import (
    assert_all_settled,
    assert_no_overlap,
    sum_available_entries,
)

SEED = int(os.environ.get("STATE_MACHINE_SEED", "2027"))
SETTINGS = settings(
    max_examples=int(os.environ.get("STATE_MACHINE_EXAMPLE_COUNT", "8")),
    stateful_step_count=30,
    deadline=None,
    database=None,
    # Shrinking replays hundreds of examples, and each takes seconds.
    phases=[Phase.generate],
    suppress_health_check=list(HealthCheck),
)

# Drawn apart from the other actions, which would otherwise end most trips before they begin.
PROGRESS_ACTIONS = [Action.PAY, Action.ACCEPT, Action.CHECK_IN, Action.CHECK_OUT]
WEATHER_ACTIONS = [Action.PROPOSE_WEATHER_CANCELLATION, Action.ACCEPT_WEATHER_CANCELLATION]
# A declined card and a gateway outage, which can fail an allowed action.
GATEWAY_STATUS_CODES = (402, 503)
# Listing index, renter index, days until the start, and days. Holds lapse after 7 days.
TRIPS = st.tuples(
    st.integers(0, 1),
    st.integers(0, 1),
    st.sampled_from([1, 0, 3, 9]),
    st.sampled_from([1, 0, 3, 9]),
)
MAX_BOOKING_COUNT = 8
PERCENTAGES = st.sampled_from([33, 0, 100])


class MoneyMachine(RuleBasedStateMachine):
    """Hypothesis is synchronous, so it runs in a thread and sends coroutines to the test's loop."""

    def __init__(self, server, loop):
        super().__init__()
        self.server = server
        self.loop = loop
        self.marketplace = Marketplace(server)
        self.wait_for(self.marketplace.reset())

    def wait_for(self, coroutine):
        return asyncio.run_coroutine_threadsafe(coroutine, self.loop).result()

    def run_step(self, coroutine):
        result = self.wait_for(coroutine)
        self.wait_for(self.marketplace.reload())
        return result

    def perform_allowed(self, index, role, action):
        booking = self.marketplace.bookings[index]
        response = self.run_step(self.marketplace.perform_action(booking, role, action))
        assert response.is_success or response.status_code in GATEWAY_STATUS_CODES, response.text

    def perform_one_of(self, data, actions):
        if attempts := self.marketplace.list_allowed_attempts(actions):
            self.perform_allowed(*data.draw(st.sampled_from(attempts)))

    @initialize(
        data=st.data(),
        trips=st.lists(TRIPS, min_size=2, max_size=4),
        handover_count=st.integers(0, 2),
    )
    def create_first_bookings(self, data, trips, handover_count):
        for trip in trips:
            self.request_booking(trip, is_paid=True)
        self.perform_one_of(data, [Action.ACCEPT])
        for _ in range(handover_count):
            self.attend_next_handover(data)

    @precondition(lambda self: len(self.marketplace.bookings) < MAX_BOOKING_COUNT)
    @rule(trip=TRIPS, is_paid=st.sampled_from([True, True, True, False]))
    def request_booking(self, trip, is_paid):
        if self.run_step(self.marketplace.create_booking(*trip)) and is_paid:
            self.perform_allowed(-1, "renter", Action.PAY)

    @precondition(lambda self: self.marketplace.list_allowed_attempts(PROGRESS_ACTIONS))
    @rule(data=st.data())
    def advance_trip(self, data):
        self.perform_one_of(data, PROGRESS_ACTIONS)

    @precondition(lambda self: self.marketplace.find_next_handover_time())
    @rule(data=st.data())
    def attend_next_handover(self, data):
        if instant := self.marketplace.find_next_handover_time():
            self.run_step(move_clock_to(self.server, instant))
            self.perform_one_of(data, [Action.CHECK_IN, Action.CHECK_OUT])

    @precondition(lambda self: self.marketplace.list_allowed_attempts(ACTIONS))
    @rule(data=st.data())
    def perform_allowed_action(self, data):
        self.perform_one_of(data, ACTIONS)

    @precondition(lambda self: self.marketplace.list_allowed_attempts(WEATHER_ACTIONS))
    @rule(data=st.data())
    def negotiate_weather_cancellation(self, data):
        self.perform_one_of(data, WEATHER_ACTIONS)

    @precondition(lambda self: self.marketplace.bookings)
    @rule(data=st.data(), role=st.sampled_from(ROLES), action=st.sampled_from(ACTIONS))
    def attempt_any_action(self, data, role, action):
        index = data.draw(st.integers(0, len(self.marketplace.bookings) - 1))
        booking = self.marketplace.bookings[index]
        response = self.run_step(self.marketplace.perform_action(booking, role, action))
        assert response.status_code in (200, 201, 404, 409, *GATEWAY_STATUS_CODES), response.text

    @precondition(lambda self: self.marketplace.has_open_dispute())
    @rule(refund_percent=PERCENTAGES, award_percent=PERCENTAGES)
    def answer_and_decide_disputes(self, refund_percent, award_percent):
        for booking in self.marketplace.bookings:
            if self.marketplace.rows[booking.id].state == "disputed":
                for role in ROLES:
                    self.run_step(answer_dispute(booking, getattr(booking, role)))
        self.decide_disputes(refund_percent, award_percent)

    def decide_disputes(self, refund_percent, award_percent):
        for booking in self.marketplace.list_decidable_bookings():
            row = self.marketplace.rows[booking.id]
            refund = row.subtotal * refund_percent // 100
            award = row.deposit_amount * award_percent // 100
            self.run_step(decide_case(self.server, booking, refund, award, self.marketplace.admin))

    @precondition(lambda self: self.marketplace.has_earnings())
    @rule(delay_hours=st.sampled_from([48, 0]), percent=st.sampled_from([50, 100, 101]))
    def withdraw(self, delay_hours, percent):
        self.advance_clock(delay_hours, runs_jobs=True)
        available = self.wait_for(sum_available_entries(self.marketplace))
        amount = max(2000, available * percent // 100)
        response = self.run_step(post_payout(self.marketplace.owner, amount))
        assert response.status_code in ((201, 409) if amount <= available else (409, 422))

    @precondition(lambda self: self.marketplace.list_pending_payouts())
    @rule()
    def fail_pending_payouts(self):
        for payout in self.marketplace.list_pending_payouts():
            self.server.gateway.fail_payout(payout.reference)

    @rule(
        data=st.data(),
        operation=st.sampled_from(get_args(Operation)),
        fault=st.sampled_from([Fault.REFUSE, Fault.ERROR, Fault.ERROR_AFTER_EFFECT]),
        count=st.integers(1, 3),
    )
    def act_during_gateway_fault(self, data, operation, fault, count):
        self.server.gateway.inject_fault(operation, fault, count)
        self.perform_one_of(data, ACTIONS)

    @rule()
    def decline_cards_on_file(self):
        for booking in self.marketplace.bookings:
            self.server.gateway.decline_booking(booking.id)

    @rule(hours=st.sampled_from([24, 1, 48, 72, 170]), runs_jobs=st.booleans())
    def advance_clock(self, hours, runs_jobs):
        self.server.clock.advance(timedelta(hours=hours))
        if runs_jobs:
            self.run_step(self.server.run_jobs())

    @invariant()
    def check_no_overlap(self):
        assert_no_overlap(self.marketplace)

    @invariant()
    def check_balance_is_not_overdrawn(self):
        assert self.wait_for(sum_available_entries(self.marketplace)) >= 0

    def teardown(self):
        self.server.gateway.clear_faults()
        # Past the last trip, then an answer deadline, then the collection of an award.
        for days in (20, 3, 15, 1):
            self.run_step(self.server.advance_clock(days=days))
            self.decide_disputes(refund_percent=33, award_percent=33)
        self.wait_for(assert_all_settled(self.marketplace))


async def test_every_booking_ends_with_its_money_accounted_for(server):
    loop = asyncio.get_running_loop()
    create_machine = seed(SEED)(lambda: MoneyMachine(server, loop))

    await asyncio.to_thread(run_state_machine_as_test, create_machine, settings=SETTINGS)
