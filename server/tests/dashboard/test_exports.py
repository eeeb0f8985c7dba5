from datetime import UTC, datetime
from io import BytesIO

import pytest
from python_calamine import CalamineWorkbook

from moftah.dashboard import exports
from tests.factories.deals import create_deal, create_deal_split
from tests.factories.members import create_member


async def download_rows(admin_client, name, **params):
    response = await admin_client.get(f"/admin/exports/{name}", params=params)
    workbook = CalamineWorkbook.from_filelike(BytesIO(response.content))
    headers, *rows = workbook.get_sheet_by_index(0, load_merged_cells=False).to_python()
    return [dict(zip(headers, row, strict=True)) for row in rows]


@pytest.mark.parametrize(
    "full_name", ["=1+1", "{=1+1}", "@SUM(A1)", "-2", "007", "<r><t>a</r>", "A & B", "هبة الشريف"]
)
async def test_name_stays_the_same_text(admin_client, session, full_name):
    await create_member(session, full_name=full_name)

    [row] = await download_rows(admin_client, "members")

    assert row["Name"] == full_name


async def test_phone_number_keeps_its_plus_sign(admin_client, session):
    await create_member(session, phone="+201000000001")

    [row] = await download_rows(admin_client, "members")

    assert row["Mobile"] == "+201000000001"


async def test_time_is_in_cairo(admin_client, session):
    await create_member(session, created_at=datetime(2026, 7, 1, 22, 30, tzinfo=UTC))

    [row] = await download_rows(admin_client, "members")

    assert row["Joined"].isoformat() == "2026-07-02T01:30:00"


async def test_export_ignores_the_page_size(admin_client, session):
    for full_name in "ABCDE":
        await create_member(session, full_name=full_name)

    rows = await download_rows(admin_client, "members", limit=1)

    assert [row["Name"] for row in rows] == ["A", "B", "C", "D", "E"]


async def test_export_applies_the_filters_of_its_list(admin_client, session):
    await create_deal(session, stage="eoi")
    await create_deal(session, stage="contract")

    rows = await download_rows(admin_client, "deals", stage="eoi")

    assert [row["Stage"] for row in rows] == ["EOI"]


async def test_amounts_are_numbers(admin_client, session):
    await create_deal(session)

    [row] = await download_rows(admin_client, "deals")

    assert (row["Commission (%)"], row["Payout (EGP)"]) == (2.5, 125_000)


async def test_payout_export_has_one_row_per_share(admin_client, session):
    deal = await create_deal(session, stage="reservation")
    await create_deal_split(session, deal_id=deal.id, share_pct=40)

    rows = await download_rows(admin_client, "payouts")

    assert sorted(row["Share (EGP)"] for row in rows) == [50_000, 75_000]


async def test_deal_export_names_the_partners_in_the_order_of_their_addition(admin_client, session):
    deal = await create_deal(session)
    for full_name in ["Omar Saad", "Dina Adel"]:
        partner = await create_member(session, full_name=full_name)
        await create_deal_split(session, deal_id=deal.id, member_id=partner.id, share_pct=10)

    [row] = await download_rows(admin_client, "deals")

    assert row["Partners"] == "Omar Saad, Dina Adel"


async def test_payout_export_for_a_member_keeps_every_share_of_the_deal(admin_client, session):
    deal = await create_deal(session, stage="reservation")
    split = await create_deal_split(session, deal_id=deal.id, share_pct=40)
    await create_deal(session, stage="reservation")

    rows = await download_rows(admin_client, "payouts", memberId=str(split.member_id))

    assert [row["Share (%)"] for row in rows] == [60, 40]


async def test_payout_export_applies_the_search(admin_client, session):
    owner = await create_member(session, full_name="Tarek Zaki")
    await create_deal(session, owner_id=owner.id, stage="reservation")
    await create_deal(session, stage="reservation")

    rows = await download_rows(admin_client, "payouts", searchQuery="tarek")

    assert [row["Member"] for row in rows] == ["Tarek Zaki"]


async def test_writing_the_workbook_holds_no_database_connection(app, admin_client, monkeypatch):
    pool = app.state.session_factory.kw["bind"].pool
    connection_counts = []

    def record_connection_count(*_):
        connection_counts.append(pool.checkedout())
        return b""

    monkeypatch.setattr(exports, "build_workbook_in_subprocess", record_connection_count)

    await admin_client.get("/admin/exports/deals")

    assert connection_counts == [0]


async def test_empty_list_exports_only_its_header(admin_client):
    assert await download_rows(admin_client, "payouts") == []


async def test_member_cannot_export(client):
    response = await client.get("/admin/exports/members")

    assert response.status_code == 401
