"""The Cairo months by which payouts are charted."""

from datetime import date, datetime

from dateutil.relativedelta import relativedelta
from sqlalchemy import Date, Label, SQLColumnExpression, func

from moftah.core.clock import CAIRO, get_cairo_date

CHART_MONTH_COUNT = 12


def list_chart_months() -> list[date]:
    """Return the first days of the last CHART_MONTH_COUNT months, oldest first."""
    current_month = get_cairo_date().replace(day=1)
    offsets = reversed(range(CHART_MONTH_COUNT))
    return [current_month - relativedelta(months=offset) for offset in offsets]


def build_month_column(time_column: SQLColumnExpression[datetime | None]) -> Label[date]:
    return func.date_trunc("month", func.timezone(CAIRO.key, time_column)).cast(Date).label("month")
