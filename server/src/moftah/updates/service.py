from uuid import UUID, uuid4

from cryptography.hazmat.primitives.asymmetric.rsa import RSAPrivateKey
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from moftah.core.clock import get_now
from moftah.updates.errors import ReleaseError
from moftah.updates.models import AppUpdate, UpdateKind, UpdatePlatform
from moftah.updates.protocol import Manifest, ManifestContent, RollbackDirective, RollbackParameters
from moftah.updates.signing import sign_body


async def find_current_update(
    session: AsyncSession, *, platform: UpdatePlatform, runtime_version: str
) -> AppUpdate | None:
    updates = await session.scalars(
        select(AppUpdate)
        .where(AppUpdate.platform == platform, AppUpdate.runtime_version == runtime_version)
        .order_by(AppUpdate.created_at.desc())
        .limit(1)
    )
    return updates.first()


async def publish_update(
    session: AsyncSession,
    *,
    platform: UpdatePlatform,
    content: ManifestContent,
    signing_key: RSAPrivateKey,
) -> None:
    current_update = await find_current_update(
        session, platform=platform, runtime_version=content.runtime_version
    )
    session.add(
        build_signed_update(
            platform=platform,
            runtime_version=content.runtime_version,
            content=content,
            rollback_target_id=current_update.id if current_update else None,
            signing_key=signing_key,
        )
    )


async def roll_back_update(
    session: AsyncSession,
    *,
    platform: UpdatePlatform,
    runtime_version: str,
    signing_key: RSAPrivateKey,
) -> None:
    """Publish the previous content again: phones accept only an update newer than their own."""
    current_update = await find_current_update(
        session, platform=platform, runtime_version=runtime_version
    )
    if current_update is None or current_update.kind is UpdateKind.DIRECTIVE:
        raise ReleaseError(f"runtime_version={runtime_version} has no update to roll back")

    target = await session.scalar(
        select(AppUpdate).where(
            AppUpdate.id == current_update.rollback_target_id, AppUpdate.kind == UpdateKind.MANIFEST
        )
    )
    session.add(
        build_signed_update(
            platform=platform,
            runtime_version=runtime_version,
            content=ManifestContent.model_validate_json(target.body) if target else None,
            rollback_target_id=target.rollback_target_id if target else None,
            signing_key=signing_key,
        )
    )


def build_signed_update(
    *,
    platform: UpdatePlatform,
    runtime_version: str,
    content: ManifestContent | None,
    rollback_target_id: UUID | None,
    signing_key: RSAPrivateKey,
) -> AppUpdate:
    """Return a manifest for content, or for content=None a directive to run the embedded bundle."""
    update_id, now = uuid4(), get_now()
    message = (
        Manifest(**dict(content), id=update_id, created_at=now)
        if content
        else RollbackDirective(parameters=RollbackParameters(commit_time=now))
    )
    body = message.model_dump_json(by_alias=True)
    return AppUpdate(
        id=update_id,
        platform=platform,
        runtime_version=runtime_version,
        kind=UpdateKind.MANIFEST if content else UpdateKind.DIRECTIVE,
        body=body,
        signature=sign_body(body, signing_key),
        rollback_target_id=rollback_target_id,
        created_at=now,
    )
