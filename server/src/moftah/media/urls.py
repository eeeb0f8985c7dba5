"""Server-relative URLs of media files. Clients resolve them against the API's address."""

from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, Text, cast, func

THUMBNAIL_URL_TEMPLATE = "/media/{}/thumbnail"


def build_media_url(media_id: UUID) -> str:
    return f"/media/{media_id}"


def build_thumbnail_url(media_id: UUID) -> str:
    return THUMBNAIL_URL_TEMPLATE.format(media_id)


def build_thumbnail_url_column(media_id: SQLColumnExpression[UUID]) -> ColumnElement[str]:
    """Return the URL in SQL, or NULL if media_id is NULL."""
    return func.replace(THUMBNAIL_URL_TEMPLATE, "{}", cast(media_id, Text))


def build_document_url(media_id: UUID) -> str:
    """Return the URL of an application document, which only admins can read."""
    return f"/admin/media/{media_id}"
