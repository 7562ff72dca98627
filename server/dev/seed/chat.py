from dataclasses import dataclass
from datetime import timedelta
from pathlib import Path
from uuid import UUID, uuid4

from dev.seed.context import SeedContext
from dev.seed.images import PHOTOS_DIRECTORY, add_image
from roadstead.chat.frame_schemas import SendMessageFrame
from roadstead.chat.sending import send_message
from roadstead.chat.service import mark_messages_read, open_listing_conversation, set_archived
from roadstead.core.context import Context
from roadstead.images.service import build_image_url
from roadstead.models.conversation import Conversation
from roadstead.models.image import ImagePurpose
from roadstead.models.user import User

REPLY_DELAY = timedelta(minutes=3)


@dataclass(frozen=True)
class Script:
    listing: str
    age: timedelta
    # Each is a sender and a text or photo. The renter sends the first.
    messages: list[tuple[str, str | Path]]
    is_last_message_read: bool = True
    is_archived_by_renter: bool = False


SCRIPTS = [
    Script(
        "teal-camper-van",
        timedelta(days=9),
        [
            ("sofia", "Hi Petra, does the camper come with a stove and bedding?"),
            ("petra", "Both, and a cool box too. You only need to bring towels."),
            ("sofia", "Thank you!"),
        ],
    ),
    Script(
        "orange-pickup",
        timedelta(days=6),
        [
            ("sofia", "Would a sofa fit in the back? It is 210 cm long."),
            ("andre", "With the tailgate down, yes. I’ll leave the straps in."),
        ],
        is_last_message_read=False,
        is_archived_by_renter=True,
    ),
    Script("navy-sailboat", timedelta(days=3), [("sofia", "Is bed linen included?")], False),
    Script(
        "aqua-centre-console",
        timedelta(days=2),
        [
            ("ravi", "Is there a fish finder on board?"),
            ("daniel", "Yes, and four rod holders. The tank is full at handover."),
            ("ravi", "Perfect, I’ll check dates with my brother."),
        ],
    ),
    Script(
        "silver-sedan",
        timedelta(days=1),
        [
            ("sofia", "Hi Daniel, is there room for two large suitcases?"),
            ("daniel", "Easily, with space left for hand luggage."),
        ],
    ),
    Script(
        "white-suv",
        timedelta(hours=3),
        [
            ("jonas", "Hello! We are travelling with a toddler."),
            ("jonas", "Could you lend us a child seat?"),
        ],
        is_last_message_read=False,
    ),
    Script(
        "white-catamaran",
        timedelta(minutes=40),
        [
            ("sofia", "Hi Marta! Is it fine for six adults and two children?"),
            ("marta", "Of course. We carry life jackets in every size."),
            ("marta", PHOTOS_DIRECTORY / "white-catamaran" / "2.jpg"),
            ("sofia", "Great, call me on 305-555-0111"),
            ("sofia", "Could we stop for a swim?"),
            ("marta", "Yes, we can stop at the sandbar."),
        ],
        is_last_message_read=False,
    ),
]


def build_frame(
    context: Context, conversation_id: UUID, sender: User, content: str | Path
) -> SendMessageFrame:
    body, image_url = "", None
    if isinstance(content, Path):
        image_id = add_image(context, sender.id, ImagePurpose.CHAT, content.read_bytes())
        image_url = build_image_url(image_id)
    else:
        body = content
    return SendMessageFrame(
        type="message.send",
        client_id=str(uuid4()),
        conversation_id=conversation_id,
        body=body,
        image_url=image_url,
    )


async def play_script(seed: SeedContext, script: Script) -> None:
    seed.clock.set_time(seed.started_at - script.age)
    async with seed.runtime.begin() as context:
        renter = await context.session.get_one(User, seed.user_ids[script.messages[0][0]])
        listing_id = seed.listing_ids[script.listing]
        conversation_id = await open_listing_conversation(context, renter, listing_id)
        await set_archived(context, renter, conversation_id, script.is_archived_by_renter)
    for name, content in script.messages:
        async with seed.runtime.begin() as context:
            sender = await context.session.get_one(User, seed.user_ids[name])
            frame = build_frame(context, conversation_id, sender, content)
            message = await send_message(context, sender, frame)
            await mark_messages_read(context, sender, conversation_id, message.sequence)
        seed.clock.advance(REPLY_DELAY)
    if script.is_last_message_read:
        async with seed.runtime.begin() as context:
            conversation = await context.session.get_one(Conversation, conversation_id)
            reader = await context.session.get_one(User, conversation.get_other_user_id(sender.id))
            await mark_messages_read(context, reader, conversation_id, message.sequence)


async def seed_chat(seed: SeedContext) -> None:
    for script in SCRIPTS:
        await play_script(seed, script)
