import time

import httpx
import pytest
import time_machine
from cryptography.hazmat.primitives import serialization
from cryptography.hazmat.primitives.asymmetric import rsa
from jose import jwt

from rendita.accounts.errors import InvalidIdTokenError
from rendita.accounts.google import GoogleIdTokenVerifier
from rendita.accounts.identity import ProviderIdentity
from rendita.errors import ServiceUnavailableError

SIGNING_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)


def sign_token(key=SIGNING_KEY, issued_in=0, **overrides):
    issued_at = int(time.time()) + issued_in
    claims = {
        "iss": "https://accounts.google.com",
        "aud": "android-client",
        "sub": "1234",
        "email": "Investor@gmail.com",
        "email_verified": True,
        "iat": issued_at,
        "exp": issued_at + 3600,
    }
    return jwt.encode(claims | overrides, key, "RS256", headers={"kid": "key-1"})


@pytest.fixture(autouse=True)
def certificates_route(respx_mock):
    public_key = SIGNING_KEY.public_key().public_bytes(
        serialization.Encoding.PEM, serialization.PublicFormat.SubjectPublicKeyInfo
    )
    return respx_mock.get("https://www.googleapis.com/oauth2/v1/certs").respond(
        json={"key-1": public_key.decode()}, headers={"Cache-Control": "public, max-age=600"}
    )


@pytest.fixture
def verifier():
    return GoogleIdTokenVerifier(["ios-client", "android-client"])


def test_valid_token_gives_the_identity(verifier):
    assert verifier.verify_token(sign_token()) == ProviderIdentity(
        "1234", "investor@gmail.com", True
    )


def test_token_from_a_slightly_faster_clock_is_valid(verifier):
    assert verifier.verify_token(sign_token(issued_in=10)).subject == "1234"


@pytest.mark.parametrize(("claims", "is_vouched"), [({}, False), ({"hd": "example.com"}, True)])
def test_other_domains_are_vouched_only_if_google_hosts_them(verifier, claims, is_vouched):
    token = sign_token(email="investor@example.com", **claims)

    assert verifier.verify_token(token).is_email_vouched is is_vouched


@pytest.mark.parametrize(
    "overrides",
    [
        pytest.param({"issued_in": -7200}, id="expired"),
        pytest.param({"aud": "another-app"}, id="wrong audience"),
        pytest.param({"iss": "https://example.com"}, id="wrong issuer"),
        pytest.param({"email_verified": False}, id="unverified address"),
        pytest.param({"key": rsa.generate_private_key(65537, 2048)}, id="wrong key"),
    ],
)
def test_invalid_token_is_refused(verifier, overrides):
    with pytest.raises(InvalidIdTokenError):
        verifier.verify_token(sign_token(**overrides))


@pytest.mark.parametrize("token", ["", "a.b.c", "é.é.é", "W10.W10.", "eyJhbGciOltdfQ.e30.eA"])
def test_malformed_token_is_refused(verifier, token):
    with pytest.raises(InvalidIdTokenError):
        verifier.verify_token(token)


def test_no_token_is_valid_without_client_ids():
    with pytest.raises(InvalidIdTokenError, match="GOOGLE_CLIENT_IDS"):
        GoogleIdTokenVerifier([]).verify_token(sign_token())


@pytest.mark.parametrize(("elapsed_seconds", "fetch_count"), [(500, 1), (700, 2)])
def test_certificates_are_cached_for_their_max_age(
    verifier, certificates_route, elapsed_seconds, fetch_count
):
    verifier.verify_token(sign_token())
    with time_machine.travel(time.time() + elapsed_seconds):
        verifier.verify_token(sign_token())

    assert certificates_route.call_count == fetch_count


@pytest.mark.parametrize("failure", [httpx.ConnectTimeout("timeout"), httpx.Response(500)])
def test_google_outage_is_not_an_invalid_token(verifier, certificates_route, failure):
    certificates_route.side_effect = [failure]

    with pytest.raises(ServiceUnavailableError):
        verifier.verify_token(sign_token())
