from uuid import UUID

from sqlalchemy import select

from ojaiki.core.database import DatabaseSession
from ojaiki.core.pagination import Page, PageRequest, fetch_page
from ojaiki.core.text import normalize_text
from ojaiki.staff.member_schemas import StaffTransaction
from ojaiki.users.models import User
from ojaiki.wallet.models import TransactionStatus, TransactionType, WalletTransaction
from ojaiki.wallet.statement import SUMMARY_COLUMNS


async def search_transactions(
    db_session: DatabaseSession,
    *,
    query: str,
    member_id: UUID | None,
    transaction_type: TransactionType | None,
    status: TransactionStatus | None,
    page: PageRequest,
) -> Page[StaffTransaction]:
    """List statement rows, newest first. `query` is any part of a reference, as read from a receipt."""
    statement = select(*SUMMARY_COLUMNS, WalletTransaction.user_id, User.name.label("user_name")).join(User)
    if query:
        reference_part = "".join(normalize_text(query).lower().split())
        statement = statement.where(WalletTransaction.reference.contains(reference_part, autoescape=True))
    if member_id:
        statement = statement.where(WalletTransaction.user_id == member_id)
    if transaction_type:
        statement = statement.where(WalletTransaction.type == transaction_type)
    if status:
        statement = statement.where(WalletTransaction.status == status)
    return await fetch_page(
        db_session,
        statement,
        page=page,
        order_by=[WalletTransaction.created_at, WalletTransaction.id],
        build_item=StaffTransaction.model_validate,
    )
