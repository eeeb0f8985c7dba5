from datetime import timedelta
from decimal import Decimal
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo import market
from dev.demo.context import DemoContext
from dev.settings import APP_DEV_DIRECTORY
from moftah.catalog.models import Developer, PaymentFrequency, PaymentPlan, Project
from moftah.core.clock import get_now
from moftah.core.text import build_search_key
from moftah.media.models import MediaPurpose
from moftah.media.service import store_image

PROJECT_COUNT = 210
COMMISSION_RATES = ("2.5", "3", "3.5", "4", "4.5", "5")

# Name, developer, city, style and commission rate of the projects that other demo modules use.
FEATURED_PROJECTS = [
    ("Lotus Park", "Orbit", "New Cairo", "apartments", "2.5"),
    ("Azure Bay", "Marina Line", "North Coast", "coast", "4"),
    ("Nile Gate", "Orbit", "New Capital", "towers", "3.5"),
    ("Palm Terrace", "Horizon Homes", "Sheikh Zayed", "villa", "3.5"),
    ("Cedar Walk", "Cedar Group", "6th of October", "townhouses", "3"),
]
HOURS_SINCE_LAUNCH = {"Azure Bay": 1, "Nile Gate": 30, "Palm Terrace": 100, "Cedar Walk": 220}


async def load_records(context: DemoContext) -> None:
    developers = {
        name: Developer(name=name, cil_email=f"cil@{build_search_key(name)}.example.com")
        for name in market.DEVELOPER_NAMES
    }
    async with context.session_factory.begin() as session:
        photo_ids = {
            style: await store_photos(session, context, style) for style in market.DESCRIPTIONS
        }
        for name, developer_name, city, style, rate in generate_projects(context):
            project = Project(
                developer=developers[developer_name],
                name=name,
                city=city,
                district=context.random.choice(market.AREAS[city].districts),
                description=market.DESCRIPTIONS[style],
                photo_ids=context.random.sample(photo_ids[style], len(photo_ids[style])),
                commission_rate=Decimal(rate),
            )
            if name in HOURS_SINCE_LAUNCH:
                project.is_hot_launch = True
                project.launched_at = get_now() - timedelta(hours=HOURS_SINCE_LAUNCH[name])
            context.projects[name] = project
        vary_cover_photos(context.projects)
        session.add_all(context.projects.values())
        await session.flush()
        for project in context.projects.values():
            session.add_all(build_plans(context, project))


def vary_cover_photos(projects_by_name: dict[str, Project]) -> None:
    """Give each project another cover than the two before it in the alphabetical catalog."""
    cover_ids: list[UUID] = []
    for _, project in sorted(projects_by_name.items()):
        project.photo_ids.sort(key=lambda photo_id: photo_id in cover_ids[-2:])
        cover_ids.append(project.photo_ids[0])


async def store_photos(session: AsyncSession, context: DemoContext, style: str) -> list[UUID]:
    photos = [
        await store_image(
            session,
            media_directory=context.settings.media_directory,
            content=path.read_bytes(),
            purpose=MediaPurpose.PROJECT_PHOTO,
            owner_account_id=None,
        )
        for path in sorted((APP_DEV_DIRECTORY / "photos").glob(f"{style}-*"))
    ]
    return [photo.id for photo in photos]


def generate_projects(context: DemoContext) -> list[tuple[str, str, str, str, str]]:
    choose = context.random.choice
    projects_by_name = {project[0]: project for project in FEATURED_PROJECTS}
    while len(projects_by_name) < PROJECT_COUNT:
        developer_name = market.DEVELOPER_NAMES[len(projects_by_name) % len(market.DEVELOPER_NAMES)]
        city = choose(list(market.AREAS))
        style = choose(market.AREAS[city].styles)
        prefix = choose(market.PROJECT_NAME_PREFIXES)
        name = f"{prefix} {choose(market.PROJECT_NAME_SUFFIXES[style])}"
        rate = choose(COMMISSION_RATES)
        projects_by_name.setdefault(name, (name, developer_name, city, style, rate))
    return list(projects_by_name.values())


def build_plans(context: DemoContext, project: Project) -> list[PaymentPlan]:
    plans = [
        PaymentPlan(name="Standard", down_payment_pct=10, years=8),
        PaymentPlan(name="Short term", down_payment_pct=20, years=5, discount_pct=10),
        PaymentPlan(name="Cash", down_payment_pct=100, years=0, discount_pct=30),
    ]
    for plan in plans:
        plan.frequency = PaymentFrequency.QUARTERLY
    if project.is_hot_launch or context.random.random() < 0.4:
        plans.append(
            PaymentPlan(
                name="Easy start",
                down_payment_pct=5,
                years=10,
                frequency=PaymentFrequency.MONTHLY,
                maintenance_pct=8,
                extra_payments=[{"pct": 5, "after_months": 3}, {"pct": 8, "after_months": None}],
            )
        )
    for plan in plans:
        plan.project_id = project.id
    return plans
