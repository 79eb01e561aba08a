from typing import Any

from fastapi import FastAPI
from pydantic.json_schema import models_json_schema

from rendita.events.schemas import ChangedEvent, EventSubscription, ReadyEvent, ResyncEvent

SOCKET_MESSAGES = (EventSubscription, ReadyEvent, ChangedEvent, ResyncEvent)


class RenditaApi(FastAPI):
    """Adds the messages of `WS /events` to the OpenAPI components, for the app's types."""

    def openapi(self) -> dict[str, Any]:
        document = super().openapi()
        _, messages = models_json_schema(
            [(message, "serialization") for message in SOCKET_MESSAGES],
            ref_template="#/components/schemas/{model}",
        )
        document["components"]["schemas"].update(messages["$defs"])
        return document
