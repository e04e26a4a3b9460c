from datetime import timedelta
from typing import Any

from fastapi import APIRouter

from ojaiki.account_lifecycle import deletion, export
from ojaiki.account_lifecycle.schemas import DeletionSummary
from ojaiki.core.context import DbSession
from ojaiki.core.rate_limits import RateLimit, enforce_rate_limit
from ojaiki.integrations.context import Context
from ojaiki.users.dependencies import CurrentUserId

EXPORT_LIMIT = RateLimit("export", max_count=10, window=timedelta(hours=1))

router = APIRouter(tags=["account_lifecycle"])


@router.get("/me/deletion-summary")
async def get_deletion_summary(user_id: CurrentUserId, db_session: DbSession) -> DeletionSummary:
    return await deletion.get_deletion_summary(db_session, user_id=user_id)


@router.delete("/me", status_code=204)
async def delete_account(user_id: CurrentUserId, db_session: DbSession, context: Context) -> None:
    await deletion.delete_account(db_session, context, user_id=user_id)


@router.get("/me/export")
async def export_account(user_id: CurrentUserId, db_session: DbSession, context: Context) -> dict[str, Any]:
    """Return the user's personal data, with one section for each part of the service."""
    await enforce_rate_limit(context, EXPORT_LIMIT, subject=user_id)
    return await export.export_account(db_session, user_id=user_id)
