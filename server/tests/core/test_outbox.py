import asyncio
from datetime import timedelta
from uuid import UUID, uuid4

import pytest
import time_machine
from pydantic import SecretStr
from sqlalchemy import select, text, update
from sqlalchemy.exc import IntegrityError
from structlog.testing import capture_logs

from ojaiki.core import outbox_runner
from ojaiki.core.clock import get_current_time
from ojaiki.core.outbox import OutboxTask
from ojaiki.core.outbox_leases import LEASE_DURATION, MAX_BATCHES_PER_TASK_NAME, claim_batch, release_task
from ojaiki.core.outbox_runner import MAX_ATTEMPT_COUNT, run_due_tasks
from ojaiki.core.task_arguments import ArgumentCipher
from ojaiki.core.task_queue import (
    DEFAULT_BATCH_SIZE,
    TASK_REGISTRY,
    TaskDefinition,
    enqueue_task,
    get_task_name,
)
from ojaiki.core.tasks import ABANDONED_TASK_RETENTION, delete_abandoned_tasks
from ojaiki.integrations.tasks import enqueue_mail, send_mail
from ojaiki.payments.tasks import check_payment

TIMEOUT_SECONDS = 30


@pytest.fixture(autouse=True)
def clock():
    with time_machine.travel(get_current_time(), tick=False) as clock:
        yield clock


@pytest.fixture
def queue_task(db_session, monkeypatch):
    """An async function that registers a task for this test, and commits one call of it."""

    async def queue_task(function, **arguments):
        monkeypatch.setitem(TASK_REGISTRY, get_task_name(function), TaskDefinition(function, None, DEFAULT_BATCH_SIZE))
        enqueue_task(db_session, function, **arguments)
        await db_session.commit()

    return queue_task


async def succeed_task(context):
    pass


async def fail_task(context):
    raise ConnectionError


async def list_rows(context):
    async with context.open_read_session() as db_session:
        return list(await db_session.scalars(select(OutboxTask).order_by(OutboxTask.id)))


async def claim_tasks(context):
    return await claim_batch(context.engine, lease_id=uuid4())


async def queue_mails(db_session, mail_count):
    for index in range(mail_count):
        enqueue_mail(db_session, to=f"user{index}@example.com", subject="Hello", paragraphs=[], code="123456")
    await db_session.commit()


async def set_columns(db_session, **values):
    await db_session.execute(update(OutboxTask).values(**values))
    await db_session.commit()


async def test_one_statement_stores_all_tasks_of_a_transaction(db_session, context, sql_statements):
    await queue_mails(db_session, 3)

    assert (len(sql_statements), len(await list_rows(context))) == (1, 3)


async def test_failed_commit_stores_no_task(db_session, context):
    await db_session.execute(text("CREATE TEMPORARY TABLE example (id int UNIQUE DEFERRABLE INITIALLY DEFERRED)"))
    await db_session.execute(text("INSERT INTO example VALUES (1), (1)"))

    with pytest.raises(IntegrityError):
        await queue_mails(db_session, 1)

    assert await list_rows(context) == []


async def test_row_holds_no_code_or_address_in_clear(db_session, context):
    await queue_mails(db_session, 1)

    (row,) = await list_rows(context)

    assert b"123456" not in row.encrypted_arguments
    assert b"@example.com" not in row.encrypted_arguments


async def test_task_receives_the_types_that_it_annotates(context, queue_task):
    user_id, received_ids = uuid4(), []

    async def record_ids(context, *, user_ids: list[UUID]):
        received_ids.extend(user_ids)

    await queue_task(record_ids, user_ids=[user_id])

    await run_due_tasks(context)

    assert received_ids == [user_id]


async def test_only_the_successful_task_of_a_batch_is_deleted(context, queue_task):
    await queue_task(fail_task)
    await queue_task(succeed_task)

    await run_due_tasks(context)

    assert [row.task_name for row in await list_rows(context)] == [get_task_name(fail_task)]


async def test_retry_delay_doubles_up_to_ten_minutes(context, queue_task, clock):
    await queue_task(fail_task)
    delays_seconds = []

    for _ in range(11):
        await run_due_tasks(context)
        (row,) = await list_rows(context)
        delays_seconds.append((row.due_at - get_current_time()).total_seconds())
        clock.move_to(row.due_at)

    assert delays_seconds == [2, 4, 8, 16, 32, 64, 128, 256, 512, 600, 600]


async def test_last_failure_abandons_the_task_with_an_error(db_session, context, queue_task):
    await queue_task(fail_task)
    await set_columns(db_session, attempt_count=MAX_ATTEMPT_COUNT - 1)

    with capture_logs() as logs:
        await run_due_tasks(context)

    assert [(log["event"], log["log_level"]) for log in logs] == [("task_abandoned", "error")]
    assert [row.due_at for row in await list_rows(context)] == [None]


async def test_task_whose_last_lease_expired_is_abandoned_without_running(db_session, context, queue_task):
    await queue_task(succeed_task)
    await set_columns(db_session, attempt_count=MAX_ATTEMPT_COUNT)

    await run_due_tasks(context)

    assert [row.due_at for row in await list_rows(context)] == [None]


async def test_task_that_exceeds_its_timeout_is_retried(context, queue_task, monkeypatch):
    async def wait_forever(context):
        await asyncio.Event().wait()

    monkeypatch.setattr(outbox_runner, "TASK_TIMEOUT_SECONDS", 0)
    await queue_task(wait_forever)

    await run_due_tasks(context)

    assert [row.due_at for row in await list_rows(context)] == [get_current_time() + timedelta(seconds=2)]


async def test_undecryptable_row_does_not_block_later_rows(db_session, context, settings, queue_task):
    other_cipher = ArgumentCipher(settings.model_copy(update={"secret_key": SecretStr("another key")}))
    await queue_task(succeed_task)
    await set_columns(db_session, encrypted_arguments=other_cipher.encrypt_arguments({}))
    (undecryptable_row,) = await list_rows(context)
    await queue_task(succeed_task)

    await run_due_tasks(context)

    assert [row.id for row in await list_rows(context)] == [undecryptable_row.id]


async def test_leased_task_is_claimed_again_only_after_its_lease_expires(db_session, context, clock):
    await queue_mails(db_session, 1)
    await claim_tasks(context)

    tasks_during_lease = await claim_tasks(context)
    clock.shift(LEASE_DURATION)

    assert (tasks_during_lease, len(await claim_tasks(context))) == ([], 1)


async def test_expired_lease_cannot_release_the_next_one(db_session, context, clock):
    await queue_mails(db_session, 1)
    (expired_task,) = await claim_tasks(context)
    clock.shift(LEASE_DURATION)
    await claim_tasks(context)

    await release_task(context.engine, expired_task, due_at=get_current_time())

    assert await claim_tasks(context) == []


async def test_running_task_renews_its_lease(context, queue_task, clock, monkeypatch):
    async def wait_for_renewal(context):
        clock.shift(LEASE_DURATION)
        while (await list_rows(context))[0].due_at <= get_current_time():  # noqa: ASYNC110
            await asyncio.sleep(0.01)

    monkeypatch.setattr(outbox_runner, "LEASE_RENEWAL_INTERVAL", timedelta(milliseconds=10))
    await queue_task(wait_for_renewal)

    await asyncio.wait_for(run_due_tasks(context), TIMEOUT_SECONDS)

    assert await list_rows(context) == []


async def test_identical_calls_in_a_batch_do_not_overlap(context, queue_task):
    steps = []

    async def record_steps(context):
        steps.append("start")
        await asyncio.sleep(0)
        steps.append("end")

    await queue_task(record_steps)
    await queue_task(record_steps)

    await run_due_tasks(context)

    assert steps == ["start", "end", "start", "end"]


async def test_concurrent_claims_share_no_row_and_respect_the_batch_limit(db_session, context):
    await queue_mails(db_session, 100)

    batches = await asyncio.gather(*(claim_tasks(context) for _ in range(8)))

    task_ids = [task.id for batch in batches for task in batch]
    assert len(task_ids) == len(set(task_ids)) == MAX_BATCHES_PER_TASK_NAME * DEFAULT_BATCH_SIZE


async def test_payment_is_claimed_without_mail_while_mail_is_unresponsive(db_session, context):
    await queue_mails(db_session, 100)
    for _ in range(MAX_BATCHES_PER_TASK_NAME):
        await claim_tasks(context)
    enqueue_task(db_session, check_payment, payment_id=uuid4())
    await db_session.commit()

    assert [task.task_name for task in await claim_tasks(context)] == [get_task_name(check_payment)]


async def test_task_of_a_newer_release_is_left_for_its_workers(db_session, context):
    await queue_mails(db_session, 1)
    await set_columns(db_session, task_name=f"{get_task_name(send_mail)}_later")

    assert await claim_tasks(context) == []


async def test_only_abandoned_tasks_are_deleted_after_the_retention(db_session, context, queue_task, clock):
    await queue_task(fail_task)
    await set_columns(db_session, due_at=None)
    await queue_task(succeed_task)
    clock.shift(ABANDONED_TASK_RETENTION + timedelta(seconds=1))

    await delete_abandoned_tasks(context)

    assert [row.task_name for row in await list_rows(context)] == [get_task_name(succeed_task)]
