"""The conventions that the Listings and Catalog APIs share."""

from collections.abc import Iterable

from dev.fake_amazon.encoding import InvalidInputError, JsonObject
from dev.fake_amazon.gateway import MAX_BATCH_SIZE, Call

_DEFAULT_PAGE_SIZE = 10


def select_data_sets(call: Call, data_sets: JsonObject) -> JsonObject:
    names = call.get_list("includedData") or ["summaries"]
    return {name: data_sets[name] for name in names if name in data_sets}


def encode_search_results(call: Call, items: Iterable[JsonObject], item_count: int) -> JsonObject:
    page_size = int(call.get_parameter("pageSize") or _DEFAULT_PAGE_SIZE)
    if page_size > MAX_BATCH_SIZE:
        raise InvalidInputError(f"pageSize must not exceed {MAX_BATCH_SIZE}.")
    page = call.get_page(items, "pageToken", page_size)
    response: JsonObject = {"numberOfResults": item_count, "items": page.items}
    if page.next_token:
        response["pagination"] = {"nextToken": page.next_token}
    return response
