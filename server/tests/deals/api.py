"""Requests and lookups that the tests of deals and of the co-broke board share."""

from sqlalchemy import select

from moftah.notifications.models import Notification


async def post_deal(client, *, lead, unit, **fields):
    body = {"leadId": str(lead.id), "unitId": str(unit.id)} | fields
    return await client.post("/deals", json=body)


async def post_stage(client, deal_id, stage, **fields):
    return await client.post(f"/deals/{deal_id}/stage", json={"stage": stage} | fields)


async def put_share(client, deal_id, member_id, share_pct):
    return await client.put(f"/deals/{deal_id}/splits/{member_id}", json={"sharePct": share_pct})


def list_amounts(deal):
    return [split["amountEgp"] for split in deal["splits"]]


async def list_notification_kinds(session, member_id):
    kinds = await session.scalars(
        select(Notification.kind).filter_by(member_id=member_id).order_by(Notification.created_at)
    )
    return kinds.all()
