"""Test clients that call the API as the app and the expense service do."""

from io import BytesIO
from urllib.parse import quote

from flask.testing import FlaskClient

from reshipa.auth.accounts import ExternalProfile, upsert_account
from reshipa.auth.models import Role
from reshipa.auth.sessions import create_session
from tests.helpers.factories import CODE_VERIFIER, create_id, create_image, create_mutation

INTEGRATION_TOKEN = "test-integration-token-of-sufficient-length"


class BearerClient(FlaskClient):
    def __init__(self, app, token):
        super().__init__(app, app.response_class)
        self.token = token
        self.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {token}"


class AppClient(BearerClient):
    def post_image(self, receipt_id, content):
        form = {"image": (BytesIO(content), "receipt.jpg")}
        return self.post(f"/receipts/{receipt_id}/image", data=form)

    def upload_image(self, receipt_id, content=None):
        """Upload an image and return its id."""
        return self.post_image(receipt_id, content or create_image()).json["imageId"]

    def put_receipt(self, receipt_id, mutation):
        return self.put(f"/receipts/{receipt_id}", json=mutation)

    def delete_receipt(self, receipt_id):
        return self.delete(f"/receipts/{receipt_id}")

    def send_receipt(self, receipt_id=None, **overrides):
        """Send a new receipt and return its record."""
        receipt_id = receipt_id or create_id()
        mutation = create_mutation(self.upload_image(receipt_id), **overrides)
        response = self.put_receipt(receipt_id, mutation)
        assert response.status_code == 200, response.json
        return response.json

    def list_changes(self, cursor=""):
        return self.get("/receipts", query_string={"cursor": cursor}).json

    def list_records(self):
        return self.list_changes()["items"]

    def get_statuses(self, *receipt_ids):
        return self.get(f"/receipts/status?ids={','.join(receipt_ids)}").json["statuses"]


class IntegrationClient(BearerClient):
    def __init__(self, app, external_user_id, token=INTEGRATION_TOKEN):
        super().__init__(app, token)
        self.user_path = f"/integration/users/{quote(external_user_id, safe='')}"

    def list_receipts(self, **query):
        return self.get(f"{self.user_path}/receipts", query_string=query)

    def get_image(self, image_id):
        return self.get(f"{self.user_path}/images/{image_id}")

    def post_imports(self, items):
        return self.post(f"{self.user_path}/imports", json={"items": items})

    def import_receipts(self, *records):
        """Import `records` and return the result of each."""
        items = [{"id": record["id"], "revision": record["revision"]} for record in records]
        return [item["result"] for item in self.post_imports(items).json["items"]]


def sign_in(app, external_user_id="member-1"):
    """Start a session without the browser exchange, and return its client."""
    with app.app_context():
        profile = ExternalProfile(external_user_id, "山田 花子", Role.MEMBER, "若葉市議会")
        return AppClient(app, create_session(upsert_account(profile).id))


def post_code(app, code, code_verifier=CODE_VERIFIER):
    body = {"code": code, "codeVerifier": code_verifier}
    return app.test_client().post("/auth/session", json=body)


def get_error(response):
    return response.status_code, response.json["code"]


def run_scheduled_task(app, task):
    """Run `task` as Celery beat does, which requires that it is on the schedule."""
    celery = app.extensions["celery"]
    celery.tasks[celery.conf.beat_schedule[task.name]["task"]].apply(throw=True)
