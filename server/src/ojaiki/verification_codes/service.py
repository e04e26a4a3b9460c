import secrets
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from ojaiki.core.clock import get_current_time
from ojaiki.core.context import CoreContext
from ojaiki.core.database import DatabaseSession
from ojaiki.core.hashing import compute_keyed_hash
from ojaiki.core.rate_limits import RateLimit, RateLimitedError, enforce_rate_limit
from ojaiki.verification_codes.errors import InvalidCodeError
from ojaiki.verification_codes.models import CodePurpose, VerificationCode
from ojaiki.verification_codes.schemas import CODE_LENGTH

CODE_LIFETIME = timedelta(minutes=15)
CODE_ATTEMPT_LIMIT = RateLimit("code_attempt", max_count=5, window=CODE_LIFETIME)
CODE_REQUEST_LIMITS = [
    RateLimit("code_request_burst", max_count=5, window=CODE_LIFETIME),
    RateLimit("code_request_daily", max_count=15, window=timedelta(days=1)),
]


def hash_code(context: CoreContext, *, user_id: UUID, email: str | None, purpose: CodePurpose, code: str) -> str:
    # The hash covers `email`, so a code stops working when the account's address changes.
    return compute_keyed_hash(context.settings, f"verification_code:{purpose}", f"{user_id}:{email}:{code}")


async def enforce_code_request_limits(context: CoreContext, *, email: str | None, purpose: CodePurpose) -> None:
    """Count one code request. A route that hides unknown addresses calls this for them, so that both get a 429."""
    for limit in CODE_REQUEST_LIMITS:
        await enforce_rate_limit(context, limit, subject=f"{purpose}:{email}")


async def issue_code(
    db_session: DatabaseSession, context: CoreContext, *, user_id: UUID, email: str | None, purpose: CodePurpose
) -> str:
    """Count a request, then return a new code, which the caller mails to `email`."""
    await enforce_code_request_limits(context, email=email, purpose=purpose)
    return await replace_code(db_session, context, user_id=user_id, email=email, purpose=purpose)


async def replace_code(
    db_session: DatabaseSession, context: CoreContext, *, user_id: UUID, email: str | None, purpose: CodePurpose
) -> str:
    """Return a new code, which invalidates the user's previous one for `purpose`. The caller limits the rate."""
    code = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}}"
    values = {
        "code_hash": hash_code(context, user_id=user_id, email=email, purpose=purpose, code=code),
        "expires_at": get_current_time() + CODE_LIFETIME,
    }
    await db_session.execute(
        insert(VerificationCode)
        .values(user_id=user_id, purpose=purpose, **values)
        .on_conflict_do_update(index_elements=["user_id", "purpose"], set_=values)
    )
    return code


async def verify_code(
    db_session: DatabaseSession,
    context: CoreContext,
    *,
    user_id: UUID,
    email: str | None,
    purpose: CodePurpose,
    code: str,
    field_name: str = "code",
) -> None:
    """Consume the code in the caller's transaction, or raise `InvalidCodeError` for `field_name`."""
    filters = [VerificationCode.user_id == user_id, VerificationCode.purpose == purpose]
    stored_hash = await db_session.scalar(
        select(VerificationCode.code_hash)
        .where(*filters, VerificationCode.expires_at > get_current_time())
        .with_for_update()
    )
    if stored_hash is None:
        raise InvalidCodeError(field_name)
    try:
        # Counted in Redis, because the rollback of a refused request would undo a counter column.
        await enforce_rate_limit(context, CODE_ATTEMPT_LIMIT, subject=stored_hash)
    except RateLimitedError as error:
        raise InvalidCodeError(field_name) from error
    submitted_hash = hash_code(context, user_id=user_id, email=email, purpose=purpose, code=code)
    if not secrets.compare_digest(submitted_hash, stored_hash):
        raise InvalidCodeError(field_name)
    await db_session.execute(delete(VerificationCode).where(*filters))
