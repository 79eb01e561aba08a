import pytest

from dev.databases import create_temporary_database
from rendita.database import create_database_engine
from rendita.models.base import Base
from tests.catalogue.support import Catalogue


@pytest.fixture(scope="package")
def catalogue_database_url():
    """Imports commit, so these tests share a database of their own and empty it after each."""
    with create_temporary_database() as url:
        yield url


@pytest.fixture
def catalogue(catalogue_database_url, tmp_path, monkeypatch):
    monkeypatch.setenv("DATABASE_URL", catalogue_database_url)
    engine = create_database_engine(catalogue_database_url)
    yield Catalogue(engine, tmp_path)
    with engine.begin() as connection:
        for table in reversed(Base.metadata.sorted_tables):
            connection.execute(table.delete())
    engine.dispose()
