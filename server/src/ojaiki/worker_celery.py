"""Celery's configuration, and the classes that adapt its use of Redis."""

import os
from typing import Any

import structlog
from celery import Celery, Task
from celery.worker.consumer import Consumer
from redis import RedisError

from ojaiki.core.clock import LAGOS_TIMEZONE
from ojaiki.core.outbox_leases import MAX_BATCHES_PER_TASK_NAME
from ojaiki.core.settings import Settings

PERIODIC_QUEUE = "celery"
RELAY_QUEUE = "outbox"
# Leaves a process free while both the mail server and the push relay are unresponsive.
MIN_DEFAULT_CONCURRENCY = 2 * MAX_BATCHES_PER_TASK_NAME + 1

logger = structlog.get_logger()


class ReconnectingConsumer(Consumer):  # type: ignore[misc]
    def on_connection_error_after_connected(self, exc: Exception) -> None:
        # Celery would fail to requeue the running tasks over the lost connection, and then write their messages to a
        # temporary file.
        if self.task_consumer:
            self.task_consumer.channel.do_restore = False
        super().on_connection_error_after_connected(exc)


class RelayTask(Task):  # type: ignore[misc]
    """Is sent only while its queue is empty, so that busy or stopped workers leave one message in Redis."""

    queue = RELAY_QUEUE

    def apply_async(self, *args: Any, **options: Any) -> Any:
        try:
            with self.app.producer_or_acquire(options.get("producer")) as producer:
                message_count = producer.channel.queue_declare(self.queue).message_count
        except RedisError as error:
            # The scheduler would log two stack traces for each relay interval of an outage.
            logger.error("redis_unavailable", error=str(error))
            return None
        return None if message_count else super().apply_async(*args, **options)


def create_celery_app(settings: Settings) -> Celery:
    celery_app = Celery("ojaiki", broker=settings.redis_url)
    celery_app.conf.update(
        # With `ack_emulation`, an acknowledgement that meets a Redis restart stalls a Celery 5.7 worker or shuts it
        # down. Without it, a killed worker loses the messages that it holds, which the scheduler's next ones replace.
        broker_transport_options={"global_keyprefix": f"{settings.redis_key_prefix}:", "ack_emulation": False},
        broker_connection_max_retries=None,
        task_acks_late=True,
        task_default_queue=PERIODIC_QUEUE,
        task_ignore_result=True,
        task_queues={queue: {"exchange": queue, "routing_key": queue} for queue in (PERIODIC_QUEUE, RELAY_QUEUE)},
        task_reject_on_worker_lost=True,
        timezone=LAGOS_TIMEZONE.key,
        worker_concurrency=max(os.cpu_count() or 0, MIN_DEFAULT_CONCURRENCY),
        worker_consumer=f"{__name__}:{ReconnectingConsumer.__name__}",
        worker_hijack_root_logger=False,
        worker_prefetch_multiplier=1,
    )
    return celery_app
