import pytest
from sqlalchemy import text
from typer.testing import CliRunner

from rendita.cli import app as command_line
from rendita.settings import ProductionSettings

ENVIRONMENT = {
    "SESSION_SECRET": "3f9c1a7be04d58269fd3b1c7a5e80462",
    "PUBLIC_URL": "https://example.com/rendita/",
    "SMTP_URL": "smtps://rendita:hunter2@mail.example.com",
    "MAIL_FROM": "Rendita <hello@example.com>",
}


@pytest.fixture(autouse=True)
def set_environment(monkeypatch, database_url):
    monkeypatch.setenv("DATABASE_URL", database_url)
    for name, value in ENVIRONMENT.items():
        monkeypatch.setenv(name, value)
    monkeypatch.setattr("rendita.cli.server.run_server", lambda *_arguments, **_options: None)


def test_serve_starts_with_the_required_settings():
    assert CliRunner().invoke(command_line, ["serve"]).exit_code == 0


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SESSION_SECRET", ""),
        ("SESSION_SECRET", "hunter2"),
        ("SESSION_SECRET", "hunter2" * 5),
        ("SMTP_URL", "smtp://rendita:hunter2@mail.example.com"),
        ("SMTP_URL", "https://mail.example.com"),
        ("DATABASE_URL", "mysql://rendita:hunter2@localhost/rendita"),
        ("DATABASE_URL", "postgresql://rendita:hunter2@localhost:port/rendita"),
        ("PUBLIC_URL", "example.com"),
        ("MAIL_FROM", "Rendita"),
    ],
)
def test_serve_names_an_invalid_setting_without_printing_it(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    result = CliRunner().invoke(command_line, ["serve"])

    assert result.exit_code == 1
    assert f"{name}:" in result.output
    assert "hunter2" not in result.output


def test_lists_are_separated_by_commas(monkeypatch):
    monkeypatch.setenv("GOOGLE_CLIENT_IDS", "ios, android,")

    assert ProductionSettings().google_client_ids == ["ios", "android"]


def test_links_keep_the_path_of_the_public_url():
    assert ProductionSettings().build_public_url("/health") == "https://example.com/rendita/health"


@pytest.mark.parametrize(
    ("statement", "exit_code"),
    [
        ("DROP TABLE alembic_version", 1),
        ("UPDATE alembic_version SET version_num = '0001'", 1),
        ("UPDATE alembic_version SET version_num = 'next release'", 0),
    ],
)
def test_serve_refuses_an_outdated_schema(
    monkeypatch, scratch_database_url, scratch_engine, statement, exit_code
):
    monkeypatch.setenv("DATABASE_URL", scratch_database_url)
    with scratch_engine.begin() as connection:
        connection.execute(text(statement))

    result = CliRunner().invoke(command_line, ["serve"])

    assert (result.exit_code, "Run the `migrate`" in result.output) == (exit_code, exit_code == 1)


@pytest.fixture
def missing_database(monkeypatch, database_url):
    monkeypatch.setenv("DATABASE_URL", database_url.replace("rendita_temporary", "missing"))


def test_serve_starts_while_the_database_is_unavailable(missing_database):
    assert CliRunner().invoke(command_line, ["serve"]).exit_code == 0


def test_migrate_explains_an_unavailable_database(missing_database):
    result = CliRunner().invoke(command_line, ["migrate"])

    assert result.exit_code == 1
    assert "does not exist" in result.output
