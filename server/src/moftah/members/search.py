"""Lists of members, for other members and for admins."""

from uuid import UUID

from sqlalchemy import ColumnElement, Select, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute, contains_eager

from moftah.core.pagination import Page, fetch_page
from moftah.core.search import build_phone_condition, build_substring_condition
from moftah.core.text import build_search_key
from moftah.members.models import Account, Member, MemberDetails, MemberStatus
from moftah.members.schemas import AdminMember, AdminMemberQuery, MemberReference, PersonQuery


def build_details_condition(
    model: type[MemberDetails], *, email_column: InstrumentedAttribute[str], search_query: str
) -> ColumnElement[bool]:
    """Match search_query against a name, email, firm, licence number or phone number."""
    condition = build_substring_condition(
        search_query, email_column, model.firm_name, model.license_no
    )
    if search_key := build_search_key(search_query):
        condition |= model.search_key.contains(search_key)
        condition |= build_phone_condition(search_key, model.phone)
    return condition


async def list_other_members(
    session: AsyncSession, query: PersonQuery, *, member_id: UUID
) -> Page[MemberReference]:
    statement = select(Member.id, Member.full_name, Member.firm_name, Member.type).where(
        Member.status == MemberStatus.ACTIVE, Member.id != member_id
    )
    if query.search_query:
        search_key = build_search_key(query.search_query)
        statement = statement.where(Member.search_key.contains(search_key))
    return await fetch_page(
        session,
        statement,
        query=query,
        sort_columns=[Member.search_key, Member.id],
        build_item=MemberReference.model_validate,
    )


def select_all_members(query: AdminMemberQuery) -> Select[Member]:
    """Select the members that match query, without those whose deletion is complete."""
    statement = select(Member).join(Member.account).where(Member.deleted_at.is_(None))
    if query.search_query:
        statement = statement.where(
            build_details_condition(
                Member, email_column=Account.email, search_query=query.search_query
            )
        )
    if query.status:
        statement = statement.where(Member.status == query.status)
    if query.type:
        statement = statement.where(Member.type == query.type)
    if query.has_deletion_request is not None:
        has_request = Member.deletion_requested_at.is_not(None)
        statement = statement.where(has_request if query.has_deletion_request else ~has_request)
    return statement


async def list_all_members(session: AsyncSession, query: AdminMemberQuery) -> Page[AdminMember]:
    return await fetch_page(
        session,
        select_all_members(query).options(contains_eager(Member.account)),
        query=query,
        sort_columns=[Member.search_key, Member.id],
        build_item=lambda row: AdminMember.model_validate(row.Member),
    )
