"""Publishes the sample listings on two platforms over several weeks."""

from collections.abc import Iterator
from dataclasses import dataclass
from random import Random

from dev.sample_data.listings import ListingRow, draw_listing, generate_listings, round_price
from dev.sample_data.towns import AJACCIO
from rendita.enums import PropertyType, SaleRestriction

PLATFORMS = ("Sample Portal", "Sample Agency")
# When the platforms were read, in days before today.
RUN_AGES_DAYS = (63, 45, 31, 18, 9, 3, 0)
RANDOM_LISTING_COUNT = 400
DUPLICATE_SHARE = 0.18

# Ajaccio apartments in the states that chance would not reliably produce: a price ratio, and the
# fields to override.
SPECIAL_CASES: tuple[tuple[float, ListingRow], ...] = (
    (0.3, {"saleRestriction": SaleRestriction.LIFE_ANNUITY}),
    (0.6, {"saleRestriction": SaleRestriction.BARE_OWNERSHIP}),
    (0.5, {"saleRestriction": SaleRestriction.DEFERRED_SALE}),
    (0.7, {"saleRestriction": SaleRestriction.MANAGED_RESIDENCE}),
    (0.45, {"saleRestriction": SaleRestriction.AUCTION}),
    (0.05, {}),
    (1, {"surfaceM2": None, "monthlyRent": None, "monthlyCharges": None, "propertyTax": None}),
    (1, {"surfaceM2": None, "rooms": None, "bedrooms": None, "monthlyRent": 790}),
    (0.9, {"photos": None}),
    (0.85, {"lat": None, "lon": None}),
    (0.85, {"url": None}),
    (0.8, {"energyClass": "E", "ghgClass": "C"}),
    (0.75, {"energyClass": "F", "ghgClass": "D"}),
    (0.7, {"energyClass": "G", "ghgClass": "G"}),
)


@dataclass(frozen=True)
class Publication:
    """One listing's life on one platform. Run indexes refer to RUN_AGES_DAYS."""

    platform: str
    row: ListingRow
    run_indexes: range
    # The runs at which the price fell, with the ratio of the price before to the price after.
    price_cuts: dict[int, float]

    def build_row(self, run_index: int) -> ListingRow:
        price = self.row["price"]
        for cut_index, ratio in self.price_cuts.items():
            if run_index < cut_index:
                price *= ratio
        return self.row | {"price": round_price(price)}


def generate_publications(random: Random, photo_base_url: str) -> Iterator[Publication]:
    for row in generate_listings(random, RANDOM_LISTING_COUNT, photo_base_url):
        yield from _publish_listing(random, row)
    for number, (price_ratio, overrides) in enumerate(SPECIAL_CASES, start=1):
        external_id = f"special-{number}"
        row = draw_listing(random, external_id, AJACCIO, PropertyType.APARTMENT, photo_base_url)
        row |= {"price": row["price"] * price_ratio, **overrides}
        yield Publication(PLATFORMS[0], row, range(len(RUN_AGES_DAYS)), {})


def _publish_listing(random: Random, row: ListingRow) -> Iterator[Publication]:
    run_count = len(RUN_AGES_DAYS)
    is_withdrawn = random.random() < 0.05
    first_index = random.randrange(2 if is_withdrawn else run_count)
    run_indexes = range(first_index, 4 if is_withdrawn else run_count)
    [cut_count] = random.choices((0, 1, 2), (76, 17, 7))
    cut_indexes = random.sample(run_indexes[1:], min(cut_count, len(run_indexes) - 1))
    price_cuts = {index: random.uniform(1.035, 1.09) for index in cut_indexes}
    platform, other_platform = random.sample(PLATFORMS, 2)
    yield Publication(platform, row, run_indexes, price_cuts)
    if random.random() < DUPLICATE_SHARE:
        # The same property, with other fees and a surface measured differently.
        duplicate = row | {
            "url": f"{row['url']}-duplicate",
            "price": row["price"] * random.choice((1, 1.015)),
            "surfaceM2": row["surfaceM2"] + random.choice((0, 1)),
        }
        yield Publication(other_platform, duplicate, run_indexes, price_cuts)
