import pytest

from dev.sample_data.market_files import write_csv
from rendita.ingestion.sources.listing_csv import ListingCsvSource

MINIMAL_ROW = {"externalId": "a", "type": "apartment", "price": "150000", "cityCode": "2A004"}


@pytest.fixture
def read_inventory(tmp_path):
    def write_and_read(**fields):
        path = write_csv(tmp_path / "listings.csv", [MINIMAL_ROW | fields], delimiter=";")
        return ListingCsvSource("portal", path).read_inventory({})

    return write_and_read


@pytest.mark.parametrize(
    ("column", "text", "attribute", "expected"),
    [
        ("type", "Land with building", "type", "land_with_building"),
        ("type", "Maison", "type", "house"),
        ("price", "495.000,00 €", "price", 495_000),
        ("url", "https://example.com/a", "url", "https://example.com/a"),
        ("surfaceM2", "48,5 m²", "surface_m2", 48.5),
        ("surfaceM2", "n/a", "surface_m2", None),
        ("rooms", "3.0", "rooms", 3),
        ("bedrooms", "0", "bedrooms", 0),
        ("constructionYear", "1962", "construction_period", "1949_1974"),
        ("energyClass", "c", "energy_class", "C"),
        ("ghgClass", "B", "ghg_class", "B"),
        ("monthlyCharges", "77,08", "monthly_charges", 77.08),
        ("propertyTax", "1 200", "property_tax", 1200),
        ("monthlyRent", "1,050", "monthly_rent", 1050),
        ("underOffer", "VRAI", "under_offer", True),
        ("needsRenovation", "true", "needs_renovation", True),
        ("isTenanted", "1", "is_tenanted", True),
        ("rentalMode", "furnished", "rental_mode", "furnished"),
        ("saleRestriction", "life_annuity", "sale_restriction", "life_annuity"),
        ("status", "gone", "is_gone", True),
        (
            "photos",
            "http://a.test/1 http://a.test/2",
            "photos",
            ("http://a.test/1", "http://a.test/2"),
        ),
        ("title", "Sous offre", "under_offer", True),
        ("description", "Appartement à rénover entièrement.", "needs_renovation", True),
    ],
)
def test_column_is_read(read_inventory, column, text, attribute, expected):
    [record] = read_inventory(**{column: text}).records

    assert getattr(record, attribute) == expected


@pytest.mark.parametrize("separator", [",", ", ", "|", "\n"])
def test_photos_split_at_other_separators(read_inventory, separator):
    urls = ("https://example.com/w_800,h_600/1.jpg", "https://example.com/2.jpg")

    [record] = read_inventory(photos=separator.join(urls)).records

    assert record.photos == urls


@pytest.mark.parametrize(
    ("text", "expected_reason"), [("land", "bare land"), ("parking", "parking")]
)
def test_excluded_type_is_skipped_under_its_own_reason(read_inventory, text, expected_reason):
    [skipped] = read_inventory(type=text).skipped_rows

    assert skipped.reason == expected_reason


def test_coordinates_with_three_decimals_are_not_thousands(read_inventory):
    [record] = read_inventory(lat="41,926", lon="8,736").records

    assert (record.lat, record.lon) == (41.926, 8.736)


@pytest.mark.parametrize(
    ("column", "text", "expected_detail"),
    [
        ("externalId", "", "externalId is empty"),
        ("price", "", "price is empty"),
        ("price", "on request", "price 'on request' is not a number"),
        ("type", "castle", "property type 'castle'"),
        ("rooms", "2.5", "rooms '2.5' is not a whole number"),
        ("underOffer", "maybe", "underOffer 'maybe' is not one of"),
    ],
)
def test_bad_row_is_skipped_with_its_line_and_reason(read_inventory, column, text, expected_detail):
    [skipped] = read_inventory(**{column: text}).skipped_rows

    assert skipped.line_number == 2
    assert skipped.detail.startswith(expected_detail)
