import asyncio
from collections import Counter

import pytest
from sqlalchemy import select

from moftah.audit.models import AuditRecord
from tests.deals.api import list_amounts
from tests.factories.catalog import create_project
from tests.factories.deals import create_deal, create_deal_split
from tests.factories.inventory import create_unit
from tests.factories.leads import create_lead
from tests.factories.members import create_member
from tests.support.api import get_error, get_json, list_item_ids


async def post_payment(client, deal, **fields):
    body = {"payoutEgp": 125_000, "paidOn": "2025-03-04", "reference": "TRX-1"} | fields
    return await client.post(f"/admin/deals/{deal.id}/payment", json=body)


async def post_cancellation(client, deal):
    return await client.post(f"/admin/deals/{deal.id}/cancellation", json={"reason": "Refunded"})


async def post_member_deal(client, *, lead, unit):
    body = {"memberId": str(lead.owner_id), "leadId": str(lead.id), "unitId": str(unit.id)}
    return await client.post("/admin/deals", json=body)


@pytest.fixture
async def invoiced_deal(session, member):
    return await create_deal(
        session, owner_id=member.id, stage="contract", payout_status="invoiced"
    )


async def test_deal_at_eoi_cannot_be_invoiced(admin_client, session):
    deal = await create_deal(session)

    response = await admin_client.post(f"/admin/deals/{deal.id}/invoice")

    assert get_error(response) == (409, "payout_status_changed")


async def test_member_sees_the_payment_date_and_reference(admin_client, client, invoiced_deal):
    await post_payment(admin_client, invoiced_deal)

    deal = await get_json(client, f"/deals/{invoiced_deal.id}")
    payment = deal["payoutStatus"], deal["paidAt"], deal["paymentReference"]
    assert payment == ("paid", "2025-03-04T10:00:00Z", "TRX-1")


async def test_member_cannot_mark_paid(client, invoiced_deal):
    assert (await post_payment(client, invoiced_deal)).status_code == 401


async def test_payment_needs_an_invoice(admin_client, session):
    deal = await create_deal(session, stage="closed")

    assert get_error(await post_payment(admin_client, deal)) == (409, "payout_status_changed")


async def test_payment_of_a_changed_amount_is_a_conflict(admin_client, invoiced_deal):
    response = await post_payment(admin_client, invoiced_deal, payoutEgp=120_000)

    assert get_error(response) == (409, "payout_amount_changed")


async def test_payment_date_cannot_be_in_the_future(admin_client, invoiced_deal):
    response = await post_payment(admin_client, invoiced_deal, paidOn="2999-01-01")

    assert get_error(response) == (422, "payment_date_in_future")


async def test_concurrent_payments_have_one_winner(admin_client, invoiced_deal):
    responses = await asyncio.gather(*(post_payment(admin_client, invoiced_deal) for _ in range(5)))

    assert Counter(map(get_error, responses)) == {(200, None): 1, (409, "payout_status_changed"): 4}


async def test_admin_reverts_an_invoice(admin_client, invoiced_deal):
    deal = (await admin_client.delete(f"/admin/deals/{invoiced_deal.id}/invoice")).json()

    assert (deal["payoutStatus"], deal["invoicedAt"]) == ("expected", None)


async def test_paid_payout_cannot_be_reverted(admin_client, invoiced_deal):
    await post_payment(admin_client, invoiced_deal)

    response = await admin_client.delete(f"/admin/deals/{invoiced_deal.id}/invoice")

    assert get_error(response) == (409, "payout_status_changed")


async def test_cancelling_a_paid_deal_keeps_its_payment(admin_client, invoiced_deal):
    await post_payment(admin_client, invoiced_deal)

    deal = (await post_cancellation(admin_client, invoiced_deal)).json()

    assert (deal["stage"], deal["payoutStatus"]) == ("cancelled", "paid")


async def test_second_cancellation_is_a_conflict(admin_client, invoiced_deal):
    await post_cancellation(admin_client, invoiced_deal)

    assert get_error(await post_cancellation(admin_client, invoiced_deal)) == (409, "deal_not_open")


@pytest.mark.parametrize("unit_fields", [{"sheet_status": "reserved"}, {"is_listed": False}])
async def test_admin_creates_a_deal_despite_the_sheet(admin_client, session, unit_fields):
    lead = await create_lead(session)
    unit = await create_unit(session, **unit_fields)

    response = await post_member_deal(admin_client, lead=lead, unit=unit)

    assert response.json()["owner"]["id"] == str(lead.owner_id)


async def test_admin_cannot_create_a_deal_on_a_held_unit(admin_client, session):
    unit = await create_unit(session, hold_status="reserved")

    response = await post_member_deal(admin_client, lead=await create_lead(session), unit=unit)

    assert get_error(response) == (409, "unit_held")


async def test_every_admin_change_is_audited(admin_client, session, invoiced_deal):
    deal_path = f"/admin/deals/{invoiced_deal.id}"
    split_path = f"{deal_path}/splits/{(await create_member(session)).id}"
    lead, unit = await create_lead(session), await create_unit(session)

    await admin_client.delete(f"{deal_path}/invoice")
    await admin_client.put(split_path, json={"sharePct": 10})
    await admin_client.delete(split_path)
    await admin_client.post(f"{deal_path}/invoice")
    await post_payment(admin_client, invoiced_deal)
    await post_cancellation(admin_client, invoiced_deal)
    await post_member_deal(admin_client, lead=lead, unit=unit)

    actions = await session.scalars(select(AuditRecord.action).order_by(AuditRecord.created_at))
    assert actions.all() == [
        "payout.reverted",
        "deal.share_corrected",
        "deal.share_removed",
        "payout.invoiced",
        "payout.paid",
        "deal.cancelled",
        "deal.created",
    ]


async def test_payout_queue_shows_each_share(admin_client, session, invoiced_deal):
    await create_deal_split(session, deal_id=invoiced_deal.id, share_pct=40)
    await create_deal(session, stage="reservation")

    [payout] = (await get_json(admin_client, "/admin/payouts", status="invoiced"))["items"]

    assert list_amounts(payout) == [75_000, 50_000]


@pytest.mark.parametrize("search_query", ["nour", "mona", "lotus", "b204", "D-{number}"])
async def test_deals_are_searched(admin_client, session, invoiced_deal, search_query):
    owner = await create_member(session, full_name="Nour Salem")
    lead = await create_lead(session, owner_id=owner.id, name="Mona Adel")
    project = await create_project(session, name="Lotus Park")
    unit = await create_unit(session, project_id=project.id, code="B-204")
    deal = await create_deal(session, lead_id=lead.id, unit_id=unit.id)

    deal_ids = await list_item_ids(
        admin_client, "/admin/deals", searchQuery=search_query.format(number=deal.number)
    )

    assert deal_ids == [str(deal.id)]


async def test_deals_are_filtered_by_member(admin_client, session, member, invoiced_deal):
    await create_deal(session)

    deal_ids = await list_item_ids(admin_client, "/admin/deals", memberId=member.id)

    assert deal_ids == [str(invoiced_deal.id)]
