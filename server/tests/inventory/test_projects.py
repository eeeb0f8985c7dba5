from datetime import UTC, datetime
from uuid import uuid4

from moftah.inventory.projects import list_hot_launches
from tests.factories.catalog import create_project
from tests.factories.inventory import create_unit


async def list_project_field(client, field_name, **params):
    response = await client.get("/projects", params=params)
    return [project[field_name] for project in response.json()["items"]]


async def test_availability_covers_only_listed_available_units(client, session):
    project = await create_project(session, launch_price_egp=1_000)
    for fields in [
        {"price_egp": 6_000_000},
        {"price_egp": 5_000_000},
        {"price_egp": 2_000_000, "hold_status": "reserved"},
        {"price_egp": 1_000_000, "is_listed": False},
    ]:
        await create_unit(session, project_id=project.id, **fields)

    [summary] = (await client.get("/projects")).json()["items"]

    assert (summary["startingPriceEgp"], summary["availableUnitCount"]) == (5_000_000, 2)


async def test_starting_price_without_units_is_the_launch_price(client, session):
    await create_project(session, name="Azure Bay", launch_price_egp=6_450_000)
    await create_unit(session, price_egp=1_000_000)

    assert await list_project_field(client, "startingPriceEgp") == [6_450_000, 1_000_000]


async def test_project_search_combines_name_and_city(client, session):
    await create_project(session, name="Azure Bay", city="North Coast")
    await create_project(session, name="Azure Park", city="New Cairo")

    assert await list_project_field(client, "name", searchQuery="coast azure") == ["Azure Bay"]


async def test_projects_are_filtered_by_city(client, session):
    await create_project(session, name="Azure Bay", city="North Coast")
    await create_project(session, city="New Cairo")

    assert await list_project_field(client, "name", city="North Coast") == ["Azure Bay"]


async def create_launches(session):
    for day in (2, 3, 1):
        launched_at = datetime(2027, 1, day, tzinfo=UTC)
        await create_project(
            session, name=f"Day {day}", is_hot_launch=True, launched_at=launched_at
        )


async def test_hot_launches_are_listed_newest_first(session):
    await create_launches(session)
    await create_project(session)

    launches = await list_hot_launches(session, limit=2)

    assert [launch.name for launch in launches] == ["Day 3", "Day 2"]


async def test_hot_launches_continue_on_the_next_page(client, session):
    await create_launches(session)

    first_page = (await client.get("/projects", params={"isHotLaunch": True, "limit": 2})).json()

    params = {"isHotLaunch": True, "cursor": first_page["nextCursor"]}
    assert await list_project_field(client, "name", **params) == ["Day 1"]


async def test_detail_summarizes_the_available_units_by_type(client, session):
    project = await create_project(session)
    for fields in [
        {"price_egp": 5_000_000, "area_m2": 120},
        {"price_egp": 7_000_000, "area_m2": 165},
        {"type": "villa", "sheet_status": "sold"},
        {"type": None},
    ]:
        await create_unit(session, project_id=project.id, **fields)

    detail = (await client.get(f"/projects/{project.id}")).json()

    assert detail["unitTypes"] == [
        {
            "type": "apartment",
            "availableUnitCount": 2,
            "startingPriceEgp": 5_000_000,
            "areaMin": 120,
            "areaMax": 165,
        }
    ]


async def test_unknown_project_is_not_found(client):
    assert (await client.get(f"/projects/{uuid4()}")).status_code == 404
