"""The platform's fees. Each is rounded half up, once, on the subtotal."""

from roadstead.core.money import calculate_percentage

SERVICE_FEE_PERCENT = 10
OWNER_FEE_PERCENT = 15


def calculate_service_fee(subtotal: int) -> int:
    """Return the fee that the renter pays on top of `subtotal`."""
    return calculate_percentage(subtotal, SERVICE_FEE_PERCENT)


def calculate_owner_fee(subtotal: int) -> int:
    """Return the fee that is deducted from the owner's `subtotal`."""
    return calculate_percentage(subtotal, OWNER_FEE_PERCENT)


def calculate_owner_earning(subtotal: int) -> int:
    return subtotal - calculate_owner_fee(subtotal)
