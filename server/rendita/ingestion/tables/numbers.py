"""Parses numbers as French and English spreadsheets write them."""

import math
import re
import unicodedata

Bounds = tuple[float, float]

# The usual form, which has one reading because it does not have exactly three decimals.
PLAIN_PATTERN = re.compile(r"\d{1,15}(?:\.(?!\d{3}$)\d+)?", re.ASCII)
UNIT_PATTERN = re.compile(r"^(?:€|eur) ?| ?(?:€|eur|euros?|m2|%)$")
UNGROUPED_PATTERN = re.compile(r"[+-]?(?:\d+(?:[.,]\d*)?|[.,]\d+)(?:e[+-]?\d+)?", re.ASCII)
GROUPED_PATTERN = re.compile(
    r"[+-]?[1-9]\d{0,2}(?P<separator>[ .,'’])\d{3}(?:(?P=separator)\d{3})*"
    r"(?:(?!(?P=separator))[.,]\d+)?",
    re.ASCII,
)


def parse_number(text: str, typical_bounds: Bounds) -> float:
    """Return the finite number in `text`, or raise ValueError with the cause.

    In "1,234" or "1.234" the separator can mark decimals or thousands. The reading within
    `typical_bounds` is chosen, and the text is rejected unless there is exactly one.
    """
    if PLAIN_PATTERN.fullmatch(text):
        return float(text)
    readings = _list_readings(UNIT_PATTERN.sub("", unicodedata.normalize("NFKC", text).lower()))
    if not readings:
        raise ValueError("is not a number")
    if len(readings) == 1:
        return readings[0]
    minimum, maximum = typical_bounds
    typical_readings = [number for number in readings if minimum <= number <= maximum]
    if len(typical_readings) != 1:
        raise ValueError(
            f"can mean {readings[0]:g} or {readings[1]:g}; write it without a thousands "
            "separator and with at most two decimals"
        )
    return typical_readings[0]


def _list_readings(text: str) -> list[float]:
    readings = []
    if UNGROUPED_PATTERN.fullmatch(text):
        readings.append(float(text.replace(",", ".")))
    if grouped := GROUPED_PATTERN.fullmatch(text):
        readings.append(float(text.replace(grouped["separator"], "").replace(",", ".")))
    return [number for number in readings if math.isfinite(number)]
