import json

import pytest
from sqlalchemy import text
from sqlalchemy.orm import Session
from websockets.exceptions import ConnectionClosed
from websockets.sync.client import connect

from dev.processes import TIMEOUT_SECONDS
from rendita.events.publisher import CHANNEL, publish_event
from rendita.events.schemas import EventResource
from tests.api.support import AJACCIO_AREA, build_decision, post_decisions


def receive_event(event_socket):
    return json.loads(event_socket.recv(TIMEOUT_SECONDS))


def receive_close(event_socket):
    with pytest.raises(ConnectionClosed) as closure:
        event_socket.recv(TIMEOUT_SECONDS)
    return closure.value.rcvd.code, closure.value.rcvd.reason


def announce_catalogue(engine):
    """Events arrive in order, so a socket that gets this one first was sent nothing before."""
    with Session(engine) as session, session.begin():
        publish_event(session, EventResource.CATALOGUE)


def test_each_edit_reaches_a_device_on_another_process(
    account, first_server, second_server, add_property
):
    phone, _ = account.sign_in_device(first_server)
    _, tablet_socket = account.sign_in_device(second_server)
    property_id = add_property()
    profile = phone.get("/profile").json()
    del profile["updatedAt"]

    post_decisions(phone, build_decision(property_id))
    phone.put("/profile", json=profile)
    phone.put("/area", json=AJACCIO_AREA)
    phone.put(f"/scenarios/{property_id}", json={})
    phone.put(f"/notes/{property_id}", json={"text": "Sea view"})
    phone.patch("/account", json={"theme": "dark"})

    for resource in ("decisions", "profile", "area", "scenarios", "notes", "account"):
        assert receive_event(tablet_socket) == {"type": "changed", "resource": resource}


def test_edit_reaches_neither_its_own_device_nor_another_user(
    create_account, first_server, shared_engine
):
    phone, phone_socket = create_account().sign_in_device(first_server)
    _, stranger_socket = create_account().sign_in_device(first_server)

    phone.put("/area", json=AJACCIO_AREA)
    announce_catalogue(shared_engine)

    assert receive_event(phone_socket)["resource"] == "catalogue"
    assert receive_event(stranger_socket)["resource"] == "catalogue"


def test_sign_out_closes_only_that_devices_socket(account, first_server):
    phone, phone_socket = account.sign_in_device(first_server)
    _, tablet_socket = account.sign_in_device(first_server)

    phone.post("/auth/logout")

    assert receive_close(phone_socket) == (4401, "unauthenticated")
    assert receive_event(tablet_socket)["resource"] == "account"


def test_deletion_closes_a_socket_on_another_process(account, first_server, second_server):
    phone, _ = account.sign_in_device(first_server)
    _, tablet_socket = account.sign_in_device(second_server)

    phone.delete("/account")

    assert receive_close(tablet_socket) == (4401, "account_deleted")


@pytest.mark.parametrize("message", ['{"token": "forged"}', "{}", "not JSON", b"\xff"])
def test_bad_first_message_closes_the_socket(first_server, message):
    with connect(first_server.events_url, proxy=None) as event_socket:
        event_socket.send(message)

        assert receive_close(event_socket) == (4401, "unauthenticated")


def test_unknown_notification_is_skipped(account, first_server, shared_engine):
    _, event_socket = account.sign_in_device(first_server)

    with shared_engine.begin() as connection:
        connection.execute(text(f"NOTIFY {CHANNEL}, 'unknown'"))
    announce_catalogue(shared_engine)

    assert receive_event(event_socket)["resource"] == "catalogue"
