from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from moftah.catalog.schemas import ProjectReference
from moftah.core.pagination import PageQuery
from moftah.core.schemas import ApiModel
from moftah.visits.models import VisitStatus


class VisitPeriod(StrEnum):
    UPCOMING = "upcoming"
    PAST = "past"


class VisitSlotSummary(ApiModel):
    id: UUID
    project_id: UUID
    starts_at: datetime
    capacity: int
    booked: int
    free_seat_count: int
    meeting_point: str


class VisitCreate(ApiModel):
    slot_id: UUID
    lead_id: UUID


class VisitQuery(PageQuery):
    period: VisitPeriod = VisitPeriod.UPCOMING


class VisitSummary(ApiModel):
    id: UUID
    slot_id: UUID
    lead_id: UUID
    status: VisitStatus
    starts_at: datetime
    meeting_point: str
    project: ProjectReference
    photo_url: str | None
    client_name: str
    client_phone: str | None = Field(description="Null once the lead belongs to another member.")
    is_upcoming: bool
    is_cancellable: bool
    is_slot_cancelled: bool
    cancellable_until: datetime
    reminder_due_at: datetime | None
