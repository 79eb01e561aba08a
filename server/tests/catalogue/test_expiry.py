from datetime import timedelta

import pytest
import time_machine

from rendita.enums import PropertyStatus
from rendita.ingestion.expiry import expire_stale_listings
from rendita.ingestion.inventory import SourceError
from tests.catalogue.support import START_TIME, StubSource, build_listing, build_other_listing

ACTIVE, GONE = PropertyStatus.ACTIVE, PropertyStatus.GONE


def fail_run(catalogue, platform, day):
    with pytest.raises(SourceError):
        catalogue.ingest(platform, error=SourceError("HTTP 503"), day=day)


@pytest.mark.parametrize(("day", "expected_status"), [(6.9, ACTIVE), (7, GONE)])
def test_complete_run_expires_a_listing_unseen_for_seven_days(catalogue, day, expected_status):
    catalogue.ingest("portal", build_listing())

    catalogue.ingest("portal", build_other_listing(), day=day)

    assert catalogue.get_property().status == expected_status


def test_sold_listing_expires_at_once_and_keeps_its_values(catalogue):
    catalogue.ingest("portal", build_listing(energy_class="C"))

    report = catalogue.ingest("portal", build_listing(is_gone=True), day=1)

    sold = catalogue.get_property()
    assert (sold.status, sold.energy_class, report.expired_count) == (GONE, "C", 1)


def test_listing_first_seen_as_sold_is_skipped(catalogue):
    report = catalogue.ingest("portal", build_listing(is_gone=True))

    assert catalogue.list_properties() == []
    assert report.skipped_counts == {"already sold": 1}


def test_partial_run_expires_nothing(catalogue):
    catalogue.ingest("portal", build_listing())

    catalogue.ingest("portal", build_other_listing(), day=8, is_complete=False)

    assert catalogue.get_property().status == ACTIVE


def test_eight_day_outage_expires_nothing(catalogue):
    catalogue.ingest("portal", build_listing())

    fail_run(catalogue, "portal", day=8)
    catalogue.ingest("agency", build_other_listing(), day=8)

    assert catalogue.get_property().status == ACTIVE


def test_failed_source_does_not_block_expiry_for_another(catalogue):
    catalogue.ingest("portal", build_listing())
    fail_run(catalogue, "agency", day=8)

    catalogue.ingest("portal", build_other_listing(), day=8)

    assert catalogue.get_property().status == GONE


def test_inventory_without_a_valid_listing_fails_and_expires_nothing(catalogue):
    catalogue.ingest("portal", build_listing())

    with pytest.raises(SourceError, match=r"no valid listing.*outside Corsica: 1"):
        catalogue.ingest("portal", build_listing(city_code="83137"), day=8)

    assert catalogue.get_property().status == ACTIVE


def test_property_is_gone_only_when_all_its_listings_are(catalogue):
    catalogue.ingest("portal", build_listing())
    catalogue.ingest("agency", build_listing())

    catalogue.ingest("portal", build_listing(is_gone=True), day=1)
    status_with_one_listing = catalogue.get_property().status
    catalogue.ingest("agency", build_listing(is_gone=True), day=1)

    assert (status_with_one_listing, catalogue.get_property().status) == (ACTIVE, GONE)


def test_property_returns_with_its_listing(catalogue):
    catalogue.ingest("portal", build_listing())
    catalogue.ingest("portal", build_other_listing(), day=8)

    report = catalogue.ingest("portal", build_listing(), day=9)

    assert (catalogue.get_property().status, report.updated_count) == (ACTIVE, 1)


def test_listing_reported_unchanged_counts_as_seen(catalogue):
    catalogue.ingest("notary", build_listing("a"))

    catalogue.ingest("notary", unchanged_ids=["a"], day=8)

    seen = catalogue.get_property()
    assert (seen.status, seen.last_seen_at) == (ACTIVE, START_TIME + timedelta(days=8))


def test_source_receives_the_versions_of_its_live_listings(catalogue):
    catalogue.ingest("notary", build_listing("a", source_version="1"))
    catalogue.ingest("notary", build_listing("b", source_version="2"), day=8)
    catalogue.ingest("portal", build_listing("c", source_version="3"), day=8)
    source = StubSource("notary", unchanged_ids=["b"])

    catalogue.run_source(source, day=9)

    assert source.received_versions == {"b": "2"}


@pytest.mark.parametrize(("day", "expected_status"), [(29, ACTIVE), (30, GONE)])
def test_daily_job_expires_a_listing_unseen_for_thirty_days(catalogue, day, expected_status):
    catalogue.ingest("portal", build_listing())

    with time_machine.travel(START_TIME + timedelta(days=day)):
        expire_stale_listings(catalogue.engine)

    assert catalogue.get_property().status == expected_status
