"""The expense service's client of the Reshipa API."""

from collections.abc import Iterator, Mapping
from dataclasses import dataclass
from datetime import date
from http import HTTPStatus
from typing import Any
from urllib.parse import quote

import requests

REQUEST_TIMEOUT_SECONDS = 15


@dataclass(frozen=True)
class SentReceipt:
    id: str
    revision: int
    image_id: str
    amount_yen: int
    receipt_date: date
    payee: str


class NotFoundError(requests.HTTPError):
    """The API replied with 404."""


class ApiClient:
    def __init__(self, api_url: str, integration_token: str) -> None:
        self._api_url = api_url
        self._headers = {"Authorization": f"Bearer {integration_token}"}

    def list_sent_receipts(self, external_user_id: str) -> Iterator[SentReceipt]:
        cursor: str | None = ""
        while cursor is not None:
            path = f"{get_user_path(external_user_id)}/receipts?cursor={quote(cursor)}"
            try:
                page = self.send_request("GET", path).json()
            except NotFoundError:
                # The user has not linked the app.
                return
            for item in page["items"]:
                yield SentReceipt(
                    id=item["id"],
                    revision=item["revision"],
                    image_id=item["imageId"],
                    amount_yen=item["amountYen"],
                    receipt_date=date.fromisoformat(item["receiptDate"]),
                    payee=item["payee"],
                )
            cursor = page["nextCursor"]

    def download_image(self, external_user_id: str, image_id: str) -> bytes:
        path = f"{get_user_path(external_user_id)}/images/{image_id}"
        return self.send_request("GET", path).content

    def lock_revisions(self, external_user_id: str, revisions: Mapping[str, int]) -> list[str]:
        """Import the given revision of each receipt id, and return the ids that are now locked."""
        items = [{"id": id, "revision": revision} for id, revision in revisions.items()]
        path = f"{get_user_path(external_user_id)}/imports"
        report = self.send_request("POST", path, json={"items": items}).json()
        return [item["id"] for item in report["items"] if item["result"] == "imported"]

    def send_request(
        self, method: str, path: str, json: Mapping[str, Any] | None = None
    ) -> requests.Response:
        response = requests.request(
            method,
            self._api_url + path,
            headers=self._headers,
            json=json,
            timeout=REQUEST_TIMEOUT_SECONDS,
        )
        if response.status_code == HTTPStatus.NOT_FOUND:
            raise NotFoundError(f"{method} {path} returned 404", response=response)
        response.raise_for_status()
        return response


def get_user_path(external_user_id: str) -> str:
    return f"/integration/users/{quote(external_user_id, safe='')}"
