from uuid import UUID

from fastapi import APIRouter

from ojaiki.core.context import DbSession
from ojaiki.core.idempotency import get_idempotency_record
from ojaiki.core.pagination import Page, PageQuery
from ojaiki.users import blocks
from ojaiki.users.dependencies import CurrentUser, CurrentUserId
from ojaiki.users.schemas import Account, IdempotencyResult, MemberSummary

router = APIRouter(tags=["users"])


@router.get("/me")
async def get_account(user: CurrentUser) -> Account:
    return Account.model_validate(user)


@router.get("/idempotency-keys/{key}")
async def get_idempotency_result(key: UUID, user_id: CurrentUserId, db_session: DbSession) -> IdempotencyResult:
    """Tell a client that lost a response which resource its request created, or 404 if it created none."""
    return IdempotencyResult.model_validate(await get_idempotency_record(db_session, user_id=user_id, key=key))


@router.get("/blocks")
async def list_blocked_users(user_id: CurrentUserId, page: PageQuery, db_session: DbSession) -> Page[MemberSummary]:
    return await blocks.list_blocked_users(db_session, blocker_id=user_id, page=page)


@router.put("/blocks/{user_id}", status_code=204)
async def block_user(user_id: UUID, blocker_id: CurrentUserId, db_session: DbSession) -> None:
    await blocks.block_user(db_session, blocker_id=blocker_id, blocked_id=user_id)


@router.delete("/blocks/{user_id}", status_code=204)
async def unblock_user(user_id: UUID, blocker_id: CurrentUserId, db_session: DbSession) -> None:
    await blocks.unblock_user(db_session, blocker_id=blocker_id, blocked_id=user_id)
