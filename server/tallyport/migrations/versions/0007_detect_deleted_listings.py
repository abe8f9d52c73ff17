"""Replace the unused status of a listing with its presence in the synced listings report."""

import sqlalchemy as sa
from alembic import op

revision: str = "0007"
down_revision: str | None = "0006"


def upgrade() -> None:
    op.add_column("listings", sa.Column("is_listed", sa.Boolean(), nullable=True))
    op.drop_column("listings", "is_active")
    op.drop_column("listings", "status_read_at")
