"""The console's lists as spreadsheets."""

from asyncio import to_thread
from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from operator import attrgetter
from typing import TypeVar

from sqlalchemy.ext.asyncio import AsyncSession

from moftah.core.pagination import Page, PageQuery
from moftah.dashboard.workbook import Column, build_workbook
from moftah.deals.admin_lists import list_all_deals, list_all_payouts
from moftah.deals.admin_schemas import AdminDeal, AdminDealQuery, AdminPayoutQuery
from moftah.deals.models import DealStage
from moftah.deals.schemas import MemberShare
from moftah.members.schemas import AdminMember, AdminMemberQuery
from moftah.members.search import list_all_members

EXPORT_PAGE_SIZE = 500
NAME_WIDTH = 28

ItemT = TypeVar("ItemT")
QueryT = TypeVar("QueryT", bound=PageQuery)


@dataclass(frozen=True)
class PayoutShare:
    deal: AdminDeal
    share: MemberShare


def format_enum_value(value: str | None) -> str | None:
    return "EOI" if value == DealStage.EOI else value and value.capitalize()


def format_partners(deal: AdminDeal) -> str:
    return ", ".join(share.member.full_name for share in deal.splits if not share.is_owner)


MEMBER_COLUMNS: list[Column[AdminMember]] = [
    Column("Name", attrgetter("full_name"), NAME_WIDTH),
    Column("Type", lambda member: format_enum_value(member.type)),
    Column("Firm", attrgetter("firm_name"), NAME_WIDTH),
    Column("Mobile", attrgetter("phone")),
    Column("Email", attrgetter("email"), NAME_WIDTH),
    Column("Licence number", attrgetter("license_no")),
    Column("Status", lambda member: format_enum_value(member.status)),
    Column("Joined", attrgetter("created_at")),
]
DEAL_COLUMNS: list[Column[AdminDeal]] = [
    Column("Deal", lambda deal: f"D-{deal.number}"),
    Column("Project", attrgetter("unit.project.name"), NAME_WIDTH),
    Column("Unit", attrgetter("unit.code")),
    Column("Client", attrgetter("lead.name"), NAME_WIDTH),
    Column("Owner", attrgetter("owner.full_name"), NAME_WIDTH),
    Column("Partners", format_partners, NAME_WIDTH),
    Column("Stage", lambda deal: format_enum_value(deal.stage)),
    Column("List price (EGP)", attrgetter("list_price_egp")),
    Column("Sale price (EGP)", attrgetter("sale_price_egp")),
    Column("Commission (%)", attrgetter("commission_rate")),
    Column("Payout (EGP)", attrgetter("payout_egp")),
    Column("Payout status", lambda deal: format_enum_value(deal.payout_status)),
    Column("Started", attrgetter("created_at")),
    Column("Stage changed", attrgetter("stage_changed_at")),
]
PAYOUT_COLUMNS: list[Column[PayoutShare]] = [
    Column("Deal", lambda row: f"D-{row.deal.number}"),
    Column("Member", attrgetter("share.member.full_name"), NAME_WIDTH),
    Column("Firm", attrgetter("share.member.firm_name"), NAME_WIDTH),
    Column("Share (%)", attrgetter("share.share_pct")),
    Column("Share (EGP)", attrgetter("share.amount_egp")),
    Column("Status", lambda row: format_enum_value(row.deal.payout_status)),
    Column("Project", attrgetter("deal.unit.project.name"), NAME_WIDTH),
    Column("Unit", attrgetter("deal.unit.code")),
    Column("Client", attrgetter("deal.lead.name"), NAME_WIDTH),
    Column("List price (EGP)", attrgetter("deal.list_price_egp")),
    Column("Sale price (EGP)", attrgetter("deal.sale_price_egp")),
    Column("Commission (%)", attrgetter("deal.commission_rate")),
    Column("Reserved", attrgetter("deal.reserved_at")),
    Column("Invoiced", attrgetter("deal.invoiced_at")),
    Column("Paid", attrgetter("deal.paid_at")),
    Column("Payment reference", attrgetter("deal.payment_reference"), NAME_WIDTH),
]


async def fetch_all_pages(
    session: AsyncSession,
    query: QueryT,
    list_page: Callable[[AsyncSession, QueryT], Awaitable[Page[ItemT]]],
) -> list[ItemT]:
    """Return every item that matches the filters of query, ignoring its cursor and limit."""
    items: list[ItemT] = []
    cursor = None
    while True:
        page_query = query.model_copy(update={"cursor": cursor, "limit": EXPORT_PAGE_SIZE})
        page = await list_page(session, page_query)
        items.extend(page.items)
        cursor = page.next_cursor
        if cursor is None:
            return items


async def export_members(session: AsyncSession, query: AdminMemberQuery) -> bytes:
    members = await fetch_all_pages(session, query, list_all_members)
    return await to_thread(
        build_workbook, sheet_name="Members", columns=MEMBER_COLUMNS, records=members
    )


async def export_deals(session: AsyncSession, query: AdminDealQuery) -> bytes:
    deals = await fetch_all_pages(session, query, list_all_deals)
    return await to_thread(build_workbook, sheet_name="Deals", columns=DEAL_COLUMNS, records=deals)


async def export_payouts(session: AsyncSession, query: AdminPayoutQuery) -> bytes:
    """Export one row per member's share, so that the sum of the share column is the total owed."""
    deals = await fetch_all_pages(session, query, list_all_payouts)
    shares = [PayoutShare(deal, share) for deal in deals for share in deal.splits]
    return await to_thread(
        build_workbook, sheet_name="Payouts", columns=PAYOUT_COLUMNS, records=shares
    )
