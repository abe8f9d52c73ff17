"""Mark the feedback campaigns whose deletion is running."""

import sqlalchemy as sa
from alembic import op

revision: str = "0006"
down_revision: str | None = "0005"


def upgrade() -> None:
    op.add_column(
        "feedback_campaigns",
        sa.Column("is_deleted", sa.Boolean(), nullable=False, server_default=sa.false()),
    )
