from passlib.hash import bcrypt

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
