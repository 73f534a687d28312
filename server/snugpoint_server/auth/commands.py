"""The `flask publishers` commands."""

import click
from flask.cli import AppGroup
from marshmallow import ValidationError
from sqlalchemy import select

from snugpoint_server.auth.schemas import CodeRequestSchema
from snugpoint_server.auth.users import get_or_create_user
from snugpoint_server.extensions import db
from snugpoint_server.models import User

publishers_cli = AppGroup("publishers", help="Manage the accounts that may publish.")


def parse_email(text: str) -> str:
    try:
        return str(CodeRequestSchema().load({"email": text})["email"])
    except ValidationError:
        raise click.BadParameter(f"{text!r} is not a valid email address.") from None


@publishers_cli.command("grant")
@click.argument("email", type=parse_email)
def grant_role(email: str) -> None:
    """Give EMAIL the publisher role, creating the account if necessary."""
    get_or_create_user(email).is_publisher = True
    db.session.commit()
    click.echo(f"{email} is a publisher.")


@publishers_cli.command("revoke")
@click.argument("email", type=parse_email)
def revoke_role(email: str) -> None:
    """Remove the publisher role from EMAIL."""
    user = db.session.scalar(select(User).filter_by(email=email, is_publisher=True))
    if user is None:
        raise click.ClickException(f"{email} is not a publisher.")
    user.is_publisher = False
    db.session.commit()
    click.echo(f"{email} is no longer a publisher.")
