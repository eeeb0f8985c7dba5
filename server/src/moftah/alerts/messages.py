"""The notifications about matching, repriced and unlisted units."""

from typing import NamedTuple
from uuid import UUID

from pydantic import BaseModel

from moftah.core.language import LocalizedText
from moftah.notifications.models import NotificationKind
from moftah.notifications.service import NotificationContent


class MatchCount(NamedTuple):
    lead_id: UUID
    lead_name: str
    unit_count: int
    lowest_price_egp: int


class UnitChange(BaseModel, from_attributes=True):
    unit_id: UUID
    project_name: str
    code: str
    is_listed: bool
    previous_price_egp: int
    price_egp: int
    # False if the member has only quoted the unit.
    has_deal: bool


def build_matches_notification(matches: MatchCount) -> NotificationContent:
    count, price = f"{matches.unit_count:,}", f"{matches.lowest_price_egp:,}"
    if matches.unit_count == 1:
        body = LocalizedText(
            en=f"1 new or cheaper unit, at EGP {price}.",
            ar=f"وحدة جديدة أو انخفض سعرها، بسعر {price} ج.م",
        )
    else:
        body = LocalizedText(
            en=f"{count} new or cheaper units, from EGP {price}.",
            ar=f"وحدات جديدة أو انخفض سعرها: {count}، تبدأ من {price} ج.م",
        )
    return NotificationContent(
        kind=NotificationKind.LEAD_MATCHES_FOUND,
        ref_id=matches.lead_id,
        title=LocalizedText(
            en=f"New matches for {matches.lead_name}", ar=f"وحدات تناسب {matches.lead_name}"
        ),
        body=body,
    )


def build_unit_change_notification(change: UnitChange) -> NotificationContent:
    unit = f"{change.project_name} · {change.code}"
    if change.has_deal:
        subject = LocalizedText(en="A unit in your deal", ar="وحدة في صفقتك")
    else:
        subject = LocalizedText(en="A unit you quoted", ar="وحدة عرضتها على عميل")
    if not change.is_listed:
        return NotificationContent(
            kind=NotificationKind.UNIT_UNLISTED,
            ref_id=change.unit_id,
            title=LocalizedText(
                en=f"{subject.en} is no longer listed", ar=f"{subject.ar} لم تعد معروضة"
            ),
            body=LocalizedText(
                en=f"Check with the developer about {unit}.", ar=f"راجع المطوّر بخصوص {unit}"
            ),
        )
    price, previous_price = f"{change.price_egp:,}", f"{change.previous_price_egp:,}"
    return NotificationContent(
        kind=NotificationKind.UNIT_REPRICED,
        ref_id=change.unit_id,
        title=LocalizedText(en=f"{subject.en} was repriced", ar=f"تغيّر سعر {subject.ar}"),
        body=LocalizedText(
            en=f"{unit} is now EGP {price}. It was EGP {previous_price}.",
            ar=f"سعر {unit} الآن {price} ج.م بدلًا من {previous_price} ج.م",
        ),
    )
