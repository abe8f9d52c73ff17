"""Supplier names are unique within an organization, ignoring letter case and spacing."""

import unicodedata


def normalize_supplier_name(name: str) -> str:
    return " ".join(unicodedata.normalize("NFKC", name).split()).casefold()
