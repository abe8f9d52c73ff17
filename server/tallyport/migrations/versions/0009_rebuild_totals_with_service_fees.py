"""Queue a rebuild of the days on which a fee that shipped no unit replaced a line's estimate."""

from collections import defaultdict
from datetime import datetime

import sqlalchemy as sa
from alembic import op

revision: str = "0009"
down_revision: str | None = "0008"

_AFFECTED_DATES = sa.text("""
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
    connection = op.get_bind()
    dates_by_organization_id: dict[int, list[str]] = defaultdict(list)
    for organization_id, day in connection.execute(_AFFECTED_DATES):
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
