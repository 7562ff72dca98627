import struct
import zlib

import pytest

from tests.factories.images import build_image_bytes, post_image
from tests.factories.users import create_user


def build_png_declaring(width, height):
    content = build_image_bytes(image_format="PNG")
    header = b"IHDR" + struct.pack(">II", width, height) + content[24:29]
    return content[:12] + header + struct.pack(">I", zlib.crc32(header)) + content[33:]


REFUSED_FILES = {
    "text": (b"not a photo", 422, "unsupported_image"),
    "empty": (b"", 422, "unsupported_image"),
    "gif": (build_image_bytes(image_format="GIF"), 422, "unsupported_image"),
    "truncated": (build_image_bytes((800, 600))[:2000], 422, "damaged_image"),
    "900 megapixels": (build_png_declaring(30_000, 30_000), 422, "too_many_pixels"),
    "65 megapixels": (build_png_declaring(8_100, 8_100), 422, "too_many_pixels"),
    "25 MB": (bytes(25 * 1024 * 1024), 413, "too_large"),
    "20 MB and a byte": (bytes(20 * 1024 * 1024 + 1), 413, "too_large"),
}


@pytest.mark.parametrize("name", REFUSED_FILES)
async def test_bad_file_is_refused(server, name):
    content, expected_status, expected_code = REFUSED_FILES[name]
    user = await create_user(server, licences=())

    response = await post_image(user, content)

    assert (response.status_code, response.json()["code"]) == (expected_status, expected_code)


@pytest.mark.parametrize("name", REFUSED_FILES)
async def test_refused_upload_leaves_no_file(server, name):
    content, *_ = REFUSED_FILES[name]
    user = await create_user(server, licences=())

    await post_image(user, content)

    assert list(server.runtime.settings.image_directory.rglob("*.jpg")) == []


async def test_unwritable_directory_is_a_503(server):
    user = await create_user(server, licences=())
    server.runtime.settings.image_directory.write_text("a file where the directory belongs")

    assert (await post_image(user)).status_code == 503


@pytest.mark.parametrize("purpose", ["listing", "avatar"])
async def test_public_image_needs_no_session(server, purpose):
    url = (await post_image(await create_user(server), purpose=purpose)).json()["url"]

    response = await server.client.get(url, params={"size": "card"})

    assert (response.status_code, response.headers["Content-Type"]) == (200, "image/jpeg")


@pytest.mark.parametrize("purpose", ["licence", "chat", "inspection"])
async def test_private_image_goes_only_to_its_uploader(server, purpose):
    user, stranger = await create_user(server), await create_user(server)
    url = (await post_image(user, purpose=purpose)).json()["url"]

    responses = [await client.get(url) for client in (user.client, stranger.client, server.client)]

    assert [response.status_code for response in responses] == [200, 404, 401]
