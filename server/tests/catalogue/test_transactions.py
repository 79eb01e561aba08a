import subprocess
import sys
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager

import psycopg
import pytest
from sqlalchemy import select, text
from sqlalchemy.orm import Session
from tenacity import Retrying, retry_if_not_result, stop_after_delay, wait_fixed

from rendita.accounts.users import create_user
from rendita.events.publisher import CHANNEL
from rendita.events.schemas import EventResource, Notification
from rendita.ingestion.storage import open_catalogue_transaction
from rendita.models.catalogue import Listing, Property
from rendita.stack.schemas import StackQuery
from rendita.stack.service import get_stack_page
from tests.catalogue.support import AJACCIO, TIMEOUT_SECONDS, build_listing

NEW_INVENTORY = "externalId,type,price,cityCode\na,apartment,99000,2A004\nb,house,300000,2A004\n"
WAITING_COUNT_QUERY = text(
    "SELECT count(*) FROM pg_stat_activity"
    " WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


def wait_until_blocked(engine, connection_count):
    def is_blocked():
        with engine.connect() as connection:
            return connection.scalar(WAITING_COUNT_QUERY) == connection_count

    Retrying(
        retry=retry_if_not_result(bool),
        wait=wait_fixed(0.02),
        stop=stop_after_delay(TIMEOUT_SECONDS),
    )(is_blocked)


@contextmanager
def suspend_import_midway(catalogue):
    """Yield an import process that has written its listings and waits to write a property."""
    path = catalogue.write_file(NEW_INVENTORY)
    command = [sys.executable, "-m", "rendita", "import-listings", path, "--platform", "portal"]
    with catalogue.engine.connect() as blocker:
        blocker.execute(select(Property.id).with_for_update(key_share=True))
        with subprocess.Popen(command) as process:
            try:
                wait_until_blocked(catalogue.engine, 1)
                yield process
            finally:
                blocker.rollback()


def test_killed_import_leaves_the_catalogue_whole(catalogue):
    catalogue.ingest("portal", build_listing("a"))

    with suspend_import_midway(catalogue) as process:
        process.kill()

    with open_catalogue_transaction(catalogue.engine) as session:
        assert session.scalars(select(Listing.price)).all() == [150_000]
        assert session.scalars(select(Property.price)).all() == [150_000]


def test_stack_shows_the_old_catalogue_until_an_import_commits(catalogue):
    catalogue.ingest("portal", build_listing("a"))
    query = StackQuery(cityCode=AJACCIO, radiusKm=20)

    with Session(catalogue.engine) as session:
        user = create_user(session, "investor@example.com", is_disclaimer_accepted=True)
        with suspend_import_midway(catalogue):
            page_during = get_stack_page(session, user.id, query)
        page_after = get_stack_page(session, user.id, query)

    assert [item.price for item in page_during.items] == [150_000]
    assert sorted(item.price for item in page_after.items) == [99_000, 300_000]


def test_concurrent_imports_still_merge_their_duplicates(catalogue):
    with ThreadPoolExecutor() as executor, open_catalogue_transaction(catalogue.engine):
        for platform in ("agency", "portal"):
            executor.submit(catalogue.ingest, platform, build_listing(platform))
        wait_until_blocked(catalogue.engine, 2)

    assert catalogue.list_groups() == [["agency", "portal"]]


@pytest.mark.parametrize(
    "run_import",
    [
        lambda catalogue: catalogue.ingest("portal", build_listing()),
        lambda catalogue: catalogue.import_rent(20),
    ],
    ids=["listings", "market data"],
)
def test_import_notifies_every_user(catalogue, catalogue_database_url, run_import):
    with psycopg.connect(catalogue_database_url, autocommit=True) as listener:
        listener.execute(f"LISTEN {CHANNEL}")

        run_import(catalogue)

        [message] = listener.notifies(timeout=TIMEOUT_SECONDS, stop_after=1)
    notification = Notification.model_validate_json(message.payload)
    assert (notification.resource, notification.user_id) == (EventResource.CATALOGUE, None)
