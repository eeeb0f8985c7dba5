"""The columns behind the New and Price drop badges."""

from datetime import timedelta

from sqlalchemy import func, select

from moftah.inventory.models import Unit, UnitPriceChange

BADGE_DURATION = timedelta(days=7)
BADGE_START = func.now() - BADGE_DURATION

# Comparing with this price means that undoing a recent rise is not a price drop.
PRICE_AT_BADGE_START = (
    select(UnitPriceChange.previous_price_egp)
    .where(UnitPriceChange.unit_id == Unit.id, UnitPriceChange.changed_at > BADGE_START)
    .order_by(UnitPriceChange.changed_at)
    .limit(1)
    .scalar_subquery()
)

BADGE_COLUMNS = (
    (Unit.released_at > BADGE_START).is_(True).label("is_new"),
    func.nullif(func.greatest(PRICE_AT_BADGE_START - Unit.price_egp, 0), 0).label("price_drop_egp"),
)
