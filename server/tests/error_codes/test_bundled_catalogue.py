import shutil

import pytest

from tests.support.processes import SERVER_DIRECTORY

BUNDLED_DIRECTORY = SERVER_DIRECTORY.parent / "src" / "assets" / "errorCodes"


def run_import(app, directory=BUNDLED_DIRECTORY):
    return app.test_cli_runner().invoke(args=["error-codes", "import", str(directory)])


def test_import_keeps_the_bundled_version(app, technician):
    run_import(app)

    assert technician.get("/errorcodes?since=7").json == {"version": 7, "codes": []}


@pytest.mark.parametrize("language", ["en", "de", "es", "fr", "zh"])
def test_every_code_exists_in_every_language(app, technician, language):
    run_import(app)

    codes = technician.get(f"/errorcodes?lang={language}").json["codes"]

    assert [entry["lang"] for entry in codes] == [language] * 66


def test_import_refuses_a_catalogue_that_is_not_empty(app):
    run_import(app)

    result = run_import(app)

    assert result.exit_code == 1
    assert "The catalogue is not empty." in result.output


def test_import_refuses_files_with_different_versions(app, tmp_path):
    directory = shutil.copytree(BUNDLED_DIRECTORY, tmp_path / "codes")
    path = directory / "de.json"
    path.write_bytes(path.read_bytes().replace(b'"version": 7', b'"version": 6'))

    result = run_import(app, directory)

    assert result.exit_code == 1
    assert "different versions: [6, 7]" in result.output
