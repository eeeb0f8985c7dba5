"""Projects in the select lists of other records."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression

from moftah.catalog.models import Project
from moftah.catalog.schemas import ProjectReference
from moftah.core.columns import select_reference
from moftah.media.urls import build_thumbnail_url_column

THUMBNAIL_URL = build_thumbnail_url_column(Project.photo_ids[1])


def select_project_reference(project_id: SQLColumnExpression[UUID | None]) -> ColumnElement[Any]:
    return select_reference(ProjectReference, Project, project_id, thumbnail_url=THUMBNAIL_URL)
