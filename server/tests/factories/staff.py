from dataclasses import dataclass

from httpx import AsyncClient
from sqlalchemy import select

from ojaiki.account_lifecycle.deletion import delete_account
from ojaiki.campaigns.models import Dispute
from ojaiki.staff.sessions import create_staff_session
from ojaiki.users.models import User
from ojaiki.wallet.adjustments import apply_chargeback
from ojaiki.wallet.models import LedgerAccount, WalletTransaction
from tests.factories.auth import build_bearer_headers, create_password_user
from tests.factories.campaigns import create_campaign, create_submission
from tests.factories.payments import update_charge
from tests.factories.users import TOKEN_SETTINGS, create_user
from tests.factories.wallet import fund_wallet

REASON = "Checked the evidence"


@dataclass
class StaffClient:
    """One signed-in staff member's calls to the routes under /staff."""

    client: AsyncClient
    user: User
    headers: dict

    async def send_get(self, path, **params):
        return await self.client.get(f"/staff{path}", params=params, headers=self.headers)

    async def get_json(self, path, **params):
        return (await self.send_get(path, **params)).raise_for_status().json()

    async def list_values(self, path, field_name, **params):
        return [item[field_name] for item in (await self.get_json(path, **params))["items"]]

    async def send_action(self, path, **body):
        return await self.client.post(f"/staff{path}", json={"reason": REASON, **body}, headers=self.headers)


async def create_staff_client(client, db_session):
    user = await create_password_user(db_session, name="Funke Example", is_staff=True)
    token = await create_staff_session(db_session, TOKEN_SETTINGS, staff=user)
    await db_session.commit()
    return StaffClient(client, user, build_bearer_headers(token))


async def create_dispute(db_session, *, earner=None, advertiser=None):
    campaign = await create_campaign(db_session, advertiser)
    submission = await create_submission(db_session, campaign, earner, status="disputed")
    return await db_session.scalar(select(Dispute).filter_by(submission_id=submission.id))


async def create_mismatched_funding(wallet, fake_paystack):
    """Start a funding for which Paystack reports a smaller amount, and return its receipt."""
    receipt = await wallet.start_funding()
    update_charge(fake_paystack, receipt, status="success", amount=receipt["amountKobo"] // 2)
    return await wallet.poll_receipt(receipt)


async def create_shortfall(db_session, user):
    """Reverse a ₦550 funding that `user` has spent, which suspends their withdrawals."""
    await create_campaign(db_session, user)
    statement = select(WalletTransaction).filter_by(user_id=user.id, type="fund")
    funding = (await db_session.scalars(statement)).one()
    await apply_chargeback(
        db_session,
        user_id=user.id,
        destination=LedgerAccount.PROVIDER,
        amount_kobo=funding.amount_kobo,
        reference=f"chargeback-{funding.reference}",
        description="Payment reversed",
    )
    await db_session.commit()


async def create_deleted_account(db_session, context, *, email, balance_kobo):
    user = await create_user(db_session, email=email)
    await fund_wallet(db_session, user, balance_kobo)
    await delete_account(db_session, context, user_id=user.id)
    await db_session.commit()
    return user


async def review_case(staff, verification_request):
    """Open a verification case, and return the `send_action` arguments that every decision on it needs."""
    path = f"/verifications/{verification_request.id}"
    return {"path": f"{path}/decision", "subjectFingerprint": (await staff.get_json(path))["subjectFingerprint"]}
