"""Reporting version 1. One report runs at a time in the whole application."""

import gzip
import json
from datetime import date, timedelta
from uuid import uuid4

from dateutil.relativedelta import relativedelta
from fastapi import APIRouter, Response
from fastapi.responses import JSONResponse

from dev.fake_amazon.ads.authorization import AdsError, authenticate_advertiser
from dev.fake_amazon.ads.simulation import simulate_activities
from dev.fake_amazon.ads.state import AdActivity, AdsReport
from dev.fake_amazon.encoding import JsonObject
from dev.fake_amazon.gateway import Call, register_operation
from tallyport.marketplaces import MARKETPLACES_BY_ID
from tallyport.money import convert_to_decimal

router = APIRouter()

_MAX_DAY_COUNT = 120
_RETENTION = relativedelta(months=24)
_URL_LIFETIME = timedelta(hours=1)
_RETRIEVE_PATH = "/adsApi/v1/retrieve/reports"
_KNOWN_FIELDS_ACTIVITY = AdActivity(date.min)


@register_operation(router, "POST", "/adsApi/v1/create/reports", "AdsApiv1CreateReport")
def create_report(call: Call) -> Response:
    advertiser = authenticate_advertiser(call)
    ads = call.amazon.ads
    if call.body["accessRequestedAccounts"] != [{"advertiserAccountId": advertiser.account_id}]:
        return _encode_refusal("FORBIDDEN", "The advertiser account is not accessible.")
    [definition] = call.body["reports"]
    first_date, last_date = _read_period(definition)
    if not 0 <= (
        last_date - first_date
    ).days < _MAX_DAY_COUNT or last_date > call.now.date() + timedelta(1):
        return _encode_refusal("BAD_REQUEST", "The period must be 1 to 120 past days.")
    if first_date < call.now.date() - _RETENTION:
        return _encode_refusal("BAD_REQUEST", "startDate precedes the retention period.")
    if not set(definition["query"]["fields"]) <= set(_encode_row(_KNOWN_FIELDS_ACTIVITY)):
        return _encode_refusal("BAD_REQUEST", "The query has an unknown field.")
    if any(report.ready_at > call.now for report in ads.reports.values()):
        raise AdsError(429, "TOO_MANY_REQUESTS", "Another report is running.")
    final_status = ads.report_statuses.popleft() if ads.report_statuses else "COMPLETED"
    ready_at = call.now + call.amazon.report_delay
    report = AdsReport(str(uuid4()), advertiser, definition, call.now, ready_at, final_status)
    ads.reports[report.id] = report
    return _encode_report(report, status="PENDING")


@register_operation(router, "POST", _RETRIEVE_PATH, "AdsApiv1RetrieveReport")
def retrieve_report(call: Call) -> Response:
    advertiser = authenticate_advertiser(call)
    [report_id] = call.body["reportIds"]
    report = call.amazon.ads.reports.get(report_id)
    if report is None or report.advertiser is not advertiser:
        return _encode_refusal("NOT_FOUND", "The report does not exist.")
    status = "PENDING" if call.now < report.ready_at else report.final_status
    if status != "COMPLETED":
        return _encode_report(report, status=status)
    part = {
        "url": str(call.request.url).replace(_RETRIEVE_PATH, f"/ads/downloads/{report.id}"),
        "sizeInBytes": 0,
        "urlExpirationDateTime": (call.now + _URL_LIFETIME).isoformat(),
    }
    return _encode_report(report, status=status, completedReportParts=[part])


@register_operation(router, "GET", "/ads/downloads/{id}", "downloadAdsReport")
def download_report(call: Call) -> Response:
    report = call.amazon.ads.reports.get(call.request.path_params["id"])
    if report is None or "authorization" in call.request.headers:
        raise AdsError(400, "BAD_REQUEST", "A signed URL accepts no other credentials.")
    first_date, last_date = _read_period(report.definition)
    activities = [
        *(entry for entry in report.advertiser.activities if first_date <= entry.date <= last_date),
        *simulate_activities(report.advertiser.seller, first_date, last_date, report.created_at),
    ]
    # Rows are not merged by the requested fields, so that keys repeat as they do at Amazon.
    fields = report.definition["query"]["fields"]
    rows = [{name: row[name] for name in fields} for row in map(_encode_row, activities)]
    is_json_lines = call.amazon.ads.writes_json_lines
    text = "\n".join(map(json.dumps, rows)) if is_json_lines else json.dumps(rows)
    return Response(gzip.compress(text.encode(), 1), media_type="application/octet-stream")


def _read_period(definition: JsonObject) -> tuple[date, date]:
    period = definition["periods"][0]["datePeriod"]
    return date.fromisoformat(period["startDate"]), date.fromisoformat(period["endDate"])


def _encode_row(activity: AdActivity) -> JsonObject:
    marketplace = MARKETPLACES_BY_ID[activity.marketplace_id]

    def encode_amount(amount: int | None) -> float | None:
        return None if amount is None else float(convert_to_decimal(amount, marketplace.currency))

    return {
        "date.value": activity.date.isoformat(),
        "country.code": marketplace.country_code,
        "budgetCurrency.value": marketplace.currency,
        "campaign.id": activity.campaign_id,
        "campaign.name": activity.campaign_name,
        "adGroupTarget.id": activity.keyword_id,
        "targeting.value": activity.keyword_text,
        "targetingMatchType.value": activity.match_type,
        "searchTerm.value": activity.search_term,
        "metric.impressions": activity.impression_count,
        "metric.clicks": activity.click_count,
        "metric.totalCost": encode_amount(activity.spend_amount),
        "metric.sales": encode_amount(activity.sales_amount),
    }


def _encode_report(report: AdsReport, **fields: object) -> Response:
    body = {
        **report.definition,
        "reportId": report.id,
        "creationDateTime": report.created_at.isoformat(),
        "lastUpdatedDateTime": report.created_at.isoformat(),
        **fields,
    }
    return JSONResponse({"success": [{"index": 0, "report": body}], "error": []}, 207)


def _encode_refusal(code: str, message: str) -> Response:
    errors = [{"code": code, "message": message}]
    return JSONResponse({"success": [], "error": [{"index": 0, "errors": errors}]}, 207)
