"""Push tokens and the member's consent to push notifications."""

from uuid import UUID

from sqlalchemy import Select, delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from moftah.auth.models import AuthSession
from moftah.core.clock import get_now
from moftah.core.language import Language
from moftah.members.models import Member, MemberStatus
from moftah.notifications.models import PushDevice
from moftah.notifications.schemas import PushDeviceRegistration


async def register_device(
    session: AsyncSession, *, auth_session_id: UUID, registration: PushDeviceRegistration
) -> None:
    """Replace the session's token. A token that another session holds moves to this one."""
    await session.execute(delete(PushDevice).where(PushDevice.auth_session_id == auth_session_id))
    values = {"auth_session_id": auth_session_id, "platform": registration.platform}
    await session.execute(
        insert(PushDevice)
        .values(token=registration.token, **values)
        .on_conflict_do_update(index_elements=[PushDevice.token], set_=values)
    )


async def set_push_opt_in(session: AsyncSession, *, member_id: UUID, push_opt_in: bool) -> None:
    await session.execute(
        update(Member).where(Member.id == member_id).values(push_opt_in=push_opt_in)
    )


def select_push_targets() -> Select[PushDevice, Language]:
    """Select each signed-in device of an active member who opted in, with the member's language."""
    return (
        select(PushDevice, Member.language)
        .join(AuthSession, AuthSession.id == PushDevice.auth_session_id)
        .join(Member, Member.account_id == AuthSession.account_id)
        .where(
            Member.push_opt_in,
            Member.status == MemberStatus.ACTIVE,
            AuthSession.expires_at > get_now(),
        )
    )
