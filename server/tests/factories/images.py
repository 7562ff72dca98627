import io
from uuid import uuid4

from PIL import Image as PillowImage

from roadstead.images.encoding import EncodedImage
from roadstead.images.storage import write_image_files
from roadstead.models.image import Image


def build_image_bytes(size=(64, 48), image_format="JPEG", color="navy", mode="RGB", **options):
    file = io.BytesIO()
    PillowImage.new(mode, size, color).save(file, image_format, **options)
    return file.getvalue()


SMALL_JPEG = build_image_bytes()


async def post_image(user, content=SMALL_JPEG, purpose="listing"):
    files = {"file": ("photo.jpg", content, "image/jpeg")}
    return await user.client.post("/images", files=files, data={"purpose": purpose})


async def create_images(server, user, purpose, count=4):
    """Store uploads of `user` without encoding them, and return their ids as strings."""
    image_ids = [uuid4() for _ in range(count)]
    async with server.runtime.begin() as context:
        for image_id in image_ids:
            encoded = EncodedImage(SMALL_JPEG, SMALL_JPEG, 64, 48)
            write_image_files(context.settings.image_directory, image_id, encoded)
            context.session.add(
                Image(
                    id=image_id,
                    owner_id=user.id,
                    purpose=purpose,
                    width=64,
                    height=48,
                    created_at=context.now,
                )
            )
    return [str(image_id) for image_id in image_ids]


async def create_image(server, user, purpose):
    (image_id,) = await create_images(server, user, purpose, count=1)
    return image_id
