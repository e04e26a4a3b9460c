from collections.abc import Set
from dataclasses import dataclass
from datetime import datetime
from hashlib import sha256
from typing import Annotated
from uuid import UUID, uuid4

from fastapi import Header
from pydantic import BaseModel
from sqlalchemy import ForeignKey, delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Mapped, mapped_column

from ojaiki.core.clock import get_current_time
from ojaiki.core.database import DatabaseSession
from ojaiki.core.errors import AppError, NotFoundError
from ojaiki.core.models import Base
from ojaiki.core.statements import execute_statement

IdempotencyKey = Annotated[UUID, Header(alias="Idempotency-Key")]


class IdempotencyRecord(Base):
    __tablename__ = "idempotency_records"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    key: Mapped[UUID] = mapped_column(primary_key=True)
    request_hash: Mapped[str]
    resource_id: Mapped[UUID]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


CLAIM_STATEMENT = (
    insert(IdempotencyRecord)
    # The update changes nothing; it makes RETURNING yield the existing row.
    .on_conflict_do_update(index_elements=["user_id", "key"], set_={"key": IdempotencyRecord.key})
    .returning(IdempotencyRecord.request_hash, IdempotencyRecord.resource_id)
)


class IdempotencyKeyReusedError(AppError):
    code = "idempotency_key_reused"


@dataclass(frozen=True)
class IdempotencyClaim:
    # The id to give the new resource, or the id that the first request gave it.
    resource_id: UUID
    is_new: bool


async def claim_idempotency_key(
    db_session: DatabaseSession,
    *,
    user_id: UUID,
    key: UUID,
    operation: str,
    body: BaseModel,
    excluded_fields: Set[str] = frozenset(),
) -> IdempotencyClaim:
    """Record `key` in the caller's transaction, so that it is kept only if the request succeeds.

    A concurrent request with the same key waits on the primary key until the first one commits or rolls back.
    `operation` names the route and its path parameters, such as `f"submit_proof:{campaign_id}"`.
    """
    request_hash = sha256(f"{operation}:{body.model_dump_json(exclude=set(excluded_fields))}".encode()).hexdigest()
    new_resource_id = uuid4()
    values = {"user_id": user_id, "key": key, "request_hash": request_hash, "resource_id": new_resource_id}
    record = (await execute_statement(db_session, CLAIM_STATEMENT, values)).one()
    if record.request_hash != request_hash:
        raise IdempotencyKeyReusedError(f"Idempotency-Key={key} was used with a different request")
    return IdempotencyClaim(record.resource_id, is_new=record.resource_id == new_resource_id)


async def release_idempotency_key(db_session: DatabaseSession, *, user_id: UUID, key: UUID) -> None:
    """Delete a committed key whose operation then failed at a provider, so that the client can send it again."""
    await db_session.execute(delete(IdempotencyRecord).filter_by(user_id=user_id, key=key))


async def get_idempotency_record(db_session: DatabaseSession, *, user_id: UUID, key: UUID) -> IdempotencyRecord:
    record = await db_session.get(IdempotencyRecord, (user_id, key))
    if record is None:
        raise NotFoundError("idempotency key", key)
    return record
