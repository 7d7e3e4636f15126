"""Idempotent storage of support requests and feedback."""

from dataclasses import asdict, dataclass
from uuid import UUID

from sqlalchemy import or_
from sqlalchemy.dialects.postgresql import insert

from reshipa.extensions import db
from reshipa.support.models import Feedback, SupportRequest
from reshipa.support.tasks import send_submission_mail
from reshipa.task_queue import enqueue_task


@dataclass(frozen=True)
class SupportForm:
    id: str
    subject: str
    body: str


@dataclass(frozen=True)
class FeedbackForm:
    id: str
    rating: int
    comment: str


def submit_form(account_id: UUID, form: SupportForm | FeedbackForm) -> None:
    """Store `form` under its id, then mail it.

    An identical retry does nothing. A retry that the user edited after a lost reply replaces
    the record and is mailed again.
    """
    model = SupportRequest if isinstance(form, SupportForm) else Feedback
    values = asdict(form)
    has_changed = or_(*(model.__table__.c[name] != value for name, value in values.items()))
    written_id = db.session.scalar(
        insert(model)
        .values(account_id=account_id, **values)
        .on_conflict_do_update(
            index_elements=[model.account_id, model.id],
            set_={**values, "mailed_at": None},
            where=has_changed,
        )
        .returning(model.id)
    )
    db.session.commit()
    if written_id is not None:
        enqueue_task(send_submission_mail, model.__tablename__, account_id, form.id)
