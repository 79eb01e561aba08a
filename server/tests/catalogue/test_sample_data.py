from pathlib import Path

import pytest

import dev
from dev.databases import create_temporary_database
from dev.sample_data import load_sample_data, load_sample_market
from rendita.database import create_database_engine
from rendita.enums import (
    ConstructionPeriod,
    EnergyClass,
    PropertyStatus,
    PropertyType,
    RentalMode,
    SaleRestriction,
)
from rendita.models.catalogue import Property
from rendita.models.market import MarketStat, Sale
from tests.catalogue.support import AJACCIO, Catalogue, build_sale_rows

PHOTO_BASE_URL = "http://localhost:8000/dev/photos"


@pytest.fixture(scope="module")
def samples():
    with create_temporary_database() as url:
        engine = create_database_engine(url)
        load_sample_data(engine, PHOTO_BASE_URL)
        yield Catalogue(engine, directory=None)
        engine.dispose()


@pytest.mark.parametrize(
    ("column", "expected_values"),
    [
        ("type", set(PropertyType)),
        ("status", set(PropertyStatus)),
        ("energy_class", set(EnergyClass)),
        ("construction_period", set(ConstructionPeriod)),
        ("rental_mode", set(RentalMode)),
        ("sale_restriction", {None, *SaleRestriction}),
    ],
)
def test_every_value_occurs_in_ajaccio(samples, column, expected_values):
    assert {getattr(sample, column) for sample in samples.list_properties()} == expected_values


STATES = {
    "under offer": Property.under_offer,
    "needs renovation": Property.needs_renovation,
    "tenanted": Property.is_tenanted,
    "approximate position": Property.is_position_approximate,
    "rent unknown": Property.est_rent_monthly.is_(None) & Property.sale_restriction.is_(None),
    "no surface": Property.surface_m2.is_(None),
    "no photo": Property.photos == [],
    "few sales": Property.market_sample_count < 5,
    "price cut": Property.previous_price > Property.price,
    "two platforms": Property.source_refs[0]["platform"] != Property.source_refs[1]["platform"],
}


@pytest.mark.parametrize("state", STATES)
def test_every_state_occurs_in_an_active_property(samples, state):
    assert samples.list_rows(Property, Property.status == PropertyStatus.ACTIVE, STATES[state])


def test_every_photo_is_served(samples):
    served_names = {path.name for path in (Path(dev.__file__).parent / "photos").iterdir()}

    urls = {url for sample in samples.list_rows(Property) for url in sample.photos}

    assert urls == {f"{PHOTO_BASE_URL}/{name}" for name in served_names}


def test_medians_match_the_published_figures(samples):
    is_ajaccio_apartment = (MarketStat.city_code == AJACCIO) & (MarketStat.type == "apartment")

    [stat] = samples.list_rows(MarketStat, is_ajaccio_apartment)

    assert (stat.median_price_m2, stat.sample_count) == (pytest.approx(3763, abs=2), 722)


def test_loading_again_adds_no_property_and_no_price_change(samples):
    histories = {sample.id: sample.price_history for sample in samples.list_rows(Property)}

    load_sample_data(samples.engine, PHOTO_BASE_URL)

    assert {sample.id: sample.price_history for sample in samples.list_rows(Property)} == histories


def test_samples_never_replace_imported_sales(catalogue, tmp_path):
    catalogue.import_sales(build_sale_rows(1))

    load_sample_market(catalogue.engine, tmp_path)

    assert len(catalogue.list_rows(Sale)) == 1
