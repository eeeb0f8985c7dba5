from datetime import date
from uuid import uuid4

import pytest

from moftah.inventory import search
from tests.factories.catalog import create_developer, create_project
from tests.factories.inventory import create_unit, create_units


async def list_codes(client, **params):
    response = await client.get("/units", params=params)
    return [unit["code"] for unit in response.json()["items"]]


async def test_units_match_both_delivery_year_and_maximum_price(client, session):
    await create_unit(session, code="MATCH", price_egp=8_000_000)
    await create_unit(session, price_egp=8_000_001)
    await create_unit(session, delivery_date=date(2028, 1, 1))

    assert await list_codes(client, deliveryYear=2027, priceMax=8_000_000) == ["MATCH"]


async def test_status_filter_defaults_to_available(client, session):
    await create_unit(session, code="AVAILABLE")
    await create_unit(session, sheet_status="sold")
    await create_unit(session, hold_status="reserved")

    assert await list_codes(client) == ["AVAILABLE"]


async def test_unlisted_units_are_excluded(client, session):
    await create_unit(session, is_listed=False)

    assert await list_codes(client) == []


async def test_search_ignores_arabic_spelling_variants(client, session):
    project = await create_project(session, name="واحة الأمل")
    await create_unit(session, project_id=project.id, code="MATCH")
    await create_unit(session)

    assert await list_codes(client, searchQuery="واحه الامل") == ["MATCH"]


async def test_cursor_pages_through_equal_prices_without_repetition(client, session):
    for code in "ABC":
        await create_unit(session, code=code)

    first_page = (await client.get("/units", params={"limit": 2})).json()
    second_page_codes = await list_codes(client, limit=2, cursor=first_page["nextCursor"])

    first_page_codes = [unit["code"] for unit in first_page["items"]]
    assert sorted(first_page_codes + second_page_codes) == ["A", "B", "C"]


@pytest.mark.parametrize(
    ("params", "matching_fields", "other_fields"),
    [
        ({"priceMin": 5_000_000}, {"price_egp": 5_000_000}, {"price_egp": 4_999_999}),
        ({"areaMin": 100}, {"area_m2": 100}, {"area_m2": 99.5}),
        ({"areaMax": 100}, {"area_m2": 100}, {"area_m2": 100.5}),
        ({"type": ["villa", "chalet"]}, {"type": "chalet"}, {"type": None}),
        ({"bedroomCount": 0}, {"bedroom_count": 0}, {"bedroom_count": None}),
        ({"bedroomCountMin": 5}, {"bedroom_count": 7}, {"bedroom_count": 4}),
        ({"status": "reserved"}, {"hold_status": "reserved"}, {}),
        ({"status": ["reserved", "sold"]}, {"sheet_status": "sold"}, {}),
        ({"status": "sold"}, {"sheet_status": "sold", "hold_status": "reserved"}, {}),
        (
            {"deliveryYearMin": 2030},
            {"delivery_date": date(2030, 1, 1)},
            {"delivery_date": date(2029, 12, 31)},
        ),
        (
            {"isReadyToMove": True},
            {"is_ready_to_move": True, "delivery_date": None},
            {"delivery_date": None},
        ),
        (
            {"isReadyToMove": True},
            {"delivery_date": date(2020, 1, 1)},
            {"delivery_date": date(2099, 1, 1)},
        ),
    ],
)
async def test_filter_selects_only_the_matching_unit(
    client, session, params, matching_fields, other_fields
):
    await create_unit(session, code="MATCH", **matching_fields)
    await create_unit(session, **other_fields)

    assert await list_codes(client, **params) == ["MATCH"]


async def test_developer_filter_selects_the_units_of_its_projects(client, session):
    project = await create_project(session)
    await create_unit(session, project_id=project.id, code="MATCH")
    await create_unit(session)

    assert await list_codes(client, developer=str(project.developer_id)) == ["MATCH"]


async def test_city_filter_ignores_case(client, session):
    project = await create_project(session, city="North Coast")
    await create_unit(session, project_id=project.id, code="MATCH")
    await create_unit(session)

    assert await list_codes(client, city="north coast") == ["MATCH"]


@pytest.mark.parametrize(
    ("search_query", "expected_codes"),
    [
        ("lotus b-204", ["B-204"]),
        ("B204 LOTUS", ["B-204"]),
        ("lotus ٢٠٤", ["B-204"]),
        ("sheikh zayed", ["B-204", "V-7"]),
        ("green belt", ["B-204", "V-7"]),
        ("orbit villa", ["V-7"]),
        ("فيلا zayed", ["V-7"]),
        ("lotus cairo", []),
        ("lo%us", []),
    ],
)
async def test_search_requires_every_word_to_match(client, session, search_query, expected_codes):
    developer = await create_developer(session, name="Orbit")
    project = await create_project(
        session,
        developer_id=developer.id,
        name="Lotus Park",
        city="Sheikh Zayed",
        district="Green Belt",
    )
    await create_unit(session, project_id=project.id, code="B-204")
    await create_unit(session, project_id=project.id, code="V-7", type="villa")
    await create_unit(session, code="B-2040")

    assert sorted(await list_codes(client, searchQuery=search_query)) == expected_codes


@pytest.mark.parametrize(
    ("sort", "expected_codes"),
    [
        ("price_asc", "ABC"),
        ("price_desc", "CBA"),
        ("area_asc", "BAC"),
        ("area_desc", "CAB"),
        ("price_per_m2_asc", "ACB"),
        ("delivery_asc", "BCA"),
    ],
)
async def test_sort_order_continues_across_pages(client, session, sort, expected_codes):
    await create_unit(session, code="A", price_egp=1_000_000, area_m2=100, delivery_date=None)
    await create_unit(session, code="B", price_egp=2_000_000, area_m2=50, is_ready_to_move=True)
    await create_unit(session, code="C", price_egp=3_000_000, area_m2=200)

    first_page = (await client.get("/units", params={"sort": sort, "limit": 1})).json()
    later_codes = await list_codes(client, sort=sort, cursor=first_page["nextCursor"])

    assert [first_page["items"][0]["code"], *later_codes] == list(expected_codes)


@pytest.mark.parametrize("max_exact_count", [0, 10])
async def test_first_page_names_the_developers_of_all_matching_units(
    client, session, monkeypatch, max_exact_count
):
    monkeypatch.setattr(search, "MAX_EXACT_COUNT", max_exact_count)
    for name, sheet_status in [("Orbit", "available"), ("Delta", "available"), ("Ibis", "sold")]:
        developer = await create_developer(session, name=name)
        project = await create_project(session, developer_id=developer.id)
        await create_unit(session, project_id=project.id, sheet_status=sheet_status)

    page = (await client.get("/units", params={"limit": 1})).json()

    assert [developer["name"] for developer in page["developers"]] == ["Delta", "Orbit"]


async def test_page_of_30_units_is_under_8_kb_compressed(client, session):
    for _ in range(30):
        project = await create_project(session, photo_ids=[uuid4()])
        await create_unit(session, project_id=project.id)

    response = await client.get("/units", headers={"Accept-Encoding": "gzip"})

    assert len(response.json()["items"]) == 30
    assert response.num_bytes_downloaded < 8_000


async def test_unit_count_applies_the_filters(client, session):
    await create_units(session, unit_count=3)

    response = await client.get("/unit-count", params={"priceMax": 1_000_002})

    assert response.json() == {"totalCount": 2}


async def test_total_count_stops_one_past_the_exact_limit(client, session, monkeypatch):
    monkeypatch.setattr(search, "MAX_EXACT_COUNT", 2)
    await create_units(session, unit_count=5)

    assert (await client.get("/units", params={"limit": 1})).json()["totalCount"] == 3


async def test_total_count_of_a_single_page_is_its_length(client, session):
    await create_units(session, unit_count=2)

    assert (await client.get("/units")).json()["totalCount"] == 2
