import pytest
from pydantic import TypeAdapter, ValidationError

from rendita.feeds.tokens import FeedTokens

TOKEN = "0123456789abcdef" * 2
parse_tokens = TypeAdapter(FeedTokens).validate_python


def test_each_platform_has_its_own_token():
    tokens = parse_tokens(f"north:{TOKEN}, Agence du Sud:{TOKEN}:=,")

    secrets = {platform: token.get_secret_value() for platform, token in tokens.items()}
    assert secrets == {"north": TOKEN, "Agence du Sud": f"{TOKEN}:="}


@pytest.mark.parametrize("entry", [TOKEN, "south:short", f":{TOKEN}", f"north:{TOKEN}"])
def test_bad_entry_is_named_by_its_number(entry):
    with pytest.raises(ValidationError, match="entry 2 must be platform:token"):
        parse_tokens(f"north:{TOKEN},{entry}")
