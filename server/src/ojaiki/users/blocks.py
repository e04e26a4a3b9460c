from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from ojaiki.core.database import DatabaseSession
from ojaiki.core.errors import NotFoundError
from ojaiki.core.pagination import Page, PagedStatement, PageRequest
from ojaiki.core.statements import list_schema_columns
from ojaiki.users.errors import SelfBlockError
from ojaiki.users.models import Block, User
from ojaiki.users.schemas import MemberSummary
from ojaiki.users.visibility import VIEWER_ID

BLOCKED_USERS = PagedStatement(
    select(*list_schema_columns(User, MemberSummary))
    .join(Block, Block.blocked_id == User.id)
    .where(Block.blocker_id == VIEWER_ID),
    order_by=[Block.created_at, Block.blocked_id],
)


async def block_user(db_session: DatabaseSession, *, blocker_id: UUID, blocked_id: UUID) -> None:
    if blocker_id == blocked_id:
        raise SelfBlockError(blocked_id)
    if await db_session.get(User, blocked_id) is None:
        raise NotFoundError("user", blocked_id)
    await db_session.execute(
        insert(Block).values(blocker_id=blocker_id, blocked_id=blocked_id).on_conflict_do_nothing()
    )


async def unblock_user(db_session: DatabaseSession, *, blocker_id: UUID, blocked_id: UUID) -> None:
    await db_session.execute(delete(Block).filter_by(blocker_id=blocker_id, blocked_id=blocked_id))


async def list_blocked_users(
    db_session: DatabaseSession, *, blocker_id: UUID, page: PageRequest
) -> Page[MemberSummary]:
    parameters = {"viewer_id": blocker_id}
    return await BLOCKED_USERS.fetch_page(db_session, parameters, page=page, build_item=MemberSummary.model_validate)
