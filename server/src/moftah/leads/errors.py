from moftah.core.errors import ConflictError, InvalidInputError


class LeadPhoneLockedError(ConflictError):
    code = "lead_phone_locked"


class LeadStatusLockedError(ConflictError):
    code = "lead_status_locked"


class LeadNotFromNetworkError(ConflictError):
    code = "lead_not_from_network"


class LeadHasActiveRecordsError(ConflictError):
    code = "lead_has_active_records"


class LeadOwnerChangedError(ConflictError):
    code = "lead_owner_changed"


class InvalidAssigneeError(InvalidInputError):
    code = "invalid_assignee"
