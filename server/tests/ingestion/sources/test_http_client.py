import gzip
from datetime import UTC, datetime

import httpx
import pytest
import time_machine

from rendita.ingestion import http_client
from rendita.ingestion.http_client import NotFoundStatusError, TemporarySourceError
from rendita.ingestion.inventory import SourceError
from tests.ingestion.sources.mock_server import MockServer

URL = "https://portal.test/search"


def create_server(*outcomes, robots_text=None):
    """Give each outcome in turn, and then the last one again."""
    pending = list(outcomes)

    def respond(request):
        outcome = pending.pop(0) if len(pending) > 1 else pending[0]
        if isinstance(outcome, Exception):
            raise outcome
        return outcome

    return MockServer(respond, httpx.Response(200, text=robots_text) if robots_text else None)


def build_success():
    return httpx.Response(200, json={"total": 1})


def test_every_request_identifies_the_client_and_has_a_timeout():
    server = create_server(build_success())

    server.client.fetch_json(URL)

    assert server.paths == ["/robots.txt", "/search"]
    for request in server.requests:
        assert request.headers["User-Agent"].startswith("Rendita/")
        assert set(request.extensions["timeout"].values()) == {30}


@pytest.mark.parametrize(
    "robots_text",
    [
        "User-agent: *\nDisallow: /search",
        "User-agent: *\nDisallow: /*&*",
        "User-agent: rendita\nDisallow: /\n\nUser-agent: *\nAllow: /",
        "\ufeffUser-agent: *\nAllow: /\nDisallow: /search",
    ],
)
def test_disallowed_url_is_not_requested(robots_text):
    server = create_server(build_success(), robots_text=robots_text)

    with pytest.raises(SourceError, match=r"robots\.txt disallows"):
        server.client.fetch_json(URL, {"page": 1, "size": 2})

    assert server.paths == ["/robots.txt"]


def test_crawl_delay_precedes_each_request_and_robots_is_read_once():
    server = create_server(build_success(), robots_text="User-agent: *\nCrawl-delay: 10")

    server.client.fetch_json(URL)
    server.client.fetch_json(URL)

    assert server.paths == ["/robots.txt", "/search", "/search"]
    assert server.sleeps == [10, 10]


def test_crawl_delay_that_would_stall_the_worker_fails_the_run():
    server = create_server(build_success(), robots_text="User-agent: *\nCrawl-delay: 86400")

    with pytest.raises(SourceError, match="crawl delay of 86400 s"):
        server.client.fetch_json(URL)


@pytest.mark.parametrize("status", [403, 503])
def test_unreadable_robots_allows_nothing(status):
    server = MockServer(lambda request: build_success(), httpx.Response(status))

    with pytest.raises(SourceError, match=str(status)):
        server.client.fetch_json(URL)

    assert "/search" not in server.paths


@pytest.mark.parametrize(
    "failure", [httpx.Response(429), httpx.Response(502), httpx.ReadTimeout("timed out")]
)
def test_temporary_failure_is_retried_with_growing_waits(failure):
    server = create_server(failure, failure, build_success())

    assert server.client.fetch_json(URL) == {"total": 1}
    assert server.sleeps == [1, 15, 1, 30, 1]


@pytest.mark.parametrize("retry_after", ["120", "Mon, 04 Jan 2027 10:02:00 GMT"])
@time_machine.travel(datetime(2027, 1, 4, 10, tzinfo=UTC), tick=False)
def test_retry_after_lengthens_the_wait(retry_after):
    throttled = httpx.Response(429, headers={"Retry-After": retry_after})
    server = create_server(throttled, build_success())

    server.client.fetch_json(URL)

    assert server.sleeps == [1, 120, 1]


def test_long_retry_after_ends_the_run_without_another_request():
    server = create_server(httpx.Response(429, headers={"Retry-After": "3600"}))

    with pytest.raises(SourceError, match="asks to wait 3600 s"):
        server.client.fetch_json(URL)

    assert server.paths.count("/search") == 1


def test_retries_are_limited():
    server = create_server(httpx.Response(500))

    with pytest.raises(TemporarySourceError, match="HTTP 500"):
        server.client.fetch_json(URL)

    assert server.paths.count("/search") == 4


@pytest.mark.parametrize(
    ("response", "expected_message"),
    [
        (httpx.Response(403), "refuses this client"),
        (httpx.Response(200, html="<h1>Checking your browser</h1>"), "challenge page"),
        (httpx.Response(302, headers={"Location": "https://captcha.test/"}), "HTTP 302"),
    ],
)
def test_block_fails_the_run_and_is_not_retried(response, expected_message):
    server = create_server(response)

    with pytest.raises(SourceError, match=expected_message):
        server.client.fetch_json(URL)

    assert server.paths == ["/robots.txt", "/search"]


def test_size_limit_applies_after_decompression():
    body = gzip.compress(b" " * (http_client.MAXIMUM_RESPONSE_BYTES + 1))
    server = create_server(httpx.Response(200, content=body, headers={"Content-Encoding": "gzip"}))

    with pytest.raises(SourceError, match="more than 20,000,000 bytes"):
        server.client.fetch_json(URL)


def test_response_past_its_deadline_is_abandoned(monkeypatch):
    monkeypatch.setattr(http_client, "RESPONSE_DEADLINE_SECONDS", -1)

    with pytest.raises(SourceError, match="took more than"):
        create_server(build_success()).client.fetch_json(URL)


def test_download_follows_a_redirect(tmp_path):
    redirect = httpx.Response(302, headers={"Location": "https://files.test/sales.csv"})
    server = create_server(redirect, httpx.Response(200, content=b"a,b"))

    server.client.download(URL, tmp_path / "sales.csv", max_bytes=10)

    assert (tmp_path / "sales.csv").read_bytes() == b"a,b"


def test_interrupted_download_restarts_from_an_empty_file(tmp_path):
    def stream_until_reset():
        yield b"a long first attempt"
        raise httpx.ReadError("connection reset")

    interrupted = httpx.Response(200, content=stream_until_reset())
    server = create_server(interrupted, httpx.Response(200, content=b"a,b"))

    server.client.download(URL, tmp_path / "sales.csv", max_bytes=100)

    assert (tmp_path / "sales.csv").read_bytes() == b"a,b"


def test_missing_file_has_its_own_error(tmp_path):
    with pytest.raises(NotFoundStatusError):
        create_server(httpx.Response(404)).client.download(URL, tmp_path / "file", max_bytes=10)
