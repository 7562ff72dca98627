"""Double-blind reviews."""
