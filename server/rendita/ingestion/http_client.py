"""The HTTP client for outside platforms. It identifies itself and never works around a refusal."""

import io
import json
import time
from collections.abc import Callable, Mapping
from contextlib import suppress
from email.utils import parsedate_to_datetime
from http import HTTPStatus
from pathlib import Path
from typing import Any, BinaryIO

import httpx
from protego import Protego
from tenacity import RetryCallState, Retrying, retry_if_exception_type, stop_after_attempt

from rendita.ingestion.inventory import SourceError

USER_AGENT = "Rendita/1.0 (automated listing importer)"
MAXIMUM_RESPONSE_BYTES = 20_000_000
MAXIMUM_ATTEMPTS = 4
MINIMUM_DELAY_SECONDS = 1
FIRST_BACKOFF_SECONDS = 15
MAXIMUM_WAIT_SECONDS = 300
SOCKET_TIMEOUT_SECONDS = 30
RESPONSE_DEADLINE_SECONDS = 600


class NotFoundStatusError(SourceError):
    """The server answered 404 or 410."""


class TemporarySourceError(SourceError):
    """A timeout, a connection failure, 429 or 5xx. Callers see it after the last attempt."""

    def __init__(self, message: str, retry_after_seconds: int = 0) -> None:
        super().__init__(message)
        self.retry_after_seconds = retry_after_seconds


class SourceClient:
    """Makes the requests of one run; robots.txt is read once for each origin."""

    def __init__(self, http: httpx.Client, sleep: Callable[[float], None] = time.sleep) -> None:
        self._http = http
        self._sleep = sleep
        self._robots_by_url: dict[httpx.URL, Protego] = {}

    def fetch_json(self, url: str, params: Mapping[str, str | int] | None = None) -> Any:
        """GET a JSON document that robots.txt allows, after the origin's crawl delay."""
        request_url = httpx.URL(url, params=params)
        robots = self._load_robots(request_url)
        if not robots.can_fetch(str(request_url), USER_AGENT):
            raise SourceError(f"robots.txt disallows {url}")
        delay = max(robots.crawl_delay(USER_AGENT) or 0, MINIMUM_DELAY_SECONDS)
        if delay > MAXIMUM_WAIT_SECONDS:
            raise SourceError(f"robots.txt sets a crawl delay of {delay:.0f} s for {url}")
        body = io.BytesIO()
        # A redirect leads to a consent or challenge page, which robots.txt was not asked about.
        self._get(request_url, body, accept="application/json", delay=delay, follow_redirects=False)
        try:
            return json.loads(body.getvalue())
        except (ValueError, RecursionError):
            raise SourceError(f"{url} did not return JSON; it may be a challenge page") from None

    def download(self, url: str, path: Path, max_bytes: int) -> None:
        """Save an open-data file. It is published for download, so robots.txt does not apply."""
        with path.open("wb") as file:
            self._get(httpx.URL(url), file, max_bytes=max_bytes)

    def _load_robots(self, url: httpx.URL) -> Protego:
        robots_url = url.join("/robots.txt")
        if robots_url not in self._robots_by_url:
            body = io.BytesIO()
            with suppress(NotFoundStatusError):
                self._get(robots_url, body)
            content = body.getvalue().decode("utf-8-sig", errors="replace")
            self._robots_by_url[robots_url] = Protego.parse(content)
        return self._robots_by_url[robots_url]

    def _get(
        self,
        url: httpx.URL,
        output: BinaryIO,
        *,
        accept: str = "*/*",
        delay: float = 0,
        follow_redirects: bool = True,
        max_bytes: int = MAXIMUM_RESPONSE_BYTES,
    ) -> None:
        attempts = Retrying(
            retry=retry_if_exception_type(TemporarySourceError),
            stop=stop_after_attempt(MAXIMUM_ATTEMPTS),
            wait=_compute_backoff,
            sleep=self._sleep,
            reraise=True,
        )
        location = str(url.copy_with(query=None))
        for attempt in attempts:
            if delay:
                self._sleep(delay)
            with attempt:
                try:
                    with self._http.stream(
                        "GET",
                        url,
                        headers={"User-Agent": USER_AGENT, "Accept": accept},
                        timeout=SOCKET_TIMEOUT_SECONDS,
                        follow_redirects=follow_redirects,
                    ) as response:
                        _check_status(response, location)
                        _copy_body(response, location, output, max_bytes)
                except httpx.RequestError as error:
                    raise TemporarySourceError(f"{location} failed: {error!r}") from error


def _check_status(response: httpx.Response, location: str) -> None:
    status = response.status_code
    message = f"{location} answered HTTP {status}"
    if status in (HTTPStatus.NOT_FOUND, HTTPStatus.GONE):
        raise NotFoundStatusError(message)
    if status in (HTTPStatus.UNAUTHORIZED, HTTPStatus.FORBIDDEN):
        raise SourceError(f"{message}: the server refuses this client")
    if status == HTTPStatus.TOO_MANY_REQUESTS or response.is_server_error:
        seconds = _parse_retry_after(response.headers.get("Retry-After", ""))
        if seconds > MAXIMUM_WAIT_SECONDS:
            raise SourceError(f"{message} and asks to wait {seconds} s")
        raise TemporarySourceError(message, seconds)
    if status != HTTPStatus.OK:
        raise SourceError(message)


def _parse_retry_after(header: str) -> int:
    """Return the seconds that the header asks to wait, given as a number or as a date."""
    try:
        if header.isdecimal():
            return int(header)
        return round(parsedate_to_datetime(header).timestamp() - time.time())
    except (ValueError, OverflowError):
        return 0


def _copy_body(response: httpx.Response, location: str, output: BinaryIO, max_bytes: int) -> None:
    output.seek(0)
    output.truncate()
    # The socket timeout alone would let a server trickle bytes for ever.
    deadline = time.monotonic() + RESPONSE_DEADLINE_SECONDS
    for chunk in response.iter_bytes():
        if output.tell() + len(chunk) > max_bytes:
            raise SourceError(f"{location} returned more than {max_bytes:,} bytes")
        if time.monotonic() > deadline:
            raise SourceError(f"{location} took more than {RESPONSE_DEADLINE_SECONDS} s")
        output.write(chunk)


def _compute_backoff(state: RetryCallState) -> float:
    error = state.outcome.exception() if state.outcome else None
    requested_seconds = error.retry_after_seconds if isinstance(error, TemporarySourceError) else 0
    return max(requested_seconds, FIRST_BACKOFF_SECONDS << (state.attempt_number - 1))
