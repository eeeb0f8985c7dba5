"""The end of an approved CIL: the advance warning, and the stored `expired` status."""

from uuid import UUID

from sqlalchemy import Select
from sqlalchemy.ext.asyncio import AsyncSession

from moftah.cils.conditions import build_overdue_condition, build_status_condition
from moftah.cils.messages import build_expiry_notification, build_expiry_warning_notification
from moftah.cils.models import EXPIRY_WARNING_PERIOD, Cil, CilStatus
from moftah.cils.service import select_cils
from moftah.core.clock import get_now
from moftah.notifications.service import notify_member

BATCH_SIZE = 1_000


def select_unlocked_batch() -> Select[Cil]:
    return (
        select_cils()
        .order_by(Cil.expires_at)
        .limit(BATCH_SIZE)
        .with_for_update(of=Cil, skip_locked=True)
    )


async def mark_cil_expired(session: AsyncSession, cil: Cil) -> None:
    cil.status = CilStatus.EXPIRED
    await notify_member(session, member_id=cil.member_id, content=build_expiry_notification(cil))


async def expire_overdue_cil(session: AsyncSession, *, phone: str, project_id: UUID) -> None:
    """Expire the overdue CIL of phone and project_id, waiting for a transaction that locks it."""
    cil = await session.scalar(
        select_cils()
        .where(Cil.phone == phone, Cil.project_id == project_id, build_overdue_condition())
        .with_for_update(of=Cil)
    )
    if cil:
        await mark_cil_expired(session, cil)


async def expire_overdue_cils(session: AsyncSession) -> None:
    for cil in await session.scalars(select_unlocked_batch().where(build_overdue_condition())):
        await mark_cil_expired(session, cil)


async def send_expiry_warnings(session: AsyncSession) -> None:
    expiring_cils = await session.scalars(
        select_unlocked_batch().where(
            build_status_condition(CilStatus.APPROVED),
            Cil.expires_at <= get_now() + EXPIRY_WARNING_PERIOD,
            ~Cil.is_expiry_warning_sent,
        )
    )
    for cil in expiring_cils:
        cil.is_expiry_warning_sent = True
        await notify_member(
            session, member_id=cil.member_id, content=build_expiry_warning_notification(cil)
        )
