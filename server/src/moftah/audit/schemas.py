from datetime import datetime
from uuid import UUID

from pydantic import Field

from moftah.core.models import JsonObject
from moftah.core.pagination import PageQuery
from moftah.core.schemas import ApiModel, Name, SearchQuery


class AuditQuery(PageQuery):
    search_query: SearchQuery | None = Field(None, description="Part of a name or an action.")
    admin_id: UUID | None = None
    target_type: Name | None = Field(None, description="The part of `action` before the dot.")
    target_id: UUID | None = None


class AuditEntry(ApiModel):
    id: UUID
    admin_id: UUID
    admin_name: str
    action: str
    target_id: UUID
    target_name: str | None
    details: JsonObject
    created_at: datetime
