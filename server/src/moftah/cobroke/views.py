"""Offers as a member or an admin sees them."""

from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, and_, bindparam, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased, joinedload

from moftah.catalog.models import Project
from moftah.cobroke import records
from moftah.cobroke.matches import can_release_split
from moftah.cobroke.models import CoBrokeOffer, CoBrokeRequest, OfferRequestStatus, OfferStatus
from moftah.cobroke.schemas import (
    AdminOffer,
    AdminOfferQuery,
    OfferActions,
    OfferDetail,
    OfferFacts,
    OfferFilters,
    OfferMatch,
    OfferQuery,
    OfferRequest,
    OfferScope,
    OfferSummary,
)
from moftah.core.database import AnySelect
from moftah.core.errors import RecordNotFoundError
from moftah.core.pagination import MAX_PAGE_SIZE, Page, fetch_page
from moftah.core.text import build_search_key
from moftah.deals.models import Deal, DealSplit
from moftah.deals.records import build_participant_condition, select_deals
from moftah.deals.rules import Actor
from moftah.deals.schemas import DealLead
from moftah.deals.views import build_deal_summary
from moftah.leads.models import Lead
from moftah.members.models import Member
from moftah.members.schemas import MemberReference


async def list_offers(
    session: AsyncSession, *, viewer_id: UUID, query: OfferQuery
) -> Page[OfferSummary]:
    if query.scope is OfferScope.MINE:
        scope_condition = records.build_involvement_condition(viewer_id)
    else:
        scope_condition = records.build_board_condition()
    return await fetch_page(
        session,
        select_offer_rows(viewer_id).where(scope_condition, *build_filter_conditions(query)),
        query=query,
        sort_columns=[CoBrokeOffer.created_at, CoBrokeOffer.id],
        is_descending=True,
        build_item=lambda row: build_offer_summary(row, viewer_id=viewer_id),
    )


async def list_all_offers(session: AsyncSession, query: AdminOfferQuery) -> Page[AdminOffer]:
    statement = records.select_offers(*build_filter_conditions(query))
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
        build_item=lambda row: AdminOffer.model_validate(row.CoBrokeOffer),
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
    statement = select_offer_rows(viewer_id).where(CoBrokeOffer.id == offer_id, *conditions)
    row = (await session.execute(statement)).one_or_none()
    if row is None:
        raise RecordNotFoundError(CoBrokeOffer, offer_id)
    summary = build_offer_summary(row, viewer_id=viewer_id)
    requests = await list_pending_requests(session, offer_id) if summary.is_poster else []
    return OfferDetail(
        **dict(summary),
        pending_requests=requests,
        match=await get_match(session, row.CoBrokeOffer, viewer_id=viewer_id),
    )


def select_offer_rows(viewer_id: UUID) -> AnySelect:
    """Select each offer with viewer_id's request and the number of pending requests."""
    return build_offer_rows_statement().params(viewer_id=viewer_id)


@cache
def build_offer_rows_statement() -> AnySelect:
    own_request = aliased(CoBrokeRequest, name="own_request")
    pending_request_count = select(func.count(CoBrokeRequest.id)).where(
        CoBrokeRequest.offer_id == CoBrokeOffer.id,
        CoBrokeRequest.status == OfferRequestStatus.PENDING,
    )
    is_own_request = and_(
        own_request.offer_id == CoBrokeOffer.id,
        own_request.requester_id == bindparam("viewer_id"),
        own_request.status != OfferRequestStatus.WITHDRAWN,
    )
    return (
        records.select_offers()
        .outerjoin(own_request, is_own_request)
        .add_columns(own_request, pending_request_count.label("pending_request_count"))
        .options(joinedload(own_request.requester))
    )


def build_offer_summary(row: Row[*tuple[Any, ...]], *, viewer_id: UUID) -> OfferSummary:
    offer: CoBrokeOffer = row.CoBrokeOffer
    own_request = OfferRequest.model_validate(row.own_request) if row.own_request else None
    is_poster = offer.poster_id == viewer_id
    is_open = offer.status is OfferStatus.OPEN
    return OfferSummary(
        **dict(OfferFacts.model_validate(offer)),
        is_poster=is_poster,
        is_client_side=offer.is_client_side(viewer_id),
        own_pct=offer.get_share_pct(viewer_id),
        own_request=own_request,
        pending_request_count=row.pending_request_count if is_poster else 0,
        match_status=offer.match_status if offer.find_counterpart(viewer_id) else None,
        actions=OfferActions(
            can_pick_up=is_open and not is_poster and own_request is None,
            can_withdraw=bool(own_request and own_request.status is OfferRequestStatus.PENDING),
            can_close=is_open and is_poster,
            can_release=can_release_split(offer, Actor(viewer_id)),
        ),
    )


async def list_pending_requests(session: AsyncSession, offer_id: UUID) -> list[OfferRequest]:
    requests = await session.scalars(
        select(CoBrokeRequest)
        .options(joinedload(CoBrokeRequest.requester))
        .filter_by(offer_id=offer_id, status=OfferRequestStatus.PENDING)
        .order_by(CoBrokeRequest.created_at, CoBrokeRequest.id)
        .limit(MAX_PAGE_SIZE)
    )
    return [OfferRequest.model_validate(request) for request in requests]


async def get_match(
    session: AsyncSession, offer: CoBrokeOffer, *, viewer_id: UUID
) -> OfferMatch | None:
    counterpart = offer.find_counterpart(viewer_id)
    if counterpart is None:
        return None
    lead = deal = None
    if offer.split is not None:
        lead = await session.scalar(
            select(Lead).filter_by(id=offer.split.lead_id, owner_id=viewer_id)
        )
    if offer.deal_id is not None:
        deal = await session.scalar(
            select_deals(Deal.id == offer.deal_id, build_participant_condition(viewer_id))
        )
    return OfferMatch(
        counterpart=MemberReference.model_validate(counterpart),
        counterpart_phone=counterpart.phone,
        lead=DealLead.model_validate(lead) if lead else None,
        deal=build_deal_summary(deal, viewer_id=viewer_id) if deal else None,
    )
