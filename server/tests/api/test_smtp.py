from email import message_from_bytes, policy

import pytest
from pydantic import AnyUrl, NameEmail

from dev.processes import run_smtp_server
from rendita.accounts.smtp import SmtpMailSender
from tests.api.support import EMAIL, register


class Inbox:
    def __init__(self):
        self.messages = []

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


@pytest.fixture
def register_through_smtp(visitor, replace_services):
    """Register against an SMTP server that has no TLS, and return the mail that it received."""

    def register_through_smtp(scheme):
        inbox = Inbox()
        with run_smtp_server(inbox) as url:
            sender = NameEmail("Rendita", "hello@example.com")
            replace_services(
                mail_sender=SmtpMailSender(AnyUrl(url.replace("smtp", scheme)), sender)
            )
            register(visitor)
        return inbox.messages

    return register_through_smtp


def test_mail_reaches_the_user_with_the_headers_that_receivers_require(register_through_smtp):
    [message] = register_through_smtp("smtp")

    assert (message["From"], message["To"]) == ("Rendita <hello@example.com>", EMAIL)
    assert {"Date", "Message-ID", "Subject"} <= set(message)


@pytest.mark.parametrize("subtype", ["plain", "html"])
def test_mail_has_the_link_in_both_formats(register_through_smtp, subtype):
    [message] = register_through_smtp("smtp")

    assert "/auth/verify-email?code=" in message.get_body([subtype]).get_content()


@pytest.mark.parametrize("scheme", ["smtp+starttls", "smtps"])
def test_encrypted_scheme_never_falls_back_to_plain_text(register_through_smtp, scheme):
    assert register_through_smtp(scheme) == []
