from uuid import UUID

from moftah.cils.models import CilStatus
from moftah.cils.schemas import CilSummary
from moftah.core.pagination import PageQuery
from moftah.core.schemas import ApiModel, LongText, SearchQuery
from moftah.members.schemas import MemberReference


class AdminCilQuery(PageQuery):
    """searchQuery matches the client's name or phone, the member, the project or the number."""

    search_query: SearchQuery | None = None
    status: CilStatus | None = None
    member_id: UUID | None = None
    project_id: UUID | None = None


class CilRejection(ApiModel):
    reason: LongText


class AdminCilSummary(CilSummary):
    member: MemberReference
