"""Add the version of an organization's corrected orders."""

import sqlalchemy as sa
from alembic import op

revision: str = "0004"
down_revision: str | None = "0003"


def upgrade() -> None:
    integer_type = sa.BigInteger().with_variant(sa.Integer(), "sqlite")
    op.add_column(
        "organizations",
        sa.Column("correction_version", integer_type, nullable=False, server_default="0"),
    )
