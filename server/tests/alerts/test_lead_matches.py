import pytest

from moftah.alerts.erasure import erase_member_data
from tests.factories.alerts import create_released_unit, create_saved_search
from tests.factories.inventory import create_unit
from tests.factories.leads import create_lead
from tests.factories.members import create_member


async def get_summary(client, lead):
    return (await client.get(f"/leads/{lead.id}/match-summary")).raise_for_status().json()


async def list_codes(client, lead, **params):
    response = await client.get(f"/leads/{lead.id}/matches", params=params)
    return [unit["code"] for unit in response.json()["items"]]


async def test_budget_alone_matches_the_closest_price_first(client, session, member):
    lead = await create_lead(session, owner_id=member.id, budget_egp=5_000_000)
    for code, price_egp in {"LOW": 3_000_000, "EXACT": 5_000_000, "HIGH": 5_000_001}.items():
        await create_unit(session, code=code, price_egp=price_egp)

    assert await list_codes(client, lead) == ["EXACT", "LOW"]


async def test_saved_search_replaces_the_budget(client, session, member):
    lead = await create_lead(session, owner_id=member.id, budget_egp=1_000_000)
    await create_unit(session, code="VILLA", type="villa")
    await create_unit(session, price_egp=900_000)

    await client.put(f"/leads/{lead.id}/saved-search", json={"type": ["villa"]})

    assert await list_codes(client, lead) == ["VILLA"]


async def test_saving_again_replaces_the_filters(client, session, lead):
    await create_saved_search(session, lead_id=lead.id, bedroom_count=2)

    await client.put(f"/leads/{lead.id}/saved-search", json={"priceMax": 7_000_000})

    filters = (await get_summary(client, lead))["filters"]
    assert (filters["bedroomCount"], filters["priceMax"]) == (None, 7_000_000)


async def test_sold_units_never_match(client, session, lead):
    await create_unit(session, sheet_status="sold")
    await create_saved_search(session, lead_id=lead.id, status=["sold"])

    assert await list_codes(client, lead) == []


async def test_deleted_search_leaves_no_summary(client, session, lead):
    await create_saved_search(session, lead_id=lead.id, bedroom_count=2)

    await client.delete(f"/leads/{lead.id}/saved-search")

    assert await get_summary(client, lead) is None


async def test_summary_lists_recent_units_first(client, session, lead, run_alert_job):
    await create_saved_search(session, lead_id=lead.id, price_max=9_000_000)
    await create_unit(session, code="OLD", price_egp=9_000_000)
    await create_released_unit(session, code="NEW")
    await run_alert_job()

    summary = await get_summary(client, lead)

    assert [unit["code"] for unit in summary["units"]] == ["NEW", "OLD"]


async def test_summary_counts_all_and_recent_matches(client, session, lead, run_alert_job):
    await create_saved_search(session, lead_id=lead.id, price_max=9_000_000)
    for _ in range(4):
        await create_unit(session)
        await create_released_unit(session)
    await run_alert_job()

    summary = await get_summary(client, lead)

    assert (summary["totalCount"], summary["recentCount"]) == (8, 4)


async def test_saved_search_does_not_pass_to_the_next_owner(sign_in, session, lead):
    await create_saved_search(session, lead_id=lead.id, bedroom_count=3)
    next_owner = await create_member(session)
    lead.owner_id = next_owner.id
    await session.flush()

    assert await get_summary(await sign_in(next_owner), lead) is None


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("PUT", "saved-search"),
        ("DELETE", "saved-search"),
        ("GET", "matches"),
        ("GET", "match-summary"),
    ],
)
async def test_lead_of_another_member_is_not_found(client, session, method, path):
    other_lead = await create_lead(session)

    response = await client.request(method, f"/leads/{other_lead.id}/{path}", json={})

    assert response.status_code == 404


async def test_erasure_deletes_saved_searches(client, session, lead):
    await create_saved_search(session, lead_id=lead.id, bedroom_count=3)

    await erase_member_data(session, member_id=lead.owner_id)

    assert await get_summary(client, lead) is None
