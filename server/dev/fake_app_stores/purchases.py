"""The purchase record that both fake stores keep, and the notification that they send."""

from dataclasses import dataclass, field
from datetime import datetime
from typing import Literal

PurchaseState = Literal["active", "grace_period", "on_hold", "expired", "refunded"]


@dataclass
class FakePurchase:
    """Change a field to simulate a renewal, a failed payment, a cancellation or a refund."""

    external_id: str
    order_number: str
    product_id: str
    expires_at: datetime
    state: PurchaseState = "active"
    grace_expires_at: datetime | None = None
    auto_renews: bool = True
    is_sandbox: bool = False
    is_acknowledged: bool = False
    account_id: str | None = None
    linked_external_id: str | None = None


@dataclass(frozen=True)
class NotificationRequest:
    body: dict[str, object]
    headers: dict[str, str] = field(default_factory=dict)
