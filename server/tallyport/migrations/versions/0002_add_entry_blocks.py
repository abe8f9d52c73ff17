"""Add the entry blocks that rankings read, filled from the stored orders, and widen an index.

The query and the format repeat those of `rollups` at this revision, which may change later.
"""

from collections.abc import Sequence
from itertools import groupby
from typing import Any

import numpy as np
import sqlalchemy as sa
from alembic import op

revision: str = "0002"
down_revision: str | None = "0001"

_DAYS = sa.text("SELECT DISTINCT organization_id, date FROM daily_totals ORDER BY 1, 2").columns(
    date=sa.Date()
)
_DAY_ENTRIES = sa.text("""
WITH lines AS (
  SELECT line.*, orders.buyer_key, count(shipment.fee_amount) > 0 AS has_posted_fee,
    CAST(coalesce(sum(shipment.fee_amount), 0) AS BIGINT) AS posted_fee,
    CAST(coalesce(sum(shipment.quantity), 0) AS BIGINT) AS posted_quantity
  FROM order_lines AS line
  JOIN orders ON orders.id = line.order_id
  LEFT JOIN order_transactions AS shipment ON shipment.product_id = line.product_id
    AND shipment.amazon_order_id = orders.amazon_order_id AND shipment.type = 'shipment'
  WHERE line.organization_id = :organization_id AND line.purchase_date = :date
    AND line.kind != 'canceled'
  GROUP BY line.product_id, line.order_id, line.kind, orders.id
), estimated_lines AS (
  SELECT lines.*, CAST(kind = 'sale' AS INTEGER) AS is_sale,
    CAST(kind = 'sale' AND revenue_amount IS NOT NULL
      AND (has_posted_fee OR estimated_fee_amount IS NOT NULL) AS INTEGER) AS has_fee,
    CASE
      WHEN NOT has_posted_fee THEN coalesce(estimated_fee_amount, 0)
      WHEN posted_quantity > 0 AND posted_quantity < quantity
        THEN posted_fee * (quantity - posted_quantity) / posted_quantity
      ELSE 0
    END AS estimated_fee
  FROM lines
), refunds AS (
  SELECT refund.*, orders.buyer_key, line.marketplace_id, line.channel,
    CAST(line.revenue_amount IS NOT NULL AND (line.estimated_fee_amount IS NOT NULL OR EXISTS (
      SELECT 1 FROM order_transactions AS shipment
      WHERE shipment.product_id = line.product_id
        AND shipment.amazon_order_id = orders.amazon_order_id AND shipment.type = 'shipment'
    )) AS INTEGER) AS has_fee
  FROM order_transactions AS refund
  JOIN orders ON orders.store_id = refund.store_id
    AND orders.amazon_order_id = refund.amazon_order_id
  JOIN order_lines AS line ON line.order_id = orders.id AND line.product_id = refund.product_id
  WHERE refund.organization_id = :organization_id AND refund.type = 'refund'
    AND refund.posted_date = :date AND line.kind = 'sale'
)
SELECT marketplace_id, channel, coalesce(buyer_key, ''), product_id, purchase_minute AS minute,
  is_sale * coalesce(sales_amount, 0) AS sales_amount,
  is_sale * coalesce(revenue_amount, 0) AS revenue_amount,
  is_sale * quantity AS unit_count,
  is_sale * CAST(line_index = 0 AS INTEGER) AS order_count,
  has_fee * (posted_fee + estimated_fee) AS fee_amount,
  has_fee * estimated_fee AS estimated_fee_amount,
  is_sale * CAST(is_price_estimated OR revenue_amount IS NULL AS INTEGER)
    AS estimated_price_line_count,
  has_fee * quantity AS known_fee_unit_count,
  has_fee * coalesce(revenue_amount, 0) AS known_fee_revenue_amount,
  0 AS known_fee_refund_amount
FROM estimated_lines
UNION ALL
SELECT marketplace_id, channel, coalesce(buyer_key, ''), product_id, posted_minute,
  0, 0, 0, 0, has_fee * fee_amount, 0, 0, 0, 0, has_fee * refund_amount
FROM refunds
ORDER BY marketplace_id, channel, product_id
""").bindparams(sa.bindparam("date", type_=sa.Date()))


def upgrade() -> None:
    index_name = "ix_product_daily_totals_product_id"
    op.drop_index(index_name, "product_daily_totals")
    op.create_index(index_name, "product_daily_totals", ["product_id", "date", "demand_unit_count"])
    _add_entry_blocks()


def _add_entry_blocks() -> None:
    integer_type = sa.BigInteger().with_variant(sa.Integer(), "sqlite")
    blocks = op.create_table(
        "entry_blocks",
        sa.Column("organization_id", integer_type, nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("marketplace_id", sa.String(), nullable=False),
        sa.Column(
            "channel",
            sa.Enum("FBA", "FBM", name="channel", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("entry_count", integer_type, nullable=False),
        sa.Column("numbers", sa.LargeBinary(), nullable=False),
        sa.Column("buyer_keys", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(
            ["organization_id"],
            ["organizations.id"],
            name=op.f("fk_entry_blocks_organization_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "organization_id", "date", "marketplace_id", "channel", name=op.f("pk_entry_blocks")
        ),
    )
    connection = op.get_bind()
    for day in connection.execute(_DAYS).mappings().all():
        entries = connection.execute(_DAY_ENTRIES, dict(day)).all()
        for _, rows in groupby(entries, lambda row: row[:2]):
            connection.execute(blocks.insert(), {**day, **_pack_block(list(rows))})


def _pack_block(rows: Sequence[Sequence[Any]]) -> dict[str, object]:
    marketplace_ids, channels, buyer_keys, *columns = zip(*rows, strict=True)
    numbers = np.array(columns, dtype=np.int64)
    return {
        "marketplace_id": marketplace_ids[0],
        "channel": channels[0],
        "entry_count": len(rows),
        "numbers": numbers.astype("<i4" if np.abs(numbers).max() < 2**31 else "<i8").tobytes(),
        "buyer_keys": np.array(buyer_keys, dtype=np.bytes_).tobytes(),
    }
