"""The FEED_TOKENS setting: comma-separated `platform:token` pairs."""

import re
from typing import Annotated, Any

from pydantic import BeforeValidator, SecretStr
from pydantic_settings import NoDecode

# The app shows the platform's name, so it can be an agency's name with spaces and accents.
_PAIR = re.compile(r"\s*(?P<platform>\w[\w .'&-]{0,59}):(?P<token>[!-~]{32,})\s*")


def _parse_pairs(value: Any) -> Any:
    if not isinstance(value, str):
        return value
    tokens = {}
    for entry_number, entry in enumerate(filter(str.strip, value.split(",")), start=1):
        pair = _PAIR.fullmatch(entry)
        if pair is None or pair["platform"] in tokens:
            raise ValueError(
                f"entry {entry_number} must be platform:token, with a platform that is named once "
                "and a token of at least 32 characters"
            )
        tokens[pair["platform"]] = pair["token"]
    return tokens


FeedTokens = Annotated[dict[str, SecretStr], NoDecode, BeforeValidator(_parse_pairs)]
