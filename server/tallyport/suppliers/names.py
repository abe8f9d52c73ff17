"""Supplier names are unique within an organization, ignoring letter case and spacing."""


def normalize_supplier_name(name: str) -> str:
    return " ".join(name.split()).casefold()
