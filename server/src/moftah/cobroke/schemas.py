from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from moftah.catalog.schemas import ProjectReference
from moftah.cobroke.models import MatchStatus, OfferKind, OfferRequestStatus, OfferStatus
from moftah.core.pagination import PageQuery
from moftah.core.schemas import ApiModel, LongText, Percent, SearchQuery
from moftah.deals.schemas import DealLead, DealSummary, PartnerPercent
from moftah.members.schemas import MemberReference


class OfferScope(StrEnum):
    """`mine` covers the offers, in any status, that the member posted or requested."""

    OPEN = "open"
    MINE = "mine"


class OfferCreate(ApiModel):
    kind: OfferKind
    project_id: UUID | None = None
    summary: LongText
    split_pct: PartnerPercent = Field(description="The taker's share of the payout.")


class OfferRequestCreate(ApiModel):
    message: LongText | None = None
    lead_id: UUID | None = Field(default=None, description="Required on a have_unit offer.")


class OfferAcceptance(ApiModel):
    lead_id: UUID | None = Field(default=None, description="Required on a have_client offer.")


class OfferFilters(PageQuery):
    kind: OfferKind | None = None
    project_id: UUID | None = None
    search_query: SearchQuery | None = Field(
        default=None, description="Part of the poster's name, the project's name or the summary."
    )


class OfferQuery(OfferFilters):
    scope: OfferScope = OfferScope.OPEN


class AdminOfferQuery(OfferFilters):
    status: OfferStatus | None = None
    is_waiting: bool = Field(default=False, description="Only matches that wait for a deal.")


class OfferFacts(ApiModel):
    id: UUID
    kind: OfferKind
    project: ProjectReference | None
    summary: str
    split_pct: Percent
    poster_pct: Percent
    poster: MemberReference
    status: OfferStatus
    created_at: datetime


class OfferRequest(ApiModel):
    id: UUID
    requester: MemberReference
    message: str | None
    status: OfferRequestStatus
    created_at: datetime


class OfferActions(ApiModel):
    can_pick_up: bool
    can_withdraw: bool
    can_close: bool
    can_release: bool


class OfferSummary(OfferFacts):
    is_poster: bool
    is_client_side: bool = Field(
        description="Whether the viewer's side names the lead and owns the deal."
    )
    own_pct: Percent
    own_request: OfferRequest | None
    pending_request_count: int = Field(description="Zero unless the viewer is the poster.")
    match_status: MatchStatus | None = Field(description="Null unless the viewer is a party.")
    actions: OfferActions


class OfferMatch(ApiModel):
    counterpart: MemberReference
    counterpart_phone: str
    lead: DealLead | None = Field(description="Null unless the viewer owns the lead.")
    deal: DealSummary | None


class OfferDetail(OfferSummary):
    pending_requests: list[OfferRequest] = Field(description="The oldest 100, for the poster.")
    match: OfferMatch | None


class AdminOffer(OfferFacts):
    taker: MemberReference | None
    matched_at: datetime | None
    match_status: MatchStatus | None
    deal_id: UUID | None
