from uuid import UUID

from fastapi import APIRouter

from moftah.auth.auditing import Audit
from moftah.auth.deletion_lock import lock_for_deletion
from moftah.core.dependencies import DatabaseSession
from moftah.domains import import_domain_modules
from moftah.media.dependencies import DeferredMediaEraser
from moftah.media.models import MediaFile
from moftah.members import service
from moftah.members.schemas import AdminMember

router = APIRouter()


@router.post("/members/{member_id}/deletion-request")
async def record_member_deletion_request(
    member_id: UUID, audit: Audit, session: DatabaseSession
) -> AdminMember:
    """Record a request that the member made outside the app."""
    member = await service.lock_member(session, member_id)
    service.record_deletion_request(member)
    audit.write_record("member.deletion_requested", member_id)
    return AdminMember.model_validate(member)


@router.post("/members/{member_id}/deletion")
async def complete_member_deletion(
    member_id: UUID,
    audit: Audit,
    session: DatabaseSession,
    erase_media: DeferredMediaEraser,
) -> AdminMember:
    """Erase the personal data of a member who requested it. Deals and payouts remain."""
    await lock_for_deletion(session, member_id=member_id)
    service.require_deletion_request(await service.lock_member(session, member_id))
    for module in reversed(import_domain_modules("erasure")):
        await module.erase_member_data(session, member_id=member_id)
    member = await service.get_member(session, member_id)
    service.anonymize_member(member)

    is_owned = MediaFile.owner_account_id == member.account_id
    erase_media(is_owned)
    audit.write_record("member.deleted", member_id)
    return AdminMember.model_validate(member)
