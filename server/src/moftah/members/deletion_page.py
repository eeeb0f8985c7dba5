"""The public page on account deletion, whose URL the app stores list."""

from jinja2 import Environment, PackageLoader

from moftah.core.settings import Settings

TEMPLATES = Environment(loader=PackageLoader("moftah.members"), autoescape=True)


def render_deletion_page(settings: Settings, *, rejection_retention_days: int) -> str:
    return TEMPLATES.get_template("account_deletion.html").render(
        support_email=settings.support_email,
        support_phone=settings.support_phone,
        rejection_retention_days=rejection_retention_days,
    )
