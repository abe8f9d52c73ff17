"""Index price changes by result."""

from alembic import op

revision: str = "0003"
down_revision: str | None = "0002"


def upgrade() -> None:
    op.create_index(
        "ix_price_changes_result",
        "price_changes",
        ["organization_id", "result", "local_date", "id"],
        unique=False,
    )
