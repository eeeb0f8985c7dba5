"""Conversion of exceptions to {code, detail} responses."""

from collections.abc import Mapping
from http import HTTPStatus

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from psycopg.errors import ProgramLimitExceeded
from sqlalchemy.exc import DataError, DBAPIError
from starlette.exceptions import HTTPException
from starlette.requests import ClientDisconnect

from moftah.core.database import TRANSIENT_DATABASE_ERRORS
from moftah.core.errors import ApiError, ErrorResponse, FieldError, InvalidInputError

logger = structlog.get_logger()


def render_error(
    status_code: int, body: ErrorResponse, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    return JSONResponse(body.model_dump(by_alias=True, exclude_none=True), status_code, headers)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return render_error(error.status_code, error.build_response())

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        field_errors = [
            FieldError(
                field=".".join(str(part) for part in issue["loc"][1:]),
                code=issue["type"],
                detail=issue["msg"],
            )
            for issue in error.errors()
        ]
        detail = "; ".join(f"{item.field}: {item.detail}" for item in field_errors)
        body = ErrorResponse(code=InvalidInputError.code, detail=detail, field_errors=field_errors)
        return render_error(InvalidInputError.status_code, body)

    @app.exception_handler(DataError)
    async def handle_unstorable_value(_: Request, error: DBAPIError) -> JSONResponse:
        """Report a value that PostgreSQL cannot represent, such as text with a NUL byte."""
        detail = str(error.orig).partition("\n")[0]
        body = ErrorResponse(code=InvalidInputError.code, detail=detail, field_errors=[])
        return render_error(InvalidInputError.status_code, body)

    async def handle_database_failure(request: Request, error: Exception) -> JSONResponse:
        # psycopg classes a value that is too long for an index as an operational error.
        if isinstance(error, DBAPIError) and isinstance(error.orig, ProgramLimitExceeded):
            return await handle_unstorable_value(request, error)
        logger.error("database_unavailable", error=str(error).partition("\n")[0])
        body = ErrorResponse(code="service_unavailable", detail="the database is unavailable")
        return render_error(HTTPStatus.SERVICE_UNAVAILABLE, body)

    for error_class in TRANSIENT_DATABASE_ERRORS:
        app.add_exception_handler(error_class, handle_database_failure)

    @app.exception_handler(ClientDisconnect)
    async def handle_incomplete_body(_: Request, __: ClientDisconnect) -> JSONResponse:
        body = ErrorResponse(code="bad_request", detail="the request body is incomplete")
        return render_error(HTTPStatus.BAD_REQUEST, body)

    @app.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
        # FastAPI wraps any exception raised while it reads the request body in a 400.
        if isinstance(error.__cause__, ApiError):
            return await handle_api_error(request, error.__cause__)
        body = ErrorResponse(code=HTTPStatus(error.status_code).name.lower(), detail=error.detail)
        return render_error(error.status_code, body, error.headers)

    @app.exception_handler(Exception)
    async def handle_unexpected_error(request: Request, _: Exception) -> JSONResponse:
        """Starlette raises the exception again afterwards, and uvicorn logs its traceback."""
        logger.error("request_crashed", method=request.method, path=request.scope["path"])
        body = ErrorResponse(code="internal_server_error", detail="the server's log has the cause")
        return render_error(HTTPStatus.INTERNAL_SERVER_ERROR, body)
