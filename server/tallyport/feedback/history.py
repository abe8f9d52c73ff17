"""Reads campaigns' counts and sends, and the review request of one order."""

from collections import defaultdict
from datetime import datetime
from operator import attrgetter
from typing import Any
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import Select, SQLColumnExpression, String, cast, func, select
from sqlalchemy.orm import Session

from tallyport.api.pagination import CursorText, CursorTime, build_page_statement, split_page
from tallyport.feedback.eligibility import choose_campaign, find_skip_reason
from tallyport.feedback.order_queries import load_first_products, load_order_facts
from tallyport.feedback.queue import has_feedback_tier, list_active_campaigns
from tallyport.feedback.schemas import (
    FeedbackCampaignDetail,
    FeedbackCounts,
    FeedbackSendItem,
    FeedbackSendPage,
    FeedbackSendQuery,
)
from tallyport.marketplaces import MARKETPLACES_BY_ID
from tallyport.models.feedback import FeedbackCampaign, FeedbackSend, FeedbackStatus
from tallyport.models.orders import Order
from tallyport.models.stores import Store
from tallyport.orders.schemas import ReviewRequest

_TIME_KEY_TYPE: TypeAdapter[Any] = TypeAdapter(tuple[CursorTime, CursorText])
_TEXT_KEY_TYPE: TypeAdapter[Any] = TypeAdapter(tuple[CursorText, CursorText])


def load_campaigns(
    session: Session, organization_id: int, campaign_id: UUID | None = None
) -> list[FeedbackCampaignDetail]:
    statement = select(FeedbackCampaign).filter_by(
        organization_id=organization_id, is_deleted=False
    )
    if campaign_id is not None:
        statement = statement.filter_by(id=campaign_id)
    campaigns = session.scalars(
        statement.order_by(FeedbackCampaign.created_at, FeedbackCampaign.name)
    ).all()
    counts: defaultdict[UUID | None, dict[str, int]] = defaultdict(
        lambda: dict.fromkeys(FeedbackStatus, 0)
    )
    for counted_id, status, send_count in session.execute(
        select(FeedbackSend.campaign_id, FeedbackSend.status, func.count())
        .where(FeedbackSend.campaign_id.in_([campaign.id for campaign in campaigns]))
        .group_by(FeedbackSend.campaign_id, FeedbackSend.status)
    ):
        counts[counted_id][status] = send_count
    stored_names = FeedbackCampaignDetail.model_fields.keys() - {"counts"}
    return [
        FeedbackCampaignDetail(
            counts=FeedbackCounts(**counts[campaign.id]),
            **{name: getattr(campaign, name) for name in stored_names},
        )
        for campaign in campaigns
    ]


def load_send_page(
    session: Session, campaign: FeedbackCampaign, query: FeedbackSendQuery, now: datetime
) -> FeedbackSendPage:
    sort_value = _get_sort_value(query)
    statement: Select[FeedbackSend, Any] = select(FeedbackSend, sort_value.label("sort_value"))
    statement = build_page_statement(
        statement.where(
            FeedbackSend.campaign_id == campaign.id, FeedbackSend.status == query.status
        ),
        (sort_value, FeedbackSend.amazon_order_id),
        _TIME_KEY_TYPE if query.sort == "date" else _TEXT_KEY_TYPE,
        query.cursor,
        query.limit,
        is_descending=query.direction == "desc",
    )
    get_sort_key = attrgetter("sort_value", "FeedbackSend.amazon_order_id")
    rows, next_cursor = split_page(session.execute(statement).all(), query.limit, get_sort_key)
    sends = [send for send, _ in rows]
    store_ids = select(Store.id).filter_by(organization_id=campaign.organization_id)
    order_query = select(Order.amazon_order_id, Order.id).where(
        Order.store_id.in_(store_ids),
        Order.amazon_order_id.in_([send.amazon_order_id for send in sends]),
    )
    order_ids = dict(session.execute(order_query).all())
    products = load_first_products(session, order_ids.values())
    items = []
    for send in sends:
        order_id = order_ids.get(send.amazon_order_id)
        product = products.get(order_id) if order_id else None
        items.append(
            FeedbackSendItem(
                **_describe_send(send, now).model_dump(),
                amazon_order_id=send.amazon_order_id,
                order_id=order_id,
                title=product.title if product else None,
                image_url=product.image_url if product else None,
                category=product.category if product else None,
            )
        )
    return FeedbackSendPage(items=items, next_cursor=next_cursor)


def find_review_request(session: Session, order: Order, now: datetime) -> ReviewRequest | None:
    """Return the order's send, else the one that the active campaigns will queue, else None."""
    send = session.get(FeedbackSend, (order.organization_id, order.amazon_order_id))
    if send is not None and send.status != FeedbackStatus.QUEUED:
        return _describe_send(send, now)
    campaigns = list_active_campaigns(session, order.organization_id)
    if (
        not campaigns
        or order.is_multi_channel
        or not has_feedback_tier(session, order.organization_id, now)
        or session.get_one(Store, order.store_id).encrypted_refresh_token is None
    ):
        return None
    if send is not None:
        is_campaign_active = any(campaign.id == send.campaign_id for campaign in campaigns)
        return _describe_send(send, now) if is_campaign_active else None
    [facts] = load_order_facts(session, Order.id == order.id)
    campaign = choose_campaign(campaigns, is_refunded=facts.is_refunded)
    if find_skip_reason(facts, campaign, now):
        return None
    due_at = max(facts.calculate_due_time(campaign), now)
    due_date = MARKETPLACES_BY_ID[order.marketplace_id].get_local_date(due_at)
    return ReviewRequest(status=FeedbackStatus.QUEUED, reason=None, method=None, date=due_date)


def _get_sort_value(query: FeedbackSendQuery) -> SQLColumnExpression[Any]:
    if query.sort == "order":
        return FeedbackSend.amazon_order_id
    if query.sort == "result":
        return func.coalesce(
            cast(FeedbackSend.reason, String), cast(FeedbackSend.method, String), ""
        )
    if query.status == FeedbackStatus.QUEUED:
        return func.coalesce(FeedbackSend.next_attempt_at, FeedbackSend.updated_at)
    return FeedbackSend.updated_at


def _describe_send(send: FeedbackSend, now: datetime) -> ReviewRequest:
    time = max(send.next_attempt_at, now) if send.next_attempt_at else send.updated_at
    date = MARKETPLACES_BY_ID[send.marketplace_id].get_local_date(time)
    return ReviewRequest(status=send.status, reason=send.reason, method=send.method, date=date)
