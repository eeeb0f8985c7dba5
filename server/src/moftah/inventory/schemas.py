from datetime import date, datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from moftah.catalog.schemas import DeveloperSummary, PlanSummary, PricedPlan, ProjectSummary
from moftah.core.pagination import Page, PageQuery
from moftah.core.schemas import ApiModel, DecimalNumber, Egp, Name, Percent, SearchQuery
from moftah.inventory.enums import UnitStatus, UnitType

MAX_FILTER_VALUES = 100

Area = Annotated[int, Field(ge=0, le=1_000_000)]
BedroomCount = Annotated[int, Field(ge=0, le=50)]
Year = Annotated[int, Field(ge=2000, le=2100)]


class UnitSort(StrEnum):
    PRICE_ASC = "price_asc"
    PRICE_DESC = "price_desc"
    AREA_ASC = "area_asc"
    AREA_DESC = "area_desc"
    PRICE_PER_M2_ASC = "price_per_m2_asc"
    DELIVERY_ASC = "delivery_asc"


class UnitFilters(ApiModel):
    """A unit must meet every filter. A list-valued filter matches any of its values."""

    search_query: SearchQuery | None = None
    developer: list[UUID] = Field(default=[], max_length=MAX_FILTER_VALUES)
    project: UUID | None = None
    city: list[Name] = Field(default=[], max_length=MAX_FILTER_VALUES)
    type: list[UnitType] = Field(default=[], max_length=MAX_FILTER_VALUES)
    price_min: Egp | None = None
    price_max: Egp | None = None
    down_payment_max: Egp | None = Field(
        default=None, description="Extra payments due within 3 months count as down payment."
    )
    monthly_instalment_max: Egp | None = Field(
        default=None, description="An instalment divided by the months in its period."
    )
    area_min: Area | None = None
    area_max: Area | None = None
    bedroom_count: BedroomCount | None = None
    bedroom_count_min: BedroomCount | None = None
    delivery_year: Year | None = None
    delivery_year_min: Year | None = None
    is_ready_to_move: bool = Field(
        default=False, description="Only units that are marked ready or whose delivery is past."
    )
    status: list[UnitStatus] = Field(default=[UnitStatus.AVAILABLE], max_length=MAX_FILTER_VALUES)

    @property
    def has_payment_limit(self) -> bool:
        return self.down_payment_max is not None or self.monthly_instalment_max is not None


class UnitQuery(UnitFilters, PageQuery):
    sort: UnitSort = UnitSort.PRICE_ASC


class UnitFacts(ApiModel):
    """The fields of a unit that come from its sheet."""

    id: UUID
    project_id: UUID
    code: str
    type: UnitType | None
    type_label: str | None
    bedroom_count: int | None
    floor: int | None
    floor_label: str | None
    finishing: str | None
    area_m2: DecimalNumber
    price_egp: int
    delivery_date: date | None
    delivery_label: str | None
    is_ready_to_move: bool
    status: UnitStatus


class UnitBadges(ApiModel):
    is_new: bool = Field(description="Whether a sync added the unit in the last 7 days.")
    price_drop_egp: int | None = Field(description="How far the price fell in the last 7 days.")


class MatchingPlan(ApiModel):
    """What a client pays for one unit on one plan, in the terms of the payment filters."""

    id: UUID
    name: str
    years: int
    total_egp: int
    down_payment_egp: int
    monthly_instalment_egp: int = Field(description="Rounded up to whole EGP.")
    later_extras_egp: int = Field(description="The extra payments outside downPaymentEgp.")


class UnitSummary(UnitFacts, UnitBadges):
    project_name: str
    city: str
    developer_id: UUID
    is_hot_launch: bool
    thumbnail_url: str | None
    estimated_payout_egp: int
    matching_plan: MatchingPlan | None = Field(
        default=None, description="With a payment filter, the cheapest plan that meets it."
    )


class UnitPage(Page[UnitSummary]):
    developers: list[DeveloperSummary] = Field(
        description="On the first page, the developers of all matching units; later, of the page."
    )
    total_count: int | None = Field(
        description="Set on the first page. 10001 stands for more than 10,000."
    )


class UnitCount(ApiModel):
    total_count: int = Field(description="10001 stands for more than 10,000.")


class UnitPriceHistoryEntry(ApiModel):
    previous_price_egp: int
    price_egp: int
    changed_at: datetime


class UnitDetail(UnitFacts, UnitBadges):
    is_listed: bool
    price_per_m2_egp: int
    price_history: list[UnitPriceHistoryEntry] = Field(description="The latest changes first.")
    project_name: str
    city: str
    district: str
    photos: list[str]
    thumbnail_url: str | None
    developer: DeveloperSummary
    commission_rate: Percent
    estimated_payout_egp: int
    payment_plans: list[PricedPlan]


class UnitFilterOptions(ApiModel):
    cities: list[str]
    developers: list[DeveloperSummary]


class UnitTypeAvailability(ApiModel):
    """The available units of one type in a project."""

    type: UnitType
    available_unit_count: int
    starting_price_egp: int
    area_min: DecimalNumber
    area_max: DecimalNumber


class ProjectDetail(ProjectSummary):
    description: str
    photos: list[str]
    unit_types: list[UnitTypeAvailability]
    payment_plans: list[PlanSummary]


class ProjectPhoto(ApiModel):
    id: UUID
    url: str
    thumbnail_url: str


class AdminProjectDetail(ProjectSummary):
    description: str
    launch_price_egp: int | None
    photos: list[ProjectPhoto]
    payment_plans: list[PlanSummary]


class AdminUnitQuery(PageQuery):
    search_query: SearchQuery | None = None
    project_id: UUID | None = None
    status: UnitStatus | None = None
    is_listed: bool | None = None


class AdminUnitSummary(UnitFacts):
    project_name: str
    developer_name: str
    is_listed: bool
    sheet_status: UnitStatus
    hold_status: UnitStatus | None
    updated_at: datetime
