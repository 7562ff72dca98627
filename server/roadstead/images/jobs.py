import asyncio
import time
from datetime import timedelta

from sqlalchemy import ColumnElement, and_, exists, func, select, text

from roadstead.core.context import Runtime
from roadstead.core.jobs import Job
from roadstead.images.service import delete_images
from roadstead.images.storage import delete_image_files, list_image_ids
from roadstead.models.base import Base
from roadstead.models.image import Image
from roadstead.models.listing import Listing
from roadstead.models.user import User

UNREFERENCED_IMAGE_LIFETIME = timedelta(hours=24)


def build_unreferenced_predicate() -> ColumnElement[bool]:
    """Read the foreign keys from the metadata, so that a new table's images are kept too."""
    listing_photos = select(func.unnest(Listing.photo_ids).label("image_id")).subquery()
    foreign_key_columns = [
        foreign_key.parent
        for table in Base.metadata.sorted_tables
        for foreign_key in table.foreign_keys
        if foreign_key.column.table.name == Image.__tablename__
    ]
    columns = [*foreign_key_columns, User.avatar_image_id, listing_photos.c.image_id]
    return and_(*(~exists().where(Image.id == column) for column in columns))


async def delete_unreferenced_images(runtime: Runtime) -> None:
    async with runtime.begin() as context:
        # The statement reads every image row.
        await context.session.execute(text("SET LOCAL statement_timeout = 0"))
        is_old = Image.created_at <= context.now - UNREFERENCED_IMAGE_LIFETIME
        await delete_images(context, is_old & build_unreferenced_predicate())


async def delete_files_without_rows(runtime: Runtime) -> None:
    """Files are written before their row commits, so a failed commit leaves them behind."""
    directory = runtime.settings.image_directory
    # File times come from the operating system, not from `Clock`.
    modified_before = time.time() - UNREFERENCED_IMAGE_LIFETIME.total_seconds()
    for subdirectory in directory.glob("[0-9a-f][0-9a-f]"):
        file_ids = await asyncio.to_thread(list_image_ids, subdirectory, modified_before)
        if not file_ids:
            continue
        async with runtime.begin() as context:
            statement = select(Image.id).where(Image.id.between(min(file_ids), max(file_ids)))
            row_ids = set(await context.session.scalars(statement))
        await asyncio.to_thread(delete_image_files, directory, file_ids - row_ids)


JOBS = [
    Job("delete_unreferenced_images", delete_unreferenced_images, period=timedelta(days=1)),
    Job("delete_image_files_without_rows", delete_files_without_rows, period=timedelta(days=1)),
]
