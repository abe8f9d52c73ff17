"""The tables that hold an organization's data, read from the metadata so that none is missed."""

from sqlalchemy import Table

from tallyport.models.base import Base


def list_tenant_tables() -> list[Table]:
    """Return the tables with an `organization_id`, each after the tables that it references."""
    return [table for table in Base.metadata.sorted_tables if "organization_id" in table.c]
