from uuid import UUID

from sqlalchemy.orm import Session

from rendita.accounts.sessions import Principal
from rendita.edits import save_newest_edit
from rendita.events.schemas import EventResource
from rendita.models import user_data
from rendita.profiles.schemas import FinancingProfile, FinancingProfileUpdate


def get_profile(session: Session, user_id: UUID) -> FinancingProfile:
    return FinancingProfile.model_validate(session.get_one(user_data.FinancingProfile, user_id))


def save_profile(
    session: Session, principal: Principal, edit: FinancingProfileUpdate
) -> FinancingProfile:
    record = save_newest_edit(
        session, principal, user_data.FinancingProfile, EventResource.PROFILE, edit
    )
    return FinancingProfile.model_validate(record)
