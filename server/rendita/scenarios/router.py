from fastapi import APIRouter

from rendita.accounts.dependencies import CurrentPrincipal
from rendita.edits import list_user_records, save_newest_edit
from rendita.events.schemas import EventResource
from rendita.models import user_data
from rendita.properties.schemas import PropertyId
from rendita.properties.service import get_property
from rendita.scenarios.schemas import Scenario, ScenarioPage, ScenarioUpdate
from rendita.web.dependencies import DatabaseSession

router = APIRouter(prefix="/scenarios", tags=["scenarios"])


@router.get("")
def list_scenarios(session: DatabaseSession, principal: CurrentPrincipal) -> ScenarioPage:
    """Return all of the user's scenarios, cleared ones included."""
    records = list_user_records(session, user_data.Scenario, principal.user_id)
    return ScenarioPage(items=records, next_cursor=None)


@router.put("/{propertyId}")
def save_scenario(
    session: DatabaseSession,
    principal: CurrentPrincipal,
    property_id: PropertyId,
    edit: ScenarioUpdate,
) -> Scenario:
    """Return the stored scenario, which is the edit unless a newer one was stored before."""
    subject = get_property(session, property_id)
    record = save_newest_edit(
        session,
        principal,
        user_data.Scenario,
        EventResource.SCENARIOS,
        edit,
        property_id=subject.id,
    )
    return Scenario.model_validate(record)
