"""The command line of the development server."""

import argparse
from dataclasses import dataclass
from pathlib import Path

LOOPBACK_HOST = "127.0.0.1"


@dataclass(frozen=True)
class DevOptions:
    port: int
    data_directory: Path
    host: str = LOOPBACK_HOST
    public_url: str | None = None
    web_url: str = "http://localhost:8081"
    smtp_port: int | None = None
    should_seed: bool = True

    @property
    def loopback_url(self) -> str:
        return f"http://{LOOPBACK_HOST}:{self.port}"

    @property
    def browser_url(self) -> str:
        return self.public_url or self.loopback_url


def parse_options() -> DevOptions:
    parser = argparse.ArgumentParser(
        prog="python -m dev",
        description="Run the API, its worker and the fakes on one port.",
        argument_default=argparse.SUPPRESS,
    )
    parser.add_argument("--port", type=int, required=True)
    parser.add_argument("--data-directory", type=Path, required=True)
    parser.add_argument("--host", help="interface to listen on (default: loopback only)")
    parser.add_argument("--public-url", help="this server's origin as a phone reaches it")
    parser.add_argument("--web-url", help="origin of the web app")
    parser.add_argument("--smtp-port", type=int, help="local SMTP inbox (default: print mail)")
    parser.add_argument(
        "--no-seed", dest="should_seed", action="store_false", help="skip the test logins' stores"
    )
    return DevOptions(**vars(parser.parse_args()))
