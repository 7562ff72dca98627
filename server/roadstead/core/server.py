import contextlib
import gc

import uvicorn
from starlette.types import ASGIApp

MAX_FRAME_BYTES = 65_536
SHUTDOWN_TIMEOUT_SECONDS = 20


def build_server_config(
    app: ASGIApp, host: str, port: int, *, date_header: bool = True
) -> uvicorn.Config:
    return uvicorn.Config(
        app,
        host=host,
        port=port,
        # The phone app corrects its clock by this header. False leaves writing it to `app`.
        date_header=date_header,
        log_level="warning",
        # The access log holds client addresses, search terms and calendar feed secrets.
        access_log=False,
        ws_max_size=MAX_FRAME_BYTES,
        # Compression keeps buffers of about 100 KB for each socket.
        ws_per_message_deflate=False,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
    )


def run_server(app: ASGIApp, host: str, port: int, *, date_header: bool = True) -> None:
    # A full collection of the objects made at import would stall every request for 100 ms.
    gc.freeze()
    with contextlib.suppress(KeyboardInterrupt):
        uvicorn.Server(build_server_config(app, host, port, date_header=date_header)).run()
