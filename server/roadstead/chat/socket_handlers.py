from roadstead.chat.history import build_chat_message, load_message_frames
from roadstead.chat.schemas import MessageAckFrame, SendMessageFrame
from roadstead.chat.sending import send_message
from roadstead.core.context import Context
from roadstead.models.user import User
from roadstead.realtime.hub import SocketHandlers


async def handle_send_frame(context: Context, sender: User, payload: object) -> MessageAckFrame:
    message = await send_message(context, sender, SendMessageFrame.model_validate(payload))
    return MessageAckFrame.model_validate(build_chat_message(message))


SOCKET_HANDLERS = SocketHandlers({"message.send": handle_send_frame}, load_message_frames)
