"""Problem reports, answers and decisions."""
