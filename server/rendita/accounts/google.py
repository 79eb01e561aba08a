"""Verifies Google ID tokens."""

import re
import threading
import time
from collections.abc import Mapping, Sequence
from typing import Any

import httpx
from google.auth import transport
from google.auth.exceptions import GoogleAuthError, TransportError
from google.oauth2.id_token import verify_oauth2_token

from rendita.accounts.errors import InvalidIdTokenError
from rendita.accounts.identity import ProviderIdentity
from rendita.errors import ServiceUnavailableError

CLOCK_SKEW_SECONDS = 30
REQUEST_TIMEOUT_SECONDS = 5
DEFAULT_CACHE_SECONDS = 300


class CertificateResponse(transport.Response):
    def __init__(self, response: httpx.Response) -> None:
        self._response = response
        max_age = re.search(r"max-age=(\d+)", response.headers.get("Cache-Control", ""))
        self.expires_at = time.time() + (int(max_age[1]) if max_age else DEFAULT_CACHE_SECONDS)

    @property
    def status(self) -> int:
        return self._response.status_code

    @property
    def headers(self) -> Mapping[str, str]:
        return self._response.headers

    @property
    def data(self) -> bytes:
        return self._response.content


class CertificateCache:
    """The transport that google-auth fetches certificates with; it has no cache of its own."""

    def __init__(self) -> None:
        self._lock = threading.Lock()
        self._response: CertificateResponse | None = None

    def __call__(self, url: str, **_options: Any) -> CertificateResponse:
        with self._lock:
            if self._response is None or self._response.expires_at <= time.time():
                try:
                    response = httpx.get(url, timeout=REQUEST_TIMEOUT_SECONDS).raise_for_status()
                except httpx.HTTPError as error:
                    raise TransportError(error) from error
                self._response = CertificateResponse(response)
            return self._response


class GoogleIdTokenVerifier:
    def __init__(self, client_ids: Sequence[str]) -> None:
        self._client_ids = list(client_ids)
        self._certificate_cache = CertificateCache()

    def verify_token(self, id_token: str) -> ProviderIdentity:
        if not self._client_ids:
            raise InvalidIdTokenError("Google sign-in is not set up: GOOGLE_CLIENT_IDS is empty.")
        try:
            claims = verify_oauth2_token(
                id_token,
                self._certificate_cache,
                audience=self._client_ids,
                clock_skew_in_seconds=CLOCK_SKEW_SECONDS,
            )
        except TransportError:
            raise ServiceUnavailableError("Google's certificates are unavailable.") from None
        except (GoogleAuthError, ValueError, TypeError, RecursionError):
            # The library's message can quote the token.
            raise InvalidIdTokenError("idToken is not a valid Google ID token.") from None
        if claims.get("email_verified") is not True or "email" not in claims:
            raise InvalidIdTokenError("idToken has no verified email address.")
        email = claims["email"].lower()
        return ProviderIdentity(
            subject=claims["sub"],
            email=email,
            is_email_vouched=email.endswith("@gmail.com") or "hd" in claims,
        )
