from moftah.core.errors import ConflictError, InvalidInputError


class SlotFullError(ConflictError):
    code = "slot_full"


class SlotStartedError(ConflictError):
    code = "slot_started"


class SlotCancelledError(ConflictError):
    code = "slot_cancelled"


class SlotExistsError(ConflictError):
    code = "slot_exists"


class SlotInPastError(InvalidInputError):
    code = "slot_in_past"


class NonexistentLocalTimeError(InvalidInputError):
    code = "nonexistent_local_time"


class CapacityBelowBookedError(InvalidInputError):
    code = "capacity_below_booked"


class VisitAlreadyBookedError(ConflictError):
    code = "visit_already_booked"


class VisitNotBookedError(ConflictError):
    code = "visit_not_booked"


class VisitNotStartedError(ConflictError):
    code = "visit_not_started"


class CancellationDeadlinePassedError(ConflictError):
    code = "cancellation_deadline_passed"
