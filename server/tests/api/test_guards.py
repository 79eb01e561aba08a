import re
from uuid import uuid4

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import event

from rendita.web.body_limit import MAX_BODY_BYTES
from tests.api.support import (
    AJACCIO_AREA,
    OPENAPI_DOCUMENT,
    build_decision,
    get_error,
    list_operations,
    post_decisions,
)

PUBLIC_OPERATIONS = {
    ("GET", "/health"),
    ("POST", "/auth/register"),
    ("POST", "/auth/login"),
    ("POST", "/auth/third-party"),
    ("POST", "/auth/verification-emails"),
    ("POST", "/auth/password-reset-emails"),
    ("GET", "/auth/verify-email"),
    ("POST", "/auth/verify-email"),
    ("GET", "/auth/reset-password"),
    ("POST", "/auth/reset-password"),
    ("GET", "/account/deletion"),
    ("POST", "/account/deletion"),
}


def test_openapi_file_is_current(app):
    assert app.openapi() == OPENAPI_DOCUMENT


@pytest.mark.parametrize(("method", "path"), [operation[:2] for operation in list_operations()])
def test_operation_needs_a_token_unless_it_is_public(visitor, method, path):
    response = visitor.request(method, re.sub(r"{\w+}", str(uuid4()), path))

    assert (response.status_code != 401) == ((method, path) in PUBLIC_OPERATIONS)


@pytest.mark.parametrize("is_chunked", [False, True])
def test_oversized_body_is_refused(visitor, is_chunked):
    body = b" " * (MAX_BODY_BYTES + 1)

    response = visitor.post("/auth/login", content=iter([body]) if is_chunked else body)

    assert get_error(response) == (413, "payload_too_large")


def test_unknown_path_has_the_usual_error_body(visitor):
    assert get_error(visitor.get("/unknown")) == (404, "not_found")


def test_failed_commit_is_not_reported_as_success(app, client, connection):
    def fail_commit(*_arguments):
        raise RuntimeError("secret detail")

    event.listen(connection, "release_savepoint", fail_commit, once=True)
    lenient_client = TestClient(app, headers=client.headers, raise_server_exceptions=False)

    response = lenient_client.put("/area", json=AJACCIO_AREA)

    assert get_error(response) == (500, "internal_error")
    assert "secret detail" not in response.text


def test_stack_page_is_compressed(client, add_property):
    add_property()

    assert client.get("/stack", params=AJACCIO_AREA).headers["Content-Encoding"] == "gzip"


def test_query_count_does_not_grow_with_the_rows(client, connection, add_property):
    statements = []
    event.listen(connection, "before_cursor_execute", lambda *arguments: statements.append(1))

    def count_queries(row_count):
        ids = [add_property() for _ in range(2 * row_count)][:row_count]
        for property_id in ids:
            client.put(f"/notes/{property_id}", json={"text": "Sea view"})
            client.put(f"/scenarios/{property_id}", json={})
        statements.clear()
        post_decisions(client, *map(build_decision, ids))
        for path in ("/stack", "/stack/count", "/stack/pins"):
            client.get(path, params=AJACCIO_AREA).raise_for_status()
        for path in ("/properties", "/decisions", "/scenarios", "/notes", "/account/export"):
            client.get(path, params={"ids": ids}).raise_for_status()
        return len(statements)

    assert count_queries(1) == count_queries(40)
