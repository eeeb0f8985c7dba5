from moftah.core.errors import ApiError


class UnauthenticatedError(ApiError):
    status_code = 401
    code = "unauthenticated"


class InvalidCredentialsError(ApiError):
    status_code = 401
    code = "invalid_credentials"


class AccessNotActiveError(ApiError):
    """The only 403 of the API: the app signs out when it receives one."""

    status_code = 403
    code = "access_not_active"

    def __init__(self) -> None:
        super().__init__("Access not active")
