"""Drop the cost that each product total copied from `product_costs`."""

from alembic import op

revision: str = "0005"
down_revision: str | None = "0004"


def upgrade() -> None:
    op.drop_column("product_daily_totals", "unit_cost")
