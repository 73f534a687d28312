import pytest

from tests.support.api import publish_codes
from tests.support.factories import create_change

GERMAN_CHANGE = create_change(lang="de", title="Motor blockiert")


@pytest.fixture(autouse=True)
def published_versions(publisher):
    """Version 1 has E021 in English and German; version 2 adds E031 in English only."""
    publish_codes(publisher, create_change(), GERMAN_CHANGE)
    publish_codes(publisher, create_change(code="E031"))


def list_entries(client, query):
    codes = client.get(f"/errorcodes?{query}").json["codes"]
    return [(entry["code"], entry["lang"], entry["sourceVersion"]) for entry in codes]


def test_returns_only_changes_after_since(technician):
    assert technician.get("/errorcodes?since=1&lang=en").json == {
        "version": 2,
        "codes": [
            {
                "code": "E031",
                "severity": "fault",
                "title": "Motor stalled",
                "cause": "The motor stopped under load.",
                "remedy": "Rework the joint.",
                "lang": "en",
                "sourceVersion": 2,
            }
        ],
    }


@pytest.mark.parametrize("since", [2, 3])
def test_client_at_or_above_the_version_gets_the_version_and_no_codes(technician, since):
    assert technician.get(f"/errorcodes?since={since}").json == {"version": 2, "codes": []}


@pytest.mark.parametrize("query", ["", "lang=it", "lang=%00"])
def test_missing_or_unsupported_language_gives_english(technician, query):
    assert list_entries(technician, query) == [("E021", "en", 1), ("E031", "en", 2)]


def test_missing_translation_falls_back_to_english(technician):
    assert list_entries(technician, "lang=de") == [("E021", "de", 1), ("E031", "en", 2)]


@pytest.mark.parametrize("since", [0, 2])
def test_outdated_translation_falls_back_to_english(technician, publisher, since):
    publish_codes(publisher, create_change(remedy="Replace the fastener."))

    assert list_entries(technician, f"since={since}&lang=de")[0] == ("E021", "en", 3)


def test_republished_translation_is_current_again(technician, publisher):
    publish_codes(publisher, create_change(remedy="Rework this joint."))
    publish_codes(publisher, GERMAN_CHANGE)

    assert list_entries(technician, "since=2&lang=de") == [("E021", "de", 4)]


def test_new_translation_is_a_change_only_for_its_language(technician, publisher):
    publish_codes(publisher, create_change(lang="zh", title="电机堵转"))

    assert list_entries(technician, "since=2&lang=zh") == [("E021", "zh", 3)]
    assert list_entries(technician, "since=2&lang=de") == []


def test_version_covers_rows_published_during_the_request(technician, monkeypatch):
    monkeypatch.setattr("snugpoint_server.error_codes.queries.get_current_version", lambda: 1)

    assert technician.get("/errorcodes").json["version"] == 2


@pytest.mark.parametrize(
    "since", ["", "-1", "1.5", "seven", "%00", "2147483648", pytest.param("9" * 5000, id="huge")]
)
def test_invalid_since_gives_422(technician, since):
    assert technician.get(f"/errorcodes?since={since}").status_code == 422
