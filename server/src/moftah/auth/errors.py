from moftah.core.errors import ApiError, InvalidInputError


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


class RateLimitedError(ApiError):
    status_code = 429
    code = "rate_limited"


class InvalidCodeError(InvalidInputError):
    code = "invalid_code"

    def __init__(self) -> None:
        super().__init__("code is incorrect, expired or already used", field="code")


class IncorrectPasswordError(InvalidInputError):
    """Not a 401, which would sign the caller out."""

    code = "incorrect_password"

    def __init__(self) -> None:
        super().__init__("currentPassword is incorrect", field="currentPassword")
