import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError

from rendita.accounts.dependencies import AccountServices, Services
from rendita.accounts.sessions import Principal, check_session, decode_session_token
from rendita.errors import ServiceUnavailableError, UnauthenticatedError
from rendita.events.hub import Event, EventHub, Subscription
from rendita.events.schemas import EventResource, EventSubscription, ReadyEvent, ResyncEvent
from rendita.web.dependencies import get_transactions

HANDSHAKE_TIMEOUT_SECONDS = 10
UNAUTHENTICATED_CLOSE_CODE = 4401

router = APIRouter()


@router.websocket("/events")
async def stream_events(socket: WebSocket, services: Services) -> None:
    """Tell a device what changed. Browsers cannot set headers, so the token is a message."""
    await socket.accept()
    with suppress(WebSocketDisconnect):
        try:
            await _serve_socket(socket, services)
        except UnauthenticatedError as error:
            await socket.close(UNAUTHENTICATED_CLOSE_CODE, error.code)
        except (OperationalError, ServiceUnavailableError, TimeoutError):
            await socket.close(status.WS_1013_TRY_AGAIN_LATER)


async def _serve_socket(socket: WebSocket, services: AccountServices) -> None:
    hub: EventHub = socket.app.state.event_hub
    async with asyncio.timeout(HANDSHAKE_TIMEOUT_SECONDS):
        token = await _receive_token(socket)
        principal = decode_session_token(services.settings.session_secret, token)
        await hub.is_listening.wait()
    # Subscribing precedes the session check, so that no revocation falls between the two.
    with hub.subscribe(principal) as subscription:
        await _check_socket_session(socket, principal)
        await socket.send_text(ReadyEvent(type="ready").model_dump_json())
        await _forward_events(socket, subscription)


async def _receive_token(socket: WebSocket) -> str:
    message = await socket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    try:
        return EventSubscription.model_validate_json(message.get("text") or "").token
    except ValidationError:
        raise UnauthenticatedError("The first message must be {token}.") from None


async def _forward_events(socket: WebSocket, subscription: Subscription) -> None:
    disconnection = asyncio.create_task(_wait_for_disconnection(socket, subscription))
    try:
        while events := await subscription.take_events():
            if any(_may_signal_revocation(event) for event in events):
                await _check_socket_session(socket, subscription.principal)
            for event in events:
                await socket.send_text(event.model_dump_json())
    finally:
        disconnection.cancel()


async def _wait_for_disconnection(socket: WebSocket, subscription: Subscription) -> None:
    while (await socket.receive())["type"] != "websocket.disconnect":
        pass
    subscription.close()


def _may_signal_revocation(event: Event) -> bool:
    return isinstance(event, ResyncEvent) or event.resource is EventResource.ACCOUNT


async def _check_socket_session(socket: WebSocket, principal: Principal) -> None:
    async with get_transactions(socket).begin() as session:
        await run_in_threadpool(check_session, session, principal)
