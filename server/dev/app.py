"""The dev entry: the product's app with stand-in adapters and the /dev routes."""

import os
from pathlib import Path

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from pydantic import SecretStr

from dev.admin_routes import router as admin_router
from dev.clock import MovableClock
from dev.database import SERVER_DIRECTORY, get_database_name, get_database_url
from dev.date_header import DateHeaderMiddleware
from dev.gateway import StandInGateway
from dev.gateway_routes import router as gateway_router
from dev.messages import RecordingSender
from dev.network import StandInNetwork
from dev.network import router as network_router
from dev.router import create_dev_router
from dev.socket_protocol import BearerSubprotocolMiddleware
from roadstead.app import create_app
from roadstead.core.adapters import Adapters
from roadstead.core.clock import SystemClock
from roadstead.core.settings import Settings

DEV_SECRET_KEY = SecretStr("development-only-key-that-protects-nothing")
API_HOST = os.environ.get("API_HOST", "127.0.0.1")
API_PORT = int(os.environ.get("API_PORT", "8000"))
# The preview runs on another port. Other sites must not reach /dev from a developer's browser.
PREVIEW_ORIGINS = r"http://(localhost|127\.0\.0\.1)(:\d+)?"


def get_state_directory(database_url: str) -> Path:
    """Return where the images, gateway record and clock offset of one database are kept."""
    return SERVER_DIRECTORY / "var" / get_database_name(database_url)


def build_dev_settings() -> Settings:
    database_url = get_database_url()
    return Settings(
        database_url=database_url,
        secret_key=DEV_SECRET_KEY,
        public_url=os.environ.get("PUBLIC_URL", f"http://localhost:{API_PORT}"),
        image_directory=get_state_directory(database_url) / "images",
    )


def create_dev_clock(settings: Settings) -> MovableClock:
    state_directory = get_state_directory(settings.database_url)
    state_directory.mkdir(parents=True, exist_ok=True)
    return MovableClock(SystemClock(), state_directory / "clock-offset.txt")


def create_dev_adapters(
    settings: Settings, clock: MovableClock, sender: RecordingSender
) -> Adapters:
    gateway_path = get_state_directory(settings.database_url) / "gateway.sqlite3"
    gateway = StandInGateway(clock, str(gateway_path), settings.public_url)
    return Adapters(
        clock=clock, gateway=gateway, mail=sender, sms=sender, push=sender, network=StandInNetwork()
    )


def create_dev_app() -> FastAPI:
    settings = build_dev_settings()
    clock = create_dev_clock(settings)
    sender = RecordingSender(print_codes=True)
    app = create_app(settings, create_dev_adapters(settings, clock, sender))
    app.include_router(create_dev_router(clock, sender))
    app.include_router(admin_router)
    app.include_router(gateway_router)
    app.include_router(network_router)
    app.add_middleware(BearerSubprotocolMiddleware)
    app.add_middleware(DateHeaderMiddleware, clock=clock)
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=PREVIEW_ORIGINS,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Content-Disposition", "Date", "Retry-After"],
    )
    return app
