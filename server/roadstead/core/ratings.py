def calculate_average_rating(rating_sum: int, rating_count: int) -> float | None:
    """Return the average as the API shows it, to two decimals, or None without reviews."""
    return round(rating_sum / rating_count, 2) if rating_count else None
