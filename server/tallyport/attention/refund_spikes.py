"""SKUs whose refund rate is rising."""

from collections.abc import Iterator
from datetime import timedelta

from tallyport.analytics.refund_rates import get_refund_rates
from tallyport.analytics.scope import DateRange
from tallyport.attention.context import AttentionContext, Finding
from tallyport.attention.schemas import RefundSpikeFacts


def find_refund_spikes(context: AttentionContext) -> Iterator[Finding]:
    window = context.window
    previous_window = DateRange(window.start_date - timedelta(window.day_count), window.start_date)
    rates = get_refund_rates(context, window, previous_window)
    for product_id, figures in rates.by_product_id.items():
        if not figures.is_rising or figures.rate is None or figures.previous_rate is None:
            continue
        yield Finding(
            key=f"refund_spike:{product_id}:{context.scope.currency}",
            amount=round(figures.refund_amount * (1 - figures.previous_rate / figures.rate)),
            product_id=product_id,
            facts=RefundSpikeFacts(
                kind="refund_spike",
                sold_unit_count=figures.sold_unit_count,
                refunded_unit_count=figures.refunded_unit_count,
                refund_amount=figures.refund_amount,
                rate=figures.rate,
                previous_rate=figures.previous_rate,
                main_reason=next((entry.reason for entry in figures.reasons if entry.reason), None),
            ),
        )
