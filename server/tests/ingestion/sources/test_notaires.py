import pytest

from rendita.ingestion.inventory import SkipReason, SourceError
from rendita.ingestion.pipeline import ingest_source
from rendita.ingestion.sources.notaires import NotairesSource
from tests.ingestion.sources.notaires_fixtures import build_summary, create_notaires_server


def read_inventory(server):
    return NotairesSource(server.client).read_inventory({})


def list_requested_details(server):
    segments = [path.rpartition("/")[2] for path in server.paths]
    return [int(segment) for segment in segments if segment.isdigit()]


def test_every_page_is_read_at_the_crawl_delay():
    server = create_notaires_server([build_summary(number) for number in range(130)])

    inventory = read_inventory(server)

    assert (len(inventory.records), inventory.is_complete) == (130, True)
    assert server.sleeps == [10] * 132


def test_next_run_requests_only_the_details_that_changed(scratch_engine):
    first_server = create_notaires_server([build_summary(1), build_summary(2)])
    ingest_source(scratch_engine, NotairesSource(first_server.client))
    edited = build_summary(2, dateMaj="2026-11-09T08:00:00Z")
    server = create_notaires_server([build_summary(1), edited, build_summary(3)])

    report = ingest_source(scratch_engine, NotairesSource(server.client))

    assert list_requested_details(server) == [2, 3]
    assert report.read_count == 3


@pytest.mark.parametrize(
    "overrides",
    [{"inseeCommune": "06088"}, {"typeBien": "TER"}, {"typeBien": "GAR"}, {"bienVendu": "OUI"}],
)
def test_skipped_or_sold_listing_costs_no_detail_request(overrides):
    server = create_notaires_server([build_summary(**overrides)])

    read_inventory(server)

    assert list_requested_details(server) == []


def test_listing_sold_without_a_new_version_is_reported_gone():
    version = read_inventory(create_notaires_server([build_summary()])).records[0].source_version
    server = create_notaires_server([build_summary(bienVendu="OUI")])

    inventory = NotairesSource(server.client).read_inventory({"1": version})

    assert (inventory.unchanged_ids, inventory.records[0].is_gone) == ([], True)


def test_listing_repeated_in_place_of_another_makes_a_partial_run():
    inventory = read_inventory(create_notaires_server([build_summary(1), build_summary(1)]))

    assert (len(inventory.records), inventory.is_complete) == (1, False)


def test_removed_detail_skips_that_listing_alone():
    server = create_notaires_server([build_summary(1), build_summary(2)], {1: 404})

    inventory = read_inventory(server)

    assert [row.reason for row in inventory.skipped_rows] == [SkipReason.DETAIL_UNAVAILABLE]
    assert (len(inventory.records), inventory.is_complete) == (1, True)


def test_outage_keeps_the_details_already_read_and_stops_requesting():
    summaries = [build_summary(number) for number in range(1, 10)]
    server = create_notaires_server(summaries, dict.fromkeys(range(2, 10), 503))

    inventory = read_inventory(server)

    assert (len(inventory.records), inventory.is_complete) == (1, False)
    assert set(list_requested_details(server)) == {1, 2, 3, 4}


def test_refused_detail_fails_the_run():
    with pytest.raises(SourceError, match="HTTP 403"):
        read_inventory(create_notaires_server([build_summary(1)], {1: 403}))


def test_ignored_department_filter_fails_the_run():
    with pytest.raises(SourceError, match="ignores its filters"):
        read_inventory(create_notaires_server([build_summary()], total=35_000))
