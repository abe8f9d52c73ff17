"""Search terms that had spend and no sales."""

from collections.abc import Iterator

from tallyport.ads.rows import get_wasted_spend
from tallyport.ads.scope import load_ad_scope
from tallyport.attention.context import AttentionContext, Finding
from tallyport.attention.schemas import WastedAdSpendFacts
from tallyport.enums import AdLevel
from tallyport.models.accounts import Tier


def find_wasted_ad_spend(context: AttentionContext) -> Iterator[Finding]:
    if not context.tier.includes(Tier.ALL_INCLUSIVE):
        return
    scope = load_ad_scope(context.session, context.scope, AdLevel.SEARCH_TERM)
    wasted = get_wasted_spend(context.session, context.cache, scope, context.window)
    if wasted and wasted.term_count:
        yield Finding(
            key=f"wasted_ad_spend:{context.scope.currency}",
            amount=wasted.spend_amount,
            facts=WastedAdSpendFacts(
                kind="wasted_ad_spend", term_count=wasted.term_count, click_count=wasted.click_count
            ),
        )
