from uuid import UUID

from ojaiki.account_lifecycle.domains import USER_DATA_MODULES
from ojaiki.account_lifecycle.errors import PendingWithdrawalError
from ojaiki.account_lifecycle.schemas import DeletionSummary
from ojaiki.auth.ownership import lock_user_by_code
from ojaiki.campaigns.user_data import count_live_campaigns, count_pending_proofs
from ojaiki.core.database import DatabaseSession
from ojaiki.integrations.context import AppContext
from ojaiki.integrations.tasks import enqueue_mail
from ojaiki.payments.user_data import has_pending_withdrawal
from ojaiki.users.models import UserStatus
from ojaiki.users.service import lock_user
from ojaiki.verification_codes.models import CodePurpose
from ojaiki.wallet.statement import get_balances


async def get_deletion_summary(db_session: DatabaseSession, *, user_id: UUID) -> DeletionSummary:
    balances = await get_balances(db_session, user_id=user_id)
    return DeletionSummary(
        balance_kobo=balances.balance_kobo,
        pending_withdrawal_kobo=balances.held_kobo,
        live_campaign_count=await count_live_campaigns(db_session, advertiser_id=user_id),
        pending_proof_count=await count_pending_proofs(db_session, earner_id=user_id),
    )


async def delete_account(db_session: DatabaseSession, context: AppContext, *, user_id: UUID) -> None:
    """Erase the user's personal data. The caller rolls back if this raises `PendingWithdrawalError`."""
    user = await lock_user(db_session, user_id=user_id)
    if user.status == UserStatus.DELETED:
        return
    email = user.email
    for module in USER_DATA_MODULES.values():
        await module.delete_user_data(db_session, context, user_id=user_id)
    # Checked last, because it locks the wallet and campaigns must be locked before it.
    if await has_pending_withdrawal(db_session, user_id=user_id):
        raise PendingWithdrawalError(user_id)
    enqueue_mail(
        db_session,
        to=email,
        subject="Your Ojaiki account is deleted",
        paragraphs=[
            "We have erased your profile, listings and files, and signed you out everywhere.",
            "Any money left in your wallet, or paid to you later, is kept for you. To claim it, create a new account "
            f"with this email address, confirm the address, and write to {context.settings.support_email}.",
        ],
    )


async def delete_account_with_code(db_session: DatabaseSession, context: AppContext, *, email: str, code: str) -> None:
    user = await lock_user_by_code(db_session, context, email=email, purpose=CodePurpose.ACCOUNT_DELETION, code=code)
    await delete_account(db_session, context, user_id=user.id)
