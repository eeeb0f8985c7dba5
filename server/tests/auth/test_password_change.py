from moftah.auth.passwords import PASSWORD_CONTEXT
from tests.factories.members import PASSWORD
from tests.support.access import NEW_PASSWORD, log_in
from tests.support.api import get_error

CHANGE = {"currentPassword": PASSWORD, "newPassword": NEW_PASSWORD}


async def test_member_signs_in_with_the_new_password(client, anonymous_client, member):
    await client.post("/auth/password", json=CHANGE)

    assert (await log_in(anonymous_client, member.email, NEW_PASSWORD)).status_code == 200


async def test_admin_signs_in_with_the_new_password(admin_client, anonymous_client, admin):
    await admin_client.post("/admin/auth/password", json=CHANGE)

    response = await log_in(anonymous_client, admin.email, NEW_PASSWORD, "/admin/auth/login")

    assert response.status_code == 200


async def test_change_signs_out_only_the_other_devices(client, sign_in, member):
    other_device = await sign_in(member)

    await client.post("/auth/password", json=CHANGE)

    assert (await client.get("/me")).status_code == 200
    assert (await other_device.get("/me")).status_code == 401


async def test_wrong_current_password_is_invalid_input(client):
    response = await client.post("/auth/password", json=CHANGE | {"currentPassword": "wrong"})

    assert get_error(response) == (422, "incorrect_password")


async def test_hashing_holds_no_database_connection(app, client, member, monkeypatch):
    pool = app.state.session_factory.kw["bind"].pool
    connection_counts = []

    def record_connection_count(*_):
        connection_counts.append(pool.checkedout())
        return "password-hash"

    monkeypatch.setattr(PASSWORD_CONTEXT, "verify", record_connection_count)
    monkeypatch.setattr(PASSWORD_CONTEXT, "hash", record_connection_count)

    await log_in(client, member.email)
    await client.post("/auth/password", json=CHANGE)

    assert connection_counts == [0, 0, 0]
