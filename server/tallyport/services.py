"""The objects that one process shares among its requests and jobs."""

import secrets
from collections.abc import Callable
from dataclasses import dataclass

import httpx

from tallyport.amazon.ads.client import AdsApplication
from tallyport.amazon.client import AmazonApplication
from tallyport.app_stores.clients import create_app_store_clients
from tallyport.cache import VersionedCache
from tallyport.clock import Clock, SystemClock
from tallyport.database import Database
from tallyport.encryption import SecretCipher
from tallyport.mail import Mailer, SmtpMailer
from tallyport.push.senders import create_push_senders
from tallyport.settings.server import Settings

HTTP_TIMEOUT_SECONDS = 30


def generate_random_code(_email: str) -> str:
    return f"{secrets.randbelow(1_000_000):06d}"


@dataclass(frozen=True)
class Adapters:
    """The server's connections to the outside. An entry point chooses their implementations."""

    clock: Clock
    mailer: Mailer
    http_client: httpx.Client
    generate_sign_in_code: Callable[[str], str] = generate_random_code


def create_production_adapters(settings: Settings) -> Adapters:
    return Adapters(
        clock=SystemClock(),
        mailer=SmtpMailer(settings.smtp),
        http_client=httpx.Client(http2=True, timeout=HTTP_TIMEOUT_SECONDS),
    )


class Services:
    def __init__(self, settings: Settings, adapters: Adapters) -> None:
        settings.data_directory.mkdir(parents=True, exist_ok=True)
        self.settings = settings
        self.clock = adapters.clock
        self.mailer = adapters.mailer
        self.http_client = adapters.http_client
        self.generate_sign_in_code = adapters.generate_sign_in_code
        self.database = Database(settings.resolve_database_url())
        self.app_stores = create_app_store_clients(
            settings.billing, adapters.http_client, adapters.clock
        )
        self.push_senders = create_push_senders(settings.push, adapters.http_client, adapters.clock)
        self.cache = VersionedCache()
        self.cipher = SecretCipher(settings.encryption_key.get_secret_value())
        self.ads = AdsApplication(settings.ads, adapters.http_client, adapters.clock)
        self.amazon = AmazonApplication(settings.amazon, adapters.http_client, adapters.clock)
