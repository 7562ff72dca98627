"""Runs and maintains the server. The maintenance commands need only DATABASE_URL."""

import argparse
import asyncio
import json
from collections.abc import Awaitable, Callable
from functools import partial
from pathlib import Path

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from roadstead.app import build_api
from roadstead.auth.addresses import normalize_email
from roadstead.core.clock import SystemClock
from roadstead.core.database import create_engine
from roadstead.core.server import run_server
from roadstead.core.settings import DatabaseSettings, load_settings
from roadstead.main import create_production_app
from roadstead.models.user import User
from roadstead.places.gazetteer import import_gazetteer

OPENAPI_PATH = Path(__file__).parents[1] / "openapi.json"


async def create_admin(session: AsyncSession, email: str) -> None:
    await session.execute(
        insert(User)
        .values(email=email, is_admin=True, created_at=SystemClock().get_current_time())
        .on_conflict_do_update(index_elements=[User.email], set_={"is_admin": True})
    )


async def run_in_transaction(command: Callable[[AsyncSession], Awaitable[object]]) -> None:
    settings = load_settings(DatabaseSettings)
    settings.database_statement_timeout_seconds = 0
    engine = create_engine(settings)
    async with AsyncSession(engine) as session, session.begin():
        await command(session)
    await engine.dispose()


def export_openapi() -> None:
    OPENAPI_PATH.write_text(json.dumps(build_api().openapi(), indent=2) + "\n")


def main() -> None:
    parser = argparse.ArgumentParser(prog="roadstead", description=__doc__)
    commands = parser.add_subparsers(dest="command", required=True)
    admin_parser = commands.add_parser("create-admin", help="let an account use the back office")
    admin_parser.add_argument("email", type=normalize_email)
    serve_parser = commands.add_parser("serve", help="run one API process")
    serve_parser.add_argument("--host", default="127.0.0.1")
    serve_parser.add_argument("--port", type=int, default=8000)
    commands.add_parser("import-gazetteer", help="load or replace the places that search knows")
    commands.add_parser("export-openapi", help="write openapi.json")
    arguments = parser.parse_args()

    match arguments.command:
        case "serve":
            run_server(create_production_app(), arguments.host, arguments.port)
        case "create-admin":
            asyncio.run(run_in_transaction(partial(create_admin, email=arguments.email)))
            print(f"{arguments.email} can sign in at /admin.")
        case "import-gazetteer":
            asyncio.run(run_in_transaction(import_gazetteer))
        case "export-openapi":
            export_openapi()
