"""A real server stays up on oversized input, with less spare memory than that input's size."""

import io
import random
import resource
import sys
import zipfile
from collections.abc import Iterator
from itertools import chain, repeat
from pathlib import Path

import pytest

from tallyport.amazon.reports.orders import MAX_ORDER_ROW_COUNT
from tallyport.imports.files import MAX_REPORT_BYTE_COUNT
from tallyport.imports.importer import MAX_SKU_COUNT
from tests.factories import US
from tests.faults.server_process import ServerProcess, run_server_process
from tests.reports.files import ORDER_ROW, build_order_row, build_report

pytestmark = pytest.mark.skipif(sys.platform != "linux", reason="needs prlimit and /proc")

MEBIBYTE = 1024 * 1024
SPARE_BYTE_COUNT = 128 * MEBIBYTE
MULTIPART_HEADERS = {"Content-Type": "multipart/form-data; boundary=boundary"}
MULTIPART_START = b'--boundary\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n'


def limit_memory(process_id: int) -> None:
    status = Path(f"/proc/{process_id}/status").read_text()
    limit = int(status.partition("VmData:")[2].split()[0]) * 1024 + SPARE_BYTE_COUNT
    resource.prlimit(process_id, resource.RLIMIT_DATA, (limit, limit))


@pytest.fixture(scope="module")
def limited_server(tmp_path_factory) -> Iterator[ServerProcess]:
    with run_server_process(tmp_path_factory.mktemp("server")) as server:
        assert server.import_report(build_report(ORDER_ROW))["status"] == "succeeded"
        limit_memory(server.process_id)
        limit_memory(server.find_worker_process_id())
        yield server


@pytest.fixture
def server(limited_server) -> Iterator[ServerProcess]:
    """Fails the test unless both processes survive it."""
    worker_id = limited_server.find_worker_process_id()
    yield limited_server
    assert limited_server.is_healthy()
    assert limited_server.find_worker_process_id() == worker_id


def stream_body(start: bytes) -> Iterator[bytes]:
    """Yield more than any route accepts. httpx sends it chunked, without `Content-Length`."""
    return chain([start], repeat(b"x" * MEBIBYTE, MAX_REPORT_BYTE_COUNT // MEBIBYTE + 1))


def build_archive(member_name: str, mebibyte_count: int) -> bytes:
    """Add incompressible padding, so that the compression ratio alone is no cause to refuse it."""
    output = io.BytesIO()
    with zipfile.ZipFile(output, "w", zipfile.ZIP_DEFLATED, compresslevel=1) as archive:
        archive.writestr("xl/media/image1.png", random.Random(1).randbytes(2 * MEBIBYTE))
        with archive.open(member_name, "w") as member:
            member.writelines(repeat(b"<a/>" * (MEBIBYTE // 4), mebibyte_count))
    return output.getvalue()


def test_oversized_json_body_is_refused(server):
    response = server.client.post("/auth/request-code", content=stream_body(b'{"email": "'))

    assert (response.status_code, response.json()["code"]) == (413, "payload_too_large")


@pytest.mark.parametrize("path", ["/imports/reports", "/imports/products"])
def test_oversized_upload_is_refused(server, path):
    body = stream_body(MULTIPART_START)

    response = server.client.post(path, content=body, headers=MULTIPART_HEADERS)

    assert (response.status_code, response.json()["code"]) == (413, "file_too_large")


@pytest.mark.parametrize(
    ("member_name", "mebibyte_count"),
    [("xl/worksheets/sheet1.xml", 160), ("xl/sharedStrings.xml", 50), ("xl/styles.xml", 20)],
)
def test_workbook_that_expands_too_far_is_refused(server, member_name, mebibyte_count):
    files = {"file": build_archive(member_name, mebibyte_count)}

    response = server.client.post("/imports/products", files=files, data={"currency": "USD"})

    assert (response.status_code, response.json()["code"]) == (413, "product_file_too_large")


def test_archive_is_never_expanded_as_a_report(server):
    report = server.import_report(build_archive("orders.txt", 160))

    assert report["error"]["code"] == "unreadable_file"


@pytest.mark.parametrize(
    "path",
    [
        "/analytics/rankings?dimension=product",
        "/analytics/refunds?",
        "/exports/rankings?dimension=customer",
        "/profit-and-loss?",
        "/ads/summary?",
    ],
)
def test_range_of_a_century_is_refused(server, path):
    response = server.client.get(f"{path}&currency=USD&start_date=2000-01-01&end_date=2100-01-01")

    assert (response.status_code, response.json()["code"]) == (422, "invalid_input")


def test_oversized_page_is_refused(server):
    assert server.client.get("/orders?limit=100000000").status_code == 422


def test_report_with_too_many_skus_is_refused(server):
    rows = (f"SKU-{index}\t9.50\t3\n" for index in range(MAX_SKU_COUNT + 1))
    content = "".join(["seller-sku\tprice\tquantity\n", *rows]).encode()

    report = server.import_report(content, marketplace_id=US.id)

    assert report["error"]["code"] == "too_many_skus"


def test_order_with_too_many_rows_is_refused(server):
    report = server.import_report(build_report(*[ORDER_ROW] * (MAX_ORDER_ROW_COUNT + 1)))

    assert report["error"]["code"] == "order_too_large"


def test_report_larger_than_the_spare_memory_is_imported(server, tmp_path):
    order_count, path = 3_000, tmp_path / "orders.txt"
    with path.open("wb") as file:
        for index in range(order_count):
            row = build_order_row(amazon_order_id=f"222-{index}", notes="x" * 50_000)
            content = build_report(row)
            file.write(content.partition(b"\n")[2] if index else content)
    assert path.stat().st_size > SPARE_BYTE_COUNT

    with path.open("rb") as file:
        report = server.import_report(file)

    assert (report["status"], report["new_order_count"]) == ("succeeded", order_count)
