"""Data export, account deletion and abuse reports."""
