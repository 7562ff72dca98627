from dataclasses import dataclass

from roadstead.chat.frame_schemas import SendMessageFrame
from roadstead.chat.sending import send_message
from roadstead.models.listing import Listing
from roadstead.models.user import User
from tests.factories.listings import create_listing
from tests.factories.users import SignedInUser, create_user
from tests.support.sockets import build_send_frame


@dataclass
class ConversationFixture:
    id: str
    owner: SignedInUser
    renter: SignedInUser
    listing: Listing

    @property
    def url(self):
        return f"/conversations/{self.id}"


async def create_conversation(server, owner=None, renter=None, listing=None):
    owner = owner or await create_user(server, full_name="Marta Reyes")
    renter = renter or await create_user(server, full_name="Sofia Lopez")
    listing = listing or await create_listing(server, owner)
    response = await renter.client.post("/conversations", json={"listingId": str(listing.id)})
    return ConversationFixture(response.raise_for_status().json()["id"], owner, renter, listing)


async def create_message(server, conversation, sender, body="Hello", **fields):
    """Send a message without a socket, and return its row."""
    frame = SendMessageFrame.model_validate(build_send_frame(conversation.id, body, **fields))
    async with server.runtime.begin() as context:
        return await send_message(context, await context.session.get_one(User, sender.id), frame)
