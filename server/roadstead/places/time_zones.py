from tzfpy import get_tz


def find_time_zone(lat: float, lng: float) -> str:
    """Return the IANA time zone of a point. The open sea has nautical zones such as Etc/GMT+3."""
    return get_tz(lng, lat) or "UTC"
