from typing import Annotated, Literal
from uuid import UUID

from pydantic import BaseModel, Field, StringConstraints

from tallyport.api.fields import Name, RequestModel
from tallyport.api.pagination import PageQuery
from tallyport.feedback.eligibility import WINDOW_END_DAYS, WINDOW_START_DAYS
from tallyport.feedback.templates import PlaceholderValues
from tallyport.models.feedback import FeedbackMethod, FeedbackStatus
from tallyport.orders.schemas import ReviewRequest

Subject = Annotated[
    str, StringConstraints(min_length=1, max_length=120, pattern=r"^[^\x00-\x1f\x7f]*$")
]
Body = Annotated[
    str,
    StringConstraints(
        min_length=1, max_length=2000, pattern=r"^[^\x00-\x08\x0b\x0c\x0e-\x1f\x7f]*$"
    ),
]
DelayDays = Annotated[int, Field(ge=WINDOW_START_DAYS, lt=WINDOW_END_DAYS)]


class FeedbackTemplate(RequestModel):
    subject: Subject
    body: Body


class FeedbackCampaignCreation(FeedbackTemplate):
    """A new campaign is inactive."""

    id: UUID
    name: Name
    delay_days: DelayDays
    skips_refunded: bool = True
    method: FeedbackMethod = FeedbackMethod.AMAZON_REQUEST
    is_sender_approved: bool = False


class FeedbackCampaignUpdate(RequestModel):
    """An omitted or null field keeps its value."""

    name: Name | None = None
    subject: Subject | None = None
    body: Body | None = None
    delay_days: DelayDays | None = None
    skips_refunded: bool | None = None
    method: FeedbackMethod | None = None
    is_sender_approved: bool | None = None


class FeedbackActivation(RequestModel):
    is_active: bool


class FeedbackCounts(BaseModel):
    queued: int
    sent: int
    skipped: int
    failed: int


class FeedbackCampaignDetail(BaseModel):
    id: UUID
    name: str
    subject: str
    body: str
    delay_days: int
    skips_refunded: bool
    method: FeedbackMethod
    is_sender_approved: bool
    is_active: bool
    counts: FeedbackCounts


class FeedbackCampaignList(BaseModel):
    items: list[FeedbackCampaignDetail]
    sender_address: str
    """The address that a seller must approve before using `custom_email`."""
    preview_values: PlaceholderValues
    """From the latest shipped order, with an example first name."""
    has_preview_order: bool


class FeedbackCoverage(BaseModel):
    """The delivered orders that a campaign would write to if it were active."""

    due_count: int
    upcoming_count: int
    preceding_campaign_name: str | None
    """An active campaign that takes orders before this one."""


class FeedbackSendQuery(RequestModel, PageQuery):
    status: FeedbackStatus
    sort: Literal["date", "order", "result"] = "date"
    direction: Literal["asc", "desc"] = "desc"


class FeedbackSendItem(ReviewRequest):
    """The order's fields are null if its store was deleted."""

    amazon_order_id: str
    order_id: int | None
    title: str | None
    image_url: str | None
    category: str | None


class FeedbackSendPage(BaseModel):
    items: list[FeedbackSendItem]
    next_cursor: str | None
