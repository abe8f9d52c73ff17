"""Routes with which the app's tests arrange their accounts and stores."""

import secrets
from http import HTTPStatus
from typing import Literal
from uuid import UUID

from fastapi import APIRouter
from pydantic import BaseModel

from dev.context import DevContext, DevContextDependency
from dev.scenarios import EXTREME_SELLER, create_small_store_options
from dev.seed.accounts import create_member, create_organization, sign_in_user
from dev.seed.stores import seed_store
from dev.seller_repository import SellerSource
from dev.seller_specification import (
    MIN_ORDER_AGE,
    OrderSpecification,
    SellerSpecification,
    Specification,
    add_specified_order,
)
from dev.sync_control import backdate_authorization, get_seller, poll_store, run_jobs_now
from tallyport.errors import InvalidFieldError
from tallyport.models.accounts import Role, Tier
from tallyport.registry import JOB_DEFINITIONS

router = APIRouter(prefix="/dev")


class AccountRequest(Specification):
    tier: Tier = Tier.ALL_INCLUSIVE
    role: Role = Role.OWNER
    scenario: Literal["none", "small", "extreme", "revoked", "custom"] = "none"
    seller: SellerSpecification | None = None


class AccountResponse(BaseModel):
    email: str
    token: str
    user_id: UUID
    organization_id: int
    store_id: int | None
    product_ids: dict[str, int]


class SessionRequest(Specification):
    email: str


class JobsRequest(Specification):
    names: list[str]


@router.post("/accounts")
def create_account(body: AccountRequest, context: DevContextDependency) -> AccountResponse:
    services = context.services
    suffix = f"{secrets.token_hex(4)}@tallyport.test"
    organization_id = create_organization(services, f"owner-{suffix}", "Northpeak Goods", body.tier)
    email = f"{body.role}-{suffix}"
    if body.role is not Role.OWNER:
        create_member(services, organization_id, email, body.role)
    source = _select_seller_source(body, context)
    store = seed_store(context, organization_id, source) if source else None
    if body.scenario == "revoked":
        revoke_store(organization_id, context)
    user_id, token = sign_in_user(services, email)
    return AccountResponse(
        email=email,
        token=token,
        user_id=user_id,
        organization_id=organization_id,
        store_id=store.store_id if store else None,
        product_ids=store.product_ids if store else {},
    )


@router.post("/sessions")
def create_session(body: SessionRequest, context: DevContextDependency) -> dict[str, str]:
    return {"token": sign_in_user(context.services, body.email)[1]}


@router.post("/organizations/{organization_id}/orders")
def add_order(
    organization_id: int, body: OrderSpecification, context: DevContextDependency
) -> dict[str, str]:
    seller = get_seller(context, organization_id)
    now = context.services.clock.get_time()
    with context.fakes.amazon.lock:
        order = add_specified_order(seller, body, now)
        order.updated_at = now - MIN_ORDER_AGE
    backdate_authorization(context, organization_id, now - 2 * MIN_ORDER_AGE)
    poll_store(context, organization_id)
    return {"marketplace_order_id": order.id}


@router.post("/organizations/{organization_id}/jobs", status_code=HTTPStatus.NO_CONTENT)
def run_jobs(organization_id: int, body: JobsRequest, context: DevContextDependency) -> None:
    known_names = {definition.name for definition in JOB_DEFINITIONS}
    if not known_names.issuperset(body.names):
        raise InvalidFieldError("names", "unknown_job", f"names must be in {sorted(known_names)}")
    run_jobs_now(context, organization_id, body.names)


@router.post("/organizations/{organization_id}/revoke", status_code=HTTPStatus.NO_CONTENT)
def revoke_store(organization_id: int, context: DevContextDependency) -> None:
    get_seller(context, organization_id).revoke_authorization()
    poll_store(context, organization_id)


def _select_seller_source(body: AccountRequest, context: DevContext) -> SellerSource | None:
    if body.seller or body.scenario == "custom":
        return body.seller or SellerSpecification()
    if body.scenario == "extreme":
        return EXTREME_SELLER
    if body.scenario == "none":
        return None
    return create_small_store_options(context.services.clock.get_time())
