"""Delivery of support requests and feedback by mail."""

from datetime import UTC, datetime, timedelta
from uuid import UUID

from celery import shared_task
from celery.exceptions import SoftTimeLimitExceeded
from flask import current_app
from sqlalchemy import select

from reshipa.auth.models import Account
from reshipa.extensions import db
from reshipa.support.messages import create_message
from reshipa.support.models import Feedback, Submission, SupportRequest
from reshipa.task_queue import enqueue_task

MODELS_BY_TABLE_NAME: dict[str, type[Submission]] = {
    SupportRequest.__tablename__: SupportRequest,
    Feedback.__tablename__: Feedback,
}

# smtplib's exceptions are OSErrors. Flask-Mail has no timeout, so the task's time limit is one.
DELIVERY_ERRORS = (OSError, SoftTimeLimitExceeded)
DELIVERY_TIMEOUT_SECONDS = 30
# Longer than the retries of one send_submission_mail task.
RESEND_DELAY = timedelta(minutes=10)


@shared_task(
    autoretry_for=DELIVERY_ERRORS,
    max_retries=3,
    retry_backoff=10,
    soft_time_limit=DELIVERY_TIMEOUT_SECONDS,
)
def send_submission_mail(table_name: str, account_id: UUID, submission_id: str) -> None:
    # The row lock keeps a retry and a resend from both mailing the submission.
    submission = db.session.scalar(
        select(MODELS_BY_TABLE_NAME[table_name])
        .filter_by(account_id=account_id, id=submission_id, mailed_at=None)
        .with_for_update(skip_locked=True)
    )
    if submission is None:
        return
    message = create_message(submission, db.session.get_one(Account, account_id))
    try:
        current_app.extensions["mail"].send(message)
    except DELIVERY_ERRORS as error:
        submission.mail_error = type(error).__name__
        db.session.commit()
        raise
    submission.mailed_at = datetime.now(UTC)
    submission.mail_error = None
    db.session.commit()


@shared_task
def resend_unsent_mail() -> None:
    """Enqueue the submissions whose task was lost or exhausted its retries."""
    cutoff_time = datetime.now(UTC) - RESEND_DELAY
    for table_name, model in MODELS_BY_TABLE_NAME.items():
        keys = db.session.execute(
            select(model.account_id, model.id).where(
                model.mailed_at.is_(None), model.created_at <= cutoff_time
            )
        )
        for account_id, submission_id in keys.all():
            enqueue_task(send_submission_mail, table_name, account_id, submission_id)
