"""Revenue lost to stock-outs, at the daily units and average price of each one's start."""

from bisect import bisect_right
from collections import Counter, defaultdict
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import date, timedelta

from tallyport.inventory.demand import DAYS_PER_WEEK
from tallyport.inventory.paging import SortKey, get_title_key, select_page
from tallyport.inventory.positions import Inventory, RemovedPosition, StockPosition
from tallyport.inventory.rows import build_identity, list_amounts
from tallyport.inventory.sales_history import PoolSalesReader, SalesBaseline
from tallyport.inventory.schemas import (
    LostSalesBucket,
    LostSalesPage,
    LostSalesPeriod,
    LostSalesQuery,
    LostSalesTotal,
    StockoutRow,
    StockoutSort,
)
from tallyport.inventory.stock_history import load_stock_history_start
from tallyport.services import Services


@dataclass(frozen=True, slots=True)
class Stockout:
    position: StockPosition | RemovedPosition
    start_date: date
    end_date: date | None
    """The first day that counts no loss. None while losses accrue."""
    sales: SalesBaseline

    def count_days(self, start_date: date, end_date: date) -> int:
        """Return the complete days without stock from `start_date` to before `end_date`."""
        end_date = min(end_date, self.end_date or self.position.known_stock_end_date)
        return max((end_date - max(start_date, self.start_date)).days, 0)

    def estimate_loss(self, start_date: date, end_date: date = date.max) -> dict[str, int]:
        unit_count = self.count_days(start_date, end_date) * self.sales.rate.daily_units
        return self.sales.estimate_revenue(unit_count)


@dataclass(frozen=True)
class LostSales:
    start_date: date
    stockouts: Sequence[Stockout]
    totals: list[LostSalesTotal]


def get_lost_sales(services: Services, inventory: Inventory, period: LostSalesPeriod) -> LostSales:
    """Return the stock-outs that overlap the last `period` complete days or are open."""
    if not inventory.pools:
        return LostSales(date.min, [], [])
    key = ("lost_sales", inventory.pools[0].organization_id, inventory.marketplace_id, period)
    return services.cache.get_or_compute(
        key, inventory, lambda: _load_lost_sales(services, inventory, period)
    )


def build_lost_sales_page(
    services: Services, inventory: Inventory, query: LostSalesQuery
) -> LostSalesPage:
    lost_sales = get_lost_sales(services, inventory, query.day_count)
    entries = (
        (_get_sort_key(stockout, lost_sales, query.sort), stockout)
        for stockout in lost_sales.stockouts
    )
    page, next_cursor = select_page(entries, query, query.direction == "desc")
    return LostSalesPage(
        items=[_build_row(inventory, stockout, lost_sales.start_date) for stockout in page],
        next_cursor=next_cursor,
        stockout_count=len(lost_sales.stockouts),
        open_count=sum(stockout.end_date is None for stockout in lost_sales.stockouts),
        totals=lost_sales.totals,
    )


def _load_lost_sales(
    services: Services, inventory: Inventory, period: LostSalesPeriod
) -> LostSales:
    end_date = max(pool.today for pool in inventory.pools)
    start_date = end_date - timedelta(days=period)
    all_positions: list[StockPosition | RemovedPosition] = [
        *inventory.positions,
        *inventory.removed_positions,
    ]
    stockouts = []
    first_known_dates: dict[str, date] = {}
    with services.database.read() as session:
        for pool in inventory.pools:
            known_date = max(load_stock_history_start(session, pool), pool.history_start_date)
            for currency in {marketplace.currency for marketplace in pool.marketplaces}:
                first_known_dates[currency] = min(
                    known_date, first_known_dates.get(currency, date.max)
                )
            positions = {
                position.product.id: position for position in all_positions if position.pool is pool
            }
            rows = (
                row
                for product_id in positions
                for row in pool.availability.iterate_stockouts(product_id, start_date)
            )
            reader = PoolSalesReader(session, services.cache, pool)
            for row, sales in reader.load_stockout_baselines(rows).items():
                position = positions[row.product_id]
                accrual_end_date = _get_accrual_end_date(position, row.end_date)
                stockout = Stockout(position, row.start_date, accrual_end_date, sales)
                if _is_in_record(stockout, start_date):
                    stockouts.append(stockout)
    bucket_dates = _list_bucket_dates(start_date, end_date, period)
    return LostSales(start_date, stockouts, _sum_losses(stockouts, bucket_dates, first_known_dates))


def _get_accrual_end_date(
    position: StockPosition | RemovedPosition, restock_date: date | None
) -> date | None:
    """Losses end with a restock, a discontinuation or the removal of the stock."""
    discontinued_on = position.product.discontinued_on
    end_dates = [restock_date, discontinued_on]
    # The ledger can extend the stock-outs of a removed position past its removal.
    if isinstance(position, RemovedPosition) or (discontinued_on and restock_date is None):
        end_dates.append(position.known_stock_end_date)
    return min(filter(None, end_dates), default=None)


def _is_in_record(stockout: Stockout, start_date: date) -> bool:
    """Leave out a SKU that was not selling, and a stock-out with no day in the period."""
    rate, position = stockout.sales.rate, stockout.position
    is_selling = isinstance(position, StockPosition) and position.daily_units > 0
    is_rate_unknown = rate.day_count == 0 and is_selling
    is_in_period = stockout.end_date is None or stockout.count_days(start_date, date.max) > 0
    return is_in_period and (rate.unit_count > 0 or is_rate_unknown)


def _list_bucket_dates(start_date: date, end_date: date, period: LostSalesPeriod) -> list[date]:
    """Return the first day of each bucket: days, weeks that end yesterday, or months."""
    days = [start_date + timedelta(days=index) for index in range(1, period)]
    if period == LostSalesPeriod.QUARTER:
        days = [day for day in days if (end_date - day).days % DAYS_PER_WEEK == 0]
    elif period == LostSalesPeriod.YEAR:
        days = [day for day in days if day.day == 1]
    return [start_date, *days]


def _sum_losses(
    stockouts: Sequence[Stockout], bucket_dates: list[date], first_known_dates: Mapping[str, date]
) -> list[LostSalesTotal]:
    """A bucket that ends by its currency's date in `first_known_dates` has no amount."""
    amounts: dict[str, list[int]] = defaultdict(lambda: [0] * len(bucket_dates))
    end_dates = [*bucket_dates[1:], date.max]
    for stockout in stockouts:
        first_index = bisect_right(end_dates, stockout.start_date)
        end_index = bisect_right(bucket_dates, stockout.end_date or date.max)
        # Differences of rounded running totals add up to the stock-out's own rounded amount.
        previous_losses: Counter[str] = Counter()
        for index in range(first_index, end_index):
            losses = stockout.estimate_loss(bucket_dates[0], end_dates[index])
            for currency, amount in losses.items():
                amounts[currency][index] += amount - previous_losses[currency]
                previous_losses[currency] = amount
    totals = [
        LostSalesTotal(
            currency=currency,
            amount=sum(bucket_amounts),
            buckets=[
                LostSalesBucket(
                    start_date=start_date,
                    amount=amount if amount or end_date > first_known_dates[currency] else None,
                )
                for start_date, end_date, amount in zip(
                    bucket_dates, end_dates, bucket_amounts, strict=True
                )
            ],
        )
        for currency, bucket_amounts in amounts.items()
    ]
    return sorted(totals, key=lambda total: -total.amount)


def _get_sort_key(stockout: Stockout, lost_sales: LostSales, sort: StockoutSort) -> SortKey:
    """An open stock-out has the latest date. Ties go by the units sold, then by the start date."""
    position, rate = stockout.position, stockout.sales.rate
    product_id, pool_id = position.product.id, position.pool.id
    start_ordinal = stockout.start_date.toordinal()
    values: tuple[float, float]
    match sort:
        case StockoutSort.TITLE:
            # The start date separates the stock-outs of one position.
            title = get_title_key(position.product.title)
            return (0, 0, 0, title, product_id, f"{pool_id}:{start_ordinal}")
        case StockoutSort.DATE:
            values = ((stockout.end_date or date.max).toordinal(), rate.unit_count)
        case StockoutSort.DAY_COUNT:
            values = (stockout.count_days(lost_sales.start_date, date.max), rate.unit_count)
        case StockoutSort.DAILY_UNITS:
            values = (float(rate.daily_units), rate.unit_count)
        case StockoutSort.AMOUNT:
            values = _get_loss_key(stockout, lost_sales)
    return (*values, start_ordinal, "", product_id, pool_id)


def _get_loss_key(stockout: Stockout, lost_sales: LostSales) -> tuple[int, int]:
    """Currencies are not comparable, so losses rank by the order of `totals`, then by amount."""
    losses = stockout.estimate_loss(lost_sales.start_date)
    for index, total in enumerate(lost_sales.totals):
        if total.currency in losses:
            return (-index, losses[total.currency])
    return (-len(lost_sales.totals), 0)


def _build_row(inventory: Inventory, stockout: Stockout, start_date: date) -> StockoutRow:
    rate = stockout.sales.rate
    return StockoutRow(
        **dict(build_identity(inventory, stockout.position)),
        start_date=stockout.start_date,
        last_date=stockout.end_date - timedelta(days=1) if stockout.end_date else None,
        day_count=stockout.count_days(start_date, date.max),
        daily_units=float(rate.daily_units) if rate.day_count else None,
        lost_amounts=list_amounts(stockout.estimate_loss(start_date)),
        is_discontinued=stockout.position.product.discontinued_on is not None,
    )
