"""Offers as a member or an admin sees them."""

from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from moftah.catalog.columns import select_project_reference
from moftah.catalog.models import Project
from moftah.cobroke import records
from moftah.cobroke.matches import can_release_split
from moftah.cobroke.models import CoBrokeOffer, CoBrokeRequest, OfferRequestStatus, OfferStatus
from moftah.cobroke.schemas import (
    AdminOffer,
    AdminOfferQuery,
    OfferActions,
    OfferDetail,
    OfferFilters,
    OfferMatch,
    OfferQuery,
    OfferRequest,
    OfferScope,
    OfferSummary,
)
from moftah.core.columns import build_json_object, select_reference
from moftah.core.database import AnyRow
from moftah.core.errors import RecordNotFoundError
from moftah.core.models import JsonObject
from moftah.core.pagination import MAX_PAGE_SIZE, Page, fetch_page
from moftah.core.text import build_search_key
from moftah.deals.models import DealSplit
from moftah.deals.rules import Actor
from moftah.deals.schemas import DealLead
from moftah.deals.views import find_deal_summary
from moftah.leads.models import Lead
from moftah.members.models import Member
from moftah.members.schemas import MemberReference

IS_PENDING_REQUEST = CoBrokeRequest.status == OfferRequestStatus.PENDING
OFFER_REQUEST = build_json_object(
    OfferRequest,
    CoBrokeRequest,
    requester=select_reference(MemberReference, Member, CoBrokeRequest.requester_id),
)
SELECT_OFFERS = (
    select(
        CoBrokeOffer,
        select_reference(MemberReference, Member, CoBrokeOffer.poster_id).label("poster"),
        select_project_reference(CoBrokeOffer.project_id).label("project"),
    )
    .options(joinedload(CoBrokeOffer.split))
    .execution_options(populate_existing=True)
)
SELECT_ADMIN_OFFERS = SELECT_OFFERS.add_columns(
    select_reference(MemberReference, Member, CoBrokeOffer.taker_id).label("taker")
)
SELECT_MEMBER_OFFERS = SELECT_OFFERS.add_columns(
    select(OFFER_REQUEST)
    .where(
        CoBrokeRequest.offer_id == CoBrokeOffer.id,
        CoBrokeRequest.requester_id == bindparam("viewer_id"),
        CoBrokeRequest.status != OfferRequestStatus.WITHDRAWN,
    )
    .label("own_request"),
    select(func.count())
    .where(CoBrokeRequest.offer_id == CoBrokeOffer.id, IS_PENDING_REQUEST)
    .label("pending_request_count"),
)


async def list_offers(
    session: AsyncSession, *, viewer_id: UUID, query: OfferQuery
) -> Page[OfferSummary]:
    if query.scope is OfferScope.MINE:
        scope_condition = records.build_involvement_condition(viewer_id)
    else:
        scope_condition = records.build_board_condition()
    statement = SELECT_MEMBER_OFFERS.where(scope_condition, *build_filter_conditions(query))
    return await fetch_page(
        session,
        statement.params(viewer_id=viewer_id),
        query=query,
        sort_columns=[CoBrokeOffer.created_at, CoBrokeOffer.id],
        is_descending=True,
        build_item=lambda row: build_offer_summary(row, viewer_id=viewer_id),
    )


async def list_all_offers(session: AsyncSession, query: AdminOfferQuery) -> Page[AdminOffer]:
    statement = SELECT_ADMIN_OFFERS.where(*build_filter_conditions(query))
    if query.status is not None:
        statement = statement.where(CoBrokeOffer.status == query.status)
    if query.is_waiting:
        statement = statement.where(CoBrokeOffer.split.has(DealSplit.deal_id.is_(None)))
    return await fetch_page(
        session,
        statement,
        query=query,
        sort_columns=[CoBrokeOffer.created_at, CoBrokeOffer.id],
        is_descending=True,
        build_item=build_admin_offer,
    )


def build_filter_conditions(filters: OfferFilters) -> list[ColumnElement[bool]]:
    conditions = []
    if filters.kind is not None:
        conditions.append(CoBrokeOffer.kind == filters.kind)
    if filters.project_id is not None:
        conditions.append(CoBrokeOffer.project_id == filters.project_id)
    if search_key := build_search_key(filters.search_query or ""):
        conditions.append(
            or_(
                CoBrokeOffer.summary.icontains(filters.search_query, autoescape=True),
                CoBrokeOffer.poster.has(Member.search_key.contains(search_key)),
                CoBrokeOffer.project.has(Project.search_key.contains(search_key)),
            )
        )
    return conditions


async def get_offer_detail(
    session: AsyncSession, offer_id: UUID, *conditions: ColumnElement[bool], viewer_id: UUID
) -> OfferDetail:
    statement = SELECT_MEMBER_OFFERS.where(CoBrokeOffer.id == offer_id, *conditions)
    row = (await session.execute(statement, {"viewer_id": viewer_id})).one_or_none()
    if row is None:
        raise RecordNotFoundError(CoBrokeOffer, offer_id)
    summary = build_offer_summary(row, viewer_id=viewer_id)
    requests = await list_pending_requests(session, offer_id) if summary.is_poster else []
    return OfferDetail(
        **dict(summary),
        pending_requests=requests,
        match=await get_match(session, row.CoBrokeOffer, viewer_id=viewer_id),
    )


async def get_admin_offer(session: AsyncSession, offer_id: UUID) -> AdminOffer:
    rows = await session.execute(SELECT_ADMIN_OFFERS.where(CoBrokeOffer.id == offer_id))
    return build_admin_offer(rows.one())


def read_offer_facts(row: AnyRow) -> JsonObject:
    """Return the fields of OfferFacts from a row of SELECT_OFFERS."""
    offer: CoBrokeOffer = row.CoBrokeOffer
    return {
        "id": offer.id,
        "kind": offer.kind,
        "project": row.project,
        "summary": offer.summary,
        "split_pct": offer.split_pct,
        "poster_pct": offer.poster_pct,
        "poster": row.poster,
        "status": offer.status,
        "created_at": offer.created_at,
    }


def build_admin_offer(row: AnyRow) -> AdminOffer:
    offer: CoBrokeOffer = row.CoBrokeOffer
    return AdminOffer(
        **read_offer_facts(row),
        taker=row.taker,
        matched_at=offer.matched_at,
        match_status=offer.match_status,
        deal_id=offer.deal_id,
    )


def build_offer_summary(row: AnyRow, *, viewer_id: UUID) -> OfferSummary:
    offer: CoBrokeOffer = row.CoBrokeOffer
    own_request = OfferRequest.model_validate(row.own_request) if row.own_request else None
    is_poster = offer.poster_id == viewer_id
    is_open = offer.status is OfferStatus.OPEN
    return OfferSummary(
        **read_offer_facts(row),
        is_poster=is_poster,
        is_client_side=offer.is_client_side(viewer_id),
        own_pct=offer.get_share_pct(viewer_id),
        own_request=own_request,
        pending_request_count=row.pending_request_count if is_poster else 0,
        match_status=offer.match_status if offer.find_counterpart_id(viewer_id) else None,
        actions=OfferActions(
            can_pick_up=is_open and not is_poster and own_request is None,
            can_withdraw=bool(own_request and own_request.status is OfferRequestStatus.PENDING),
            can_close=is_open and is_poster,
            can_release=can_release_split(offer, Actor(viewer_id)),
        ),
    )


async def list_pending_requests(session: AsyncSession, offer_id: UUID) -> list[OfferRequest]:
    requests = await session.scalars(
        select(OFFER_REQUEST)
        .where(CoBrokeRequest.offer_id == offer_id, IS_PENDING_REQUEST)
        .order_by(CoBrokeRequest.created_at, CoBrokeRequest.id)
        .limit(MAX_PAGE_SIZE)
    )
    return [OfferRequest.model_validate(request) for request in requests]


async def get_match(
    session: AsyncSession, offer: CoBrokeOffer, *, viewer_id: UUID
) -> OfferMatch | None:
    counterpart_id = offer.find_counterpart_id(viewer_id)
    if counterpart_id is None:
        return None
    counterpart = await session.get_one(Member, counterpart_id)
    lead = deal = None
    if offer.split is not None:
        lead = await session.scalar(
            select(Lead).filter_by(id=offer.split.lead_id, owner_id=viewer_id)
        )
    if offer.deal_id is not None:
        deal = await find_deal_summary(session, offer.deal_id, viewer_id=viewer_id)
    return OfferMatch(
        counterpart=MemberReference.model_validate(counterpart),
        counterpart_phone=counterpart.phone,
        lead=DealLead.model_validate(lead) if lead else None,
        deal=deal,
    )
