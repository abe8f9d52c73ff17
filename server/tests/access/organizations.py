"""A development server with organizations that hold a record of every kind."""

from dataclasses import dataclass
from typing import Any

from fastapi.testclient import TestClient
from sqlalchemy import select

from tallyport.database import Database
from tallyport.models.base import Base

ID_COLUMNS_BY_PARAMETER = {
    "campaign_id": "feedback_campaigns.id",
    "expense_id": "expenses.id",
    "import_id": "report_imports.id",
    "invitation_id": "invitations.id",
    "item_id": "scout_items.id",
    "order_id": "orders.id",
    "plan_id": "purchase_plans.id",
    "product_id": "products.id",
    "product_import_id": "product_imports.id",
    "scout_product_id": "scout_products.id",
    "store_id": "stores.id",
    "strategy_id": "strategies.id",
    "supplier_id": "suppliers.id",
    "user_id": "memberships.user_id",
}


@dataclass
class SeededOrganization:
    id: int
    token: str
    database: Database

    def read_record_ids(self) -> dict[str, Any]:
        """Return the id of one record for each parameter name."""
        record_ids = {}
        with self.database.read() as session:
            for parameter, column_path in ID_COLUMNS_BY_PARAMETER.items():
                table_name, column_name = column_path.split(".")
                table = Base.metadata.tables[table_name]
                statement = select(table.c[column_name]).filter_by(organization_id=self.id)
                record_id = session.scalars(statement.limit(1)).one()
                record_ids[parameter] = record_id if isinstance(record_id, int) else str(record_id)
        return record_ids

    def read_rows(self) -> dict[str, list[str]]:
        with self.database.read() as session:
            return {
                table.name: sorted(
                    map(repr, session.execute(select(table).filter_by(organization_id=self.id)))
                )
                for table in Base.metadata.sorted_tables
                if "organization_id" in table.c
            }


def create_organization(client: TestClient, **account_options: Any) -> SeededOrganization:
    account = client.post("/dev/accounts", json=account_options).raise_for_status().json()
    database = client.app.state.services.database
    return SeededOrganization(account["organization_id"], account["token"], database)


def create_complete_organization(client: TestClient) -> SeededOrganization:
    """Add the kinds of record that the generated store lacks."""
    organization = create_organization(client, scenario="small")
    headers = {"Authorization": f"Bearer {organization.token}"}
    invitation = {"email": "invitee@example.com", "role": "viewer"}
    cost_file = {"file": ("costs.csv", b"SKU,Cost\nA,5.50\n")}
    responses = [
        client.post("/team/invitations", json=invitation, headers=headers),
        client.post("/imports/reports", files=cost_file, headers=headers),
        client.post(
            "/imports/products", files=cost_file, data={"currency": "USD"}, headers=headers
        ),
    ]
    for response in responses:
        response.raise_for_status()
    return organization
