"""Open offers, pending requests, and matches with and without a deal."""

from datetime import timedelta
from decimal import Decimal
from typing import NamedTuple

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.context import DemoContext
from moftah.cobroke.matches import accept_request
from moftah.cobroke.models import OfferKind
from moftah.cobroke.records import lock_offer
from moftah.cobroke.schemas import OfferCreate, OfferRequestCreate
from moftah.cobroke.service import create_offer, send_request
from moftah.core.clock import get_now
from moftah.leads.models import Lead
from moftah.notifications.models import Notification


class DemoOffer(NamedTuple):
    poster_name: str
    kind: OfferKind
    project_name: str | None
    split_pct: int
    age: timedelta
    summary: str
    requester_names: tuple[str, ...] = ()
    # The lead that the side with the client names.
    client_name: str | None = None
    is_matched: bool = False


OFFERS = [
    DemoOffer(
        "Tarek Amin",
        OfferKind.HAVE_CLIENT,
        "Palm Terrace",
        split_pct=40,
        age=timedelta(minutes=20),
        summary="Cash buyer for a standalone villa, up to 25M. Wants to sign this month.",
    ),
    DemoOffer(
        "Rana Ezzat",
        OfferKind.HAVE_UNIT,
        "Azure Bay",
        split_pct=50,
        age=timedelta(hours=2),
        summary="First-row chalet, 3 beds, held with the developer until Thursday.",
        requester_names=("Nour Salem",),
        client_name="Karim Fathy",
    ),
    DemoOffer(
        "Omar Mansour",
        OfferKind.HAVE_CLIENT,
        None,
        split_pct=30,
        age=timedelta(hours=26),
        summary="Clinic in New Cairo, 60 to 80 m², delivery by 2028.",
    ),
    DemoOffer(
        "Nour Salem",
        OfferKind.HAVE_CLIENT,
        None,
        split_pct=35,
        age=timedelta(hours=30),
        summary="Investor looking for a 120 m² office in the New Capital, with two parking spaces.",
        requester_names=("Mostafa Gaber", "Laila Hegazy"),
    ),
    DemoOffer(
        "هبة الشريف",
        OfferKind.HAVE_UNIT,
        "Cedar Walk",
        split_pct=60,
        age=timedelta(days=3),
        summary="تاون هاوس كورنر على اللاندسكيب، مقدم 5% وتقسيط على 8 سنين.",
    ),
    DemoOffer(
        "Nour Salem",
        OfferKind.HAVE_UNIT,
        "Nile Gate",
        split_pct=60,
        age=timedelta(days=4),
        summary="Ground-floor retail on the main plaza, released before the public phase.",
        requester_names=("Rana Ezzat",),
        client_name="Bassem Riad",
        is_matched=True,
    ),
    DemoOffer(
        "Nour Salem",
        OfferKind.HAVE_CLIENT,
        "Lotus Park",
        split_pct=40,
        age=timedelta(days=5),
        summary="Family needs 3 beds with a garden view, on a low floor.",
        requester_names=("Tarek Amin",),
        client_name="Heba Kamal",
        is_matched=True,
    ),
]
MESSAGES_BY_REQUESTER = {
    "Nour Salem": "My client can visit on Wednesday and reserve the same day.",
    "Mostafa Gaber": "I have two offices that fit, both finished. Happy to show them this week.",
    "Laila Hegazy": "I can get a 130 m² corner office at last quarter's price.",
}


async def load_records(context: DemoContext) -> None:
    async with context.session_factory.begin() as session:
        for demo in OFFERS:
            started_at = get_now()
            await load_offer(session, context, demo)
            await session.execute(
                update(Notification)
                .where(Notification.created_at >= started_at)
                .values(created_at=Notification.created_at - demo.age / 2)
            )


async def load_offer(session: AsyncSession, context: DemoContext, demo: DemoOffer) -> None:
    poster_id = context.members[demo.poster_name].id
    body = OfferCreate(
        kind=demo.kind,
        project_id=context.projects[demo.project_name].id if demo.project_name else None,
        summary=demo.summary,
        split_pct=Decimal(demo.split_pct),
    )
    offer_id = (await create_offer(session, poster_id=poster_id, body=body)).id
    offer = await lock_offer(session, offer_id)
    offer.created_at -= demo.age
    lead_id = await session.scalar(select(Lead.id).filter_by(name=demo.client_name))
    for requester_name in demo.requester_names:
        request = await send_request(
            session,
            offer,
            requester_id=context.members[requester_name].id,
            body=OfferRequestCreate(
                message=MESSAGES_BY_REQUESTER.get(requester_name), lead_id=lead_id
            ),
        )
        request.created_at -= demo.age / 2
        if demo.is_matched:
            await accept_request(
                session,
                offer_id=offer_id,
                request_id=request.id,
                poster_id=poster_id,
                lead_id=lead_id,
            )
