from datetime import datetime
from uuid import UUID

from pydantic import AliasChoices, Field

from moftah.catalog.schemas import ProjectReference
from moftah.cils.models import CilStatus
from moftah.core.pagination import PageQuery
from moftah.core.schemas import ApiModel


class CilCreate(ApiModel):
    lead_id: UUID
    project_id: UUID


class CilConflictCheck(ApiModel):
    """hasConflict is true if another member holds the active CIL; ownCilId is the caller's."""

    project_name: str
    has_conflict: bool
    own_cil_id: UUID | None


class CilQuery(PageQuery):
    lead_id: UUID | None = None
    is_active: bool | None = None


class CilSummary(ApiModel):
    id: UUID
    number: int
    lead_id: UUID
    is_lead_reassigned: bool
    client_name: str
    phone: str
    project_id: UUID
    project: ProjectReference
    developer_name: str
    status: CilStatus = Field(validation_alias=AliasChoices("current_status", "status"))
    is_active: bool
    is_expiring: bool
    days_left: int | None
    is_letter_mailed: bool
    rejection_reason: str | None
    submitted_at: datetime
    decided_at: datetime | None
    expires_at: datetime | None
    withdrawn_at: datetime | None
