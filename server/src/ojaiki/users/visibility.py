from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, Uuid, and_, bindparam, exists

from ojaiki.users.models import Block, User, UserStatus

# The signed-in user, in a statement that is built once.
VIEWER_ID = bindparam("viewer_id", type_=Uuid)
# Aliases keep these subqueries from correlating with a `users` or `blocks` table that the outer query joins.
inactive_users = User.__table__.alias("inactive_users")
blocks = Block.__table__.alias("visibility_blocks")


def build_block_filter(
    viewer_id: UUID | SQLColumnExpression[UUID], owner_column: SQLColumnExpression[UUID]
) -> ColumnElement[bool]:
    """Match rows whose owner has not blocked, and is not blocked by, `viewer_id`."""
    return and_(
        ~exists().where(blocks.c.blocker_id == viewer_id, blocks.c.blocked_id == owner_column),
        ~exists().where(blocks.c.blocked_id == viewer_id, blocks.c.blocker_id == owner_column),
    )


def build_active_filter(owner_column: SQLColumnExpression[UUID]) -> ColumnElement[bool]:
    return ~exists().where(inactive_users.c.id == owner_column, inactive_users.c.status != UserStatus.ACTIVE)


def build_visibility_filter(
    viewer_id: UUID | SQLColumnExpression[UUID], owner_column: SQLColumnExpression[UUID]
) -> ColumnElement[bool]:
    """Match rows whose owner is active and has no block with `viewer_id`. Every listing query applies it."""
    return and_(build_block_filter(viewer_id, owner_column), build_active_filter(owner_column))
