import math
from contextlib import suppress

import pytest
from hypothesis import given
from hypothesis import strategies as st

from rendita.ingestion.tables.numbers import parse_number

PRICE_BOUNDS = (1000, 1e9)


@pytest.mark.parametrize(
    "text",
    [
        "495000",
        "495000,0",
        "495.000,00 €",
        "495,000.00",
        "495 000",
        "495\u00a0000,00\u00a0€",
        "495\u202f000",
        "495'000",
        "€495,000",
        "495.000",
        "495000 EUR",
        "4.95E+05",
    ],
)
def test_price_is_read_however_it_is_written(text):
    assert parse_number(text, PRICE_BOUNDS) == 495_000


@pytest.mark.parametrize(("text", "expected"), [("41,926", 41.926), ("-8.736", -8.736)])
def test_three_decimals_are_read_where_thousands_are_implausible(text, expected):
    assert parse_number(text, (-90, 90)) == expected


def test_number_with_two_plausible_readings_is_rejected():
    with pytest.raises(ValueError, match=r"can mean 12\.5 or 12500"):
        parse_number("12,500", (10, 20_000))


@pytest.mark.parametrize(
    "text", ["", "nan", "inf", "1e999", "12 34", "1,23,456", "1.2.3", "1_000", "about 5", "150k"]
)
def test_other_text_is_rejected(text):
    with pytest.raises(ValueError, match="is not a number"):
        parse_number(text, PRICE_BOUNDS)


@given(
    cents=st.integers(0, 10**11),
    separators=st.sampled_from([",.", ".,", " ,", " .", "\u202f,"]),
)
def test_formatted_amount_round_trips(cents, separators):
    text = f"{cents / 100:,.2f}".translate(str.maketrans(",.", separators))

    assert parse_number(text, PRICE_BOUNDS) == cents / 100


@given(st.text() | st.text("0123456789.,e-+ '€"))
def test_any_text_gives_a_finite_number_or_a_value_error(text):
    with suppress(ValueError):
        assert math.isfinite(parse_number(text, PRICE_BOUNDS))
