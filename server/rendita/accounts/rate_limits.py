"""Fixed-window attempt counters. They are rows, so that a limit spans all API processes."""

import hmac
import math
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from enum import StrEnum
from ipaddress import IPv6Address, IPv6Network

from pydantic import SecretStr
from sqlalchemy import case, delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from rendita.accounts.errors import RateLimitedError
from rendita.models.accounts import RateLimitCounter

IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


class Action(StrEnum):
    SIGN_IN = "sign_in"
    REGISTER = "register"
    SEND_MAIL = "send_mail"


@dataclass(frozen=True)
class RateLimit:
    window: timedelta
    attempts_per_email: int
    attempts_per_ip_address: int


# The limits per IP address leave room for an office, or a mobile carrier's shared address.
DEFAULT_RATE_LIMITS = {
    Action.SIGN_IN: RateLimit(timedelta(minutes=15), 10, 200),
    Action.REGISTER: RateLimit(timedelta(hours=1), 10, 100),
    Action.SEND_MAIL: RateLimit(timedelta(hours=1), 5, 100),
}


@dataclass(frozen=True)
class RateLimiter:
    """Counts the attempts of one request's client."""

    session: Session
    secret: SecretStr
    limits: dict[Action, RateLimit]
    client_host: str

    def count_attempt(self, action: Action, email: str | None = None) -> None:
        """Raise RateLimitedError if the client or `email` has used up its attempts."""
        limit = self.limits[action]
        network = _get_client_network(self.client_host)
        self._increment(action, network, limit.attempts_per_ip_address)
        if email is not None:
            self._increment(action, email, limit.attempts_per_email)

    def reset_attempts(self, action: Action, email: str) -> None:
        key_hash = self._hash_key(action, email)
        self.session.execute(delete(RateLimitCounter).filter_by(key_hash=key_hash))

    def _increment(self, action: Action, subject: str, max_attempts: int) -> None:
        now = datetime.now(UTC)
        window_end = now + self.limits[action].window
        is_expired = RateLimitCounter.expires_at <= now
        attempt_count, expires_at = self.session.execute(
            insert(RateLimitCounter)
            .values(
                key_hash=self._hash_key(action, subject), attempt_count=1, expires_at=window_end
            )
            .on_conflict_do_update(
                index_elements=[RateLimitCounter.key_hash],
                set_={
                    "attempt_count": case(
                        (is_expired, 1), else_=RateLimitCounter.attempt_count + 1
                    ),
                    "expires_at": case((is_expired, window_end), else_=RateLimitCounter.expires_at),
                },
            )
            .returning(RateLimitCounter.attempt_count, RateLimitCounter.expires_at)
        ).one()
        # A failed attempt rolls the request back, and has to be counted all the same.
        self.session.commit()
        if attempt_count > max_attempts:
            raise RateLimitedError(math.ceil((expires_at - now).total_seconds()))

    def _hash_key(self, action: Action, subject: str) -> str:
        key = self.secret.get_secret_value().encode()
        return hmac.new(key, f"rate-limit:{action}:{subject}".encode(), "sha256").hexdigest()


def _get_client_network(host: str) -> str:
    """Return one key for all the addresses of an IPv6 subscriber, who can choose among them."""
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    network = IPv6Network((int(address), IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
    return str(address.ipv4_mapped or network)
