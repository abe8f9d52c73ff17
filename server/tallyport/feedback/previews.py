"""Fills a template from a real order, for the editor and for a mail to the seller."""

from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.orm import Session

from tallyport.auth.access import Caller
from tallyport.enums import OrderStatus
from tallyport.errors import ServiceUnavailableError
from tallyport.feedback.order_queries import load_first_products
from tallyport.feedback.schemas import FeedbackTemplate
from tallyport.feedback.templates import PlaceholderValues, render_mail, validate_template
from tallyport.mail import MailError
from tallyport.models.orders import Order
from tallyport.organizations.rate_limits import RateLimit, consume_rate_limit

TEST_MAIL_LIMIT = RateLimit("too_many_test_mails", 10, timedelta(hours=1))
EXAMPLE_VALUES = PlaceholderValues(
    buyer_first_name="Sam", product_name="Your product", order_id="123-1234567-1234567"
)


def find_preview_values(session: Session, organization_id: int) -> PlaceholderValues | None:
    """Use the latest shipped order. The first name is an example, since none is stored."""
    order = session.scalar(
        select(Order)
        .filter_by(
            organization_id=organization_id, status=OrderStatus.SHIPPED, is_multi_channel=False
        )
        .order_by(Order.purchased_at.desc(), Order.id.desc())
        .limit(1)
    )
    if order is None or not (product := load_first_products(session, [order.id]).get(order.id)):
        return None
    return EXAMPLE_VALUES.model_copy(
        update={"product_name": product.title, "order_id": order.amazon_order_id}
    )


def send_test_mail(caller: Caller, template: FeedbackTemplate) -> None:
    validate_template(template.subject, template.body)
    with caller.write_unversioned() as session:
        consume_rate_limit(session, caller.organization_id, TEST_MAIL_LIMIT, caller.now)
        values = find_preview_values(session, caller.organization_id) or EXAMPLE_VALUES
    mail = render_mail(caller.email, f"[Test] {template.subject}", template.body, values)
    try:
        caller.services.mailer.send_mail(mail)
    except MailError as error:
        raise ServiceUnavailableError("test_mail_failed", str(error)) from error
