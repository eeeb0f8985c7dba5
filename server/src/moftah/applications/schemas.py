from datetime import datetime
from uuid import UUID

from pydantic import Field

from moftah.applications.models import ApplicationStatus
from moftah.core.language import Language
from moftah.core.schemas import ApiModel, LongText
from moftah.members.models import MemberType
from moftah.members.schemas import MemberCreate, PersonQuery


class ApplicationCreate(MemberCreate):
    document_id: UUID = Field(description="The id of an upload with purpose=application_document.")


class ApplicationProgress(ApiModel):
    """What the applicant sees."""

    id: UUID
    status: ApplicationStatus
    type: MemberType
    full_name: str
    email: str
    rejection_reason: str | None
    submitted_at: datetime
    review_due_at: datetime
    reviewed_at: datetime | None


class ApplicationReceipt(ApplicationProgress):
    status_token: str = Field(description="The bearer token of GET /applications/status.")


class ApplicationQuery(PersonQuery):
    status: ApplicationStatus | None = None


class AdminApplication(ApplicationProgress):
    phone: str
    license_no: str
    firm_name: str | None
    language: Language
    doc_url: str
    member_id: UUID | None


class ApplicationRejection(ApiModel):
    reason: LongText
