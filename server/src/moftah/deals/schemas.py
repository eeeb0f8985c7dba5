from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field, PlainSerializer, WithJsonSchema

from moftah.catalog.schemas import ProjectReference
from moftah.core.pagination import PageQuery
from moftah.core.schemas import ApiModel, DecimalNumber, LongText, Percent, PositiveEgp
from moftah.deals.models import DealStage, PayoutStatus
from moftah.members.schemas import MemberReference

PartnerPercent = Annotated[
    Decimal,
    Field(gt=0, lt=100, decimal_places=2),
    PlainSerializer(float, when_used="json"),
    WithJsonSchema({"type": "number", "exclusiveMinimum": 0, "exclusiveMaximum": 100}),
]


class UnitConflict(StrEnum):
    """Why a deal cannot simply reserve its unit. Only `held` is final."""

    HELD = "held"
    SHEET_CHANGED = "sheet_changed"


class DealCreate(ApiModel):
    lead_id: UUID
    unit_id: UUID
    sale_price_egp: PositiveEgp | None = None


class StageUpdate(ApiModel):
    stage: DealStage
    reason: LongText | None = Field(default=None, description="Stored if stage is cancelled.")
    is_sheet_change_confirmed: bool = Field(
        default=False, description="Reserves a unit that its sheet no longer offers."
    )


class SalePriceUpdate(ApiModel):
    sale_price_egp: PositiveEgp


class ShareUpdate(ApiModel):
    share_pct: PartnerPercent


class DealQuery(PageQuery):
    stage: DealStage | None = None
    is_active: bool = Field(default=False, description="Omits closed and cancelled deals.")


class PayoutQuery(PageQuery):
    status: PayoutStatus | None = None


class StageChange(ApiModel):
    stage: DealStage
    changed_at: datetime
    is_by_admin: bool = False


class SalePriceChange(ApiModel):
    previous_price_egp: int
    price_egp: int
    changed_at: datetime


class DealUnit(ApiModel):
    id: UUID
    code: str
    area_m2: DecimalNumber
    project: ProjectReference


class DealLead(ApiModel):
    id: UUID
    name: str


class MemberShare(ApiModel):
    member: MemberReference
    is_owner: bool
    is_from_board: bool
    share_pct: Percent
    amount_egp: int


class PayoutCalculation(ApiModel):
    sale_price_egp: int
    commission_rate: Percent
    payout_egp: int
    splits: list[MemberShare] = Field(description="Owner first; the amounts sum to payoutEgp.")


class DealFacts(ApiModel):
    """The stored fields of a deal that its owner, its partners and admins all see."""

    id: UUID
    number: int
    unit: DealUnit
    lead: DealLead
    owner: MemberReference
    stage: DealStage
    stage_changed_at: datetime
    payout_status: PayoutStatus | None
    reserved_at: datetime | None
    invoiced_at: datetime | None
    paid_at: datetime | None
    payment_reference: str | None
    created_at: datetime


class DealHistory(ApiModel):
    stage_history: list[StageChange]
    price_history: list[SalePriceChange]
    cancellation_reason: str | None


class DealActions(ApiModel):
    """What the viewer may do now. The defaults are a partner's read-only view."""

    next_stage: DealStage | None = None
    unit_conflict: UnitConflict | None = None
    can_cancel: bool = False
    can_edit_price: bool = False
    can_mark_invoiced: bool = False
    can_edit_shares: bool = False
    removable_partner_ids: list[UUID] = Field(
        default=[], description="The partners whose share the viewer may also lower or remove."
    )


class DealSummary(DealFacts, PayoutCalculation):
    own_share_egp: int
    is_owner: bool


class DealDetail(DealSummary, DealHistory):
    client_phone: str | None = Field(
        description="Null for a partner, and once the lead belongs to another member."
    )
    actions: DealActions


class DealCounts(ApiModel):
    active: int
    eoi: int = 0
    reservation: int = 0
    contract: int = 0
    closed: int = 0
    cancelled: int = 0


class MonthlyEarnings(ApiModel):
    month: date = Field(description="The first day of a month in Cairo.")
    paid_egp: int


class Earnings(ApiModel):
    expected_egp: int
    invoiced_egp: int
    paid_egp: int
    paid_by_month: list[MonthlyEarnings]
