"""Many clients edit over HTTP while the worker imports a report."""

import time
from collections.abc import Iterator
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import httpx
import pytest

from tallyport.rollups.rebuild import rebuild_daily_totals
from tests.faults.loopback import serve_on_loopback

CLIENT_COUNT = 50
PRODUCT_COUNT = 10
ORDER_COUNT = 8_000
EDITED_FIELDS = ("production_days", "lead_days", "case_size")
REPORT_HEADER = (
    "amazon-order-id\tpurchase-date\tlast-updated-date\torder-status\tfulfillment-channel"
    "\tsales-channel\tsku\tquantity\tcurrency\titem-price\n"
)


@pytest.fixture
def http_api(app, owner) -> Iterator[httpx.Client]:
    """A client of the application behind a real loopback socket."""
    with (
        serve_on_loopback(app) as base_url,
        httpx.Client(
            base_url=base_url,
            headers={"Authorization": f"Bearer {owner.token}"},
            limits=httpx.Limits(max_keepalive_connections=0),
            timeout=120,
            trust_env=False,
        ) as client,
    ):
        yield client


def build_report(now):
    rows = []
    for index in range(ORDER_COUNT):
        time_text = (now - timedelta(minutes=5 * index + 5)).isoformat()
        rows.append(
            f"111-0000000-{index:07d}\t{time_text}\t{time_text}\tShipped\tAmazon\tAmazon.com"
            f"\tSKU{index % PRODUCT_COUNT}\t1\tUSD\t10.00\n"
        )
    return (REPORT_HEADER + "".join(rows)).encode()


def build_edit(client_index):
    """Five clients share each product, and each of them changes another field."""
    field_index = client_index // PRODUCT_COUNT
    if field_index < len(EDITED_FIELDS):
        return {EDITED_FIELDS[field_index]: 7}
    if field_index == len(EDITED_FIELDS):
        return {"is_discontinued": True}
    return {"costs": [{"currency": "USD", "unit_cost": 400, "effective_date": None}]}


def test_edits_during_an_import_are_all_kept(owner, http_api, worker, clock):
    products = [owner.add_product(f"SKU{index}") for index in range(PRODUCT_COUNT)]
    files = {"file": ("orders.txt", build_report(clock.get_time()))}
    import_path = f"/imports/{http_api.post('/imports/reports', files=files).json()['id']}"

    def edit_product(client_index):
        path = f"/products/{products[client_index % PRODUCT_COUNT].id}"
        return http_api.put(path, json=build_edit(client_index)).status_code

    with ThreadPoolExecutor(CLIENT_COUNT + 1) as executor:
        import_run = executor.submit(worker.run_due_jobs)
        while not (import_run.done() or http_api.get("/sync").json()["daily_totals"]):
            time.sleep(0.01)
        status_codes = set(executor.map(edit_product, range(CLIENT_COUNT)))
        import_run.result()

    assert status_codes == {200}
    assert http_api.get(import_path).json()["status"] == "succeeded"
    for product in products:
        detail = http_api.get(f"/products/{product.id}").json()
        assert [detail[name] for name in (*EDITED_FIELDS, "is_discontinued")] == [7, 7, 7, True]
    daily_totals = http_api.get("/sync").json()["daily_totals"]
    assert sum(row["costed_revenue_amount"] for row in daily_totals) == ORDER_COUNT * 1000
    with owner.write() as session:
        rebuild_daily_totals(session, owner.organization_id)
    assert http_api.get("/sync").json()["daily_totals"] == daily_totals
