"""Image files on disk: `<directory>/<first two hex digits>/<id>.<size>.jpg`."""

import os
from collections.abc import Iterable
from enum import StrEnum
from pathlib import Path
from uuid import UUID

from roadstead.images.encoding import EncodedImage


class ImageSize(StrEnum):
    FULL = "full"
    CARD = "card"


def get_image_path(directory: Path, image_id: UUID, size: ImageSize = ImageSize.FULL) -> Path:
    return directory / image_id.hex[:2] / f"{image_id}.{size}.jpg"


def write_image_files(directory: Path, image_id: UUID, image: EncodedImage) -> None:
    """Write both sizes durably, or leave neither."""
    try:
        for size, content in ((ImageSize.FULL, image.full), (ImageSize.CARD, image.card)):
            path = get_image_path(directory, image_id, size)
            path.parent.mkdir(parents=True, exist_ok=True)
            with path.open("wb") as file:
                file.write(content)
                file.flush()
                os.fsync(file.fileno())
    except OSError:
        delete_image_files(directory, [image_id])
        raise


def delete_image_files(directory: Path, image_ids: Iterable[UUID]) -> None:
    for image_id in image_ids:
        for size in ImageSize:
            get_image_path(directory, image_id, size).unlink(missing_ok=True)


def list_image_ids(subdirectory: Path, modified_before: float) -> set[UUID]:
    """Return the ids of the files last written before the POSIX time `modified_before`."""
    return {
        UUID(path.name.partition(".")[0])
        for path in subdirectory.glob("*.jpg")
        if path.stat().st_mtime < modified_before
    }
