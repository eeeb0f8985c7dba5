"""A server without a worker, so that no generated URL is fetched and no mail is sent."""

from dataclasses import dataclass

import pytest
from pydantic.alias_generators import to_camel
from pydantic_core import to_jsonable_python
from sqlalchemy import NullPool, create_engine

from moftah.auth.dependencies import ADMIN_COOKIE_NAME
from moftah.auth.service import issue_token
from moftah.auth.tokens import Audience
from moftah.core.database import build_sqlalchemy_url
from tests.factories.members import create_admin, create_member
from tests.faults.fuzzing.records import create_records
from tests.faults.fuzzing.snapshot import DatabaseSnapshot
from tests.support.database import delete_all_rows


@dataclass
class Dataset:
    headers_by_role: dict
    values_by_operation: dict
    snapshot: DatabaseSnapshot

    def get_permitted_headers(self, operation):
        return self.headers_by_role["admin" if operation.path.startswith("/admin/") else "member"]

    def get_known_values(self, operation):
        """Return the values for operation under both their snake_case and camelCase names."""
        values = self.values_by_operation["*"] | self.values_by_operation.get(
            operation.definition.raw["operationId"], {}
        )
        return values | {to_camel(name): value for name, value in values.items()}

    def undo_request(self, operation):
        """Restore the records, sessions and rate limit counters that a request can change."""
        if operation.method.upper() != "GET":
            self.snapshot.restore_rows()


@pytest.fixture(scope="module")
async def dataset(running_app, settings):
    session_factory = running_app.state.session_factory
    await delete_all_rows(session_factory)
    async with session_factory.begin() as session:
        member, admin = await create_member(session), await create_admin(session)
        member_token, admin_token = [
            await issue_token(
                session,
                account_id=caller.account_id,
                audience=audience,
                secret_key=settings.secret_key,
            )
            for caller, audience in [(member, Audience.MEMBER), (admin, Audience.ADMIN)]
        ]
        values = to_jsonable_python(await create_records(session, settings, member, admin))
    headers_by_role = {
        "member": {"Authorization": f"Bearer {member_token}"},
        "admin": {"Cookie": f"{ADMIN_COOKIE_NAME}={admin_token}"},
    }
    engine = create_engine(build_sqlalchemy_url(settings.database_url), poolclass=NullPool)
    with engine.connect() as connection:
        yield Dataset(headers_by_role, values, DatabaseSnapshot(connection))
