from datetime import datetime
from uuid import UUID

from moftah.catalog.schemas import ProjectReference
from moftah.core.schemas import ApiModel, DecimalNumber, Percent, PositiveEgp
from moftah.deals.models import DealStage, PayoutStatus


class DealCreate(ApiModel):
    lead_id: UUID
    unit_id: UUID
    sale_price_egp: PositiveEgp | None = None


class StageChange(ApiModel):
    stage: DealStage
    changed_at: datetime


class DealUnit(ApiModel):
    id: UUID
    code: str
    area_m2: DecimalNumber
    project: ProjectReference


class DealLead(ApiModel):
    id: UUID
    name: str


class DealDetail(ApiModel):
    id: UUID
    number: int
    unit: DealUnit
    lead: DealLead
    sale_price_egp: int
    commission_rate: Percent
    payout_egp: int
    stage: DealStage
    stage_history: list[StageChange]
    payout_status: PayoutStatus | None


class EarningsTotals(ApiModel):
    expected_egp: int
    invoiced_egp: int
    paid_egp: int
