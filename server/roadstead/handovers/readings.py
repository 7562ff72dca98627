"""The odometer of a vehicle and the engine hours of a boat."""

from roadstead.core.errors import InvalidFieldError
from roadstead.handovers.schemas import HandoverInput, MeterUsage
from roadstead.models.inspection import Inspection, MeterUnit
from roadstead.models.listing import ListingKind

METER_UNITS = {
    ListingKind.VEHICLE: [MeterUnit.KILOMETRES, MeterUnit.MILES],
    ListingKind.BOAT: [MeterUnit.ENGINE_HOURS],
}


def list_meter_units(kind: ListingKind, check_in: Inspection | None) -> list[MeterUnit]:
    """A check-out keeps the unit of the check-in, so that the two readings can be subtracted."""
    return [check_in.meter_unit] if check_in and check_in.meter_unit else METER_UNITS[kind]


def validate_meter_reading(
    kind: ListingKind, handover: HandoverInput, check_in: Inspection | None
) -> MeterUnit | None:
    """Return the unit of `handover.meter_reading`, or None without a reading."""
    if handover.meter_reading is None:
        return None
    units = list_meter_units(kind, check_in)
    unit = handover.meter_unit or units[0]
    if unit not in units:
        message = f"Enter this reading in {' or '.join(units)}."
        raise InvalidFieldError("invalid_meter_unit", message, "meterUnit")
    if check_in and check_in.meter_reading and handover.meter_reading < check_in.meter_reading:
        message = (
            f"The reading at check-in was {check_in.meter_reading:,.10g} {unit}. "
            "Enter at least that, or leave this empty."
        )
        raise InvalidFieldError("meter_reading_decreased", message, "meterReading")
    return unit


def calculate_usage(check_in: Inspection | None, check_out: Inspection | None) -> MeterUsage | None:
    if check_in is None or check_in.meter_reading is None or check_in.meter_unit is None:
        return None
    if check_out is None or check_out.meter_reading is None:
        return None
    amount = round(check_out.meter_reading - check_in.meter_reading, 1)
    return MeterUsage(amount=amount, unit=check_in.meter_unit)
