from uuid import UUID, uuid4

from pydantic import BaseModel, Field


class MailPayload(BaseModel):
    # A repeated delivery has the same Message-ID, by which mailboxes discard the duplicate.
    id: UUID = Field(default_factory=uuid4)
    recipient: str
    subject: str
    text_body: str
    html_body: str | None = None
    reply_to: str | None = None


class PushPayload(BaseModel):
    notification_id: UUID
