"""The production mailer against a loopback SMTP server that fails in each way."""

import socketserver
import threading
from collections.abc import Iterator
from email import message_from_bytes, policy

import pytest

from tallyport.mail import Mail, MailError, MailOutcomeUnknownError, MailRefusedError, SmtpMailer
from tallyport.settings.mail import SmtpSettings

MAIL = Mail("buyer@example.com", "Your order", "Thank you.")


class SmtpHandler(socketserver.StreamRequestHandler):
    def handle(self):
        self.send_reply("GREETING", "220 ready")
        for line in self.rfile:
            command = line.decode()[:4].upper()
            if command == "DATA":
                self.send_reply(command, "354 continue")
                self.server.contents.append(b"".join(iter(self.rfile.readline, b".\r\n")))
                command = "CONTENT"
            if self.server.replies.get(command) == "disconnect":
                return
            self.send_reply(command, "250 accepted")

    def send_reply(self, command, default_reply):
        self.wfile.write(f"{self.server.replies.get(command, default_reply)}\r\n".encode())


@pytest.fixture
def smtp_server() -> Iterator[socketserver.TCPServer]:
    with socketserver.TCPServer(("127.0.0.1", 0), SmtpHandler) as server:
        server.replies, server.contents = {}, []
        threading.Thread(target=server.serve_forever, args=[0.01], daemon=True).start()
        yield server
        server.shutdown()


@pytest.fixture
def smtp_mailer(smtp_server) -> SmtpMailer:
    host, port = smtp_server.server_address
    return SmtpMailer(SmtpSettings(host=host, port=port, sender="a@example.com", security="none"))


def test_subject_cannot_add_a_header(smtp_server, smtp_mailer):
    smtp_mailer.send_mail(Mail("buyer@example.com", "Café\r\nBcc: x@example.com", "Grüße"))

    message = message_from_bytes(smtp_server.contents[0], policy=policy.default)

    assert (message["Subject"], message["Bcc"]) == ("Café Bcc: x@example.com", None)
    assert message.get_content().strip() == "Grüße"


@pytest.mark.parametrize(
    ("replies", "expected_error_type"),
    [
        ({"GREETING": "421 shutting down"}, MailError),
        ({"RCPT": "451 try again"}, MailError),
        ({"RCPT": "550 no such user"}, MailRefusedError),
        ({"CONTENT": "disconnect"}, MailOutcomeUnknownError),
    ],
)
def test_error_says_whether_a_retry_is_safe(smtp_server, smtp_mailer, replies, expected_error_type):
    smtp_server.replies = replies

    with pytest.raises(MailError) as error_info:
        smtp_mailer.send_mail(MAIL)

    assert error_info.type is expected_error_type
