"""Suppliers and purchase plans, created through the API."""

from typing import Any
from uuid import UUID, uuid4

from tallyport.models.products import Product
from tests.factories import US, Account
from tests.inventory.stock_factories import get_json


def add_supplier(account: Account, name: str = "Acme") -> UUID:
    supplier_id = uuid4()
    days = {"default_production_days": 20, "default_lead_days": 5}
    account.client.post("/suppliers", json={"id": str(supplier_id), "name": name, **days})
    return supplier_id


def build_line(product: Product, quantity: object = 60, pool: str = US.id) -> dict[str, Any]:
    return {"product_id": product.id, "pool": pool, "quantity": quantity}


def build_creation(
    *lines: dict[str, Any], supplier_id: UUID | None = None, **fields: Any
) -> dict[str, Any]:
    return {
        "id": str(uuid4()),
        "supplier_id": supplier_id and str(supplier_id),
        "currency": "USD",
        "lines": list(lines),
        **fields,
    }


def post_plans(account: Account, *creations: dict[str, Any]) -> Any:
    return account.client.post("/purchase-plans", json={"plans": list(creations)})


def create_draft(account: Account, *lines: dict[str, Any], **fields: Any) -> str:
    """Return the path of the draft."""
    response = post_plans(account, build_creation(*lines, **fields))
    assert response.status_code == 201, response.text
    return f"/purchase-plans/{response.json()['plan_ids'][0]}"


def set_status(account: Account, path: str, status: str, received_on: str = "2026-07-15") -> Any:
    if status == "received":
        receipt = {"received_on": received_on, "cost_product_ids": []}
        return account.client.post(f"{path}/receipt", json=receipt)
    return account.client.put(path, json={"status": status})


def get_quantities(account: Account, path: str) -> dict[str, int]:
    return {line["sku"]: line["quantity"] for line in get_json(account, path)["lines"]}
