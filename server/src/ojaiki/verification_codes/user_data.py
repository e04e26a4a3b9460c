from typing import Any
from uuid import UUID

from sqlalchemy import delete

from ojaiki.core.context import CoreContext
from ojaiki.core.database import DatabaseSession
from ojaiki.verification_codes.models import VerificationCode

USER_TABLES = {"verification_codes"}


async def delete_user_data(db_session: DatabaseSession, context: CoreContext, *, user_id: UUID) -> None:
    await db_session.execute(delete(VerificationCode).filter_by(user_id=user_id))


async def export_user_data(db_session: DatabaseSession, *, user_id: UUID) -> dict[str, Any]:
    """Return nothing, because the rows hold only hashes of short-lived secrets."""
    return {}
