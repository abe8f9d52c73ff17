from tests.analytics.queries import fetch_report
from tests.factories import Account, Line


def test_the_unknown_customer_has_a_detail_without_days(owner: Account) -> None:
    product = owner.add_product()
    owner.add_order(Line(product, amount=1000), buyer_key="a")
    owner.add_order(Line(product, amount=3000))

    detail = fetch_report(owner, "/analytics/ranking-detail", dimension="customer")

    assert (detail["row"]["current"]["revenue_amount"], detail["days"]) == (3000, [])
