import copy
import logging
from collections.abc import Sequence

import uvicorn
from starlette.types import ASGIApp
from uvicorn.config import LOGGING_CONFIG

MAX_SOCKET_MESSAGE_BYTES = 4096
# Longer than a proxy's usual idle timeout of 60 s, so that the proxy closes a connection first.
KEEP_ALIVE_SECONDS = 75
SHUTDOWN_TIMEOUT_SECONDS = 10


class QueryStringFilter(logging.Filter):
    """Removes query strings from uvicorn's log lines: those of mailed links hold a code."""

    def filter(self, record: logging.LogRecord) -> bool:
        if isinstance(record.args, tuple):
            record.args = tuple(
                value.partition("?")[0] if isinstance(value, str) else value
                for value in record.args
            )
        return True


def run_server(
    app: ASGIApp | str,
    *,
    host: str,
    port: int,
    worker_count: int = 1,
    trusted_proxies: Sequence[str] = (),
) -> None:
    """Serve `app`: an application, or the import path of a factory for each worker to call."""
    log_config = copy.deepcopy(LOGGING_CONFIG)
    log_config["filters"] = {"query_string": {"()": QueryStringFilter}}
    for handler in log_config["handlers"].values():
        handler["filters"] = ["query_string"]
    log_config["loggers"]["rendita"] = {"handlers": ["default"], "level": "INFO"}
    uvicorn.run(
        app,
        factory=isinstance(app, str),
        host=host,
        port=port,
        workers=worker_count,
        # Without a trusted proxy, X-Forwarded-For would let a client choose its rate limit key.
        proxy_headers=bool(trusted_proxies),
        forwarded_allow_ips=list(trusted_proxies),
        ws_max_size=MAX_SOCKET_MESSAGE_BYTES,
        timeout_keep_alive=KEEP_ALIVE_SECONDS,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        log_config=log_config,
    )
