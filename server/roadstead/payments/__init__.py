"""Card operations through the payment gateway."""
