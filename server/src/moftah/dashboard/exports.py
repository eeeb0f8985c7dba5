"""The console's lists as spreadsheets, with every row that matches a list's filters."""

import asyncio
import multiprocessing
from concurrent.futures import ProcessPoolExecutor, ThreadPoolExecutor
from typing import NamedTuple

from sqlalchemy import ColumnElement, Text, case, cast, func, literal, select
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.ext.asyncio import AsyncSession

from moftah.catalog.models import Project
from moftah.core.columns import Expression
from moftah.core.database import AnySelect
from moftah.dashboard.workbook import SheetColumn, build_workbook
from moftah.deals.admin_lists import build_admin_conditions
from moftah.deals.admin_schemas import AdminDealQuery, AdminPayoutQuery
from moftah.deals.models import Deal, DealSplit, DealStage
from moftah.deals.views import IS_OWNER_SPLIT, SPLIT_ORDER
from moftah.inventory.models import Unit
from moftah.leads.models import Lead
from moftah.members.models import Account, Member
from moftah.members.schemas import AdminMemberQuery
from moftah.members.search import select_all_members

NAME_WIDTH = 28
# Each thread waits for one child process, which occupies a core.
WORKBOOK_EXECUTOR = ThreadPoolExecutor(max_workers=2, thread_name_prefix="workbook")


class ExportColumn(NamedTuple):
    header: str
    expression: Expression
    width: int = 18


def format_enum_column(column: Expression) -> ColumnElement[str]:
    text = cast(column, Text)
    return case((text == DealStage.EOI.value, "EOI"), else_=func.initcap(text))


DEAL_NUMBER = func.concat("D-", Deal.number)
PARTNER_NAMES = (
    select(
        func.string_agg(
            Member.full_name, aggregate_order_by(literal(", "), *SPLIT_ORDER), type_=Text
        )
    )
    .join_from(DealSplit, DealSplit.member)
    .where(DealSplit.deal_id == Deal.id, ~IS_OWNER_SPLIT)
    .correlate(Deal)
    .scalar_subquery()
)

MEMBER_COLUMNS = [
    ExportColumn("Name", Member.full_name, NAME_WIDTH),
    ExportColumn("Type", format_enum_column(Member.type)),
    ExportColumn("Firm", Member.firm_name, NAME_WIDTH),
    ExportColumn("Mobile", Member.phone),
    ExportColumn("Email", Account.email, NAME_WIDTH),
    ExportColumn("Licence number", Member.license_no),
    ExportColumn("Status", format_enum_column(Member.status)),
    ExportColumn("Joined", Member.created_at),
]
SALE_COLUMNS = [
    ExportColumn("Project", Project.name, NAME_WIDTH),
    ExportColumn("Unit", Unit.code),
    ExportColumn("Client", Lead.name, NAME_WIDTH),
]
PRICE_COLUMNS = [
    ExportColumn("List price (EGP)", Unit.price_egp),
    ExportColumn("Sale price (EGP)", Deal.sale_price_egp),
    ExportColumn("Commission (%)", Deal.commission_rate),
]
DEAL_COLUMNS = [
    ExportColumn("Deal", DEAL_NUMBER),
    *SALE_COLUMNS,
    ExportColumn("Owner", Member.full_name, NAME_WIDTH),
    ExportColumn("Partners", PARTNER_NAMES, NAME_WIDTH),
    ExportColumn("Stage", format_enum_column(Deal.stage)),
    *PRICE_COLUMNS,
    ExportColumn("Payout (EGP)", Deal.payout_egp),
    ExportColumn("Payout status", format_enum_column(Deal.payout_status)),
    ExportColumn("Started", Deal.created_at),
    ExportColumn("Stage changed", Deal.stage_changed_at),
]
PAYOUT_COLUMNS = [
    ExportColumn("Deal", DEAL_NUMBER),
    ExportColumn("Member", Member.full_name, NAME_WIDTH),
    ExportColumn("Firm", Member.firm_name, NAME_WIDTH),
    ExportColumn("Share (%)", DealSplit.share_pct),
    ExportColumn("Share (EGP)", DealSplit.amount_egp),
    ExportColumn("Status", format_enum_column(Deal.payout_status)),
    *SALE_COLUMNS,
    *PRICE_COLUMNS,
    ExportColumn("Reserved", Deal.reserved_at),
    ExportColumn("Invoiced", Deal.invoiced_at),
    ExportColumn("Paid", Deal.paid_at),
    ExportColumn("Payment reference", Deal.payment_reference, NAME_WIDTH),
]


async def export_members(session: AsyncSession, query: AdminMemberQuery) -> bytes:
    statement = select_all_members(query).order_by(Member.search_key, Member.id)
    return await export_rows(session, statement, sheet_name="Members", columns=MEMBER_COLUMNS)


async def export_deals(session: AsyncSession, query: AdminDealQuery) -> bytes:
    statement = select_sales(query).join(Deal.owner)
    return await export_rows(session, statement, sheet_name="Deals", columns=DEAL_COLUMNS)


async def export_payouts(session: AsyncSession, query: AdminPayoutQuery) -> bytes:
    """Export one row per member's share, so that the sum of the share column is the total owed."""
    statement = select_sales(query).join(Deal.splits).join(DealSplit.member).order_by(*SPLIT_ORDER)
    return await export_rows(session, statement, sheet_name="Payouts", columns=PAYOUT_COLUMNS)


def select_sales(query: AdminDealQuery | AdminPayoutQuery) -> AnySelect:
    return (
        select(Deal)
        .join(Deal.lead)
        .join(Deal.unit)
        .join(Unit.project)
        .where(*build_admin_conditions(query))
        .order_by(Deal.number.desc())
    )


async def export_rows(
    session: AsyncSession, statement: AnySelect, *, sheet_name: str, columns: list[ExportColumn]
) -> bytes:
    """Return a workbook of columns for the rows of statement, and close session before writing it.

    Writing it takes seconds, and a thread would hold the GIL against other requests. A child
    process does it, and receives each row as text that this process does not parse.
    """
    json_row = cast(func.json_build_array(*(column.expression for column in columns)), Text)
    statement = statement.with_only_columns(json_row, maintain_column_froms=True)
    json_rows = list(await session.scalars(statement))
    await session.close()
    sheet_columns = [
        SheetColumn(header, expression.label(None).type.python_type, width)
        for header, expression, width in columns
    ]
    return await asyncio.get_running_loop().run_in_executor(
        WORKBOOK_EXECUTOR, build_workbook_in_subprocess, sheet_name, sheet_columns, json_rows
    )


def build_workbook_in_subprocess(
    sheet_name: str, columns: list[SheetColumn], json_rows: list[str]
) -> bytes:
    with ProcessPoolExecutor(1, multiprocessing.get_context("spawn")) as executor:
        return executor.submit(build_workbook, sheet_name, columns, json_rows).result()
