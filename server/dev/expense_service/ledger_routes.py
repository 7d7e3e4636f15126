"""The receipt list with its "read from camera" action, and the edit page."""

from flask import Blueprint, Response, abort, flash, redirect, render_template, request, url_for
from flask.typing import ResponseReturnValue
from marshmallow import ValidationError

from dev.expense_service.dependencies import get_dependencies
from dev.expense_service.entry_form import CATEGORIES, EntryFormSchema
from dev.expense_service.importer import import_receipts
from dev.expense_service.ledger import LedgerEntry
from dev.expense_service.sign_in_routes import require_external_user_id

blueprint = Blueprint("ledger", __name__)


@blueprint.get("/")
def list_entries() -> ResponseReturnValue:
    entries = get_dependencies().ledger.list_entries(require_external_user_id(), is_pending=False)
    return render_template("entries.html", entries=entries)


@blueprint.post("/imports")
def import_entries() -> ResponseReturnValue:
    dependencies = get_dependencies()
    imported_ids = import_receipts(
        dependencies.api_client, dependencies.ledger, require_external_user_id()
    )
    if imported_ids:
        flash(f"{len(imported_ids)}件の領収書を取り込みました。", "success")
    else:
        flash("新しい領収書はありません。レシパから送信済みかご確認ください。", "warning")
    return redirect(url_for(".list_entries"))


@blueprint.get("/receipts/<receipt_id>")
def show_entry(receipt_id: str) -> ResponseReturnValue:
    return render_entry_form(load_entry(receipt_id), errors={})


@blueprint.post("/receipts/<receipt_id>")
def update_entry(receipt_id: str) -> ResponseReturnValue:
    entry = load_entry(receipt_id)
    try:
        values = EntryFormSchema().load(request.form)
    except ValidationError as error:
        return render_entry_form(request.form, errors=error.messages_dict), 422
    for name, value in values.items():
        setattr(entry, name, value)
    get_dependencies().ledger.save_entry(entry)
    flash("領収書を保存しました。", "success")
    return redirect(url_for(".list_entries"))


@blueprint.get("/receipts/<receipt_id>/image")
def get_entry_image(receipt_id: str) -> ResponseReturnValue:
    return Response(load_entry(receipt_id).image, mimetype="image/jpeg")


def load_entry(receipt_id: str) -> LedgerEntry:
    """Return the signed-in user's imported entry, or end the request with 404."""
    entry = get_dependencies().ledger.find_entry(require_external_user_id(), receipt_id)
    if entry is None or entry.is_pending:
        abort(404, f"receipt {receipt_id} is not in this user's ledger")
    return entry


def render_entry_form(values: object, errors: dict[str, list[str]]) -> str:
    return render_template("entry.html", values=values, errors=errors, categories=CATEGORIES)
