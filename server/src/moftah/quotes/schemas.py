from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from moftah.catalog.schemas import PaymentSchedule, PricedPlan
from moftah.core.pagination import PageQuery
from moftah.core.schemas import ApiModel, SearchQuery
from moftah.inventory.schemas import UnitFacts


class QuoteCreate(ApiModel):
    lead_id: UUID
    unit_id: UUID
    plan_id: UUID


class QuotePdfUpdate(ApiModel):
    media_id: UUID = Field(description="The id of an upload with purpose=quote_pdf.")


class QuoteQuery(PageQuery):
    search_query: SearchQuery | None = None


class QuotedUnit(UnitFacts):
    project_name: str
    developer_name: str
    city: str


class QuoteSnapshot(ApiModel):
    """The values at the time of the quote. It contains no commission."""

    client_name: str
    unit: QuotedUnit
    plan: PricedPlan


class QuotedUnitChange(StrEnum):
    REPRICED = "repriced"
    UNAVAILABLE = "unavailable"


class QuoteSummary(QuoteSnapshot):
    id: UUID
    number: int
    lead_id: UUID
    unit_id: UUID
    plan_id: UUID | None
    pdf_url: str | None
    thumbnail_url: str | None
    unit_change: QuotedUnitChange | None = Field(
        description="How the live unit differs from the snapshot, if it does."
    )
    created_at: datetime


class QuoteDetail(QuoteSummary):
    schedule: PaymentSchedule
    synced_at: datetime | None
    photo_url: str | None
    client_phone: str | None = Field(description="Null once the lead belongs to another member.")
