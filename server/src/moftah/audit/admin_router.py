"""The audit log. Its query is here because it reads names from higher domains."""

from typing import Annotated

from fastapi import APIRouter, Query
from sqlalchemy import Select, func, select

from moftah.applications.models import Application
from moftah.audit.models import AuditRecord
from moftah.audit.schemas import AuditEntry, AuditQuery
from moftah.catalog.models import Developer, PaymentPlan, Project
from moftah.cils.models import Cil
from moftah.cobroke.models import CoBrokeOffer
from moftah.core.columns import list_schema_columns
from moftah.core.dependencies import DatabaseSession
from moftah.core.models import Entity
from moftah.core.pagination import Page, fetch_page
from moftah.core.search import build_substring_condition
from moftah.deals.models import Deal
from moftah.leads.models import Lead
from moftah.members.models import Admin, Member
from moftah.sheets.models import SheetRun, SheetSource
from moftah.visits.models import Visit, VisitSlot

# Names are read from the targets, so that deleting an account removes them from the log too.
NAME_QUERIES: dict[type[Entity], Select[str]] = {
    Admin: select(Admin.full_name),
    Application: select(Application.full_name),
    Cil: select(Cil.client_name),
    CoBrokeOffer: select(Member.full_name).where(Member.id == CoBrokeOffer.poster_id),
    Deal: select(func.concat("D-", Deal.number)),
    Developer: select(Developer.name),
    Lead: select(Lead.name),
    Member: select(Member.full_name),
    PaymentPlan: select(PaymentPlan.name),
    Project: select(Project.name),
    SheetRun: select(SheetSource.name).where(SheetSource.id == SheetRun.source_id),
    SheetSource: select(SheetSource.name),
    Visit: select(Lead.name).where(Lead.id == Visit.lead_id),
    VisitSlot: select(Project.name).where(Project.id == VisitSlot.project_id),
}
TARGET_NAME = func.coalesce(
    *(
        query.where(model.id == AuditRecord.target_id).correlate(AuditRecord).scalar_subquery()
        for model, query in NAME_QUERIES.items()
    )
)
# With a join instead, a search would read the whole log and not stop at the end of the page.
ADMIN_NAME = select(Admin.full_name).where(Admin.id == AuditRecord.admin_id).scalar_subquery()
SEARCH_COLUMNS = (AuditRecord.action, ADMIN_NAME, TARGET_NAME)
SELECT_ENTRIES = select(
    *list_schema_columns(AuditEntry, AuditRecord, admin_name=ADMIN_NAME, target_name=TARGET_NAME)
)

router = APIRouter(tags=["admin-audit"])


@router.get("/audit-records")
async def list_audit_records(
    query: Annotated[AuditQuery, Query()], session: DatabaseSession
) -> Page[AuditEntry]:
    statement = SELECT_ENTRIES
    if search_query := query.search_query:
        statement = statement.where(build_substring_condition(search_query, *SEARCH_COLUMNS))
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
        build_item=lambda row: AuditEntry.model_validate(row._asdict()),
    )
