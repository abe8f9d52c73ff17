import csv
import io
import re
import zipfile

from tallyport.organizations.data_export import EXPORT_LIMIT, INTERNAL_TABLE_NAMES
from tallyport.organizations.tables import list_tenant_tables
from tests.factories import Line
from tests.organizations.sample_rows import fill_all_tables


def download_tables(account) -> dict[str, list[dict[str, str]]]:
    response = account.client.get("/organization/export")
    archive = zipfile.ZipFile(io.BytesIO(response.content))
    return {
        name.removesuffix(".csv"): list(
            csv.DictReader(io.StringIO(archive.read(name).decode("utf-8-sig"), newline=""))
        )
        for name in archive.namelist()
        if name.endswith(".csv")
    }


def test_export_has_the_rows_of_every_table_and_of_no_other_organization(owner, other_owner):
    fill_all_tables(owner)
    fill_all_tables(other_owner)

    row_counts = {name: len(rows) for name, rows in download_tables(owner).items()}

    table_names = {table.name for table in list_tenant_tables()} - INTERNAL_TABLE_NAMES
    assert row_counts == dict.fromkeys(table_names | {"organization", "users"}, 1)


def test_exports_are_rate_limited_per_organization(owner, other_owner):
    for _ in range(EXPORT_LIMIT.max_count):
        download_tables(owner)

    assert owner.client.get("/organization/export").json()["code"] == "too_many_exports"
    assert other_owner.client.get("/organization/export").status_code == 200


def test_export_contains_no_credential(owner):
    fill_all_tables(owner)

    content = str(download_tables(owner))

    assert "stores.seller_id" in content
    assert re.findall(r"\w*(?:token|secret|hash|subscriptions\.external_id)\w*", content) == []


def test_text_stays_text(owner):
    owner.add_product("A", title='=HYPERLINK("x")')
    owner.add_product("B", title='Größe "L",\nzweite Zeile')

    titles = {row["title"] for row in download_tables(owner)["products"]}

    assert titles == {'\'=HYPERLINK("x")', 'Größe "L",\nzweite Zeile'}


def test_values_are_spelled_alike_on_every_database(owner):
    owner.add_order(Line(owner.add_product(), amount=1999))

    tables = download_tables(owner)

    [line] = tables["order_lines"]
    assert (line["purchased_at"], line["purchase_date"]) == ("2026-07-15 18:55:00", "2026-07-15")
    assert (line["sales_amount"], line["estimated_fee_amount"], line["kind"]) == (
        "1999",
        "",
        "sale",
    )
    assert tables["users"][0]["id"] == tables["memberships"][0]["user_id"] == str(owner.user_id)
