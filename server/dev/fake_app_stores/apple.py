"""The App Store Server API, in its production and sandbox environments."""

import uuid
from datetime import datetime, timedelta
from typing import Annotated, Literal

import jwt
from fastapi import APIRouter, Depends, Header, HTTPException
from fastapi.responses import JSONResponse

from dev.fake_app_stores.keys import SigningChain, create_ec_key
from dev.fake_app_stores.purchases import FakePurchase, NotificationRequest
from tallyport.clock import Clock

BUNDLE_ID = "test.tallyport.app"
APP_APPLE_ID = 1234567890
KEY_ID = "DEVKEY1234"
ISSUER_ID = "00000000-0000-4000-8000-000000000001"
STATUS_BY_STATE = {"active": 1, "expired": 2, "on_hold": 3, "grace_period": 4, "refunded": 5}
TRANSACTION_NOT_FOUND = {"errorCode": 4040010, "errorMessage": "Transaction id not found."}


def convert_to_milliseconds(time: datetime) -> int:
    return int(time.timestamp() * 1000)


def get_environment(purchase: FakePurchase) -> str:
    return "Sandbox" if purchase.is_sandbox else "Production"


class FakeAppStore:
    def __init__(self, clock: Clock) -> None:
        self._clock = clock
        self.api_key = create_ec_key()
        self.signing_chain = SigningChain()
        self.bundle_id = BUNDLE_ID
        self.purchases: dict[str, FakePurchase] = {}
        self.is_available = True
        self.router = APIRouter(
            prefix="/{environment}/inApps/v1", dependencies=[Depends(self.check_request)]
        )
        self.router.get("/subscriptions/{transaction_id}")(self.get_statuses)
        self.router.get("/lookup/{order_id}")(self.look_up_order)

    def create_purchase(self, product_id: str) -> FakePurchase:
        number = len(self.purchases) + 1
        purchase = FakePurchase(
            external_id=str(2_000_000_000_000_000 + number),
            order_number=f"MT{number:08d}",
            product_id=product_id,
            expires_at=self._clock.get_time() + timedelta(days=30),
        )
        self.purchases[purchase.external_id] = purchase
        return purchase

    def create_notification(self, purchase: FakePurchase) -> NotificationRequest:
        payload = {
            "notificationType": "DID_RENEW" if purchase.state == "active" else "EXPIRED",
            "notificationUUID": str(uuid.uuid4()),
            "version": "2.0",
            "signedDate": convert_to_milliseconds(self._clock.get_time()),
            "data": {
                "appAppleId": None if purchase.is_sandbox else APP_APPLE_ID,
                "bundleId": self.bundle_id,
                "environment": get_environment(purchase),
                "signedTransactionInfo": self._sign_transaction(purchase),
            },
        }
        return NotificationRequest({"signedPayload": self.signing_chain.sign_payload(payload)})

    def check_request(self, authorization: Annotated[str, Header()] = "") -> None:
        if not self.is_available:
            raise HTTPException(500)
        try:
            token = jwt.decode_complete(
                authorization.removeprefix("Bearer "),
                self.api_key.public_key(),
                algorithms=["ES256"],
                audience="appstoreconnect-v1",
                issuer=ISSUER_ID,
                options={
                    "require": ["iat", "exp", "bid"],
                    "verify_exp": False,
                    "verify_iat": False,
                },
            )
        except jwt.PyJWTError as error:
            raise HTTPException(401) from error
        is_expired = token["payload"]["exp"] <= self._clock.get_time().timestamp()
        if is_expired or token["header"].get("kid") != KEY_ID:
            raise HTTPException(401)

    def get_statuses(
        self, environment: Literal["Production", "Sandbox"], transaction_id: str
    ) -> JSONResponse:
        purchase = self.purchases.get(transaction_id)
        if purchase is None or get_environment(purchase) != environment:
            return JSONResponse(TRANSACTION_NOT_FOUND, 404)
        last_transaction = {
            "status": STATUS_BY_STATE[purchase.state],
            "originalTransactionId": purchase.external_id,
            "signedTransactionInfo": self._sign_transaction(purchase),
            "signedRenewalInfo": self._sign_renewal_info(purchase),
        }
        group = {"subscriptionGroupIdentifier": "21000000", "lastTransactions": [last_transaction]}
        return JSONResponse(
            {"environment": environment, "bundleId": self.bundle_id, "data": [group]}
        )

    def look_up_order(self, order_id: str) -> dict[str, object]:
        transactions = [
            self._sign_transaction(purchase)
            for purchase in self.purchases.values()
            if purchase.order_number == order_id and not purchase.is_sandbox
        ]
        return {"status": 0, "signedTransactions": transactions} if transactions else {"status": 1}

    def _sign_transaction(self, purchase: FakePurchase) -> str:
        payload: dict[str, object] = {
            "transactionId": purchase.external_id,
            "originalTransactionId": purchase.external_id,
            "bundleId": self.bundle_id,
            "productId": purchase.product_id,
            "type": "Auto-Renewable Subscription",
            "expiresDate": convert_to_milliseconds(purchase.expires_at),
            "environment": get_environment(purchase),
        }
        if purchase.account_id:
            payload["appAccountToken"] = purchase.account_id
        return self.signing_chain.sign_payload(payload)

    def _sign_renewal_info(self, purchase: FakePurchase) -> str:
        payload: dict[str, object] = {
            "originalTransactionId": purchase.external_id,
            "autoRenewStatus": int(purchase.auto_renews),
            "environment": get_environment(purchase),
        }
        if purchase.grace_expires_at:
            payload["gracePeriodExpiresDate"] = convert_to_milliseconds(purchase.grace_expires_at)
        return self.signing_chain.sign_payload(payload)
