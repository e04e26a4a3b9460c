from uuid import UUID, uuid4

from sqlalchemy import select, update

from ojaiki.core.database import DatabaseSession
from ojaiki.core.errors import InvalidFieldError, NotFoundError
from ojaiki.core.scam_detection import detect_scam_request
from ojaiki.core.search import index_record
from ojaiki.reference_data.locations import list_location_keywords
from ojaiki.reference_data.service_profiles import PROFESSIONS, TRADES
from ojaiki.service_profiles.models import ProfileKind, ServiceProfile, VerificationStatus
from ojaiki.service_profiles.schemas import ServiceProfileFields
from ojaiki.uploads.attachments import attach_uploads
from ojaiki.uploads.models import UploadPurpose
from ojaiki.users.errors import MembershipRequiredError
from ojaiki.users.models import User
from ojaiki.users.service import lock_live_user, require_contact_method

TRADES_BY_KIND = {ProfileKind.PROFESSIONAL: PROFESSIONS, ProfileKind.ARTISAN: TRADES}


async def lock_own_profile(db_session: DatabaseSession, *, user_id: UUID, kind: ProfileKind) -> ServiceProfile | None:
    return await db_session.scalar(
        select(ServiceProfile)
        .filter_by(user_id=user_id, kind=kind)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )


async def index_profile(db_session: DatabaseSession, profile: ServiceProfile, *, owner_name: str) -> None:
    keywords = [
        owner_name if profile.kind == ProfileKind.PROFESSIONAL else None,
        *profile.skills,
        *list_location_keywords(profile.state, profile.city),
    ]
    title = f"{profile.title}, {profile.trade}"
    await index_record(db_session, profile, title=title, keywords=keywords, body=profile.bio)


def remove_badge(profile: ServiceProfile) -> None:
    if profile.is_verified:
        profile.verification_status = VerificationStatus.NONE


async def save_profile(
    db_session: DatabaseSession, *, user_id: UUID, kind: ProfileKind, fields: ServiceProfileFields
) -> ServiceProfile:
    """Create or replace the user's profile of `kind`. A new trade or business name removes the verified badge."""
    if fields.trade not in TRADES_BY_KIND[kind]:
        raise InvalidFieldError("trade", "invalid", f"trade is not in /reference-data for kind={kind}")
    # Serialises two first saves, which have no profile row to lock.
    user = await lock_live_user(db_session, user_id=user_id)
    profile = await lock_own_profile(db_session, user_id=user_id, kind=kind)
    if profile is None:
        require_contact_method(user)
        profile = ServiceProfile(id=uuid4(), user_id=user_id, kind=kind, photo_ids=[])
    elif profile.trade != fields.trade or (kind == ProfileKind.ARTISAN and profile.title != fields.title):
        remove_badge(profile)

    await attach_uploads(
        db_session,
        owner_id=user_id,
        purpose=UploadPurpose.PORTFOLIO_PHOTO,
        upload_ids=fields.photo_ids,
        previous_ids=profile.photo_ids,
        field_name="photoIds",
    )
    for field_name, value in fields:
        setattr(profile, field_name, value)
    profile.is_scam_flagged = detect_scam_request(fields.title, fields.rate_text, fields.bio, *fields.skills)
    db_session.add(profile)
    await index_profile(db_session, profile, owner_name=user.name)
    return profile


async def set_profile_paused(db_session: DatabaseSession, *, user_id: UUID, kind: ProfileKind, is_paused: bool) -> None:
    user = await lock_live_user(db_session, user_id=user_id)
    profile = await lock_own_profile(db_session, user_id=user_id, kind=kind)
    if profile is None:
        raise NotFoundError("service profile", kind)
    if not is_paused and not user.is_member:
        raise MembershipRequiredError(user_id)
    profile.is_paused = is_paused


async def pause_user_profiles(db_session: DatabaseSession, *, user_id: UUID) -> None:
    await db_session.execute(update(ServiceProfile).filter_by(user_id=user_id).values(is_paused=True))


async def apply_owner_name_change(db_session: DatabaseSession, *, user: User) -> None:
    """Remove the badge of the user's professional profile, which shows their name, and index the new name."""
    profile = await lock_own_profile(db_session, user_id=user.id, kind=ProfileKind.PROFESSIONAL)
    if profile is not None:
        remove_badge(profile)
        await index_profile(db_session, profile, owner_name=user.name)
