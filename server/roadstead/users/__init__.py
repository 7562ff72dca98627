"""Profiles, licences, reputation and blocks."""
