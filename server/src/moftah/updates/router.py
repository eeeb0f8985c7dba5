"""The routes that expo-updates calls. Native code sends the requests, so they carry no session."""

from typing import Annotated, Literal
from uuid import UUID

import aiofiles.os
import structlog
from fastapi import APIRouter, Header, Path, Response
from fastapi.responses import FileResponse
from pydantic import BaseModel

from moftah.core.dependencies import AppSettings, DatabaseSession
from moftah.core.errors import NotFoundError
from moftah.updates.exports import get_asset_path
from moftah.updates.models import AppUpdate, UpdateKind, UpdatePlatform
from moftah.updates.protocol import encode_multipart_body
from moftah.updates.service import find_current_update

MANIFEST_HEADERS = {
    "expo-protocol-version": "1",
    "expo-sfv-version": "0",
    "cache-control": "private, max-age=0",
}
ASSET_HEADERS = {"cache-control": "public, max-age=31536000, immutable"}

logger = structlog.get_logger()
router = APIRouter(prefix="/updates", tags=["updates"])


class UpdateClientHeaders(BaseModel):
    expo_protocol_version: Literal["1"]
    expo_platform: UpdatePlatform
    expo_runtime_version: str
    expo_current_update_id: UUID | None = None
    expo_embedded_update_id: UUID | None = None
    expo_fatal_error: str | None = None

    def is_running(self, update: AppUpdate) -> bool:
        is_manifest = update.kind is UpdateKind.MANIFEST
        expected_id = update.id if is_manifest else self.expo_embedded_update_id
        return expected_id is not None and self.expo_current_update_id == expected_id


@router.get(
    "/manifest",
    response_class=Response,
    responses={200: {"content": {"multipart/mixed": {}}}, 204: {"description": "No update"}},
)
async def get_update_manifest(
    client: Annotated[UpdateClientHeaders, Header()], session: DatabaseSession
) -> Response:
    if client.expo_fatal_error:
        logger.error("app_crashed_at_launch", **client.model_dump(mode="json"))
    update = await find_current_update(
        session, platform=client.expo_platform, runtime_version=client.expo_runtime_version
    )
    if update is None or client.is_running(update):
        return Response(status_code=204, headers=MANIFEST_HEADERS)
    boundary = f"update-{update.id.hex}"
    return Response(
        encode_multipart_body(update, boundary=boundary),
        media_type=f"multipart/mixed; boundary={boundary}",
        headers=MANIFEST_HEADERS,
    )


@router.get("/assets/{asset_hash}", response_class=FileResponse)
async def download_update_asset(
    asset_hash: Annotated[str, Path(pattern="^[0-9a-f]{64}$")], settings: AppSettings
) -> FileResponse:
    path = get_asset_path(settings.media_directory, asset_hash)
    if not await aiofiles.os.path.exists(path):
        raise NotFoundError(f"update asset with asset_hash={asset_hash} does not exist")
    return FileResponse(path, media_type="application/octet-stream", headers=ASSET_HEADERS)
