"""Verification and replacement of passwords.

Unlike a service, these functions open short transactions of their own: a failed attempt must be
counted although its request fails, and no connection may be held while a password is hashed.
"""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from moftah.audit.service import write_audit_record
from moftah.auth import codes, rate_limits
from moftah.auth.errors import IncorrectPasswordError, InvalidCodeError, InvalidCredentialsError
from moftah.auth.passwords import hash_password, verify_password
from moftah.auth.schemas import CodeRedemption, Credentials, PasswordChange
from moftah.auth.service import AdminIdentity, MemberIdentity, revoke_account_sessions
from moftah.core.database import SessionFactory
from moftah.core.language import Language
from moftah.core.records import get_record
from moftah.core.settings import Settings
from moftah.members.models import Account, Member

SIGN_IN_ACTION = "sign_in"


@dataclass(frozen=True)
class CredentialContext:
    session_factory: SessionFactory
    settings: Settings
    client_address: str

    def build_limits(self, action: str, *, email: str) -> list[rate_limits.RateLimit]:
        return rate_limits.build_credential_limits(action, self.client_address, email=email)


async def attempt_password(
    context: CredentialContext, *, email: str, password: str
) -> Account | None:
    """Return the account of email if password matches, or else count a failed sign-in."""
    limits = context.build_limits(SIGN_IN_ACTION, email=email)
    async with context.session_factory.begin() as session:
        await rate_limits.require_remaining_attempt(session, limits)
        account = await session.scalar(select(Account).filter_by(email=email))

    is_match = await verify_password(password, account.password_hash if account else None)

    async with context.session_factory.begin() as session:
        if is_match:
            # Concurrent guesses can use up the limit while this one is being hashed.
            await rate_limits.require_remaining_attempt(session, limits)
        else:
            await rate_limits.count_attempt(session, limits)
    return account if is_match else None


async def lock_verified_account(session: AsyncSession, account: Account) -> Account | None:
    """Lock and return account, unless its password was replaced after it was verified."""
    accounts = await session.scalars(
        select(Account)
        .filter_by(id=account.id, password_hash=account.password_hash)
        .with_for_update(key_share=True)
    )
    return accounts.one_or_none()


@asynccontextmanager
async def verify_credentials(
    context: CredentialContext, credentials: Credentials
) -> AsyncIterator[tuple[AsyncSession, UUID]]:
    """Yield a transaction, and the id of the account that credentials match."""
    account = await attempt_password(
        context, email=credentials.email, password=credentials.password
    )
    async with context.session_factory.begin() as session:
        if account is None or not await lock_verified_account(session, account):
            raise InvalidCredentialsError("email or password is incorrect")
        yield session, account.id


async def request_reset(context: CredentialContext, *, email: str) -> None:
    """Mail a reset code if email has an account. The caller cannot tell whether it has."""
    async with context.session_factory.begin() as session:
        await rate_limits.count_attempt(session, context.build_limits("reset", email=email))
        result = await session.execute(
            select(Account, Member.language).outerjoin(Member).where(Account.email == email)
        )
        if row := result.one_or_none():
            await codes.send_reset_code(
                session,
                context.settings,
                account=row.Account,
                language=row.language or Language.ENGLISH,
            )


@asynccontextmanager
async def redeem_code(
    context: CredentialContext, redemption: CodeRedemption
) -> AsyncIterator[tuple[AsyncSession, UUID]]:
    """Yield the transaction that sets the password and revokes all sessions, and the account id."""
    email = redemption.email
    code_hash = codes.hash_code(redemption.code, secret_key=context.settings.secret_key)
    limits = context.build_limits("code", email=email)
    async with context.session_factory.begin() as session:
        await rate_limits.require_remaining_attempt(session, limits)
        account_id = await codes.attempt_code(session, email=email, code_hash=code_hash)
    if account_id is None:
        async with context.session_factory.begin() as session:
            await rate_limits.count_attempt(session, limits)
        raise InvalidCodeError

    password_hash = await hash_password(redemption.password)

    async with context.session_factory.begin() as session:
        account = await get_record(session, Account, account_id, for_update=True)
        # Of concurrent requests with one code, only the first finds it here.
        if code_hash not in await codes.revoke_codes(session, account_id=account_id):
            raise InvalidCodeError
        account.password_hash = password_hash
        await revoke_account_sessions(session, account_id=account_id)
        await rate_limits.clear_attempts(
            session,
            rate_limits.build_account_limit(SIGN_IN_ACTION, context.client_address, email=email),
        )
        yield session, account_id


async def change_password(
    context: CredentialContext, change: PasswordChange, *, caller: MemberIdentity | AdminIdentity
) -> None:
    """Replace the password, and revoke every session except the caller's."""
    account_id = caller.account_id
    async with context.session_factory.begin() as session:
        email = (await get_record(session, Account, account_id)).email

    verified_account = await attempt_password(
        context, email=email, password=change.current_password
    )
    if verified_account is None:
        raise IncorrectPasswordError
    password_hash = await hash_password(change.new_password)

    async with context.session_factory.begin() as session:
        account = await lock_verified_account(session, verified_account)
        if account is None:
            raise IncorrectPasswordError
        account.password_hash = password_hash
        await codes.revoke_codes(session, account_id=account_id)
        await revoke_account_sessions(
            session, account_id=account_id, kept_session_id=caller.auth_session_id
        )
        if isinstance(caller, AdminIdentity):
            write_audit_record(
                session, admin_id=caller.id, action="admin.password_changed", target_id=caller.id
            )
