from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from rendita.accounts.dependencies import CurrentPrincipal
from rendita.properties import service
from rendita.properties.schemas import Property, PropertyId, PropertyPage
from rendita.web.dependencies import DatabaseSession

# Keeps the URL under the 8 KB that proxies commonly accept.
MAX_BATCH_SIZE = 100

router = APIRouter(prefix="/properties", tags=["properties"])


@router.get("")
def list_properties(
    session: DatabaseSession,
    _principal: CurrentPrincipal,
    ids: Annotated[list[UUID], Query(max_length=MAX_BATCH_SIZE)],
) -> PropertyPage:
    """Return the properties in any order, gone ones included. Unknown ids are left out."""
    return PropertyPage(items=service.list_properties(session, ids), next_cursor=None)


@router.get("/{propertyId}")
def get_property(
    session: DatabaseSession, _principal: CurrentPrincipal, property_id: PropertyId
) -> Property:
    return service.get_property(session, property_id)
