"""The input and output of a source of attention items."""

from dataclasses import dataclass
from datetime import date, timedelta

from tallyport.analytics.reader import SalesReader
from tallyport.analytics.scope import DateRange
from tallyport.attention.schemas import AttentionFacts
from tallyport.inventory.positions import Inventory
from tallyport.models.accounts import Tier

WINDOW_DAY_COUNT = 30


@dataclass(frozen=True)
class AttentionContext(SalesReader):
    tier: Tier
    inventory: Inventory

    @property
    def today(self) -> date:
        return self.get_today()

    @property
    def window(self) -> DateRange:
        """The last `WINDOW_DAY_COUNT` days, including today."""
        end_date = self.today + timedelta(days=1)
        return DateRange(end_date - timedelta(days=WINDOW_DAY_COUNT), end_date)


@dataclass(frozen=True)
class Finding:
    key: str
    """Identifies the problem across requests. Snoozes refer to it."""
    amount: int
    """The money at stake, in the scope's currency."""
    facts: AttentionFacts
    product_id: int | None = None
