from uuid import UUID

from fastapi import APIRouter

from ojaiki.core.context import DbSession
from ojaiki.core.pagination import Page, PageQuery
from ojaiki.integrations.context import Context
from ojaiki.staff import member_actions, members
from ojaiki.staff.dependencies import CurrentStaff
from ojaiki.staff.member_schemas import ReturnedRemainder, StaffListing, StaffMemberDetail, StaffMemberSummary
from ojaiki.staff.schemas import StaffReason, StaffSearchQuery
from ojaiki.users.models import UserStatus

router = APIRouter(prefix="/members")


@router.get("")
async def search_members(
    page: PageQuery,
    db_session: DbSession,
    context: Context,
    query: StaffSearchQuery = "",
    status: UserStatus | None = None,
) -> Page[StaffMemberSummary]:
    return await members.search_members(db_session, context.settings, query=query, status=status, page=page)


@router.get("/{member_id}")
async def get_member_record(member_id: UUID, db_session: DbSession) -> StaffMemberDetail:
    return await members.get_member(db_session, member_id=member_id)


@router.get("/{member_id}/listings")
async def list_all_member_listings(member_id: UUID, page: PageQuery, db_session: DbSession) -> Page[StaffListing]:
    return await members.list_member_listings(db_session, member_id=member_id, page=page)


@router.post("/{member_id}/suspend", status_code=204)
async def suspend_member(member_id: UUID, body: StaffReason, staff: CurrentStaff, db_session: DbSession) -> None:
    await member_actions.suspend_member(db_session, staff=staff, member_id=member_id, reason=body.reason)


@router.post("/{member_id}/restore", status_code=204)
async def restore_member(member_id: UUID, body: StaffReason, staff: CurrentStaff, db_session: DbSession) -> None:
    await member_actions.restore_member(db_session, staff=staff, member_id=member_id, reason=body.reason)


@router.post("/{member_id}/clear-withdrawal-suspension", status_code=204)
async def clear_withdrawal_suspension(
    member_id: UUID, body: StaffReason, staff: CurrentStaff, db_session: DbSession
) -> None:
    await member_actions.clear_withdrawal_suspension(db_session, staff=staff, member_id=member_id, reason=body.reason)


@router.post("/{member_id}/return-remainder")
async def return_remainder(
    member_id: UUID, body: StaffReason, staff: CurrentStaff, db_session: DbSession, context: Context
) -> ReturnedRemainder:
    """Move a deleted account's balance to the live account that has confirmed the same email."""
    return await member_actions.return_remainder(
        db_session, context.settings, staff=staff, deleted_user_id=member_id, reason=body.reason
    )
