from datetime import datetime
from uuid import uuid4

import pytest

from rendita.decisions import service
from tests.api.support import build_decision, format_time, get_error, post_decisions


def fetch_changes(client, cursor=""):
    return client.get("/decisions", params={"cursor": cursor}).json()


def list_values(client, cursor=""):
    return [item["value"] for item in fetch_changes(client, cursor)["items"]]


def test_decision_is_stored_as_sent(client, add_property):
    decision = build_decision(add_property(), hours=-30) | {"priceAtDecision": 155_000}

    post_decisions(client, decision)

    assert fetch_changes(client)["items"] == [decision]


@pytest.mark.parametrize("is_one_batch", [True, False])
@pytest.mark.parametrize(("second_minutes", "expected"), [(1, "pass"), (0, "like"), (-1, "like")])
def test_newest_decision_wins_and_the_first_wins_a_tie(
    client, add_property, is_one_batch, second_minutes, expected
):
    first = build_decision(add_property()) | {"decidedAt": "2026-01-01T10:05:00Z"}
    second = first | {"value": "pass", "decidedAt": f"2026-01-01T11:0{5 + second_minutes}:00+01:00"}

    for batch in [[first, second]] if is_one_batch else [[first], [second]]:
        post_decisions(client, *batch)

    assert list_values(client) == [expected]


def test_cleared_decision_is_not_restored_by_a_late_device(client, add_property):
    property_id = add_property()
    post_decisions(client, build_decision(property_id, "none"))

    post_decisions(client, build_decision(property_id, "like", hours=-1))

    assert list_values(client) == ["none"]


def test_repeated_batch_changes_nothing(client, add_property):
    decision = build_decision(add_property())
    post_decisions(client, decision)
    cursor = fetch_changes(client)["nextCursor"]

    assert post_decisions(client, decision).status_code == 200
    assert list_values(client, cursor) == []


def test_unknown_property_is_reported_without_failing_the_batch(client, add_property):
    unknown_id = str(uuid4())

    response = post_decisions(client, build_decision(unknown_id), build_decision(add_property()))

    assert response.json()["unknownPropertyIds"] == [unknown_id]
    assert list_values(client) == ["like"]


def test_batch_from_a_fast_clock_is_refused_whole_with_the_server_time(client, add_property):
    before = datetime.fromisoformat(format_time())

    response = post_decisions(
        client, build_decision(add_property()), build_decision(add_property(), days=1)
    )

    assert get_error(response) == (409, "clock_skew")
    server_time = datetime.fromisoformat(response.json()["serverTime"])
    assert before <= server_time <= datetime.fromisoformat(format_time())
    assert list_values(client) == []


@pytest.mark.parametrize(("count", "expected_status"), [(0, 200), (500, 200), (501, 422)])
def test_batch_holds_up_to_500_decisions(client, count, expected_status):
    decisions = [build_decision(str(uuid4())) for _ in range(count)]

    assert post_decisions(client, *decisions).status_code == expected_status


def test_cursor_returns_later_changes_whatever_their_time(client, add_property):
    post_decisions(client, build_decision(add_property(), "like"))
    cursor = fetch_changes(client)["nextCursor"]

    post_decisions(client, build_decision(add_property(), "pass", days=-3))

    assert list_values(client, cursor) == ["pass"]


def test_cursor_stays_when_nothing_changed(client, add_property):
    post_decisions(client, build_decision(add_property()))
    cursor = fetch_changes(client)["nextCursor"]

    assert fetch_changes(client, cursor)["nextCursor"] == cursor


def test_cursor_from_before_a_restored_backup_misses_no_change(client, connection, add_property):
    with connection.begin_nested() as backup:
        post_decisions(client, build_decision(add_property()), build_decision(add_property()))
        cursor = fetch_changes(client)["nextCursor"]
        backup.rollback()

    post_decisions(client, build_decision(add_property(), "pass"))

    assert list_values(client, cursor) == ["pass"]


def test_changes_are_paged_in_the_order_sent(client, add_property, monkeypatch):
    monkeypatch.setattr(service, "PAGE_SIZE", 2)
    property_ids = [add_property() for _ in range(4)]
    post_decisions(client, *map(build_decision, property_ids))

    first_page = fetch_changes(client)
    second_page = fetch_changes(client, first_page["nextCursor"])

    items = first_page["items"] + second_page["items"]
    assert [item["propertyId"] for item in items] == property_ids
    assert (first_page["hasMore"], second_page["hasMore"]) == (True, False)


@pytest.mark.parametrize("cursor", ["abc", "-1", "9" * 19, "²"])
def test_malformed_cursor_is_refused_by_name(client, cursor):
    assert fetch_changes(client, cursor)["message"].startswith("query.cursor:")
