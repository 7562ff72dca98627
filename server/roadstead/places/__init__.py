"""The gazetteer: place search, time zones and currencies."""
