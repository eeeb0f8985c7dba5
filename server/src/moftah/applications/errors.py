from moftah.core.errors import ConflictError


class ApplicationPendingError(ConflictError):
    code = "application_pending"


class ApplicationAlreadyReviewedError(ConflictError):
    code = "application_already_reviewed"
