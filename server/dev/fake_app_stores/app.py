"""Both fake stores in one application, and the settings that point the server at them."""

from pathlib import Path

from cryptography.hazmat.primitives.serialization import Encoding
from fastapi import FastAPI

from dev.fake_app_stores import apple, google
from dev.fake_app_stores.keys import encode_private_key
from tallyport.clock import Clock
from tallyport.settings.billing import AppleBillingSettings, GoogleBillingSettings


class FakeAppStores:
    def __init__(self, clock: Clock) -> None:
        self.apple = apple.FakeAppStore(clock)
        self.google = google.FakeGooglePlay(clock)
        self.app = FastAPI(openapi_url=None)
        self.app.include_router(self.apple.router, prefix="/apple")
        self.app.include_router(self.google.router, prefix="/google")

    def create_apple_settings(self, base_url: str, key_directory: Path) -> AppleBillingSettings:
        private_key_file = key_directory / "app-store-key.p8"
        private_key_file.write_text(encode_private_key(self.apple.api_key))
        root_file = key_directory / "app-store-root.cer"
        root_file.write_bytes(self.apple.signing_chain.root.public_bytes(Encoding.DER))
        return AppleBillingSettings(
            bundle_id=apple.BUNDLE_ID,
            app_apple_id=apple.APP_APPLE_ID,
            issuer_id=apple.ISSUER_ID,
            key_id=apple.KEY_ID,
            private_key_file=private_key_file,
            root_certificate_file=root_file,
            api_url=f"{base_url}/apple/Production",
            sandbox_api_url=f"{base_url}/apple/Sandbox",
        )

    def create_google_settings(self, base_url: str, key_directory: Path) -> GoogleBillingSettings:
        account_file = key_directory / "google-play-account.json"
        account_file.write_text(self.google.oauth.create_service_account_json(f"{base_url}/google"))
        return GoogleBillingSettings(
            package_name=google.PACKAGE_NAME,
            service_account_file=account_file,
            push_audience=google.PUSH_AUDIENCE,
            push_account_email=google.PUSH_ACCOUNT_EMAIL,
            api_url=f"{base_url}/google",
            key_set_url=f"{base_url}/google/oauth2/v3/certs",
        )
