"""Sends one queued review request, through Amazon or by email."""

from dataclasses import dataclass
from datetime import timedelta

from tallyport.amazon.buyers import BuyerContact, fetch_buyer_contact
from tallyport.amazon.errors import (
    AmazonError,
    InvalidResponseError,
    RequestRejectedError,
    UnavailableError,
)
from tallyport.amazon.solicitations import create_review_request, fetch_review_eligibility
from tallyport.enums import Channel
from tallyport.feedback.attempts import RETRY_DELAY, SendAttempt
from tallyport.feedback.eligibility import OrderFacts, find_skip_reason
from tallyport.feedback.templates import FALLBACK_FIRST_NAME, PlaceholderValues, render_mail
from tallyport.mail import MailError, MailOutcomeUnknownError, MailRefusedError
from tallyport.models.feedback import (
    FeedbackCampaign,
    FeedbackMethod,
    FeedbackReason,
    FeedbackStatus,
)
from tallyport.store_sync.store_jobs import StoreJob

_ELIGIBILITY_RETRY_DELAY = timedelta(days=1)
_OUTAGE_REASONS = (
    FeedbackReason.ACCESS_DENIED,
    FeedbackReason.AMAZON_UNAVAILABLE,
    FeedbackReason.MAIL_UNAVAILABLE,
)


@dataclass(frozen=True)
class Delivery:
    step: StoreJob
    attempt: SendAttempt
    campaign: FeedbackCampaign
    order: OrderFacts
    product_name: str


def resolve_without_request(delivery: Delivery) -> bool:
    """Finish or defer the send if stored data decides it, and return whether it did."""
    attempt, now = delivery.attempt, delivery.step.now
    skip_reason = find_skip_reason(delivery.order, delivery.campaign, now)
    due_at = delivery.order.calculate_due_time(delivery.campaign)
    attempted_method, deferral_reason = attempt.send.method, attempt.send.reason
    # Only Amazon can tell whether an interrupted attempt arrived. A mail server cannot.
    if attempted_method == FeedbackMethod.CUSTOM_EMAIL or (attempted_method and skip_reason):
        attempt.finish_send(FeedbackStatus.FAILED, FeedbackReason.OUTCOME_UNKNOWN, attempted_method)
    elif skip_reason == FeedbackReason.WINDOW_CLOSED and deferral_reason:
        is_outage = deferral_reason in _OUTAGE_REASONS
        status = FeedbackStatus.FAILED if is_outage else FeedbackStatus.SKIPPED
        attempt.finish_send(status, deferral_reason)
    elif skip_reason:
        attempt.finish_send(FeedbackStatus.SKIPPED, skip_reason)
    elif due_at > now:
        attempt.defer_send(due_at)
    else:
        return False
    return True


def deliver_request(delivery: Delivery) -> None:
    """Raise `AmazonError` or `MailError` after an outage that the next send would also meet."""
    try:
        if not _check_eligibility(delivery):
            return
        contact = _fetch_contact(delivery)
    except (UnavailableError, InvalidResponseError):
        retry_at = delivery.step.now + RETRY_DELAY
        delivery.attempt.defer_send(retry_at, FeedbackReason.AMAZON_UNAVAILABLE)
        raise
    if contact is None:
        _send_amazon_request(delivery)
    else:
        _send_email(delivery, contact)


def _check_eligibility(delivery: Delivery) -> bool:
    """Ask Amazon, also before an email: it knows of requests that were made elsewhere."""
    attempt, order = delivery.attempt, delivery.order
    retry_at = delivery.step.now + _ELIGIBILITY_RETRY_DELAY
    try:
        if fetch_review_eligibility(
            delivery.step.client, order.marketplace_id, order.amazon_order_id
        ):
            return True
    except RequestRejectedError as error:
        if error.is_access_denied:
            attempt.defer_send(retry_at, FeedbackReason.ACCESS_DENIED)
        else:
            attempt.finish_send(FeedbackStatus.SKIPPED, FeedbackReason.AMAZON_REFUSED)
        return False
    if attempt.send.method is None:
        attempt.defer_send(retry_at, FeedbackReason.NOT_ELIGIBLE)
    else:
        attempt.finish_send(FeedbackStatus.SENT, FeedbackReason.UNCONFIRMED, attempt.send.method)
    return False


def _fetch_contact(delivery: Delivery) -> BuyerContact | None:
    # An interrupted Amazon request is repeated only as one, because Amazon refuses a duplicate.
    can_use_email = (
        delivery.campaign.method == FeedbackMethod.CUSTOM_EMAIL
        and delivery.order.channel == Channel.FBM
        and delivery.attempt.send.method is None
    )
    if not can_use_email:
        return None
    return fetch_buyer_contact(delivery.step.client, delivery.order.amazon_order_id)


def _send_amazon_request(delivery: Delivery) -> None:
    attempt, order, method = delivery.attempt, delivery.order, FeedbackMethod.AMAZON_REQUEST
    if not attempt.claim_send(method):
        return
    try:
        create_review_request(delivery.step.client, order.marketplace_id, order.amazon_order_id)
    except RequestRejectedError:
        attempt.finish_send(FeedbackStatus.SKIPPED, FeedbackReason.AMAZON_REFUSED)
    except (UnavailableError, InvalidResponseError):
        raise  # The outcome is unknown, so the claim stays until eligibility is checked again.
    except AmazonError:
        attempt.defer_send(delivery.step.now)
        raise
    else:
        reason = None if delivery.campaign.method == method else FeedbackReason.NO_ADDRESS
        attempt.finish_send(FeedbackStatus.SENT, reason, method)


def _send_email(delivery: Delivery, contact: BuyerContact) -> None:
    attempt, campaign, method = delivery.attempt, delivery.campaign, FeedbackMethod.CUSTOM_EMAIL
    values = PlaceholderValues(
        buyer_first_name=contact.first_name or FALLBACK_FIRST_NAME,
        product_name=delivery.product_name,
        order_id=delivery.order.amazon_order_id,
    )
    mail = render_mail(contact.relay_address, campaign.subject, campaign.body, values)
    if not attempt.claim_send(method):
        return
    try:
        delivery.step.job.services.mailer.send_mail(mail)
    except MailRefusedError:
        attempt.finish_send(FeedbackStatus.FAILED, FeedbackReason.MAIL_REFUSED, method)
    except MailOutcomeUnknownError:
        attempt.finish_send(FeedbackStatus.FAILED, FeedbackReason.OUTCOME_UNKNOWN, method)
        raise
    except MailError:
        attempt.defer_send(delivery.step.now + RETRY_DELAY, FeedbackReason.MAIL_UNAVAILABLE)
        raise
    else:
        attempt.finish_send(FeedbackStatus.SENT, method=method)
