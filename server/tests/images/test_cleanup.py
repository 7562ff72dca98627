import os
from uuid import UUID, uuid4

from sqlalchemy import select

from roadstead.images.encoding import EncodedImage
from roadstead.images.storage import get_image_path, write_image_files
from roadstead.models.image import Image
from tests.factories.images import create_image, create_images
from tests.factories.listings import create_listing
from tests.factories.users import create_user


def list_files(server):
    return list(server.runtime.settings.image_directory.rglob("*.jpg"))


def backdate_files(server):
    for path in list_files(server):
        os.utime(path, (0, 0))


async def test_unreferenced_upload_is_removed_after_a_day(server):
    await create_image(server, await create_user(server, licences=()), "listing")

    await server.advance_clock(hours=24)

    assert (await server.fetch_all(select(Image)), list_files(server)) == ([], [])


async def test_recent_upload_is_kept(server):
    await create_image(server, await create_user(server, licences=()), "listing")

    await server.advance_clock(hours=23)

    assert len(list_files(server)) == 2


async def test_licence_avatar_and_listing_photos_are_kept(server):
    user = await create_user(server)
    await user.client.patch(
        "/me", json={"avatarImageId": await create_image(server, user, "avatar")}
    )
    await create_listing(
        server, user, photo_ids=list(map(UUID, await create_images(server, user, "listing")))
    )
    backdate_files(server)

    await server.advance_clock(days=2)

    assert len(list_files(server)) == 12


async def test_old_file_without_a_row_is_removed(server):
    image_id, directory = uuid4(), server.runtime.settings.image_directory
    write_image_files(directory, image_id, EncodedImage(b"full", b"card", 1, 1))
    backdate_files(server)

    await server.run_jobs()

    assert not get_image_path(directory, image_id).exists()
