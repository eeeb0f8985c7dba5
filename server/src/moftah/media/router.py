from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import FileResponse

from moftah.core.dependencies import AppSettings, DatabaseSession
from moftah.core.records import get_record
from moftah.media.models import MediaFile, MediaPurpose
from moftah.media.service import get_file_path, get_thumbnail_path

IS_PUBLIC = MediaFile.purpose.in_([MediaPurpose.PROJECT_PHOTO, MediaPurpose.FIRM_LOGO])
PUBLIC_HEADERS = {"Cache-Control": "public, max-age=31536000, immutable"}

router = APIRouter(tags=["media"])


@router.get("/media/{media_id}", response_class=FileResponse)
async def download_media(
    media_id: UUID, session: DatabaseSession, settings: AppSettings
) -> FileResponse:
    media_file = await get_record(session, MediaFile, media_id, IS_PUBLIC)
    path = get_file_path(settings.media_directory, media_id)
    return FileResponse(path, media_type=media_file.content_type, headers=PUBLIC_HEADERS)


@router.get("/media/{media_id}/thumbnail", response_class=FileResponse)
async def download_thumbnail(
    media_id: UUID, session: DatabaseSession, settings: AppSettings
) -> FileResponse:
    media_file = await get_record(session, MediaFile, media_id, IS_PUBLIC)
    path = get_thumbnail_path(settings.media_directory, media_id)
    return FileResponse(path, media_type=media_file.content_type, headers=PUBLIC_HEADERS)
