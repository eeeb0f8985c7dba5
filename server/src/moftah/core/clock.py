"""The current time. Durations are computed in UTC; calendar dates are those of Cairo."""

from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

CAIRO = ZoneInfo("Africa/Cairo")


def get_now() -> datetime:
    return datetime.now(UTC)


def get_cairo_date() -> date:
    return datetime.now(CAIRO).date()


def get_cairo_day_bounds() -> tuple[datetime, datetime]:
    """Return the start of today and the start of tomorrow."""
    day_start = datetime.combine(get_cairo_date(), time.min, CAIRO)
    # Arithmetic in CAIRO follows the wall clock, so this is midnight on a day of 23 or 25 hours.
    return day_start, day_start + timedelta(days=1)
