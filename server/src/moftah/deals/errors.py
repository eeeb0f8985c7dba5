from uuid import UUID

from moftah.core.errors import ConflictError, InvalidInputError


class DealAlreadyActiveError(ConflictError):
    code = "deal_already_active"

    def __init__(self, deal_id: UUID) -> None:
        super().__init__(f"deal_id={deal_id} is active for the same lead and unit")


class DealNotOpenError(ConflictError):
    code = "deal_not_open"


class StageOrderError(ConflictError):
    code = "stage_out_of_order"


class UnitHeldError(ConflictError):
    code = "unit_held"


class SheetChangeUnconfirmedError(ConflictError):
    code = "sheet_change_unconfirmed"


class DealPaidError(ConflictError):
    code = "deal_already_paid"


class SalePriceLockedError(ConflictError):
    code = "sale_price_locked"


class SharesLockedError(ConflictError):
    code = "shares_locked"


class SharesFullError(ConflictError):
    code = "shares_full"


class PartnerLimitError(ConflictError):
    code = "partner_limit_reached"


class ShareProtectedError(ConflictError):
    code = "share_protected"


class PartnerHasShareError(ConflictError):
    code = "partner_has_share"


class PayoutStatusChangedError(ConflictError):
    code = "payout_status_changed"


class PayoutAmountChangedError(ConflictError):
    code = "payout_amount_changed"


class InvalidPartnerError(InvalidInputError):
    code = "invalid_partner"


class FuturePaymentDateError(InvalidInputError):
    code = "payment_date_in_future"
