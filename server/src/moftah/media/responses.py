from pathlib import Path

import aiofiles.os
import structlog
from fastapi.responses import FileResponse

from moftah.core.errors import NotFoundError
from moftah.media.models import PUBLIC_PURPOSES, MediaFile

logger = structlog.get_logger()


async def build_file_response(media_file: MediaFile, path: Path) -> FileResponse:
    try:
        stat_result = await aiofiles.os.stat(path)
    except FileNotFoundError as error:
        logger.error("media_file_missing", path=str(path))
        raise NotFoundError(f"the file of media_id={media_file.id} is missing") from error
    is_public = media_file.purpose in PUBLIC_PURPOSES
    headers = {
        "Cache-Control": "public, max-age=31536000, immutable" if is_public else "no-store",
        "X-Content-Type-Options": "nosniff",
    }
    return FileResponse(
        path, media_type=media_file.content_type, headers=headers, stat_result=stat_result
    )
