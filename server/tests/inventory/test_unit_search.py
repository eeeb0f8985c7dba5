from datetime import date

from tests.factories.catalog import create_project
from tests.factories.inventory import create_unit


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
