"""Plans and app store credentials, read from `BILLING_*` environment variables."""

from typing import Self

from pydantic import BaseModel, Field, FilePath, HttpUrl, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict


class PlanSettings(BaseModel):
    """What the subscription screen shows for a tier, and the products that grant it."""

    price_amount: int = Field(ge=0, description="Monthly price in minor units")
    benefits: list[str]
    apple_product_id: str
    google_product_id: str
    ios_purchase_url: HttpUrl | None = None
    android_purchase_url: HttpUrl | None = None
    web_purchase_url: HttpUrl | None = None


class StarterPlanSettings(PlanSettings):
    price_amount: int = Field(default=1900, ge=0)
    benefits: list[str] = [
        "Restock dates, forecasts and lost sales",
        "Brand, supplier, customer and refund analytics",
        "Product costs, profit and loss, exports",
        "Repricer for up to 100 SKUs",
    ]
    apple_product_id: str = "tallyport.starter.monthly"
    google_product_id: str = "tallyport.starter"


class AllInclusivePlanSettings(PlanSettings):
    price_amount: int = Field(default=4900, ge=0)
    benefits: list[str] = [
        "Everything in Starter",
        "Ad campaigns, keywords and search terms",
        "Automatic review requests",
        "Repricer with no SKU limit",
    ]
    apple_product_id: str = "tallyport.all_inclusive.monthly"
    google_product_id: str = "tallyport.all_inclusive"


class AppleBillingSettings(BaseModel):
    bundle_id: str
    app_apple_id: int
    issuer_id: str
    key_id: str
    private_key_file: FilePath
    root_certificate_file: FilePath
    api_url: str = "https://api.storekit.apple.com"
    sandbox_api_url: str = "https://api.storekit-sandbox.apple.com"


class GoogleBillingSettings(BaseModel):
    package_name: str
    service_account_file: FilePath
    push_audience: str
    push_account_email: str
    api_url: str = "https://androidpublisher.googleapis.com"
    key_set_url: str = "https://www.googleapis.com/oauth2/v3/certs"


class BillingSettings(BaseSettings):
    """A store without settings is switched off."""

    model_config = SettingsConfigDict(env_prefix="BILLING_", env_nested_delimiter="__")

    currency: str = Field(default="USD", pattern="^[A-Z]{3}$")
    starter: StarterPlanSettings = StarterPlanSettings()
    all_inclusive: AllInclusivePlanSettings = AllInclusivePlanSettings()
    terms_url: HttpUrl | None = None
    privacy_url: HttpUrl | None = None
    # Sandbox and license-test purchases are unpaid. Accept them only on a staging server.
    accept_sandbox_purchases: bool = False
    apple: AppleBillingSettings | None = None
    google: GoogleBillingSettings | None = None

    @model_validator(mode="after")
    def require_legal_urls(self) -> Self:
        if (self.apple or self.google) and not (self.terms_url and self.privacy_url):
            raise ValueError("terms_url and privacy_url are required when an app store is set up")
        return self
