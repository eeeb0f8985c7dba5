from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, AwareDatetime, field_validator
from pydantic_core import PydanticCustomError

from moftah.core.clock import get_now
from moftah.core.pagination import PageQuery
from moftah.core.phone import Phone
from moftah.core.schemas import ApiModel, LongText, Name, PositiveEgp, SearchQuery
from moftah.leads.models import LeadSource, LeadStatus

MAX_FOLLOW_UP_DAYS = 5 * 365


def validate_follow_up_time(follow_up_at: datetime) -> datetime:
    if not 0 <= (follow_up_at - get_now()).days < MAX_FOLLOW_UP_DAYS:
        raise PydanticCustomError(
            "follow_up_out_of_range",
            "value is not within the next {max_days} days",
            {"max_days": MAX_FOLLOW_UP_DAYS},
        )
    return follow_up_at


FollowUpTime = Annotated[AwareDatetime, AfterValidator(validate_follow_up_time)]
# Only starting a deal sets `converted`.
SelectableLeadStatus = Literal[
    LeadStatus.NEW, LeadStatus.CONTACTED, LeadStatus.QUALIFIED, LeadStatus.LOST
]


class LeadCreate(ApiModel):
    """The client generates id, so that a repeated request creates one lead."""

    id: UUID
    name: Name
    phone: Phone
    interest: LongText | None = None
    budget_egp: PositiveEgp | None = None


class LeadUpdate(ApiModel):
    """An omitted field keeps its value. Null clears interest, budgetEgp or followUpAt."""

    name: Name | None = None
    phone: Phone | None = None
    interest: LongText | None = None
    budget_egp: PositiveEgp | None = None
    status: SelectableLeadStatus | None = None
    follow_up_at: FollowUpTime | None = None

    @field_validator("name", "phone", "status")
    @classmethod
    def reject_null(cls, value: object) -> object:
        if value is None:
            raise PydanticCustomError("missing", "value must not be null")
        return value


class LeadQuery(PageQuery):
    search_query: SearchQuery | None = None
    status: LeadStatus | None = None
    is_follow_up_due: bool = False
    phone: Phone | None = None


class LeadSummary(ApiModel):
    id: UUID
    name: str
    phone: str
    interest: str | None
    budget_egp: int | None
    status: LeadStatus
    source: LeadSource
    follow_up_at: datetime | None
    created_at: datetime


class LeadListItem(LeadSummary):
    """isProtected is true while the lead has an approved CIL that has not expired."""

    is_protected: bool


class LeadDetail(LeadSummary):
    is_phone_locked: bool
    is_status_locked: bool


class LeadCounts(ApiModel):
    total: int
    follow_up_due: int
    new: int = 0
    contacted: int = 0
    qualified: int = 0
    lost: int = 0
    converted: int = 0


class LeadNoteSave(ApiModel):
    text: LongText
