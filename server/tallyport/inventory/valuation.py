"""Asset value: available units × current cost, by category and by location."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field

from sqlalchemy import select
from sqlalchemy.orm import Session

from tallyport.enums import Channel
from tallyport.inventory.positions import Inventory, StockPosition, count_skus
from tallyport.inventory.schemas import AssetValue, InventoryValue, ValueGroup
from tallyport.models.inventory import LocationStock
from tallyport.services import Services

_Balances = Mapping[tuple[int, str], Mapping[str, int]]
_GroupKey = tuple[str | None, Channel | None]


@dataclass
class _Total:
    amount: int = 0
    unit_count: int = 0
    missing_cost_product_ids: set[int] = field(default_factory=set)

    def add_units(self, position: StockPosition, unit_count: int) -> None:
        self.unit_count += unit_count
        if position.unit_cost is None:
            self.missing_cost_product_ids.add(position.product.id)
        else:
            self.amount += unit_count * position.unit_cost


def allocate_units(unit_count: int, balances: Mapping[str, int]) -> dict[str, int]:
    """Split `unit_count` in proportion to `balances`, into whole shares with the same sum.

    The ledger lags the stock level and includes reserved units, so it gives only proportions.
    """
    balance_total = sum(balances.values())
    shares = {}
    running_balance = allocated_count = 0
    for location, balance in balances.items():
        running_balance += balance
        shares[location] = unit_count * running_balance // balance_total - allocated_count
        allocated_count += shares[location]
    return shares


def get_asset_values(
    services: Services, organization_id: int, inventory: Inventory
) -> InventoryValue:
    def load_value() -> InventoryValue:
        with services.database.read() as session:
            return _build_inventory_value(session, organization_id, inventory)

    key = ("inventory_value", organization_id, inventory.marketplace_id)
    return services.cache.get_or_compute(key, inventory, load_value)


def _build_inventory_value(
    session: Session, organization_id: int, inventory: Inventory
) -> InventoryValue:
    balances: dict[tuple[int, str], dict[str, int]] = defaultdict(dict)
    for product_id, pool_id, location, available in session.connection().execute(
        select(
            LocationStock.product_id,
            LocationStock.pool,
            LocationStock.location,
            LocationStock.available,
        )
        .where(LocationStock.organization_id == organization_id, LocationStock.available > 0)
        .order_by(LocationStock.location)
    ):
        balances[product_id, pool_id][location] = available
    positions_by_currency = defaultdict(list)
    for position in inventory.positions:
        if position.available > 0:
            positions_by_currency[position.currency].append(position)
    values = [
        _value_positions(currency, positions, balances)
        for currency, positions in positions_by_currency.items()
    ]
    return InventoryValue(currencies=sorted(values, key=lambda value: -value.unit_count))


def _value_positions(
    currency: str, positions: Sequence[StockPosition], balances: _Balances
) -> AssetValue:
    total = _Total()
    categories: dict[_GroupKey, _Total] = defaultdict(_Total)
    locations: dict[_GroupKey, _Total] = defaultdict(_Total)
    for position in positions:
        available, channel = position.available, position.pool.channel
        total.add_units(position, available)
        categories[position.product.category, None].add_units(position, available)
        if ledger_balances := balances.get((position.product.id, position.pool.id)):
            for location, unit_count in allocate_units(available, ledger_balances).items():
                if unit_count:
                    locations[location, channel].add_units(position, unit_count)
        else:
            locations[None, channel].add_units(position, available)
    return AssetValue(
        currency=currency,
        amount=total.amount,
        unit_count=total.unit_count,
        sku_count=count_skus(positions),
        missing_cost_count=len(total.missing_cost_product_ids),
        categories=_list_groups(categories),
        locations=_list_groups(locations),
    )


def _list_groups(totals: Mapping[_GroupKey, _Total]) -> list[ValueGroup]:
    groups = [
        ValueGroup(
            name=name,
            channel=channel,
            amount=total.amount,
            unit_count=total.unit_count,
            missing_cost_count=len(total.missing_cost_product_ids),
        )
        for (name, channel), total in totals.items()
    ]
    return sorted(groups, key=lambda group: (-group.amount, -group.unit_count))
