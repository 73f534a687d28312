"""The `flask error-codes` commands."""

import json
from pathlib import Path

import click
from flask.cli import AppGroup
from marshmallow import ValidationError
from werkzeug.exceptions import Conflict

from snugpoint_server.error_codes.publishing import ErrorCodeChange, publish_first_version
from snugpoint_server.error_codes.schemas import BundledCatalogueSchema
from snugpoint_server.languages import LANGUAGES

error_codes_cli = AppGroup("error-codes", help="Manage the error-code catalogue.")


def import_bundled_catalogue(directory: Path) -> int:
    """Publish `directory`/<language>.json under the files' own version, and return it."""
    versions: set[int] = set()
    changes: list[ErrorCodeChange] = []
    for language in LANGUAGES:
        document = json.loads((directory / f"{language}.json").read_bytes())
        catalogue = BundledCatalogueSchema().load(document)
        versions.add(catalogue["version"])
        changes += [ErrorCodeChange(language=language, **entry) for entry in catalogue["codes"]]
    if len(versions) > 1:
        raise ValueError(f"The language files have different versions: {sorted(versions)}.")
    (version,) = versions
    publish_first_version(changes, version)
    return version


@error_codes_cli.command("import")
@click.argument("directory", type=click.Path(exists=True, file_okay=False, path_type=Path))
def run_import(directory: Path) -> None:
    """Fill an empty catalogue from the app's bundled files in DIRECTORY."""
    try:
        version = import_bundled_catalogue(directory)
    except (Conflict, OSError, ValidationError, ValueError) as error:
        raise click.ClickException(f"Cannot import {directory}: {error}") from None
    click.echo(f"Imported version {version}.")
