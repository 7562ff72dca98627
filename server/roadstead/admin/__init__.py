"""The back office: server-rendered pages under /admin, over the same services as the API."""
