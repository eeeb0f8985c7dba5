"""Matching of typed words against projects."""

from sqlalchemy import ColumnElement, or_

from moftah.catalog.models import Developer, Project
from moftah.core.text import build_search_key


def split_search_terms(search_query: str | None) -> list[str]:
    """Return the distinct search keys of the words in search_query."""
    return sorted({build_search_key(word) for word in (search_query or "").split()} - {""})


def build_project_term_condition(term: str | ColumnElement[str]) -> ColumnElement[bool]:
    """Return a condition for the projects whose name, developer or location contains term."""
    return or_(
        Project.search_key.contains(term),
        Project.city_search_key.contains(term),
        Project.district_search_key.contains(term),
        Developer.search_key.contains(term),
    )
