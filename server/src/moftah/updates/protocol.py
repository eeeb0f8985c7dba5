"""The messages of version 1 of the Expo Updates protocol."""

from datetime import UTC, datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import PlainSerializer

from moftah.core.models import JsonObject
from moftah.core.schemas import ApiModel
from moftah.updates.models import AppUpdate

# Must equal updates.codeSigningMetadata.keyid in app.config.ts.
SIGNING_KEY_ID = "main"


def format_timestamp(timestamp: datetime) -> str:
    """Return the only form that the clients parse: three fractional digits and a literal Z."""
    return timestamp.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


Timestamp = Annotated[datetime, PlainSerializer(format_timestamp)]


class ManifestAsset(ApiModel):
    key: str
    hash: str
    url: str
    content_type: str
    file_extension: str


class ManifestContent(ApiModel):
    runtime_version: str
    launch_asset: ManifestAsset
    assets: list[ManifestAsset]
    metadata: dict[str, str]
    extra: JsonObject


class Manifest(ManifestContent):
    id: UUID
    created_at: Timestamp


class RollbackParameters(ApiModel):
    commit_time: Timestamp


class RollbackDirective(ApiModel):
    type: Literal["rollBackToEmbedded"] = "rollBackToEmbedded"
    parameters: RollbackParameters


def encode_multipart_body(update: AppUpdate, *, boundary: str) -> str:
    lines = [
        f"--{boundary}",
        f'content-disposition: form-data; name="{update.kind}"',
        "content-type: application/json; charset=utf-8",
        f'expo-signature: sig="{update.signature}", keyid="{SIGNING_KEY_ID}"',
        "",
        update.body,
        f"--{boundary}--",
        "",
    ]
    return "\r\n".join(lines)
