from uuid import UUID

from pydantic import BaseModel


class MailPayload(BaseModel):
    recipient: str
    subject: str
    text_body: str
    html_body: str | None = None
    reply_to: str | None = None


class PushPayload(BaseModel):
    notification_id: UUID
