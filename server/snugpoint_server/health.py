"""The route that load balancers and monitors poll."""

from flask import current_app
from marshmallow import Schema, fields, validate
from sqlalchemy import text

from snugpoint_server.api import Blueprint, limit_duration
from snugpoint_server.extensions import db

blueprint = Blueprint("health", __name__, description="Monitoring")

PING_QUERY = text("SELECT 1")


class HealthSchema(Schema):
    status = fields.String(required=True, validate=validate.Equal("ok"))


@blueprint.get("/health")
@limit_duration()
@blueprint.doc(operationId="getHealth", security=[])
@blueprint.response(200, HealthSchema)
@blueprint.alt_response(503, "SERVICE_UNAVAILABLE")
def get_health() -> dict[str, str]:
    """Check that PostgreSQL and Redis answer"""
    db.session.execute(PING_QUERY)
    current_app.extensions["redis"].ping()
    return {"status": "ok"}
