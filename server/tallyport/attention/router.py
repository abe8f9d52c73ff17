from typing import Annotated

from fastapi import APIRouter, Query

from tallyport.analytics.scope import create_scope
from tallyport.attention.context import AttentionContext
from tallyport.attention.listing import load_attention_page
from tallyport.attention.schemas import AttentionPage, AttentionQuery, ItemKey, SnoozeRequest
from tallyport.attention.snoozes import delete_snooze, set_snooze
from tallyport.auth.access import StarterOperator, StarterViewer
from tallyport.inventory.positions import get_inventory

router = APIRouter(prefix="/attention", tags=["attention"])


@router.get("")
def list_attention_items(
    caller: StarterViewer, query: Annotated[AttentionQuery, Query()]
) -> AttentionPage:
    scope = create_scope(caller.organization_id, query.currency, query.marketplace_id)
    inventory = get_inventory(caller.services, caller.organization_id, caller.now)
    with caller.read() as session:
        context = AttentionContext(
            session, caller.services.cache, scope, caller.now, caller.tier, inventory
        )
        return load_attention_page(context, query)


@router.put("/snoozes/{item_key}", status_code=204)
def snooze_attention_item(caller: StarterOperator, item_key: ItemKey, body: SnoozeRequest) -> None:
    with caller.write() as session:
        set_snooze(session, caller.organization_id, item_key, caller.now, body.day_count)


@router.delete("/snoozes/{item_key}", status_code=204)
def restore_attention_item(caller: StarterOperator, item_key: ItemKey) -> None:
    with caller.write() as session:
        delete_snooze(session, caller.organization_id, item_key)
