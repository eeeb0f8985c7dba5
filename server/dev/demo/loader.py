"""Loads dev/demo/<domain>.py for each domain that has one, lowest domain first."""

from importlib import import_module
from importlib.util import find_spec

import typer
from sqlalchemy import select

from dev.demo.context import DemoContext
from dev.stand_ins import run_stand_ins
from moftah.core.database import create_database_engine, create_session_factory
from moftah.core.settings import Settings
from moftah.domains import DOMAIN_NAMES
from moftah.members.models import Account


async def load_demo_data(settings: Settings) -> None:
    engine = create_database_engine(settings)
    context = DemoContext(settings=settings, session_factory=create_session_factory(engine))
    async with context.session_factory() as session:
        is_empty = await session.scalar(select(Account.id).limit(1)) is None
    if is_empty:
        typer.echo("Loading demo data...")
        module_names = (f"dev.demo.{domain_name}" for domain_name in DOMAIN_NAMES)
        with run_stand_ins():
            for module_name in filter(find_spec, module_names):
                await import_module(module_name).load_records(context)
    await engine.dispose()
