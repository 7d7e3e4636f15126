"""The health check, which the app also uses as its reachability URL."""

from marshmallow import fields
from sqlalchemy import select

from reshipa.blueprint import ApiBlueprint
from reshipa.extensions import db
from reshipa.schemas import ApiSchema

blueprint = ApiBlueprint("health", __name__)


class HealthSchema(ApiSchema):
    status = fields.String(required=True)


@blueprint.get("/health")
@blueprint.doc(operationId="getHealth", security=[])
@blueprint.response(200, HealthSchema)
@blueprint.alt_response(503, "SERVICE_UNAVAILABLE")
def get_health() -> dict[str, str]:
    """Report whether the database is reachable. Requests succeed without Redis and SMTP."""
    db.session.execute(select(1))
    return {"status": "ok"}
