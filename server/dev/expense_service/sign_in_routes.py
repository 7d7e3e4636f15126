"""Sign-in to the expense service's own pages."""

from flask import Blueprint, abort, redirect, render_template, request, session, url_for
from flask.typing import ResponseReturnValue

from dev.logins import LOGINS_BY_ID
from reshipa.auth.accounts import ExternalProfile

blueprint = Blueprint("sign_in", __name__)


def find_current_login() -> ExternalProfile | None:
    return LOGINS_BY_ID.get(session.get("external_user_id", ""))


def require_external_user_id() -> str:
    """Return the signed-in user's id, or end the request with a redirect to the sign-in page."""
    login = find_current_login()
    if login is None:
        abort(redirect(url_for("sign_in.show_form")))
    return login.external_user_id


def start_session_from_form() -> ExternalProfile:
    external_user_id = request.form["external_user_id"]
    if external_user_id not in LOGINS_BY_ID:
        abort(400, f"external_user_id must be a test login, got {external_user_id!r}")
    session["external_user_id"] = external_user_id
    return LOGINS_BY_ID[external_user_id]


@blueprint.app_context_processor
def get_login_context() -> dict[str, object]:
    return {"current_login": find_current_login(), "logins": LOGINS_BY_ID.values()}


@blueprint.get("/sign-in")
def show_form() -> ResponseReturnValue:
    return render_template("sign_in.html", is_linking=False)


@blueprint.post("/sign-in")
def start_session() -> ResponseReturnValue:
    start_session_from_form()
    return redirect(url_for("ledger.list_entries"))


@blueprint.post("/sign-out")
def end_session() -> ResponseReturnValue:
    session.clear()
    return redirect(url_for(".show_form"))
