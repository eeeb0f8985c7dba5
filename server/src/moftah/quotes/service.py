from hashlib import sha256
from typing import Any
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import Row, Select, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import defer, load_only

from moftah.catalog.models import PaymentPlan, Project
from moftah.catalog.schemas import PaymentSchedule, PlanSummary, PricedPlan
from moftah.core.errors import RecordNotFoundError
from moftah.core.pagination import Page, fetch_page
from moftah.core.records import get_record
from moftah.core.text import build_search_key
from moftah.inventory.enums import UnitStatus
from moftah.inventory.models import Unit
from moftah.inventory.schemas import UnitFacts
from moftah.inventory.service import calculate_unit_schedule, get_unit, require_available_unit
from moftah.leads.models import Lead
from moftah.leads.service import get_own_lead
from moftah.media.models import MediaPurpose
from moftah.media.service import require_upload
from moftah.quotes.models import Quote
from moftah.quotes.schemas import (
    QuoteCreate,
    QuoteDetail,
    QuotedUnit,
    QuotedUnitChange,
    QuoteQuery,
    QuoteSnapshot,
    QuoteSummary,
)


async def get_unit_plan(session: AsyncSession, *, unit: Unit, plan_id: UUID) -> PlanSummary:
    """Return the plan if it belongs to the project of unit, or raise NotFoundError."""
    plan = await get_record(
        session, PaymentPlan, plan_id, PaymentPlan.project_id == unit.project_id
    )
    return PlanSummary.model_validate(plan)


async def create_quote(session: AsyncSession, *, member_id: UUID, body: QuoteCreate) -> Quote:
    """Store a snapshot of the live unit and plan, or return the quote with identical content.

    The schedule starts today, so only a quote of the same Cairo date can be identical.
    """
    lead = await get_own_lead(session, lead_id=body.lead_id, owner_id=member_id, for_update=True)
    unit = await get_unit(session, unit_id=body.unit_id)
    require_available_unit(unit)
    plan = await get_unit_plan(session, unit=unit, plan_id=body.plan_id)
    schedule = calculate_unit_schedule(unit, plan)
    snapshot = QuoteSnapshot(
        client_name=lead.name,
        unit=build_quoted_unit(unit),
        plan=PricedPlan(**dict(plan), **dict(schedule)),
    )
    unique_key = {
        "lead_id": lead.id,
        "member_id": member_id,
        "content_hash": sha256(to_json([snapshot, schedule])).hexdigest(),
    }
    if existing_quote := await session.scalar(select(Quote).filter_by(**unique_key)):
        return existing_quote

    quote = Quote(
        **unique_key,
        unit_id=unit.id,
        plan_id=plan.id,
        snapshot=snapshot.model_dump(mode="json"),
        schedule=schedule.model_dump(mode="json"),
        search_key=build_search_key(f"{lead.name} {unit.project.name} {unit.code}"),
        synced_at=unit.project.developer.last_synced_at,
    )
    session.add(quote)
    await session.flush()
    return quote


def build_quoted_unit(unit: Unit) -> QuotedUnit:
    return QuotedUnit(
        **dict(UnitFacts.model_validate(unit)),
        project_name=unit.project.name,
        developer_name=unit.project.developer.name,
        city=unit.project.city,
    )


async def attach_pdf(
    session: AsyncSession, *, quote_id: UUID, member_id: UUID, account_id: UUID, media_id: UUID
) -> None:
    """Make the upload media_id of account_id the PDF of the quote, replacing any earlier one."""
    quote = await lock_own_quote(session, quote_id=quote_id, member_id=member_id)
    await require_upload(
        session,
        media_id=media_id,
        purpose=MediaPurpose.QUOTE_PDF,
        owner_account_id=account_id,
        field="mediaId",
    )
    quote.pdf_id = media_id


async def lock_own_quote(session: AsyncSession, *, quote_id: UUID, member_id: UUID) -> Quote:
    return await get_record(session, Quote, quote_id, Quote.member_id == member_id, for_update=True)


async def delete_own_quote(session: AsyncSession, *, quote_id: UUID, member_id: UUID) -> None:
    await session.delete(await lock_own_quote(session, quote_id=quote_id, member_id=member_id))


def select_own_quotes(member_id: UUID) -> Select[Quote, Unit, Project]:
    return (
        select(Quote, Unit, Project)
        .join(Unit, Unit.id == Quote.unit_id)
        .join(Project, Project.id == Unit.project_id)
        .where(Quote.member_id == member_id)
        .options(
            load_only(Unit.price_egp, Unit.status, Unit.is_listed), load_only(Project.photo_ids)
        )
    )


async def list_own_quotes(
    session: AsyncSession, *, member_id: UUID, query: QuoteQuery
) -> Page[QuoteSummary]:
    statement = select_own_quotes(member_id).options(defer(Quote.schedule))
    if search_key := build_search_key(query.search_query or ""):
        reference_key = func.concat("q", Quote.number)
        statement = statement.where(
            or_(Quote.search_key.contains(search_key), reference_key.contains(search_key))
        )
    return await fetch_page(
        session,
        statement,
        query=query,
        sort_columns=[Quote.created_at, Quote.id],
        is_descending=True,
        build_item=build_quote_summary,
    )


async def get_own_quote(session: AsyncSession, *, quote_id: UUID, member_id: UUID) -> QuoteDetail:
    result = await session.execute(
        select_own_quotes(member_id)
        .add_columns(Lead.phone)
        .outerjoin(Lead, (Lead.id == Quote.lead_id) & (Lead.owner_id == member_id))
        .where(Quote.id == quote_id)
    )
    row = result.one_or_none()
    if row is None:
        raise RecordNotFoundError(Quote, quote_id)
    return QuoteDetail(
        **dict(build_quote_summary(row)),
        schedule=PaymentSchedule.model_validate(row.Quote.schedule),
        synced_at=row.Quote.synced_at,
        photo_url=next(iter(row.Project.photos), None),
        client_phone=row.phone,
    )


def build_quote_summary(row: Row[*tuple[Any, ...]]) -> QuoteSummary:
    quote: Quote = row.Quote
    snapshot = QuoteSnapshot.model_validate(quote.snapshot)
    return QuoteSummary(
        **dict(snapshot),
        id=quote.id,
        number=quote.number,
        lead_id=quote.lead_id,
        unit_id=quote.unit_id,
        plan_id=quote.plan_id,
        pdf_url=quote.pdf_url,
        thumbnail_url=row.Project.thumbnail_url,
        unit_change=detect_unit_change(quoted_unit=snapshot.unit, live_unit=row.Unit),
        created_at=quote.created_at,
    )


def detect_unit_change(*, quoted_unit: QuotedUnit, live_unit: Unit) -> QuotedUnitChange | None:
    if not live_unit.is_listed or live_unit.status is not UnitStatus.AVAILABLE:
        return QuotedUnitChange.UNAVAILABLE
    if live_unit.price_egp != quoted_unit.price_egp:
        return QuotedUnitChange.REPRICED
    return None
