"""The headline figures and filter choices of the Inventory screen."""

from collections import Counter

from tallyport.inventory.lost_sales import get_lost_sales
from tallyport.inventory.positions import Inventory
from tallyport.inventory.rows import list_amounts
from tallyport.inventory.schemas import InventorySummary, LostSalesPeriod, StockSupplier
from tallyport.services import Services


def build_summary(services: Services, inventory: Inventory) -> InventorySummary:
    value_amounts: Counter[str] = Counter()
    at_risk_ids, missing_lead_time_ids, brands = set(), set(), set()
    for position in inventory.positions:
        product = position.product
        if (value_amount := position.value_amount) is not None:
            value_amounts[position.currency] += value_amount
        if position.advice.is_at_risk:
            at_risk_ids.add(product.id)
        if not position.lead_time.is_set and product.discontinued_on is None:
            missing_lead_time_ids.add(product.id)
        if product.brand:
            brands.add(product.brand)
    lost_totals = get_lost_sales(services, inventory, LostSalesPeriod.MONTH).totals
    stale_dates = (pool.stale_history_date for pool in inventory.pools)
    suppliers = [StockSupplier(id=key, name=name) for key, name in inventory.supplier_names.items()]
    return InventorySummary(
        sku_count=len(inventory.positions_by_product_id),
        at_risk_count=len(at_risk_ids),
        missing_lead_time_count=len(missing_lead_time_ids),
        value_amounts=list_amounts(value_amounts),
        lost_amounts=list_amounts({total.currency: total.amount for total in lost_totals}),
        stale_history_date=min(filter(None, stale_dates), default=None),
        brands=sorted(brands, key=str.casefold),
        suppliers=sorted(suppliers, key=lambda supplier: supplier.name.casefold()),
    )
