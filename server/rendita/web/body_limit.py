from http import HTTPStatus

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MAX_BODY_BYTES = 256 * 1024
# Feed uploads authenticate before they read their body.
MAX_FEED_BODY_BYTES = 50_000_000
FEED_PATH_PREFIX = "/feeds/"


class BodyLimitMiddleware:
    """Stops reading a request body at the limit.

    Starlette's own limit answers in plain text, where this API's errors are JSON.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        is_feed = scope["path"].startswith(FEED_PATH_PREFIX)
        max_bytes = MAX_FEED_BODY_BYTES if is_feed else MAX_BODY_BYTES
        content_length = Headers(scope=scope).get("content-length", "")
        declared_bytes = int(content_length) if content_length.isdecimal() else 0
        byte_count = 0

        async def receive_within_limit() -> Message:
            nonlocal byte_count
            _check_size(declared_bytes, max_bytes)
            message = await receive()
            byte_count += len(message.get("body", b""))
            _check_size(byte_count, max_bytes)
            return message

        await self.app(scope, receive_within_limit, send)


def _check_size(byte_count: int, max_bytes: int) -> None:
    if byte_count > max_bytes:
        raise HTTPException(
            HTTPStatus.REQUEST_ENTITY_TOO_LARGE, f"The request body exceeds {max_bytes} bytes."
        )
