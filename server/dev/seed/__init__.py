"""Sample data, created through the real services."""
