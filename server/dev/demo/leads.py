from datetime import timedelta

from dev.demo.context import DemoContext
from moftah.core.clock import get_now
from moftah.leads.messages import build_assignment_notification
from moftah.leads.models import Lead, LeadNote, LeadSource, LeadStatus
from moftah.notifications.service import notify_member

# Name, phone, status, interest and budget in millions of EGP, newest first.
LEADS_BY_OWNER: dict[str, list[tuple[str, str, str, str | None, int | None]]] = {
    "Nour Salem": [
        ("Youssef Samir", "+201000000007", "new", None, None),
        ("Karim Fathy", "+201000000002", "new", "Chalet, North Coast", 9),
        ("Mona Adel", "+201000000001", "qualified", "3 beds, New Cairo", 6),
        ("سلمى نبيل", "+201000000003", "contacted", "Villa, Sheikh Zayed", 20),
        ("Hany Tawfik", "+201000000004", "contacted", "Office, New Capital", 12),
        ("Dina Mourad", "+201000000005", "qualified", "Townhouse, 6th of October", 15),
        ("Sherif Lotfy", "+201000000006", "qualified", "2 beds, New Capital", 5),
        ("Khaled Al Mazrouei", "+971501234567", "contacted", "Sea-view chalet, Ras El Hekma", 18),
        ("Nadia Helmy", "+201000000008", "new", "Duplex, New Cairo", 14),
        ("أحمد عبد الرحمن", "+201000000009", "contacted", "شقة 3 غرف في التجمع الخامس", 8),
        ("Farida Osman", "+201000000010", "qualified", "Clinic, New Cairo", 7),
        ("Wael Ghoneim", "+201000000011", "lost", "Studio, ready to move", 2),
    ],
    "Rana Ezzat": [
        ("Mariam Sobhy", "+201000000021", "new", "2 beds, New Cairo", 7),
        ("Amr Shawky", "+201000000022", "qualified", "Chalet, North Coast", 11),
        ("ياسمين فاروق", "+201000000023", "contacted", "توين هاوس في الشيخ زايد", 22),
        ("Bassem Riad", "+201000000024", "contacted", "Retail, New Capital", 9),
    ],
    "Tarek Amin": [
        ("Mona Adel", "+201000000001", "qualified", "Chalet, North Coast", 7),
        ("Ziad Kassem", "+201000000031", "new", "Villa, Sheikh Zayed", 25),
    ],
    "Omar Mansour": [("Ghada Nassar", "+201000000041", "contacted", "Clinic, New Cairo", 6)],
    "Laila Hegazy": [("Magdy Younes", "+201000000051", "qualified", "4 beds, New Cairo", 13)],
}
ASSIGNED_LEAD_NAMES = {"Karim Fathy", "Nadia Helmy", "Mariam Sobhy", "Ziad Kassem"}
HOURS_BETWEEN_LEADS = 29
HOURS_UNTIL_FOLLOW_UP = {"سلمى نبيل": 2, "Dina Mourad": 50, "Farida Osman": -26, "Bassem Riad": 3}
NOTES = {
    "Mona Adel": ["Prefers a garden view, low floor", "Can pay 10% down; wants 8 years"],
    "Hany Tawfik": ["Needs at least 120 m² and two parking spaces"],
    "Dina Mourad": ["Decides with her husband after the weekend"],
    "سلمى نبيل": ["تفضل الاتصال بعد الساعة 5 مساءً"],
    "Amr Shawky": ["First or second row only"],
}


async def load_records(context: DemoContext) -> None:
    now = get_now()
    leads = [
        Lead(
            owner_id=context.members[owner_name].id,
            name=name,
            phone=phone,
            status=LeadStatus(status),
            interest=interest,
            budget_egp=budget_millions and budget_millions * 1_000_000,
            source=LeadSource.ASSIGNED if name in ASSIGNED_LEAD_NAMES else LeadSource.SELF,
            created_at=now - timedelta(hours=(index + 1) * HOURS_BETWEEN_LEADS),
        )
        for owner_name, owner_leads in LEADS_BY_OWNER.items()
        for index, (name, phone, status, interest, budget_millions) in enumerate(owner_leads)
    ]
    async with context.session_factory.begin() as session:
        session.add_all(leads)
        await session.flush()
        for lead in leads:
            if hours := HOURS_UNTIL_FOLLOW_UP.get(lead.name):
                start_of_hour = now.replace(minute=0, second=0, microsecond=0)
                lead.follow_up_at = start_of_hour + timedelta(hours=hours)
            if lead.source == LeadSource.ASSIGNED:
                await notify_member(
                    session, member_id=lead.owner_id, content=build_assignment_notification(lead)
                )
            session.add_all(
                LeadNote(
                    lead_id=lead.id,
                    author_id=lead.owner_id,
                    text=text,
                    created_at=now - timedelta(hours=1 + index * 20),
                )
                for index, text in enumerate(NOTES.get(lead.name, []))
            )
