"""Reports API 2021-06-30: request, poll and download. The parsers are in `amazon.reports`."""

import zlib
from collections.abc import Mapping, Sequence
from datetime import datetime
from typing import IO

import httpx

from tallyport.amazon.client import USER_AGENT, SellerClient, encode_path_segment
from tallyport.amazon.errors import UnavailableError
from tallyport.amazon.rate_limiter import Operation
from tallyport.amazon.responses import CamelCaseModel, format_time
from tallyport.amazon.retries import REQUEST_TIMEOUT_SECONDS, iterate_attempts
from tallyport.clock import Clock

_CREATE_REPORT = Operation("createReport", 0.0167, 15)
_GET_REPORT = Operation("getReport", 2, 15)
_GET_REPORT_DOCUMENT = Operation("getReportDocument", 0.0167, 15)
_BASE_PATH = "/reports/2021-06-30"
_GZIP_WINDOW_BITS = zlib.MAX_WBITS | 16


class Report(CamelCaseModel):
    processing_status: str
    report_document_id: str | None = None

    @property
    def is_processing(self) -> bool:
        return self.processing_status not in ("DONE", "CANCELLED", "FATAL")


class _CreateReportResponse(CamelCaseModel):
    report_id: str


class _ReportDocument(CamelCaseModel):
    url: str
    compression_algorithm: str | None = None


def create_report(
    client: SellerClient,
    report_type: str,
    marketplace_ids: Sequence[str],
    start_time: datetime | None = None,
    end_time: datetime | None = None,
    options: Mapping[str, str] | None = None,
) -> str:
    """Request a report and return its id."""
    body = {
        "reportType": report_type,
        "marketplaceIds": list(marketplace_ids),
        "dataStartTime": start_time and format_time(start_time),
        "dataEndTime": end_time and format_time(end_time),
        "reportOptions": options and dict(options),
    }
    return client.call_operation(
        _CREATE_REPORT,
        "POST",
        f"{_BASE_PATH}/reports",
        _CreateReportResponse,
        body={name: value for name, value in body.items() if value},
    ).report_id


def fetch_report(client: SellerClient, report_id: str) -> Report:
    path = f"{_BASE_PATH}/reports/{encode_path_segment(report_id)}"
    return client.call_operation(_GET_REPORT, "GET", path, Report)


def download_document(client: SellerClient, document_id: str, output_file: IO[bytes]) -> str | None:
    """Write the complete, decompressed document to `output_file` and return its charset."""
    path = f"{_BASE_PATH}/documents/{encode_path_segment(document_id)}"
    document = client.call_operation(_GET_REPORT_DOCUMENT, "GET", path, _ReportDocument)
    application = client.application
    return download_signed_url(
        application.http_client,
        application.clock,
        document.url,
        output_file,
        is_compressed=document.compression_algorithm == "GZIP",
    )


def download_signed_url(
    http_client: httpx.Client,
    clock: Clock,
    url: str,
    output_file: IO[bytes],
    *,
    is_compressed: bool,
) -> str | None:
    """Download with retries, rewind `output_file` and return the charset."""
    failure = ""
    for _ in iterate_attempts(clock):
        output_file.seek(0)
        output_file.truncate()
        try:
            charset = _stream_document(http_client, url, output_file, is_compressed)
        except (httpx.HTTPError, zlib.error, EOFError) as error:
            # The message of an httpx error holds the signed URL, so only the type is kept.
            failure = type(error).__name__
            continue
        output_file.seek(0)
        return charset
    raise UnavailableError(f"The download of a report failed with {failure}")


def _stream_document(
    http_client: httpx.Client, url: str, output_file: IO[bytes], is_compressed: bool
) -> str | None:
    """Download without Amazon credentials. A truncated body raises `EOFError`."""
    decompressor = zlib.decompressobj(_GZIP_WINDOW_BITS)
    with http_client.stream(
        "GET", url, headers={"user-agent": USER_AGENT}, timeout=REQUEST_TIMEOUT_SECONDS
    ) as response:
        response.raise_for_status()
        received_byte_count = 0
        for chunk in response.iter_bytes():
            received_byte_count += len(chunk)
            output_file.write(decompressor.decompress(chunk) if is_compressed else chunk)
    if is_compressed and not decompressor.eof:
        raise EOFError("The gzip stream ends before its trailer")
    expected_byte_count = int(response.headers.get("content-length", 0))
    if "content-encoding" not in response.headers and received_byte_count < expected_byte_count:
        raise EOFError(f"Received {received_byte_count} of {expected_byte_count} bytes")
    return response.charset_encoding
