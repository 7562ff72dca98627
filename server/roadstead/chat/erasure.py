from uuid import UUID

from sqlalchemy import update

from roadstead.core.context import Context
from roadstead.models.conversation import Message


async def erase_messages(context: Context, sender_id: UUID) -> None:
    """Erase the text and detach the images. The rows stay, so sequence numbers keep no gaps."""
    await context.session.execute(
        update(Message)
        .where(Message.sender_id == sender_id)
        .values(body="", is_masked=False, image_id=None)
    )
