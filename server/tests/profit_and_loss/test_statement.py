import csv
import io
from datetime import date

from tallyport.enums import AccountTransactionCategory as Category
from tallyport.models.finances import ProductReturn
from tallyport.profit_and_loss.account_amounts import AccountAmount
from tallyport.profit_and_loss.advertising import compute_ad_spend
from tests.analytics.queries import get_past_time
from tests.factories import CANADA, US, Line
from tests.profit_and_loss.statements import (
    RANGE,
    add_account_transaction,
    fetch_statement,
    get_lines,
)


def test_net_profit_follows_from_profit_and_the_account_lines(owner):
    product = owner.add_product(unit_cost=500)
    order = owner.add_order(Line(product, 10, 20_000, posted_fee=3000))
    owner.add_refund(order, product, 2000, fee_credit=240)
    add_account_transaction(owner, Category.STORAGE, -700)
    add_account_transaction(owner, Category.ADVERTISING, -1100)
    add_account_transaction(owner, Category.REIMBURSEMENT, 300)
    add_account_transaction(owner, Category.STORAGE, -9999, CANADA)
    with owner.write() as session:
        session.add_all(
            ProductReturn(
                organization_id=owner.organization_id,
                store_id=product.store_id,
                product_id=product.id,
                amazon_order_id=order.amazon_order_id,
                return_date=date(2026, 7, 15),
                reason="UNWANTED_ITEM",
                is_sellable=is_sellable,
                quantity=1,
            )
            for is_sellable in (True, False)
        )

    total = fetch_statement(owner)["total"]

    assert get_lines(total) == {
        "revenue": 20_000,
        "refunds": -2000,
        "referral_fees": -2760,
        "product_costs": -5000,
        "advertising": -1100,
        "storage_fees": -700,
        "reimbursements": 300,
        "returned_stock": 500,
    }
    assert (total["profit_amount"], total["net_profit_amount"]) == (10_240, 9240)


def test_sales_without_a_cost_are_taken_out_in_one_line(owner):
    owner.add_order(Line(owner.add_product(unit_cost=500), estimated_fee=300))
    owner.add_order(Line(owner.add_product(), amount=1000, posted_fee=150))

    total = fetch_statement(owner)["total"]

    assert get_lines(total)["uncovered_sales"] == -850
    assert sum(line["amount"] for line in total["order_lines"]) == total["profit_amount"] == 1200
    assert total["is_estimated"]


def test_net_profit_is_unknown_without_any_cost(owner):
    owner.add_order(Line(owner.add_product(), posted_fee=150))

    assert fetch_statement(owner)["total"]["net_profit_amount"] is None


def test_the_export_has_a_column_for_each_month(owner):
    product = owner.add_product(unit_cost=500)
    owner.add_order(Line(product, posted_fee=300), purchased_at=get_past_time(20))
    owner.add_order(Line(product, posted_fee=450))

    response = owner.client.get("/exports/profit-and-loss", params=RANGE)

    rows = list(csv.reader(io.StringIO(response.content.decode("utf-8-sig"))))
    assert rows[0] == ["Line", "Currency", "2026-06", "2026-07", "Total"]
    assert rows[-1] == ["Net profit", "USD", "12.00", "10.50", "22.50"]


def test_reported_ad_spend_replaces_the_charges_of_the_days_it_covers():
    days = [date(2026, 7, day) for day in (1, 2, 3)]
    charges = [AccountAmount(Category.ADVERTISING, US.id, day, -500) for day in days]

    spend = compute_ad_spend(charges, {(US.id, days[1]): 120, (US.id, days[2]): 0})

    assert [spend[day] for day in days] == [500, 120, 0]
