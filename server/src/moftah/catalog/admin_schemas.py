from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, EmailStr, Field, StringConstraints

from moftah.catalog.schemas import DeveloperSummary, PlanTerms
from moftah.core.pagination import PageQuery
from moftah.core.schemas import MAX_TEXT_LENGTH, ApiModel, Name, Percent, PositiveEgp, SearchQuery
from moftah.core.text import build_search_key

MAX_PHOTO_COUNT = 30


def require_search_key(name: str) -> str:
    if not build_search_key(name):
        raise ValueError(f"name={name!r} contains no letter or digit")
    return name


SearchableName = Annotated[Name, AfterValidator(require_search_key)]


class DeveloperQuery(PageQuery):
    search_query: SearchQuery | None = None


class DeveloperInput(ApiModel):
    name: SearchableName
    cil_email: EmailStr | None = None


class AdminDeveloper(DeveloperSummary):
    cil_email: str | None
    project_count: int


class ProjectUpdate(ApiModel):
    name: SearchableName
    city: SearchableName
    district: SearchQuery = ""
    description: Annotated[
        str, StringConstraints(strip_whitespace=True, max_length=MAX_TEXT_LENGTH)
    ] = ""
    commission_rate: Percent
    launch_price_egp: PositiveEgp | None = None


class ProjectCreation(ProjectUpdate):
    developer_id: UUID


class ProjectPhotoOrder(ApiModel):
    photo_ids: list[UUID] = Field(
        max_length=MAX_PHOTO_COUNT, description="Every photo of the project, the cover first."
    )


class PaymentPlanInput(PlanTerms):
    name: Name
    discount_pct: Percent = Field(default=Decimal(0), lt=100)


class SampleScheduleRequest(PlanTerms):
    price_egp: PositiveEgp
