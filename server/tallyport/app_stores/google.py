"""The Google Play Developer API and real-time developer notifications."""

from urllib.parse import quote

import httpx
from pydantic import AwareDatetime, Base64Bytes, Field, ValidationError

from tallyport.app_stores.google_push_tokens import PushTokenVerifier
from tallyport.app_stores.interface import (
    AppStoreUnavailableError,
    StoreNotification,
    StorePayload,
    StoreSubscription,
    VerificationError,
    parse_response,
    require_success,
    send_request,
)
from tallyport.clock import Clock
from tallyport.enums import AppStore, SubscriptionState
from tallyport.settings.billing import GoogleBillingSettings
from tallyport.vendor_auth.google import GoogleAuthError, GoogleServiceAccount, GoogleTokenProvider

SCOPE = "https://www.googleapis.com/auth/androidpublisher"
# Google responds with 400 to a malformed identifier, and with 410 to a long-expired token.
UNKNOWN_PURCHASE_STATUSES = (httpx.codes.BAD_REQUEST, httpx.codes.NOT_FOUND, httpx.codes.GONE)
STATE_BY_NAME = {
    "SUBSCRIPTION_STATE_ACTIVE": SubscriptionState.ACTIVE,
    # A canceled subscription stays paid for until its expiry time.
    "SUBSCRIPTION_STATE_CANCELED": SubscriptionState.ACTIVE,
    "SUBSCRIPTION_STATE_IN_GRACE_PERIOD": SubscriptionState.GRACE_PERIOD,
    "SUBSCRIPTION_STATE_ON_HOLD": SubscriptionState.ON_HOLD,
    "SUBSCRIPTION_STATE_PAUSED": SubscriptionState.PAUSED,
    "SUBSCRIPTION_STATE_PENDING": SubscriptionState.PENDING,
}


class AutoRenewingPlan(StorePayload):
    auto_renew_enabled: bool = False


class LineItem(StorePayload):
    product_id: str
    expiry_time: AwareDatetime | None = None
    auto_renewing_plan: AutoRenewingPlan = AutoRenewingPlan()


class AccountIdentifiers(StorePayload):
    obfuscated_external_account_id: str | None = None


class OutOfAppPurchaseContext(StorePayload):
    expired_external_account_identifiers: AccountIdentifiers = AccountIdentifiers()
    expired_purchase_token: str | None = None


class SubscriptionPurchase(StorePayload):
    subscription_state: str = "SUBSCRIPTION_STATE_UNSPECIFIED"
    acknowledgement_state: str = "ACKNOWLEDGEMENT_STATE_UNSPECIFIED"
    line_items: list[LineItem] = Field(min_length=1)
    linked_purchase_token: str | None = None
    test_purchase: dict[str, object] | None = None
    external_account_identifiers: AccountIdentifiers = AccountIdentifiers()
    out_of_app_purchase_context: OutOfAppPurchaseContext = OutOfAppPurchaseContext()


class PurchaseReference(StorePayload):
    purchase_token: str


class PushMessage(StorePayload):
    message_id: str
    data: Base64Bytes


class PushRequest(StorePayload):
    message: PushMessage


class DeveloperNotification(StorePayload):
    package_name: str
    subscription_notification: PurchaseReference | None = None
    voided_purchase_notification: PurchaseReference | None = None


def convert_purchase(purchase_token: str, purchase: SubscriptionPurchase) -> StoreSubscription:
    # After a deferred tier change there are two items, and the one not in effect has no expiry
    # time or an earlier one.
    item = max(
        purchase.line_items,
        key=lambda item: item.expiry_time.timestamp() if item.expiry_time else 0,
    )
    context = purchase.out_of_app_purchase_context
    return StoreSubscription(
        app_store=AppStore.GOOGLE,
        external_id=purchase_token,
        product_id=item.product_id,
        state=STATE_BY_NAME.get(purchase.subscription_state, SubscriptionState.EXPIRED),
        expires_at=item.expiry_time,
        auto_renews=item.auto_renewing_plan.auto_renew_enabled,
        is_sandbox=purchase.test_purchase is not None,
        account_id=purchase.external_account_identifiers.obfuscated_external_account_id
        or context.expired_external_account_identifiers.obfuscated_external_account_id,
        previous_external_id=purchase.linked_purchase_token or context.expired_purchase_token,
        needs_acknowledgement=purchase.acknowledgement_state == "ACKNOWLEDGEMENT_STATE_PENDING",
    )


class GooglePlayClient:
    def __init__(
        self, settings: GoogleBillingSettings, http_client: httpx.Client, clock: Clock
    ) -> None:
        self._package_name = settings.package_name
        self._base_url = (
            f"{settings.api_url}/androidpublisher/v3/applications/{settings.package_name}"
        )
        self._http_client = http_client
        account = GoogleServiceAccount.model_validate_json(
            settings.service_account_file.read_bytes()
        )
        self._token_provider = GoogleTokenProvider(account, SCOPE, http_client, clock)
        self._push_token_verifier = PushTokenVerifier(settings, http_client, clock)

    def fetch_subscription(self, external_id: str) -> StoreSubscription | None:
        response = self._send_request(
            "GET", f"/purchases/subscriptionsv2/tokens/{quote(external_id, safe='')}"
        )
        if response.status_code in UNKNOWN_PURCHASE_STATUSES:
            return None
        return convert_purchase(external_id, parse_response(response, SubscriptionPurchase))

    def look_up_order(self, order_number: str) -> list[str]:
        response = self._send_request("GET", f"/orders/{quote(order_number, safe='')}")
        if response.status_code in UNKNOWN_PURCHASE_STATUSES:
            return []
        return [parse_response(response, PurchaseReference).purchase_token]

    def acknowledge_subscription(self, subscription: StoreSubscription) -> None:
        product_id = quote(subscription.product_id, safe="")
        token = quote(subscription.external_id, safe="")
        path = f"/purchases/subscriptions/{product_id}/tokens/{token}:acknowledge"
        require_success(self._send_request("POST", path))

    def verify_notification(self, body: bytes, bearer_token: str | None) -> StoreNotification:
        if bearer_token is None:
            raise VerificationError("Push request has no bearer token")
        self._push_token_verifier.verify_token(bearer_token)
        try:
            message = PushRequest.model_validate_json(body).message
            notification = DeveloperNotification.model_validate_json(message.data)
        except ValidationError as error:
            raise VerificationError("Request body is not a developer notification") from error
        if notification.package_name != self._package_name:
            raise VerificationError(f"Notification is for packageName={notification.package_name}")
        purchase = (
            notification.subscription_notification or notification.voided_purchase_notification
        )
        return StoreNotification(
            AppStore.GOOGLE, message.message_id, purchase.purchase_token if purchase else None
        )

    def _send_request(self, method: str, path: str) -> httpx.Response:
        try:
            access_token = self._token_provider.get_access_token()
        except GoogleAuthError as error:
            raise AppStoreUnavailableError(str(error)) from error
        return send_request(self._http_client, method, self._base_url + path, access_token)
