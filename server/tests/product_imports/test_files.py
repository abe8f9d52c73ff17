import pytest

from tallyport.product_imports.files import open_product_file


@pytest.mark.parametrize(
    ("cost", "currency", "encoding"),
    [
        ("£5.50", "GBP", "cp1252"),
        ("5,50 €", "EUR", "cp1252"),
        ("€5", "EUR", "utf-8"),
        ("550円", "JPY", "cp932"),
    ],
)
def test_currency_symbol_survives_decoding(cost: str, currency: str, encoding: str) -> None:
    content = f"SKU\tCost\nMUG\t{cost}\nMUG1\t{cost}\n".encode(encoding)

    rows = open_product_file(content, currency, mapping=None).read_rows()

    assert [row.get_text("Cost") for row in rows] == [cost, cost]
