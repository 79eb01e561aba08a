from typing import Annotated

from fastapi import APIRouter, Query

from rendita.accounts.dependencies import CurrentPrincipal
from rendita.market import service
from rendita.market.schemas import ComparableSalePage, MarketQuery, MarketStat
from rendita.properties.schemas import PropertyId
from rendita.properties.service import get_property
from rendita.web.dependencies import DatabaseSession

router = APIRouter(tags=["market"])


@router.get("/market")
def get_market_stat(
    session: DatabaseSession, _principal: CurrentPrincipal, query: Annotated[MarketQuery, Query()]
) -> MarketStat:
    return service.get_market_stat(session, query)


@router.get("/properties/{propertyId}/comparable-sales")
def list_comparable_sales(
    session: DatabaseSession, _principal: CurrentPrincipal, property_id: PropertyId
) -> ComparableSalePage:
    """Return up to ten recent sales of the same type and a similar surface, nearest first.

    For a property whose position is approximate, they are its municipality's latest.
    """
    return service.list_comparable_sales(session, get_property(session, property_id))
