"""Pages over the API's /dev routes."""

from flask import Blueprint, flash, redirect, render_template, request, url_for
from flask.typing import ResponseReturnValue

from dev.expense_service.dependencies import get_dependencies

CONTROL_NAMES = ("rejectUploads", "useStubReader")

blueprint = Blueprint("tools", __name__)


@blueprint.get("/controls")
def show_controls() -> ResponseReturnValue:
    response = get_dependencies().api_client.send_request("GET", "/dev/controls")
    return render_template("controls.html", controls=response.json())


@blueprint.post("/controls")
def update_controls() -> ResponseReturnValue:
    controls = {name: name in request.form for name in CONTROL_NAMES}
    get_dependencies().api_client.send_request("PUT", "/dev/controls", json=controls)
    flash("設定を保存しました。", "success")
    return redirect(url_for(".show_controls"))


@blueprint.post("/controls/expire-sessions")
def expire_sessions() -> ResponseReturnValue:
    get_dependencies().api_client.send_request("POST", "/dev/sessions/expire")
    flash("すべてのセッションを失効させました。", "success")
    return redirect(url_for(".show_controls"))


@blueprint.get("/mail")
def list_mail() -> ResponseReturnValue:
    response = get_dependencies().api_client.send_request("GET", "/dev/mail")
    return render_template("mail.html", messages=response.json()["items"])
