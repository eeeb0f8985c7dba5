from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from moftah.core.clock import get_now
from moftah.dashboard.totals import list_monthly_payouts
from moftah.sheets.models import SheetRun
from tests.factories.applications import create_application
from tests.factories.base import insert_record
from tests.factories.cils import create_approved_cil, create_cil
from tests.factories.deals import create_deal
from tests.factories.members import create_member
from tests.factories.sheets import create_sheet_source

FIXED_NOW = datetime(2027, 3, 15, tzinfo=UTC)


async def get_queue(admin_client, name):
    return (await admin_client.get("/admin/queues")).json()[name]


async def create_source(session, *, name, age_hours, run_status="applied"):
    last_synced_at = get_now() - timedelta(hours=age_hours)
    source = await create_sheet_source(session, name=name, last_synced_at=last_synced_at)
    await insert_record(session, SheetRun(source_id=source.id, trigger="upload", status=run_status))


async def list_months_with_payouts(session):
    with time_machine.travel(FIXED_NOW):
        months = await list_monthly_payouts(session)
    return [
        (str(item.month), item.expected_egp, item.invoiced_egp, item.paid_egp)
        for item in months
        if item.total_egp
    ]


async def test_empty_queue_has_no_oldest_item(admin_client):
    assert await get_queue(admin_client, "cils") == {"itemCount": 0, "oldestItemAt": None}


async def test_application_queue_reports_its_oldest_pending_item(admin_client, session):
    await create_application(
        session, submitted_at=datetime(2026, 5, 1, tzinfo=UTC), status="rejected"
    )
    await create_application(session, submitted_at=datetime(2026, 5, 2, tzinfo=UTC))
    await create_application(session)

    assert await get_queue(admin_client, "applications") == {
        "itemCount": 2,
        "oldestItemAt": "2026-05-02T00:00:00Z",
    }


@pytest.mark.parametrize(("age_hours", "expected_count"), [(47, 0), (49, 1)])
async def test_application_is_overdue_after_48_hours(
    admin_client, session, age_hours, expected_count
):
    await create_application(session, submitted_at=get_now() - timedelta(hours=age_hours))

    assert (await get_queue(admin_client, "overdueApplications"))["itemCount"] == expected_count


async def test_cil_queue_counts_submitted_cils(admin_client, session):
    await create_cil(session)
    await create_approved_cil(session)

    assert (await get_queue(admin_client, "cils"))["itemCount"] == 1


async def test_payout_queue_counts_invoiced_payouts(admin_client, session):
    for payout_status in ("expected", "invoiced", "paid"):
        await create_deal(session, stage="contract", payout_status=payout_status)

    assert (await get_queue(admin_client, "payouts"))["itemCount"] == 1


async def test_deletion_queue_counts_open_requests(admin_client, session):
    await create_member(session)
    await create_member(session, deletion_requested_at=get_now())

    assert (await get_queue(admin_client, "deletionRequests"))["itemCount"] == 1


async def test_review_queue_counts_waiting_imports(admin_client, session):
    await create_source(session, name="Applied", age_hours=1)
    await create_source(session, name="Waiting", age_hours=1, run_status="needs_review")

    assert (await get_queue(admin_client, "sheetReviews"))["itemCount"] == 1


async def test_sheet_problems_are_ordered_by_the_age_of_their_data(admin_client, session):
    await create_source(session, name="Healthy", age_hours=23)
    await create_source(session, name="Failing", age_hours=1, run_status="failed")
    await create_source(session, name="Stale", age_hours=25)

    response = await admin_client.get("/admin/sheet-problems")

    assert [source["name"] for source in response.json()] == ["Stale", "Failing"]


async def test_pipeline_sums_every_stage_except_cancelled(admin_client, session):
    for stage in ("eoi", "contract", "contract", "cancelled"):
        await create_deal(session, stage=stage)

    response = await admin_client.get("/admin/totals")

    assert response.json()["pipeline"] == [
        {"stage": "eoi", "dealCount": 1, "salesEgp": 5_000_000, "payoutEgp": 125_000},
        {"stage": "reservation", "dealCount": 0, "salesEgp": 0, "payoutEgp": 0},
        {"stage": "contract", "dealCount": 2, "salesEgp": 10_000_000, "payoutEgp": 250_000},
        {"stage": "closed", "dealCount": 0, "salesEgp": 0, "payoutEgp": 0},
    ]


async def test_monthly_payouts_cover_the_last_12_months(session):
    with time_machine.travel(FIXED_NOW):
        months = [str(item.month) for item in await list_monthly_payouts(session)]

    assert (len(months), months[0], months[-1]) == (12, "2026-04-01", "2027-03-01")


async def test_payout_counts_only_in_the_month_of_its_current_status(session):
    await create_deal(
        session,
        stage="closed",
        payout_status="paid",
        reserved_at=datetime(2026, 11, 10, tzinfo=UTC),
        invoiced_at=datetime(2026, 12, 10, tzinfo=UTC),
        paid_at=datetime(2027, 1, 10, tzinfo=UTC),
    )

    assert await list_months_with_payouts(session) == [("2027-01-01", 0, 0, 125_000)]


async def test_month_starts_at_midnight_in_cairo(session):
    await create_deal(
        session, stage="reservation", reserved_at=datetime(2027, 1, 31, 22, 30, tzinfo=UTC)
    )

    assert await list_months_with_payouts(session) == [("2027-02-01", 125_000, 0, 0)]


async def test_voided_payout_is_in_no_month(session):
    await create_deal(session, stage="cancelled", reserved_at=FIXED_NOW)

    assert await list_months_with_payouts(session) == []
