from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import aliased

from ojaiki.core.database import DatabaseSession
from ojaiki.core.pagination import Page, PagedStatement, PageRequest
from ojaiki.core.statements import build_equality_filter
from ojaiki.staff.errors import OwnCaseError
from ojaiki.staff.models import StaffAction, StaffActionKind
from ojaiki.staff.schemas import AuditLogEntry
from ojaiki.users.models import User

Staff = aliased(User)
Member = aliased(User)
ACTIONS = PagedStatement(
    select(StaffAction.__table__, Staff.name.label("staff_name"), Member.name.label("member_name"))
    .join(Staff, Staff.id == StaffAction.staff_id)
    .join(Member, Member.id == StaffAction.member_id)
    .where(build_equality_filter(StaffAction.kind), build_equality_filter(StaffAction.member_id)),
    order_by=[StaffAction.created_at, StaffAction.id],
)


def record_action(
    db_session: DatabaseSession,
    *,
    staff: User,
    kind: StaffActionKind,
    member_id: UUID,
    reason: str,
    target_id: UUID | None = None,
    other_party_ids: Iterable[UUID] = (),
    amount_kobo: int | None = None,
) -> None:
    """Log an action in the transaction that performs it. If `staff` is a party, the error rolls both back."""
    if staff.id in {member_id, *other_party_ids}:
        raise OwnCaseError(staff.id)
    db_session.add(
        StaffAction(
            staff_id=staff.id,
            kind=kind,
            member_id=member_id,
            target_id=target_id,
            reason=reason,
            amount_kobo=amount_kobo,
        )
    )


async def list_actions(
    db_session: DatabaseSession, *, kind: StaffActionKind | None, member_id: UUID | None, page: PageRequest
) -> Page[AuditLogEntry]:
    parameters = {"kind": kind, "member_id": member_id}
    return await ACTIONS.fetch_page(db_session, parameters, page=page, build_item=AuditLogEntry.model_validate)
