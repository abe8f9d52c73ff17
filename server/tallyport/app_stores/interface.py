"""What billing needs from an app store, in terms that both stores share."""

from dataclasses import dataclass
from datetime import datetime
from typing import Protocol, TypeVar

import httpx
from pydantic import BaseModel, ConfigDict, ValidationError
from pydantic.alias_generators import to_camel

from tallyport.enums import AppStore, SubscriptionState


class AppStoreUnavailableError(Exception):
    """The store gave no usable answer. The request can be retried."""


class VerificationError(Exception):
    """The data was not signed by the store, or not for this app."""


@dataclass(frozen=True)
class StoreSubscription:
    """A subscription as the store reports it now.

    `external_id` is Apple's original transaction ID or Google's purchase token. `account_id` is
    the organization ID that the purchase carries, if any. `previous_external_id` identifies the
    subscription that this one replaces.
    """

    app_store: AppStore
    external_id: str
    product_id: str
    state: SubscriptionState
    expires_at: datetime | None
    auto_renews: bool
    is_sandbox: bool
    account_id: str | None = None
    previous_external_id: str | None = None
    needs_acknowledgement: bool = False


@dataclass(frozen=True)
class StoreNotification:
    """An authentic notification. `external_id` is None when it concerns no subscription."""

    app_store: AppStore
    notification_id: str
    external_id: str | None


class AppStoreClient(Protocol):
    def fetch_subscription(self, external_id: str) -> StoreSubscription | None:
        """Return None when the store does not know `external_id`."""

    def look_up_order(self, order_number: str) -> list[str]:
        """Return the external IDs of the purchases in the order; empty for an unknown order."""

    def acknowledge_subscription(self, subscription: StoreSubscription) -> None:
        """Tell the store that the subscription was delivered."""

    def verify_notification(self, body: bytes, bearer_token: str | None) -> StoreNotification:
        """Raise VerificationError unless the store sent this request for this app."""


class StorePayload(BaseModel):
    """Base of the stores' JSON objects, whose keys are camelCase."""

    model_config = ConfigDict(alias_generator=to_camel)


PayloadT = TypeVar("PayloadT", bound=BaseModel)


def send_request(
    http_client: httpx.Client, method: str, url: str, bearer_token: str
) -> httpx.Response:
    try:
        return http_client.request(
            method,
            url,
            headers={"Authorization": f"Bearer {bearer_token}"},
            json={} if method == "POST" else None,
        )
    except httpx.HTTPError as error:
        raise AppStoreUnavailableError(f"Request failed with {type(error).__name__}") from error


def require_success(response: httpx.Response) -> None:
    # The message omits the path, which contains a purchase token.
    if not response.is_success:
        raise AppStoreUnavailableError(
            f"{response.url.host} responded with status {response.status_code}"
        )


def parse_response(response: httpx.Response, payload_type: type[PayloadT]) -> PayloadT:
    require_success(response)
    try:
        return payload_type.model_validate_json(response.content)
    except ValidationError as error:
        raise AppStoreUnavailableError(
            f"{response.url.host} sent an invalid {payload_type.__name__}"
        ) from error
