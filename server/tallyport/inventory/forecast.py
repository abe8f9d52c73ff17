"""The 60-day forecast of one SKU."""

import math
from dataclasses import replace
from datetime import date, timedelta
from fractions import Fraction

import numpy as np

from tallyport.inventory.calibration import (
    CALIBRATION_WINDOW_DAYS,
    Calibration,
    DemandRange,
    calibrate_range,
    compute_demand_range,
)
from tallyport.inventory.demand import (
    FORECAST_HORIZON_DAYS,
    FORECAST_WINDOW_DAYS,
    FloatArray,
    forecast_daily_units,
)
from tallyport.inventory.pools import Pool
from tallyport.inventory.positions import Inventory, StockPosition
from tallyport.inventory.projection import (
    Arrival,
    Shortage,
    StockPath,
    StockProjection,
    find_shortage,
    project_path,
    project_stock,
)
from tallyport.inventory.restock import BUFFER_DAYS, RestockAdvice, compute_restock_advice
from tallyport.inventory.rows import build_stock_row, list_amounts
from tallyport.inventory.sales_history import MAX_PRODUCT_FILTER_SIZE, PoolSalesReader
from tallyport.inventory.schemas import (
    PoolForecast,
    ProductForecast,
    ProjectedDay,
    SalesBasis,
    StockArrival,
    StockShortage,
    StockSort,
)
from tallyport.inventory.stock_list import get_sort_key
from tallyport.services import Services


def build_product_forecast(
    services: Services, inventory: Inventory, product_id: int, sales_percent: int
) -> ProductForecast:
    positions = sorted(
        inventory.positions_by_product_id.get(product_id, ()),
        key=lambda position: get_sort_key(position, StockSort.URGENCY),
    )
    forecasts = []
    with services.database.read() as session:
        for position in positions:
            reader = PoolSalesReader(session, services.cache, position.pool)
            calibration = _get_calibration(services, reader, inventory, position.pool)
            demand = _forecast_demand_range(reader, position, calibration)
            forecasts.append(
                _build_pool_forecast(inventory, position, demand, sales_percent, bool(calibration))
            )
    return ProductForecast(pools=forecasts)


def compute_scaled_advice(position: StockPosition, sales_percent: int) -> RestockAdvice:
    return compute_restock_advice(
        available=position.available,
        inbound=position.inbound,
        daily_units=position.daily_units * Fraction(sales_percent, 100),
        lead_time=position.lead_time,
        today=position.pool.today,
        is_discontinued=position.product.discontinued_on is not None,
        has_sales_data=position.sales.rate.day_count > 0,
    )


def estimate_shortage(position: StockPosition, sales_percent: int = 100) -> Shortage | None:
    """Return the days without stock that remain even if the seller orders today."""
    day_count = position.lead_time.total_days
    if day_count == 0 or position.product.discontinued_on is not None:
        return None
    demand = np.cumsum(_forecast_units(position, day_count)) * sales_percent / 100
    path = project_path(position.available, position.arrivals, demand, position.pool.today)
    return find_shortage(path, day_count)


def build_shortage(position: StockPosition, sales_percent: int) -> StockShortage | None:
    shortage = estimate_shortage(position, sales_percent)
    if shortage is None:
        return None
    return StockShortage(
        start_date=position.pool.today + timedelta(days=shortage.start_index),
        end_date=position.pool.today + timedelta(days=shortage.end_index),
        day_count=shortage.day_count,
        lost_amounts=list_amounts(position.sales.estimate_revenue(shortage.lost_units)),
    )


def _forecast_units(position: StockPosition, day_count: int) -> FloatArray:
    daily_units = float(position.sales.forecast_rate.daily_units)
    pool = position.pool
    return forecast_daily_units(daily_units, pool.weekday_ratios, pool.today, day_count)


def _get_calibration(
    services: Services, reader: PoolSalesReader, inventory: Inventory, pool: Pool
) -> Calibration:
    """Backtest an evenly spaced sample of the pool's SKUs, once per version of its history."""

    def load_calibration() -> Calibration:
        product_ids = sorted(
            position.product.id for position in inventory.positions if position.pool is pool
        )
        sample_ids = product_ids[:: math.ceil(len(product_ids) / MAX_PRODUCT_FILTER_SIZE)]
        end_date = pool.history_end_date
        history = reader.load_history(sample_ids, end_date, CALIBRATION_WINDOW_DAYS)
        return calibrate_range(history)

    key = ("calibration", pool.organization_id, pool.store_id, pool.id)
    return services.cache.get_or_compute(key, pool.history_fingerprint, load_calibration)


def _forecast_demand_range(
    reader: PoolSalesReader, position: StockPosition, calibration: Calibration
) -> DemandRange:
    window = reader.load_history(
        [position.product.id], position.sales.end_date, FORECAST_WINDOW_DAYS
    )
    return compute_demand_range(
        # The extra day gives the stock at the end of the horizon.
        daily_forecast=_forecast_units(position, FORECAST_HORIZON_DAYS + 1),
        daily_units=float(position.sales.forecast_rate.daily_units),
        sample=window.unit_counts[window.is_sellable],
        calibration=calibration,
    )


def _build_pool_forecast(
    inventory: Inventory,
    position: StockPosition,
    demand: DemandRange,
    sales_percent: int,
    is_range_calibrated: bool,
) -> PoolForecast:
    pool, lead_time, today = position.pool, position.lead_time, position.pool.today
    sales_factor = Fraction(sales_percent, 100)
    daily_units = position.daily_units * sales_factor
    advice = compute_scaled_advice(position, sales_percent)
    stock = build_stock_row(inventory, replace(position, advice=advice))
    stock.daily_units = float(daily_units)
    demand = demand.scale(float(sales_factor))
    projection = project_stock(position.available, position.arrivals, demand, today)
    quantity = advice.restock_quantity
    return PoolForecast(
        stock=stock,
        stock_date=pool.marketplaces[0].get_local_date(position.taken_at),
        sales_percent=sales_percent,
        basis=_build_basis(position),
        production_days=lead_time.production_days,
        lead_days=lead_time.lead_days,
        buffer_days=BUFFER_DAYS,
        target_quantity=advice.target_quantity,
        currency=position.currency,
        restock_cost_amount=None if position.unit_cost is None else position.unit_cost * quantity,
        forecast_daily_units=float(position.sales.forecast_rate.daily_units * sales_factor),
        is_range_calibrated=is_range_calibrated,
        run_out_date=_find_run_out_date(projection.expected, today),
        earliest_run_out_date=_find_run_out_date(projection.low, today),
        latest_run_out_date=_find_run_out_date(projection.high, today),
        projection=_list_projected_days(projection, today),
        projection_with_order=_project_order(position, demand, quantity),
        arrivals=[StockArrival.model_validate(a, from_attributes=True) for a in position.arrivals],
        shortage=build_shortage(position, sales_percent),
    )


def _build_basis(position: StockPosition) -> SalesBasis:
    sales, pool = position.sales, position.pool
    return SalesBasis(
        unit_count=sales.rate.unit_count,
        day_count=sales.rate.day_count,
        excluded_day_count=sales.excluded_day_count,
        last_date=sales.end_date - timedelta(days=1),
        is_before_stockout=sales.end_date < pool.history_end_date,
        is_stale=pool.stale_history_date is not None,
    )


def _project_order(
    position: StockPosition, demand: DemandRange, quantity: int
) -> list[ProjectedDay]:
    if quantity == 0:
        return []
    today, arrival_index = position.pool.today, position.lead_time.total_days
    order = Arrival(today + timedelta(days=arrival_index), quantity)
    projection = project_stock(position.available, (*position.arrivals, order), demand, today)
    return _list_projected_days(projection, today)[arrival_index:]


def _find_run_out_date(path: StockPath, today: date) -> date | None:
    index = path.find_run_out_index()
    if index is None or index >= FORECAST_HORIZON_DAYS:
        return None
    return today + timedelta(days=index)


def _list_projected_days(projection: StockProjection, today: date) -> list[ProjectedDay]:
    paths = (projection.expected, projection.low, projection.high)
    rows = np.column_stack([path.opening_stock for path in paths]).round(1).tolist()
    return [
        ProjectedDay(date=today + timedelta(days=index), expected=expected, low=low, high=high)
        for index, (expected, low, high) in enumerate(rows)
    ]
