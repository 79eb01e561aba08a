from fastapi import APIRouter

from rendita.accounts.dependencies import CurrentPrincipal
from rendita.areas import service
from rendita.areas.schemas import SearchArea, SearchAreaUpdate
from rendita.web.dependencies import DatabaseSession

router = APIRouter(prefix="/area", tags=["area"])


@router.get("")
def get_area(session: DatabaseSession, principal: CurrentPrincipal) -> SearchArea:
    return service.get_area(session, principal.user_id)


@router.put("")
def save_area(
    session: DatabaseSession, principal: CurrentPrincipal, edit: SearchAreaUpdate
) -> SearchArea:
    """Return the stored area, which is the edit unless a newer one was stored before."""
    return service.save_area(session, principal, edit)
