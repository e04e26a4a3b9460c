from uuid import uuid4

from ojaiki.core.clock import get_current_time
from ojaiki.payments.models import Payment
from ojaiki.wallet.ledger import credit_wallet
from ojaiki.wallet.models import LedgerAccount, TransactionType
from ojaiki.wallet.statement import get_balances


async def fund_wallet(db_session, user, amount_kobo):
    """Commit the rows that a settled funding leaves, without calling Paystack."""
    transaction = await credit_wallet(
        db_session,
        user_id=user.id,
        transaction_type=TransactionType.FUND,
        source=LedgerAccount.PROVIDER,
        amount_kobo=amount_kobo,
        reference=f"fund-{uuid4().hex}",
        description="Paystack",
    )
    db_session.add(Payment(transaction=transaction, succeeded_at=get_current_time()))
    await db_session.commit()
    return transaction


async def get_balance_kobo(db_session, user):
    return (await get_balances(db_session, user_id=user.id)).balance_kobo
