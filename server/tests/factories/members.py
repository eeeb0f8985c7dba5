from uuid import uuid4

from passlib.hash import bcrypt_sha256

from moftah.members.models import Account, Admin, Member, MemberType
from tests.factories.base import insert_record

PASSWORD = "test-password"
MIN_BCRYPT_ROUNDS = 4


async def create_account(session, *, email=None, password=PASSWORD):
    account = Account(
        email=email or f"{uuid4().hex}@example.com",
        password_hash=bcrypt_sha256.using(rounds=MIN_BCRYPT_ROUNDS).hash(password),
    )
    return await insert_record(session, account)


async def create_member(session, *, email=None, password=PASSWORD, **overrides):
    defaults = {
        "account": await create_account(session, email=email, password=password),
        "type": MemberType.BROKER,
        "full_name": "Test Broker",
        "phone": "+201000000100",
        "license_no": "EG-1",
    }
    return await insert_record(session, Member(**defaults | overrides))


async def create_admin(session, *, email=None, password=PASSWORD, **overrides):
    defaults = {
        "account": await create_account(session, email=email, password=password),
        "full_name": "Test Admin",
    }
    return await insert_record(session, Admin(**defaults | overrides))
