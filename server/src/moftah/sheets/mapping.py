"""A source's saved mapping: merging changes into it, and turning it into read options."""

from collections.abc import Callable, Mapping
from typing import TypeVar

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from moftah.catalog.models import Project
from moftah.core.models import JsonObject
from moftah.core.text import build_search_key
from moftah.sheets.models import SheetSource
from moftah.sheets.reading.reader import ReadOptions
from moftah.sheets.reading.schemas import SheetMapping
from moftah.sheets.reading.text import build_phrase_key
from moftah.sheets.schemas import SheetMappingUpdate

ValueT = TypeVar("ValueT")


def merge_mapping(saved_mapping: JsonObject, changes: SheetMappingUpdate) -> JsonObject:
    mapping = SheetMapping.model_validate(saved_mapping)
    for field, header in changes.columns.items():
        # Earlier choices remain for the tabs that lack the new header.
        earlier_headers = [other for other in mapping.columns.get(field, []) if other != header]
        mapping.columns[field] = [header, *earlier_headers] if header else []
    mapping.types = remove_nulls(merge_choices(mapping.types, changes.types, build_phrase_key))
    mapping.statuses = remove_nulls(
        merge_choices(mapping.statuses, changes.statuses, build_phrase_key)
    )
    mapping.projects = merge_choices(mapping.projects, changes.projects, build_search_key)
    if changes.ignored_tabs is not None:
        mapping.ignored_tabs = changes.ignored_tabs
    return mapping.model_dump(mode="json")


def merge_choices(
    choices: Mapping[str, ValueT], changes: Mapping[str, ValueT], build_key: Callable[[str], str]
) -> dict[str, ValueT]:
    """Return choices with changes, each of which replaces any other spelling of its text."""
    entries = [*choices.items(), *changes.items()]
    return dict({build_key(text): (text, value) for text, value in entries}.values())


def remove_nulls(choices: Mapping[str, ValueT | None]) -> dict[str, ValueT]:
    return {text: value for text, value in choices.items() if value is not None}


async def load_read_options(
    session: AsyncSession, source: SheetSource, *, file_name: str
) -> ReadOptions:
    """Return the source's mapping, extended with the names of its developer's projects."""
    projects = await session.execute(
        select(Project.id, Project.name).where(Project.developer_id == source.developer_id)
    )
    names_by_id = {project.id: project.name for project in projects}
    mapping = SheetMapping.model_validate(source.mapping)
    saved_projects = {
        name: project_id
        for name, project_id in mapping.projects.items()
        if project_id is None or project_id in names_by_id
    }
    catalog_projects = {name: project_id for project_id, name in names_by_id.items()}
    mapping.projects = merge_choices(catalog_projects, saved_projects, build_search_key)
    return ReadOptions(
        file_name=file_name, mapping=mapping, default_project=names_by_id.get(source.project_id)
    )
