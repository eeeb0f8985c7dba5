from moftah.core.errors import ConflictError, InvalidInputError


class OwnOfferError(ConflictError):
    code = "own_offer"


class OfferNotOpenError(ConflictError):
    code = "offer_not_open"


class RequestDeclinedError(ConflictError):
    code = "offer_request_declined"


class RequestNotPendingError(ConflictError):
    code = "offer_request_not_pending"


class RequestOutdatedError(ConflictError):
    """The requester is no longer active, or no longer owns the lead named in the request."""

    code = "offer_request_outdated"


class SplitNotReleasableError(ConflictError):
    code = "split_not_releasable"


class LeadRequiredError(InvalidInputError):
    code = "offer_lead_required"
