from datetime import timedelta

import pytest
from sqlalchemy import select, update

from moftah.core.clock import get_now
from moftah.inventory.models import Unit
from moftah.quotes.models import Quote
from tests.factories.deals import create_deal
from tests.factories.quotes import create_quote
from tests.sheets.files import build_price_list

REPRICED_SHEET = build_price_list(A1=5_200_000, A2=5_000_000)


@pytest.fixture
async def unit_id(sync_sheet, session):
    return await session.scalar(select(Unit.id).filter_by(code="A1"))


@pytest.fixture
async def deal(session, member, unit_id):
    return await create_deal(session, owner_id=member.id, unit_id=unit_id)


async def test_repricing_alert_names_both_prices(deal, sync_sheet, run_alert_job):
    await sync_sheet(REPRICED_SHEET)

    (alert,) = await run_alert_job()

    assert alert.body["en"] == "Lotus Park · A1 is now EGP 5,200,000. It was EGP 5,000,000."


async def test_owner_of_an_open_deal_is_told_of_unlisting(deal, sync_sheet, run_alert_job):
    await sync_sheet(build_price_list(A2=5_000_000))

    (alert,) = await run_alert_job()

    assert (alert.kind, alert.member_id, alert.ref_id) == (
        "unit_unlisted",
        deal.owner_id,
        deal.unit_id,
    )


async def test_change_is_reported_once(deal, sync_sheet, run_alert_job):
    await sync_sheet(REPRICED_SHEET)
    await run_alert_job()

    await sync_sheet(REPRICED_SHEET)

    assert await run_alert_job() == []


async def test_change_undone_before_the_job_is_not_reported(deal, sync_sheet, run_alert_job):
    await sync_sheet(REPRICED_SHEET)
    await sync_sheet(build_price_list(A1=5_000_000, A2=5_000_000))

    assert await run_alert_job() == []


async def test_deal_and_quote_on_one_unit_make_one_alert(session, deal, sync_sheet, run_alert_job):
    await create_quote(session, member_id=deal.owner_id, unit_id=deal.unit_id)
    await sync_sheet(REPRICED_SHEET)

    (alert,) = await run_alert_job()

    assert alert.title["en"] == "A unit in your deal was repriced"


@pytest.mark.parametrize("stage", ["closed", "cancelled"])
async def test_finished_deal_gets_no_alert(session, unit_id, sync_sheet, run_alert_job, stage):
    await create_deal(session, unit_id=unit_id, stage=stage)
    await sync_sheet(REPRICED_SHEET)

    assert await run_alert_job() == []


@pytest.mark.parametrize(("age_days", "expected_count"), [(29, 1), (31, 0)])
async def test_quote_gets_alerts_for_thirty_days(
    session, unit_id, sync_sheet, run_alert_job, age_days, expected_count
):
    await create_quote(session, unit_id=unit_id)
    await session.execute(update(Quote).values(created_at=get_now() - timedelta(days=age_days)))
    await sync_sheet(REPRICED_SHEET)

    assert len(await run_alert_job()) == expected_count
