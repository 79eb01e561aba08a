import pytest

from rendita.enums import PropertyType
from tests.catalogue.support import BASTIA, build_listing, build_other_listing


def test_exact_repeats_on_one_platform_merge(catalogue):
    report = catalogue.ingest("portal", build_listing("a"), build_listing("b"))

    assert catalogue.list_groups() == [["a", "b"]]
    assert (report.created_count, report.merged_count) == (1, 1)


def test_similar_listings_on_one_platform_stay_apart(catalogue):
    catalogue.ingest("portal", build_listing("a"), build_listing("b", price=151_000))

    assert catalogue.list_groups() == [["a"], ["b"]]


@pytest.mark.parametrize(
    ("first", "second"),
    [
        ({"price": 100_000}, {"price": 103_000}),
        ({"price": 103_000}, {"price": 100_000}),
        ({"surface_m2": 30.2}, {"surface_m2": 32.2}),
        ({"surface_m2": 52}, {"surface_m2": 50}),
        ({"energy_class": "C"}, {"energy_class": None}),
    ],
)
def test_listings_within_the_tolerances_merge_across_platforms(catalogue, first, second):
    catalogue.ingest("portal", build_listing("a", **first))
    catalogue.ingest("agency", build_listing("b", **second))

    assert catalogue.list_groups() == [["a", "b"]]


@pytest.mark.parametrize(
    ("first", "second"),
    [
        ({"price": 100_000}, {"price": 103_001}),
        ({"price": 103_001}, {"price": 100_000}),
        ({"surface_m2": 50}, {"surface_m2": 52.1}),
        ({"rooms": 2}, {"rooms": 3}),
        ({"energy_class": "C"}, {"energy_class": "D"}),
    ],
)
def test_listings_beyond_a_tolerance_stay_apart(catalogue, first, second):
    catalogue.ingest("portal", build_listing("a", **first))
    catalogue.ingest("agency", build_listing("b", **second))

    assert catalogue.list_groups() == [["a"], ["b"]]


def test_listings_in_different_municipalities_stay_apart(catalogue):
    catalogue.ingest("portal", build_listing("a"))
    catalogue.ingest("agency", build_listing("b", city_code=BASTIA))

    assert catalogue.list_groups() == [["a"]]


@pytest.mark.parametrize("missing_field", ["surface_m2", "rooms"])
def test_missing_values_are_not_evidence_of_a_match(catalogue, missing_field):
    catalogue.ingest("portal", build_listing("a", **{missing_field: None}))
    catalogue.ingest("agency", build_listing("b", **{missing_field: None}))

    assert catalogue.list_groups() == [["a"], ["b"]]


def test_different_types_at_the_same_coordinates_stay_apart(catalogue):
    catalogue.ingest("portal", build_listing("a", lat=41.92, lon=8.73))
    catalogue.ingest("agency", build_listing("b", lat=41.92, lon=8.73, type=PropertyType.HOUSE))

    assert catalogue.list_groups() == [["a"], ["b"]]


def test_matching_does_not_require_equal_coordinates(catalogue):
    catalogue.ingest("portal", build_listing("a", lat=41.92, lon=8.73))
    catalogue.ingest("agency", build_listing("b", lat=41.95, lon=8.78, price=151_000))

    assert catalogue.list_groups() == [["a", "b"]]


def test_matches_do_not_chain(catalogue):
    catalogue.ingest("portal", build_listing("a", surface_m2=50))
    catalogue.ingest("agency", build_listing("b", surface_m2=52, price=149_000))
    catalogue.ingest("notary", build_listing("c", surface_m2=54, price=149_000))

    assert catalogue.list_groups() == [["a", "b"], ["c"]]


def test_listing_joins_the_closest_match(catalogue):
    catalogue.ingest("portal", build_listing("far"), build_listing("near", price=153_000))
    catalogue.ingest("agency", build_listing("new", price=152_500))

    assert catalogue.list_groups() == [["far"], ["near", "new"]]


def test_property_takes_one_similar_listing_from_each_platform(catalogue):
    catalogue.ingest("portal", build_listing("a"))
    catalogue.ingest("agency", build_listing("b", price=151_000), build_listing("c", price=152_000))

    assert catalogue.list_groups() == [["a", "b"], ["c"]]


def test_exact_repeat_wins_over_a_similar_listing_on_an_earlier_row(catalogue):
    catalogue.ingest("portal", build_listing("a"))
    catalogue.ingest("agency", build_listing("similar", price=151_000), build_listing("exact"))

    assert catalogue.list_groups() == [["a", "exact"], ["similar"]]


def test_relisting_keeps_the_property_id(catalogue):
    catalogue.ingest("portal", build_listing("old"))
    property_id = catalogue.get_property().id
    catalogue.ingest("portal", build_other_listing(), day=8)

    catalogue.ingest("portal", build_listing("new", price=147_000), day=9)

    assert catalogue.get_property().id == property_id


def test_listing_replaces_one_marked_sold_later_in_the_same_run(catalogue):
    catalogue.ingest("portal", build_listing("old"))

    replacement = build_listing("new", price=147_000)
    catalogue.ingest("portal", replacement, build_listing("old", is_gone=True), day=1)

    assert catalogue.list_groups() == [["new"]]
