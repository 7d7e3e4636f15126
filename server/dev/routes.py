"""The API's /dev routes, for end-to-end tests and the controls page. They take no credential."""

import shutil
from dataclasses import dataclass
from datetime import UTC, datetime

from flask import current_app
from marshmallow import RAISE, fields
from sqlalchemy import select, text, update

from dev.expense_service.api_client import ApiClient
from dev.expense_service.importer import import_receipts
from dev.expense_service.ledger import Ledger
from dev.logins import get_profile
from dev.mailbox import Mailbox
from dev.stand_ins import Controls
from reshipa.auth import accounts, sessions
from reshipa.auth.codes import SessionGrant
from reshipa.auth.models import Account, AccountSession
from reshipa.auth.schemas import MAX_CLAIM_LENGTH, SessionSchema
from reshipa.blueprint import ApiBlueprint
from reshipa.extensions import Model, db, get_config
from reshipa.schemas import ApiSchema, create_text_validators
from reshipa.support.models import Feedback

EXTENSION_KEY = "dev.stand_ins"

blueprint = ApiBlueprint("dev", __name__, url_prefix="/dev")


@dataclass(frozen=True)
class StandIns:
    api_client: ApiClient
    controls: Controls
    ledger: Ledger
    mailbox: Mailbox


class UserSchema(ApiSchema):
    external_user_id = fields.String(
        required=True, validate=create_text_validators(MAX_CLAIM_LENGTH, min_length=1)
    )


class ControlsSchema(ApiSchema):
    class Meta:
        unknown = RAISE

    reject_uploads = fields.Boolean()
    use_stub_reader = fields.Boolean()


@blueprint.post("/sessions")
@blueprint.arguments(UserSchema, as_kwargs=True)
@blueprint.response(200, SessionSchema)
def create_session(external_user_id: str) -> SessionGrant:
    """Sign in without the browser, creating the account if needed."""
    account = accounts.upsert_account(get_profile(external_user_id))
    return SessionGrant(token=sessions.create_session(account.id), profile=account)


@blueprint.post("/sessions/expire")
@blueprint.response(204)
def expire_sessions() -> None:
    db.session.execute(update(AccountSession).values(expires_at=datetime.now(UTC)))
    db.session.commit()


@blueprint.get("/controls")
@blueprint.response(200, ControlsSchema)
def get_controls() -> Controls:
    return get_stand_ins().controls


@blueprint.put("/controls")
@blueprint.arguments(ControlsSchema)
@blueprint.response(200, ControlsSchema)
def update_controls(values: dict[str, bool]) -> Controls:
    """Set the given controls. An omitted control keeps its value."""
    controls = get_stand_ins().controls
    for name, value in values.items():
        setattr(controls, name, value)
    return controls


@blueprint.post("/imports")
@blueprint.arguments(UserSchema, as_kwargs=True)
def run_import(external_user_id: str) -> dict[str, object]:
    """Run the expense service's "read from camera" action."""
    stand_ins = get_stand_ins()
    imported_ids = import_receipts(stand_ins.api_client, stand_ins.ledger, external_user_id)
    return {"importedIds": imported_ids}


@blueprint.get("/mail")
def list_mail() -> dict[str, object]:
    return {"items": get_stand_ins().mailbox.messages}


@blueprint.get("/feedback")
def list_feedback() -> dict[str, object]:
    external_user_id = Account.external_user_id.label("externalUserId")
    rows = db.session.execute(
        select(Feedback.id, external_user_id, Feedback.rating, Feedback.comment)
        .join(Account)
        .order_by(Feedback.created_at)
    )
    return {"items": [dict(row) for row in rows.mappings()]}


@blueprint.post("/reset")
@blueprint.response(204)
def reset_state() -> None:
    """Empty the database, the media directory, the ledger and the mailbox, and reset controls."""
    table_names = ", ".join(table.name for table in Model.metadata.sorted_tables)
    db.session.execute(text(f"TRUNCATE {table_names}"))
    db.session.commit()

    media_directory = get_config().media_directory
    shutil.rmtree(media_directory)
    media_directory.mkdir()

    stand_ins = get_stand_ins()
    stand_ins.ledger.delete_all_entries()
    stand_ins.mailbox.messages.clear()
    stand_ins.controls.reset()


def get_stand_ins() -> StandIns:
    stand_ins: StandIns = current_app.extensions[EXTENSION_KEY]
    return stand_ins
