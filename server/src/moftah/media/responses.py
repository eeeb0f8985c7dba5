from pathlib import Path

from fastapi.responses import FileResponse

from moftah.media.models import PUBLIC_PURPOSES, MediaFile


def build_file_response(media_file: MediaFile, path: Path) -> FileResponse:
    is_public = media_file.purpose in PUBLIC_PURPOSES
    headers = {
        "Cache-Control": "public, max-age=31536000, immutable" if is_public else "no-store",
        "X-Content-Type-Options": "nosniff",
    }
    return FileResponse(path, media_type=media_file.content_type, headers=headers)
