from typing import TypeVar
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from moftah.core.clock import get_now
from moftah.core.constraints import flush_changes
from moftah.core.errors import RecordNotFoundError
from moftah.members.errors import (
    AccessUnchangedError,
    DeletionNotRequestedError,
    EmailInUseError,
    InvitationNotPendingError,
    MemberDeletedError,
)
from moftah.members.models import Account, Admin, Member, MemberStatus
from moftah.members.schemas import AdminProfile, MemberCreate, MemberFields, MemberProfile
from moftah.realtime.service import reauthenticate_sockets

DELETED_MEMBER_NAME = "Deleted member"

HolderT = TypeVar("HolderT", Member, Admin)


async def create_account(
    session: AsyncSession, *, email: str, password_hash: str | None
) -> Account:
    account = await session.scalar(
        insert(Account)
        .values(email=email, password_hash=password_hash)
        .on_conflict_do_nothing()
        .returning(Account)
    )
    if account is None:
        raise EmailInUseError(email)
    return account


async def create_admin(
    session: AsyncSession, *, email: str, full_name: str, password_hash: str | None
) -> Admin:
    account = await create_account(session, email=email, password_hash=password_hash)
    admin = Admin(account=account, full_name=full_name)
    session.add(admin)
    await session.flush()
    return admin


async def create_member(session: AsyncSession, fields: MemberCreate) -> Member:
    """Create a member who has no password yet."""
    account = await create_account(session, email=fields.email, password_hash=None)
    member = Member(account=account, **fields.model_dump(exclude={"email"}))
    session.add(member)
    await session.flush()
    return member


async def get_account_holder(
    session: AsyncSession, model: type[HolderT], holder_id: UUID, *, for_update: bool
) -> HolderT:
    """Return a member or an admin together with the account, or raise NotFoundError."""
    statement = select(model).options(joinedload(model.account, innerjoin=True))
    if for_update:
        statement = statement.with_for_update(key_share=True)
    holder = await session.scalar(statement.where(model.id == holder_id))
    if holder is None:
        raise RecordNotFoundError(model, holder_id)
    return holder


async def get_member(session: AsyncSession, member_id: UUID, *, for_update: bool = False) -> Member:
    return await get_account_holder(session, Member, member_id, for_update=for_update)


async def get_admin(session: AsyncSession, admin_id: UUID, *, for_update: bool = False) -> Admin:
    return await get_account_holder(session, Admin, admin_id, for_update=for_update)


async def get_member_profile(session: AsyncSession, *, member_id: UUID) -> MemberProfile:
    return MemberProfile.model_validate(await get_member(session, member_id))


async def get_admin_profile(session: AsyncSession, *, admin_id: UUID) -> AdminProfile:
    return AdminProfile.model_validate(await get_admin(session, admin_id))


async def lock_member(session: AsyncSession, member_id: UUID) -> Member:
    """Lock a member for a change. A deleted member accepts none."""
    member = await get_member(session, member_id, for_update=True)
    require_undeleted_member(member)
    return member


def require_undeleted_member(member: Member) -> None:
    if member.deleted_at:
        raise MemberDeletedError(f"member_id={member.id} is deleted")


async def lock_active_member(session: AsyncSession, member_id: UUID) -> Member | None:
    """Return the member if active. A shared lock serializes this with a suspension or deletion."""
    members = await session.scalars(
        select(Member)
        .filter_by(id=member_id, status=MemberStatus.ACTIVE)
        .with_for_update(read=True)
    )
    return members.one_or_none()


async def update_member(session: AsyncSession, member_id: UUID, fields: MemberFields) -> list[str]:
    """Replace the member's details, and return the names of the fields that changed."""
    member = await lock_member(session, member_id)
    changes = {name: value for name, value in fields if getattr(member, name) != value}
    for name, value in changes.items():
        setattr(member.account if name == "email" else member, name, value)
    await flush_changes(session, on_violation=EmailInUseError(fields.email))
    return list(changes)


async def set_member_status(session: AsyncSession, member_id: UUID, status: MemberStatus) -> Member:
    member = await lock_member(session, member_id)
    if member.status is status:
        raise AccessUnchangedError(f"member_id={member_id} already has status={status}")
    member.status = status
    await reauthenticate_sockets(session, member_id=member_id)
    return member


def require_pending_invitation(invitee: Member | Admin) -> None:
    if not invitee.is_invitation_pending:
        raise InvitationNotPendingError(f"id={invitee.id} has a password or is not active")


def record_deletion_request(member: Member) -> None:
    member.deletion_requested_at = member.deletion_requested_at or get_now()


def require_deletion_request(member: Member) -> None:
    if member.deletion_requested_at is None:
        raise DeletionNotRequestedError(f"member_id={member.id} has no deletion request")


def anonymize_member(member: Member) -> None:
    """Erase the personal data. The row remains, because deals and payouts reference it."""
    member.account.email = f"{member.id}@deleted.invalid"
    member.account.password_hash = None
    member.full_name = DELETED_MEMBER_NAME
    member.phone = ""
    member.license_no = ""
    member.firm_name = None
    member.logo_id = None
    member.push_opt_in = False
    member.status = MemberStatus.SUSPENDED
    member.deletion_requested_at = None
    member.deleted_at = get_now()
