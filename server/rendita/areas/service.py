from uuid import UUID

from sqlalchemy.orm import Session

from rendita.accounts.sessions import Principal
from rendita.areas.schemas import SearchArea, SearchAreaUpdate
from rendita.cities.directory import load_cities
from rendita.edits import save_newest_edit
from rendita.events.schemas import EventResource
from rendita.models import user_data


def get_area(session: Session, user_id: UUID) -> SearchArea:
    return _describe_area(session.get_one(user_data.SearchArea, user_id))


def save_area(session: Session, principal: Principal, edit: SearchAreaUpdate) -> SearchArea:
    return _describe_area(
        save_newest_edit(session, principal, user_data.SearchArea, EventResource.AREA, edit)
    )


def _describe_area(record: user_data.SearchArea) -> SearchArea:
    city = load_cities()[record.city_code]
    return SearchArea(
        user_id=record.user_id,
        city_code=city.code,
        city_name=city.name,
        lat=city.lat,
        lon=city.lon,
        radius_km=record.radius_km,
        property_types=record.property_types,
        hide_under_offer=record.hide_under_offer,
        hide_renovation=record.hide_renovation,
        max_price=record.max_price,
        updated_at=record.updated_at,
    )
