"""Assembly of the ASGI application."""

import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import Depends, FastAPI
from fastapi.middleware.gzip import GZipMiddleware
from starlette.middleware.gzip import DEFAULT_EXCLUDED_CONTENT_TYPES

from moftah import health
from moftah.auth import admin_router as admin_auth
from moftah.auth.dependencies import require_admin
from moftah.console import CONSOLE_PATH, create_console_app
from moftah.core.body_limit import BodyLimitMiddleware
from moftah.core.database import create_database_engine, create_session_factory
from moftah.core.error_handlers import register_error_handlers
from moftah.core.errors import ErrorResponse
from moftah.core.files import MEGABYTE
from moftah.core.logging import AccessLogMiddleware, configure_logging
from moftah.core.settings import Settings
from moftah.domains import import_domain_modules

UPLOAD_LIMITS = {
    r"/media": 10 * MEGABYTE,
    r"/admin/projects/[^/]+/photos": 10 * MEGABYTE,
    r"/admin/sheet-sources/[^/]+/file": 50 * MEGABYTE,
}
COMPRESSED_CONTENT_TYPES = (
    *DEFAULT_EXCLUDED_CONTENT_TYPES,
    "application/pdf",
    "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
)


@asynccontextmanager
async def manage_engine(app: FastAPI) -> AsyncIterator[None]:
    engine = create_database_engine(app.state.settings)
    app.state.session_factory = create_session_factory(engine)
    yield
    await engine.dispose()


def create_api() -> FastAPI:
    """Return the routes without settings, which is sufficient to generate the OpenAPI document."""
    app = FastAPI(
        title="Moftah",
        version=version("moftah"),
        lifespan=manage_engine,
        generate_unique_id_function=lambda route: route.name,
        responses={"4XX": {"model": ErrorResponse}},
        # The interactive documentation pages load their scripts from a CDN.
        docs_url=None,
        redoc_url=None,
    )
    import_domain_modules("models")
    app.include_router(health.router)
    for module in import_domain_modules("router"):
        app.include_router(module.router)
    for module in import_domain_modules("admin_router"):
        dependencies = [] if module is admin_auth else [Depends(require_admin)]
        app.include_router(module.router, prefix="/admin", dependencies=dependencies)
    return app


def create_app(settings: Settings) -> FastAPI:
    app = create_api()
    app.state.settings = settings
    if settings.console_directory is not None:
        app.mount(CONSOLE_PATH, create_console_app(settings.console_directory))
    register_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware, upload_limits=UPLOAD_LIMITS)
    app.add_middleware(
        GZipMiddleware, compresslevel=4, exclude_content_types=COMPRESSED_CONTENT_TYPES
    )
    app.add_middleware(AccessLogMiddleware)
    return app


def create_app_from_environment() -> FastAPI:
    configure_logging()
    app = create_app(Settings())
    # A full garbage collection would otherwise stall requests to traverse every module.
    gc.freeze()
    return app
