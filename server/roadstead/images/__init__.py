"""Image uploads, storage and access control."""
