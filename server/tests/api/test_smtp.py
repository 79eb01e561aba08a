import ssl
from datetime import UTC, datetime, timedelta
from email import message_from_bytes, policy
from ipaddress import ip_address

import pytest
from aiosmtpd.smtp import AuthResult
from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import ec
from pydantic import AnyUrl, NameEmail

from dev.processes import LOOPBACK, run_smtp_server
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
    """Register with SMTP_URL pointing to a loopback server, and return the mail it received."""

    def register_through_smtp(url_prefix, **server_options):
        inbox = Inbox()
        with run_smtp_server(inbox, **server_options) as url:
            sender = NameEmail("Rendita", "hello@example.com")
            replace_services(
                mail_sender=SmtpMailSender(AnyUrl(url.replace("smtp://", url_prefix)), sender)
            )
            register(visitor)
        return inbox.messages

    return register_through_smtp


def test_mail_reaches_the_user_with_the_headers_that_receivers_require(register_through_smtp):
    [message] = register_through_smtp("smtp://")

    assert (message["From"], message["To"]) == ("Rendita <hello@example.com>", EMAIL)
    assert {"Date", "Message-ID", "Subject"} <= set(message)


@pytest.mark.parametrize("subtype", ["plain", "html"])
def test_mail_has_the_link_in_both_formats(register_through_smtp, subtype):
    [message] = register_through_smtp("smtp://")

    assert "/auth/verify-email?code=" in message.get_body([subtype]).get_content()


@pytest.mark.parametrize("scheme", ["smtp+starttls", "smtps"])
def test_encrypted_scheme_never_falls_back_to_plain_text(register_through_smtp, scheme):
    assert register_through_smtp(f"{scheme}://") == []


@pytest.fixture
def tls_context(tmp_path):
    """A server context with a self-signed certificate, which is also in server.pem."""
    key = ec.generate_private_key(ec.SECP256R1())
    name = x509.Name.from_rfc4514_string("CN=mail server")
    now, day = datetime.now(UTC), timedelta(days=1)
    certificate = (
        x509.CertificateBuilder(name, name, key.public_key(), 1, now - day, now + day)
        .add_extension(x509.SubjectAlternativeName([x509.IPAddress(ip_address(LOOPBACK))]), False)
        .sign(key, hashes.SHA256())
    )
    pem = serialization.Encoding.PEM
    (tmp_path / "server.pem").write_bytes(
        certificate.public_bytes(pem)
        + key.private_bytes(pem, serialization.PrivateFormat.PKCS8, serialization.NoEncryption())
    )
    context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    context.load_cert_chain(tmp_path / "server.pem")
    return context


@pytest.mark.filterwarnings("ignore:Session.login_data")
@pytest.mark.parametrize("is_trusted", [True, False])
@pytest.mark.parametrize(
    ("scheme", "context_option"), [("smtp+starttls", "tls_context"), ("smtps", "ssl_context")]
)
def test_decoded_credentials_go_only_to_a_trusted_server(
    register_through_smtp, tls_context, tmp_path, monkeypatch, scheme, context_option, is_trusted
):
    if is_trusted:
        monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "server.pem"))
    logins = []

    def record_login(*arguments):
        logins.append(tuple(arguments[-1]))
        return AuthResult(success=True)

    register_through_smtp(
        f"{scheme}://hello%40example.com:p%2Fss@",
        authenticator=record_login,
        auth_require_tls=False,
        **{context_option: tls_context},
    )

    assert logins == ([(b"hello@example.com", b"p/ss")] if is_trusted else [])
