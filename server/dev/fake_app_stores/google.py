"""The Google Play Developer API and the Pub/Sub push requests that carry its notifications."""

import base64
import json
import secrets
from datetime import timedelta
from functools import cache

import jwt
from fastapi import APIRouter, Depends, HTTPException
from jwt.algorithms import RSAAlgorithm

from dev.fake_app_stores.google_oauth import FakeGoogleOAuth
from dev.fake_app_stores.keys import create_rsa_key
from dev.fake_app_stores.purchases import FakePurchase, NotificationRequest
from tallyport.clock import Clock

PACKAGE_NAME = "test.tallyport.app"
PUSH_AUDIENCE = "tallyport-billing"
PUSH_ACCOUNT_EMAIL = "push@tallyport-dev.iam.gserviceaccount.com"
PUSH_KEY_ID = "push-key"
STATE_NAMES = {
    "active": "ACTIVE",
    "grace_period": "IN_GRACE_PERIOD",
    "on_hold": "ON_HOLD",
    "expired": "EXPIRED",
    "refunded": "EXPIRED",
}

get_push_key = cache(create_rsa_key)


def get_key_set() -> dict[str, object]:
    key = RSAAlgorithm.to_jwk(get_push_key().public_key(), as_dict=True)
    return {"keys": [{**key, "kid": PUSH_KEY_ID, "alg": "RS256", "use": "sig"}]}


class FakeGooglePlay:
    def __init__(self, clock: Clock) -> None:
        self._clock = clock
        self.oauth = FakeGoogleOAuth(clock, "https://www.googleapis.com/auth/androidpublisher")
        self.push_key = get_push_key()
        self.purchases: dict[str, FakePurchase] = {}
        self.is_available = True
        api = APIRouter(
            prefix=f"/androidpublisher/v3/applications/{PACKAGE_NAME}",
            dependencies=[
                Depends(self.check_availability),
                Depends(self.oauth.require_access_token),
            ],
        )
        api.get("/orders/{order_id}")(self.get_order)
        api.get("/purchases/subscriptionsv2/tokens/{token}")(self.get_subscription)
        api.post(
            "/purchases/subscriptions/{product_id}/tokens/{token}:acknowledge", status_code=204
        )(self.acknowledge_subscription)
        self.router = APIRouter()
        self.router.get("/oauth2/v3/certs")(get_key_set)
        self.router.include_router(self.oauth.router)
        self.router.include_router(api)

    def create_purchase(self, product_id: str) -> FakePurchase:
        purchase = FakePurchase(
            external_id=secrets.token_urlsafe(90),
            order_number=f"GPA.3300-0000-0000-{len(self.purchases) + 1:05d}",
            product_id=product_id,
            expires_at=self._clock.get_time() + timedelta(days=30),
        )
        self.purchases[purchase.external_id] = purchase
        return purchase

    def sign_push_token(self, **claim_overrides: object) -> str:
        claims = {
            "iss": "https://accounts.google.com",
            "aud": PUSH_AUDIENCE,
            "email": PUSH_ACCOUNT_EMAIL,
            "email_verified": True,
            "iat": self._clock.get_time(),
            "exp": self._clock.get_time() + timedelta(hours=1),
            **claim_overrides,
        }
        return jwt.encode(claims, self.push_key, "RS256", headers={"kid": PUSH_KEY_ID})

    def create_notification(self, purchase: FakePurchase) -> NotificationRequest:
        notification = {
            "version": "1.0",
            "packageName": PACKAGE_NAME,
            "subscriptionNotification": {
                "version": "1.0",
                "notificationType": 2 if purchase.state == "active" else 13,
                "purchaseToken": purchase.external_id,
            },
        }
        message = {
            "messageId": str(secrets.randbits(50)),
            "data": base64.b64encode(json.dumps(notification).encode()).decode(),
        }
        return NotificationRequest(
            {"message": message, "subscription": "projects/tallyport-dev/subscriptions/billing"},
            {"Authorization": f"Bearer {self.sign_push_token()}"},
        )

    def check_availability(self) -> None:
        if not self.is_available:
            raise HTTPException(503)

    def get_order(self, order_id: str) -> dict[str, object]:
        for purchase in self.purchases.values():
            if purchase.order_number == order_id:
                return {"orderId": order_id, "purchaseToken": purchase.external_id}
        raise HTTPException(404)

    def get_subscription(self, token: str) -> dict[str, object]:
        purchase = self._get_purchase(token)
        is_canceled = purchase.state == "active" and not purchase.auto_renews
        state = "CANCELED" if is_canceled else STATE_NAMES[purchase.state]
        acknowledgement = "ACKNOWLEDGED" if purchase.is_acknowledged else "PENDING"
        item = {
            "productId": purchase.product_id,
            # Google extends the expiry time through a grace period.
            "expiryTime": (purchase.grace_expires_at or purchase.expires_at).isoformat(),
            "autoRenewingPlan": {"autoRenewEnabled": True} if purchase.auto_renews else {},
        }
        response: dict[str, object] = {
            "kind": "androidpublisher#subscriptionPurchaseV2",
            "subscriptionState": f"SUBSCRIPTION_STATE_{state}",
            "acknowledgementState": f"ACKNOWLEDGEMENT_STATE_{acknowledgement}",
            "lineItems": [item],
        }
        if purchase.is_sandbox:
            response["testPurchase"] = {}
        if purchase.linked_external_id:
            response["linkedPurchaseToken"] = purchase.linked_external_id
        if purchase.account_id:
            response["externalAccountIdentifiers"] = {
                "obfuscatedExternalAccountId": purchase.account_id
            }
        return response

    def acknowledge_subscription(self, token: str) -> None:
        self._get_purchase(token).is_acknowledged = True

    def _get_purchase(self, token: str) -> FakePurchase:
        if token not in self.purchases:
            raise HTTPException(404)
        return self.purchases[token]
