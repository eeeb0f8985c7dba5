"""The list of domains, and discovery of the conventional modules inside them."""

from importlib import import_module
from importlib.util import find_spec
from types import ModuleType
from typing import Literal

# Lowest first: a domain's services import only the domains before it.
DOMAIN_NAMES = (
    "audit",
    "outbox",
    "realtime",
    "media",
    "members",
    "auth",
    "notifications",
    "applications",
    "catalog",
    "inventory",
    "sheets",
    "leads",
    "cils",
    "quotes",
    "visits",
    "deals",
    "cobroke",
    "alerts",
    "dashboard",
    "updates",
)


def import_domain_modules(
    module_name: Literal["models", "router", "admin_router", "jobs", "erasure"],
) -> list[ModuleType]:
    """Import module_name from every domain that has it."""
    qualified_names = (f"moftah.{domain_name}.{module_name}" for domain_name in DOMAIN_NAMES)
    return [import_module(name) for name in qualified_names if find_spec(name)]
