import errno
from tempfile import SpooledTemporaryFile
from unittest.mock import Mock

import pytest

from tests.factories.images import build_image_bytes, post_image
from tests.factories.users import create_user


# The form parser moves a file of over 1 MB to disk, and the decoder moves a smaller one.
@pytest.mark.parametrize("padding_bytes", [0, 2_000_000])
async def test_full_temporary_directory_is_a_503(server, monkeypatch, padding_bytes):
    user = await create_user(server, licences=())
    error = OSError(errno.ENOSPC, "No space left on device")
    monkeypatch.setattr(SpooledTemporaryFile, "rollover", Mock(side_effect=error))

    response = await post_image(user, build_image_bytes() + bytes(padding_bytes))

    assert response.status_code == 503
