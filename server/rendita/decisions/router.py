from datetime import UTC, datetime
from typing import Annotated

from fastapi import APIRouter, Query

from rendita.accounts.dependencies import CurrentPrincipal
from rendita.decisions import service
from rendita.decisions.schemas import DecisionBatch, DecisionBatchResult, DecisionPage
from rendita.web.dependencies import DatabaseSession

router = APIRouter(prefix="/decisions", tags=["decisions"])


@router.post("")
def save_decisions(
    session: DatabaseSession, principal: CurrentPrincipal, batch: DecisionBatch
) -> DecisionBatchResult:
    """Store a batch. The newest `decidedAt` wins, so a repeated batch changes nothing."""
    unknown_ids = service.save_decisions(session, principal, batch.decisions)
    return DecisionBatchResult(unknown_property_ids=unknown_ids, server_time=datetime.now(UTC))


@router.get("")
def list_decisions(
    session: DatabaseSession,
    principal: CurrentPrincipal,
    cursor: Annotated[str, Query(pattern="^[0-9]{0,18}$")] = "",
) -> DecisionPage:
    """Return the decisions changed after `cursor`, cleared ones included; without it, all."""
    return service.list_decision_changes(session, principal.user_id, int(cursor or 0))
