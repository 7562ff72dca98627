"""Real sockets against the app, served by uvicorn on a loopback port."""

import asyncio
import json
import socket
from contextlib import AsyncExitStack, asynccontextmanager
from uuid import uuid4

import uvicorn
from websockets.asyncio.client import connect

from roadstead.chat.history import load_message_frames
from roadstead.realtime.hub import SocketHub
from roadstead.realtime.listener import listen_for_events

RECEIVE_TIMEOUT_SECONDS = 20


def build_send_frame(conversation_id, body="Hello", **fields):
    return {
        "type": "message.send",
        "clientId": str(uuid4()),
        "conversationId": str(conversation_id),
        "body": body,
        **fields,
    }


class SocketClient:
    def __init__(self, connection):
        self.connection = connection
        self.skipped_frames = []

    async def receive_frame(self, *frame_types):
        """Return the oldest frame of one of `frame_types`, and keep the others for later calls."""
        async with asyncio.timeout(RECEIVE_TIMEOUT_SECONDS):
            while True:
                for frame in self.skipped_frames:
                    if frame["type"] in frame_types:
                        self.skipped_frames.remove(frame)
                        return frame
                self.skipped_frames.append(json.loads(await self.connection.recv()))

    async def send_frame(self, frame):
        """Send `frame`, and return the ack or error frame that answers it."""
        await self.connection.send(json.dumps(frame))
        return await self.receive_frame("message.ack", "error")

    async def send_message(self, conversation_id, body="Hello", **fields):
        return await self.send_frame(build_send_frame(conversation_id, body, **fields))

    async def get_close_code(self):
        async with asyncio.timeout(RECEIVE_TIMEOUT_SECONDS):
            await self.connection.wait_closed()
        return self.connection.close_code


async def open_socket(port, token, **options):
    headers = {"Authorization": f"Bearer {token}"} if token else {}
    url = f"ws://127.0.0.1:{port}/ws"
    return SocketClient(await connect(url, additional_headers=headers, proxy=None, **options))


class SocketServer:
    def __init__(self, hub, port, exit_stack):
        self.hub = hub
        self.port = port
        self.exit_stack = exit_stack

    async def connect(self, user, **options):
        """Open a socket that lasts until the test ends. Without `user`, it has no token."""
        client = await open_socket(self.port, user and user.token, **options)
        self.exit_stack.callback(client.connection.transport.abort)
        return client


@asynccontextmanager
async def serve_sockets(server):
    hub = server.app.state.socket_hub = SocketHub(server.runtime, load_message_frames)
    listening_socket = socket.create_server(("127.0.0.1", 0))
    http_server = uvicorn.Server(uvicorn.Config(server.app, lifespan="off", log_config=None))
    async with listen_for_events(hub):
        serving = asyncio.create_task(http_server.serve([listening_socket]))
        try:
            async with AsyncExitStack() as exit_stack:
                yield SocketServer(hub, listening_socket.getsockname()[1], exit_stack)
        finally:
            http_server.should_exit = True
            await serving
