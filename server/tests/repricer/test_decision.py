from dataclasses import replace

import pytest
from hypothesis import given
from hypothesis import strategies as st

from tallyport.amazon.pricing import Offer
from tallyport.models.repricer import PriceLimit, StrategyType
from tallyport.repricer.decision import HoldReason, Market, PriceTarget, PricingRule, decide_price

MATCH = PricingRule(StrategyType.MATCH_LOWEST, 1000, 1500)
BEAT = PricingRule(StrategyType.BEAT_LOWEST, 1000, 1500, beat_by=50)
BUY_BOX = PricingRule(StrategyType.MATCH_BUYBOX, 1000, 1500)
WINNERS = [Offer(1100, is_buy_box_winner=True), Offer(1200, is_buy_box_winner=True)]


@pytest.mark.parametrize(
    ("rule", "offers", "expected_price", "expected_limit"),
    [
        (BEAT, [Offer(980)], 1000, PriceLimit.MIN),
        (BEAT, [Offer(1050)], 1000, None),
        (MATCH, [Offer(1400)], 1400, None),
        (MATCH, [Offer(9000)], 1500, PriceLimit.MAX),
        (MATCH, [Offer(900, shipping_amount=499), Offer(1300)], 1300, None),
        (MATCH, [Offer(1010, is_own=True), Offer(1300)], 1300, None),
        (replace(MATCH, excludes_fbm=True), [Offer(1100, is_fba=False), Offer(1300)], 1300, None),
        (BUY_BOX, [Offer(1050), *WINNERS], 1100, None),
        (BUY_BOX, WINNERS[::-1], 1100, None),
    ],
)
def test_target_price_follows_the_rule_within_its_limits(
    rule, offers, expected_price, expected_limit
):
    target = decide_price(rule, Market(1200, True, offers))

    assert (target.new_price, target.clamped_to) == (expected_price, expected_limit)


def test_own_shipping_is_subtracted_before_clamping():
    own_offer = Offer(1200, shipping_amount=400, is_fba=False, is_own=True)

    assert decide_price(MATCH, Market(1200, False, [own_offer, Offer(1700)])).new_price == 1300


@pytest.mark.parametrize(
    ("rule", "is_fba", "offers", "expected_reason"),
    [
        (MATCH, True, [], HoldReason.NO_COMPETITOR),
        (BEAT, True, [Offer(1200, is_own=True)], HoldReason.NO_COMPETITOR),
        (BUY_BOX, True, [Offer(1100)], HoldReason.NO_BUY_BOX),
        (BUY_BOX, True, [WINNERS[0], replace(WINNERS[1], is_own=True)], HoldReason.OWNS_BUY_BOX),
        (MATCH, False, [Offer(1100)], HoldReason.OWN_SHIPPING_UNKNOWN),
    ],
)
def test_price_is_held_with_a_reason(rule, is_fba, offers, expected_reason):
    assert decide_price(rule, Market(1200, is_fba, offers)) == expected_reason


amounts = st.integers(0, 5_000)
flags = st.booleans()
offer_lists = st.lists(st.builds(Offer, amounts, amounts, flags, flags, flags), max_size=8)


@st.composite
def generate_rules(draw):
    limits = sorted(draw(st.lists(st.integers(1, 5_000), min_size=2, max_size=2)))
    return PricingRule(draw(st.sampled_from(StrategyType)), *limits, draw(amounts), draw(flags))


@given(generate_rules(), amounts, flags, offer_lists)
def test_no_offers_take_a_price_outside_its_limits(rule, price, is_fba, offers):
    decision = decide_price(rule, Market(price, is_fba, offers))

    assert isinstance(decision, HoldReason) or (
        rule.min_price <= decision.new_price <= rule.max_price
    )


@given(generate_rules(), generate_rules(), amounts, amounts, offer_lists)
def test_two_own_skus_never_undercut_each_other(fba_rule, fbm_rule, price, shipping, offers):
    competitors = [replace(offer, is_own=False) for offer in offers]

    def run_cycle(own_offers):
        next_offers = []
        for rule, offer in zip((fba_rule, fbm_rule), own_offers, strict=True):
            market = Market(offer.price_amount, offer.is_fba, [*competitors, *own_offers])
            decision = decide_price(rule, market)
            is_held = not isinstance(decision, PriceTarget)
            next_offers.append(
                offer if is_held else replace(offer, price_amount=decision.new_price)
            )
        return next_offers

    first_offers = run_cycle(
        [Offer(price, is_own=True), Offer(price, shipping, is_fba=False, is_own=True)]
    )

    assert run_cycle(first_offers) == first_offers
