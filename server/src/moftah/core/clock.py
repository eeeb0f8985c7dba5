"""The current time. Durations are computed in UTC; calendar dates are those of Cairo."""

from datetime import UTC, date, datetime
from zoneinfo import ZoneInfo

CAIRO = ZoneInfo("Africa/Cairo")


def get_now() -> datetime:
    return datetime.now(UTC)


def get_cairo_date() -> date:
    return datetime.now(CAIRO).date()
