import codecs
import struct
import tracemalloc
from contextlib import suppress
from zipfile import ZIP_BZIP2

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from snugpoint_server.firmware.package import InvalidPackageError, Manifest, read_package
from tests.support.factories import IMAGE, create_manifest, create_package, create_zip

MEBIBYTE = 1024 * 1024
PACKAGE = create_package()
EXPECTED_MANIFEST = Manifest(
    format_version=1,
    model="CT-18P",
    hardware_revisions=["B", "C"],
    version="2.5.0",
    image_length=1024,
    image_sha256="785b0751fc2c53dc14a4ce3d800e69ef9ce1009eb327ccf458afe09c242c26c9",
)


@pytest.fixture(scope="module")
def read_bytes(tmp_path_factory):
    path = tmp_path_factory.mktemp("package") / "package.zip"

    def write_and_read(content):
        path.write_bytes(content)
        return read_package(path)

    return write_and_read


def create_package_with_manifest(manifest):
    return create_zip({"manifest.json": manifest, "image.bin": IMAGE})


def test_returns_the_manifest(read_bytes):
    assert read_bytes(PACKAGE) == EXPECTED_MANIFEST


def test_accepts_a_manifest_with_a_bom(read_bytes):
    package = create_package_with_manifest(codecs.BOM_UTF8 + create_manifest())

    assert read_bytes(package) == EXPECTED_MANIFEST


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("formatVersion", 2),
        ("formatVersion", True),
        ("model", "CT-99X"),
        ("hardwareRevisions", []),
        ("hardwareRevisions", "C"),
        ("version", "2.5-beta"),
        ("version", "2.5.0\n"),
        ("version", "2.99999999999"),
        ("imageLength", "1024"),
        ("imageLength", 1023),
        ("imageSha256", "abc"),
        ("imageSha256", "0" * 64),
    ],
)
def test_names_the_wrong_manifest_field(read_bytes, field_name, value):
    with pytest.raises(InvalidPackageError, match=field_name):
        read_bytes(create_package(**{field_name: value}))


@pytest.mark.parametrize(
    "manifest", [b"", b"[]", b"\xff\xfe", b"[" * 16_000, b"9" * 10_000, b" " * 16_385], ids=len
)
def test_rejects_an_unreadable_manifest(read_bytes, manifest):
    with pytest.raises(InvalidPackageError, match=r"manifest\.json"):
        read_bytes(create_package_with_manifest(manifest))


@pytest.mark.parametrize("other_names", [[], ["../image.bin"], ["image.bin", "notes.txt"]])
def test_rejects_missing_and_additional_entries(read_bytes, other_names):
    entries = {"manifest.json": create_manifest(), **dict.fromkeys(other_names, IMAGE)}

    with pytest.raises(InvalidPackageError, match="Expected exactly the entries"):
        read_bytes(create_zip(entries))


def test_rejects_a_large_zip_directory_before_loading_it(read_bytes):
    with pytest.raises(InvalidPackageError, match="zip directory exceeds"):
        read_bytes(create_zip({str(index): b"" for index in range(6000)}))


def test_rejects_other_compression_methods(read_bytes):
    with pytest.raises(InvalidPackageError, match="stored or deflated"):
        read_bytes(create_package(compression=ZIP_BZIP2))


def test_rejects_a_file_above_64_mebibytes(read_bytes):
    with pytest.raises(InvalidPackageError, match=r"exceeds 67108864 bytes\."):
        read_bytes(bytes(64 * MEBIBYTE + 1))


def test_rejects_more_than_64_mebibytes_uncompressed(read_bytes):
    with pytest.raises(InvalidPackageError, match="67108864 bytes uncompressed"):
        read_bytes(create_package(bytes(64 * MEBIBYTE + 1)))


def test_understated_image_size_allocates_under_2_mebibytes(read_bytes):
    true_size, stated_size = struct.pack("<I", 32 * MEBIBYTE), struct.pack("<I", 1024)
    package = create_package(bytes(32 * MEBIBYTE)).replace(true_size, stated_size)

    tracemalloc.start()
    with pytest.raises(InvalidPackageError):
        read_bytes(package)
    _, peak_bytes = tracemalloc.get_traced_memory()
    tracemalloc.stop()

    assert peak_bytes < 2 * MEBIBYTE


@settings(derandomize=True, deadline=None, max_examples=200)
@given(content=st.binary() | st.binary().map(create_package_with_manifest))
def test_arbitrary_bytes_raise_the_typed_error(read_bytes, content):
    with pytest.raises(InvalidPackageError):
        read_bytes(content)


@settings(derandomize=True, deadline=None, max_examples=1000)
@given(mutations=st.dictionaries(st.integers(0, len(PACKAGE) - 1), st.integers(0, 255), max_size=4))
def test_corrupted_package_is_rejected_or_has_the_original_content(read_bytes, mutations):
    content = bytes(mutations.get(offset, value) for offset, value in enumerate(PACKAGE))

    with suppress(InvalidPackageError):
        assert read_bytes(content) == EXPECTED_MANIFEST
