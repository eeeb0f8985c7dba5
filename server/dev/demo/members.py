import json
import secrets
from datetime import timedelta

from dev.demo.context import DemoContext
from dev.demo.images import draw_firm_logo
from dev.settings import APP_DEV_DIRECTORY
from moftah.auth.passwords import hash_password
from moftah.core.clock import get_now
from moftah.media.models import MediaPurpose
from moftah.media.service import store_image
from moftah.members.models import Account, Admin, Member, MemberStatus, MemberType

# Full name, firm name (None for an individual partner), and role in dev/accounts.json, if any.
MEMBERS = [
    ("Nour Salem", "Keystone Realty", "broker"),
    ("Rana Ezzat", None, "individual"),
    ("Hassan Fouad", "Corner Homes", "suspended"),
    ("Tarek Amin", "Delta Realty", None),
    ("Omar Mansour", None, None),
    ("Laila Hegazy", "Sandstone Brokers", None),
    ("Mostafa Gaber", "Delta Realty", None),
    ("هبة الشريف", None, None),
]


async def load_records(context: DemoContext) -> None:
    accounts_by_role = {
        login["role"]: Account(
            email=login["email"], password_hash=await hash_password(login["password"])
        )
        for login in json.loads((APP_DEV_DIRECTORY / "accounts.json").read_text())
    }
    unknown_password_hash = await hash_password(secrets.token_hex())
    for index, (full_name, firm_name, role) in enumerate(MEMBERS):
        account = (
            accounts_by_role[role]
            if role
            else Account(email=f"member{index}@example.com", password_hash=unknown_password_hash)
        )
        context.members[full_name] = Member(
            account=account,
            type=MemberType.BROKER if firm_name else MemberType.INDIVIDUAL,
            full_name=full_name,
            firm_name=firm_name,
            phone=f"+2010000001{index:02}",
            license_no=f"EG-{48210 + index * 137}",
            status=MemberStatus.SUSPENDED if role == "suspended" else MemberStatus.ACTIVE,
            created_at=get_now() - timedelta(days=540 - index * 45),
        )
    context.members["Hassan Fouad"].deletion_requested_at = get_now() - timedelta(days=2)
    async with context.session_factory.begin() as session:
        session.add(Admin(account=accounts_by_role["admin"], full_name="Salma Kamel"))
        session.add_all(context.members.values())
        await session.flush()
        broker = context.members["Nour Salem"]
        logo = await store_image(
            session,
            media_directory=context.settings.media_directory,
            content=draw_firm_logo(),
            purpose=MediaPurpose.FIRM_LOGO,
            owner_account_id=broker.account_id,
        )
        broker.logo_id = logo.id
