"""One listing's part of a cycle: read back the last price, decide, log, and then patch."""

from dataclasses import asdict, dataclass
from datetime import datetime, timedelta

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from tallyport.amazon.errors import (
    AmazonError,
    InvalidResponseError,
    RequestRejectedError,
    UnavailableError,
)
from tallyport.amazon.listing_prices import PatchResult, patch_listing_price
from tallyport.marketplaces import MARKETPLACES_BY_ID
from tallyport.models.notifications import NotificationEvent
from tallyport.models.products import Listing, Product
from tallyport.models.repricer import PriceChange, PriceChangeResult, RepricingFailure, Strategy
from tallyport.notifications.outbox import Notification, enqueue_notifications
from tallyport.repricer.decision import HoldReason, Market, decide_price
from tallyport.repricer.rules import build_pricing_rule, is_new_condition
from tallyport.repricer.state import RepricerState, load_repricer_state
from tallyport.repricer.ticks import CYCLE_INTERVAL
from tallyport.store_sync.store_jobs import StoreJob

_READ_BACK_TIMEOUT = 2 * CYCLE_INTERVAL
_UNREADABLE_TIMEOUT = timedelta(days=1)
"""Longer, because a failed read does not show that the price is not live."""
_MAX_MESSAGE_LENGTH = 500


@dataclass
class ListingCheck:
    step: StoreJob
    tick_at: datetime
    product: Product
    marketplace_id: str
    has_changed_data: bool = False

    def reprice_listing(self, market: Market | None) -> None:
        """The change commits before its patch, so a crash can neither lose nor repeat it.

        Settings are read in that transaction, so an edit during the cycle takes effect.
        """
        with self.step.job.write(is_data_change=False) as session:
            listing = self._get_listing(session)
            listing.repricing_tick_at = self.tick_at
            change = self._plan_change(session, listing, market)
        if change is not None and change.new_price is not None:
            self._send_price(change.id, change.new_price)

    def _get_listing(self, session: Session) -> Listing:
        return session.get_one(
            Listing, (self.product.id, self.marketplace_id), with_for_update=True
        )

    def _plan_change(
        self, session: Session, listing: Listing, market: Market | None
    ) -> PriceChange | None:
        changes = select(PriceChange).filter_by(
            product_id=listing.product_id, marketplace_id=listing.marketplace_id
        )
        if session.scalar(changes.where(PriceChange.tick_at > self.tick_at - CYCLE_INTERVAL)):
            return None
        if market is not None and listing.price != market.current_price:
            listing.price = market.current_price
            self.has_changed_data = True
        if pending_change := session.scalar(changes.filter_by(is_pending=True)):
            self._read_back_price(session, listing, pending_change, market)
            if pending_change.is_pending and market is not None:
                return None

        state = load_repricer_state(session, listing.organization_id, self.step.now)
        rule = build_pricing_rule(
            session.get(Strategy, listing.strategy_id) if listing.strategy_id else None,
            listing.min_price,
            listing.max_price,
        )
        is_enabled = listing.is_repriced and is_new_condition(listing.condition)
        if state != RepricerState.RUNNING or not is_enabled or rule is None:
            return None
        if market is None:
            if listing.repricing_failure != RepricingFailure.READ_FAILED:
                change = self._add_change(session, listing)
                self._fail_change(session, listing, change, RepricingFailure.READ_FAILED)
            return None

        target = decide_price(rule, market)
        if isinstance(target, HoldReason) or target.new_price == market.current_price:
            self._clear_failure(listing)
            return None
        if listing.repricing_failure == RepricingFailure.READ_FAILED:
            self._clear_failure(listing)
        result = PriceChangeResult.CLAMPED if target.clamped_to else PriceChangeResult.APPLIED
        return self._add_change(session, listing, result=result, is_pending=True, **asdict(target))

    def _read_back_price(
        self, session: Session, listing: Listing, change: PriceChange, market: Market | None
    ) -> None:
        age = self.tick_at - change.tick_at
        if market is None:
            if age >= _UNREADABLE_TIMEOUT:
                self._fail_change(session, listing, change, RepricingFailure.READ_FAILED)
        elif market.current_price == change.new_price:
            change.is_pending = False
            self.has_changed_data = True
            self._clear_failure(listing)
        elif age >= _READ_BACK_TIMEOUT:
            self._fail_change(session, listing, change, RepricingFailure.NOT_LIVE)

    def _send_price(self, change_id: int, price: int) -> None:
        try:
            result = patch_listing_price(
                self.step.client, self.marketplace_id, self.product.sku, price
            )
        except (UnavailableError, InvalidResponseError):
            return  # The outcome is unknown, so the change stays pending until it is read back.
        except RequestRejectedError as error:
            result = PatchResult(is_accepted=False, message=error.message)
        except AmazonError:
            self._discard_change(change_id)
            raise
        with self.step.job.write(is_data_change=False) as session:
            listing = self._get_listing(session)
            if result.is_accepted:
                listing.price = price
                return
            change = session.get_one(PriceChange, change_id)
            change.amazon_message = result.message[:_MAX_MESSAGE_LENGTH] if result.message else None
            self._fail_change(session, listing, change, RepricingFailure.REJECTED)

    def _discard_change(self, change_id: int) -> None:
        """A rate limit or a lost authorization had no effect, so the listing is due again."""
        with self.step.job.write(is_data_change=False) as session:
            session.execute(delete(PriceChange).filter_by(id=change_id))
            self._get_listing(session).repricing_tick_at = None

    def _add_change(self, session: Session, listing: Listing, **fields: object) -> PriceChange:
        now = self.step.now
        change = PriceChange(
            organization_id=listing.organization_id,
            product_id=listing.product_id,
            marketplace_id=listing.marketplace_id,
            currency=listing.currency,
            tick_at=self.tick_at,
            created_at=now,
            local_date=MARKETPLACES_BY_ID[listing.marketplace_id].get_local_date(now),
            old_price=listing.price,
            **fields,
        )
        session.add(change)
        self.has_changed_data = True
        return change

    def _clear_failure(self, listing: Listing) -> None:
        self.has_changed_data |= listing.repricing_failure is not None
        listing.repricing_failure = None

    def _fail_change(
        self, session: Session, listing: Listing, change: PriceChange, failure: RepricingFailure
    ) -> None:
        change.result, change.failure, change.is_pending = PriceChangeResult.FAILED, failure, False
        self.has_changed_data = True
        if not listing.is_repriced:
            return
        if listing.repricing_failure is None:
            self._notify_failure(session)
        listing.repricing_failure = failure

    def _notify_failure(self, session: Session) -> None:
        """Push at most once per cycle."""
        if self.step.get_state_time("notified_tick_at") == self.tick_at:
            return
        self.step.job.state["notified_tick_at"] = self.tick_at.isoformat()
        body = f"{self.product.title} could not be repriced. The repricer log has the details."
        enqueue_notifications(
            session,
            self.product.organization_id,
            NotificationEvent.REPRICER_ERROR,
            [Notification("Repricing failed", body, record_id=self.product.id)],
            self.step.now,
        )
