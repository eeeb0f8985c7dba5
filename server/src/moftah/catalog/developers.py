"""Administration of developers."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from moftah.catalog.admin_schemas import AdminDeveloper, DeveloperInput, DeveloperQuery
from moftah.catalog.errors import DeveloperInUseError, DeveloperNameTakenError
from moftah.catalog.models import Developer, Project
from moftah.catalog.search import split_search_terms
from moftah.core.constraints import flush_changes
from moftah.core.errors import RecordNotFoundError
from moftah.core.pagination import Page, fetch_page

PROJECT_COUNT = select(func.count()).where(Project.developer_id == Developer.id).scalar_subquery()
SELECT_ADMIN_DEVELOPERS = select(
    Developer.id,
    Developer.name,
    Developer.cil_email,
    Developer.last_synced_at,
    PROJECT_COUNT.label("project_count"),
)


async def search_developers(session: AsyncSession, query: DeveloperQuery) -> Page[AdminDeveloper]:
    terms = split_search_terms(query.search_query)
    return await fetch_page(
        session,
        SELECT_ADMIN_DEVELOPERS.where(*(Developer.search_key.contains(term) for term in terms)),
        query=query,
        sort_columns=[Developer.search_key],
        build_item=AdminDeveloper.model_validate,
    )


async def get_admin_developer(session: AsyncSession, *, developer_id: UUID) -> AdminDeveloper:
    rows = await session.execute(SELECT_ADMIN_DEVELOPERS.where(Developer.id == developer_id))
    row = rows.one_or_none()
    if row is None:
        raise RecordNotFoundError(Developer, developer_id)
    return AdminDeveloper.model_validate(row)


async def save_developer(
    session: AsyncSession, developer: Developer, fields: DeveloperInput
) -> None:
    """Write fields to a new or existing developer."""
    developer.name = fields.name
    developer.cil_email = fields.cil_email
    session.add(developer)
    conflict = DeveloperNameTakenError(f"another developer has name={fields.name!r}")
    await flush_changes(session, on_violation=conflict)


async def delete_developer(session: AsyncSession, developer: Developer) -> None:
    await session.delete(developer)
    conflict = DeveloperInUseError(f"developer_id={developer.id} has projects or sheet sources")
    await flush_changes(session, on_violation=conflict)
