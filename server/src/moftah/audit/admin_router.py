"""The audit log. Its query is here because it reads names from higher domains."""

from typing import Annotated

from fastapi import APIRouter, Query
from sqlalchemy import func, select

from moftah.applications.models import Application
from moftah.audit.models import AuditRecord
from moftah.audit.schemas import AuditEntry, AuditQuery
from moftah.catalog.models import Developer, Project
from moftah.core.dependencies import DatabaseSession
from moftah.core.pagination import Page, fetch_page
from moftah.members.models import Admin, Member

NAME_COLUMNS = (
    Member.full_name,
    Admin.full_name,
    Application.full_name,
    Project.name,
    Developer.name,
)
TARGET_NAME = func.coalesce(
    *(
        select(column).filter_by(id=AuditRecord.target_id).correlate(AuditRecord).scalar_subquery()
        for column in NAME_COLUMNS
    )
)

router = APIRouter(tags=["admin-audit"])


@router.get("/audit-records")
async def list_audit_records(
    query: Annotated[AuditQuery, Query()], session: DatabaseSession
) -> Page[AuditEntry]:
    statement = select(
        *AuditRecord.__table__.columns,
        Admin.full_name.label("admin_name"),
        TARGET_NAME.label("target_name"),
    ).join_from(AuditRecord, Admin)
    if query.search_query:
        statement = statement.where(
            Admin.full_name.icontains(query.search_query, autoescape=True)
            | AuditRecord.action.icontains(query.search_query, autoescape=True)
        )
    if query.admin_id:
        statement = statement.where(AuditRecord.admin_id == query.admin_id)
    if query.target_type:
        statement = statement.where(
            AuditRecord.action.startswith(f"{query.target_type}.", autoescape=True)
        )
    if query.target_id:
        statement = statement.where(AuditRecord.target_id == query.target_id)
    return await fetch_page(
        session,
        statement,
        query=query,
        sort_columns=[AuditRecord.created_at, AuditRecord.id],
        is_descending=True,
        build_item=AuditEntry.model_validate,
    )
