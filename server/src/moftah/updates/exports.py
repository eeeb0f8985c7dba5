"""Conversion of the output of `expo export` to stored assets and manifest content."""

import hashlib
import mimetypes
from base64 import urlsafe_b64encode
from pathlib import Path

from pydantic import ConfigDict, ValidationError

from moftah.core.files import write_file_durably
from moftah.core.schemas import ApiModel
from moftah.core.settings import Settings
from moftah.updates.errors import ReleaseError
from moftah.updates.models import UpdatePlatform
from moftah.updates.protocol import ManifestAsset, ManifestContent

# Hermes bytecode has this content type too.
BUNDLE_CONTENT_TYPE = "application/javascript"


class ExportedAsset(ApiModel):
    path: str
    ext: str

    @property
    def content_type(self) -> str:
        return mimetypes.guess_type(f"asset.{self.ext}")[0] or "application/octet-stream"


class ExportedPlatform(ApiModel):
    bundle: str
    assets: list[ExportedAsset]


class ExportMetadata(ApiModel):
    file_metadata: dict[UpdatePlatform, ExportedPlatform]


class PublicAppConfig(ApiModel):
    model_config = ConfigDict(extra="allow")

    runtime_version: str


def get_asset_path(media_directory: Path, asset_hash: str) -> Path:
    return media_directory / "updates" / asset_hash


def store_export(
    export_directory: Path, settings: Settings
) -> dict[UpdatePlatform, ManifestContent]:
    """Copy the files of export_directory to the media directory and describe them."""
    try:
        metadata_json = (export_directory / "metadata.json").read_bytes()
        config_json = (export_directory / "app-config.json").read_bytes()
        config = PublicAppConfig.model_validate_json(config_json)
        platforms = ExportMetadata.model_validate_json(metadata_json).file_metadata
        # A rollback applies to both platforms, so their histories have to stay equal.
        if missing_platforms := set(UpdatePlatform) - platforms.keys():
            raise ReleaseError(f"{export_directory} lacks platform={', '.join(missing_platforms)}")
        return {
            platform: store_platform(export_directory, files, config=config, settings=settings)
            for platform, files in platforms.items()
        }
    except (FileNotFoundError, ValidationError) as error:
        raise ReleaseError(f"{export_directory} is not a complete export: {error}") from error


def store_platform(
    export_directory: Path, files: ExportedPlatform, *, config: PublicAppConfig, settings: Settings
) -> ManifestContent:
    return ManifestContent(
        runtime_version=config.runtime_version,
        launch_asset=store_asset(
            export_directory / files.bundle, "bundle", BUNDLE_CONTENT_TYPE, settings
        ),
        assets=[
            store_asset(export_directory / asset.path, asset.ext, asset.content_type, settings)
            for asset in files.assets
        ],
        metadata={},
        # The app reads Constants.expoConfig from here once it runs an update.
        extra={"expoClient": config.model_dump(by_alias=True)},
    )


def store_asset(path: Path, extension: str, content_type: str, settings: Settings) -> ManifestAsset:
    content = path.read_bytes()
    digest = hashlib.sha256(content)
    stored_path = get_asset_path(settings.media_directory, digest.hexdigest())
    write_file_durably(stored_path, content)
    return ManifestAsset(
        key=hashlib.md5(content, usedforsecurity=False).hexdigest(),
        hash=urlsafe_b64encode(digest.digest()).decode().rstrip("="),
        url=f"{str(settings.public_url).rstrip('/')}/updates/assets/{digest.hexdigest()}",
        content_type=content_type,
        file_extension=f".{extension}",
    )
