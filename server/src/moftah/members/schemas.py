from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, EmailStr

from moftah.core.language import Language
from moftah.core.schemas import ApiModel
from moftah.core.text import strip_format_characters
from moftah.members.models import MemberStatus, MemberType


def normalize_email(email: str) -> str:
    return strip_format_characters(email).strip().lower()


Email = Annotated[EmailStr, AfterValidator(normalize_email)]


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
    created_at: datetime


class MemberReference(ApiModel):
    """What one member may know about another."""

    id: UUID
    full_name: str
    firm_name: str | None
    type: MemberType


class AdminProfile(ApiModel):
    id: UUID
    full_name: str
    email: str
