"""The alert job and the unit search apply the same filters to different sources of values."""

from datetime import date, timedelta
from random import Random

import pytest

from moftah.core.clock import get_cairo_date
from moftah.inventory.schemas import UnitFilters
from tests.factories.alerts import create_released_unit, create_saved_search
from tests.factories.catalog import create_payment_plan, create_project
from tests.factories.leads import create_lead

PRICES_EGP = [2_000_000, 4_000_000, 6_000_000]
AREAS_M2 = [80, 120, 200]


async def create_market(session, random):
    projects = [
        await create_project(session, name="Lotus Park", city="New Cairo"),
        await create_project(session, name="Azure Bay", city="North Coast"),
        await create_project(session, name="واحة الأمل", city="New Cairo"),
    ]
    on_delivery = [{"pct": 10, "after_months": None}]
    await create_payment_plan(session, project_id=projects[0].id, extra_payments=on_delivery)
    await create_payment_plan(session, project_id=projects[1].id, down_payment_pct=100, years=0)
    today = get_cairo_date()
    dates = [None, today, today + timedelta(days=30), date(2090, 12, 31), date(2091, 1, 1)]
    for number in range(40):
        await create_released_unit(
            session,
            project_id=random.choice(projects).id,
            code=f"X-{number}",
            type=random.choice(["villa", "chalet", None]),
            price_egp=random.choice(PRICES_EGP),
            area_m2=random.choice(AREAS_M2),
            bedroom_count=random.choice([0, 2, 3, None]),
            delivery_date=random.choice(dates),
            is_ready_to_move=random.random() < 0.2,
            hold_status=random.choice([None, None, None, "reserved"]),
        )
    return projects


def generate_filters(random, projects):
    values_by_name = {
        "search_query": ["lotus", "فيلا cairo", "x1", "azure x2", "واحه", "absent", ""],
        "developer": [[project.developer_id] for project in projects],
        "project": [project.id for project in projects],
        "city": [["new cairo"], ["North Coast", "Giza"]],
        "type": [["villa"], ["villa", "chalet"]],
        "price_min": PRICES_EGP,
        "price_max": PRICES_EGP,
        "down_payment_max": [0, 400_000, 2_000_000],
        "monthly_instalment_max": [0, 20_000, 50_000],
        "area_min": AREAS_M2,
        "area_max": AREAS_M2,
        "bedroom_count": [0, 2],
        "bedroom_count_min": [0, 3],
        "delivery_year": [2090, 2091],
        "delivery_year_min": [2090, 2091],
        "is_ready_to_move": [True, False],
    }
    # A filter that is added to UnitFilters raises KeyError here until this test covers it.
    names = random.sample(sorted(set(UnitFilters.model_fields) - {"status"}), random.randint(1, 3))
    return UnitFilters(**{name: random.choice(values_by_name[name]) for name in names})


@pytest.mark.parametrize("seed", range(2))
async def test_alerts_count_the_units_that_the_search_finds(
    client, session, member, run_alert_job, seed
):
    random = Random(seed)
    projects = await create_market(session, random)
    expected_counts = {}
    for _ in range(100):
        filters = generate_filters(random, projects)
        lead = await create_lead(session, owner_id=member.id)
        await create_saved_search(session, lead_id=lead.id, **dict(filters))
        if unit_count := (await client.get(f"/leads/{lead.id}/matches")).json()["totalCount"]:
            expected_counts[lead.id] = unit_count

    alerts = await run_alert_job()

    assert {alert.ref_id: int(alert.body["en"].split()[0]) for alert in alerts} == expected_counts
