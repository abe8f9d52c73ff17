"""Drop the hourly totals, which requests now sum from the entry blocks."""

from alembic import op

revision: str = "0008"
down_revision: str | None = "0007"


def upgrade() -> None:
    op.drop_table("hourly_totals")
