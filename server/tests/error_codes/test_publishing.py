from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.support.api import publish_codes
from tests.support.factories import create_change


def test_all_changes_form_one_version(publisher):
    response = publish_codes(publisher, create_change(), create_change(code="E031"))

    assert (response.status_code, response.json) == (201, {"version": 1})
    assert [entry["sourceVersion"] for entry in publisher.get("/errorcodes").json["codes"]] == [
        1,
        1,
    ]


def test_concurrent_publications_get_consecutive_versions(publisher):
    changes = [create_change(code=f"E10{index}") for index in range(6)]

    with ThreadPoolExecutor(6) as executor:
        responses = executor.map(lambda change: publish_codes(publisher, change), changes)

    assert sorted(response.json["version"] for response in responses) == [1, 2, 3, 4, 5, 6]


def test_publication_without_a_difference_gives_409(publisher):
    publish_codes(publisher, create_change())

    assert publish_codes(publisher, create_change()).status_code == 409


def test_repeated_english_text_does_not_outdate_its_translation(publisher):
    publish_codes(publisher, create_change(), create_change(lang="de"))

    publish_codes(publisher, create_change(), create_change(code="E031"))

    assert publisher.get("/errorcodes?lang=de").json["codes"][0]["lang"] == "de"


def test_translation_repeated_beside_an_english_change_stays_current(publisher):
    publish_codes(publisher, create_change(), create_change(lang="de"))

    publish_codes(publisher, create_change(lang="de"), create_change(title="Motor has stalled"))

    assert publisher.get("/errorcodes?lang=de").json["codes"][0]["lang"] == "de"


@pytest.mark.parametrize(
    ("overrides", "expected_message"),
    [
        ({}, "E021 (en) occurs more than once."),
        ({"code": "E031", "lang": "de"}, "E031 (de) has no English entry."),
        ({"lang": "de", "severity": "info"}, "E021 (de) differs from English in severity."),
    ],
)
def test_inconsistent_entry_is_named(publisher, overrides, expected_message):
    response = publish_codes(publisher, create_change(), create_change(**overrides))

    assert response.json["errors"] == [{"field": "codes.1", "message": expected_message}]


def test_rejected_publication_stores_nothing(publisher):
    publish_codes(publisher, create_change(), create_change(code="E031", lang="de"))

    assert publisher.get("/errorcodes").json == {"version": 0, "codes": []}


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("code", "e21"),
        ("code", "E021\n"),
        ("lang", "it"),
        ("severity", "fatal"),
        ("title", " "),
        ("title", "t" * 121),
        ("cause", "a\x00b"),
        ("remedy", "a\ud800b"),
    ],
    ids=ascii,
)
def test_invalid_field_is_named(publisher, field_name, value):
    response = publish_codes(publisher, create_change(**{field_name: value}))

    assert [error["field"] for error in response.json["errors"]] == [f"codes.0.{field_name}"]


def test_empty_publication_gives_422(publisher):
    assert publish_codes(publisher).status_code == 422
