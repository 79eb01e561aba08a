from collections.abc import Sequence
from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from rendita.accounts.sessions import Principal
from rendita.database import read_dictionaries
from rendita.decisions.schemas import DecisionPage, DecisionUpdate
from rendita.decisions.statement import SAVE_STATEMENT, build_save_parameters
from rendita.edits import announce_edit
from rendita.events.schemas import EventResource
from rendita.models.user_data import Decision

PAGE_SIZE = 1000


def save_decisions(
    session: Session, principal: Principal, decisions: Sequence[DecisionUpdate]
) -> list[UUID]:
    """Store each decision that is newer than the stored one; return the unknown property ids."""
    newest_decisions = _keep_newest_per_property(decisions)
    parameters = build_save_parameters(principal.user_id, newest_decisions.values())
    known_ids, has_changes = session.connection().execute(SAVE_STATEMENT, parameters).one()
    if has_changes:
        announce_edit(session, principal, EventResource.DECISIONS)
    return sorted(newest_decisions.keys() - set(known_ids or []))


def list_decision_changes(session: Session, user_id: UUID, after_revision: int) -> DecisionPage:
    result = session.execute(
        select(Decision.__table__)
        .where(Decision.user_id == user_id, Decision.revision > after_revision)
        .order_by(Decision.revision)
        .limit(PAGE_SIZE + 1)
    )
    rows = read_dictionaries(result)
    page_rows = rows[:PAGE_SIZE]
    return DecisionPage(
        items=page_rows,
        next_cursor=str(page_rows[-1]["revision"] if page_rows else after_revision),
        has_more=len(rows) > PAGE_SIZE,
        server_time=datetime.now(UTC),
    )


def _keep_newest_per_property(decisions: Sequence[DecisionUpdate]) -> dict[UUID, DecisionUpdate]:
    newest: dict[UUID, DecisionUpdate] = {}
    for decision in decisions:
        kept = newest.get(decision.property_id)
        if kept is None or decision.decided_at > kept.decided_at:
            newest[decision.property_id] = decision
    return newest
