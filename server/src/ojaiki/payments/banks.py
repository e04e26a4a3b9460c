import re
import unicodedata
from datetime import timedelta
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import and_, bindparam, delete, select, update

from ojaiki.core.database import DatabaseSession
from ojaiki.core.hashing import compute_keyed_hash
from ojaiki.core.rate_limits import RateLimit, enforce_rate_limit
from ojaiki.core.statements import CURRENT_TIME, RowFields, fetch_row
from ojaiki.integrations.context import AppContext
from ojaiki.integrations.paystack import PaystackRejectedError
from ojaiki.payments.errors import AccountNotResolvedError, UnknownBankError
from ojaiki.payments.models import BankAccount
from ojaiki.payments.schemas import AccountHolder, AccountLookup, Bank, SavedBankAccount
from ojaiki.reference_data.money import PHONE_NUMBER_BANK_CODES, POPULAR_BANK_NAMES
from ojaiki.users.models import User

BANK_LIST_LIFETIME = timedelta(days=1)
ACCOUNT_NAME_LIFETIME = timedelta(minutes=15)
# A lookup reveals a stranger's name, and spends a quota that all users share.
ACCOUNT_LOOKUP_LIMIT = RateLimit("account_lookup", max_count=40, window=timedelta(hours=1))
MAX_LISTED_ACCOUNTS = 5
IS_OWN_ACCOUNT = BankAccount.user_id == bindparam("owner_id")
IS_REQUESTED_ACCOUNT = and_(
    IS_OWN_ACCOUNT, BankAccount.bank_code == bindparam("code"), BankAccount.account_number == bindparam("number")
)
SAVED_ACCOUNT = select(BankAccount.bank_name, BankAccount.account_name, BankAccount.recipient_code).where(
    IS_REQUESTED_ACCOUNT
)
LAST_USE_UPDATE = (
    update(BankAccount).where(IS_REQUESTED_ACCOUNT).values(last_used_at=CURRENT_TIME).returning(BankAccount.id)
)
RECENT_ACCOUNTS = (
    select(BankAccount).where(IS_OWN_ACCOUNT).order_by(BankAccount.last_used_at.desc()).limit(MAX_LISTED_ACCOUNTS)
)

bank_list_adapter = TypeAdapter(list[Bank])


async def load_bank_list_json(context: AppContext) -> str | bytes:
    """Return the popular banks in their own order, then the others by name."""
    cache_key = context.build_redis_key("bank_list_json")
    if cached_json := await context.redis.get(cache_key):
        return str(cached_json)
    banks = [
        Bank(
            code=bank.code,
            name=POPULAR_BANK_NAMES.get(bank.code, bank.name),
            registered_name=bank.name,
            is_popular=bank.code in POPULAR_BANK_NAMES,
            accepts_phone_number=bank.code in PHONE_NUMBER_BANK_CODES,
        )
        for bank in await context.integrations.paystack.list_banks()
    ]
    ranks = {code: rank for rank, code in enumerate(POPULAR_BANK_NAMES)}
    banks.sort(key=lambda bank: (ranks.get(bank.code, len(ranks)), bank.name.casefold()))
    bank_list_json = bank_list_adapter.dump_json(banks, by_alias=True)
    await context.redis.set(cache_key, bank_list_json, ex=BANK_LIST_LIFETIME)
    return bank_list_json


async def get_bank(context: AppContext, *, bank_code: str) -> Bank:
    for bank in bank_list_adapter.validate_json(await load_bank_list_json(context)):
        if bank.code == bank_code:
            return bank
    raise UnknownBankError(bank_code)


def split_name(name: str) -> set[str]:
    """Return the words of `name` in ASCII, as banks store them: `Ọlá Sa'adu` gives `ola` and `saadu`."""
    ascii_name = unicodedata.normalize("NFKD", name).encode("ascii", "ignore").decode()
    return set(re.findall(r"[a-z]{2,}", ascii_name.lower().replace("'", "")))


def is_name_match(user_name: str, account_name: str) -> bool:
    """Banks reorder names and add middle names, so two shared words suffice, or one if the user gave only one."""
    user_words = split_name(user_name)
    return len(user_words & split_name(account_name)) >= (2 if len(user_words) > 1 else 1)


async def resolve_account(context: AppContext, *, user: User, lookup: AccountLookup) -> AccountHolder:
    """Ask Paystack for the holder's name. An outage raises PaystackUnavailableError, never a field error."""
    await get_bank(context, bank_code=lookup.bank_code)
    lookup_id = f"{user.id}:{lookup.bank_code}:{lookup.account_number}"
    cache_key = context.build_redis_key("account_name", compute_keyed_hash(context.settings, "account_name", lookup_id))
    account_name = await context.redis.get(cache_key)
    if account_name is None:
        await enforce_rate_limit(context, ACCOUNT_LOOKUP_LIMIT, subject=user.id)
        try:
            account_name = await context.integrations.paystack.resolve_account_name(
                bank_code=lookup.bank_code, account_number=lookup.account_number
            )
        except PaystackRejectedError as error:
            raise AccountNotResolvedError(lookup.bank_code) from error
        await context.redis.set(cache_key, account_name, ex=ACCOUNT_NAME_LIFETIME)
    return AccountHolder(account_name=account_name, is_name_match=is_name_match(user.name, str(account_name)))


async def find_saved_account(
    db_session: DatabaseSession, *, user_id: UUID, bank_code: str, account_number: str
) -> RowFields | None:
    return await fetch_row(
        db_session, SAVED_ACCOUNT, {"owner_id": user_id, "code": bank_code, "number": account_number}
    )


async def mark_account_used(db_session: DatabaseSession, *, user_id: UUID, bank_code: str, account_number: str) -> bool:
    """Return whether the user has saved the account."""
    parameters = {"owner_id": user_id, "code": bank_code, "number": account_number}
    return await fetch_row(db_session, LAST_USE_UPDATE, parameters) is not None


async def list_saved_accounts(db_session: DatabaseSession, *, user: User) -> list[SavedBankAccount]:
    accounts = await db_session.scalars(RECENT_ACCOUNTS, {"owner_id": user.id})
    return [
        SavedBankAccount(
            id=account.id,
            bank_code=account.bank_code,
            bank_name=account.bank_name,
            account_number=account.account_number,
            account_name=account.account_name,
            is_name_match=is_name_match(user.name, account.account_name),
        )
        for account in accounts
    ]


async def delete_saved_account(db_session: DatabaseSession, *, user_id: UUID, account_id: UUID) -> None:
    await db_session.execute(delete(BankAccount).filter_by(id=account_id, user_id=user_id))
