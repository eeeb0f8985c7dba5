from moftah.members.models import MemberStatus
from tests.factories.media import upload_file
from tests.factories.members import create_member
from tests.support.api import get_error, get_json


async def test_member_edits_the_phone_and_firm_name(client):
    await client.put("/me/details", json={"phone": "01100000001", "firmName": "Delta Realty"})

    profile = await get_json(client, "/me")

    assert (profile["phone"], profile["firmName"]) == ("+201100000001", "Delta Realty")


async def test_member_cannot_edit_the_license_number(client):
    details = {"phone": "01100000001", "firmName": None, "licenseNo": "EG-999"}

    response = await client.put("/me/details", json=details)

    assert response.json()["licenseNo"] == "EG-1"


async def test_member_sets_the_language(client):
    await client.put("/me/language", json={"language": "ar"})

    assert (await get_json(client, "/me"))["language"] == "ar"


async def test_upload_becomes_the_logo(client):
    upload = (await upload_file(client, "firm_logo")).json()

    await client.put("/me/logo", json={"logoId": upload["id"]})

    assert (await get_json(client, "/me"))["logoUrl"] == upload["url"]


async def test_another_members_upload_cannot_become_the_logo(client, sign_in, session):
    other_client = await sign_in(await create_member(session))
    upload = (await upload_file(other_client, "firm_logo")).json()

    response = await client.put("/me/logo", json={"logoId": upload["id"]})

    assert get_error(response) == (422, "unknown_upload")


async def test_support_contact_comes_from_the_settings(anonymous_client):
    response = await anonymous_client.get("/support")

    assert response.json() == {"phone": "+201000000000", "email": "support@example.com"}


async def test_member_list_has_only_other_active_members(client, session):
    await create_member(session, full_name="Tarek Amin")
    await create_member(session, full_name="Hassan Fouad", status=MemberStatus.SUSPENDED)

    response = await client.get("/members")

    assert [item["fullName"] for item in response.json()["items"]] == ["Tarek Amin"]


async def test_member_search_returns_no_contact_details(client, session):
    partner = await create_member(session, full_name="Tarek Amin")
    await create_member(session, full_name="Omar Mansour")

    response = await client.get("/members", params={"searchQuery": "amin"})

    assert response.json()["items"] == [
        {"id": str(partner.id), "fullName": "Tarek Amin", "firmName": None, "type": "broker"}
    ]
