"""`tallyport serve` as a child process of the test, with a signed-in owner."""

import os
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator, Sequence
from contextlib import closing, contextmanager, suppress
from dataclasses import dataclass
from pathlib import Path
from typing import IO, Any

import httpx

from dev.seed.accounts import create_organization, sign_in_user
from tallyport.migrations.upgrade import upgrade_database
from tallyport.models.accounts import Tier
from tallyport.services import Services, create_production_adapters
from tallyport.settings.mail import SmtpSettings
from tallyport.settings.server import Settings

TIMEOUT_SECONDS = 120
_HOST = "127.0.0.1"
_EMAIL = "owner@tallyport.test"


def wait_until(is_ready: Callable[[], object]) -> None:
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not is_ready():
        if time.monotonic() > deadline:
            raise TimeoutError(f"condition is false after {TIMEOUT_SECONDS} seconds")
        time.sleep(0.1)


@dataclass(frozen=True)
class ServerProcess:
    process_id: int
    client: httpx.Client

    def is_healthy(self) -> bool:
        with suppress(httpx.ConnectError):
            return self.client.get("/health").is_success
        return False

    def find_worker_process_id(self) -> int | None:
        """Return the child that runs jobs. The other one is multiprocessing's resource tracker."""
        for path in Path(f"/proc/{self.process_id}/task").glob("*"):
            # A thread or a child can exit between the listing and the read.
            with suppress(FileNotFoundError, ProcessLookupError):
                for child_id in (path / "children").read_text().split():
                    if "spawn_main" in Path(f"/proc/{child_id}/cmdline").read_text():
                        return int(child_id)
        return None

    def import_report(self, file: bytes | IO[bytes], **fields: str) -> dict[str, Any]:
        response = self.client.post("/imports/reports", files={"file": file}, data=fields)
        path = f"/imports/{response.raise_for_status().json()['id']}"
        wait_until(lambda: self.client.get(path).json()["status"] in ("succeeded", "failed"))
        return self.client.get(path).json()


@contextmanager
def run_server_process(
    data_directory: Path,
    command: Sequence[str | Path] = (sys.executable, "-m", "tallyport"),
    extra_environment: dict[str, str] | None = None,
) -> Iterator[ServerProcess]:
    with socket.create_server((_HOST, 0)) as listener:
        port = listener.getsockname()[1]
    settings = Settings(
        session_secret="s" * 32,
        encryption_key="e" * 32,
        public_url=f"http://{_HOST}:{port}",
        data_directory=data_directory,
        database_url=None,
        smtp=SmtpSettings(host=_HOST, sender="mail@tallyport.test"),
    )
    headers = {"Authorization": f"Bearer {_create_owner_token(settings)}"}
    environment = _build_environment(settings) | (extra_environment or {})
    with (
        subprocess.Popen([*command, "serve", "--port", str(port)], env=environment) as process,
        httpx.Client(
            base_url=settings.public_url,
            headers=headers,
            # A reused connection would race with the server's keep-alive timeout.
            limits=httpx.Limits(max_keepalive_connections=0),
            timeout=TIMEOUT_SECONDS,
            trust_env=False,
        ) as client,
    ):
        try:
            server = ServerProcess(process.pid, client)
            wait_until(server.is_healthy)
            yield server
        finally:
            _stop_process(process)


def _stop_process(process: subprocess.Popen[bytes]) -> None:
    """Kill a server that outlasts SIGTERM, and raise `TimeoutExpired`. Its worker exits with it."""
    process.terminate()
    try:
        process.wait(TIMEOUT_SECONDS)
    finally:
        process.kill()


def _create_owner_token(settings: Settings) -> str:
    services = Services(settings, create_production_adapters(settings))
    with closing(services.database):
        upgrade_database(services.database)
        create_organization(services, _EMAIL, "Store", Tier.ALL_INCLUSIVE)
        return sign_in_user(services, _EMAIL)[1]


def _build_environment(settings: Settings) -> dict[str, str]:
    return {
        "PATH": os.environ["PATH"],
        "SESSION_SECRET": settings.session_secret.get_secret_value(),
        "ENCRYPTION_KEY": settings.encryption_key.get_secret_value(),
        "PUBLIC_URL": settings.public_url,
        "SMTP_HOST": settings.smtp.host,
        "SMTP_SENDER": settings.smtp.sender,
        "DATA_DIRECTORY": str(settings.data_directory),
    }
