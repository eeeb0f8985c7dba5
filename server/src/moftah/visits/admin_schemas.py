from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from moftah.catalog.schemas import ProjectReference
from moftah.core.schemas import ApiModel, Name, SearchQuery
from moftah.visits.models import VisitStatus
from moftah.visits.schemas import VisitQuery, VisitSlotSummary

MAX_CAPACITY = 500
MAX_WEEK_COUNT = 52
MAX_START_DATE = date(2100, 1, 1)
MIN_START_DATE = date(2000, 1, 1)

Capacity = Annotated[int, Field(ge=1, le=MAX_CAPACITY)]


class AdminVisitSlotQuery(VisitQuery):
    project_id: UUID | None = None
    search_query: SearchQuery | None = None


class AdminVisitSlot(VisitSlotSummary):
    project: ProjectReference
    cancelled_at: datetime | None


class VisitSlotUpdate(ApiModel):
    capacity: Capacity
    meeting_point: Name


class VisitSlotCreate(VisitSlotUpdate):
    project_id: UUID
    start_date: date = Field(ge=MIN_START_DATE, le=MAX_START_DATE)
    start_time: str = Field(
        pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$", description="HH:MM in Africa/Cairo."
    )
    week_count: int = Field(
        default=1, ge=1, le=MAX_WEEK_COUNT, description="The number of weekly slots to create."
    )


class VisitAttendee(ApiModel):
    id: UUID
    status: VisitStatus
    client_name: str
    client_phone: str
    member_id: UUID
    member_name: str
    member_phone: str
    firm_name: str | None
    created_at: datetime
