import unicodedata
from typing import Annotated

from passlib.context import CryptContext
from pydantic import AfterValidator, Field

from rendita.schemas import RejectNul

MIN_PASSWORD_LENGTH = 10
MAX_PASSWORD_BYTES = 72


def _normalize_password(password: str) -> str:
    # Keyboards differ on whether "é" is one code point or two.
    normalized = unicodedata.normalize("NFC", password)
    # bcrypt would ignore the excess, and accept any password with the same beginning.
    if len(normalized.encode()) > MAX_PASSWORD_BYTES:
        raise ValueError(f"must be at most {MAX_PASSWORD_BYTES} bytes long in UTF-8")
    return normalized


Password = Annotated[
    str, Field(max_length=MAX_PASSWORD_BYTES), RejectNul, AfterValidator(_normalize_password)
]
NewPassword = Annotated[
    str,
    Field(min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_BYTES),
    RejectNul,
    AfterValidator(_normalize_password),
]


def create_password_hasher(bcrypt_rounds: int) -> CryptContext:
    return CryptContext(schemes=["bcrypt"], bcrypt__rounds=bcrypt_rounds)
