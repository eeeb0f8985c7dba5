"""The units that saved searches are checked against."""

from datetime import datetime

from sqlalchemy import CTE, delete, func, literal, select
from sqlalchemy.dialects.postgresql import Insert, insert
from sqlalchemy.ext.asyncio import AsyncSession

from moftah.alerts.models import MatchCandidate
from moftah.inventory.badges import BADGE_DURATION
from moftah.inventory.models import Unit

# A price drop that a later sync has undone is not reported.
IS_CURRENT_CANDIDATE = (MatchCandidate.unit_id == Unit.id) & (
    MatchCandidate.is_released | (Unit.price_egp < MatchCandidate.previous_price_egp)
)


def build_candidate_upsert(changes: CTE, *, found_at: datetime) -> Insert:
    candidates = select(
        changes.c.unit_id,
        changes.c.is_released,
        changes.c.previous_price_egp,
        literal(found_at).label("found_at"),
    ).where(changes.c.is_released | (changes.c.price_egp < changes.c.previous_price_egp))
    upsert = insert(MatchCandidate).from_select(candidates.selected_columns.keys(), candidates)
    return upsert.on_conflict_do_update(
        index_elements=[MatchCandidate.unit_id],
        set_={
            "is_released": MatchCandidate.is_released | upsert.excluded.is_released,
            "previous_price_egp": func.greatest(
                MatchCandidate.previous_price_egp, upsert.excluded.previous_price_egp
            ),
            "found_at": upsert.excluded.found_at,
        },
    )


async def delete_expired_candidates(session: AsyncSession, *, now: datetime) -> None:
    await session.execute(
        delete(MatchCandidate).where(MatchCandidate.found_at < now - BADGE_DURATION)
    )
