"""The App Store Server API and App Store Server Notifications V2."""

from datetime import timedelta
from urllib.parse import quote

import httpx
from cryptography import x509
from pydantic import AwareDatetime, Field, ValidationError

from tallyport.app_stores.apple_signatures import AppleSignatureVerifier
from tallyport.app_stores.interface import (
    StoreNotification,
    StorePayload,
    StoreSubscription,
    VerificationError,
    parse_response,
    send_request,
)
from tallyport.clock import Clock
from tallyport.enums import AppStore, SubscriptionState
from tallyport.settings.billing import AppleBillingSettings
from tallyport.vendor_auth.apple import AppleSigningKey

TOKEN_AUDIENCE = "appstoreconnect-v1"
TOKEN_LIFETIME = timedelta(minutes=5)
PRODUCTION_ENVIRONMENT = "Production"
AUTO_RENEW_ON = 1
STATE_BY_STATUS = {
    1: SubscriptionState.ACTIVE,
    2: SubscriptionState.EXPIRED,
    3: SubscriptionState.ON_HOLD,
    4: SubscriptionState.GRACE_PERIOD,
    5: SubscriptionState.REVOKED,
}


class Transaction(StorePayload):
    original_transaction_id: str
    bundle_id: str
    product_id: str
    environment: str
    # Apple sends dates as Unix milliseconds, which pydantic recognizes by their magnitude.
    expires_date: AwareDatetime | None = None
    app_account_token: str | None = None


class RenewalInfo(StorePayload):
    auto_renew_status: int = 0
    grace_period_expires_date: AwareDatetime | None = None


class LastTransaction(StorePayload):
    status: int
    original_transaction_id: str
    signed_transaction_info: str
    signed_renewal_info: str


class SubscriptionGroup(StorePayload):
    last_transactions: list[LastTransaction]


class StatusResponse(StorePayload):
    data: list[SubscriptionGroup]


class OrderLookupResponse(StorePayload):
    signed_transactions: list[str] = Field(default_factory=list)


class NotificationRequest(StorePayload):
    signed_payload: str


class NotificationData(StorePayload):
    bundle_id: str
    environment: str
    app_apple_id: int | None = None
    signed_transaction_info: str | None = None


class Notification(StorePayload):
    notification_uuid: str = Field(alias="notificationUUID")
    data: NotificationData | None = None


class AppleClient:
    def __init__(
        self, settings: AppleBillingSettings, http_client: httpx.Client, clock: Clock
    ) -> None:
        self._settings = settings
        self._http_client = http_client
        self._clock = clock
        self._signing_key = AppleSigningKey(
            settings.key_id, settings.issuer_id, settings.private_key_file.read_text()
        )
        root = x509.load_der_x509_certificate(settings.root_certificate_file.read_bytes())
        self._verifier = AppleSignatureVerifier([root], clock)

    def fetch_subscription(self, external_id: str) -> StoreSubscription | None:
        path = f"/inApps/v1/subscriptions/{quote(external_id, safe='')}"
        for base_url in (self._settings.api_url, self._settings.sandbox_api_url):
            response = self._send_get(base_url + path)
            if response.status_code != httpx.codes.NOT_FOUND:
                return self._find_subscription(
                    parse_response(response, StatusResponse), external_id
                )
        return None

    def look_up_order(self, order_number: str) -> list[str]:
        path = f"/inApps/v1/lookup/{quote(order_number, safe='')}"
        response = self._send_get(self._settings.api_url + path)
        if response.status_code in (httpx.codes.BAD_REQUEST, httpx.codes.NOT_FOUND):
            return []
        order = parse_response(response, OrderLookupResponse)
        transactions = map(self._decode_transaction, order.signed_transactions)
        # Only subscriptions have an expiry date.
        return sorted({item.original_transaction_id for item in transactions if item.expires_date})

    def acknowledge_subscription(self, subscription: StoreSubscription) -> None:
        """Do nothing: the App Store has no server-side acknowledgement."""

    def verify_notification(self, body: bytes, bearer_token: str | None) -> StoreNotification:
        try:
            request = NotificationRequest.model_validate_json(body)
        except ValidationError as error:
            raise VerificationError("Request body has no signedPayload") from error
        notification = self._verifier.decode_payload(request.signed_payload, Notification)
        external_id = self._read_external_id(notification.data) if notification.data else None
        return StoreNotification(AppStore.APPLE, notification.notification_uuid, external_id)

    def _read_external_id(self, data: NotificationData) -> str | None:
        self._check_bundle_id(data.bundle_id)
        is_production = data.environment == PRODUCTION_ENVIRONMENT
        if is_production and data.app_apple_id != self._settings.app_apple_id:
            raise VerificationError(f"Notification is for appAppleId={data.app_apple_id}")
        if data.signed_transaction_info is None:
            return None
        return self._decode_transaction(data.signed_transaction_info).original_transaction_id

    def _find_subscription(
        self, statuses: StatusResponse, external_id: str
    ) -> StoreSubscription | None:
        for group in statuses.data:
            for item in group.last_transactions:
                if item.original_transaction_id == external_id:
                    return self._decode_subscription(item)
        return None

    def _decode_subscription(self, item: LastTransaction) -> StoreSubscription:
        transaction = self._decode_transaction(item.signed_transaction_info)
        renewal = self._verifier.decode_payload(item.signed_renewal_info, RenewalInfo)
        state = STATE_BY_STATUS.get(item.status, SubscriptionState.EXPIRED)
        is_in_grace = state is SubscriptionState.GRACE_PERIOD
        return StoreSubscription(
            app_store=AppStore.APPLE,
            external_id=transaction.original_transaction_id,
            product_id=transaction.product_id,
            state=state,
            expires_at=(
                renewal.grace_period_expires_date if is_in_grace else transaction.expires_date
            ),
            auto_renews=renewal.auto_renew_status == AUTO_RENEW_ON,
            is_sandbox=transaction.environment != PRODUCTION_ENVIRONMENT,
            account_id=transaction.app_account_token,
        )

    def _decode_transaction(self, signed_transaction: str) -> Transaction:
        transaction = self._verifier.decode_payload(signed_transaction, Transaction)
        self._check_bundle_id(transaction.bundle_id)
        return transaction

    def _check_bundle_id(self, bundle_id: str) -> None:
        if bundle_id != self._settings.bundle_id:
            raise VerificationError(f"Signed data is for bundleId={bundle_id}")

    def _send_get(self, url: str) -> httpx.Response:
        now = self._clock.get_time()
        claims: dict[str, str | int] = {
            "aud": TOKEN_AUDIENCE,
            "bid": self._settings.bundle_id,
            "exp": int((now + TOKEN_LIFETIME).timestamp()),
        }
        return send_request(
            self._http_client, "GET", url, self._signing_key.sign_token(now, claims)
        )
