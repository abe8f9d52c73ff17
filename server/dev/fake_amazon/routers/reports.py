"""Reports API 2021-06-30, and the host of the report documents."""

import gzip
import secrets
from datetime import timedelta

from fastapi import APIRouter, Response
from fastapi.responses import JSONResponse

from dev.fake_amazon.encoding import (
    InvalidInputError,
    JsonObject,
    NotFoundError,
    UnauthorizedError,
    format_time,
    parse_time,
)
from dev.fake_amazon.gateway import Call, ThrottledError, register_operation
from dev.fake_amazon.reports.documents import REPORT_TYPES, create_outcome
from dev.fake_amazon.state import RateLimit, Report, ReportDocument

router = APIRouter()

_API_PATH = "/reports/2021-06-30"
_URL_LIFETIME = timedelta(minutes=5)


@register_operation(router, "POST", f"{_API_PATH}/reports", "createReport", RateLimit(0.0167, 15))
def create_report(call: Call) -> Response:
    body = call.body
    type_name = body.get("reportType")
    if type_name not in REPORT_TYPES:
        raise InvalidInputError(f"Invalid report type {type_name!r}.")
    marketplace_ids = [call.get_marketplace(id_).id for id_ in body.get("marketplaceIds") or [None]]
    type_limit = REPORT_TYPES[type_name].rate_limit
    if type_limit and not call.amazon.take_token(call.seller, type_name, type_limit):
        raise ThrottledError
    start, end = (
        parse_time(body[name]) if body.get(name) else call.now
        for name in ("dataStartTime", "dataEndTime")
    )
    script = call.amazon.report_scripts[type_name]
    report = Report(
        id=str(10**14 + secrets.randbelow(10**14)),
        seller=call.seller,
        report_type=type_name,
        marketplace_ids=marketplace_ids,
        options=body.get("reportOptions") or {},
        start=start,
        end=end,
        created_at=call.now,
        outcome=script.popleft() if script else None,
    )
    call.amazon.reports[report.id] = report
    return JSONResponse({"reportId": report.id}, 202)


@register_operation(router, "GET", _API_PATH + "/reports/{id}", "getReport", RateLimit(2, 15))
def get_report(call: Call) -> JsonObject:
    report = _get_own_report(call)
    response = {
        "reportId": report.id,
        "reportType": report.report_type,
        "marketplaceIds": report.marketplace_ids,
        "dataStartTime": format_time(report.start),
        "dataEndTime": format_time(report.end),
        "createdTime": format_time(report.created_at),
    }
    age = call.now - report.created_at
    if age < call.amazon.report_delay:
        is_queued = age < call.amazon.report_delay / 2
        return response | {"processingStatus": "IN_QUEUE" if is_queued else "IN_PROGRESS"}
    report.outcome = report.outcome or create_outcome(report, call.now)
    if isinstance(report.outcome, ReportDocument):
        return response | {"processingStatus": "DONE", "reportDocumentId": report.id}
    return response | {"processingStatus": report.outcome}


@register_operation(
    router, "GET", _API_PATH + "/documents/{id}", "getReportDocument", RateLimit(0.0167, 15)
)
def get_report_document(call: Call) -> JsonObject:
    report = _get_own_report(call)
    origin = str(call.request.url).partition(_API_PATH)[0]
    expires_at = format_time(call.now + _URL_LIFETIME)
    response = {
        "reportDocumentId": report.id,
        "url": f"{origin}/downloads/{report.id}?expires={expires_at}",
    }
    if _get_document(report).is_compressed:
        response["compressionAlgorithm"] = "GZIP"
    return response


@register_operation(router, "GET", "/downloads/{id}", "downloadReport")
def download_report(call: Call) -> Response:
    if "x-amz-access-token" in call.request.headers:
        raise InvalidInputError("A download must not carry the access token.")
    if call.now > parse_time(call.require_parameter("expires")):
        raise UnauthorizedError("Request has expired.")
    document = _get_document(call.amazon.reports.get(call.request.path_params["id"]))
    content_type = f"text/plain;charset={document.charset}" if document.charset else "text/plain"
    content = gzip.compress(document.content, 1) if document.is_compressed else document.content
    return Response(content, headers={"content-type": content_type})


def _get_own_report(call: Call) -> Report:
    report = call.amazon.reports.get(call.request.path_params["id"])
    if report is None or report.seller is not call.seller:
        raise NotFoundError("The report was not found.")
    return report


def _get_document(report: Report | None) -> ReportDocument:
    if report is None or not isinstance(report.outcome, ReportDocument):
        raise NotFoundError("The report document was not found.")
    return report.outcome
