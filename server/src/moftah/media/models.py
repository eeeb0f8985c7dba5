from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from moftah.core.models import Entity, InsertTimeColumn


class MediaPurpose(StrEnum):
    PROJECT_PHOTO = "project_photo"
    FIRM_LOGO = "firm_logo"
    APPLICATION_DOCUMENT = "application_document"
    QUOTE_PDF = "quote_pdf"


PUBLIC_PURPOSES = (MediaPurpose.PROJECT_PHOTO, MediaPurpose.FIRM_LOGO)


class MediaFile(Entity):
    __tablename__ = "media_files"

    purpose: Mapped[MediaPurpose]
    content_type: Mapped[str]
    owner_account_id: Mapped[UUID | None] = mapped_column(ForeignKey("accounts.id"), index=True)
    created_at: Mapped[InsertTimeColumn]
