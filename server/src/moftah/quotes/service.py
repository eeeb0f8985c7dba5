from hashlib import sha256
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import BigInteger, case, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from moftah.catalog.columns import THUMBNAIL_URL
from moftah.catalog.models import PaymentPlan, Project
from moftah.catalog.schemas import PlanSummary, PricedPlan
from moftah.core.database import AnyRow
from moftah.core.errors import RecordNotFoundError
from moftah.core.pagination import Page, fetch_page
from moftah.core.records import get_record
from moftah.core.text import build_search_key
from moftah.inventory.models import Unit
from moftah.inventory.projects import IS_AVAILABLE
from moftah.inventory.schemas import UnitFacts
from moftah.inventory.service import calculate_unit_schedule, get_unit, require_available_unit
from moftah.leads.models import Lead
from moftah.leads.service import get_own_lead
from moftah.media.models import MediaPurpose
from moftah.media.service import require_upload
from moftah.media.urls import build_media_url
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

QUOTED_PRICE = Quote.snapshot["unit"]["price_egp"].as_string().cast(BigInteger)
UNIT_CHANGE = case(
    (~IS_AVAILABLE, QuotedUnitChange.UNAVAILABLE.value),
    (Unit.price_egp != QUOTED_PRICE, QuotedUnitChange.REPRICED.value),
)
SELECT_QUOTES = (
    select(
        Quote.id,
        Quote.number,
        Quote.lead_id,
        Quote.unit_id,
        Quote.plan_id,
        Quote.pdf_id,
        Quote.snapshot,
        Quote.created_at,
        THUMBNAIL_URL.label("thumbnail_url"),
        UNIT_CHANGE.label("unit_change"),
    )
    .join(Unit, Unit.id == Quote.unit_id)
    .join(Unit.project)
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


async def list_own_quotes(
    session: AsyncSession, *, member_id: UUID, query: QuoteQuery
) -> Page[QuoteSummary]:
    statement = SELECT_QUOTES.where(Quote.member_id == member_id)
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
        SELECT_QUOTES.add_columns(
            Quote.schedule,
            Quote.synced_at,
            Project.photo_ids[1].label("cover_photo_id"),
            Lead.phone,
        )
        .outerjoin(Lead, (Lead.id == Quote.lead_id) & (Lead.owner_id == member_id))
        .where(Quote.id == quote_id, Quote.member_id == member_id)
    )
    row = result.one_or_none()
    if row is None:
        raise RecordNotFoundError(Quote, quote_id)
    return QuoteDetail(
        **dict(build_quote_summary(row)),
        schedule=row.schedule,
        synced_at=row.synced_at,
        photo_url=build_media_url(row.cover_photo_id) if row.cover_photo_id else None,
        client_phone=row.phone,
    )


def build_quote_summary(row: AnyRow) -> QuoteSummary:
    return QuoteSummary(
        **row._asdict(),
        **row.snapshot,
        pdf_url=build_media_url(row.pdf_id) if row.pdf_id else None,
    )
