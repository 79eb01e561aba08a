from typing import Annotated
from uuid import UUID

from pydantic import Field

from rendita.edits import TimedEdit
from rendita.schemas import Page, RejectNul, Schema, UtcDatetime


class NoteUpdate(TimedEdit):
    text: Annotated[str, Field(max_length=2000), RejectNul]
    """An empty text clears the note."""


class Note(Schema):
    property_id: UUID
    text: str
    updated_at: UtcDatetime


class NotePage(Page[Note]):
    pass
