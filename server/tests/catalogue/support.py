"""Builds inputs for the ingestion tests and reads back what was stored."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from sqlalchemy import select
from sqlalchemy.orm import Session
from typer.testing import CliRunner

from dev.sample_data.market_files import write_csv
from rendita.cli import app
from rendita.enums import PropertyType, RentSegment
from rendita.ingestion.listing_records import RawListing
from rendita.ingestion.market_data.rates import import_rents
from rendita.ingestion.market_data.sales import import_sales
from rendita.ingestion.normalization import build_inventory
from rendita.ingestion.pipeline import ingest_source
from rendita.models.catalogue import Property

AJACCIO = "2A004"
BASTIA = "2B033"
START_TIME = datetime(2026, 3, 1, tzinfo=UTC)
TIMEOUT_SECONDS = 30


def build_listing(external_id="a", **overrides):
    values = {
        "type": PropertyType.APARTMENT,
        "price": 150_000,
        "city_code": AJACCIO,
        "surface_m2": 50,
        "rooms": 2,
    }
    return RawListing(external_id=external_id, **values | overrides)


def build_other_listing():
    """A listing that matches no other, for runs that must not be empty."""
    return build_listing("other", city_code=BASTIA)


def build_sale_row(mutation_id, **overrides):
    return {
        "id_mutation": mutation_id,
        "date_mutation": "2025-06-30",
        "nature_mutation": "Vente",
        "valeur_fonciere": 175_000,
        "code_commune": AJACCIO,
        "id_parcelle": "parcel-1",
        "code_type_local": 2,
        "surface_reelle_bati": 50,
        "nombre_pieces_principales": 2,
        "longitude": 8.73,
        "latitude": 41.92,
    } | overrides


def build_sale_rows(count, **overrides):
    prefix = overrides.get("date_mutation", "sale")
    return [build_sale_row(f"{prefix}-{index}", **overrides) for index in range(count)]


def run_command(*arguments):
    return CliRunner().invoke(app, [str(argument) for argument in arguments])


@dataclass
class StubSource:
    platform: str
    listings: tuple = ()
    unchanged_ids: tuple = ()
    is_complete: bool = True
    error: Exception | None = None
    received_versions: dict | None = None

    def read_inventory(self, stored_versions):
        self.received_versions = stored_versions
        if self.error:
            raise self.error
        inventory = build_inventory(enumerate(self.listings, start=1), lambda raw: raw)
        inventory.unchanged_ids = list(self.unchanged_ids)
        inventory.is_complete = self.is_complete
        return inventory


class Catalogue:
    def __init__(self, engine, directory):
        self.engine = engine
        self.directory = directory

    def ingest(self, platform, *listings, day=0, **source_options):
        return self.run_source(StubSource(platform, listings, **source_options), day)

    def run_source(self, source, day=0):
        return ingest_source(self.engine, source, clock=lambda: START_TIME + timedelta(days=day))

    def import_sales(self, rows):
        return import_sales(self.engine, [write_csv(self.directory / "sales.csv", rows)])

    def import_rent(self, rent_per_m2, segment=RentSegment.SMALL_APARTMENT):
        path = self.write_file(f"INSEE_C;loypredm2\n{AJACCIO};{rent_per_m2}\n")
        return import_rents(self.engine, path, segment)

    def write_file(self, text):
        path = self.directory / "input.csv"
        path.write_text(text, encoding="utf-8")
        return path

    def list_rows(self, model, *conditions):
        with Session(self.engine) as session:
            return session.scalars(select(model).where(*conditions)).all()

    def list_properties(self):
        return self.list_rows(Property, Property.city_code == AJACCIO)

    def get_property(self):
        [stored_property] = self.list_properties()
        return stored_property

    def list_groups(self):
        """Return the sorted external ids of each Ajaccio property."""
        return sorted(
            sorted(ref["externalId"] for ref in stored_property.source_refs)
            for stored_property in self.list_properties()
        )
