"""An in-process stand-in for an outside platform; no test opens a connection."""

import httpx

from rendita.ingestion.http_client import SourceClient


class MockServer:
    """Serves `robots`, passes other requests to `handler`, and records requests and sleeps."""

    def __init__(self, handler, robots=None):
        self.handler = handler
        self.robots = robots or httpx.Response(404)
        self.requests = []
        self.sleeps = []
        http = httpx.Client(transport=httpx.MockTransport(self.handle_request))
        self.client = SourceClient(http, sleep=self.sleeps.append)

    def handle_request(self, request):
        self.requests.append(request)
        return self.robots if request.url.path == "/robots.txt" else self.handler(request)

    @property
    def paths(self):
        return [request.url.path for request in self.requests]
