"""What the sign-in flow needs from a third-party account provider."""

from dataclasses import dataclass
from typing import Protocol


@dataclass(frozen=True)
class ProviderIdentity:
    subject: str
    email: str
    is_email_vouched: bool
    """The provider hosts the mailbox, so it knows that `subject` still owns `email`."""


class IdTokenVerifier(Protocol):
    def verify_token(self, id_token: str) -> ProviderIdentity:
        """Raise InvalidIdTokenError, or ServiceUnavailableError if the provider is unreachable."""
