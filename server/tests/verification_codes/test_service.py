import asyncio
from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import select

from ojaiki.core.clock import get_current_time
from ojaiki.verification_codes import service
from ojaiki.verification_codes.errors import InvalidCodeError
from ojaiki.verification_codes.models import CodePurpose, VerificationCode
from tests.factories.auth import build_wrong_code
from tests.factories.users import create_user


@pytest.fixture
async def code_scope(db_session):
    user = await create_user(db_session)
    return {"user_id": user.id, "email": user.email, "purpose": CodePurpose.PIN_RESET}


@pytest.fixture
def issue_code(db_session, context, code_scope):
    async def issue_code():
        code = await service.issue_code(db_session, context, **code_scope)
        await db_session.commit()
        return code

    return issue_code


@pytest.fixture
def is_accepted(context, code_scope):
    """An async function that submits a code as a request does: it commits on success and rolls back on refusal."""

    async def is_accepted(code, **overrides):
        async with context.open_session() as db_session:
            try:
                await service.verify_code(db_session, context, code=code, **{**code_scope, **overrides})
            except InvalidCodeError:
                return False
            await db_session.commit()
            return True

    return is_accepted


async def test_code_works_once(issue_code, is_accepted):
    code = await issue_code()

    assert [await is_accepted(code), await is_accepted(code)] == [True, False]


async def test_code_is_stored_as_a_keyed_hash(db_session, context, code_scope, issue_code):
    code = await issue_code()

    stored_hash = await db_session.scalar(select(VerificationCode.code_hash))

    assert stored_hash == service.hash_code(context, code=code, **code_scope) != code


@pytest.mark.parametrize(("elapsed_minutes", "expected_result"), [(14, True), (15, False)])
async def test_code_lasts_15_minutes(issue_code, is_accepted, elapsed_minutes, expected_result):
    code = await issue_code()

    with time_machine.travel(get_current_time() + timedelta(minutes=elapsed_minutes)):
        assert await is_accepted(code) == expected_result


@pytest.mark.parametrize(("wrong_attempt_count", "expected_result"), [(4, True), (5, False)])
async def test_code_allows_five_attempts(issue_code, is_accepted, wrong_attempt_count, expected_result):
    code = await issue_code()
    for _ in range(wrong_attempt_count):
        await is_accepted(build_wrong_code(code))

    assert await is_accepted(code) == expected_result


async def test_only_five_of_many_concurrent_guesses_are_compared(issue_code, is_accepted, monkeypatch):
    wrong_code = build_wrong_code(await issue_code())
    compared_codes = []

    def record_comparison(_context, *, code, **_scope):
        compared_codes.append(code)
        return "mismatch"

    monkeypatch.setattr(service, "hash_code", record_comparison)

    await asyncio.gather(*(is_accepted(wrong_code) for _ in range(40)))

    assert len(compared_codes) == 5


async def test_new_code_replaces_the_previous_one(issue_code, is_accepted, monkeypatch):
    random_numbers = iter([17, 42])
    monkeypatch.setattr(service.secrets, "randbelow", lambda _bound: next(random_numbers))
    await issue_code()
    await issue_code()

    assert [await is_accepted("000017"), await is_accepted("000042")] == [False, True]


@pytest.mark.parametrize("overrides", [{"purpose": CodePurpose.PASSWORD_RESET}, {"email": "changed@example.com"}])
async def test_code_is_bound_to_its_purpose_and_address(issue_code, is_accepted, overrides):
    assert not await is_accepted(await issue_code(), **overrides)
