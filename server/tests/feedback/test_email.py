import email
import email.policy
import logging
import smtplib
from unittest.mock import MagicMock

import pytest
from sqlalchemy import select

from tallyport.feedback.templates import PlaceholderValues, render_mail
from tallyport.mail import Mail, MailError, MailRefusedError, SmtpMailer
from tallyport.models.base import Base
from tests.feedback.scenario import BUYER_ADDRESS, EMAIL_FIELDS


def test_email_is_rendered_for_the_buyer(scenario, mailer):
    order = scenario.add_order()
    scenario.add_campaign(**EMAIL_FIELDS)

    scenario.run_jobs()

    subject = f"Order {order.amazon_order_id}"
    assert mailer.sent_mails == [Mail(BUYER_ADDRESS, subject, "Hi Alex, how is Mug?")]
    assert scenario.seller.solicited_order_ids == []


@pytest.mark.parametrize(("is_fba", "has_buyer_role"), [(True, True), (False, False)])
def test_amazons_request_replaces_an_email_without_address(scenario, is_fba, has_buyer_role):
    scenario.seller.has_buyer_role = has_buyer_role
    scenario.add_order(is_fba=is_fba)
    scenario.add_campaign(**EMAIL_FIELDS)

    scenario.run_jobs()

    [send] = scenario.read_sends()
    assert (send.status, send.method, send.reason) == ("sent", "amazon_request", "no_address")


def test_order_that_was_solicited_elsewhere_gets_no_email(scenario, seller, mailer):
    seller.solicited_order_ids.append(scenario.add_order(28).amazon_order_id)
    scenario.add_campaign(**EMAIL_FIELDS)

    scenario.run_jobs()
    scenario.run_jobs(days=3)

    assert (scenario.read_results(), mailer.sent_mails) == ([("skipped", "not_eligible")], [])


def test_smtp_outage_loses_nothing_and_pushes_once(scenario, mailer, delivered_pushes):
    order_ids = [scenario.add_order().amazon_order_id for _ in range(3)]
    scenario.add_campaign(**EMAIL_FIELDS)
    mailer.error = MailError("cannot open SMTP session")
    scenario.run_jobs(hours=4)
    assert scenario.read_results() == [("queued", "mail_unavailable")] * 3

    mailer.error = None
    scenario.run_jobs(hours=3)

    subjects = sorted(mail.subject for mail in mailer.sent_mails)
    assert subjects == [f"Order {order_id}" for order_id in order_ids]
    assert len(delivered_pushes) == 1


def test_outage_until_the_window_closes_is_a_failure(scenario, mailer):
    scenario.add_order(29)
    scenario.add_campaign(**EMAIL_FIELDS)
    mailer.error = MailError("cannot open SMTP session")

    scenario.run_jobs()
    scenario.run_jobs(days=2)

    assert scenario.read_results() == [("failed", "mail_unavailable")]


def test_refusals_push_once_while_they_persist(scenario, mailer, delivered_pushes):
    scenario.add_campaign(**EMAIL_FIELDS)
    mailer.error = MailRefusedError("SMTP server replied 550")
    push_counts = []
    for skipped_days in (0, 1, 3):
        scenario.add_order()
        scenario.add_order()
        scenario.run_jobs(days=skipped_days)
        push_counts.append(len(delivered_pushes))

    assert scenario.read_results() == [("failed", "mail_refused")] * 6
    assert push_counts == [1, 1, 2]


def test_buyer_is_neither_stored_nor_logged(scenario, mailer, database, caplog):
    caplog.set_level(logging.DEBUG)
    scenario.add_order()
    scenario.add_campaign(**EMAIL_FIELDS)
    mailer.error = MailError("cannot open SMTP session")
    scenario.run_jobs()
    mailer.error = None
    scenario.run_jobs(hours=1)

    with database.read() as session:
        rows = [session.execute(select(table)).all() for table in Base.metadata.sorted_tables]
    recorded_text = caplog.text + str([[tuple(row) for row in table] for table in rows])
    assert len(mailer.sent_mails) == 1
    assert not [text for text in (BUYER_ADDRESS, "Alex", "Morgan") if text in recorded_text]


@pytest.mark.parametrize(
    "product_name",
    [
        "Mug\r\nBcc: a@example.com",
        "=?utf-8?q?Mug=0D=0ABcc:_a@example.com?=",
        "<b>{order_id}</b> 杯",
    ],
)
def test_product_name_stays_text(settings, monkeypatch, product_name):
    connection = MagicMock()
    monkeypatch.setattr(smtplib, "SMTP", lambda *args, **kwargs: connection)
    values = PlaceholderValues(buyer_first_name="Al", product_name=product_name, order_id="1")

    mail = render_mail(BUYER_ADDRESS, "{product_name}", "{product_name}", values)
    SmtpMailer(settings.smtp).send_mail(mail)

    message_bytes = connection.send_message.call_args.args[0].as_bytes()
    message = email.message_from_bytes(message_bytes, policy=email.policy.default)
    expected_text = " ".join(product_name.split())
    assert (message["Bcc"], message.get_content_type()) == (None, "text/plain")
    assert message["Subject"] == expected_text.replace("=?", "= ?")
    assert message.get_content().strip() == expected_text
