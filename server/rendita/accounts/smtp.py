from email.headerregistry import Address
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from urllib.parse import unquote

import aiosmtplib
from pydantic import AnyUrl, NameEmail

SMTP_TIMEOUT_SECONDS = 15


class SmtpMailSender:
    def __init__(self, smtp_url: AnyUrl, sender: NameEmail) -> None:
        self._url = smtp_url
        self._sender = Address(display_name=sender.name, addr_spec=sender.email)

    async def send_message(self, message: EmailMessage) -> None:
        message["From"] = self._sender
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=self._sender.domain)
        await aiosmtplib.send(
            message,
            hostname=self._url.host,
            port=self._url.port,
            username=unquote(self._url.username or "") or None,
            password=unquote(self._url.password or "") or None,
            use_tls=self._url.scheme == "smtps",
            start_tls=self._url.scheme == "smtp+starttls",
            timeout=SMTP_TIMEOUT_SECONDS,
        )
