"""Celery configuration, the beat schedule, and enqueueing that tolerates a broker outage."""

import logging
from datetime import timedelta
from typing import ParamSpec

from celery import Celery, Task
from flask import Flask, current_app
from kombu.exceptions import OperationalError
from redis import RedisError

logger = logging.getLogger(__name__)

P = ParamSpec("P")

BROKER_TIMEOUT_SECONDS = 0.5

BEAT_SCHEDULE = {
    task_name: {"task": task_name, "schedule": interval}
    for task_name, interval in [
        ("reshipa.auth.tasks.delete_expired_sessions", timedelta(hours=1)),
        ("reshipa.receipts.tasks.delete_unreferenced_images", timedelta(hours=1)),
        ("reshipa.support.tasks.resend_unsent_mail", timedelta(minutes=10)),
    ]
}


def init_celery(app: Flask, redis_url: str | None) -> None:
    class FlaskTask(Task[..., object]):
        def __call__(self, *args: object, **kwargs: object) -> object:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery = Celery("reshipa", task_cls=FlaskTask)
    celery.conf.update(
        beat_schedule=BEAT_SCHEDULE,
        broker_url=redis_url or "memory://",
        # A worker reconnects for as long as the outage lasts; a request makes one attempt.
        broker_connection_max_retries=None,
        broker_transport_options={
            "max_retries": 0,
            "socket_connect_timeout": BROKER_TIMEOUT_SECONDS,
            "socket_timeout": BROKER_TIMEOUT_SECONDS,
        },
        imports=["reshipa.auth.tasks", "reshipa.receipts.tasks", "reshipa.support.tasks"],
        task_always_eager=redis_url is None,
        task_ignore_result=True,
        task_publish_retry=False,
    )
    celery.set_default()
    app.extensions["celery"] = celery


def enqueue_task(task: Task[P, None], *args: P.args, **kwargs: P.kwargs) -> None:
    """Enqueue a task without failing the request if the broker is down.

    Callers commit first, and every task has a fallback: beat resends mail, and the app polls
    for statuses.
    """
    celery: Celery = current_app.extensions["celery"]
    try:
        celery.tasks[task.name].delay(*args, **kwargs)
    except (OperationalError, RedisError) as error:
        logger.warning("task=%s was not enqueued: %s", task.name, type(error).__name__)
