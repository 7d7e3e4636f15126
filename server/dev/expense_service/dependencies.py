from dataclasses import dataclass

from flask import current_app

from dev.expense_service.api_client import ApiClient
from dev.expense_service.ledger import Ledger
from dev.expense_service.oidc_server import OidcServer

EXTENSION_KEY = "expense_service"


@dataclass(frozen=True)
class Dependencies:
    api_client: ApiClient
    ledger: Ledger
    oidc_server: OidcServer


def get_dependencies() -> Dependencies:
    dependencies: Dependencies = current_app.extensions[EXTENSION_KEY]
    return dependencies
