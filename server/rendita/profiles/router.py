from fastapi import APIRouter

from rendita.accounts.dependencies import CurrentPrincipal
from rendita.profiles import service
from rendita.profiles.schemas import FinancingProfile, FinancingProfileUpdate
from rendita.web.dependencies import DatabaseSession

router = APIRouter(prefix="/profile", tags=["profile"])


@router.get("")
def get_profile(session: DatabaseSession, principal: CurrentPrincipal) -> FinancingProfile:
    return service.get_profile(session, principal.user_id)


@router.put("")
def save_profile(
    session: DatabaseSession, principal: CurrentPrincipal, edit: FinancingProfileUpdate
) -> FinancingProfile:
    """Return the stored profile, which is the edit unless a newer one was stored before."""
    return service.save_profile(session, principal, edit)
