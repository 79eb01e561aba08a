from typing import Annotated

from fastapi import APIRouter, Query, Response

from rendita.accounts.dependencies import CurrentPrincipal
from rendita.stack import service
from rendita.stack.schemas import PinPage, StackCount, StackFilters, StackPage, StackQuery
from rendita.web.dependencies import DatabaseSession

router = APIRouter(prefix="/stack", tags=["stack"])


@router.get("")
def get_stack(
    session: DatabaseSession, principal: CurrentPrincipal, query: Annotated[StackQuery, Query()]
) -> StackPage:
    """Return the next 30 active, undecided properties, best score first."""
    return service.get_stack_page(session, principal.user_id, query)


@router.get("/count")
def count_stack(
    session: DatabaseSession, principal: CurrentPrincipal, filters: Annotated[StackFilters, Query()]
) -> StackCount:
    return StackCount(total_count=service.count_stack(session, principal.user_id, filters))


@router.get("/pins", response_model=PinPage)
def list_stack_pins(
    session: DatabaseSession, principal: CurrentPrincipal, filters: Annotated[StackFilters, Query()]
) -> Response:
    """Return the whole stack as compact rows for the map, best score first."""
    page = service.render_pin_page(session, principal.user_id, filters)
    return Response(page, media_type="application/json")
