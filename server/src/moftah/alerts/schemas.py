from enum import StrEnum

from pydantic import Field

from moftah.catalog.schemas import DeveloperSummary, ProjectReference
from moftah.core.pagination import PageQuery
from moftah.core.schemas import ApiModel
from moftah.inventory.schemas import UnitFilters, UnitSummary


class MatchBasis(StrEnum):
    SAVED_SEARCH = "saved_search"
    BUDGET = "budget"


class SavedSearchInput(UnitFilters):
    """`status` is ignored: only available units match a lead."""


class LeadMatchQuery(PageQuery):
    is_recent: bool = Field(
        default=False, description="Only units released or made cheaper in the last 7 days."
    )


class LeadMatchSummary(ApiModel):
    basis: MatchBasis
    filters: UnitFilters
    project: ProjectReference | None = Field(description="The project that filters names.")
    total_count: int = Field(description="10001 stands for more than 10,000.")
    recent_count: int
    units: list[UnitSummary] = Field(description="The first matches: recent ones, then the rest.")
    developers: list[DeveloperSummary] = Field(description="The developers of units.")
