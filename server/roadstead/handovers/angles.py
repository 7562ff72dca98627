"""What a handover asks for, by the kind of listing."""

from roadstead.core.errors import InvalidFieldError
from roadstead.models.inspection import PhotoAngle
from roadstead.models.listing import ListingKind

GUIDED_ANGLES = {
    ListingKind.VEHICLE: [
        PhotoAngle.FRONT,
        PhotoAngle.LEFT,
        PhotoAngle.REAR,
        PhotoAngle.RIGHT,
        PhotoAngle.INTERIOR,
        PhotoAngle.DASHBOARD,
    ],
    ListingKind.BOAT: [
        PhotoAngle.BOW,
        PhotoAngle.PORT,
        PhotoAngle.STERN,
        PhotoAngle.STARBOARD,
        PhotoAngle.DECK,
        PhotoAngle.HELM,
    ],
}


def require_angles_of_kind(kind: ListingKind, angles: list[PhotoAngle], field: str) -> None:
    if not set(angles) <= {*GUIDED_ANGLES[kind], PhotoAngle.OTHER}:
        raise InvalidFieldError("invalid_angle", f"Choose a side that a {kind} has.", field)


def resolve_angles(
    kind: ListingKind, photo_count: int, angles: list[PhotoAngle] | None
) -> list[PhotoAngle]:
    """Return an angle for each photo: the given `angles`, or else the guided ones in order."""
    if angles is None:
        return (GUIDED_ANGLES[kind] + [PhotoAngle.OTHER] * photo_count)[:photo_count]
    if len(angles) != photo_count:
        raise InvalidFieldError("invalid_angle", "Choose one side for each photo.", "angles")
    require_angles_of_kind(kind, angles, "angles")
    return angles
