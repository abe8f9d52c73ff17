"""Order ids that look random and encode the day and the position within it."""

import re
import zlib

_MODULUS = 10**14
_MULTIPLIER = 61_803_398_874_989
_INVERSE = pow(_MULTIPLIER, -1, _MODULUS)
_MAX_ORDERS_PER_DAY = 10**6
_ORDER_ID = re.compile(r"114-(\d{7})-(\d{7})")


def encode_order_id(seller_id: str, day_index: int, order_index: int) -> str:
    number = zlib.crc32(seller_id.encode()) + day_index * _MAX_ORDERS_PER_DAY + order_index
    high, low = divmod(number * _MULTIPLIER % _MODULUS, 10**7)
    return f"114-{high:07d}-{low:07d}"


def decode_order_id(seller_id: str, order_id: str) -> tuple[int, int] | None:
    """Return the day index and the order index, which are out of range for a foreign id."""
    match = _ORDER_ID.fullmatch(order_id)
    if match is None:
        return None
    number = int(match[1] + match[2]) * _INVERSE % _MODULUS - zlib.crc32(seller_id.encode())
    return divmod(number, _MAX_ORDERS_PER_DAY)
