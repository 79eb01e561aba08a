from uuid import UUID

from sqlalchemy.orm import Session

from rendita.database import read_dictionaries
from rendita.profiles.service import get_profile
from rendita.properties.service import build_property_fields
from rendita.stack import queries
from rendita.stack.cursor import START_POSITION, StackPosition, decode_cursor, encode_cursor
from rendita.stack.schemas import StackFilters, StackPage, StackProperty, StackQuery
from rendita.stack.score import build_score_parameters, round_score


def get_stack_page(session: Session, user_id: UUID, query: StackQuery) -> StackPage:
    position = decode_cursor(query.cursor) if query.cursor else START_POSITION
    profile = get_profile(session, user_id)
    parameters = {
        **queries.build_filter_parameters(user_id, query),
        **build_score_parameters(profile),
        "cursor_rank": position.rank,
        "cursor_id": position.property_id,
    }
    rows = read_dictionaries(session.execute(queries.build_page_query(profile.regime), parameters))
    total_count = rows[0]["total_count"]
    page_rows = [row for row in rows[: queries.PAGE_SIZE] if row["id"] is not None]
    next_cursor = None
    if len(rows) > queries.PAGE_SIZE:
        next_cursor = encode_cursor(StackPosition(page_rows[-1]["rank"], page_rows[-1]["id"]))
    return StackPage(
        items=[
            StackProperty(**build_property_fields(row), score=round_score(row["rank"]))
            for row in page_rows
        ],
        next_cursor=next_cursor,
        total_count=total_count,
        is_catalogue_empty=not (total_count or session.scalar(queries.HAS_ACTIVE_PROPERTY_QUERY)),
    )


def count_stack(session: Session, user_id: UUID, filters: StackFilters) -> int:
    parameters = queries.build_filter_parameters(user_id, filters)
    return session.execute(queries.COUNT_QUERY, parameters).scalar_one()


def render_pin_page(session: Session, user_id: UUID, filters: StackFilters) -> str:
    """Return a PinPage as JSON. PostgreSQL writes it, since Python is slow on thousands of rows."""
    profile = get_profile(session, user_id)
    parameters = queries.build_filter_parameters(user_id, filters) | build_score_parameters(profile)
    items = session.scalar(queries.build_pins_query(profile.regime), parameters) or "[]"
    return f'{{"items":{items},"nextCursor":null}}'
