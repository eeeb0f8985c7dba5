from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from moftah.members.errors import EmailInUseError
from moftah.members.models import Account, Admin, Member
from moftah.members.schemas import AdminProfile, MemberProfile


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
        raise EmailInUseError(f"an account with email={email} already exists")
    return account


async def create_admin(
    session: AsyncSession, *, email: str, full_name: str, password_hash: str | None
) -> Admin:
    account = await create_account(session, email=email, password_hash=password_hash)
    admin = Admin(account=account, full_name=full_name)
    session.add(admin)
    await session.flush()
    return admin


async def get_member_profile(session: AsyncSession, *, member_id: UUID) -> MemberProfile:
    members = await session.scalars(
        select(Member).options(joinedload(Member.account)).where(Member.id == member_id)
    )
    return MemberProfile.model_validate(members.one())


async def get_admin_profile(session: AsyncSession, *, admin_id: UUID) -> AdminProfile:
    admins = await session.scalars(
        select(Admin).options(joinedload(Admin.account)).where(Admin.id == admin_id)
    )
    return AdminProfile.model_validate(admins.one())
