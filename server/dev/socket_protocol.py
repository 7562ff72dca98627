from starlette.types import ASGIApp, Message, Receive, Scope, Send

BEARER_SUBPROTOCOL = "bearer"


class BearerSubprotocolMiddleware:
    """Turns the subprotocols `["bearer", token]` into the header that a browser cannot set."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        subprotocols = scope.get("subprotocols", [])
        if len(subprotocols) != 2 or subprotocols[0] != BEARER_SUBPROTOCOL:
            await self.app(scope, receive, send)
            return

        async def send_with_subprotocol(message: Message) -> None:
            # A browser drops the connection unless the server selects one of its subprotocols.
            if message["type"] == "websocket.accept":
                message = {**message, "subprotocol": BEARER_SUBPROTOCOL}
            await send(message)

        header = (b"authorization", f"Bearer {subprotocols[1]}".encode())
        scope = {**scope, "headers": [*scope["headers"], header]}
        await self.app(scope, receive, send_with_subprotocol)
