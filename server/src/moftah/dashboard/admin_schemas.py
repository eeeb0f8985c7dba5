from datetime import date, datetime

from pydantic import Field

from moftah.core.schemas import ApiModel
from moftah.deals.models import DealStage


class QueueSummary(ApiModel):
    item_count: int
    oldest_item_at: datetime | None


class AdminQueues(ApiModel):
    applications: QueueSummary
    overdue_applications: QueueSummary
    cils: QueueSummary
    payouts: QueueSummary = Field(description="Invoiced and not yet paid.")
    deletion_requests: QueueSummary
    sheet_reviews: QueueSummary
    sheets: QueueSummary = Field(description="Sources that are failing, stale or need a decision.")


class StageTotals(ApiModel):
    stage: DealStage
    deal_count: int = 0
    sales_egp: int = 0
    payout_egp: int = 0


class MonthlyPayouts(ApiModel):
    """A payout counts once: under its current status, in the Cairo month that it reached it."""

    month: date = Field(description="The first day of the month.")
    expected_egp: int = 0
    invoiced_egp: int = 0
    paid_egp: int = 0
    total_egp: int = 0


class NetworkTotals(ApiModel):
    pipeline: list[StageTotals]
    monthly_payouts: list[MonthlyPayouts]
