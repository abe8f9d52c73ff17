from datetime import timedelta

import httpx
import pytest
from fastapi import FastAPI

from dev.fake_amazon.transport import InProcessTransport
from dev.fake_app_stores.google_oauth import FakeGoogleOAuth
from tallyport.vendor_auth.google import GoogleAuthError, GoogleServiceAccount, GoogleTokenProvider


def create_provider(clock, scope):
    oauth = FakeGoogleOAuth(clock, "granted-scope")
    app = FastAPI()
    app.include_router(oauth.router)
    account = GoogleServiceAccount.model_validate_json(
        oauth.create_service_account_json("http://127.0.0.1")
    )
    return GoogleTokenProvider(
        account, scope, httpx.Client(transport=InProcessTransport(app)), clock
    )


def test_token_is_reused_until_shortly_before_it_expires(clock):
    provider = create_provider(clock, "granted-scope")
    first_token = provider.get_access_token()

    clock.advance_by(timedelta(minutes=54))
    assert provider.get_access_token() == first_token
    clock.advance_by(timedelta(minutes=1))
    assert provider.get_access_token() != first_token


def test_refused_exchange_raises(clock):
    with pytest.raises(GoogleAuthError):
        create_provider(clock, "another-scope").get_access_token()
