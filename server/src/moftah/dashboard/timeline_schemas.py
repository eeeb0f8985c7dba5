from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, RootModel

from moftah.core.schemas import ApiModel, Percent
from moftah.deals.models import DealStage
from moftah.leads.models import LeadSource
from moftah.visits.models import VisitStatus


class TimelineRecord(ApiModel):
    """id is that of the record that `kind` names."""

    id: UUID
    occurred_at: datetime


class TimelineLead(TimelineRecord):
    kind: Literal["lead"]
    source: LeadSource


class TimelineNote(TimelineRecord):
    kind: Literal["note"]
    text: str


class TimelineQuote(TimelineRecord):
    kind: Literal["quote"]
    number: int
    project_name: str
    unit_code: str
    down_payment_pct: Percent
    years: int


class TimelineVisit(TimelineRecord):
    kind: Literal["visit"]
    project_name: str
    starts_at: datetime
    status: VisitStatus


class TimelineDeal(TimelineRecord):
    kind: Literal["deal"]
    number: int
    project_name: str
    unit_code: str
    stage: DealStage


class TimelineEntry(
    RootModel[
        Annotated[
            TimelineLead | TimelineNote | TimelineQuote | TimelineVisit | TimelineDeal,
            Field(discriminator="kind"),
        ]
    ]
):
    """A record in a lead's timeline."""
