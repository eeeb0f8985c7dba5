import pytest
from sqlalchemy import select

from moftah.media.service import store_pdf
from moftah.quotes.erasure import erase_member_data
from moftah.quotes.models import Quote
from tests.factories.inventory import create_unit
from tests.factories.leads import create_lead
from tests.factories.members import create_member
from tests.factories.quotes import create_quote
from tests.support.api import list_item_ids


async def create_pdf(session, settings, *, owner):
    return await store_pdf(
        session,
        media_directory=settings.media_directory,
        content=b"%PDF-1.7",
        owner_account_id=owner.account_id,
    )


async def test_list_has_the_own_quotes_newest_first(client, session, member):
    older_quote = await create_quote(session, member_id=member.id)
    newer_quote = await create_quote(session, member_id=member.id)
    await create_quote(session)

    assert await list_item_ids(client, "/quotes") == [str(newer_quote.id), str(older_quote.id)]


@pytest.mark.parametrize("search_query", ["احمد", "b 204"])
async def test_search_matches_the_client_or_the_unit(client, session, member, search_query):
    lead = await create_lead(session, owner_id=member.id, name="أحمد سمير")
    unit = await create_unit(session, code="B-204")
    quote = await create_quote(session, member_id=member.id, lead_id=lead.id, unit_id=unit.id)
    await create_quote(session, member_id=member.id)

    assert await list_item_ids(client, "/quotes", searchQuery=search_query) == [str(quote.id)]


async def test_search_matches_the_quote_number(client, session, member):
    quote = await create_quote(session, member_id=member.id)
    await create_quote(session, member_id=member.id)

    assert await list_item_ids(client, "/quotes", searchQuery=f"Q-{quote.number}") == [
        str(quote.id)
    ]


@pytest.mark.parametrize("method", ["GET", "DELETE"])
async def test_quote_of_another_member_is_not_found(client, session, method):
    quote = await create_quote(session)

    response = await client.request(method, f"/quotes/{quote.id}")

    assert response.status_code == 404


async def test_quote_hides_the_phone_of_a_reassigned_lead(client, session, member):
    lead = await create_lead(session, owner_id=member.id)
    quote = await create_quote(session, member_id=member.id, lead_id=lead.id)
    lead.owner_id = (await create_member(session)).id
    await session.flush()

    response = await client.get(f"/quotes/{quote.id}")

    assert response.json()["clientPhone"] is None


async def test_attached_upload_becomes_the_pdf_url(client, session, settings, member):
    quote = await create_quote(session, member_id=member.id)
    pdf = await create_pdf(session, settings, owner=member)

    response = await client.put(f"/quotes/{quote.id}/pdf", json={"mediaId": str(pdf.id)})

    assert response.json()["pdfUrl"] == f"/media/{pdf.id}"


async def test_upload_of_another_member_cannot_be_attached(client, session, settings, member):
    quote = await create_quote(session, member_id=member.id)
    pdf = await create_pdf(session, settings, owner=await create_member(session))

    response = await client.put(f"/quotes/{quote.id}/pdf", json={"mediaId": str(pdf.id)})

    assert response.status_code == 422


async def test_deleted_quote_leaves_the_list(client, session, member):
    quote = await create_quote(session, member_id=member.id)

    await client.delete(f"/quotes/{quote.id}")

    assert await list_item_ids(client, "/quotes") == []


async def test_erasure_deletes_only_the_quotes_of_the_member(session, member):
    await create_quote(session, member_id=member.id)
    other_quote = await create_quote(session)

    await erase_member_data(session, member_id=member.id)

    assert list(await session.scalars(select(Quote.id))) == [other_quote.id]
