"""The consent page and the Login with Amazon token endpoint."""

import secrets
from collections.abc import Iterable
from datetime import timedelta
from html import escape
from pathlib import Path
from string import Template

import httpx
from fastapi import APIRouter, Response
from fastapi.responses import HTMLResponse, JSONResponse, RedirectResponse

from dev.fake_amazon.encoding import InvalidInputError, JsonObject
from dev.fake_amazon.gateway import Call, register_operation
from dev.fake_amazon.seller import Seller
from dev.fake_amazon.state import APPLICATION_ID, CLIENT_ID, FakeAmazon, Grant

router = APIRouter()

CONSENT_PATH = "/apps/authorize/consent"
TOKEN_PATH = "/auth/o2/token"

CODE_LIFETIME = timedelta(minutes=5)
ACCESS_TOKEN_LIFETIME = timedelta(hours=1)
_SCOPES = (
    "Inventory and order tracking",
    "Finance and accounting",
    "Pricing and product listings",
    "Review requests",
)
_CONSENT_PAGE = Template(Path(__file__).with_name("consent.html").read_text())


@register_operation(router, "GET", CONSENT_PATH, "getConsentPage")
def get_consent_page(call: Call) -> Response:
    _check_application(call)
    return render_consent_page("Seller Central", _SCOPES, _get_account_labels(call.amazon))


@register_operation(router, "POST", CONSENT_PATH, "submitConsent")
def submit_consent(call: Call) -> Response:
    _check_application(call)
    if call.body.get("decision") == "deny":
        return redirect_to_application(call, error="access_denied")
    seller = _select_seller(call.amazon, call.body.get("account"))
    code = secrets.token_urlsafe(15)
    call.amazon.authorization_codes[code] = Grant(
        seller,
        seller.token_version,
        call.now + CODE_LIFETIME,
        call.require_parameter("redirect_uri"),
    )
    return redirect_to_application(call, spapi_oauth_code=code, selling_partner_id=seller.id)


@register_operation(router, "POST", TOKEN_PATH, "createToken")
def create_token(call: Call) -> JsonObject | Response:
    form = call.body
    if (form.get("client_id"), form.get("client_secret")) != (CLIENT_ID, call.amazon.client_secret):
        return encode_token_error(401, "invalid_client", "Client authentication failed")
    if form.get("grant_type") == "authorization_code":
        seller = _redeem_code(call)
    elif form.get("grant_type") == "refresh_token":
        seller = _find_token_owner(call.amazon, form.get("refresh_token", ""))
    else:
        return encode_token_error(400, "unsupported_grant_type", "Unsupported grant type")
    if seller is None:
        return encode_token_error(400, "invalid_grant", "The request has an invalid grant")
    access_token = f"Atza|{secrets.token_urlsafe(24)}"
    call.amazon.access_tokens[access_token] = Grant(
        seller, seller.token_version, call.now + ACCESS_TOKEN_LIFETIME
    )
    return encode_token(access_token, seller.refresh_token)


def render_consent_page(site: str, scopes: Iterable[str], labels: dict[str, str]) -> Response:
    accounts = "".join(
        f'<label><input type="radio" name="account" value="{escape(value)}"'
        f"{' checked' if index == 0 else ''} />{escape(label)}</label>"
        for index, (value, label) in enumerate(labels.items())
    )
    scope_items = "".join(f"<li>{scope}</li>" for scope in scopes)
    return HTMLResponse(_CONSENT_PAGE.substitute(site=site, scopes=scope_items, accounts=accounts))


def redirect_to_application(call: Call, **parameters: str) -> Response:
    url = httpx.URL(call.require_parameter("redirect_uri"))
    query = {"state": call.require_parameter("state"), **parameters}
    return RedirectResponse(str(url.copy_merge_params(query)), 303)


def encode_token(access_token: str, refresh_token: str) -> JsonObject:
    return {
        "access_token": access_token,
        "refresh_token": refresh_token,
        "token_type": "bearer",
        "expires_in": int(ACCESS_TOKEN_LIFETIME.total_seconds()),
    }


def _check_application(call: Call) -> None:
    if call.get_parameter("application_id") != APPLICATION_ID:
        raise InvalidInputError(f"application_id must be {APPLICATION_ID}.")


def _get_account_labels(amazon: FakeAmazon) -> dict[str, str]:
    """With factories, list new accounts and only those sellers that were once revoked."""
    labels = {label: label for label in amazon.seller_factories}
    for seller in amazon.sellers.values():
        if seller.token_version > 0 or not amazon.seller_factories:
            labels[seller.id] = f"{seller.name} ({seller.id})"
    return labels


def _select_seller(amazon: FakeAmazon, account: str | None) -> Seller:
    account = account or next(iter(_get_account_labels(amazon)), "")
    if account in amazon.seller_factories:
        return amazon.add_seller(amazon.seller_factories[account]())
    if account not in amazon.sellers:
        raise InvalidInputError(f"Unknown account {account!r}.")
    return amazon.sellers[account]


def _redeem_code(call: Call) -> Seller | None:
    grant = call.amazon.authorization_codes.pop(call.body.get("code", ""), None)
    if grant is None or call.now > grant.expires_at:
        return None
    return grant.seller if grant.redirect_uri == call.body.get("redirect_uri") else None


def _find_token_owner(amazon: FakeAmazon, refresh_token: str) -> Seller | None:
    """A newer version is valid too, because a restart of the fake resets `token_version`."""
    prefix, _, version = refresh_token.rpartition("|")
    seller = amazon.sellers.get(prefix.removeprefix("Atzr|"))
    return seller if seller and version.isdigit() and int(version) >= seller.token_version else None


def encode_token_error(status_code: int, error: str, description: str) -> Response:
    return JSONResponse({"error": error, "error_description": description}, status_code)
