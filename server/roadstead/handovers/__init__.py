"""Check-in, check-out and damage records."""
