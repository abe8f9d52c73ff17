"""Requests to the Scout routes."""

from typing import Any

import httpx

from tests.factories import Account

LUNCH_BAG_ASIN = "B0SCOUT001"
LUNCH_BAG_UPC = "612345000784"


def look_up(account: Account, code: str, **parameters: str) -> httpx.Response:
    return account.client.get("/scout/lookup", params={"code": code, **parameters})


def fetch_result(account: Account, code: str = LUNCH_BAG_ASIN) -> dict[str, Any]:
    return look_up(account, code).raise_for_status().json()["result"]


def fetch_detail(account: Account, result: dict[str, Any]) -> dict[str, Any]:
    return account.client.get(f"/scout/products/{result['product']['id']}").json()


def save_item(account: Account, result: dict[str, Any], **fields: object) -> httpx.Response:
    body = {"scout_product_id": result["product"]["id"], **fields}
    return account.client.put(f"/scout/items/{result['item']['id']}", json=body)


def list_items(account: Account, is_favourite: bool) -> list[dict[str, Any]]:
    return account.client.get("/scout/items", params={"is_favourite": is_favourite}).json()["items"]


def fetch_remaining_scan_count(account: Account) -> int | None:
    return account.client.get("/scout/allowance").json()["remaining_scan_count"]
