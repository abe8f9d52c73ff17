"""Alembic's entry point. `create_alembic_config` supplies the connection."""

from typing import Literal

from alembic import context

from tallyport.models.base import Base, UtcDateTime


def render_item(item_type: str, item: object, _context: object) -> str | Literal[False]:
    """Keep migrations independent of the application's own column types."""
    return "sa.DateTime()" if item_type == "type" and isinstance(item, UtcDateTime) else False


context.configure(
    connection=context.config.attributes["connection"],
    target_metadata=Base.metadata,
    render_item=render_item,
)
with context.begin_transaction():
    context.run_migrations()
