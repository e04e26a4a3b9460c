from sqlalchemy import select

from ojaiki.moderation import verification
from ojaiki.moderation.models import VerificationRequest
from ojaiki.moderation.reports import add_report
from ojaiki.moderation.schemas import IdentityVerificationCreate, ListingVerificationCreate
from ojaiki.moderation.targets import TARGET_DEFINITIONS
from ojaiki.reference_data.moderation import ReportReason
from tests.factories.campaigns import create_campaign
from tests.factories.jobs import create_job
from tests.factories.marketplace import create_product
from tests.factories.service_profiles import create_service_profile
from tests.factories.uploads import create_upload
from tests.factories.users import create_user

TARGET_TYPE_BY_MODEL = {definition.model: target_type for target_type, definition in TARGET_DEFINITIONS.items()}


async def create_report(db_session, *, target, reporter=None, reason=ReportReason.SCAM):
    """Create an open report, without hiding `target`. `reason="scam_flag"` has no reporter."""
    if reason != ReportReason.SCAM_FLAG:
        reporter = reporter or await create_user(db_session)
    report = await add_report(
        db_session,
        reporter_id=reporter and reporter.id,
        target_type=TARGET_TYPE_BY_MODEL[type(target)],
        target=target,
        reason=ReportReason(reason),
    )
    await db_session.commit()
    return report


async def create_verification_request(db_session, *, user, profile=None):
    """Request verification of `profile`, or of the user's identity."""
    upload_ids = [(await create_upload(db_session, user, "verification")).id for _ in range(2)]
    if profile:
        fields = ListingVerificationCreate(upload_ids=upload_ids, note="My trade test certificate")
        await verification.request_listing_verification(
            db_session, user_id=user.id, profile_id=profile.id, fields=fields
        )
    else:
        fields = IdentityVerificationCreate(
            document_type="national_id", document_upload_id=upload_ids[0], selfie_upload_id=upload_ids[1]
        )
        await verification.request_identity_verification(db_session, user_id=user.id, fields=fields)
    await db_session.commit()
    return await db_session.scalar(select(VerificationRequest).filter_by(upload_ids=upload_ids))


async def create_listing(db_session, target_type, owner):
    """Create a product, job, profile or campaign that belongs to `owner`."""
    factories = {
        "product": create_product,
        "job": create_job,
        "profile": create_service_profile,
        "campaign": create_campaign,
    }
    return await factories[target_type](db_session, owner)
