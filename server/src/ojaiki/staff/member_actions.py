from uuid import UUID

from ojaiki.account_lifecycle import remainders
from ojaiki.core.database import DatabaseSession
from ojaiki.core.settings import Settings
from ojaiki.moderation.suspension import restore_user, suspend_user
from ojaiki.staff.audit_log import record_action
from ojaiki.staff.member_schemas import ReturnedRemainder
from ojaiki.staff.models import StaffActionKind
from ojaiki.users.models import User
from ojaiki.users.schemas import MemberSummary
from ojaiki.wallet import adjustments


async def suspend_member(db_session: DatabaseSession, *, staff: User, member_id: UUID, reason: str) -> None:
    await suspend_user(db_session, user_id=member_id, reason=reason)
    record_action(db_session, staff=staff, kind=StaffActionKind.SUSPEND_MEMBER, member_id=member_id, reason=reason)


async def restore_member(db_session: DatabaseSession, *, staff: User, member_id: UUID, reason: str) -> None:
    await restore_user(db_session, user_id=member_id)
    record_action(db_session, staff=staff, kind=StaffActionKind.RESTORE_MEMBER, member_id=member_id, reason=reason)


async def clear_withdrawal_suspension(
    db_session: DatabaseSession, *, staff: User, member_id: UUID, reason: str
) -> None:
    shortfall_kobo = await adjustments.clear_withdrawal_suspension(db_session, user_id=member_id)
    record_action(
        db_session,
        staff=staff,
        kind=StaffActionKind.CLEAR_WITHDRAWAL_SUSPENSION,
        member_id=member_id,
        reason=reason,
        amount_kobo=shortfall_kobo,
    )


async def return_remainder(
    db_session: DatabaseSession, settings: Settings, *, staff: User, deleted_user_id: UUID, reason: str
) -> ReturnedRemainder:
    recipient, amount_kobo = await remainders.return_remainder(db_session, settings, deleted_user_id=deleted_user_id)
    record_action(
        db_session,
        staff=staff,
        kind=StaffActionKind.RETURN_REMAINDER,
        member_id=recipient.id,
        target_id=deleted_user_id,
        reason=reason,
        amount_kobo=amount_kobo,
    )
    return ReturnedRemainder(recipient=MemberSummary.model_validate(recipient), amount_kobo=amount_kobo)
