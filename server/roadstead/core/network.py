import asyncio
import socket

import httpx


class SystemNetwork:
    async def resolve_host(self, host: str) -> list[str]:
        records = await asyncio.get_running_loop().getaddrinfo(host, None, type=socket.SOCK_STREAM)
        return [str(socket_address[0]) for *_, socket_address in records]

    def create_transport(self) -> httpx.AsyncBaseTransport:
        return httpx.AsyncHTTPTransport()
