"""Support and feedback routes."""

from flask_login import login_required

from reshipa.auth.credentials import get_current_account_id
from reshipa.blueprint import ApiBlueprint
from reshipa.support.schemas import FeedbackSchema, SupportRequestSchema
from reshipa.support.service import FeedbackForm, SupportForm, submit_form

blueprint = ApiBlueprint("support", __name__)


@blueprint.post("/support")
@login_required
@blueprint.doc(operationId="submitSupportRequest")
@blueprint.arguments(SupportRequestSchema)
@blueprint.response(204)
def submit_support_request(form: SupportForm) -> None:
    """Store a support request and mail it. A retry with the same `id` stores one record."""
    submit_form(get_current_account_id(), form)


@blueprint.post("/feedback")
@login_required
@blueprint.doc(operationId="submitFeedback")
@blueprint.arguments(FeedbackSchema)
@blueprint.response(204)
def submit_feedback(form: FeedbackForm) -> None:
    """Store feedback and mail it. A retry with the same `id` stores one record."""
    submit_form(get_current_account_id(), form)
