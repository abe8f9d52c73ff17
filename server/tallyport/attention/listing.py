"""Ranks the findings of all sources by the money at stake."""

from operator import attrgetter

import numpy as np

from tallyport.analytics.catalog import load_product_labels
from tallyport.analytics.paging import select_page
from tallyport.attention.context import AttentionContext, Finding
from tallyport.attention.schemas import AttentionItem, AttentionPage, AttentionQuery
from tallyport.attention.snoozes import load_snoozes
from tallyport.attention.sources import ATTENTION_SOURCES


def load_attention_page(context: AttentionContext, query: AttentionQuery) -> AttentionPage:
    all_findings = _get_findings(context)
    snoozes = load_snoozes(context.session, context.scope.organization_id, context.now)
    findings = [finding for finding in all_findings if (finding.key in snoozes) == query.is_snoozed]
    indexes, next_cursor = select_page(
        np.array([-finding.amount for finding in findings], dtype=np.int64),
        np.array([finding.key for finding in findings], dtype=np.str_),
        query,
    )
    page = [findings[index] for index in indexes]
    labels = load_product_labels(context, [item.product_id for item in page if item.product_id])
    snoozed_count = sum(finding.key in snoozes for finding in all_findings)
    return AttentionPage(
        items=[
            AttentionItem(
                key=finding.key,
                currency=context.scope.currency,
                amount=finding.amount,
                product=labels.get(finding.product_id) if finding.product_id else None,
                facts=finding.facts,
                snoozed_until=snoozes.get(finding.key),
            )
            for finding in page
        ],
        next_cursor=next_cursor,
        open_count=len(all_findings) - snoozed_count,
        snoozed_count=snoozed_count,
    )


def _get_findings(context: AttentionContext) -> list[Finding]:
    """Return the findings in ascending order of their keys."""
    return context.cache.get_or_compute(
        ("attention", context.scope),
        # `inventory` comes from an earlier transaction, so it can be older than the data version.
        (context.get_data_version(), context.today, context.tier, context.inventory),
        lambda: sorted(
            (finding for find_items in ATTENTION_SOURCES for finding in find_items(context)),
            key=attrgetter("key"),
        ),
    )
