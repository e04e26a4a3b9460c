from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from ojaiki.core.context import DbSession
from ojaiki.core.pagination import Page, PageQuery
from ojaiki.integrations.context import Context
from ojaiki.ledger_audit.service import get_latest_audit_run
from ojaiki.payments import attention
from ojaiki.payments.schemas import PaymentAttentionItem, WithdrawalSuspension
from ojaiki.staff import payments, transactions
from ojaiki.staff.dependencies import CurrentStaff
from ojaiki.staff.member_schemas import StaffTransaction
from ojaiki.staff.schemas import LedgerAuditReport, StaffReason, StaffSearchQuery
from ojaiki.wallet.models import TransactionStatus, TransactionType

router = APIRouter()


@router.get("/payments")
async def list_payments_needing_attention(page: PageQuery, db_session: DbSession) -> Page[PaymentAttentionItem]:
    return await attention.list_payments_needing_attention(db_session, page=page)


@router.post("/payments/{payment_id}/verify")
async def verify_payment_again(
    payment_id: UUID, body: StaffReason, staff: CurrentStaff, db_session: DbSession, context: Context
) -> payments.PaymentCheckResult:
    return await payments.verify_payment(db_session, context, staff=staff, payment_id=payment_id, reason=body.reason)


@router.post("/payments/{payment_id}/dismiss", status_code=204)
async def dismiss_payment(payment_id: UUID, body: StaffReason, staff: CurrentStaff, db_session: DbSession) -> None:
    await payments.dismiss_payment(db_session, staff=staff, payment_id=payment_id, reason=body.reason)


@router.get("/withdrawal-suspensions")
async def list_withdrawal_suspensions(page: PageQuery, db_session: DbSession) -> Page[WithdrawalSuspension]:
    return await attention.list_withdrawal_suspensions(db_session, page=page)


@router.get("/transactions")
async def search_transactions(
    page: PageQuery,
    db_session: DbSession,
    query: StaffSearchQuery = "",
    member_id: Annotated[UUID | None, Query(alias="memberId")] = None,
    transaction_type: Annotated[TransactionType | None, Query(alias="type")] = None,
    status: TransactionStatus | None = None,
) -> Page[StaffTransaction]:
    return await transactions.search_transactions(
        db_session, query=query, member_id=member_id, transaction_type=transaction_type, status=status, page=page
    )


@router.get("/ledger-audit")
async def get_latest_ledger_audit(db_session: DbSession) -> LedgerAuditReport | None:
    """Return the most recent audit, or null before the first."""
    audit_run = await get_latest_audit_run(db_session)
    return LedgerAuditReport.model_validate(audit_run) if audit_run else None
