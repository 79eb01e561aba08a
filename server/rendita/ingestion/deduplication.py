"""Decides which property a new listing advertises."""

import math
import uuid
from bisect import bisect_left, bisect_right, insort
from collections import Counter, defaultdict
from collections.abc import Iterator
from operator import attrgetter
from typing import NamedTuple

from rendita.enums import EnergyClass, PropertyType

SURFACE_TOLERANCE_M2 = 2
PRICE_TOLERANCE_PCT = 3
# Absorbs binary rounding, which makes 32.2 - 30.2 exceed 2.
SURFACE_EPSILON_M2 = 1e-6


class Fingerprint(NamedTuple):
    """What matching compares. Coordinates are left out, since platforms blur and share them."""

    city_code: str
    type: PropertyType
    rooms: int
    surface_m2: float
    price: int
    energy_class: EnergyClass


class Candidate(NamedTuple):
    fingerprint: Fingerprint
    property_id: uuid.UUID


BucketKey = tuple[str, PropertyType, int, int]
get_candidate_price = attrgetter("fingerprint.price")


class PropertyMatcher:
    """Indexes the known listings in order to match the new listings of one platform.

    A listing without a surface or a room count has no fingerprint and matches nothing.
    """

    def __init__(self) -> None:
        self._listing_counts: Counter[uuid.UUID] = Counter()
        self._exact_matches: dict[Fingerprint, uuid.UUID] = {}
        # Each property's first listing, by municipality, type, rooms and whole square metres,
        # in price order. Later listings are not candidates, so matches never chain.
        self._buckets: defaultdict[BucketKey, list[Candidate]] = defaultdict(list)
        # A platform's live listings are distinct properties unless they are exact repeats.
        self._ids_live_on_platform: set[uuid.UUID] = set()

    def add_listing(
        self, property_id: uuid.UUID, fingerprint: Fingerprint | None, *, is_live_on_platform: bool
    ) -> int:
        """Index a listing and return its join index. Add a property's listings in join order."""
        join_index = self._listing_counts[property_id]
        self._listing_counts[property_id] += 1
        if is_live_on_platform:
            self._ids_live_on_platform.add(property_id)
        if fingerprint is not None:
            self._exact_matches.setdefault(fingerprint, property_id)
            if join_index == 0 and not is_live_on_platform:
                bucket = self._buckets[_build_bucket_key(fingerprint, fingerprint.surface_m2)]
                insort(bucket, Candidate(fingerprint, property_id), key=get_candidate_price)
        return join_index

    def has_exact_match(self, fingerprint: Fingerprint | None) -> bool:
        return fingerprint in self._exact_matches

    def find_property_id(self, fingerprint: Fingerprint | None) -> uuid.UUID | None:
        if fingerprint is None:
            return None
        if fingerprint in self._exact_matches:
            return self._exact_matches[fingerprint]
        matches = [
            (_measure_distance(fingerprint, candidate.fingerprint), candidate.property_id)
            for candidate in self._list_nearby_candidates(fingerprint)
            if candidate.property_id not in self._ids_live_on_platform
            and _is_similar(fingerprint, candidate.fingerprint)
        ]
        return min(matches)[1] if matches else None

    def _list_nearby_candidates(self, fingerprint: Fingerprint) -> Iterator[Candidate]:
        margin = math.ceil(fingerprint.price * PRICE_TOLERANCE_PCT / 100)
        for offset in range(-SURFACE_TOLERANCE_M2, SURFACE_TOLERANCE_M2 + 1):
            key = _build_bucket_key(fingerprint, fingerprint.surface_m2 + offset)
            if bucket := self._buckets.get(key):
                start = bisect_left(bucket, fingerprint.price - margin, key=get_candidate_price)
                end = bisect_right(bucket, fingerprint.price + margin, key=get_candidate_price)
                yield from bucket[start:end]


def _build_bucket_key(fingerprint: Fingerprint, surface_m2: float) -> BucketKey:
    return fingerprint.city_code, fingerprint.type, fingerprint.rooms, math.floor(surface_m2)


def _is_similar(first: Fingerprint, second: Fingerprint) -> bool:
    known_classes = {first.energy_class, second.energy_class} - {EnergyClass.UNKNOWN}
    lower_price = min(first.price, second.price)
    return (
        len(known_classes) <= 1
        and abs(first.surface_m2 - second.surface_m2) <= SURFACE_TOLERANCE_M2 + SURFACE_EPSILON_M2
        and abs(first.price - second.price) * 100 <= lower_price * PRICE_TOLERANCE_PCT
    )


def _measure_distance(first: Fingerprint, second: Fingerprint) -> float:
    """Sum the price and surface differences, each as a share of its tolerance."""
    price_difference_pct = abs(first.price - second.price) / min(first.price, second.price) * 100
    surface_difference_m2 = abs(first.surface_m2 - second.surface_m2)
    return price_difference_pct / PRICE_TOLERANCE_PCT + surface_difference_m2 / SURFACE_TOLERANCE_M2
