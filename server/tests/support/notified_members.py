from sqlalchemy import select

from moftah.notifications.models import Notification


async def list_notified_member_ids(session, kind):
    """Return the recipient of each notification of kind, with repetitions."""
    return list(await session.scalars(select(Notification.member_id).filter_by(kind=kind)))
