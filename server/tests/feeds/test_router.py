import pytest
from fastapi.testclient import TestClient
from sqlalchemy import select

from dev.app import SESSION_SECRET, create_development_app
from rendita.ingestion.sources import poliris
from rendita.models.catalogue import Listing
from rendita.settings import ApiSettings
from tests.ingestion.sources.poliris_fixtures import build_archive, build_line

TOKENS = {
    "north": "north-0123456789abcdef0123456789ab",
    "south": "south-0123456789abcdef0123456789ab",
}
AUTHORIZATION = {"Authorization": f"Bearer {TOKENS['north']}"}
MULTIPART = {"Content-Type": "multipart/form-data; boundary=x"}
FEED = build_line().encode()


@pytest.fixture
def client(scratch_database_url):
    settings = ApiSettings(
        database_url=scratch_database_url,
        session_secret=SESSION_SECRET,
        public_url="http://testserver",
        feed_tokens=TOKENS,
    )
    with TestClient(create_development_app(settings)) as client:
        yield client


def upload_feed(client, content, platform="north", headers=AUTHORIZATION):
    return client.post(f"/feeds/{platform}", files={"file": ("feed", content)}, headers=headers)


def list_live_listings(engine):
    query = select(Listing.platform, Listing.external_id).where(Listing.expired_at.is_(None))
    with engine.connect() as connection:
        return connection.execute(query).all()


@pytest.mark.parametrize(
    "content", [FEED, build_archive({"Annonces.csv": FEED})], ids=["csv", "zip"]
)
def test_feed_is_stored_under_its_platform(client, scratch_engine, content):
    assert upload_feed(client, content).status_code == 200
    assert list_live_listings(scratch_engine) == [("north", "agence:501")]


def test_response_reports_the_counts_and_the_skipped_rows(client):
    report = upload_feed(client, FEED + b"\n" + build_line({3: "location"}).encode()).json()

    assert (report["readCount"], report["createdCount"]) == (2, 1)
    assert report["skippedCounts"] == {"rental": 1}
    assert report["skippedExamples"][0]["lineNumber"] == 2


@pytest.mark.parametrize(
    ("platform", "headers"),
    [
        ("north", {}),
        ("north", {"Authorization": "Bearer wrong"}),
        ("south", AUTHORIZATION),
        ("unknown", AUTHORIZATION),
    ],
)
def test_upload_needs_the_token_of_its_platform(client, scratch_engine, platform, headers):
    assert upload_feed(client, FEED, platform, headers).status_code == 401
    assert list_live_listings(scratch_engine) == []


def test_token_is_checked_before_the_body_is_parsed(client):
    assert (
        client.post("/feeds/north", content=b"not multipart", headers=MULTIPART).status_code == 401
    )


@pytest.mark.parametrize("content", [b"", b"<html>Error</html>", b"PK\x03\x04"])
def test_feed_without_a_valid_listing_is_refused_and_changes_nothing(
    client, scratch_engine, content
):
    upload_feed(client, FEED)

    response = upload_feed(client, content)

    assert (response.status_code, response.json()["code"]) == (422, "invalid_request")
    assert list_live_listings(scratch_engine) == [("north", "agence:501")]


def test_missing_file_field_is_named(client):
    response = client.post("/feeds/north", files={"other": FEED}, headers=AUTHORIZATION)

    assert response.status_code == 422
    assert "'file'" in response.json()["message"]


def test_malformed_multipart_body_is_a_client_error(client):
    response = client.post("/feeds/north", content=b"garbage", headers=AUTHORIZATION | MULTIPART)

    assert response.status_code == 400


def test_upload_declared_over_50_mb_is_refused_unread(client):
    headers = AUTHORIZATION | MULTIPART | {"Content-Length": "50000001"}

    assert client.post("/feeds/north", content=b"", headers=headers).status_code == 413


def test_chunked_upload_over_50_mb_is_refused(client):
    chunks = iter([b"x" * 1_000_000] * 51)

    response = client.post("/feeds/north", content=chunks, headers=AUTHORIZATION | MULTIPART)

    assert (response.status_code, response.json()["code"]) == (413, "payload_too_large")


def test_archive_that_expands_past_the_limit_is_refused(client, monkeypatch):
    monkeypatch.setattr(poliris, "MAXIMUM_EXPANDED_BYTES", len(FEED) - 1)

    assert upload_feed(client, build_archive({"Annonces.csv": FEED})).status_code == 413
