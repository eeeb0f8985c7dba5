"""The time rules of visits. Durations are elapsed time, so they are computed in UTC."""

from datetime import UTC, datetime, timedelta

from dateutil.tz import datetime_exists

from moftah.core.clock import CAIRO
from moftah.visits.errors import NonexistentLocalTimeError

CANCELLATION_NOTICE = timedelta(hours=2)
REMINDER_NOTICE = timedelta(hours=24)


def calculate_cancellation_deadline(starts_at: datetime) -> datetime:
    """Return the last instant at which a member can cancel a visit that starts at starts_at."""
    return starts_at.astimezone(UTC) - CANCELLATION_NOTICE


def calculate_reminder_time(*, starts_at: datetime, booked_at: datetime) -> datetime | None:
    """Return when the reminder is due, or None if that is before booked_at."""
    due_at = starts_at.astimezone(UTC) - REMINDER_NOTICE
    return due_at if due_at >= booked_at else None


def list_weekly_start_times(*, local_start: datetime, week_count: int) -> list[datetime]:
    """Return week_count UTC instants, a week apart, at the Cairo wall time of naive local_start."""
    start_times = []
    for week_index in range(week_count):
        starts_at = (local_start + timedelta(weeks=week_index)).replace(tzinfo=CAIRO)
        if not datetime_exists(starts_at):
            raise NonexistentLocalTimeError(
                f"{starts_at:%Y-%m-%d %H:%M} is in the daylight saving gap of {CAIRO}",
                field="startTime",
            )
        start_times.append(starts_at.astimezone(UTC))
    return start_times
