"""Engine and session construction."""

from sqlalchemy import URL, make_url
from sqlalchemy.ext.asyncio import (
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)

from moftah.core.settings import Settings

SessionFactory = async_sessionmaker[AsyncSession]


def build_sqlalchemy_url(database_url: str) -> URL:
    """Return the libpq-style database_url with the psycopg 3 driver selected."""
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(settings: Settings) -> AsyncEngine:
    return create_async_engine(
        build_sqlalchemy_url(settings.database_url),
        pool_size=settings.database_pool_size,
        max_overflow=0,
        hide_parameters=True,
        connect_args={"options": "-c timezone=UTC"},
    )


def create_session_factory(engine: AsyncEngine) -> SessionFactory:
    return async_sessionmaker(engine, expire_on_commit=False)
