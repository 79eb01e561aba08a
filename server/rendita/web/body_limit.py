from http import HTTPStatus

from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MAX_BODY_BYTES = 256 * 1024
# Feed uploads authenticate before they read their body, and enforce a larger limit.
EXEMPT_PATH_PREFIX = "/feeds/"


class BodyLimitMiddleware:
    """Stops reading a request body at the limit.

    Starlette's own limit answers in plain text, where this API's errors are JSON.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http" or scope["path"].startswith(EXEMPT_PATH_PREFIX):
            await self.app(scope, receive, send)
            return
        byte_count = 0

        async def receive_within_limit() -> Message:
            nonlocal byte_count
            message = await receive()
            byte_count += len(message.get("body", b""))
            if byte_count > MAX_BODY_BYTES:
                raise HTTPException(
                    HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
                    f"The request body exceeds {MAX_BODY_BYTES} bytes.",
                )
            return message

        await self.app(scope, receive_within_limit, send)
