"""The interfaces to everything outside the process except the database and the image directory."""

from dataclasses import dataclass
from typing import Protocol

import httpx

from roadstead.core.clock import Clock
from roadstead.core.payment_gateway import PaymentGateway


@dataclass(frozen=True)
class Mail:
    recipient: str
    subject: str
    text: str
    html: str


class MailSender(Protocol):
    async def send_mail(self, mail: Mail) -> None: ...


class SmsSender(Protocol):
    async def send_sms(self, phone: str, text: str) -> None:
        """Send `text` to the E.164 number `phone`."""


class PushSender(Protocol):
    async def send_push(self, token: str, title: str, body: str, link: str) -> None:
        """Push to the device with `token`. `link` is the roadstead:// URL that a tap opens."""


class Network(Protocol):
    """Name resolution and HTTP, for the calendar feeds that owners subscribe to."""

    async def resolve_host(self, host: str) -> list[str]:
        """Return the IP addresses of `host`, or raise OSError."""

    def create_transport(self) -> httpx.AsyncBaseTransport: ...


@dataclass(frozen=True)
class Adapters:
    clock: Clock
    gateway: PaymentGateway
    mail: MailSender
    sms: SmsSender | None
    push: PushSender | None
    network: Network
