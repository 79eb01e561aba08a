"""Computes each municipality's median price per square metre."""

from datetime import date, timedelta

from sqlalchemy import Date, cast, delete, func, select
from sqlalchemy.orm import Session

from rendita.ingestion.storage import upsert_rows
from rendita.models.market import MarketStat, Sale

PERIOD_LENGTHS_MONTHS = (24, 36, 60)
TARGET_SAMPLE_COUNT = 20


def recompute_market_stats(session: Session) -> None:
    """Use the shortest period, ending at the latest sale imported, that holds enough sales."""
    period_to = session.execute(select(func.max(Sale.sold_on))).scalar_one()
    stats: dict[tuple[str, str], dict[str, object]] = {}
    for month_count in reversed(PERIOD_LENGTHS_MONTHS):
        period_from = _compute_period_start(session, period_to, month_count)
        query = (
            select(
                Sale.city_code,
                Sale.type,
                func.percentile_cont(0.5)
                .within_group(Sale.price / Sale.surface_m2)
                .label("median_price_m2"),
                func.count().label("sample_count"),
            )
            .where(Sale.sold_on >= period_from)
            .group_by(Sale.city_code, Sale.type)
        )
        period = {"period_from": period_from, "period_to": period_to}
        is_longest = month_count == PERIOD_LENGTHS_MONTHS[-1]
        for row in session.execute(query):
            if is_longest or row.sample_count >= TARGET_SAMPLE_COUNT:
                stats[row.city_code, row.type] = row._asdict() | period
    session.execute(delete(MarketStat))
    upsert_rows(session, MarketStat, list(stats.values()))


def _compute_period_start(session: Session, period_to: date, month_count: int) -> date:
    """PostgreSQL does the month arithmetic, which the standard library lacks."""
    start = cast(period_to + timedelta(days=1), Date) - func.make_interval(0, month_count)
    return session.execute(select(cast(start, Date))).scalar_one()
