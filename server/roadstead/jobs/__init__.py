"""The scheduler that triggers every feature's jobs."""
