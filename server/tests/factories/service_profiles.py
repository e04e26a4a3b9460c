from ojaiki.service_profiles import service
from ojaiki.service_profiles.models import ProfileKind
from ojaiki.service_profiles.schemas import ServiceProfileFields
from tests.factories.users import create_member

PROFILE_BODY = {
    "title": "Emeka Works",
    "trade": "Carpenter",
    "skills": ["Wardrobes"],
    "experienceYears": 12,
    "rateText": "₦15k a day",
    "bio": "Visit the workshop.",
    "photoIds": [],
    "state": "Abia",
    "city": "Aba",
}


async def create_service_profile(db_session, user=None, kind="artisan", **columns):
    """Create a searchable profile. A `user` with no phone number is given one."""
    user = user or await create_member(db_session)
    user.phone_number = user.phone_number or "+2348030000001"
    await db_session.flush()
    default_trade = "Carpenter" if kind == ProfileKind.ARTISAN else "Accountant"
    default_fields = ServiceProfileFields.model_validate(PROFILE_BODY | {"trade": default_trade})
    fields = ServiceProfileFields.model_validate(default_fields.model_dump() | columns)
    profile = await service.save_profile(db_session, user_id=user.id, kind=ProfileKind(kind), fields=fields)
    for column_name in columns.keys() - ServiceProfileFields.model_fields.keys():
        setattr(profile, column_name, columns[column_name])
    await db_session.commit()
    return profile
