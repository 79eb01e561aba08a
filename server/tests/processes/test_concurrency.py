from concurrent.futures import ThreadPoolExecutor
from itertools import cycle

import pytest
from sqlalchemy.orm import Session

from rendita.accounts.codes import issue_code
from rendita.accounts.users import find_user_by_email
from rendita.models.accounts import CodePurpose
from tests.api.support import PASSWORD, build_decision, post_decisions, register, sign_in


@pytest.fixture
def visitors(first_server, second_server):
    """Clients without a session, one for each API process."""
    with first_server.create_client() as first, second_server.create_client() as second:
        yield [first, second]


def send_at_once(send_request, clients, count):
    """Return the sorted statuses of `count` simultaneous calls, spread over `clients`."""
    with ThreadPoolExecutor(count) as executor:
        responses = executor.map(send_request, cycle(clients), range(count))
        return sorted(response.status_code for response in responses)


def test_rate_limit_spans_processes(visitors):
    statuses = send_at_once(lambda client, _: sign_in(client, "guess@example.com"), visitors, 14)

    assert statuses == [401] * 10 + [429] * 4


def test_simultaneous_registrations_create_one_account(visitors):
    statuses = send_at_once(lambda client, _: register(client, "twice@example.com"), visitors, 4)

    assert statuses == [201, 409, 409, 409]


def test_simultaneous_submissions_consume_a_code_once(account, visitors, shared_engine):
    with Session(shared_engine) as session, session.begin():
        user = find_user_by_email(session, account.email)
        form = {
            "code": issue_code(session, user.id, CodePurpose.RESET_PASSWORD),
            "password": PASSWORD,
        }

    statuses = send_at_once(
        lambda client, _: client.post("/auth/reset-password", data=form), visitors, 4
    )

    assert statuses == [200, 400, 400, 400]


def test_more_requests_than_threads_and_connections_all_succeed(account, first_server):
    client, _ = account.sign_in_device(first_server)

    assert send_at_once(lambda client, _: client.get("/profile"), [client], 90) == [200] * 90


def test_cursor_misses_none_of_two_devices_simultaneous_decisions(
    account, first_server, second_server, add_property
):
    devices = [account.sign_in_device(server)[0] for server in (first_server, second_server)]
    property_ids = [add_property() for _ in range(40)]
    received_ids, cursor, is_posting = [], "", True

    with ThreadPoolExecutor(8) as executor:
        posts = [
            executor.submit(post_decisions, device, build_decision(property_id))
            for device, property_id in zip(cycle(devices), property_ids)
        ]
        while is_posting:
            is_posting = not all(post.done() for post in posts)
            changes = devices[0].get("/decisions", params={"cursor": cursor}).json()
            received_ids += [item["propertyId"] for item in changes["items"]]
            cursor = changes["nextCursor"]

    assert sorted(received_ids) == sorted(property_ids)
