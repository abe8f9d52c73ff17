"""Reporting version 1: request, poll and download."""

from collections.abc import Iterator
from datetime import date
from http import HTTPStatus
from tempfile import TemporaryFile

from tallyport.amazon.ads.client import AdsClient
from tallyport.amazon.ads.report_rows import FIELDS_BY_LEVEL, ReportRow, parse_rows
from tallyport.amazon.errors import InvalidResponseError, RequestRejectedError
from tallyport.amazon.report_requests import download_signed_url
from tallyport.amazon.responses import CamelCaseModel
from tallyport.enums import AdLevel

MAX_REPORT_DAY_COUNT = 120
RETENTION_DAY_COUNT = 729

_CREATE_PATH = "/adsApi/v1/create/reports"
_RETRIEVE_PATH = "/adsApi/v1/retrieve/reports"
_STATUS_BY_ERROR_CODE = {
    "FORBIDDEN": HTTPStatus.FORBIDDEN,
    "UNAUTHORIZED": HTTPStatus.FORBIDDEN,
    "NOT_FOUND": HTTPStatus.NOT_FOUND,
}


class _ReportPart(CamelCaseModel):
    url: str


class AdReport(CamelCaseModel):
    report_id: str
    status: str
    failure_reason: str | None = None
    completed_report_parts: tuple[_ReportPart, ...] = ()

    @property
    def is_processing(self) -> bool:
        return self.status not in ("COMPLETED", "FAILED")


class _Success(CamelCaseModel):
    report: AdReport


class _Error(CamelCaseModel):
    code: str
    message: str


class _ErrorIndex(CamelCaseModel):
    errors: tuple[_Error, ...]


class _MultiStatus(CamelCaseModel):
    success: tuple[_Success, ...] | None = None
    error: tuple[_ErrorIndex, ...] | None = None


def create_report(
    client: AdsClient, account_id: str, level: AdLevel, first_date: date, last_date: date
) -> str:
    """Request daily rows and return the report id. Amazon does not detect a repeated request."""
    period = {"startDate": first_date.isoformat(), "endDate": last_date.isoformat()}
    body = {
        "accessRequestedAccounts": [{"advertiserAccountId": account_id}],
        "reports": [
            {
                "format": "GZIP_JSON",
                "periods": [{"datePeriod": period}],
                "query": {"fields": FIELDS_BY_LEVEL[level]},
            }
        ],
    }
    response = client.send_request("POST", _CREATE_PATH, _MultiStatus, body, is_repeatable=False)
    return _extract_report(client, _CREATE_PATH, response).report_id


def fetch_report(client: AdsClient, report_id: str) -> AdReport:
    response = client.send_request("POST", _RETRIEVE_PATH, _MultiStatus, {"reportIds": [report_id]})
    return _extract_report(client, _RETRIEVE_PATH, response)


def download_rows(client: AdsClient, report: AdReport) -> Iterator[ReportRow]:
    application = client.application
    for part in report.completed_report_parts:
        with TemporaryFile() as document:
            download_signed_url(
                application.http_client, application.clock, part.url, document, is_compressed=True
            )
            yield from parse_rows(document)


def _extract_report(client: AdsClient, path: str, response: _MultiStatus) -> AdReport:
    """A 207 response carries either the report or the errors of a refusal."""
    if response.success:
        return response.success[0].report
    error = next((error for index in response.error or () for error in index.errors), None)
    if error is None:
        raise InvalidResponseError(f"{path} returned neither success nor error")
    if error.code == "TOO_MANY_REQUESTS":
        raise client.create_throttled_error(path)
    status = _STATUS_BY_ERROR_CODE.get(error.code, HTTPStatus.BAD_REQUEST)
    raise RequestRejectedError(path, status, error.code, error.message)
