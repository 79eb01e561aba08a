from fastapi import APIRouter

from rendita.accounts.dependencies import CurrentPrincipal
from rendita.edits import list_user_records, save_newest_edit
from rendita.events.schemas import EventResource
from rendita.models import user_data
from rendita.notes.schemas import Note, NotePage, NoteUpdate
from rendita.properties.schemas import PropertyId
from rendita.properties.service import get_property
from rendita.web.dependencies import DatabaseSession

router = APIRouter(prefix="/notes", tags=["notes"])


@router.get("")
def list_notes(session: DatabaseSession, principal: CurrentPrincipal) -> NotePage:
    """Return all of the user's notes, cleared ones included."""
    records = list_user_records(session, user_data.Note, principal.user_id)
    return NotePage(items=records, next_cursor=None)


@router.put("/{propertyId}")
def save_note(
    session: DatabaseSession, principal: CurrentPrincipal, property_id: PropertyId, edit: NoteUpdate
) -> Note:
    """Return the stored note, which is the edit unless a newer one was stored before."""
    subject = get_property(session, property_id)
    record = save_newest_edit(
        session, principal, user_data.Note, EventResource.NOTES, edit, property_id=subject.id
    )
    return Note.model_validate(record)
