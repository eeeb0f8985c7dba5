from moftah.core.errors import ConflictError


class CilConflictError(ConflictError):
    """Another member holds the active CIL. The detail must not identify that member."""

    code = "cil_conflict"


class CilAlreadyRegisteredError(ConflictError):
    code = "cil_already_registered"


class CilNotActiveError(ConflictError):
    code = "cil_not_active"


class CilAlreadyDecidedError(ConflictError):
    code = "cil_already_decided"
