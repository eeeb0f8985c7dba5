from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from moftah.catalog.models import PaymentFrequency
from moftah.core.pagination import PageQuery
from moftah.core.schemas import ApiModel, Name, Percent, SearchQuery

MAX_PLAN_YEARS = 20


class DeveloperSummary(ApiModel):
    id: UUID
    name: str
    last_synced_at: datetime | None


class ProjectQuery(PageQuery):
    """Projects are sorted by name, or newest launch first if isHotLaunch is true."""

    search_query: SearchQuery | None = None
    developer_id: UUID | None = None
    city: Name | None = None
    is_hot_launch: bool | None = None


class ProjectReference(ApiModel):
    """A project as other records show it."""

    id: UUID
    name: str
    city: str
    thumbnail_url: str | None


class ProjectSummary(ProjectReference):
    district: str
    developer: DeveloperSummary
    commission_rate: Percent
    is_hot_launch: bool
    launched_at: datetime | None
    starting_price_egp: int | None = Field(
        description="The lowest price of an available unit, or else the launch price."
    )
    available_unit_count: int


class ExtraPayment(ApiModel):
    """pct percent of the price, due after_months after signing, or on delivery if that is null."""

    pct: Percent
    after_months: int | None = Field(ge=1, le=MAX_PLAN_YEARS * 12)


class PlanTerms(ApiModel):
    down_payment_pct: Percent
    years: int = Field(ge=0, le=MAX_PLAN_YEARS)
    frequency: PaymentFrequency
    discount_pct: Percent = Decimal(0)
    maintenance_pct: Percent = Decimal(0)
    extra_payments: list[ExtraPayment] = Field(default=[], max_length=20)


class PaymentKind(StrEnum):
    DOWN_PAYMENT = "down_payment"
    EXTRA = "extra"
    ON_DELIVERY = "on_delivery"
    INSTALMENT = "instalment"


class Payment(ApiModel):
    kind: PaymentKind
    due_date: date | None
    amount_egp: int


class PlanAmounts(ApiModel):
    """The amounts of a plan for one price. maintenanceEgp is due on top of totalEgp."""

    total_egp: int
    discount_egp: int
    down_payment_egp: int
    instalment_egp: int
    instalment_count: int
    maintenance_egp: int


class PaymentSchedule(PlanAmounts):
    payments: list[Payment]


class PlanSummary(PlanTerms):
    id: UUID
    name: str


class PricedPlan(PlanSummary, PlanAmounts):
    """A plan with its amounts for one unit."""
