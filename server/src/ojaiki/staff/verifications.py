from hashlib import sha256
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import bindparam, func, select
from sqlalchemy.orm import aliased

from ojaiki.core.database import DatabaseSession
from ojaiki.core.errors import NotFoundError
from ojaiki.core.pagination import Page, PagedStatement, PageRequest
from ojaiki.core.settings import Settings
from ojaiki.core.statements import RowFields
from ojaiki.moderation import verification
from ojaiki.moderation.models import VerificationKind, VerificationRequest
from ojaiki.reference_data.moderation import IDENTITY_DOCUMENT_LABELS, ReportTargetType
from ojaiki.service_profiles.models import ServiceProfile, VerificationStatus
from ojaiki.staff.audit_log import record_action
from ojaiki.staff.case_schemas import VerificationCase, VerificationCaseSummary
from ojaiki.staff.errors import SubjectChangedError
from ojaiki.staff.members import get_member
from ojaiki.staff.models import StaffActionKind
from ojaiki.staff.schemas import VerificationDecision
from ojaiki.staff.snapshots import get_current_snapshot
from ojaiki.uploads.urls import build_signed_url
from ojaiki.users.models import User

IS_REQUESTED = VerificationRequest.status == VerificationStatus.REQUESTED

previous_request = aliased(VerificationRequest)
PREVIOUS_REJECTION_REASONS = func.array(
    select(previous_request.rejection_reason)
    .where(
        previous_request.user_id == VerificationRequest.user_id,
        previous_request.profile_id.is_not_distinct_from(VerificationRequest.profile_id),
        previous_request.rejection_reason.is_not(None),
    )
    .order_by(previous_request.created_at)
    .scalar_subquery()
).label("previous_rejection_reasons")


def build_case_summary(row: RowFields) -> VerificationCaseSummary:
    return VerificationCaseSummary(
        **row,
        subject=IDENTITY_DOCUMENT_LABELS.get(row["document_type"]) or row["title"] or "Deleted listing",
        previous_attempt_count=len(row["previous_rejection_reasons"]),
    )


OPEN_CASES = PagedStatement(
    (
        select(
            VerificationRequest.id,
            VerificationRequest.created_at,
            VerificationRequest.document_type,
            User.name.label("member_name"),
            ServiceProfile.title,
            PREVIOUS_REJECTION_REASONS,
        )
        .join(User, User.id == VerificationRequest.user_id)
        .outerjoin(ServiceProfile, ServiceProfile.id == VerificationRequest.profile_id)
        .where(VerificationRequest.kind == bindparam("kind"), IS_REQUESTED)
    ),
    order_by=[VerificationRequest.created_at, VerificationRequest.id],
    descending=False,
)
CASE_STATEMENT = select(VerificationRequest, PREVIOUS_REJECTION_REASONS).where(
    VerificationRequest.id == bindparam("request_id"), IS_REQUESTED
)
SUBJECT_STATEMENT = (
    select(User.name, ServiceProfile.title, ServiceProfile.trade)
    .outerjoin(ServiceProfile, ServiceProfile.id == bindparam("profile_id"))
    .where(User.id == bindparam("user_id"))
)


async def list_verification_cases(
    db_session: DatabaseSession, *, kind: VerificationKind, page: PageRequest
) -> Page[VerificationCaseSummary]:
    parameters = {"kind": kind}
    return await OPEN_CASES.fetch_page(db_session, parameters, page=page, build_item=build_case_summary)


async def compute_subject_fingerprint(db_session: DatabaseSession, request: VerificationRequest) -> str:
    """Hash what the badge vouches for, which the member can edit while staff have the case open."""
    parameters = {"user_id": request.user_id, "profile_id": request.profile_id}
    return sha256(to_json(tuple((await db_session.execute(SUBJECT_STATEMENT, parameters)).one()))).hexdigest()


async def get_verification_case(
    db_session: DatabaseSession, settings: Settings, *, request_id: UUID
) -> VerificationCase:
    """Return an undecided request. The documents of a decided one are shown to nobody."""
    row = (await db_session.execute(CASE_STATEMENT, {"request_id": request_id})).first()
    if row is None:
        raise NotFoundError("undecided verification request", request_id)
    request, previous_rejection_reasons = row
    # Computed before the subject is read, so that an edit in between fails the approval.
    subject_fingerprint = await compute_subject_fingerprint(db_session, request)
    listing = None
    if request.profile_id:
        listing = await get_current_snapshot(
            db_session, settings, target_type=ReportTargetType.PROFILE, target_id=request.profile_id
        )
    return VerificationCase(
        id=request.id,
        created_at=request.created_at,
        kind=request.kind,
        member=await get_member(db_session, member_id=request.user_id),
        document_label=IDENTITY_DOCUMENT_LABELS[request.document_type] if request.document_type else None,
        note=request.note,
        image_urls=[build_signed_url(settings, upload_id) for upload_id in request.upload_ids],
        listing=listing,
        previous_rejection_reasons=previous_rejection_reasons,
        subject_fingerprint=subject_fingerprint,
    )


async def decide_verification(
    db_session: DatabaseSession, *, staff: User, request_id: UUID, decision: VerificationDecision
) -> None:
    request = await verification.decide_verification(
        db_session, request_id=request_id, is_approved=decision.is_approved, reason=decision.reason
    )
    record_action(
        db_session,
        staff=staff,
        kind=StaffActionKind.APPROVE_VERIFICATION if decision.is_approved else StaffActionKind.REJECT_VERIFICATION,
        member_id=request.user_id,
        target_id=request_id,
        reason=decision.reason,
    )
    # Compared last, while the decision holds the locks on the user and the listing.
    if decision.is_approved and decision.subject_fingerprint != await compute_subject_fingerprint(db_session, request):
        raise SubjectChangedError(request_id)
