from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from roadstead.chat.schemas import ChatMessage, SentMessage
from roadstead.core.schemas import ApiModel, Text
from roadstead.images.service import URL_PREFIX
from roadstead.realtime.schemas import ClientEvent, Frame

UUID_PATTERN = r"[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}"

ClientId = Annotated[str, Field(pattern=r"^[!-~]{1,100}$")]


class FrameHeader(ApiModel):
    type: str
    client_id: ClientId | None = None


class PingFrame(Frame):
    type: Literal["ping"] = "ping"


class PongFrame(Frame):
    type: Literal["pong"] = "pong"


class ErrorFrame(Frame):
    type: Literal["error"] = "error"
    client_id: str | None = Field(description="Null if the refused frame had no valid one.")
    code: str
    message: str
    is_retryable: bool = Field(description="Whether the same frame may succeed later.")


class SendMessageFrame(ApiModel):
    type: Literal["message.send"]
    client_id: ClientId
    conversation_id: UUID
    body: Text = ""
    image_url: str | None = Field(default=None, pattern=f"^{URL_PREFIX}{UUID_PATTERN}$")

    @model_validator(mode="after")
    def require_content(self) -> Self:
        if not self.body and not self.image_url:
            raise ValueError("Write a message or add a photo.")
        return self


class MessageAckFrame(Frame, SentMessage):
    type: Literal["message.ack"] = "message.ack"


class NewMessageFrame(Frame, ChatMessage):
    type: Literal["message.new"] = "message.new"


class SocketFrames(ApiModel):
    """The frames of the WebSocket, by the side that sends them."""

    client: SendMessageFrame | PingFrame
    server: MessageAckFrame | NewMessageFrame | ClientEvent | ErrorFrame | PongFrame
