import asyncio
from contextlib import suppress
from uuid import UUID

from fastapi import APIRouter, WebSocket, WebSocketDisconnect
from fastapi.security.utils import get_authorization_scheme_param

from roadstead.auth.dependencies import SessionUser
from roadstead.auth.sessions import authenticate_token
from roadstead.chat.frame_handling import answer_frame
from roadstead.chat.frame_schemas import SocketFrames
from roadstead.core.error_responses import build_error_response, build_failure_response
from roadstead.core.errors import ApiError
from roadstead.realtime.hub import CloseCode, SocketHub, Subscriber

LISTENER_TIMEOUT_SECONDS = 5
CLOSE_TIMEOUT_SECONDS = 5

router = APIRouter()


class UpgradeRequiredError(ApiError):
    status_code = 426


def get_bearer_token(websocket: WebSocket) -> str:
    scheme, token = get_authorization_scheme_param(websocket.headers.get("authorization"))
    return token if scheme.lower() == "bearer" else ""


async def authorize_handshake(hub: SocketHub, token: str) -> tuple[UUID, UUID]:
    """Return the user id and session id. The database connection is released before that."""
    async with hub.runtime.begin() as context:
        session = await authenticate_token(context, token)
    async with asyncio.timeout(LISTENER_TIMEOUT_SECONDS):
        await hub.is_listening.wait()
    return session.user.id, session.id


async def deny_handshake(websocket: WebSocket, error: Exception) -> None:
    if isinstance(error, ApiError):
        response = build_error_response(error)
    else:
        response = build_failure_response(error)
    with suppress(OSError):
        await websocket.send_denial_response(response)


async def answer_frames(websocket: WebSocket, hub: SocketHub, subscriber: Subscriber) -> None:
    """Handle one frame at a time, so that a client's messages are stored in the order sent."""
    token = get_bearer_token(websocket)
    while (message := await websocket.receive())["type"] == "websocket.receive":
        answer = await answer_frame(hub.runtime, subscriber.user_id, token, message.get("text"))
        subscriber.enqueue_frame(answer.model_dump_json())
        # Receiving a buffered frame does not yield, and the answers must get their turn.
        await asyncio.sleep(0)
    subscriber.close(CloseCode.NORMAL)


async def send_frames(websocket: WebSocket, subscriber: Subscriber) -> None:
    with suppress(WebSocketDisconnect):
        while True:
            await websocket.send_text(await subscriber.frames.get())


async def serve_subscriber(websocket: WebSocket, hub: SocketHub, subscriber: Subscriber) -> None:
    async with asyncio.TaskGroup() as tasks:
        receiver = tasks.create_task(answer_frames(websocket, hub, subscriber))
        sender = tasks.create_task(send_frames(websocket, subscriber))
        close_code = await subscriber.close_code
        receiver.cancel()
        sender.cancel()
    if close_code != CloseCode.NORMAL:
        # A client that has stopped reading cannot take the close frame either.
        with suppress(WebSocketDisconnect, TimeoutError):
            await asyncio.wait_for(websocket.close(close_code), CLOSE_TIMEOUT_SECONDS)


@router.websocket("/ws")
async def serve_socket(websocket: WebSocket) -> None:
    hub: SocketHub = websocket.app.state.socket_hub
    try:
        user_id, session_id = await authorize_handshake(hub, get_bearer_token(websocket))
    except Exception as error:
        await deny_handshake(websocket, error)
        return
    # Subscribing first leaves no gap between the events and the client's catch-up request.
    with hub.subscribe(user_id, session_id) as subscriber, suppress(OSError):
        await websocket.accept()
        await serve_subscriber(websocket, hub, subscriber)


@router.get("/ws", response_description="The frames that follow an upgrade.")
async def open_socket(_user: SessionUser) -> SocketFrames:
    """The WebSocket's handshake. OpenAPI omits WebSocket routes, so this one lists the frames."""
    raise UpgradeRequiredError("upgrade_required", "Connect to this address with a WebSocket.")
