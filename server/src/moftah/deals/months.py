"""The Cairo months by which payouts are charted."""

from datetime import date, datetime, time

from dateutil.relativedelta import relativedelta
from sqlalchemy import ARRAY, ColumnElement, DateTime, SQLColumnExpression, bindparam, func

from moftah.core.clock import CAIRO, get_cairo_date

CHART_MONTH_COUNT = 12
MONTH_STARTS = bindparam("month_starts", type_=ARRAY(DateTime(timezone=True)))
CHART_START = bindparam("chart_start", type_=DateTime(timezone=True))


def list_chart_months() -> list[date]:
    """Return the first days of the last CHART_MONTH_COUNT months, oldest first."""
    current_month = get_cairo_date().replace(day=1)
    offsets = reversed(range(CHART_MONTH_COUNT))
    return [current_month - relativedelta(months=offset) for offset in offsets]


def build_month_parameters(months: list[date]) -> dict[str, object]:
    start_times = [datetime.combine(month, time.min, CAIRO) for month in months]
    return {MONTH_STARTS.key: start_times, CHART_START.key: start_times[0]}


def build_month_index(time_column: SQLColumnExpression[datetime | None]) -> ColumnElement[int]:
    """Return the index in MONTH_STARTS of the month of time_column, or -1 for an earlier time."""
    return (func.width_bucket(time_column, MONTH_STARTS) - 1).label("month_index")
