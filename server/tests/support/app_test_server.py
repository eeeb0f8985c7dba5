"""The real server on a temporary database, for the app's tests.

`python -m tests.support.app_test_server` prints its URL and serves until standard input closes.
Routes under /test let a test empty the database and call the functions in tests/factories.
"""

import logging
import socket
import sys
from importlib import import_module
from tempfile import TemporaryDirectory
from threading import Thread
from typing import Any

import uvicorn
from fastapi import APIRouter, Request
from fastapi.encoders import jsonable_encoder
from pydantic.alias_generators import to_snake

from moftah.app import create_app
from moftah.core.dependencies import DatabaseSession
from moftah.core.jobs import JobContext
from moftah.core.logging import configure_logging
from moftah.core.models import Entity
from moftah.worker import list_jobs
from tests.support.database import create_temporary_database, delete_all_rows
from tests.support.settings import build_test_settings
from tests.support.smtp import run_smtp_server

router = APIRouter(prefix="/test")


@router.post("/reset")
async def reset_state(request: Request):
    await delete_all_rows(request.app.state.session_factory)
    request.app.state.smtp_server.messages.clear()


@router.post("/factories/{module_name}/{function_name}")
async def call_factory(
    module_name: str, function_name: str, arguments: dict[str, Any], session: DatabaseSession
):
    factory = getattr(import_module(f"tests.factories.{module_name}"), function_name)
    keyword_arguments = {
        to_snake(name).replace("_m_2", "_m2"): value for name, value in arguments.items()
    }
    result = await factory(session, **keyword_arguments)
    return {"id": result.id} if isinstance(result, Entity) else jsonable_encoder(result)


@router.post("/jobs/{job_name}")
async def run_job(job_name: str, request: Request):
    jobs_by_name = {job.run.__name__: job for job in list_jobs()}
    state = request.app.state
    await jobs_by_name[job_name].run(JobContext(state.settings, state.session_factory))


@router.post("/mail")
async def list_mail(request: Request):
    return [
        {
            "recipient": message["To"],
            "subject": message["Subject"],
            "text": message.get_body("plain").get_content(),
        }
        for message in request.app.state.smtp_server.messages
    ]


def stop_when_stdin_closes(server):
    sys.stdin.read()
    server.should_exit = True


def main():
    configure_logging(logging.WARNING)
    with (
        create_temporary_database() as database_url,
        TemporaryDirectory() as media_directory,
        run_smtp_server() as smtp_server,
        socket.create_server(("127.0.0.1", 0)) as listener,
    ):
        url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        settings = build_test_settings(
            database_url=database_url,
            media_directory=media_directory,
            public_url=url,
            **smtp_server.settings,
        )
        app = create_app(settings)
        app.state.smtp_server = smtp_server
        app.include_router(router)
        config = uvicorn.Config(
            app,
            log_level="warning",
            ws="websockets-sansio",
            timeout_graceful_shutdown=2,
            timeout_keep_alive=600,
        )
        server = uvicorn.Server(config)
        Thread(target=stop_when_stdin_closes, args=[server], daemon=True).start()
        print(url, flush=True)
        server.run(sockets=[listener])


if __name__ == "__main__":
    main()
