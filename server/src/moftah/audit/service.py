from uuid import UUID

from pydantic_core import to_jsonable_python
from sqlalchemy.ext.asyncio import AsyncSession

from moftah.audit.models import AuditRecord
from moftah.core.models import JsonObject


def write_audit_record(
    session: AsyncSession,
    *,
    admin_id: UUID,
    action: str,
    target_id: UUID,
    details: JsonObject | None = None,
) -> None:
    """Record an admin's change in the caller's transaction.

    action has the form `<record type>.<past participle>`, such as `cil.approved`. details has
    camelCase keys and no personal data, because audit records outlive an account's deletion.
    """
    session.add(
        AuditRecord(
            admin_id=admin_id,
            action=action,
            target_id=target_id,
            details=to_jsonable_python(details or {}),
        )
    )
