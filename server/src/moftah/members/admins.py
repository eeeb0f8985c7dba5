"""Management of the network's admins."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager

from moftah.core.pagination import Page, fetch_page
from moftah.core.search import build_substring_condition
from moftah.members.errors import AccessUnchangedError, LastAdminError, SelfDeactivationError
from moftah.members.models import Account, Admin
from moftah.members.schemas import AdminAccount, PersonQuery
from moftah.members.service import get_admin


async def list_admins(session: AsyncSession, query: PersonQuery) -> Page[AdminAccount]:
    statement = select(Admin).join(Admin.account).options(contains_eager(Admin.account))
    if query.search_query:
        statement = statement.where(
            build_substring_condition(query.search_query, Admin.full_name, Account.email)
        )
    return await fetch_page(
        session,
        statement,
        query=query,
        sort_columns=[Admin.full_name, Admin.id],
        build_item=lambda row: AdminAccount.model_validate(row.Admin),
    )


async def set_admin_access(session: AsyncSession, admin_id: UUID, *, is_active: bool) -> Admin:
    admin = await get_admin(session, admin_id, for_update=True)
    if admin.is_active == is_active:
        raise AccessUnchangedError(f"admin_id={admin_id} already has is_active={is_active}")
    admin.is_active = is_active
    return admin


async def deactivate_admin(session: AsyncSession, admin_id: UUID, *, caller_id: UUID) -> Admin:
    if admin_id == caller_id:
        raise SelfDeactivationError(f"admin_id={admin_id} is the caller")
    # The locks keep two admins from deactivating each other at the same time.
    active_ids = await session.scalars(
        select(Admin.id).where(Admin.is_active).order_by(Admin.id).with_for_update(key_share=True)
    )
    if list(active_ids) == [admin_id]:
        raise LastAdminError(f"admin_id={admin_id} is the last active admin")
    return await set_admin_access(session, admin_id, is_active=False)
