from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import FileResponse

from moftah.core.dependencies import AppSettings, DatabaseSession
from moftah.core.records import get_record
from moftah.media.models import MediaFile, MediaPurpose
from moftah.media.responses import build_file_response
from moftah.media.storage import get_file_path

router = APIRouter(tags=["admin-media"])


@router.get("/media/{media_id}", response_class=FileResponse)
async def download_application_document(
    media_id: UUID, session: DatabaseSession, settings: AppSettings
) -> FileResponse:
    is_document = MediaFile.purpose == MediaPurpose.APPLICATION_DOCUMENT
    media_file = await get_record(session, MediaFile, media_id, is_document)
    return await build_file_response(media_file, get_file_path(settings.media_directory, media_id))
