from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import aliased

from ojaiki.core.database import DatabaseSession
from ojaiki.core.pagination import Page, PageRequest, fetch_page
from ojaiki.staff.errors import OwnCaseError
from ojaiki.staff.models import StaffAction, StaffActionKind
from ojaiki.staff.schemas import AuditLogEntry
from ojaiki.users.models import User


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
    staff, member = aliased(User), aliased(User)
    statement = (
        select(StaffAction.__table__, staff.name.label("staff_name"), member.name.label("member_name"))
        .join(staff, staff.id == StaffAction.staff_id)
        .join(member, member.id == StaffAction.member_id)
    )
    if kind:
        statement = statement.where(StaffAction.kind == kind)
    if member_id:
        statement = statement.where(StaffAction.member_id == member_id)
    return await fetch_page(
        db_session,
        statement,
        page=page,
        order_by=[StaffAction.created_at, StaffAction.id],
        build_item=AuditLogEntry.model_validate,
    )
