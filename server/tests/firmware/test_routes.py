import errno
import hashlib
import re
from unittest.mock import Mock
from zipfile import ZIP_STORED

import pytest

from tests.support.api import upload_package
from tests.support.factories import create_package

PACKAGE = create_package()
MAX_PACKAGE_BYTES = 64 * 1024 * 1024


def test_listing_is_initially_empty(technician):
    assert technician.get("/firmware").json == {"items": []}


def test_upload_is_listed_with_the_hash_of_the_whole_package(publisher, technician):
    url = upload_package(publisher, PACKAGE).json["url"]

    sha256 = hashlib.sha256(PACKAGE).hexdigest()
    assert technician.get("/firmware").json == {
        "items": [{"model": "CT-18P", "version": "2.5.0", "url": url, "sha256": sha256}]
    }


def test_listing_orders_versions_by_numeric_segment(publisher):
    for version in ("2.9", "2.10.0", "2.9.1"):
        upload_package(publisher, create_package(version=version))

    items = publisher.get("/firmware").json["items"]

    assert [item["version"] for item in items] == ["2.10.0", "2.9.1", "2.9"]


def test_url_is_relative_whatever_the_host_header(publisher):
    upload_package(publisher, PACKAGE)

    (item,) = publisher.get("/firmware", headers={"Host": "other.example"}).json["items"]

    assert re.fullmatch(r"firmware/[0-9a-f-]{36}\.zip", item["url"])


def test_plain_get_downloads_the_uploaded_bytes(publisher, client):
    url = upload_package(publisher, PACKAGE).json["url"]

    with client.get(f"/{url}") as response:
        assert (response.content_type, response.data) == ("application/zip", PACKAGE)


def test_download_supports_ranges(publisher, client):
    url = upload_package(publisher, PACKAGE).json["url"]

    with client.get(f"/{url}", headers={"Range": "bytes=100-"}) as response:
        assert (response.status_code, response.data) == (206, PACKAGE[100:])


def test_unknown_download_gives_404(client):
    assert client.get("/firmware/00000000-0000-4000-8000-000000000000.zip").status_code == 404


def test_server_chooses_the_stored_name(publisher, tmp_path):
    url = upload_package(publisher, PACKAGE, filename="../chosen.zip").json["url"]

    assert list(tmp_path.rglob("*.zip")) == [tmp_path / url]


@pytest.mark.parametrize("version", ["2.5.0", "2.5", "2.05.0"])
def test_published_version_cannot_be_replaced(publisher, firmware_directory, version):
    upload_package(publisher, PACKAGE)

    response = upload_package(publisher, create_package(b"other image", version=version))

    assert (response.status_code, response.json["code"]) == (409, "conflict")
    assert [path.read_bytes() for path in firmware_directory.iterdir()] == [PACKAGE]


def test_another_model_can_have_the_same_version(publisher):
    upload_package(publisher, PACKAGE)

    assert upload_package(publisher, create_package(model="CA-60R")).status_code == 201


def test_invalid_package_gives_the_reason(publisher):
    assert upload_package(publisher, b"text").json["errors"] == [
        {"field": "package", "message": "The package is not a readable zip archive."}
    ]


def test_invalid_package_leaves_no_file(publisher, firmware_directory):
    upload_package(publisher, create_package(imageLength=1))

    assert list(firmware_directory.iterdir()) == []


def test_package_of_exactly_64_mebibytes_is_accepted(publisher):
    overhead_bytes = len(create_package(b"", ZIP_STORED, imageLength=MAX_PACKAGE_BYTES))
    package = create_package(bytes(MAX_PACKAGE_BYTES - overhead_bytes), ZIP_STORED)

    assert len(package) == MAX_PACKAGE_BYTES
    assert upload_package(publisher, package).status_code == 201


def test_oversized_upload_gives_413(publisher):
    assert upload_package(publisher, bytes(65 * 1024 * 1024)).status_code == 413


@pytest.mark.parametrize(
    "content_type", ["application/zip", "multipart/form-data", "multipart/form-data; boundary=x"]
)
def test_body_without_a_package_part_gives_422(publisher, content_type):
    assert publisher.post("/firmware", data=PACKAGE, content_type=content_type).status_code == 422


def test_full_disk_gives_507_and_stores_nothing(publisher, firmware_directory, monkeypatch):
    monkeypatch.setattr("os.fsync", Mock(side_effect=OSError(errno.ENOSPC, "No space left")))

    response = upload_package(publisher, PACKAGE)

    assert (response.status_code, response.json["code"]) == (507, "insufficient_storage")
    assert list(firmware_directory.iterdir()) == []
