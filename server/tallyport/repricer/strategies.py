"""Lists, creates, edits and deletes strategies."""

from uuid import UUID

from sqlalchemy import case, exists, func, select, update
from sqlalchemy.orm import Session

from tallyport.api.idempotency import find_replayed_record
from tallyport.errors import InvalidFieldError
from tallyport.models.products import Listing
from tallyport.models.repricer import Strategy, StrategyType
from tallyport.repricer.schemas import (
    StrategyCreation,
    StrategyDetail,
    StrategySummary,
    StrategyUpdate,
)


def load_strategies(
    session: Session, organization_id: int, strategy_id: UUID | None = None
) -> list[StrategyDetail]:
    repriced_product_id = case((Listing.is_repricing_on, Listing.product_id))
    statement = (
        select(
            Strategy,
            func.count(Listing.product_id.distinct()),
            func.count(repriced_product_id.distinct()),
        )
        .outerjoin(Listing, Listing.strategy_id == Strategy.id)
        .where(Strategy.organization_id == organization_id)
        .group_by(Strategy.id)
        .order_by(func.lower(Strategy.name), Strategy.id)
    )
    if strategy_id is not None:
        statement = statement.where(Strategy.id == strategy_id)
    return [
        StrategyDetail(
            **dict(StrategySummary.model_validate(strategy)),
            product_count=product_count,
            repriced_product_count=repriced_product_count,
        )
        for strategy, product_count, repriced_product_count in session.execute(statement)
    ]


def add_strategy(session: Session, organization_id: int, creation: StrategyCreation) -> None:
    """Add the strategy, unless an earlier request with the same id already did."""
    if find_replayed_record(session, Strategy, organization_id, creation.id) is None:
        strategy = Strategy(organization_id=organization_id, **creation.model_dump())
        _normalize_amount(strategy)
        session.add(strategy)


def edit_strategy(session: Session, strategy: Strategy, changes: StrategyUpdate) -> None:
    for name, value in changes.model_dump(exclude_none=True).items():
        setattr(strategy, name, value)
    _normalize_amount(strategy)
    if strategy.currency is None:
        return
    has_other_currency = exists().where(
        Listing.strategy_id == strategy.id, Listing.currency != strategy.currency
    )
    if session.scalar(select(has_other_currency)):
        detail = f"the strategy has listings in a currency other than {strategy.currency}"
        raise InvalidFieldError("currency", "strategy_currency_mismatch", detail)


def remove_strategy(session: Session, strategy: Strategy) -> None:
    """Switch its listings off. Their prices and limits stay."""
    session.execute(
        update(Listing)
        .filter_by(strategy_id=strategy.id)
        .values(strategy_id=None, is_repricing_on=False, repricing_failure=None)
    )
    session.delete(strategy)


def _normalize_amount(strategy: Strategy) -> None:
    if strategy.type != StrategyType.BEAT_LOWEST:
        strategy.beat_by, strategy.currency = 0, None
    elif strategy.beat_by == 0 or strategy.currency is None:
        detail = "type beat_lowest needs a currency and beat_by above 0"
        raise InvalidFieldError("beat_by", "beat_by_required", detail)
