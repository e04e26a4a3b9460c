from uuid import UUID

from fastapi import APIRouter

from ojaiki.core.context import DbSession
from ojaiki.integrations.context import Context
from ojaiki.moderation import reports, verification
from ojaiki.moderation.schemas import (
    IdentityVerificationCreate,
    ListingVerificationCreate,
    ReportCreate,
    VerificationState,
)
from ojaiki.users.dependencies import ActiveUserId, CurrentUser

router = APIRouter(tags=["moderation"])


@router.post("/reports", status_code=204)
async def create_report(body: ReportCreate, user_id: ActiveUserId, db_session: DbSession, context: Context) -> None:
    await reports.create_report(db_session, context, reporter_id=user_id, fields=body)


@router.get("/verifications/identity")
async def get_identity_verification(user: CurrentUser, db_session: DbSession) -> VerificationState:
    return await verification.get_verification_state(db_session, user=user)


@router.post("/verifications/identity", status_code=201)
async def request_identity_verification(
    body: IdentityVerificationCreate, user_id: ActiveUserId, db_session: DbSession
) -> VerificationState:
    return await verification.request_identity_verification(db_session, user_id=user_id, fields=body)


@router.get("/verifications/listings/{profile_id}")
async def get_listing_verification(profile_id: UUID, user: CurrentUser, db_session: DbSession) -> VerificationState:
    profile = await verification.get_own_profile(db_session, user_id=user.id, profile_id=profile_id)
    return await verification.get_verification_state(db_session, user=user, profile=profile)


@router.post("/verifications/listings/{profile_id}", status_code=201)
async def request_listing_verification(
    profile_id: UUID, body: ListingVerificationCreate, user_id: ActiveUserId, db_session: DbSession
) -> VerificationState:
    return await verification.request_listing_verification(
        db_session, user_id=user_id, profile_id=profile_id, fields=body
    )
