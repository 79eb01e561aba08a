import pytest

from rendita.enums import SaleRestriction
from rendita.ingestion.market_data.rates import import_tax_rates
from tests.catalogue.support import build_listing, build_sale_rows


def get_amounts(stored_property):
    return (
        stored_property.est_rent_monthly,
        stored_property.monthly_charges,
        stored_property.property_tax,
    )


def test_estimates_are_listed_as_such(catalogue):
    catalogue.import_rent(20)

    catalogue.ingest("portal", build_listing(surface_m2=37))

    valued = catalogue.get_property()
    assert get_amounts(valued) == (740, 46.25, 352.98)
    assert valued.estimated_fields == ["estRentMonthly", "monthlyCharges", "propertyTax"]


def test_stated_values_win_over_estimates(catalogue):
    catalogue.import_rent(20)

    catalogue.ingest("portal", build_listing(monthly_rent=850, monthly_charges=0, property_tax=720))

    valued = catalogue.get_property()
    assert (get_amounts(valued), valued.estimated_fields) == ((850, 0, 720), [])


def test_unknown_surface_leaves_the_figures_unknown(catalogue):
    catalogue.import_rent(20)
    catalogue.import_sales(build_sale_rows(5))

    catalogue.ingest("portal", build_listing(surface_m2=None))

    valued = catalogue.get_property()
    assert get_amounts(valued) == (None, None, None)
    assert (valued.market_gap_pct, valued.estimated_fields) == (None, [])


@pytest.mark.parametrize(
    "overrides",
    [{"sale_restriction": SaleRestriction.LIFE_ANNUITY, "monthly_rent": 800}, {"price": 1200}],
    ids=["life annuity", "implausible price"],
)
def test_restricted_sale_has_no_rent_and_no_market_gap(catalogue, overrides):
    catalogue.import_rent(20)
    catalogue.import_sales(build_sale_rows(5))

    catalogue.ingest("portal", build_listing(**overrides))

    restricted = catalogue.get_property()
    assert (restricted.est_rent_monthly, restricted.market_gap_pct) == (None, None)


def test_later_rents_update_the_estimate(catalogue):
    catalogue.import_rent(20)
    catalogue.ingest("portal", build_listing(surface_m2=37))

    catalogue.import_rent(10)

    assert catalogue.get_property().est_rent_monthly == 370


def test_later_market_data_keeps_stated_values(catalogue):
    catalogue.ingest("portal", build_listing(monthly_rent=850, monthly_charges=0, property_tax=720))

    catalogue.import_rent(20)

    assert get_amounts(catalogue.get_property()) == (850, 0, 720)


def test_later_tax_rates_update_the_estimate(catalogue):
    catalogue.ingest("portal", build_listing())

    path = catalogue.write_file("exercice;insee_com;taux_global_tfb\n2025;2A004;40\n")
    import_tax_rates(catalogue.engine, path)

    assert catalogue.get_property().property_tax == 720


def test_later_sales_update_the_market_figures(catalogue):
    catalogue.ingest("portal", build_listing())

    catalogue.import_sales(build_sale_rows(5))

    valued = catalogue.get_property()
    assert (valued.market_median_price_m2, valued.market_sample_count) == (3500, 5)
    assert valued.market_gap_pct == pytest.approx(-14.29, abs=0.01)


def test_four_sales_give_a_median_but_no_gap(catalogue):
    catalogue.import_sales(build_sale_rows(4))

    catalogue.ingest("portal", build_listing())

    valued = catalogue.get_property()
    assert (valued.market_median_price_m2, valued.market_gap_pct) == (3500, None)
