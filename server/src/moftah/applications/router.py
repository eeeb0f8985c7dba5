from fastapi import APIRouter

from moftah.applications import service
from moftah.applications.models import Application
from moftah.applications.schemas import ApplicationCreate, ApplicationProgress, ApplicationReceipt
from moftah.auth import rate_limits
from moftah.auth.dependencies import (
    AppSessionFactory,
    BearerCredentials,
    ClientAddress,
    require_bearer_token,
)
from moftah.auth.tokens import Audience, decode_token, encode_token
from moftah.core.dependencies import AppSettings, DatabaseSession
from moftah.core.records import get_record

router = APIRouter(prefix="/applications", tags=["applications"])


@router.post("", status_code=201)
async def submit_application(
    fields: ApplicationCreate,
    client_address: ClientAddress,
    session: DatabaseSession,
    session_factory: AppSessionFactory,
    settings: AppSettings,
) -> ApplicationReceipt:
    await rate_limits.count_signed_out_attempt(
        session_factory, action="application", client_address=client_address
    )
    application = await service.submit_application(session, fields)
    status_token = encode_token(
        application.id, audience=Audience.APPLICANT, secret_key=settings.secret_key
    )
    progress = ApplicationProgress.model_validate(application)
    return ApplicationReceipt(**progress.model_dump(), status_token=status_token)


@router.get("/status")
async def get_application_progress(
    bearer: BearerCredentials, session: DatabaseSession, settings: AppSettings
) -> ApplicationProgress:
    """Return the application whose statusToken is the bearer token."""
    application_id = decode_token(
        require_bearer_token(bearer), audience=Audience.APPLICANT, secret_key=settings.secret_key
    )
    application = await get_record(session, Application, application_id)
    return ApplicationProgress.model_validate(application)
