from dataclasses import dataclass, field
from random import Random

from moftah.catalog.models import Project
from moftah.core.jobs import JobContext
from moftah.members.models import Member

RANDOM_SEED = 2027


@dataclass(frozen=True)
class DemoContext(JobContext):
    """What a demo module needs: the database, and the records of earlier modules by name."""

    random: Random = field(default_factory=lambda: Random(RANDOM_SEED))
    members: dict[str, Member] = field(default_factory=dict)
    projects: dict[str, Project] = field(default_factory=dict)
