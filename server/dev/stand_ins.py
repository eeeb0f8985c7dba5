"""Local replacements for the servers that production calls."""

from collections.abc import Iterator
from contextlib import contextmanager
from threading import Thread
from time import sleep

import uvicorn
from starlette.applications import Starlette
from starlette.routing import Mount
from starlette.staticfiles import StaticFiles
from starlette.types import ASGIApp

from dev.inbox import run_smtp_inbox
from dev.settings import INBOX_PORT, LOOPBACK_HOST, SHEET_DIRECTORY, SHEET_HOST_PORT


@contextmanager
def serve_in_thread(app: ASGIApp, *, port: int) -> Iterator[None]:
    config = uvicorn.Config(app, host=LOOPBACK_HOST, port=port, log_config=None, lifespan="off")
    server = uvicorn.Server(config)
    thread = Thread(target=server.run, daemon=True)
    thread.start()
    while not server.started:
        if not thread.is_alive():
            raise RuntimeError(f"cannot listen on port={port}")
        sleep(0.01)
    try:
        yield
    finally:
        server.should_exit = True
        thread.join()


@contextmanager
def run_stand_ins() -> Iterator[None]:
    SHEET_DIRECTORY.mkdir(parents=True, exist_ok=True)
    sheet_host = Starlette(routes=[Mount("/", StaticFiles(directory=SHEET_DIRECTORY))])
    with (
        serve_in_thread(sheet_host, port=SHEET_HOST_PORT),
        run_smtp_inbox() as inbox_page,
        serve_in_thread(inbox_page, port=INBOX_PORT),
    ):
        yield
