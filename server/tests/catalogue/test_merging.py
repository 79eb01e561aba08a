from rendita.enums import SaleRestriction
from tests.catalogue.support import START_TIME, build_listing, build_other_listing


def merge_with_cheaper_listing(catalogue, first_values, cheaper_values):
    catalogue.ingest("portal", build_listing("a", **first_values))
    catalogue.ingest("agency", build_listing("b", price=148_000, **cheaper_values), day=1)
    return catalogue.get_property()


def list_prices(stored_property):
    return [point["price"] for point in stored_property.price_history]


def test_values_come_from_the_cheapest_listing(catalogue):
    merged = merge_with_cheaper_listing(catalogue, {"bedrooms": 2}, {"bedrooms": 1})

    assert (merged.price, merged.bedrooms) == (148_000, 1)


def test_earliest_listing_wins_a_price_tie(catalogue):
    catalogue.ingest("portal", build_listing("a", bedrooms=2))
    catalogue.ingest("agency", build_listing("b", bedrooms=1))

    assert catalogue.get_property().bedrooms == 2


def test_unknown_values_come_from_another_listing(catalogue):
    photos = ["https://example.com/1.jpg"]
    first_values = {"energy_class": "D", "photos": photos, "property_tax": 900}

    merged = merge_with_cheaper_listing(catalogue, first_values, {})

    assert (merged.energy_class, merged.photos, merged.property_tax) == ("D", photos, 900)


def test_stated_zero_is_not_replaced(catalogue):
    merged = merge_with_cheaper_listing(catalogue, {"monthly_charges": 80}, {"monthly_charges": 0})

    assert merged.monthly_charges == 0


def test_exact_position_replaces_an_approximate_one(catalogue):
    merged = merge_with_cheaper_listing(catalogue, {"lat": 41.95, "lon": 8.78}, {})

    assert (merged.lat, merged.lon, merged.is_position_approximate) == (41.95, 8.78, False)


def test_flag_or_restriction_of_any_live_listing_holds(catalogue):
    first_values = {"under_offer": True, "sale_restriction": SaleRestriction.AUCTION}

    merged = merge_with_cheaper_listing(catalogue, first_values, {})

    assert (merged.under_offer, merged.sale_restriction) == (True, SaleRestriction.AUCTION)


def test_expired_listing_no_longer_contributes(catalogue):
    merge_with_cheaper_listing(catalogue, {}, {"under_offer": True})

    catalogue.ingest("agency", build_other_listing(), day=9)

    merged = catalogue.get_property()
    assert (merged.price, merged.under_offer) == (150_000, False)


def test_source_refs_start_with_the_cheapest_listing(catalogue):
    merged = merge_with_cheaper_listing(catalogue, {}, {"url": "https://example.com/b"})

    assert [ref["platform"] for ref in merged.source_refs] == ["agency", "portal"]
    assert merged.source_refs[0] == {
        "platform": "agency",
        "externalId": "b",
        "url": "https://example.com/b",
        "lastSeenAt": "2026-03-02T00:00:00Z",
    }


def test_price_cut_updates_the_property_instead_of_duplicating_it(catalogue):
    catalogue.ingest("portal", build_listing())

    report = catalogue.ingest("portal", build_listing(price=135_000), day=2)

    updated = catalogue.get_property()
    assert (updated.price, updated.previous_price, report.updated_count) == (135_000, 150_000, 1)
    assert updated.price_history == [
        {"price": 150_000, "observedAt": "2026-03-01T00:00:00Z"},
        {"price": 135_000, "observedAt": "2026-03-03T00:00:00Z"},
    ]


def test_unchanged_import_changes_only_the_time_last_seen(catalogue):
    catalogue.ingest("portal", build_listing(photos=["https://example.com/1.jpg"]))

    report = catalogue.ingest("portal", build_listing(photos=["https://example.com/1.jpg"]), day=1)

    unchanged = catalogue.get_property()
    assert (report.created_count, report.updated_count, report.merged_count) == (0, 0, 0)
    assert (list_prices(unchanged), unchanged.previous_price) == ([150_000], None)
    assert unchanged.first_seen_at == START_TIME < unchanged.last_seen_at


def test_gone_property_keeps_its_last_price(catalogue):
    merge_with_cheaper_listing(catalogue, {}, {})
    catalogue.ingest("agency", build_other_listing(), day=9)

    catalogue.ingest("portal", build_other_listing(), day=10)

    assert list_prices(catalogue.get_property()) == [150_000, 148_000, 150_000]
