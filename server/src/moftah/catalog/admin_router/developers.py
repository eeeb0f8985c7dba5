from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from moftah.auth.auditing import Audit
from moftah.catalog import developers
from moftah.catalog.admin_schemas import AdminDeveloper, DeveloperInput, DeveloperQuery
from moftah.catalog.models import Developer
from moftah.core.dependencies import DatabaseSession
from moftah.core.pagination import Page
from moftah.core.records import get_record

router = APIRouter(prefix="/developers")


@router.get("")
async def list_all_developers(
    query: Annotated[DeveloperQuery, Query()], session: DatabaseSession
) -> Page[AdminDeveloper]:
    return await developers.search_developers(session, query)


@router.post("", status_code=201)
async def create_developer(
    body: DeveloperInput, audit: Audit, session: DatabaseSession
) -> AdminDeveloper:
    developer = Developer()
    await developers.save_developer(session, developer, body)
    audit.write_record("developer.created", developer.id, body.model_dump(by_alias=True))
    return await developers.get_admin_developer(session, developer_id=developer.id)


@router.get("/{developer_id}")
async def get_developer(developer_id: UUID, session: DatabaseSession) -> AdminDeveloper:
    return await developers.get_admin_developer(session, developer_id=developer_id)


@router.put("/{developer_id}")
async def update_developer(
    developer_id: UUID, body: DeveloperInput, audit: Audit, session: DatabaseSession
) -> AdminDeveloper:
    developer = await get_record(session, Developer, developer_id, for_update=True)
    await developers.save_developer(session, developer, body)
    audit.write_record("developer.updated", developer_id, body.model_dump(by_alias=True))
    return await developers.get_admin_developer(session, developer_id=developer_id)


@router.delete("/{developer_id}", status_code=204)
async def delete_developer(developer_id: UUID, audit: Audit, session: DatabaseSession) -> None:
    developer = await get_record(session, Developer, developer_id, for_update=True)
    await developers.delete_developer(session, developer)
    audit.write_record("developer.deleted", developer_id, {"name": developer.name})
