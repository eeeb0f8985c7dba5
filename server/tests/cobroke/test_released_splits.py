from moftah.deals.erasure import erase_member_data
from tests.cobroke.api import get_match_status, start_deal
from tests.deals.api import list_amounts, list_notification_kinds
from tests.factories.cobroke import create_offer
from tests.support.api import get_error, list_item_ids


async def test_released_split_no_longer_attaches(
    client, partner_client, session, lead, waiting_offer
):
    await partner_client.delete(f"/offers/{waiting_offer.id}/split")

    assert list_amounts(await start_deal(client, session, lead)) == [125_000]


async def test_release_notifies_the_owner(partner_client, session, member, waiting_offer):
    await partner_client.delete(f"/offers/{waiting_offer.id}/split")

    assert await list_notification_kinds(session, member.id) == ["cobroke_released"]


async def test_owner_cannot_release_the_split(client, waiting_offer):
    response = await client.delete(f"/offers/{waiting_offer.id}/split")

    assert get_error(response) == (409, "split_not_releasable")


async def test_attached_split_cannot_be_released(
    client, partner_client, session, lead, waiting_offer
):
    await start_deal(client, session, lead)

    response = await partner_client.delete(f"/offers/{waiting_offer.id}/split")

    assert get_error(response) == (409, "split_not_releasable")


async def test_admin_lists_waiting_matches(admin_client, session, waiting_offer):
    await create_offer(session)

    offer_ids = await list_item_ids(admin_client, "/admin/offers", isWaiting=True)

    assert offer_ids == [str(waiting_offer.id)]


async def test_admin_releases_a_waiting_split(admin_client, client, waiting_offer):
    await admin_client.delete(f"/admin/offers/{waiting_offer.id}/split")

    assert await get_match_status(client, waiting_offer) == "released"


async def test_share_that_an_admin_removes_is_released(
    admin_client, client, session, lead, partner, waiting_offer
):
    deal = await start_deal(client, session, lead)

    await admin_client.delete(f"/admin/deals/{deal['id']}/splits/{partner.id}")

    assert await get_match_status(client, waiting_offer) == "released"


async def test_erasure_releases_a_waiting_split(client, session, partner, waiting_offer):
    await erase_member_data(session, member_id=partner.id)

    assert await get_match_status(client, waiting_offer) == "released"
