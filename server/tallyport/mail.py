"""Outgoing mail."""

import smtplib
import ssl
from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from typing import Protocol

from tallyport.settings.mail import SmtpSettings

SMTP_TIMEOUT_SECONDS = 10


@dataclass(frozen=True)
class Mail:
    recipient: str
    subject: str
    body: str
    """Plain text."""


class MailError(Exception):
    """The mail was not accepted, so sending it again cannot duplicate it."""


class MailRefusedError(MailError):
    """The server refused the recipient or the content permanently."""


class MailOutcomeUnknownError(MailError):
    """The connection failed during the transfer. Unlike its base class, the mail may arrive."""


class Mailer(Protocol):
    def send_mail(self, mail: Mail) -> None:
        """Send `mail` or raise `MailError`."""


class SmtpMailer:
    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings

    def send_mail(self, mail: Mail) -> None:
        message = self._build_message(mail)
        try:
            connection = self._open_connection()
        except OSError as error:
            raise MailError(f"cannot open SMTP session with {self._settings.host}") from error
        try:
            connection.send_message(message)
        except smtplib.SMTPRecipientsRefused as error:
            raise _convert_reply_code(next(iter(error.recipients.values()))[0]) from None
        except smtplib.SMTPResponseException as error:
            raise _convert_reply_code(error.smtp_code) from None
        except OSError as error:
            raise MailOutcomeUnknownError("SMTP connection failed during the transfer") from error
        finally:
            connection.close()

    def _build_message(self, mail: Mail) -> EmailMessage:
        sender_domain = parseaddr(self._settings.sender)[1].rpartition("@")[2]
        message = EmailMessage()
        message["From"] = self._settings.sender
        message["To"] = mail.recipient
        # "=?" opens an RFC 2047 encoded word, which would be decoded, line breaks included.
        message["Subject"] = " ".join(mail.subject.replace("=?", "= ?").split())
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=sender_domain)
        message.set_content(mail.body, cte="quoted-printable")
        return message

    def _open_connection(self) -> smtplib.SMTP:
        settings = self._settings
        connection: smtplib.SMTP
        if settings.security == "tls":
            connection = smtplib.SMTP_SSL(
                settings.host,
                settings.port,
                timeout=SMTP_TIMEOUT_SECONDS,
                context=ssl.create_default_context(),
            )
        else:
            connection = smtplib.SMTP(settings.host, settings.port, timeout=SMTP_TIMEOUT_SECONDS)
        try:
            if settings.security == "starttls":
                connection.starttls(context=ssl.create_default_context())
            if settings.username and settings.password:
                connection.login(settings.username, settings.password.get_secret_value())
        except OSError:
            connection.close()
            raise
        return connection


def _convert_reply_code(reply_code: int) -> MailError:
    """Build an error without the reply's text, which can quote the recipient's address."""
    error_type = MailRefusedError if reply_code >= 500 else MailError
    return error_type(f"SMTP server replied {reply_code}")
