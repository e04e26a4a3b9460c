import asyncio
from uuid import uuid4

import pytest
from pydantic import BaseModel

from ojaiki.core.idempotency import IdempotencyKeyReusedError, claim_idempotency_key
from tests.factories.users import create_user, sign_in

KEY = uuid4()


class PaymentBody(BaseModel):
    amount_kobo: int = 500
    pin: str = "1234"


async def claim_key(context, user, *, should_commit=True, **fields):
    async with context.open_session() as db_session:
        claim = await claim_idempotency_key(
            db_session, user_id=user.id, key=KEY, operation="pay", body=PaymentBody(**fields), excluded_fields={"pin"}
        )
        if should_commit:
            await db_session.commit()
        return claim


async def test_concurrent_claims_admit_one_and_share_its_resource_id(context, db_session):
    user = await create_user(db_session)

    claims = await asyncio.gather(*(claim_key(context, user) for _ in range(10)))

    assert sum(claim.is_new for claim in claims) == 1
    assert len({claim.resource_id for claim in claims}) == 1


async def test_key_with_another_body_is_refused(context, db_session):
    user = await create_user(db_session)
    await claim_key(context, user)

    with pytest.raises(IdempotencyKeyReusedError):
        await claim_key(context, user, amount_kobo=600)


async def test_excluded_field_does_not_change_the_request(context, db_session):
    user = await create_user(db_session)
    await claim_key(context, user)

    assert not (await claim_key(context, user, pin="9999")).is_new


async def test_key_of_a_refused_request_can_be_used_again(context, db_session):
    user = await create_user(db_session)
    await claim_key(context, user, should_commit=False)

    assert (await claim_key(context, user, amount_kobo=600)).is_new


async def test_owner_can_look_up_the_resource_of_a_key(client, context, db_session):
    user = await create_user(db_session)
    claim = await claim_key(context, user)

    response = await client.get(f"/idempotency-keys/{KEY}", headers=await sign_in(db_session, user))

    assert response.json() == {"resourceId": str(claim.resource_id)}
