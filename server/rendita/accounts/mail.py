"""Mails that carry a single-use link."""

import logging
from dataclasses import dataclass
from email.message import EmailMessage
from typing import Protocol

from fastapi import BackgroundTasks
from sqlalchemy.orm import Session

from rendita.accounts.codes import CODE_LIFETIME_HOURS, issue_code
from rendita.accounts.rate_limits import Action, RateLimiter
from rendita.accounts.templating import render_template
from rendita.accounts.users import find_user_by_email
from rendita.models.accounts import CodePurpose, User
from rendita.settings import ApiSettings

logger = logging.getLogger(__name__)


class MailSender(Protocol):
    async def send_message(self, message: EmailMessage) -> None: ...


@dataclass(frozen=True)
class LinkMail:
    path: str
    subject: str
    introduction: str
    button_label: str


LINK_MAILS = {
    CodePurpose.VERIFY_EMAIL: LinkMail(
        path="/auth/verify-email",
        subject="Confirm your email address",
        introduction="Welcome to Rendita. Confirm your address to sign in on all your devices.",
        button_label="Confirm my address",
    ),
    CodePurpose.RESET_PASSWORD: LinkMail(
        path="/auth/reset-password",
        subject="Reset your password",
        introduction="Someone asked to reset the password of your Rendita account.",
        button_label="Choose a new password",
    ),
    CodePurpose.DELETE_ACCOUNT: LinkMail(
        path="/account/deletion",
        subject="Delete your account",
        introduction="Someone asked to delete your Rendita account and all of its data.",
        button_label="Review and delete",
    ),
}


@dataclass(frozen=True)
class LinkMailer:
    """Sends after the response, so that a mail outage never fails or slows a request."""

    session: Session
    settings: ApiSettings
    sender: MailSender
    rate_limiter: RateLimiter
    background_tasks: BackgroundTasks

    def request_link(self, email: str, purpose: CodePurpose) -> None:
        """Mail a link if `email` has an account that needs it, without telling the caller."""
        self.rate_limiter.count_attempt(Action.SEND_MAIL, email)
        user = find_user_by_email(self.session, email)
        if user and not (purpose is CodePurpose.VERIFY_EMAIL and user.is_email_verified):
            self.send_link(user, purpose)

    def send_link(self, user: User, purpose: CodePurpose) -> None:
        mail = LINK_MAILS[purpose]
        code = issue_code(self.session, user.id, purpose)
        context = {
            "mail": mail,
            "link": self.settings.build_public_url(f"{mail.path}?code={code}"),
            "lifetime_hours": CODE_LIFETIME_HOURS[purpose],
        }
        message = EmailMessage()
        message["To"] = user.email
        message["Subject"] = f"Rendita: {mail.subject}"
        message.set_content(render_template("link_mail.txt", **context))
        message.add_alternative(render_template("link_mail.html", **context), subtype="html")
        self.background_tasks.add_task(self._deliver_message, message, purpose)

    async def _deliver_message(self, message: EmailMessage, purpose: CodePurpose) -> None:
        try:
            await self.sender.send_message(message)
        except Exception as error:
            # Only the type is logged: a mail server's reply can quote the address or the link.
            logger.error("Sending a %s mail failed with %s", purpose, type(error).__name__)
