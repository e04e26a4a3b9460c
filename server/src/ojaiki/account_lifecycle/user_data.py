"""The user row itself, and the tables of `core` and `users`."""

from typing import Any
from uuid import UUID

from sqlalchemy import delete, select

from ojaiki.account_lifecycle.models import DeletedAccount
from ojaiki.account_lifecycle.remainders import hash_email
from ojaiki.core.database import DatabaseSession
from ojaiki.core.idempotency import IdempotencyRecord
from ojaiki.integrations.context import AppContext
from ojaiki.users.models import Block, User, UserStatus
from ojaiki.users.schemas import Account
from ojaiki.users.sessions import revoke_user_sessions

USER_TABLES = {"auth_sessions", "blocks", "deleted_accounts", "idempotency_records"}
DELETED_USER_NAME = "Deleted member"


async def delete_user_data(db_session: DatabaseSession, context: AppContext, *, user_id: UUID) -> None:
    user = await db_session.get_one(User, user_id)
    db_session.add(DeletedAccount(user_id=user_id, email_hash=hash_email(context.settings, user.email)))
    await revoke_user_sessions(db_session, user_id=user_id)
    await db_session.execute(delete(Block).where((Block.blocker_id == user_id) | (Block.blocked_id == user_id)))
    await db_session.execute(delete(IdempotencyRecord).filter_by(user_id=user_id))
    # Clearing every nullable column also covers a personal column that is added later.
    for column in User.__table__.columns:
        if column.nullable:
            setattr(user, column.key, None)
    user.name = DELETED_USER_NAME
    user.status = UserStatus.DELETED
    user.is_identity_verified = user.is_staff = False
    await db_session.flush()


async def export_user_data(db_session: DatabaseSession, *, user_id: UUID) -> dict[str, Any]:
    user = await db_session.get_one(User, user_id)
    blocked_names = select(User.name).join(Block, Block.blocked_id == User.id).where(Block.blocker_id == user_id)
    return {
        "profile": Account.model_validate(user),
        "accepted_terms_version": user.terms_version,
        "blocked_members": (await db_session.scalars(blocked_names)).all(),
    }
