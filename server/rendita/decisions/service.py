import time
from collections.abc import Sequence
from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from rendita.accounts.sessions import Principal
from rendita.database import read_dictionaries
from rendita.decisions.schemas import DecisionPage, DecisionUpdate
from rendita.edits import announce_edit
from rendita.events.schemas import EventResource
from rendita.models.accounts import User
from rendita.models.catalogue import Property
from rendita.models.user_data import Decision

PAGE_SIZE = 1000

# Every swipe runs these statements, so they are built once.
KNOWN_IDS_QUERY = select(Property.id).where(
    Property.id == any_(bindparam("ids", type_=ARRAY(Uuid)))
)
RESERVE_REVISIONS = (
    update(User)
    .where(User.id == bindparam("user_id"))
    .values(
        decision_revision=func.greatest(User.decision_revision, bindparam("min_revision"))
        + bindparam("count")
    )
    .returning(User.decision_revision)
)
_INSERT = insert(Decision)
UPSERT_IF_NEWER = _INSERT.on_conflict_do_update(
    index_elements=[Decision.user_id, Decision.property_id],
    set_={
        name: _INSERT.excluded[name]
        for name in ("value", "decided_at", "price_at_decision", "revision")
    },
    where=Decision.decided_at < _INSERT.excluded.decided_at,
).returning(Decision.property_id)


def save_decisions(
    session: Session, principal: Principal, decisions: Sequence[DecisionUpdate]
) -> list[UUID]:
    """Store each decision that is newer than the stored one; return the unknown property ids."""
    newest_decisions = _keep_newest_per_property(decisions)
    known_ids = set(session.connection().scalars(KNOWN_IDS_QUERY, {"ids": list(newest_decisions)}))
    if known_ids:
        first_revision = _reserve_revisions(session, principal.user_id, len(known_ids))
        known_decisions = [item for key, item in newest_decisions.items() if key in known_ids]
        rows = [
            {**dict(decision), "user_id": principal.user_id, "revision": revision}
            for revision, decision in enumerate(known_decisions, start=first_revision)
        ]
        if session.connection().execute(UPSERT_IF_NEWER, rows).all():
            announce_edit(session, principal, EventResource.DECISIONS)
    return [property_id for property_id in newest_decisions if property_id not in known_ids]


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


def _reserve_revisions(session: Session, user_id: UUID, count: int) -> int:
    """Return the first of `count` new revision numbers.

    The update locks the user's row until the commit, so revisions become visible in order and a
    cursor never passes one that is still uncommitted. Revisions keep up with the clock, so that
    they exceed the cursors on devices after the database is restored from a backup too.
    """
    parameters = {"user_id": user_id, "count": count, "min_revision": time.time_ns() // 1000}
    return session.connection().execute(RESERVE_REVISIONS, parameters).scalar_one() - count + 1
