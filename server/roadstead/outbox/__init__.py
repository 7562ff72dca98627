"""Calls to outside services, committed with the change that causes them."""
