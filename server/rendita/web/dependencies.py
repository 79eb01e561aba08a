import asyncio
from collections.abc import AsyncIterator, Callable
from contextlib import asynccontextmanager
from typing import Annotated

from fastapi import Depends
from fastapi.concurrency import run_in_threadpool
from fastapi.requests import HTTPConnection
from sqlalchemy.orm import Session

from rendita.database import POOL_SIZE, POOL_TIMEOUT_SECONDS
from rendita.errors import ServiceUnavailableError


class Transactions:
    """Opens at most as many transactions at once as the connection pool has connections.

    A request holds its connection across several worker threads. If the excess waited inside the
    pool, it would occupy every thread and starve the requests that could free a connection.
    """

    def __init__(self, create_session: Callable[[], Session]) -> None:
        self._create_session = create_session
        self._semaphore = asyncio.Semaphore(POOL_SIZE)

    @asynccontextmanager
    async def begin(self) -> AsyncIterator[Session]:
        try:
            async with asyncio.timeout(POOL_TIMEOUT_SECONDS):
                await self._semaphore.acquire()
        except TimeoutError:
            raise ServiceUnavailableError("No database connection is free.") from None
        try:
            session = self._create_session()
            try:
                yield session
                await run_in_threadpool(session.commit)
            except BaseException:
                await run_in_threadpool(session.close)
                raise
        finally:
            self._semaphore.release()


def get_transactions(connection: HTTPConnection) -> Transactions:
    transactions: Transactions = connection.app.state.transactions
    return transactions


async def open_session(connection: HTTPConnection) -> AsyncIterator[Session]:
    async with get_transactions(connection).begin() as session:
        yield session


# The function scope commits before the response is sent, so a failed commit is never a 200.
DatabaseSession = Annotated[Session, Depends(open_session, scope="function")]
