"""Identity and listing verification. The user's row lock guards all of that user's requests."""

from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, select, update

from ojaiki.core.clock import get_current_time
from ojaiki.core.database import DatabaseSession
from ojaiki.core.errors import InvalidFieldError, NotFoundError
from ojaiki.moderation.errors import AlreadyDecidedError, VerificationExistsError
from ojaiki.moderation.models import VerificationKind, VerificationRequest
from ojaiki.moderation.schemas import IdentityVerificationCreate, ListingVerificationCreate, VerificationState
from ojaiki.notifications.models import NotificationKind, TargetType
from ojaiki.notifications.service import NotificationTarget, create_notification
from ojaiki.service_profiles.models import ServiceProfile, VerificationStatus
from ojaiki.uploads.attachments import attach_uploads
from ojaiki.uploads.models import UploadPurpose
from ojaiki.users.models import User
from ojaiki.users.service import lock_user

OWN_PROFILE = select(ServiceProfile).filter_by(id=bindparam("profile_id"), user_id=bindparam("user_id"))
LATEST_REQUEST = (
    select(VerificationRequest)
    .where(
        VerificationRequest.user_id == bindparam("user_id"),
        VerificationRequest.profile_id.is_not_distinct_from(bindparam("profile_id")),
    )
    .order_by(VerificationRequest.created_at.desc())
    .limit(1)
)


async def get_own_profile(db_session: DatabaseSession, *, user_id: UUID, profile_id: UUID) -> ServiceProfile:
    profile = await db_session.scalar(OWN_PROFILE, {"profile_id": profile_id, "user_id": user_id})
    if profile is None:
        raise NotFoundError("service profile", profile_id)
    return profile


async def get_verification_state(
    db_session: DatabaseSession, *, user: User, profile: ServiceProfile | None = None
) -> VerificationState:
    """Return the state of `profile`, or of the user's identity if `profile` is None."""
    if profile.is_verified if profile else user.is_identity_verified:
        return VerificationState(status=VerificationStatus.VERIFIED)
    request = await db_session.scalar(LATEST_REQUEST, {"user_id": user.id, "profile_id": profile and profile.id})
    # An approved request without a badge means that the name or trade changed afterwards.
    if request is None or request.status == VerificationStatus.VERIFIED:
        return VerificationState(status=VerificationStatus.NONE)
    return VerificationState(
        status=request.status, requested_at=request.created_at, rejection_reason=request.rejection_reason
    )


async def add_request(
    db_session: DatabaseSession, user: User, profile: ServiceProfile | None, **columns: Any
) -> VerificationState:
    state = await get_verification_state(db_session, user=user, profile=profile)
    if state.status in (VerificationStatus.REQUESTED, VerificationStatus.VERIFIED):
        raise VerificationExistsError(state.status)
    request = VerificationRequest(user_id=user.id, profile_id=profile and profile.id, **columns)
    await attach_uploads(
        db_session,
        owner_id=user.id,
        purpose=UploadPurpose.VERIFICATION,
        upload_ids=request.upload_ids,
        field_name="uploadIds" if profile else "documentUploadId",
    )
    db_session.add(request)
    await db_session.flush()
    return VerificationState(status=request.status, requested_at=request.created_at)


async def request_identity_verification(
    db_session: DatabaseSession, *, user_id: UUID, fields: IdentityVerificationCreate
) -> VerificationState:
    if fields.document_upload_id == fields.selfie_upload_id:
        raise InvalidFieldError("selfieUploadId", "duplicate_upload", "selfieUploadId equals documentUploadId")
    return await add_request(
        db_session,
        await lock_user(db_session, user_id=user_id),
        None,
        kind=VerificationKind.IDENTITY,
        document_type=fields.document_type,
        upload_ids=[fields.document_upload_id, fields.selfie_upload_id],
    )


async def request_listing_verification(
    db_session: DatabaseSession, *, user_id: UUID, profile_id: UUID, fields: ListingVerificationCreate
) -> VerificationState:
    user = await lock_user(db_session, user_id=user_id)
    profile = await get_own_profile(db_session, user_id=user_id, profile_id=profile_id)
    # Locks the profile before its uploads, in the same order as an edit.
    await db_session.refresh(profile, with_for_update={"key_share": True})
    state = await add_request(
        db_session, user, profile, kind=VerificationKind.LISTING, upload_ids=fields.upload_ids, note=fields.note
    )
    profile.verification_status = state.status
    return state


async def decide_verification(
    db_session: DatabaseSession, *, request_id: UUID, is_approved: bool, reason: str
) -> VerificationRequest:
    """Grant or refuse the badge. The user sees `reason` only after a refusal."""
    request = await db_session.get(VerificationRequest, request_id)
    if request is None:
        raise NotFoundError("verification request", request_id)
    user = await lock_user(db_session, user_id=request.user_id)
    statement = (
        update(VerificationRequest)
        .filter_by(id=request_id, status=VerificationStatus.REQUESTED)
        .values(
            status=VerificationStatus.VERIFIED if is_approved else VerificationStatus.REJECTED,
            rejection_reason=None if is_approved else reason,
            decided_at=get_current_time(),
        )
    )
    if await db_session.scalar(statement.returning(VerificationRequest.id)) is None:
        raise AlreadyDecidedError(f"request_id={request_id} is no longer requested")

    if request.kind == VerificationKind.IDENTITY:
        user.is_identity_verified = is_approved
        target_type = TargetType.IDENTITY_VERIFICATION
    else:
        await db_session.execute(
            update(ServiceProfile).filter_by(id=request.profile_id).values(verification_status=request.status)
        )
        target_type = TargetType.MY_LISTINGS
    await create_notification(
        db_session,
        user_id=user.id,
        kind=NotificationKind.VERIFICATION_RESULT,
        title=f"Your {request.kind} is verified" if is_approved else f"We couldn’t verify your {request.kind}",
        body="Your badge now shows to everyone." if is_approved else reason,
        target=NotificationTarget(target_type),
    )
    return request
