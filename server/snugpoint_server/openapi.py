"""Writes openapi.json: `python -m snugpoint_server.openapi`. Needs no settings or services."""

import json
import secrets
from pathlib import Path

from snugpoint_server import create_app

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"


def render_openapi() -> str:
    # The document does not depend on these values, and create_app connects to nothing.
    app = create_app(
        {
            "SNUGPOINT_SECRET_KEY": secrets.token_hex(),
            "SNUGPOINT_DATABASE_URL": "postgresql://unused.invalid/unused",
            "SNUGPOINT_REDIS_URL": "redis://unused.invalid",
            "SNUGPOINT_SMTP_URL": "smtp://unused.invalid",
            "SNUGPOINT_MAIL_SENDER": "unused@unused.invalid",
            "SNUGPOINT_FIRMWARE_DIRECTORY": "unused",
        }
    )
    document = json.dumps(app.extensions["api"].spec.to_dict(), indent=2, sort_keys=True) + "\n"
    # Python 3.13 renamed status 422. Use the new name, so that every version writes the same file.
    document = document.replace("UNPROCESSABLE_ENTITY", "UNPROCESSABLE_CONTENT")
    return document.replace("Unprocessable Entity", "Unprocessable Content")


if __name__ == "__main__":
    OPENAPI_PATH.write_text(render_openapi(), encoding="utf-8")
