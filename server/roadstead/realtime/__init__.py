"""Delivery of events to WebSocket clients across processes."""
