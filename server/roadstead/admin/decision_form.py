"""The form on a dispute's page, whose amounts are typed in major units."""

import re
from dataclasses import dataclass
from decimal import Decimal
from typing import Annotated

from pydantic import BaseModel

from roadstead.bookings.pricing import Settlement, calculate_settlement
from roadstead.core.errors import InvalidFieldError
from roadstead.core.money import convert_to_minor_units, get_currency_exponent
from roadstead.core.schemas import Text, limit_text
from roadstead.disputes.decision import preview_decision
from roadstead.disputes.schemas import DisputeDecisionInput
from roadstead.models.booking import Booking

AMOUNT_PATTERN = re.compile(r"([0-9]{1,13})(?:[.,]([0-9]+))?")


class DecisionForm(BaseModel):
    """Holds the text as typed, so that a refused form can be shown again."""

    refund_subtotal: Annotated[str, limit_text(100)] = ""
    deposit_award: Annotated[str, limit_text(100)] = ""
    note: Text = ""


@dataclass(frozen=True)
class DecisionPreview:
    decision: DisputeDecisionInput
    undisputed: Settlement
    decided: Settlement


def parse_amount(text: str, currency: str, field: str) -> int:
    """Read "50", "50.5" or "50,50" as minor units. An empty `text` is 0."""
    match = AMOUNT_PATTERN.fullmatch(text or "0")
    exponent = get_currency_exponent(currency)
    if match is None or len(match[2] or "") > exponent:
        message = f"Enter an amount like {50:.{exponent}f}, without a thousands separator."
        raise InvalidFieldError("invalid_amount", message, field)
    return convert_to_minor_units(Decimal(f"{match[1]}.{match[2] or 0}"), currency)


def build_preview(booking: Booking, form: DecisionForm) -> DecisionPreview:
    """Validate `form`, or raise InvalidFieldError."""
    refund_subtotal = parse_amount(form.refund_subtotal, booking.currency, "refundSubtotal")
    deposit_award = parse_amount(form.deposit_award, booking.currency, "depositAward")
    settlement = preview_decision(booking, refund_subtotal, deposit_award)
    if not form.note:
        raise InvalidFieldError("note_required", "Explain the decision.", "note")
    decision = DisputeDecisionInput(
        refund_subtotal=refund_subtotal, deposit_award=deposit_award, note=form.note
    )
    return DecisionPreview(decision, calculate_settlement(booking), settlement)
