"""The declaration of a periodic job."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import timedelta

from moftah.core.database import SessionFactory
from moftah.core.settings import Settings


@dataclass(frozen=True)
class JobContext:
    settings: Settings
    session_factory: SessionFactory


@dataclass(frozen=True)
class Job:
    """A function that every worker runs at start and then once per interval.

    `run` queries for due rows and claims them with `FOR UPDATE SKIP LOCKED`, a conditional UPDATE
    or an advisory lock, so that concurrent workers process each row once and a restart loses none.
    """

    run: Callable[[JobContext], Awaitable[None]]
    interval: timedelta
