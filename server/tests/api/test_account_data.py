from datetime import UTC, datetime, timedelta

import pytest
import time_machine
from sqlalchemy import select

from rendita.accounts.sweep import sweep_accounts
from rendita.models.base import Base
from tests.api.support import (
    EMAIL,
    build_decision,
    get_error,
    get_mailed_code,
    post_decisions,
    register,
    sign_in,
)


@pytest.fixture
def active_client(verified_client, add_property):
    """A user with a row in every table that can hold one."""
    property_id = add_property()
    post_decisions(verified_client, build_decision(property_id))
    verified_client.put(f"/scenarios/{property_id}", json={"monthlyRent": 900})
    verified_client.put(f"/notes/{property_id}", json={"text": "Sea view"})
    verified_client.post("/auth/third-party", json={"idToken": f"dev:{EMAIL}"})
    verified_client.post("/auth/password-reset-emails", json={"email": EMAIL})
    return verified_client


def find_tables_containing(connection, text):
    return {
        table.name
        for table in Base.metadata.sorted_tables
        if text in str(connection.execute(select(table)).all())
    }


def test_export_holds_all_of_the_users_data(active_client):
    export = active_client.get("/account/export").json()

    assert export["user"] == active_client.get("/account").json()
    for name in ("profile", "area"):
        assert export[name] == active_client.get(f"/{name}").json()
    for name in ("decisions", "scenarios", "notes"):
        assert export[name] == active_client.get(f"/{name}").json()["items"] != []


def test_export_holds_no_password_hash(active_client):
    assert "$2b$" not in active_client.get("/account/export").text


@pytest.mark.parametrize("name", ["decisions", "scenarios", "notes"])
def test_another_user_reads_none_of_it(active_client, other_client, name):
    assert other_client.get(f"/{name}").json()["items"] == []
    assert other_client.get("/account/export").json()[name] == []


def test_another_user_changes_none_of_it(active_client, other_client):
    before = active_client.get("/account/export").json()
    property_id, owner = before["notes"][0]["propertyId"], {"userId": before["user"]["id"]}

    post_decisions(other_client, build_decision(property_id, "pass") | owner)
    other_client.put(f"/notes/{property_id}", json={"text": "Mine"} | owner)
    other_client.put(f"/scenarios/{property_id}", json=owner)
    other_client.put("/area", json={"cityCode": "2B033", "radiusKm": 5} | owner)
    other_client.delete("/account")

    after = active_client.get("/account/export").json()
    assert after | {"exportedAt": None} == before | {"exportedAt": None}


def test_deleted_users_token_says_so_at_once(client):
    assert client.delete("/account").status_code == 204
    assert get_error(client.get("/profile")) == (401, "account_deleted")


def test_deleted_users_token_still_says_so_after_the_sweep(client, session):
    client.delete("/account")
    sweep_accounts(session)

    assert get_error(client.get("/profile")) == (401, "account_deleted")


def test_deletion_erases_the_address_and_credentials_at_once(active_client, visitor, connection):
    active_client.delete("/account")

    assert find_tables_containing(connection, EMAIL) == set()
    assert find_tables_containing(connection, "$2b$") == set()
    assert sign_in(visitor).status_code == 401


def test_deleted_address_can_register_again(active_client, visitor):
    active_client.delete("/account")

    assert register(visitor).status_code == 201


def test_no_row_names_a_deleted_user_after_the_sweep(active_client, session, connection):
    user_id = active_client.get("/account").json()["id"]
    user_tables = {table.name for table in Base.metadata.sorted_tables if "user_id" in table.c}
    assert find_tables_containing(connection, user_id) == user_tables | {"users"}
    active_client.delete("/account")

    assert sweep_accounts(session) == 1
    assert find_tables_containing(connection, user_id) == set()


def test_sweep_keeps_a_live_account(active_client, session):
    assert sweep_accounts(session) == 0
    assert len(active_client.get("/notes").json()["items"]) == 1


@pytest.mark.parametrize("table_name", ["user_sessions", "mailed_codes", "rate_limit_counters"])
def test_sweep_removes_expired_rows(active_client, session, table_name):
    with time_machine.travel(datetime.now(UTC) + timedelta(days=91)):
        sweep_accounts(session)

    assert session.execute(select(Base.metadata.tables[table_name])).all() == []


def test_web_page_deletes_only_after_the_mailed_link_is_confirmed(client, visitor, outbox):
    assert "Email me the link" in visitor.get("/account/deletion").text
    visitor.post("/account/deletion", data={"email": EMAIL.upper()})
    assert "Delete my account" in visitor.get(outbox.list_mails(EMAIL)[-1].link).text
    assert client.get("/account").status_code == 200

    visitor.post("/account/deletion", data={"code": get_mailed_code(outbox)})

    assert get_error(client.get("/account")) == (401, "account_deleted")


def test_web_page_shows_a_malformed_address_as_text(visitor):
    response = visitor.post("/account/deletion", data={"email": '"><script>'})

    assert response.status_code == 422
    assert "&#34;&gt;&lt;script&gt;" in response.text
