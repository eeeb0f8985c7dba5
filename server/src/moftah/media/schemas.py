from typing import Literal
from uuid import UUID

from fastapi import UploadFile

from moftah.core.schemas import ApiModel
from moftah.media.models import MediaPurpose


class MediaUpload(ApiModel):
    file: UploadFile
    purpose: Literal[
        MediaPurpose.APPLICATION_DOCUMENT, MediaPurpose.FIRM_LOGO, MediaPurpose.QUOTE_PDF
    ]


class UploadedMedia(ApiModel):
    id: UUID
    url: str
