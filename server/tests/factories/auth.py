from passlib.hash import bcrypt
from sqlalchemy import func, select

from ojaiki.core.clock import get_current_time
from ojaiki.payments.models import BankAccount, WithdrawalPin
from ojaiki.reference_data.accounts import TERMS_VERSION
from tests.factories.users import create_user

PASSWORD = "correct horse 7"
PASSWORD_HASH = bcrypt.using(rounds=4).hash(PASSWORD)


def build_registration(**fields):
    return {"name": "Ada Example", "dateOfBirth": "1995-05-17", "termsVersion": TERMS_VERSION, **fields}


def build_sign_up_body(**fields):
    return build_registration(**{"email": "ada@example.com", "password": PASSWORD, **fields})


def build_bearer_headers(token):
    return {"Authorization": f"Bearer {token}"}


def build_wrong_code(code):
    return f"{(int(code) + 1) % 10**6:06}"


async def create_password_user(db_session, **columns):
    return await create_user(db_session, password_hash=PASSWORD_HASH, **columns)


async def create_withdrawal_credentials(db_session, user):
    db_session.add(WithdrawalPin(user_id=user.id, pin_hash=PASSWORD_HASH))
    db_session.add(
        BankAccount(
            user_id=user.id,
            bank_code="058",
            bank_name="Guaranty Trust Bank",
            account_number="0000000017",
            account_name="EVE EXAMPLE",
            recipient_code="RCP_1",
            last_used_at=get_current_time(),
        )
    )
    await db_session.commit()


async def count_withdrawal_credentials(db_session):
    return sum([await db_session.scalar(select(func.count(model.user_id))) for model in (WithdrawalPin, BankAccount)])
