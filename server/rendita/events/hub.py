"""Listens to PostgreSQL on one connection per process, and fans events out to its sockets."""

import asyncio
import logging
from collections import defaultdict
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

import psycopg
from pydantic import ValidationError

from rendita.accounts.sessions import Principal
from rendita.database import CONNECTION_OPTIONS
from rendita.events.publisher import CHANNEL
from rendita.events.schemas import ChangedEvent, Notification, ResyncEvent

RECONNECT_DELAY_SECONDS = 1

Event = ChangedEvent | ResyncEvent

logger = logging.getLogger(__name__)


class Subscription:
    """One socket's undelivered events. Repeats are merged, so a slow reader costs no memory."""

    def __init__(self, principal: Principal) -> None:
        self.principal = principal
        self._pending_events: list[Event] = []
        self._has_events = asyncio.Event()
        self._is_closed = False

    def add_event(self, event: Event) -> None:
        if event not in self._pending_events:
            self._pending_events.append(event)
        self._has_events.set()

    def close(self) -> None:
        self._is_closed = True
        self._has_events.set()

    async def take_events(self) -> list[Event]:
        """Wait for events, and return none once the subscription is closed."""
        await self._has_events.wait()
        if self._is_closed:
            return []
        self._has_events.clear()
        events, self._pending_events = self._pending_events, []
        return events


class EventHub:
    def __init__(self, database_url: str) -> None:
        self.is_listening = asyncio.Event()
        self._database_url = database_url
        self._subscriptions_by_user: defaultdict[UUID, set[Subscription]] = defaultdict(set)

    @contextmanager
    def subscribe(self, principal: Principal) -> Iterator[Subscription]:
        subscription = Subscription(principal)
        subscriptions = self._subscriptions_by_user[principal.user_id]
        subscriptions.add(subscription)
        try:
            yield subscription
        finally:
            subscriptions.remove(subscription)
            if not subscriptions:
                del self._subscriptions_by_user[principal.user_id]

    async def listen_forever(self) -> None:
        while True:
            try:
                await self._listen_until_disconnected()
            except psycopg.Error as error:
                if self.is_listening.is_set():
                    logger.warning("The LISTEN connection was lost: %s", error)
            self.is_listening.clear()
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen_until_disconnected(self) -> None:
        async with await psycopg.AsyncConnection.connect(
            self._database_url, autocommit=True, **CONNECTION_OPTIONS
        ) as connection:
            await connection.execute(f"LISTEN {CHANNEL}")
            # PostgreSQL does not keep what was published while nobody listened.
            for subscription in self._list_subscriptions(user_id=None):
                subscription.add_event(ResyncEvent(type="resync"))
            self.is_listening.set()
            async for message in connection.notifies():
                self._dispatch_notification(message.payload)

    def _dispatch_notification(self, payload: str) -> None:
        try:
            notification = Notification.model_validate_json(payload)
        except ValidationError:
            # During an upgrade, a newer process can announce a resource that this one lacks.
            logger.warning("Ignoring an unknown notification on channel %s", CHANNEL)
            return
        event = ChangedEvent(type="changed", resource=notification.resource)
        for subscription in self._list_subscriptions(notification.user_id):
            if subscription.principal.session_id != notification.origin_session_id:
                subscription.add_event(event)

    def _list_subscriptions(self, user_id: UUID | None) -> list[Subscription]:
        if user_id is not None:
            return list(self._subscriptions_by_user.get(user_id, ()))
        return [item for items in self._subscriptions_by_user.values() for item in items]
