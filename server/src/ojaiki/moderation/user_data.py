from typing import Any
from uuid import UUID

from sqlalchemy import delete, select

from ojaiki.core.database import DatabaseSession
from ojaiki.integrations.context import AppContext
from ojaiki.moderation.models import Report, VerificationRequest

USER_TABLES = {"reports", "verification_requests"}


async def delete_user_data(db_session: DatabaseSession, context: AppContext, *, user_id: UUID) -> None:
    """Keep the reports that the user filed, which hold no text of theirs. `uploads` erases the files."""
    await db_session.execute(delete(Report).filter_by(owner_id=user_id))
    await db_session.execute(delete(VerificationRequest).filter_by(user_id=user_id))


async def export_user_data(db_session: DatabaseSession, *, user_id: UUID) -> dict[str, Any]:
    reports = select(Report.created_at, Report.target_type, Report.reason, Report.status).filter_by(reporter_id=user_id)
    requests = select(
        VerificationRequest.created_at,
        VerificationRequest.kind,
        VerificationRequest.document_type,
        VerificationRequest.note,
        VerificationRequest.status,
        VerificationRequest.rejection_reason,
    ).filter_by(user_id=user_id)
    return {
        "reports": [row._asdict() for row in await db_session.execute(reports)],
        "verification_requests": [row._asdict() for row in await db_session.execute(requests)],
    }
