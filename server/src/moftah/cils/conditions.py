"""SQL conditions on a CIL's status at the current instant, whether or not the expiry job ran."""

from sqlalchemy import ColumnElement, and_, or_

from moftah.cils.models import ACTIVE_CIL_STATUSES, Cil, CilStatus
from moftah.core.clock import get_now


def build_overdue_condition() -> ColumnElement[bool]:
    """Return a condition for the CILs that have expired but are still stored as `approved`."""
    return and_(Cil.status == CilStatus.APPROVED, Cil.expires_at <= get_now())


def build_status_condition(status: CilStatus) -> ColumnElement[bool]:
    if status == CilStatus.APPROVED:
        return and_(Cil.status == status, Cil.expires_at > get_now())
    if status == CilStatus.EXPIRED:
        return or_(Cil.status == status, build_overdue_condition())
    return Cil.status == status


def build_active_condition() -> ColumnElement[bool]:
    return or_(*map(build_status_condition, ACTIVE_CIL_STATUSES))
