from datetime import date, timedelta

from sqlalchemy import select

from dev.seed.funding import fund_wallet
from dev.seed.users import SeedUsers
from dev.seed.withdrawals import withdraw_funds
from ojaiki.account_lifecycle.deletion import delete_account
from ojaiki.core.clock import get_current_time
from ojaiki.integrations.context import AppContext
from ojaiki.ledger_audit.service import record_audit_run
from ojaiki.payments.schemas import AccountLookup
from ojaiki.reference_data.accounts import TERMS_VERSION
from ojaiki.staff.member_actions import restore_member, suspend_member
from ojaiki.users.models import User
from ojaiki.users.service import create_user, lock_user
from ojaiki.wallet.adjustments import apply_chargeback
from ojaiki.wallet.models import LedgerAccount, TransactionType, WalletTransaction

# A new sign-in code replaces the previous one, so parallel browser tests each need a staff account.
MODERATOR_NAMES = ["Bisi Olaniyan", "Sani Mohammed", "Obinna Agu", "Imaobong Udo"]


async def create_account(context: AppContext, users: SeedUsers, *, name: str, email: str, age_days: int) -> User:
    """Create a confirmed account that has the staff login's password."""
    async with context.open_session() as db_session:
        user = await create_user(
            db_session,
            name=name,
            email=email,
            date_of_birth=date(1992, 3, 14),
            terms_version=TERMS_VERSION,
            password_hash=users.staff.password_hash,
        )
        user.created_at = user.email_confirmed_at = get_current_time() - timedelta(days=age_days)
        await db_session.commit()
    return user


async def seed_staff_accounts(context: AppContext, users: SeedUsers) -> None:
    moderators = [
        await create_account(context, users, name=name, email=f"moderator{number}@example.com", age_days=number * 6)
        for number, name in enumerate(MODERATOR_NAMES, start=1)
    ]
    async with context.open_session() as db_session:
        for staff in [users.staff, *moderators]:
            (await lock_user(db_session, user_id=staff.id)).is_staff = True
        await db_session.commit()


async def seed_suspensions(context: AppContext, users: SeedUsers) -> None:
    suspended = await create_account(context, users, name="Victor Ameh", email="victor@example.com", age_days=12)
    restored = await create_account(context, users, name="Rukayat Salami", email="rukayat@example.com", age_days=19)
    async with context.open_session() as db_session:
        for perform_action, member, reason in [
            (suspend_member, restored, "Someone else may be using your account. Contact support."),
            (restore_member, restored, "The owner contacted support and changed her password."),
            (suspend_member, suspended, "You asked job seekers for a registration fee."),
        ]:
            await perform_action(db_session, staff=users.staff, member_id=member.id, reason=reason)
        await db_session.commit()


async def seed_chargeback(context: AppContext, users: SeedUsers) -> None:
    """Add a member who withdrew most of a funding that was then reversed."""
    member = await create_account(context, users, name="Dayo Fashola", email="dayo@example.com", age_days=15)
    await fund_wallet(context, member, 20_000_00, age=timedelta(days=14))
    account = AccountLookup(bank_code="057", account_number="0000000048")
    await withdraw_funds(context, member, account, 16_000_00, age=timedelta(days=13), status="success")
    async with context.open_session() as db_session:
        statement = select(WalletTransaction).filter_by(user_id=member.id, type=TransactionType.FUND)
        funding = (await db_session.scalars(statement)).one()
        await apply_chargeback(
            db_session,
            user_id=member.id,
            destination=LedgerAccount.PROVIDER,
            amount_kobo=funding.amount_kobo,
            reference=f"chargeback-{funding.reference}",
            description="Payment reversed",
        )
        await db_session.commit()


async def seed_remainder(context: AppContext, users: SeedUsers) -> None:
    """Add a deleted account that holds money, and the same person's new account."""
    identity = {"name": "Nkechi Ibe", "email": "nkechi@example.com"}
    old_account = await create_account(context, users, **identity, age_days=24)
    await fund_wallet(context, old_account, 2_400_00, age=timedelta(days=23))
    async with context.open_session() as db_session:
        await delete_account(db_session, context, user_id=old_account.id)
        await db_session.commit()
    await create_account(context, users, **identity, age_days=0)


async def seed_staff(context: AppContext, users: SeedUsers) -> None:
    await seed_staff_accounts(context, users)
    await seed_suspensions(context, users)
    await seed_chargeback(context, users)
    await seed_remainder(context, users)
    async with context.open_session() as db_session:
        await record_audit_run(db_session)
        await db_session.commit()
