"""Server-relative URLs of media files. Clients resolve them against the API's address."""

from uuid import UUID


def build_media_url(media_id: UUID) -> str:
    return f"/media/{media_id}"


def build_thumbnail_url(media_id: UUID) -> str:
    return f"/media/{media_id}/thumbnail"
