import json
from dataclasses import dataclass
from datetime import date, timedelta

from dev.settings import REPOSITORY_DIRECTORY
from ojaiki.core.clock import get_current_time
from ojaiki.core.hashing import hash_secret
from ojaiki.integrations.context import AppContext
from ojaiki.reference_data.accounts import TERMS_VERSION
from ojaiki.users.models import User
from ojaiki.users.service import create_user

LOGINS = json.loads((REPOSITORY_DIRECTORY / "dev" / "logins.json").read_text(encoding="utf-8"))

MEMBER_NAMES = [
    "Musa Ibrahim", "Ngozi Eze", "Emeka Obi", "Kemi Ogunleye", "Chinedu Nwosu", "Aisha Abubakar",
    "Segun Oladipo", "Blessing Etim", "Yusuf Danjuma", "Ifeoma Okeke", "Ọlá Akinwande", "Halima Sani",
    "Osas Igbinedion", "Tamuno Briggs", "Bukola Afolabi", "Terver Iorliam", "Amaka Umeh", "Ibrahim Lawal",
    "Efe Oghenekaro", "Zainab Garba", "Kunle Bakare", "Uduak Akpan", "Nnamdi Okoro", "Hadiza Bala",
    "Damilola Ajayi", "Godwin Ochai", "Chioma Anyanwu", "Abdullahi Umar", "Yetunde Coker", "Ebiere Preye",
]  # fmt: skip
LOCATIONS = [
    ("Lagos", "Ikeja"), ("Kano", "Kano"), ("Lagos", "Lekki"), ("Abia", "Aba"), ("Oyo", "Ibadan"),
    ("Abuja (FCT)", "Wuse"), ("Rivers", "Port Harcourt"), ("Lagos", "Yaba"), ("Enugu", "Enugu"),
    ("Kaduna", "Kaduna"), ("Edo", "Benin City"),
]  # fmt: skip


@dataclass(frozen=True)
class SeedUsers:
    """The test logins, and the other accounts. `newcomer` stays empty, to show each empty state."""

    earner: User
    advertiser: User
    newcomer: User
    staff: User
    members: list[User]


async def seed_users(context: AppContext) -> SeedUsers:
    other_logins = [
        {"name": name, "email": f"member{number}@example.com", "password": LOGINS["earner"]["password"]}
        for number, name in enumerate(MEMBER_NAMES, start=1)
    ]
    users = []
    async with context.open_session() as db_session:
        for index, login in enumerate([*LOGINS.values(), *other_logins]):
            user = await create_user(
                db_session,
                name=login["name"],
                email=login["email"],
                date_of_birth=date(1985 + index % 18, 1 + index % 12, 1 + index % 28),
                terms_version=TERMS_VERSION,
                password_hash=await hash_secret(context.settings, login["password"]),
            )
            if login is not LOGINS["newcomer"]:
                complete_profile(user, index)
            users.append(user)
        await db_session.commit()
    return SeedUsers(**dict(zip(LOGINS, users, strict=False)), members=users[len(LOGINS) :])


def complete_profile(user: User, index: int) -> None:
    user.created_at = user.email_confirmed_at = get_current_time() - timedelta(days=300 - index * 8)
    user.state, user.city = LOCATIONS[index % len(LOCATIONS)]
    user.phone_number = f"+234803{index + 1:07}"
    user.whatsapp_number = None if index % 7 == 6 else user.phone_number
    user.contact_email = None if index % 4 == 3 else user.email
