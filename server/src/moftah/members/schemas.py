from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, BeforeValidator, EmailStr

from moftah.core.language import Language
from moftah.core.pagination import PageQuery
from moftah.core.phone import EgyptianMobile
from moftah.core.schemas import ApiModel, Name, SearchQuery
from moftah.core.text import ARABIC_DIGITS, strip_format_characters
from moftah.members.models import MemberStatus, MemberType


def normalize_email(email: str) -> str:
    return strip_format_characters(email).strip().lower()


Email = Annotated[EmailStr, BeforeValidator(lambda value: normalize_email(str(value)))]
LicenseNumber = Annotated[Name, AfterValidator(lambda text: text.translate(ARABIC_DIGITS))]
# A form sends an empty optional field as blank text.
FirmName = Annotated[
    Name | None, BeforeValidator(lambda value: value if str(value).strip() else None)
]


class MemberFields(ApiModel):
    """What an applicant or an admin enters about a member."""

    type: MemberType
    full_name: Name
    phone: EgyptianMobile
    email: Email
    license_no: LicenseNumber
    firm_name: FirmName = None


class MemberCreate(MemberFields):
    language: Language = Language.ENGLISH


class MemberProfile(ApiModel):
    id: UUID
    type: MemberType
    full_name: str
    phone: str
    email: str
    license_no: str
    firm_name: str | None
    logo_url: str | None
    status: MemberStatus
    language: Language
    push_opt_in: bool
    deletion_requested_at: datetime | None
    created_at: datetime


class ProfileDetailsUpdate(ApiModel):
    """The details that members edit themselves. Admins edit those that the network verified."""

    phone: EgyptianMobile
    firm_name: FirmName


class LanguageUpdate(ApiModel):
    language: Language


class LogoUpdate(ApiModel):
    logo_id: UUID | None


class SupportContact(ApiModel):
    phone: str | None
    email: str | None


class MemberReference(ApiModel):
    """What one member may know about another."""

    id: UUID
    full_name: str
    firm_name: str | None
    type: MemberType


class PersonQuery(PageQuery):
    search_query: SearchQuery | None = None


class AdminMemberQuery(PersonQuery):
    status: MemberStatus | None = None
    type: MemberType | None = None
    has_deletion_request: bool | None = None


class AdminMember(MemberProfile):
    is_invitation_pending: bool
    deleted_at: datetime | None


class AdminProfile(ApiModel):
    id: UUID
    full_name: str
    email: str


class AdminCreate(ApiModel):
    full_name: Name
    email: Email


class AdminAccount(AdminProfile):
    is_active: bool
    is_invitation_pending: bool
    created_at: datetime
