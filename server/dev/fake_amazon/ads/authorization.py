"""Login with Amazon for the Ads application, whose tokens are separate from the store's."""

import secrets
from datetime import timedelta

from fastapi import APIRouter, Response

from dev.fake_amazon.ads.state import ADS_CLIENT_ID, ADS_CLIENT_SECRET, AdsGrant, Advertiser
from dev.fake_amazon.encoding import AmazonError, InvalidInputError, JsonObject
from dev.fake_amazon.gateway import Call, register_operation
from dev.fake_amazon.routers.authorization import (
    ACCESS_TOKEN_LIFETIME,
    CODE_LIFETIME,
    encode_token,
    encode_token_error,
    redirect_to_application,
    render_consent_page,
)

router = APIRouter()

ADS_CONSENT_PATH = "/ap/oa"
ADS_TOKEN_PATH = "/ads/auth/o2/token"

_CONSENT_PARAMETERS = {
    "client_id": ADS_CLIENT_ID,
    "scope": "advertising::campaign_management",
    "response_type": "code",
}


class AdsError(AmazonError):
    def __init__(self, status_code: int, code: str, message: str) -> None:
        super().__init__(status_code, code, message)
        self.body = {"code": code, "message": message}


def authenticate_advertiser(call: Call, client_header: str = "Amazon-Ads-ClientId") -> Advertiser:
    headers = call.request.headers
    grant = call.amazon.ads.grants.get(headers.get("authorization", "").removeprefix("Bearer "))
    if headers.get(client_header) != ADS_CLIENT_ID:
        raise AdsError(401, "UNAUTHORIZED", f"{client_header} is missing or invalid.")
    if grant is None or grant.redirect_uri or not _is_valid(call, grant):
        raise AdsError(401, "UNAUTHORIZED", "The access token is invalid.")
    return grant.advertiser


@register_operation(router, "GET", ADS_CONSENT_PATH, "getAdsConsentPage")
def get_consent_page(call: Call) -> Response:
    """The newest seller comes first."""
    _check_consent_parameters(call)
    sellers = reversed(call.amazon.sellers.values())
    labels = {seller.id: f"{seller.name} ({seller.id})" for seller in sellers}
    return render_consent_page("Amazon Ads", ["Advertising campaigns and reports"], labels)


@register_operation(router, "POST", ADS_CONSENT_PATH, "submitAdsConsent")
def submit_consent(call: Call) -> Response:
    _check_consent_parameters(call)
    if call.body.get("decision") == "deny":
        return redirect_to_application(call, error="access_denied")
    seller = call.amazon.sellers.get(call.body.get("account"))
    if seller is None:
        raise InvalidInputError("Unknown account.")
    advertiser = call.amazon.ads.get_advertiser(seller)
    code = _issue_grant(call, advertiser, CODE_LIFETIME, call.require_parameter("redirect_uri"))
    return redirect_to_application(call, code=code)


@register_operation(router, "POST", ADS_TOKEN_PATH, "createAdsToken")
def create_token(call: Call) -> JsonObject | Response:
    form = call.body
    if (form.get("client_id"), form.get("client_secret")) != (ADS_CLIENT_ID, ADS_CLIENT_SECRET):
        return encode_token_error(401, "invalid_client", "Client authentication failed")
    is_code = form.get("grant_type") == "authorization_code"
    advertiser = _redeem_code(call) if is_code else _find_token_owner(call)
    if advertiser is None:
        return encode_token_error(400, "invalid_grant", "The request has an invalid grant")
    access_token = _issue_grant(call, advertiser, ACCESS_TOKEN_LIFETIME)
    return encode_token(access_token, advertiser.refresh_token)


def _check_consent_parameters(call: Call) -> None:
    for name, expected in _CONSENT_PARAMETERS.items():
        if call.get_parameter(name) != expected:
            raise InvalidInputError(f"{name} must be {expected}.")


def _issue_grant(
    call: Call, advertiser: Advertiser, lifetime: timedelta, redirect_uri: str | None = None
) -> str:
    secret = secrets.token_urlsafe(24)
    grant = AdsGrant(advertiser, advertiser.token_version, call.now + lifetime, redirect_uri)
    call.amazon.ads.grants[secret] = grant
    return secret


def _is_valid(call: Call, grant: AdsGrant) -> bool:
    return call.now < grant.expires_at and grant.token_version == grant.advertiser.token_version


def _redeem_code(call: Call) -> Advertiser | None:
    grant = call.amazon.ads.grants.pop(call.body.get("code", ""), None)
    if grant is None or grant.redirect_uri != call.body.get("redirect_uri", ""):
        return None
    return grant.advertiser if _is_valid(call, grant) else None


def _find_token_owner(call: Call) -> Advertiser | None:
    token = call.body.get("refresh_token", "")
    seller = call.amazon.sellers.get(token.removeprefix("Atzr|ads|").rpartition("|")[0])
    advertiser = call.amazon.ads.get_advertiser(seller) if seller else None
    return advertiser if advertiser and advertiser.refresh_token == token else None
