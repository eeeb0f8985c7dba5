"""`moftah serve` and `moftah worker` as subprocesses of a test."""

import os
import signal
import socket
import subprocess
import sys
from contextlib import asynccontextmanager, contextmanager
from pathlib import Path
from tempfile import NamedTemporaryFile

import httpx
import websockets

from tests.support.environment import build_environment
from tests.support.ports import reserve_port
from tests.support.waiting import TIMEOUT_SECONDS, wait_until

# Distinguishes the pooled connections of a subprocess from those of the test.
SUBPROCESS_APPLICATION_NAME = "moftah-subprocess"


class CommandProcess:
    def __init__(self, process, log_path):
        self.process = process
        self.log_path = log_path

    def read_log(self):
        return self.log_path.read_text(errors="replace")

    async def wait_for_log(self, text):
        async def contains_text():
            return text in self.read_log()

        await wait_until(contains_text)

    def kill_process_group(self):
        """End the process and its children at once, as a crash of their machine would."""
        if self.process.poll() is None:
            os.killpg(self.process.pid, signal.SIGKILL)
            self.process.wait()


class ServerProcess(CommandProcess):
    def __init__(self, command, port):
        super().__init__(command.process, command.log_path)
        self.port = port
        self.url = f"http://127.0.0.1:{port}"
        # Without keep-alive, no request races with the server's closing of an idle connection.
        self.transport = httpx.AsyncHTTPTransport(limits=httpx.Limits(max_keepalive_connections=0))

    def build_client(self, signed_in_client=None):
        """Return a client of this process, with the session of signed_in_client if given."""
        client = httpx.AsyncClient(
            base_url=self.url, transport=self.transport, timeout=TIMEOUT_SECONDS
        )
        if signed_in_client:
            client.headers, client.cookies = signed_in_client.headers, signed_in_client.cookies
        return client

    def connect_socket(self):
        url = f"ws://127.0.0.1:{self.port}/ws"
        return websockets.connect(url, proxy=None, open_timeout=TIMEOUT_SECONDS)

    async def is_listening(self):
        assert self.process.poll() is None, self.read_log()
        with socket.socket() as probe:
            return probe.connect_ex(("127.0.0.1", self.port)) == 0


def get_inherited_environment():
    """Omit the developer's own settings, which can name a real push gateway or SMTP account."""
    return {name: value for name, value in os.environ.items() if not name.startswith("MOFTAH_")}


@contextmanager
def run_command_process(settings, arguments, variables):
    environment = build_environment(settings) | {"PGAPPNAME": SUBPROCESS_APPLICATION_NAME}
    with NamedTemporaryFile() as log_file:
        process = subprocess.Popen(
            [sys.executable, "-m", "moftah", *arguments],
            env=get_inherited_environment() | environment | variables,
            stdout=log_file,
            stderr=log_file,
            process_group=0,
        )
        command = CommandProcess(process, Path(log_file.name))
        try:
            yield command
        finally:
            command.kill_process_group()
            # pytest shows this output if the test fails.
            sys.stderr.write(command.read_log())


def run_worker_process(settings, **variables):
    """Keyword arguments are additional environment variables."""
    return run_command_process(settings, ["worker"], variables)


@asynccontextmanager
async def run_server_process(settings, **variables):
    """Keyword arguments are additional environment variables."""
    port = reserve_port()
    with run_command_process(settings, ["serve", f"--port={port}"], variables) as command:
        server = ServerProcess(command, port)
        await wait_until(server.is_listening)
        yield server
