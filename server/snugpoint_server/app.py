"""The application factory."""

import os
from collections.abc import Mapping

from flask import Flask
from werkzeug.middleware.proxy_fix import ProxyFix

from snugpoint_server import health
from snugpoint_server.api import Api, disable_caching
from snugpoint_server.auth import routes as auth_routes
from snugpoint_server.auth.commands import publishers_cli
from snugpoint_server.config import load_config
from snugpoint_server.error_codes import routes as error_code_routes
from snugpoint_server.error_codes.commands import error_codes_cli
from snugpoint_server.errors import register_error_handlers
from snugpoint_server.extensions import init_extensions
from snugpoint_server.firmware import routes as firmware_routes
from snugpoint_server.live_updates import CatalogueChangeSchema, init_live_updates


def create_app(environment: Mapping[str, str] = os.environ) -> Flask:
    """Create the application from the SNUGPOINT_* variables. Opens no connection."""
    app = Flask(__name__, static_folder=None)
    app.config.from_mapping(load_config(environment))
    init_extensions(app)
    init_live_updates(app)

    api = app.extensions["api"] = Api(app)
    api.register_blueprint(auth_routes.blueprint)
    api.register_blueprint(error_code_routes.blueprint)
    api.register_blueprint(firmware_routes.blueprint)
    api.register_blueprint(health.blueprint)
    api.spec.components.schema("CatalogueChange", schema=CatalogueChangeSchema)
    register_error_handlers(app)
    app.after_request(disable_caching)

    app.cli.add_command(publishers_cli)
    app.cli.add_command(error_codes_cli)

    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]
        app.wsgi_app, x_for=app.config["TRUSTED_PROXY_COUNT"], x_proto=0
    )
    return app
