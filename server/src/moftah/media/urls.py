"""Server-relative URLs of media files. Clients resolve them against the API's address."""

from uuid import UUID


def build_media_url(media_id: UUID) -> str:
    return f"/media/{media_id}"


def build_thumbnail_url(media_id: UUID) -> str:
    return f"/media/{media_id}/thumbnail"


def build_document_url(media_id: UUID) -> str:
    """Return the URL of an application document, which only admins can read."""
    return f"/admin/media/{media_id}"
