import asyncio
from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import select

from moftah.auth.models import OneTimeCode
from moftah.core.clock import get_now
from moftah.core.language import Language
from moftah.members.models import MemberStatus
from moftah.outbox.jobs import deliver_mail
from tests.factories.members import create_member
from tests.support.access import NEW_PASSWORD, log_in, receive_code, receive_mail, redeem_code
from tests.support.api import get_error

WRONG_CODE = "0"


@pytest.fixture
async def code(anonymous_client, member, job_context, smtp_server):
    await anonymous_client.post("/auth/reset", json={"email": member.email})
    return await receive_code(job_context, smtp_server)


async def test_mailed_code_sets_the_password(anonymous_client, member, code):
    await redeem_code(anonymous_client, member.email, code)

    response = await log_in(anonymous_client, member.email, NEW_PASSWORD)

    assert response.status_code == 200


async def test_reset_revokes_all_sessions(anonymous_client, client, member, code):
    await redeem_code(anonymous_client, member.email, code)

    assert (await client.get("/me")).status_code == 401


async def test_code_accepts_spaces_and_arabic_indic_digits(anonymous_client, member, code):
    typed_code = f" {code[:4]} {code[4:]}".translate(str.maketrans("0123456789", "٠١٢٣٤٥٦٧٨٩"))

    response = await redeem_code(anonymous_client, member.email, typed_code)

    assert response.status_code == 200


async def test_code_works_once_for_concurrent_requests(anonymous_client, member, code):
    responses = await asyncio.gather(
        *(redeem_code(anonymous_client, member.email, code) for _ in range(3))
    )

    assert sorted(response.status_code for response in responses) == [200, 422, 422]


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 422)])
async def test_code_allows_five_attempts(
    anonymous_client, member, code, failure_count, expected_status
):
    await asyncio.gather(
        *(redeem_code(anonymous_client, member.email, WRONG_CODE) for _ in range(failure_count))
    )

    response = await redeem_code(anonymous_client, member.email, code)

    assert response.status_code == expected_status


@pytest.mark.parametrize(("elapsed_minutes", "expected_status"), [(14, 200), (15, 422)])
async def test_code_expires_after_15_minutes(
    anonymous_client, member, job_context, smtp_server, elapsed_minutes, expected_status
):
    with time_machine.travel(get_now(), tick=False) as clock:
        await anonymous_client.post("/auth/reset", json={"email": member.email})
        code = await receive_code(job_context, smtp_server)
        clock.shift(timedelta(minutes=elapsed_minutes))

        response = await redeem_code(anonymous_client, member.email, code)

    assert response.status_code == expected_status


async def test_new_code_replaces_the_previous_one(anonymous_client, member, code):
    await anonymous_client.post("/auth/reset", json={"email": member.email})

    response = await redeem_code(anonymous_client, member.email, code)

    assert get_error(response) == (422, "invalid_code")


async def test_code_does_not_open_another_account(anonymous_client, session, code):
    other_member = await create_member(session)

    response = await redeem_code(anonymous_client, other_member.email, code)

    assert get_error(response) == (422, "invalid_code")


async def test_short_password_does_not_use_up_the_code(anonymous_client, member, code):
    await redeem_code(anonymous_client, member.email, code, "short")

    response = await redeem_code(anonymous_client, member.email, code)

    assert response.status_code == 200


async def test_code_is_stored_hashed(session, code):
    assert code not in await session.scalar(select(OneTimeCode.code_hash))


async def test_code_does_not_sign_in_a_suspended_member(anonymous_client, session, member, code):
    member.status = MemberStatus.SUSPENDED
    await session.flush()

    response = await redeem_code(anonymous_client, member.email, code)

    assert get_error(response) == (403, "access_not_active")


async def test_unknown_email_is_accepted_without_mail(anonymous_client, job_context, smtp_server):
    response = await anonymous_client.post("/auth/reset", json={"email": "unknown@example.com"})
    await deliver_mail(job_context)

    assert (response.status_code, smtp_server.messages) == (204, [])


async def test_mail_is_in_the_members_language(anonymous_client, session, job_context, smtp_server):
    member = await create_member(session, language=Language.ARABIC)
    await anonymous_client.post("/auth/reset", json={"email": member.email})

    message = await receive_mail(job_context, smtp_server)

    assert message["Subject"] == "إعادة تعيين كلمة المرور في مفتاح"


async def test_admin_reset_signs_in_to_the_console(
    anonymous_client, admin, job_context, smtp_server
):
    await anonymous_client.post("/admin/auth/reset", json={"email": admin.email})
    code = await receive_code(job_context, smtp_server)

    await redeem_code(anonymous_client, admin.email, code, path="/admin/auth/reset/confirm")

    assert (await anonymous_client.get("/admin/auth/me")).json()["id"] == str(admin.id)
