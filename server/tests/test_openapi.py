"""Schemathesis sends generated valid and invalid requests to each operation of openapi.json."""

from pathlib import Path

import pytest
import schemathesis
from hypothesis import HealthCheck, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import content_type_conformance, response_schema_conformance

from reshipa.openapi import render_openapi_document

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"
CHECKS = [not_a_server_error, content_type_conformance, response_schema_conformance]

schema = schemathesis.openapi.from_path(
    OPENAPI_PATH,
    config=schemathesis.Config.from_dict(
        {
            "seed": 1,
            "generation": {"deterministic": True, "max-examples": 20},
            "parameters": {"external_user_id": "member-1"},
        }
    ),
)


@pytest.fixture
def app(create_test_app):
    return create_test_app(support_rate_limit="10000/hour", read_rate_limit="10000/hour")


def test_committed_document_matches_the_routes():
    assert OPENAPI_PATH.read_text(encoding="utf-8") == render_openapi_document()


@schema.parametrize()
@settings(deadline=None, suppress_health_check=list(HealthCheck))
def test_operation_conforms_to_the_document(case, app, member, expense_service):
    client = expense_service if case.path.startswith("/integration") else member

    response = case.call(app=app, headers={"Authorization": f"Bearer {client.token}"})

    case.validate_response(response, checks=CHECKS)
