from uuid import UUID

from fastapi import APIRouter, Request
from fastapi.datastructures import FormData
from fastapi.exceptions import RequestValidationError
from fastapi.responses import FileResponse
from pydantic import ValidationError
from sqlalchemy import ColumnElement

from moftah.auth import rate_limits
from moftah.auth.dependencies import (
    AppSessionFactory,
    BearerCredentials,
    ClientAddress,
    require_member,
)
from moftah.auth.errors import UnauthenticatedError
from moftah.core.dependencies import AppSettings, DatabaseSession
from moftah.core.records import get_record
from moftah.media import service
from moftah.media.models import PUBLIC_PURPOSES, MediaFile, MediaPurpose
from moftah.media.responses import build_file_response
from moftah.media.schemas import MediaUpload, UploadedMedia
from moftah.media.urls import build_media_url

IS_PUBLIC = MediaFile.purpose.in_(PUBLIC_PURPOSES)
# FastAPI reads a declared form before it runs any check, so create_media parses the form itself.
UPLOAD_REQUEST_BODY = {
    "required": True,
    "content": {"multipart/form-data": {"schema": MediaUpload.model_json_schema()}},
}

router = APIRouter(tags=["media"])


def validate_upload(form: FormData) -> MediaUpload:
    try:
        return MediaUpload.model_validate(dict(form))
    except ValidationError as error:
        issues = [{**issue, "loc": ("body", *issue["loc"])} for issue in error.errors()]
        raise RequestValidationError(issues) from error


@router.post("/media", status_code=201, openapi_extra={"requestBody": UPLOAD_REQUEST_BODY})
async def create_media(
    request: Request,
    bearer: BearerCredentials,
    client_address: ClientAddress,
    session: DatabaseSession,
    session_factory: AppSessionFactory,
    settings: AppSettings,
) -> UploadedMedia:
    """Store a file of at most 10 MB. A signed-out caller can store only an application document."""
    account_id = None
    # A separate transaction, so that a slow upload holds no database connection.
    async with session_factory.begin() as access_session:
        if bearer:
            account_id = (await require_member(bearer, access_session, settings)).account_id
        else:
            limits = rate_limits.build_signed_out_limits("upload", client_address)
            await rate_limits.count_attempt(access_session, limits)

    async with request.form(max_files=1) as form:
        upload = validate_upload(form)
        content = await upload.file.read()
    if account_id is None and upload.purpose is not MediaPurpose.APPLICATION_DOCUMENT:
        raise UnauthenticatedError(f"purpose={upload.purpose} requires a bearer token")

    is_pdf = upload.purpose is MediaPurpose.QUOTE_PDF
    store_file = service.store_pdf if is_pdf else service.store_image
    media_file = await store_file(
        session,
        media_directory=settings.media_directory,
        content=content,
        purpose=upload.purpose,
        owner_account_id=account_id,
    )
    return UploadedMedia(id=media_file.id, url=build_media_url(media_file.id))


@router.get("/media/{media_id}", response_class=FileResponse)
async def download_media(
    media_id: UUID, bearer: BearerCredentials, session: DatabaseSession, settings: AppSettings
) -> FileResponse:
    """Serve a project photo or a firm logo to anyone, and a quote PDF to its owner."""
    is_readable: ColumnElement[bool] = IS_PUBLIC
    if bearer:
        member = await require_member(bearer, session, settings)
        is_owned = MediaFile.owner_account_id == member.account_id
        is_readable |= is_owned & (MediaFile.purpose == MediaPurpose.QUOTE_PDF)
    media_file = await get_record(session, MediaFile, media_id, is_readable)
    path = service.get_file_path(settings.media_directory, media_id)
    return await build_file_response(media_file, path)


@router.get("/media/{media_id}/thumbnail", response_class=FileResponse)
async def download_thumbnail(
    media_id: UUID, session: DatabaseSession, settings: AppSettings
) -> FileResponse:
    media_file = await get_record(session, MediaFile, media_id, IS_PUBLIC)
    path = service.get_thumbnail_path(settings.media_directory, media_id)
    return await build_file_response(media_file, path)
