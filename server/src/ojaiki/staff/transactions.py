import re
from uuid import UUID

from sqlalchemy import Text, bindparam, select

from ojaiki.core.database import DatabaseSession
from ojaiki.core.pagination import Page, PagedStatement, PageRequest
from ojaiki.core.statements import build_equality_filter, build_optional_filter
from ojaiki.core.text import normalize_text
from ojaiki.staff.member_schemas import StaffTransaction
from ojaiki.users.models import User
from ojaiki.wallet.models import TransactionStatus, TransactionType, WalletTransaction
from ojaiki.wallet.statement import SUMMARY_COLUMNS

LIKE_METACHARACTER = re.compile("[%_/]")
REFERENCE_PART = bindparam("reference_part", type_=Text)
TRANSACTIONS = PagedStatement(
    select(*SUMMARY_COLUMNS, WalletTransaction.user_id, User.name.label("user_name"))
    .join(User)
    .where(
        build_optional_filter(REFERENCE_PART, WalletTransaction.reference.contains(REFERENCE_PART, escape="/")),
        *map(build_equality_filter, [WalletTransaction.user_id, WalletTransaction.type, WalletTransaction.status]),
    ),
    order_by=[WalletTransaction.created_at, WalletTransaction.id],
)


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
    reference_part = LIKE_METACHARACTER.sub(r"/\g<0>", "".join(normalize_text(query).lower().split()))
    parameters = {
        "reference_part": reference_part or None,
        "user_id": member_id,
        "type": transaction_type,
        "status": status,
    }
    return await TRANSACTIONS.fetch_page(db_session, parameters, page=page, build_item=StaffTransaction.model_validate)
