from datetime import date
from uuid import UUID

from pydantic import Field

from moftah.core.schemas import ApiModel, Egp, LongText, Name, SearchQuery
from moftah.deals.schemas import (
    DealCreate,
    DealFacts,
    DealHistory,
    DealQuery,
    PayoutCalculation,
    PayoutQuery,
)

MIN_PAYMENT_DATE = date(2000, 1, 1)


class AdminDealFilters(ApiModel):
    search_query: SearchQuery | None = Field(
        default=None, description="A deal number, or part of an owner, client, project or unit."
    )
    member_id: UUID | None = Field(default=None, description="An owner or a partner.")


class AdminDealQuery(AdminDealFilters, DealQuery):
    pass


class AdminPayoutQuery(AdminDealFilters, PayoutQuery):
    pass


class AdminDealCreate(DealCreate):
    member_id: UUID


class DealCancellation(ApiModel):
    reason: LongText


class PayoutPayment(ApiModel):
    payout_egp: Egp = Field(description="The amount on the admin's screen.")
    paid_on: date = Field(ge=MIN_PAYMENT_DATE)
    reference: Name


class AdminDealActions(ApiModel):
    can_cancel: bool
    can_edit_shares: bool
    can_mark_invoiced: bool
    can_revert_invoice: bool
    can_mark_paid: bool


class AdminDeal(DealFacts, PayoutCalculation, DealHistory):
    list_price_egp: int
    actions: AdminDealActions
