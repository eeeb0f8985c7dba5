"""A first installation on an empty database, made with the `moftah` command as an operator does.

`python -m tests.support.installation ADMIN_EMAIL ADMIN_PASSWORD MAIL_PATH` prints the server's URL
and serves until standard input closes. The text of the latest mail is written to MAIL_PATH.
"""

import os
import subprocess
import sys
from contextlib import ExitStack
from email import message_from_bytes, policy
from pathlib import Path
from tempfile import TemporaryDirectory

import httpx
from aiosmtpd.controller import Controller

from tests.support.database import create_temporary_database
from tests.support.environment import build_environment
from tests.support.ports import find_free_port
from tests.support.settings import build_test_settings

COMMAND_PATH = Path(sys.executable).with_name("moftah")
# httpx doubles its delay from 0.5 s, so this waits for about a minute.
CONNECTION_RETRY_COUNT = 8


class MailWriter:
    def __init__(self, mail_path):
        self.mail_path = Path(mail_path)

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        message = message_from_bytes(envelope.content, policy=policy.default)
        self.mail_path.write_text(message.get_body("plain").get_content(), encoding="utf-8")
        return "250 OK"


def main(admin_email, admin_password, mail_path):
    with ExitStack() as stack:
        smtp = Controller(
            MailWriter(mail_path), "127.0.0.1", find_free_port(), server_hostname="test"
        )
        smtp.start()
        stack.callback(smtp.stop)

        port = find_free_port()
        url = f"http://127.0.0.1:{port}"
        settings = build_test_settings(
            database_url=stack.enter_context(create_temporary_database(is_migrated=False)),
            media_directory=stack.enter_context(TemporaryDirectory()),
            public_url=url,
            smtp_host=smtp.hostname,
            smtp_port=smtp.port,
            smtp_security="none",
        )
        environment = os.environ | build_environment(settings)
        environment["MOFTAH_ADMIN_PASSWORD"] = admin_password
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
