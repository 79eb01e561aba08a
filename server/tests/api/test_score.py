"""The app's tests read the same vectors, which keeps the two implementations equal."""

import json
from pathlib import Path

import pytest
from sqlalchemy import select

from rendita.ingestion.estimates import compute_market_gap_pct
from rendita.models.catalogue import Property
from rendita.profiles.schemas import FinancingTerms
from rendita.stack.score import UNSCORED_RANK, build_rank, build_score_parameters
from tests.api.support import AJACCIO_AREA

VECTORS = json.loads((Path(__file__).parents[3] / "test-vectors/scores.json").read_text("utf-8"))

for_each_profile = pytest.mark.parametrize(
    "vector", VECTORS["profiles"], ids=lambda vector: vector["name"]
)


def build_columns(inputs):
    """Store the inputs as ingestion does, which gives a restricted sale no rent."""
    median = inputs["medianPriceM2"]
    return {
        "price": inputs["price"],
        "est_rent_monthly": None if inputs["saleRestriction"] else inputs["monthlyRent"],
        "monthly_charges": inputs["monthlyCharges"],
        "property_tax": inputs["propertyTax"],
        "energy_class": inputs["energyClass"],
        "market_gap_pct": median
        and compute_market_gap_pct(
            inputs["price"], inputs["surfaceM2"], median, inputs["sampleCount"]
        ),
    }


@pytest.fixture
def property_ids(add_property):
    return [add_property(**build_columns(item["inputs"])) for item in VECTORS["properties"]]


@for_each_profile
def test_stack_scores_equal_the_apps(client, property_ids, vector):
    client.put("/profile", json=vector["profile"]).raise_for_status()

    items = client.get("/stack", params=AJACCIO_AREA).json()["items"]

    expected = dict(zip(property_ids, vector["scores"], strict=True))
    assert {item["id"]: item["score"] for item in items} == expected


@for_each_profile
def test_unrounded_scores_equal_the_apps(connection, property_ids, vector):
    profile = FinancingTerms.model_validate(vector["profile"])
    query = select(Property.id, build_rank(profile.regime))

    ranks = {
        str(key): rank for key, rank in connection.execute(query, build_score_parameters(profile))
    }

    expected = [UNSCORED_RANK if score is None else score for score in vector["rankingScores"]]
    assert [ranks[key] for key in property_ids] == pytest.approx(expected, abs=1e-6)


@pytest.mark.parametrize("field", ["loanRatePct", "insuranceRatePct", "marginalTaxRatePct"])
@pytest.mark.parametrize("tiny_rate", [5e-324, 1e-6])
def test_tiny_rate_scores_like_zero(client, add_property, field, tiny_rate):
    add_property()

    def fetch_score(rate):
        client.put("/profile", json=VECTORS["profiles"][0]["profile"] | {field: rate})
        return client.get("/stack", params=AJACCIO_AREA).json()["items"][0]["score"]

    assert fetch_score(tiny_rate) == fetch_score(0)
