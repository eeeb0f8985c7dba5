from uuid import UUID

from sqlalchemy import and_, delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from moftah.core.errors import RecordNotFoundError
from moftah.leads.models import Lead, LeadNote


async def save_note(session: AsyncSession, *, lead: Lead, note_id: UUID, text: str) -> None:
    """Insert a note by the owner of lead, or replace its text if note_id exists."""
    saved_id = await session.scalar(
        insert(LeadNote)
        .values(id=note_id, lead_id=lead.id, author_id=lead.owner_id, text=text)
        .on_conflict_do_update(
            index_elements=[LeadNote.id],
            set_={"text": text},
            where=and_(LeadNote.lead_id == lead.id, LeadNote.author_id == lead.owner_id),
        )
        .returning(LeadNote.id)
    )
    if saved_id is None:
        raise RecordNotFoundError(LeadNote, note_id)


async def delete_note(session: AsyncSession, *, lead: Lead, note_id: UUID) -> None:
    """Delete the note if the owner of lead wrote it."""
    await session.execute(
        delete(LeadNote).where(
            LeadNote.id == note_id, LeadNote.lead_id == lead.id, LeadNote.author_id == lead.owner_id
        )
    )
