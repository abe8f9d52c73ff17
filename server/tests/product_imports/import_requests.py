"""The requests of the product import flow."""

from typing import Any

from tests.factories import Account


def post_file(account: Account, content: str | bytes, **form_fields: str) -> Any:
    return account.client.post(
        "/imports/products",
        files={"file": ("costs.csv", content.encode() if isinstance(content, str) else content)},
        data={"currency": "USD", **form_fields},
    )


def preview_file(account: Account, content: str | bytes, **form_fields: str) -> dict[str, Any]:
    return post_file(account, content, **form_fields).raise_for_status().json()


def import_file(account: Account, content: str, **body: str) -> str:
    """Preview and apply `content`, and return the import's URL."""
    url = f"/product-imports/{preview_file(account, content)['id']}"
    account.client.post(f"{url}/apply", json=body).raise_for_status()
    return url
