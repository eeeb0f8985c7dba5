import pytest

from moftah.cobroke.erasure import erase_member_data
from tests.deals.api import list_notification_kinds
from tests.factories.catalog import create_project
from tests.factories.cobroke import create_offer, create_offer_request
from tests.factories.leads import create_lead
from tests.factories.members import create_member
from tests.support.api import get_error, get_json, list_item_ids

OFFER_BODY = {"kind": "have_client", "summary": "Cash buyer", "splitPct": 40}


async def post_request(client, offer, **fields):
    return await client.post(f"/offers/{offer.id}/requests", json=fields)


@pytest.fixture
async def offer(session):
    """The offer of another member."""
    return await create_offer(session)


@pytest.fixture
async def own_offer(session, member):
    return await create_offer(session, poster_id=member.id)


async def test_posted_offer_shows_other_members_the_share_of_the_taker(client, session, sign_in):
    await client.post("/offers", json=OFFER_BODY)

    other_client = await sign_in(await create_member(session))
    [offer] = (await get_json(other_client, "/offers"))["items"]
    assert (offer["summary"], offer["ownPct"]) == ("Cash buyer", 40)


@pytest.mark.parametrize("fields", [{"splitPct": 0}, {"splitPct": 100}, {"summary": " "}])
async def test_invalid_offer_is_refused(client, fields):
    assert (await client.post("/offers", json=OFFER_BODY | fields)).status_code == 422


async def test_board_is_filtered_by_kind(client, session, offer):
    unit_offer = await create_offer(session, kind="have_unit")

    assert await list_item_ids(client, "/offers", kind="have_unit") == [str(unit_offer.id)]


async def test_board_is_filtered_by_project(client, session, offer):
    project = await create_project(session)
    project_offer = await create_offer(session, project_id=project.id)

    assert await list_item_ids(client, "/offers", projectId=project.id) == [str(project_offer.id)]


@pytest.mark.parametrize("search_query", ["azure", "tarek", "5% down"])
async def test_board_is_searched(client, session, offer, search_query):
    matching_offer = await create_offer(
        session,
        poster_id=(await create_member(session, full_name="Tarek Amin")).id,
        project_id=(await create_project(session, name="Azure Bay")).id,
        summary="Chalet, 5% down",
    )

    offer_ids = await list_item_ids(client, "/offers", searchQuery=search_query)

    assert offer_ids == [str(matching_offer.id)]


async def test_board_omits_offers_of_suspended_members(client, session):
    await create_offer(session, poster_id=(await create_member(session, status="suspended")).id)

    assert await list_item_ids(client, "/offers") == []


async def test_own_list_has_posted_and_requested_offers(client, session, offer, own_offer):
    await create_offer(session)
    await post_request(client, offer)

    offer_ids = await list_item_ids(client, "/offers", scope="mine")

    assert offer_ids == [str(own_offer.id), str(offer.id)]


async def test_closed_offer_of_another_member_is_not_found(client, session):
    offer = await create_offer(session, status="closed")

    assert (await client.get(f"/offers/{offer.id}")).status_code == 404


async def test_open_offer_reveals_no_phone(client, offer):
    assert "+20" not in (await post_request(client, offer)).raise_for_status().text


async def test_open_offer_reveals_no_other_request(client, session, offer):
    await create_offer_request(session, offer_id=offer.id)

    detail = (await post_request(client, offer)).json()

    assert (detail["pendingRequests"], detail["pendingRequestCount"]) == ([], 0)


async def test_member_cannot_pick_up_their_own_offer(client, own_offer):
    assert get_error(await post_request(client, own_offer)) == (409, "own_offer")


async def test_closed_offer_cannot_be_picked_up(client, session):
    offer = await create_offer(session, status="closed")

    assert get_error(await post_request(client, offer)) == (409, "offer_not_open")


async def test_poster_sees_the_message_of_a_request(client, session, sign_in, own_offer):
    await post_request(await sign_in(await create_member(session)), own_offer, message="Call me")

    [request] = (await get_json(client, f"/offers/{own_offer.id}"))["pendingRequests"]
    assert request["message"] == "Call me"


async def test_repeated_request_notifies_the_poster_once(client, session, offer):
    await post_request(client, offer)
    await post_request(client, offer)

    assert await list_notification_kinds(session, offer.poster_id) == ["cobroke_requested"]


async def test_request_on_a_unit_offer_must_name_a_lead(client, session):
    offer = await create_offer(session, kind="have_unit")

    assert get_error(await post_request(client, offer)) == (422, "offer_lead_required")


async def test_request_cannot_name_the_lead_of_another_member(client, session):
    offer = await create_offer(session, kind="have_unit")
    lead = await create_lead(session)

    assert (await post_request(client, offer, leadId=str(lead.id))).status_code == 404


async def test_withdrawn_request_leaves_the_own_list(client, offer):
    await post_request(client, offer)

    await client.delete(f"/offers/{offer.id}/requests/mine")

    assert await list_item_ids(client, "/offers", scope="mine") == []


async def test_withdrawn_request_can_be_sent_again(client, session, member, offer):
    await create_offer_request(
        session, offer_id=offer.id, requester_id=member.id, status="withdrawn"
    )

    assert (await post_request(client, offer)).json()["ownRequest"]["status"] == "pending"


async def test_declined_request_cannot_be_sent_again(client, session, member, offer):
    await create_offer_request(
        session, offer_id=offer.id, requester_id=member.id, status="declined"
    )

    assert get_error(await post_request(client, offer)) == (409, "offer_request_declined")


@pytest.mark.parametrize("path", ["requests/{request_id}/rejection", "closure"])
async def test_declining_or_closing_notifies_the_requester(client, session, own_offer, path):
    request = await create_offer_request(session, offer_id=own_offer.id)

    response = await client.post(f"/offers/{own_offer.id}/{path.format(request_id=request.id)}")

    assert response.json()["pendingRequests"] == []
    assert await list_notification_kinds(session, request.requester_id) == ["cobroke_declined"]


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("POST", "closure"),
        ("POST", "requests/{request_id}/acceptance"),
        ("POST", "requests/{request_id}/rejection"),
        ("DELETE", "requests/mine"),
        ("DELETE", "split"),
    ],
)
async def test_change_by_an_uninvolved_member_is_not_found(client, session, offer, method, path):
    request = await create_offer_request(session, offer_id=offer.id)
    url = f"/offers/{offer.id}/{path.format(request_id=request.id)}"

    assert (await client.request(method, url, json={})).status_code == 404


async def test_admin_closes_an_offer(admin_client, client, offer):
    await admin_client.post(f"/admin/offers/{offer.id}/closure")

    assert await list_item_ids(client, "/offers") == []


async def test_closure_by_an_admin_notifies_the_poster(admin_client, client, own_offer):
    await admin_client.post(f"/admin/offers/{own_offer.id}/closure")

    [notification] = (await get_json(client, "/notifications"))["items"]
    assert "The network team closed your offer" in str(notification["title"])


async def test_erasure_closes_and_empties_the_offers_of_the_member(session, offer):
    await erase_member_data(session, member_id=offer.poster_id)

    await session.refresh(offer)
    assert (offer.status, offer.summary) == ("closed", "")


async def test_erasure_withdraws_and_empties_the_requests_of_the_member(session, offer):
    request = await create_offer_request(session, offer_id=offer.id, message="Call me")

    await erase_member_data(session, member_id=request.requester_id)

    await session.refresh(request)
    assert (request.status, request.message) == ("withdrawn", None)
