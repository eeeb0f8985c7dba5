from typing import Annotated

from fastapi import APIRouter, Depends, Query
from fastapi.responses import HTMLResponse

from moftah.applications.models import REJECTION_RETENTION
from moftah.auth.dependencies import CurrentMember
from moftah.core.dependencies import AppSettings, DatabaseSession
from moftah.core.pagination import Page
from moftah.media.models import MediaPurpose
from moftah.media.service import require_upload
from moftah.members import service
from moftah.members.deletion_page import render_deletion_page
from moftah.members.models import Member
from moftah.members.schemas import (
    LanguageUpdate,
    LogoUpdate,
    MemberProfile,
    MemberReference,
    PersonQuery,
    ProfileDetailsUpdate,
    SupportContact,
)
from moftah.members.search import list_other_members

router = APIRouter(tags=["members"])


async def lock_current_member(member: CurrentMember, session: DatabaseSession) -> Member:
    return await service.lock_member(session, member.id)


LockedMember = Annotated[Member, Depends(lock_current_member)]


@router.get("/me")
async def get_profile(member: CurrentMember, session: DatabaseSession) -> MemberProfile:
    return await service.get_member_profile(session, member_id=member.id)


@router.put("/me/details")
async def update_profile_details(
    details: ProfileDetailsUpdate, member: LockedMember
) -> MemberProfile:
    member.phone = details.phone
    member.firm_name = details.firm_name
    return MemberProfile.model_validate(member)


@router.put("/me/language")
async def update_language(update: LanguageUpdate, member: LockedMember) -> MemberProfile:
    """Set the language of the member's mail and notifications."""
    member.language = update.language
    return MemberProfile.model_validate(member)


@router.put("/me/logo")
async def update_logo(
    update: LogoUpdate, member: LockedMember, session: DatabaseSession
) -> MemberProfile:
    """Use an upload as the firm logo, or remove the logo with logoId=null."""
    if update.logo_id:
        await require_upload(
            session,
            media_id=update.logo_id,
            purpose=MediaPurpose.FIRM_LOGO,
            owner_account_id=member.account_id,
            field="logoId",
        )
    member.logo_id = update.logo_id
    return MemberProfile.model_validate(member)


@router.post("/me/deletion-request")
async def request_account_deletion(member: LockedMember) -> MemberProfile:
    service.record_deletion_request(member)
    return MemberProfile.model_validate(member)


@router.delete("/me/deletion-request")
async def cancel_account_deletion(member: LockedMember) -> MemberProfile:
    member.deletion_requested_at = None
    return MemberProfile.model_validate(member)


@router.get("/members")
async def list_members(
    query: Annotated[PersonQuery, Query()], member: CurrentMember, session: DatabaseSession
) -> Page[MemberReference]:
    """List the other active members by name."""
    return await list_other_members(session, query, member_id=member.id)


@router.get("/support")
async def get_support_contact(settings: AppSettings) -> SupportContact:
    """Public, because those who cannot sign in need it most."""
    return SupportContact(phone=settings.support_phone, email=settings.support_email)


@router.get("/account-deletion", include_in_schema=False)
async def get_account_deletion_page(settings: AppSettings) -> HTMLResponse:
    page = render_deletion_page(settings, rejection_retention_days=REJECTION_RETENTION.days)
    return HTMLResponse(page)
