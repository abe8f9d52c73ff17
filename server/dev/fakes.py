"""The fakes of all outside services, in one application."""

from datetime import timedelta

from fastapi import FastAPI

from dev.fake_amazon.app import create_fake_amazon_app
from dev.fake_amazon.state import FakeAmazon
from dev.fake_app_stores.app import FakeAppStores
from dev.fake_push_services import FakePushServices
from tallyport.clock import Clock

AMAZON_PATH = "/fakes/amazon"
PUSH_PATH = "/fakes/push"
APP_STORES_PATH = "/fakes/app-stores"


class Fakes:
    def __init__(self, clock: Clock) -> None:
        self.amazon = FakeAmazon(clock, enforces_rate_limits=False, report_delay=timedelta())
        self.app_stores = FakeAppStores(clock)
        self.push = FakePushServices(clock)
        self._apps_by_path = {
            PUSH_PATH: self.push.app,
            AMAZON_PATH: create_fake_amazon_app(self.amazon),
            APP_STORES_PATH: self.app_stores.app,
        }

    def mount_on(self, app: FastAPI) -> None:
        for path, fake_app in self._apps_by_path.items():
            app.mount(path, fake_app)
