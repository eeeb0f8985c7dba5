"""One-time codes for invitations and password resets."""

import hmac
import secrets
from datetime import timedelta
from urllib.parse import urljoin
from uuid import UUID

from pydantic import SecretStr
from sqlalchemy import delete, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from moftah.auth import messages
from moftah.auth.models import CodePurpose, OneTimeCode
from moftah.core.clock import get_now
from moftah.core.language import Language
from moftah.core.settings import Settings
from moftah.members.models import Account, Admin, Member
from moftah.outbox.service import enqueue_mail

CODE_LENGTH = 8
MAX_CODE_ATTEMPT_COUNT = 5
CODE_LIFETIMES = {
    CodePurpose.INVITATION: timedelta(days=7),
    CodePurpose.RESET: timedelta(minutes=15),
}


def hash_code(code: str, *, secret_key: SecretStr) -> str:
    """A keyed hash, because an unkeyed hash of 8 digits is reversed by enumeration."""
    return hmac.digest(secret_key.get_secret_value().encode(), code.encode(), "sha256").hex()


async def issue_code(
    session: AsyncSession, settings: Settings, *, account_id: UUID, purpose: CodePurpose
) -> str:
    """Return a new code, which replaces the account's earlier code of the same purpose."""
    code = str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
    values = {
        "code_hash": hash_code(code, secret_key=settings.secret_key),
        "attempt_count": 0,
        "expires_at": get_now() + CODE_LIFETIMES[purpose],
    }
    await session.execute(
        insert(OneTimeCode)
        .values(account_id=account_id, purpose=purpose, **values)
        .on_conflict_do_update(index_elements=["account_id", "purpose"], set_=values)
    )
    return code


async def send_member_invitation(session: AsyncSession, settings: Settings, member: Member) -> None:
    code = await issue_code(
        session, settings, account_id=member.account_id, purpose=CodePurpose.INVITATION
    )
    mail = messages.build_member_invitation_mail(
        recipient=member.email, language=member.language, code=code
    )
    enqueue_mail(session, mail)


async def send_admin_invitation(session: AsyncSession, settings: Settings, admin: Admin) -> None:
    code = await issue_code(
        session, settings, account_id=admin.account_id, purpose=CodePurpose.INVITATION
    )
    mail = messages.build_admin_invitation_mail(
        recipient=admin.email, console_url=urljoin(str(settings.public_url), "/console"), code=code
    )
    enqueue_mail(session, mail)


async def send_reset_code(
    session: AsyncSession, settings: Settings, *, account: Account, language: Language
) -> None:
    code = await issue_code(session, settings, account_id=account.id, purpose=CodePurpose.RESET)
    mail = messages.build_reset_mail(recipient=account.email, language=language, code=code)
    enqueue_mail(session, mail)


async def attempt_code(session: AsyncSession, *, email: str, code_hash: str) -> UUID | None:
    """Count an attempt on each usable code of email. Return the account's id if one matches."""
    result = await session.execute(
        update(OneTimeCode)
        .where(
            OneTimeCode.account_id == Account.id,
            Account.email == email,
            OneTimeCode.expires_at > get_now(),
            OneTimeCode.attempt_count < MAX_CODE_ATTEMPT_COUNT,
        )
        .values(attempt_count=OneTimeCode.attempt_count + 1)
        .returning(OneTimeCode.account_id, OneTimeCode.code_hash)
    )
    for account_id, stored_hash in result:
        if hmac.compare_digest(stored_hash, code_hash):
            return account_id
    return None


async def revoke_codes(session: AsyncSession, *, account_id: UUID) -> list[str]:
    """Delete the account's codes and return their hashes."""
    code_hashes = await session.scalars(
        delete(OneTimeCode).filter_by(account_id=account_id).returning(OneTimeCode.code_hash)
    )
    return list(code_hashes)
