"""Replacements for the mail server and the account provider."""

import re
from email.message import EmailMessage

from pydantic import ValidationError

from rendita.accounts.errors import InvalidIdTokenError
from rendita.accounts.identity import ProviderIdentity
from rendita.accounts.schemas import MailRequest
from rendita.schemas import Schema

ID_TOKEN_PREFIX = "dev:"


class SentMail(Schema):
    to: str
    subject: str
    link: str


class MailOutbox:
    """Keeps each mail and prints its link, in place of sending it."""

    def __init__(self) -> None:
        self._mails: list[SentMail] = []

    async def send_message(self, message: EmailMessage) -> None:
        text_part = next(message.iter_parts())
        [link] = re.findall(r"https?://\S+", text_part.get_content())
        mail = SentMail(to=message["To"], subject=message["Subject"], link=link)
        self._mails.append(mail)
        print(f"Mail to {mail.to}: {mail.subject}: {mail.link}", flush=True)

    def list_mails(self, to: str) -> list[SentMail]:
        """Return the mails to one address, oldest first."""
        return [mail for mail in self._mails if mail.to == to.lower()]


class StandInIdTokenVerifier:
    """Accepts the ID token `dev:<email>`, and vouches for that address."""

    def verify_token(self, id_token: str) -> ProviderIdentity:
        address = (
            id_token.removeprefix(ID_TOKEN_PREFIX) if id_token.startswith(ID_TOKEN_PREFIX) else ""
        )
        try:
            email = MailRequest(email=address).email
        except ValidationError:
            raise InvalidIdTokenError(f"idToken must be {ID_TOKEN_PREFIX}<email>.") from None
        return ProviderIdentity(ID_TOKEN_PREFIX + email, email, is_email_vouched=True)
