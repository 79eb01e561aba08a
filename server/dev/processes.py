"""Runs the production server on loopback, for tests and benchmarks that need real processes."""

import os
import socket
import subprocess
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Any

import httpx
from aiosmtpd.controller import Controller
from aiosmtpd.handlers import Sink
from tenacity import retry, stop_after_delay, wait_fixed
from websockets.sync.client import ClientConnection, connect

from dev.app import SESSION_SECRET
from rendita.events.schemas import EventSubscription, ReadyEvent

LOOPBACK = "127.0.0.1"
TIMEOUT_SECONDS = 60


@dataclass(frozen=True)
class ApiServer:
    url: str
    log_path: Path

    @property
    def events_url(self) -> str:
        return self.url.replace("http", "ws") + "/events"

    def create_client(self, token: str | None = None) -> httpx.Client:
        headers = {"Authorization": f"Bearer {token}"} if token else {}
        return httpx.Client(
            base_url=self.url, headers=headers, timeout=TIMEOUT_SECONDS, trust_env=False
        )

    @contextmanager
    def open_event_socket(self, token: str) -> Iterator[ClientConnection]:
        """Yield a socket that has received its `ready` event."""
        with connect(self.events_url, proxy=None, max_queue=None) as event_socket:
            event_socket.send(EventSubscription(token=token).model_dump_json())
            ReadyEvent.model_validate_json(event_socket.recv(TIMEOUT_SECONDS))
            yield event_socket


def find_free_port() -> int:
    with socket.create_server((LOOPBACK, 0)) as server:
        return int(server.getsockname()[1])


@contextmanager
def run_smtp_server(handler: object, **controller_options: Any) -> Iterator[str]:
    """Yield the URL of an SMTP server that passes its mail to an aiosmtpd `handler`."""
    controller = Controller(
        handler,
        hostname=LOOPBACK,
        port=find_free_port(),
        ready_timeout=TIMEOUT_SECONDS,
        **controller_options,
    )
    controller.start()
    try:
        yield f"smtp://{LOOPBACK}:{controller.port}"
    finally:
        controller.stop()


@contextmanager
def run_api_server(database_url: str, worker_count: int = 1) -> Iterator[ApiServer]:
    """Run `python -m rendita serve`, with an SMTP server that discards its mail."""
    port = find_free_port()
    command = f"-m rendita serve --port {port} --workers {worker_count}".split()
    with TemporaryDirectory() as directory, run_smtp_server(Sink()) as smtp_url:
        server = ApiServer(f"http://{LOOPBACK}:{port}", Path(directory) / "server.log")
        environment = os.environ | {
            "DATABASE_URL": database_url,
            "SESSION_SECRET": SESSION_SECRET,
            "PUBLIC_URL": server.url,
            "SMTP_URL": smtp_url,
            "MAIL_FROM": "Rendita <rendita@example.com>",
        }
        with (
            server.log_path.open("w") as log,
            subprocess.Popen(
                [sys.executable, *command], env=environment, stdout=log, stderr=log
            ) as process,
        ):
            try:
                wait_until_healthy(server)
                yield server
            finally:
                process.terminate()


@retry(stop=stop_after_delay(TIMEOUT_SECONDS), wait=wait_fixed(0.1), reraise=True)
def wait_until_healthy(server: ApiServer) -> None:
    with server.create_client() as client:
        client.get("/health").raise_for_status()
