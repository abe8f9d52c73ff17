"""What the next cycle would do with given settings, and the profit at their limits."""

from fractions import Fraction

from sqlalchemy import select
from sqlalchemy.orm import Session

from tallyport.amazon.client import SellerClient
from tallyport.amazon.errors import AmazonError, UnavailableError
from tallyport.amazon.fees import FeeQuery, fetch_fee_estimates
from tallyport.auth.access import Caller
from tallyport.errors import ConflictError, ServiceUnavailableError
from tallyport.marketplaces import MARKETPLACES_BY_ID
from tallyport.models.orders import OrderLine
from tallyport.models.products import Listing, Product
from tallyport.models.repricer import Strategy
from tallyport.models.stores import Store
from tallyport.products.costs import get_latest_cost, load_cost_histories
from tallyport.repricer.decision import HoldReason, Market, PriceTarget, decide_price
from tallyport.repricer.markets import fetch_offers, resolve_market
from tallyport.repricer.rules import build_pricing_rule
from tallyport.repricer.schemas import MarketOffer, PricePreview, PricePreviewQuery
from tallyport.store_sync.connection import create_store_client, record_amazon_error

_OFFER_CACHE_SECONDS = 120


def build_preview(
    caller: Caller, product_id: int, marketplace_id: str, query: PricePreviewQuery
) -> PricePreview:
    with caller.read() as session:
        listing = caller.get_record(session, Listing, (product_id, marketplace_id))
        product = session.get_one(Product, product_id)
        store = session.get_one(Store, product.store_id)
        strategy_id = query.strategy_id
        strategy = caller.get_record(session, Strategy, strategy_id) if strategy_id else None
        histories = load_cost_histories(session, caller.organization_id, [product_id])
        net_share = load_net_share(session, listing)
    unit_cost = get_latest_cost(histories.get((product_id, listing.currency), {}))

    client = create_store_client(caller.services, store)
    if client is None:
        raise ConflictError("store_not_connected", f"store {store.id} has no authorization")
    try:
        market = _get_market(caller, client, listing, product)
    except AmazonError as error:
        record_amazon_error(caller.services, store, error)
        raise ServiceUnavailableError("offers_unavailable", str(error)) from error

    profits: dict[int | None, int] = {}
    prices = tuple(sorted({price for price in (query.min_price, query.max_price) if price}))
    if prices and unit_cost is not None and net_share is not None:
        fees = _get_fees(caller, client, listing, product.sku, prices)
        profits = {price: round(price * net_share) - fee - unit_cost for price, fee in fees.items()}
    rule = build_pricing_rule(strategy, query.min_price, query.max_price)
    decision = decide_price(rule, market) if rule else None
    return PricePreview(
        current_price=market.current_price,
        offers=[MarketOffer.model_validate(offer) for offer in market.offers],
        target=decision if isinstance(decision, PriceTarget) else None,
        hold_reason=decision if isinstance(decision, HoldReason) else None,
        profit_at_min=profits.get(query.min_price),
        profit_at_max=profits.get(query.max_price),
        has_cost=unit_cost is not None,
    )


def _get_market(caller: Caller, client: SellerClient, listing: Listing, product: Product) -> Market:
    """Cached briefly, because previews share Amazon's rate limit with the cycle."""

    def fetch_market() -> Market:
        offers = fetch_offers(client, listing.marketplace_id, [product]).get(product.id)
        market = resolve_market(client, listing, product.sku, offers)
        if market is None:
            raise UnavailableError(f"offers or price of product {product.id} are unavailable")
        return market

    key = ("repricer_market", caller.organization_id, product.id, listing.marketplace_id)
    version = (caller.now.timestamp() // _OFFER_CACHE_SECONDS, listing.price)
    return caller.services.cache.get_or_compute(key, version, fetch_market)


def _get_fees(
    caller: Caller, client: SellerClient, listing: Listing, sku: str, prices: tuple[int, ...]
) -> dict[int, int]:
    """Return Amazon's fee estimate by price. A price without an estimate has no key."""

    def fetch_fees() -> dict[int, int]:
        queries = [
            FeeQuery(listing.marketplace_id, "SellerSKU", sku, listing.channel, price)
            for price in prices
        ]
        estimates = zip(prices, fetch_fee_estimates(client, queries), strict=True)
        return {price: estimate for price, estimate in estimates if estimate is not None}

    key = ("repricer_fees", caller.organization_id, listing.product_id, listing.marketplace_id)
    version = (prices, listing.channel, caller.now.date())
    try:
        return caller.services.cache.get_or_compute(key, version, fetch_fees)
    except AmazonError:
        return {}


def load_net_share(session: Session, listing: Listing) -> Fraction | None:
    """Return the share of the price that is not tax, from the latest sale. None: unknown."""
    if not MARKETPLACES_BY_ID[listing.marketplace_id].prices_include_tax:
        return Fraction(1)
    row = session.execute(
        select(OrderLine.revenue_amount, OrderLine.tax_amount)
        .where(
            OrderLine.product_id == listing.product_id,
            OrderLine.marketplace_id == listing.marketplace_id,
            OrderLine.revenue_amount > 0,
            OrderLine.tax_amount.is_not(None),
            ~OrderLine.is_price_estimated,
        )
        .order_by(OrderLine.purchased_at.desc())
        .limit(1)
    ).first()
    return Fraction(row.revenue_amount, row.revenue_amount + row.tax_amount) if row else None
