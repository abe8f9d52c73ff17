"""Everything that the fake remembers between requests."""

import threading
from collections import defaultdict, deque
from collections.abc import Callable
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from typing import Any, Literal

from cachetools import LRUCache

from dev.fake_amazon.ads.state import FakeAds
from dev.fake_amazon.faults import FaultInjector
from dev.fake_amazon.paging import Paginator
from dev.fake_amazon.seller import Seller
from tallyport.clock import Clock

APPLICATION_ID = "amzn1.sp.solution.fake"
CLIENT_ID = "amzn1.application-oa2-client.fake"
CLIENT_SECRET = "fake-client-secret"


@dataclass(frozen=True)
class RateLimit:
    requests_per_second: float
    burst: int


@dataclass
class TokenBucket:
    token_count: float
    updated_at: datetime

    def take_token(self, limit: RateLimit, now: datetime) -> bool:
        refill = (now - self.updated_at).total_seconds() * limit.requests_per_second
        self.token_count = min(limit.burst, self.token_count + refill)
        self.updated_at = now
        # The tolerance covers a client whose wait was rounded to whole microseconds.
        if self.token_count < 1 - 1e-4:
            return False
        self.token_count -= 1
        return True


@dataclass(frozen=True)
class Grant:
    """An authorization code or an access token."""

    seller: Seller
    token_version: int
    expires_at: datetime
    redirect_uri: str | None = None


@dataclass
class LoggedRequest:
    operation: str
    time: datetime
    raw_path: str
    query: dict[str, str]
    headers: dict[str, str]
    body: Any
    status_code: int = 0


@dataclass(frozen=True)
class ReportDocument:
    content: bytes
    """The bytes before compression."""
    charset: str | None = "UTF-8"
    is_compressed: bool = True


ReportOutcome = ReportDocument | Literal["CANCELLED", "FATAL"]


@dataclass
class Report:
    id: str
    seller: Seller
    report_type: str
    marketplace_ids: list[str]
    options: dict[str, str]
    start: datetime
    end: datetime
    created_at: datetime
    outcome: ReportOutcome | None = None


@dataclass
class FakeAmazon:
    clock: Clock
    enforces_rate_limits: bool = True
    report_delay: timedelta = timedelta(minutes=2)
    client_secret: str = CLIENT_SECRET
    max_page_size: int = 500
    """Lower it to make a small result span several pages."""
    sellers: dict[str, Seller] = field(default_factory=dict)
    seller_factories: dict[str, Callable[[], Seller]] = field(default_factory=dict)
    """Accounts that the consent page creates on request, by their label."""
    ads: FakeAds = field(default_factory=FakeAds)
    faults: FaultInjector = field(default_factory=FaultInjector)
    request_log: deque[LoggedRequest] = field(default_factory=lambda: deque(maxlen=20_000))
    lock: threading.RLock = field(default_factory=threading.RLock)
    """Held during each operation. Hold it to change a seller while requests are served."""
    authorization_codes: dict[str, Grant] = field(default_factory=dict)
    access_tokens: dict[str, Grant] = field(default_factory=dict)
    buckets: dict[tuple[str, str], TokenBucket] = field(default_factory=dict)
    paginator: Paginator = field(default_factory=Paginator)
    reports: LRUCache[str, Report] = field(default_factory=lambda: LRUCache(maxsize=2_000))
    report_scripts: dict[str, deque[ReportOutcome]] = field(
        default_factory=lambda: defaultdict(deque)
    )

    def add_seller(self, seller: Seller) -> Seller:
        self.sellers[seller.id] = seller
        return seller

    def add_report_script(self, report_type: str, *outcomes: ReportOutcome) -> None:
        """Give one of `outcomes` to each of the next created reports of `report_type`."""
        self.report_scripts[report_type].extend(outcomes)

    def get_requests(self, operation: str) -> list[LoggedRequest]:
        return [request for request in self.request_log if request.operation == operation]

    def take_token(self, seller: Seller, bucket_name: str, limit: RateLimit) -> bool:
        """Return whether `seller` is within `limit`, and count the request if so."""
        if not self.enforces_rate_limits:
            return True
        now = self.clock.get_time()
        bucket = self.buckets.setdefault((seller.id, bucket_name), TokenBucket(limit.burst, now))
        return bucket.take_token(limit, now)
