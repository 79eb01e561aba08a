"""Stores a batch of decisions in one round trip, since every swipe of every user runs it."""

import time
from collections.abc import Collection
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, Integer, Select, bindparam, exists, func, select, true, update
from sqlalchemy.dialects.postgresql import insert

from rendita.decisions.schemas import DecisionUpdate
from rendita.models.accounts import User
from rendita.models.catalogue import Property
from rendita.models.user_data import Decision

FIELD_NAMES = list(DecisionUpdate.model_fields)


def build_save_parameters(user_id: UUID, decisions: Collection[DecisionUpdate]) -> dict[str, Any]:
    """`decisions` must name each property once."""
    return {
        "owner_id": user_id,
        "decision_count": len(decisions),
        # Revisions keep up with the clock, so that they still exceed the cursors on devices
        # after the database is restored from a backup.
        "min_revision": time.time_ns() // 1000,
        **{f"{name}_list": [getattr(item, name) for item in decisions] for name in FIELD_NAMES},
    }


def _build_save_statement() -> Select[Any, bool]:
    arrays = [
        bindparam(f"{name}_list", type_=ARRAY(Decision.__table__.c[name].type))
        for name in FIELD_NAMES
    ]
    batch = (
        func.unnest(*arrays).table_valued(*FIELD_NAMES, with_ordinality="number").render_derived()
    )
    known = select(batch).join(Property, Property.id == batch.c.property_id).cte("known")

    # The update locks the user's row until the commit, so revisions become visible in order and
    # a cursor never passes one that is still uncommitted.
    decision_count = bindparam("decision_count", type_=Integer)
    last_revision = func.greatest(User.decision_revision, bindparam("min_revision"))
    owner = (
        update(User)
        .where(User.id == bindparam("owner_id"))
        .values(decision_revision=last_revision + decision_count)
        .returning(User.id, (User.decision_revision - decision_count).label("base_revision"))
        .cte("owner")
    )

    column_names = ["user_id", "revision", *FIELD_NAMES]
    rows = select(
        owner.c.id, owner.c.base_revision + known.c.number, *[known.c[name] for name in FIELD_NAMES]
    ).join_from(owner, known, true())
    insertion = insert(Decision).from_select(column_names, rows)
    saved = (
        insertion.on_conflict_do_update(
            index_elements=[Decision.user_id, Decision.property_id],
            set_={name: insertion.excluded[name] for name in column_names},
            where=Decision.decided_at < insertion.excluded.decided_at,
        )
        .returning(Decision.property_id)
        .cte("saved")
    )
    return select(func.array_agg(known.c.property_id), exists(saved.select()))


SAVE_STATEMENT = _build_save_statement()
"""Returns the ids of the properties that exist (null for none), and whether anything changed."""
