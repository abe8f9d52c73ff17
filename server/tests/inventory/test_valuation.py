import random

from tallyport.enums import Channel
from tallyport.inventory.valuation import allocate_units
from tallyport.models.inventory import LocationStock
from tallyport.models.products import ProductCost
from tests.factories import CANADA, US, Account
from tests.inventory.stock_factories import TODAY, get_date, get_json, set_stock


def test_value_by_category_counts_skus_without_cost(owner: Account) -> None:
    set_stock(owner, owner.add_product(unit_cost=500, category="Kitchen"), 10)
    set_stock(owner, owner.add_product(unit_cost=0, category="Kitchen"), 3)
    set_stock(owner, owner.add_product(), 7)

    (value,) = get_json(owner, "/inventory/value")["currencies"]

    assert (value["amount"], value["missing_cost_count"]) == (5000, 1)
    groups = [(group["name"], group["unit_count"]) for group in value["categories"]]
    assert groups == [("Kitchen", 13), (None, 7)]


def test_value_uses_the_cost_in_effect_today(owner: Account) -> None:
    product = owner.add_product(unit_cost=500)
    set_stock(owner, product, 10)
    with owner.write() as session:
        key = {"product_id": product.id, "organization_id": owner.organization_id}
        session.add(ProductCost(currency="USD", effective_date=TODAY, unit_cost=600, **key))
        session.add(ProductCost(currency="USD", effective_date=get_date(1), unit_cost=700, **key))

    assert get_json(owner, "/inventory/value")["currencies"][0]["amount"] == 6000


def test_value_by_location_splits_centres_and_the_warehouse(owner: Account) -> None:
    product = owner.add_product(unit_cost=100)
    set_stock(owner, product, 40)
    set_stock(owner, product, 5, channel=Channel.FBM)
    with owner.write() as session:
        key = {"product_id": product.id, "pool": US.id, "organization_id": owner.organization_id}
        session.add(LocationStock(location="PHX6", available=33, ledger_date=TODAY, **key))
        session.add(LocationStock(location="ONT8", available=11, ledger_date=TODAY, **key))

    (value,) = get_json(owner, "/inventory/value")["currencies"]

    groups = [(group["name"], group["channel"], group["amount"]) for group in value["locations"]]
    assert groups == [("PHX6", "FBA", 3000), ("ONT8", "FBA", 1000), (None, "FBM", 500)]


def test_currencies_are_never_summed(owner: Account) -> None:
    set_stock(owner, owner.add_product(unit_cost=500), 10)
    set_stock(owner, owner.add_product(unit_cost=700, marketplace=CANADA), 2, marketplace=CANADA)

    values = get_json(owner, "/inventory/value")["currencies"]

    assert [(entry["currency"], entry["amount"]) for entry in values] == [
        ("USD", 5000),
        ("CAD", 1400),
    ]


def test_allocated_units_add_up_to_the_available_units() -> None:
    generator = random.Random(1)
    for _ in range(500):
        balances = {
            str(index): generator.randint(1, 99) for index in range(generator.randint(1, 9))
        }
        unit_count = generator.randint(0, 500)

        assert sum(allocate_units(unit_count, balances).values()) == unit_count
