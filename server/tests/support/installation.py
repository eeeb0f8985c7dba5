"""A first installation on an empty database, made with the `moftah` command as an operator does.

`python -m tests.support.installation ADMIN_EMAIL ADMIN_PASSWORD MAIL_PATH CONSOLE_DIRECTORY` prints
the server's URL and serves until standard input closes. The text of the latest mail is written to
MAIL_PATH.
"""

import subprocess
import sys
from contextlib import ExitStack
from pathlib import Path
from tempfile import TemporaryDirectory

import httpx

from tests.support.database import create_temporary_database
from tests.support.environment import build_environment
from tests.support.ports import reserve_port
from tests.support.processes import get_inherited_environment
from tests.support.settings import build_test_settings
from tests.support.smtp import run_smtp_server

COMMAND_PATH = Path(sys.executable).with_name("moftah")
# httpx doubles its delay from 0.5 s, so this waits for about a minute.
CONNECTION_RETRY_COUNT = 8


def main(admin_email, admin_password, mail_path, console_directory):
    def write_mail(message):
        Path(mail_path).write_text(message.get_body("plain").get_content(), encoding="utf-8")

    with ExitStack() as stack:
        smtp_server = stack.enter_context(run_smtp_server(on_message=write_mail))
        port = reserve_port()
        url = f"http://127.0.0.1:{port}"
        settings = build_test_settings(
            database_url=stack.enter_context(create_temporary_database(is_migrated=False)),
            media_directory=stack.enter_context(TemporaryDirectory()),
            public_url=url,
            **smtp_server.settings,
        )
        environment = get_inherited_environment() | build_environment(settings)
        environment["MOFTAH_ADMIN_PASSWORD"] = admin_password
        environment["MOFTAH_CONSOLE_DIRECTORY"] = console_directory
        options = {"env": environment, "stdin": subprocess.DEVNULL, "stdout": subprocess.DEVNULL}

        admin_options = [f"--email={admin_email}", "--full-name=Test Admin"]
        for arguments in (["migrate"], ["create-admin", *admin_options]):
            subprocess.run([COMMAND_PATH, *arguments], check=True, **options)
        for arguments in (["serve", f"--port={port}"], ["worker"]):
            process = subprocess.Popen(
                [COMMAND_PATH, *arguments], stderr=subprocess.DEVNULL, **options
            )
            stack.enter_context(process)
            stack.callback(process.terminate)

        with httpx.Client(transport=httpx.HTTPTransport(retries=CONNECTION_RETRY_COUNT)) as client:
            client.get(f"{url}/health", timeout=60).raise_for_status()
        print(url, flush=True)
        sys.stdin.read()


if __name__ == "__main__":
    main(*sys.argv[1:])
