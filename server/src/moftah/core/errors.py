"""Failures that the API reports as {code, detail}.

A domain declares one subclass per business failure. Clients translate `code`; `detail` is for
programmers.
"""

from typing import ClassVar
from uuid import UUID

from moftah.core.schemas import ApiModel


class FieldError(ApiModel):
    field: str
    code: str
    detail: str


class ErrorResponse(ApiModel):
    model_config = ApiModel.model_config | {"json_schema_serialization_defaults_required": False}

    code: str
    detail: str
    field_errors: list[FieldError] | None = None


class ApiError(Exception):
    status_code: ClassVar[int]
    code: ClassVar[str]

    def build_response(self) -> ErrorResponse:
        return ErrorResponse(code=self.code, detail=str(self))


class NotFoundError(ApiError):
    """The record does not exist, or it belongs to another member."""

    status_code = 404
    code = "not_found"


class RecordNotFoundError(NotFoundError):
    def __init__(self, model: type, record_id: UUID) -> None:
        super().__init__(f"{model.__name__} with id={record_id} does not exist")


class ConflictError(ApiError):
    status_code = 409
    code = "conflict"


class PayloadTooLargeError(ApiError):
    status_code = 413
    code = "payload_too_large"


class InvalidInputError(ApiError):
    """The value of the camelCase request field `field` is not acceptable."""

    status_code = 422
    code = "invalid_input"

    def __init__(self, detail: str, *, field: str) -> None:
        super().__init__(detail)
        self.field = field

    def build_response(self) -> ErrorResponse:
        field_error = FieldError(field=self.field, code=self.code, detail=str(self))
        return ErrorResponse(code=self.code, detail=str(self), field_errors=[field_error])
