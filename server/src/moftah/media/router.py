from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, File
from fastapi.responses import FileResponse
from sqlalchemy import ColumnElement

from moftah.auth.dependencies import OptionalMember
from moftah.auth.errors import UnauthenticatedError
from moftah.auth.upload_route import PublicUploadRoute
from moftah.core.dependencies import AppSettings, DatabaseSession
from moftah.core.records import get_record
from moftah.media import service, storage
from moftah.media.models import PUBLIC_PURPOSES, MediaFile, MediaPurpose
from moftah.media.responses import build_file_response
from moftah.media.schemas import MediaUpload, UploadedMedia
from moftah.media.urls import build_media_url

IS_PUBLIC = MediaFile.purpose.in_(PUBLIC_PURPOSES)

router = APIRouter(tags=["media"])
upload_router = APIRouter(route_class=PublicUploadRoute)


@upload_router.post("/media", status_code=201)
async def create_media(
    upload: Annotated[MediaUpload, File()],
    member: OptionalMember,
    session: DatabaseSession,
    settings: AppSettings,
) -> UploadedMedia:
    """Store a file of at most 10 MB. A signed-out caller can store only an application document."""
    if member is None and upload.purpose is not MediaPurpose.APPLICATION_DOCUMENT:
        raise UnauthenticatedError(f"purpose={upload.purpose} requires a bearer token")
    is_pdf = upload.purpose is MediaPurpose.QUOTE_PDF
    store_file = service.store_pdf if is_pdf else service.store_image
    media_file = await store_file(
        session,
        media_directory=settings.media_directory,
        content=await upload.file.read(),
        purpose=upload.purpose,
        owner_account_id=member.account_id if member else None,
    )
    return UploadedMedia(id=media_file.id, url=build_media_url(media_file.id))


@router.get("/media/{media_id}", response_class=FileResponse)
async def download_media(
    media_id: UUID, member: OptionalMember, session: DatabaseSession, settings: AppSettings
) -> FileResponse:
    """Serve a project photo or a firm logo to anyone, and a quote PDF to its owner."""
    is_readable: ColumnElement[bool] = IS_PUBLIC
    if member:
        is_owned = MediaFile.owner_account_id == member.account_id
        is_readable |= is_owned & (MediaFile.purpose == MediaPurpose.QUOTE_PDF)
    media_file = await get_record(session, MediaFile, media_id, is_readable)
    path = storage.get_file_path(settings.media_directory, media_id)
    return await build_file_response(media_file, path)


@router.get("/media/{media_id}/thumbnail", response_class=FileResponse)
async def download_thumbnail(
    media_id: UUID, session: DatabaseSession, settings: AppSettings
) -> FileResponse:
    media_file = await get_record(session, MediaFile, media_id, IS_PUBLIC)
    path = storage.get_thumbnail_path(settings.media_directory, media_id)
    return await build_file_response(media_file, path)


router.include_router(upload_router)
