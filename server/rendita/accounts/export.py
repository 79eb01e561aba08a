"""Everything that the server stores about one user."""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from rendita.accounts.schemas import User
from rendita.accounts.users import get_user
from rendita.areas.schemas import SearchArea
from rendita.areas.service import get_area
from rendita.decisions.schemas import Decision
from rendita.edits import list_user_records
from rendita.models import user_data
from rendita.models.accounts import UserSession
from rendita.notes.schemas import Note
from rendita.profiles.schemas import FinancingProfile
from rendita.profiles.service import get_profile
from rendita.scenarios.schemas import Scenario
from rendita.schemas import Schema, UtcDatetime


class SessionSummary(Schema):
    created_at: UtcDatetime
    last_used_at: UtcDatetime


class AccountExport(Schema):
    exported_at: datetime
    user: User
    provider_subject: str | None
    """The user's id at the third-party provider."""
    sessions: list[SessionSummary]
    profile: FinancingProfile
    area: SearchArea
    decisions: list[Decision]
    scenarios: list[Scenario]
    notes: list[Note]


def build_account_export(session: Session, user_id: UUID) -> AccountExport:
    user = get_user(session, user_id)
    return AccountExport(
        exported_at=datetime.now(UTC),
        user=user,
        provider_subject=user.provider_subject,
        sessions=session.scalars(select(UserSession).filter_by(user_id=user_id)).all(),
        profile=get_profile(session, user_id),
        area=get_area(session, user_id),
        decisions=list_user_records(session, user_data.Decision, user_id),
        scenarios=list_user_records(session, user_data.Scenario, user_id),
        notes=list_user_records(session, user_data.Note, user_id),
    )
