"""Runs a listing source and brings the catalogue in line with its inventory."""

from collections.abc import Callable
from datetime import UTC, datetime
from functools import partial

from sqlalchemy import Engine, select
from sqlalchemy.orm import Session

from rendita.ingestion.inventory import Inventory, ListingSource
from rendita.ingestion.listing_writer import ListingWriter
from rendita.ingestion.properties import rebuild_properties
from rendita.ingestion.reports import ImportReport
from rendita.ingestion.runs import record_run
from rendita.ingestion.storage import open_catalogue_transaction
from rendita.models.catalogue import Listing

get_current_time = partial(datetime.now, UTC)


def ingest_source(
    engine: Engine, source: ListingSource, clock: Callable[[], datetime] = get_current_time
) -> ImportReport:
    """Store the inventory of `source` atomically, as observed at the time that `clock` gives.

    Raises SourceError, and changes nothing, if the source fails or has no valid listing.
    """
    with record_run(engine, source.platform) as report:
        # A crawl can take hours, so it runs before the transaction and its lock.
        inventory = source.read_inventory(_load_source_versions(engine, source.platform))
        _count_inventory(inventory, report)
        if not inventory.records and not inventory.unchanged_ids:
            raise report.build_empty_source_error("the source has no valid listing")
        with open_catalogue_transaction(engine) as session:
            _store_inventory(ListingWriter(session, source.platform, clock(), report), inventory)
    return report


def _load_source_versions(engine: Engine, platform: str) -> dict[str, str]:
    query = select(Listing.external_id, Listing.source_version).where(
        Listing.platform == platform,
        Listing.expired_at.is_(None),
        Listing.source_version.is_not(None),
    )
    with Session(engine) as session:
        return {row.external_id: row.source_version for row in session.execute(query)}


def _count_inventory(inventory: Inventory, report: ImportReport) -> None:
    report.is_complete = inventory.is_complete
    report.read_count = (
        len(inventory.records) + len(inventory.unchanged_ids) + len(inventory.skipped_rows)
    )
    for row in inventory.skipped_rows:
        report.add_skipped_row(row)


def _store_inventory(writer: ListingWriter, inventory: Inventory) -> None:
    # New listings come last, so that one can take over the property of a listing it replaces.
    live_records = [record for record in inventory.records if not record.is_gone]
    sold_ids = [record.external_id for record in inventory.records if record.is_gone]
    new_records = writer.update_known_listings(live_records)
    writer.expire_sold_listings(sold_ids)
    writer.mark_listings_seen(inventory.unchanged_ids)
    if inventory.is_complete:
        writer.expire_absent_listings()
    writer.add_new_listings(new_records)
    rebuild_properties(writer.session, writer.affected_property_ids, writer.observed_at)
