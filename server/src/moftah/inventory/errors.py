from moftah.core.errors import ConflictError


class UnitNotListedError(ConflictError):
    code = "unit_not_listed"


class UnitNotAvailableError(ConflictError):
    code = "unit_not_available"
