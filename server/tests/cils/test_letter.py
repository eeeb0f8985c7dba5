import pytest
from sqlalchemy import select, update

from moftah.catalog.models import Developer
from moftah.outbox.models import OutboxMessage


@pytest.fixture
async def cil_email(session, project):
    await session.execute(update(Developer).values(cil_email="cil@example.com"))


async def list_queued_mail(session):
    return list(await session.scalars(select(OutboxMessage.payload).filter_by(channel="mail")))


@pytest.mark.usefixtures("cil_email")
async def test_letter_goes_to_the_developer_with_replies_to_the_member(
    client, session, member, registration
):
    await client.post("/cils", json=registration)

    [mail] = await list_queued_mail(session)
    assert (mail["recipient"], mail["reply_to"]) == ("cil@example.com", member.email)


@pytest.mark.usefixtures("cil_email")
async def test_letter_names_the_client_project_and_broker(client, session, registration):
    await client.post("/cils", json=registration)

    [mail] = await list_queued_mail(session)
    assert set(mail["text_body"].splitlines()) >= {
        "Project: Lotus Park",
        "Client: Mona Adel",
        "Client's phone: +201000000001",
        "Broker: Test Broker",
    }


@pytest.mark.usefixtures("cil_email")
async def test_name_with_a_line_break_stays_on_one_line(client, session, lead, registration):
    await client.patch(f"/leads/{lead.id}", json={"name": "Mona\r\n{project} <b>"})

    await client.post("/cils", json=registration)

    [mail] = await list_queued_mail(session)
    assert "Client: Mona {project} <b>" in mail["text_body"].splitlines()


async def test_developer_without_an_address_gets_no_letter(client, session, registration):
    response = await client.post("/cils", json=registration)

    assert response.json()["isLetterMailed"] is False
    assert await list_queued_mail(session) == []
