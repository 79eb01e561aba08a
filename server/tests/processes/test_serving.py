from sqlalchemy import func, select

from rendita.models.accounts import RateLimitCounter
from tests.api.support import EMAIL, PASSWORD


def test_log_holds_no_token_password_code_or_address(account, first_server):
    client, _ = account.sign_in_device(first_server)
    client.get("/auth/reset-password?code=mailed-code")
    client.get("/account")

    log = first_server.log_path.read_text()

    assert "GET /auth/reset-password" in log
    token = client.headers["Authorization"].removeprefix("Bearer ")
    assert [text for text in (token, PASSWORD, "mailed-code", account.email) if text in log] == []


def test_forwarded_address_is_ignored_without_a_trusted_proxy(first_server, shared_engine):
    def count_counters_after_request(forwarded_address):
        with first_server.create_client() as client, shared_engine.connect() as connection:
            headers = {"X-Forwarded-For": forwarded_address}
            client.post("/auth/verification-emails", json={"email": EMAIL}, headers=headers)
            return connection.scalar(select(func.count()).select_from(RateLimitCounter))

    assert count_counters_after_request("192.0.2.1") == count_counters_after_request("192.0.2.2")
