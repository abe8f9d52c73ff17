"""Add the correction version and the marks of deleted records, and drop unread data.

It also queues a rebuild of the days on which a service fee replaced a line's fee estimate.
"""

from collections import defaultdict
from datetime import datetime

import sqlalchemy as sa
from alembic import op

revision: str = "0004"
down_revision: str | None = "0003"

_INTEGER_TYPE = sa.BigInteger().with_variant(sa.Integer(), "sqlite")
_SERVICE_FEE_DATES = sa.text("""
SELECT fee.organization_id, line.purchase_date AS date
FROM order_transactions AS fee
JOIN orders ON orders.store_id = fee.store_id AND orders.amazon_order_id = fee.amazon_order_id
JOIN order_lines AS line ON line.order_id = orders.id AND line.product_id = fee.product_id
WHERE fee.type = 'shipment' AND fee.quantity = 0
UNION
SELECT fee.organization_id, refund.posted_date
FROM order_transactions AS fee
JOIN order_transactions AS refund ON refund.product_id = fee.product_id
  AND refund.amazon_order_id = fee.amazon_order_id AND refund.type = 'refund'
WHERE fee.type = 'shipment' AND fee.quantity = 0
ORDER BY 1, 2
""").columns(date=sa.Date())
_JOBS = sa.table(
    "jobs",
    *map(sa.column, ("name", "key", "organization_id", "failure_count")),
    sa.column("state", sa.JSON()),
    sa.column("run_at", sa.DateTime()),
)


def upgrade() -> None:
    op.add_column(
        "organizations",
        sa.Column("correction_version", _INTEGER_TYPE, nullable=False, server_default="0"),
    )
    op.add_column(
        "feedback_campaigns",
        sa.Column("is_deleted", sa.Boolean(), nullable=False, server_default=sa.false()),
    )
    op.add_column("listings", sa.Column("is_listed", sa.Boolean(), nullable=True))
    _add_removed_stocks()
    op.drop_column("listings", "is_active")
    op.drop_column("listings", "status_read_at")
    op.drop_column("product_daily_totals", "unit_cost")
    op.drop_table("hourly_totals")
    _queue_totals_rebuilds()


def _add_removed_stocks() -> None:
    op.create_table(
        "removed_stocks",
        sa.Column("product_id", _INTEGER_TYPE, nullable=False),
        sa.Column("pool", sa.String(), nullable=False),
        sa.Column("organization_id", _INTEGER_TYPE, nullable=False),
        sa.Column("removed_on", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(
            ["organization_id"],
            ["organizations.id"],
            name=op.f("fk_removed_stocks_organization_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["product_id"],
            ["products.id"],
            name=op.f("fk_removed_stocks_product_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("product_id", "pool", name=op.f("pk_removed_stocks")),
    )
    op.create_index("ix_removed_stocks_organization_id", "removed_stocks", ["organization_id"])


def _queue_totals_rebuilds() -> None:
    connection = op.get_bind()
    dates_by_organization_id: dict[int, list[str]] = defaultdict(list)
    for organization_id, day in connection.execute(_SERVICE_FEE_DATES):
        dates_by_organization_id[organization_id].append(day.isoformat())
    for organization_id, dates in dates_by_organization_id.items():
        connection.execute(
            _JOBS.insert().values(
                name="rebuild_totals",
                key=f"{revision}:{organization_id}",
                organization_id=organization_id,
                failure_count=0,
                state={"dates": dates},
                run_at=datetime(2000, 1, 1),  # noqa: DTZ001
            )
        )
