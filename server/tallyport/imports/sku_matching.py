"""Matches numeric SKUs across files, because a spreadsheet saves `00123` as `123`."""

from collections import defaultdict
from collections.abc import Collection, Iterable
from dataclasses import dataclass, field


class AmbiguousSkuError(Exception):
    def __init__(self, sku: str) -> None:
        super().__init__(f"sku {sku!r} matches several stored SKUs that have leading zeros")
        self.sku = sku


@dataclass(frozen=True)
class SkuRepairs:
    """Each mapping leads from a SKU that lost its leading zeros to the complete SKU."""

    file_skus: dict[str, str] = field(default_factory=dict)
    stored_skus: dict[str, str] = field(default_factory=dict)


def find_sku_repairs(file_skus: Collection[str], stored_skus: Collection[str]) -> SkuRepairs:
    """Restore the zeros on the side that lacks them. One SKU with zeros proves a file intact."""
    if padded_file_skus := _group_padded_skus(file_skus):
        return SkuRepairs(
            stored_skus={
                sku: padded_skus[0]
                for sku, padded_skus in padded_file_skus.items()
                if sku in stored_skus
                and sku not in file_skus
                and len(padded_skus) == 1
                and padded_skus[0] not in stored_skus
            }
        )
    repairs = SkuRepairs()
    for sku, padded_skus in _group_padded_skus(stored_skus).items():
        if sku in file_skus and sku not in stored_skus:
            if len(padded_skus) > 1:
                raise AmbiguousSkuError(sku)
            repairs.file_skus[sku] = padded_skus[0]
    return repairs


def _group_padded_skus(skus: Iterable[str]) -> dict[str, list[str]]:
    """Return the numeric SKUs that have leading zeros, by their form without the zeros."""
    groups: dict[str, list[str]] = defaultdict(list)
    for sku in skus:
        if sku.isdecimal() and sku.startswith("0") and sku != "0":
            groups[sku.lstrip("0") or "0"].append(sku)
    return groups
