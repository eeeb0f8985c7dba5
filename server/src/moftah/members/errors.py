from moftah.core.errors import ConflictError


class EmailInUseError(ConflictError):
    code = "email_in_use"
