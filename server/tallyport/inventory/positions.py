"""The stock position of every SKU in every pool. All stock figures start from these."""

from collections import defaultdict
from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from fractions import Fraction
from functools import cached_property
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from tallyport.cache import VersionedCache
from tallyport.inventory.arrivals import load_open_plan_lines, schedule_arrivals
from tallyport.inventory.catalog import Catalog, StockedProduct, load_catalog, load_unit_costs
from tallyport.inventory.demand import AVERAGE_WINDOW_DAYS
from tallyport.inventory.pools import Pool, load_pools
from tallyport.inventory.projection import Arrival
from tallyport.inventory.restock import (
    LeadTime,
    RestockAdvice,
    compute_restock_advice,
)
from tallyport.inventory.sales_history import PoolSalesReader, SalesBaseline
from tallyport.inventory.versions import read_inventory_version
from tallyport.marketplaces import MARKETPLACES_BY_ID, Marketplace
from tallyport.models.inventory import RemovedStock, StockLevel
from tallyport.services import Services


@dataclass(frozen=True, slots=True)
class StockPosition:
    product: StockedProduct
    pool: Pool
    available: int
    taken_at: datetime
    arrivals: tuple[Arrival, ...]
    inbound: int
    """Amazon's inbound units plus those of open purchase plans."""
    marketplaces: Sequence[Marketplace]
    """The pool's marketplaces that list the SKU, busiest first."""
    unit_cost: int | None
    lead_time: LeadTime
    sales: SalesBaseline
    stockout_start_date: date | None
    """Set while a stock-out is open."""
    stockout_sales: SalesBaseline | None
    """The sales before the latest stock-out of the last 30 days, if there was one."""
    advice: RestockAdvice

    @property
    def currency(self) -> str:
        return self.marketplaces[0].currency

    @property
    def daily_units(self) -> Fraction:
        return self.sales.rate.daily_units

    @property
    def known_stock_end_date(self) -> date:
        """The day after the last complete day whose stock is known."""
        reading_date = self.pool.marketplaces[0].get_local_date(self.taken_at)
        return min(reading_date + timedelta(days=1), self.pool.today)

    @property
    def value_amount(self) -> int | None:
        return None if self.unit_cost is None else self.available * self.unit_cost

    @property
    def has_lost_sales(self) -> bool:
        is_selling = self.product.discontinued_on is None
        return is_selling and bool(self.stockout_sales and self.stockout_sales.rate.unit_count)


class RemovedPosition(NamedTuple):
    """Stock that is no longer known, and that counts only in the past lost sales."""

    product: StockedProduct
    pool: Pool
    marketplaces: Sequence[Marketplace]
    known_stock_end_date: date


@dataclass(frozen=True, eq=False)
class Inventory:
    """An immutable snapshot that requests share until the data or the date changes."""

    pools: Sequence[Pool]
    positions: Sequence[StockPosition]
    removed_positions: Sequence[RemovedPosition]
    supplier_names: Mapping[UUID, str]
    marketplace_id: str | None = None
    """Set when the snapshot holds only the stock that supplies this marketplace."""

    @cached_property
    def positions_by_product_id(self) -> Mapping[int, Sequence[StockPosition]]:
        positions = defaultdict(list)
        for position in self.positions:
            positions[position.product.id].append(position)
        return dict(positions)


def count_skus(positions: Iterable[StockPosition]) -> int:
    """Count a SKU once, however many pools stock it."""
    return len({position.product.id for position in positions})


def get_inventory(
    services: Services, organization_id: int, now: datetime, marketplace_id: str | None = None
) -> Inventory:
    """Return the committed stock positions, cached until one of their inputs changes."""
    with services.database.read() as session:
        inventory = services.cache.get_or_compute(
            ("inventory", organization_id),
            read_inventory_version(session, organization_id, now),
            lambda: _load_inventory(session, services.cache, organization_id, now),
        )
    if marketplace_id is None:
        return inventory
    return services.cache.get_or_compute(
        ("inventory", organization_id, marketplace_id),
        inventory,
        lambda: _select_marketplace(inventory, MARKETPLACES_BY_ID[marketplace_id]),
    )


def _select_marketplace(inventory: Inventory, marketplace: Marketplace) -> Inventory:
    return Inventory(
        pools=[pool for pool in inventory.pools if marketplace in pool.marketplaces],
        positions=[entry for entry in inventory.positions if marketplace in entry.marketplaces],
        removed_positions=[
            entry for entry in inventory.removed_positions if marketplace in entry.marketplaces
        ],
        supplier_names=inventory.supplier_names,
        marketplace_id=marketplace.id,
    )


class _Level(NamedTuple):
    available: int
    inbound: int
    taken_at: datetime


def _load_inventory(
    session: Session, cache: VersionedCache, organization_id: int, now: datetime
) -> Inventory:
    catalog = load_catalog(session, organization_id)
    levels: dict[tuple[int, str], dict[int, _Level]] = defaultdict(dict)
    rows = session.connection().execute(
        select(
            StockLevel.product_id,
            StockLevel.pool,
            StockLevel.available,
            StockLevel.inbound,
            StockLevel.taken_at,
        ).where(StockLevel.organization_id == organization_id)
    )
    for product_id, pool_id, available, inbound, taken_at in rows.all():
        store_id = catalog.products[product_id].store_id
        levels[store_id, pool_id][product_id] = _Level(available, inbound, taken_at)
    removal_dates = _load_removal_dates(session, organization_id, catalog)
    pool_keys = levels.keys() | removal_dates.keys()
    pools = load_pools(session, organization_id, now, pool_keys, catalog.listing_dates)
    costs_by_date = {
        today: load_unit_costs(session, organization_id, today)
        for today in {pool.today for pool in pools}
    }
    positions = []
    for pool in pools:
        reader = PoolSalesReader(session, cache, pool)
        positions += _load_positions(
            session,
            reader,
            pool,
            levels[pool.store_id, pool.id],
            catalog,
            costs_by_date[pool.today],
        )
    removed_positions = [
        RemovedPosition(catalog.products[id_], pool, catalog.get_marketplaces(id_, pool), day)
        for pool in pools
        for id_, day in removal_dates[pool.store_id, pool.id].items()
    ]
    supplier_names = {supplier.id: supplier.name for supplier in catalog.suppliers.values()}
    return Inventory(pools, positions, removed_positions, supplier_names)


def _load_removal_dates(
    session: Session, organization_id: int, catalog: Catalog
) -> defaultdict[tuple[int, str], dict[int, date]]:
    """Return the dates by store id and pool id, then by product id."""
    has_level = exists().where(
        StockLevel.product_id == RemovedStock.product_id, StockLevel.pool == RemovedStock.pool
    )
    dates: defaultdict[tuple[int, str], dict[int, date]] = defaultdict(dict)
    for row in session.scalars(
        select(RemovedStock).where(RemovedStock.organization_id == organization_id, ~has_level)
    ):
        dates[catalog.products[row.product_id].store_id, row.pool][row.product_id] = row.removed_on
    return dates


def _load_positions(
    session: Session,
    reader: PoolSalesReader,
    pool: Pool,
    levels: Mapping[int, _Level],
    catalog: Catalog,
    unit_costs: Mapping[tuple[int, str], int],
) -> list[StockPosition]:
    plan_lines_by_product_id = load_open_plan_lines(session, pool)
    baselines = reader.load_baselines(sorted(levels), pool.history_end_date)
    window_start_date = pool.history_end_date - timedelta(days=AVERAGE_WINDOW_DAYS)
    latest_stockouts = {
        product_id: stockout
        for product_id in levels
        for stockout in pool.availability.iterate_stockouts(product_id, window_start_date)
    }
    stockout_baselines = reader.load_stockout_baselines(latest_stockouts.values())
    positions = []
    for product_id, level in levels.items():
        product, stockout = catalog.products[product_id], latest_stockouts.get(product_id)
        stockout_sales = stockout_baselines[stockout] if stockout else None
        sales = baselines[product_id]
        if sales.rate.day_count == 0 and stockout_sales:
            sales = stockout_sales
        lead_time = catalog.get_lead_time(product)
        plan_lines = plan_lines_by_product_id.get(product_id, ())
        arrivals = schedule_arrivals(level.inbound, plan_lines, pool.channel, lead_time, pool.today)
        inbound = sum(arrival.quantity for arrival in arrivals)
        marketplaces = catalog.get_marketplaces(product_id, pool)
        open_stockout = stockout if stockout and stockout.end_date is None else None
        positions.append(
            StockPosition(
                product=product,
                pool=pool,
                available=level.available,
                taken_at=level.taken_at,
                arrivals=arrivals,
                inbound=inbound,
                marketplaces=marketplaces,
                unit_cost=unit_costs.get((product_id, marketplaces[0].currency)),
                lead_time=lead_time,
                sales=sales,
                stockout_start_date=open_stockout.start_date if open_stockout else None,
                stockout_sales=stockout_sales,
                advice=compute_restock_advice(
                    available=level.available,
                    inbound=inbound,
                    daily_units=sales.rate.daily_units,
                    lead_time=lead_time,
                    today=pool.today,
                    is_discontinued=product.discontinued_on is not None,
                    has_sales_data=sales.rate.day_count > 0,
                ),
            )
        )
    return positions
