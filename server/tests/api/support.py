import json
from datetime import UTC, date, datetime, timedelta
from pathlib import Path
from urllib.parse import parse_qs, urlsplit
from uuid import uuid4

from sqlalchemy import insert

from rendita.models.catalogue import Property

OPENAPI_DOCUMENT = json.loads((Path(__file__).parents[2] / "openapi.json").read_text("utf-8"))

EMAIL = "investor@example.com"
OTHER_EMAIL = "neighbour@example.com"
PASSWORD = "correct horse battery"
AJACCIO_LAT, AJACCIO_LON = 41.91886, 8.73812
AJACCIO_AREA = {"cityCode": "2A004", "radiusKm": 20}
KM_PER_LAT_DEGREE = 111.195
SEEN_AT = datetime(2026, 3, 1, tzinfo=UTC)

# Scores 50 with the default profile.
PROPERTY_VALUES = {
    "status": "active",
    "type": "apartment",
    "price": 150_000,
    "surface_m2": 50,
    "rooms": 2,
    "bedrooms": 1,
    "lat": AJACCIO_LAT,
    "lon": AJACCIO_LON,
    "city_code": "2A004",
    "is_position_approximate": False,
    "construction_period": "post2000",
    "energy_class": "C",
    "ghg_class": "B",
    "rental_mode": "unknown",
    "under_offer": False,
    "needs_renovation": False,
    "is_tenanted": False,
    "photos": ["https://example.com/1.jpg"],
    "est_rent_monthly": 850,
    "monthly_charges": 60,
    "property_tax": 720,
    "estimated_fields": ["estRentMonthly"],
    "market_median_price_m2": 3500,
    "market_sample_count": 20,
    "market_period_from": date(2024, 1, 1),
    "market_period_to": date(2025, 12, 31),
    "market_gap_pct": -100 / 7,
    "price_history": [{"price": 150_000, "observedAt": SEEN_AT.isoformat()}],
    "source_refs": [
        {"platform": "agency", "externalId": "a1", "url": None, "lastSeenAt": SEEN_AT.isoformat()}
    ],
    "first_seen_at": SEEN_AT,
    "last_seen_at": SEEN_AT,
}


def insert_property(connection, **overrides):
    """Return the new property's id, as the API spells it."""
    property_id = uuid4()
    connection.execute(insert(Property), {**PROPERTY_VALUES, "id": property_id, **overrides})
    return str(property_id)


def format_time(**offset):
    return (datetime.now(UTC) + timedelta(**offset)).isoformat().replace("+00:00", "Z")


def build_decision(property_id, value="like", **time_offset):
    return {"propertyId": property_id, "value": value, "decidedAt": format_time(**time_offset)}


def post_decisions(client, *decisions):
    return client.post("/decisions", json={"decisions": decisions})


def register(client, email=EMAIL, **overrides):
    body = {"email": email, "password": PASSWORD, "disclaimerAccepted": True, **overrides}
    return client.post("/auth/register", json=body)


def sign_in(client, email=EMAIL, password=PASSWORD):
    return client.post("/auth/login", json={"email": email, "password": password})


def authorize(client, session_response):
    """Make `client` send the token of a registration or sign-in from now on."""
    client.headers["Authorization"] = f"Bearer {session_response.json()['token']}"
    return client


def get_mailed_code(outbox, email=EMAIL):
    return parse_qs(urlsplit(outbox.list_mails(email)[-1].link).query)["code"][0]


def get_error(response):
    return response.status_code, response.json()["code"]


def list_operations():
    """Return (method, path, definition) for each operation of the committed OpenAPI document."""
    return [
        (method.upper(), path, operation)
        for path, operations in OPENAPI_DOCUMENT["paths"].items()
        for method, operation in operations.items()
    ]
