"""The super owner rule and its daily job."""
