"""One record of every kind, so that generated requests get past the 404 of an unknown id."""

from datetime import timedelta

from moftah.core.clock import get_cairo_date, get_now
from moftah.media.models import MediaPurpose
from moftah.media.service import store_image, store_pdf
from moftah.sheets.models import SheetRun
from tests.factories.applications import create_application
from tests.factories.base import insert_record
from tests.factories.catalog import create_payment_plan, create_project
from tests.factories.cils import create_cil
from tests.factories.cobroke import create_offer, create_offer_request
from tests.factories.deals import create_deal, create_deal_split
from tests.factories.inventory import create_price_change, create_unit
from tests.factories.leads import create_lead, create_lead_note
from tests.factories.media import PDF_CONTENT, encode_image
from tests.factories.members import PASSWORD, create_admin, create_member
from tests.factories.notifications import create_notification
from tests.factories.quotes import create_quote
from tests.factories.sheets import create_sheet_source
from tests.factories.visits import create_visit, create_visit_slot
from tests.sheets.files import build_price_list


async def create_records(session, settings, member, admin):
    """Return valid values of parameters and body fields by operation id; "*" applies to all."""

    async def create_image(purpose, owner_account_id=None):
        return await store_image(
            session,
            media_directory=settings.media_directory,
            content=encode_image(),
            purpose=purpose,
            owner_account_id=owner_account_id,
        )

    photo = await create_image(MediaPurpose.PROJECT_PHOTO)
    logo = await create_image(MediaPurpose.FIRM_LOGO, member.account_id)
    document = await create_image(MediaPurpose.APPLICATION_DOCUMENT)
    pdf = await store_pdf(
        session,
        media_directory=settings.media_directory,
        content=PDF_CONTENT,
        owner_account_id=member.account_id,
    )
    partner = await create_member(session, deletion_requested_at=get_now())

    project = await create_project(session, photo_ids=[photo.id])
    plan = await create_payment_plan(session, project_id=project.id)
    unit = await create_unit(session, project_id=project.id)
    await create_price_change(session, unit_id=unit.id)
    slot = await create_visit_slot(session, project_id=project.id)
    source = await create_sheet_source(session, developer_id=project.developer_id)
    run = SheetRun(
        source_id=source.id,
        trigger="upload",
        status="needs_review",
        file_name="units.csv",
        file_content=build_price_list(A1=5_000_000),
        received_at=get_now(),
    )

    lead = await create_lead(session, owner_id=member.id)
    buyer = await create_lead(session, owner_id=member.id, phone="+201000000002")
    network_lead = await create_lead(session, owner_id=member.id, source="assigned")
    quote = await create_quote(session, member_id=member.id, lead_id=lead.id, unit_id=unit.id)
    visit = await create_visit(session, member_id=member.id, lead_id=buyer.id, slot_id=slot.id)
    deal = await create_deal(session, lead_id=buyer.id, stage="reservation")
    await create_deal_split(session, deal_id=deal.id, member_id=partner.id, share_pct=1)
    invoiced_deal = await create_deal(
        session, owner_id=member.id, stage="contract", payout_status="invoiced"
    )
    offer = await create_offer(session, poster_id=member.id)
    requested_offer = await create_offer(session)
    await create_offer_request(session, offer_id=requested_offer.id, requester_id=member.id)

    common_values = {
        "asset_hash": "0" * 64,
        "admin_id": (await create_admin(session)).id,
        "application_id": (await create_application(session)).id,
        "cil_id": (await create_cil(session, lead_id=buyer.id)).id,
        "current_owner_id": member.id,
        "current_password": PASSWORD,
        "deal_id": deal.id,
        "developer_id": project.developer_id,
        "document_id": document.id,
        "email": "new@example.com",
        "follow_up_at": get_now() + timedelta(days=1),
        "lead_id": lead.id,
        "logo_id": logo.id,
        "media_id": logo.id,
        "member_id": partner.id,
        "note_id": (await create_lead_note(session, lead_id=lead.id)).id,
        "notification_id": (await create_notification(session, member_id=member.id)).id,
        "offer_id": offer.id,
        "owner_id": member.id,
        "paid_on": get_cairo_date(),
        "phone": "01000000003",
        "photo_id": photo.id,
        "photo_ids": [photo.id],
        "plan_id": plan.id,
        "project_id": project.id,
        "quote_id": quote.id,
        "request_id": (await create_offer_request(session, offer_id=offer.id)).id,
        "run_id": (await insert_record(session, run)).id,
        "slot_id": slot.id,
        "source_id": source.id,
        "start_date": get_cairo_date() + timedelta(days=7),
        "start_time": "11:00",
        "unit_id": unit.id,
        "visit_id": visit.id,
    }
    return {
        "*": common_values,
        "accept_offer_request": {"lead_id": buyer.id},
        "attach_quote_pdf": {"media_id": pdf.id},
        "change_deal_stage": {"stage": "contract"},
        "create_member_deal": {"member_id": member.id},
        "download_application_document": {"media_id": document.id},
        "log_in_admin": {"email": admin.email, "password": PASSWORD},
        "log_in_member": {"email": member.email, "password": PASSWORD},
        "mark_payout_paid": {"deal_id": invoiced_deal.id, "payout_egp": invoiced_deal.payout_egp},
        "reassign_lead": {"lead_id": network_lead.id, "owner_id": partner.id},
        "revert_payout_invoice": {"deal_id": invoiced_deal.id},
        "send_offer_request": {"offer_id": (await create_offer(session)).id},
        "withdraw_offer_request": {"offer_id": requested_offer.id},
    }
