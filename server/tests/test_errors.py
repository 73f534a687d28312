import json

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from tests.support.factories import create_change

JSON_ROUTES = ["/auth/request", "/auth/verify", "/errorcodes"]

any_text = st.text(st.characters() | st.sampled_from("\x00\ud800"))
field_names = st.sampled_from(["email", "codes", *create_change()])
json_values = st.recursive(
    st.none() | st.booleans() | st.integers() | st.floats() | any_text,
    lambda children: st.lists(children) | st.dictionaries(field_names | any_text, children),
    max_leaves=8,
)
property_settings = settings(
    derandomize=True,
    deadline=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)


def test_unknown_route_has_the_error_shape(client):
    response = client.get("/unknown")

    assert (response.status_code, response.json["code"]) == (404, "not_found")
    assert response.json.keys() == {"code", "message"}


def test_wrong_method_lists_the_allowed_methods(client):
    response = client.get("/auth/request")

    assert response.json["code"] == "method_not_allowed"
    assert set(response.allow) == {"OPTIONS", "POST"}


def test_validation_error_names_the_field(client):
    assert client.post("/auth/request", json={"email": "ana"}).json == {
        "code": "validation_failed",
        "message": "The request is invalid.",
        "errors": [{"field": "email", "message": "Not a valid email address."}],
    }


@pytest.mark.parametrize("error_class", [RuntimeError, PermissionError])
def test_unexpected_error_has_the_error_shape_and_hides_its_text(app, client, error_class):
    @app.get("/failure")
    def raise_error():
        raise error_class("private detail")

    response = client.get("/failure")

    assert (response.status_code, response.json["code"]) == (500, "internal_error")
    assert "private detail" not in response.text


@pytest.mark.parametrize("path", JSON_ROUTES)
@pytest.mark.parametrize(
    "body",
    [
        pytest.param(b"", id="empty"),
        pytest.param(b'{"email": ', id="truncated"),
        pytest.param(b'{"email": "\xff\xfe"}', id="invalid UTF-8"),
        pytest.param(b'{"email": "a\x00"}', id="raw NUL"),
        pytest.param(b"9" * 10_000, id="huge integer"),
        pytest.param(b"[" * 16_000, id="deep nesting"),
    ],
)
def test_unparsable_body_gives_400(publisher, path, body):
    response = publisher.post(path, data=body, content_type="application/json")

    assert (response.status_code, response.json["code"]) == (400, "bad_request")


@pytest.mark.parametrize("path", JSON_ROUTES)
def test_wrong_content_type_gives_415(publisher, path):
    response = publisher.post(path, data={"email": "ana@example.com"})

    assert (response.status_code, response.json["code"]) == (415, "unsupported_media_type")


@pytest.mark.parametrize(
    ("path", "byte_count"),
    [("/auth/request", 16_385), ("/auth/verify", 16_385), ("/errorcodes", 2_097_153)],
)
def test_oversized_body_gives_413(publisher, path, byte_count):
    response = publisher.post(path, data=b" " * byte_count, content_type="application/json")

    assert (response.status_code, response.json["code"]) == (413, "content_too_large")


@pytest.mark.parametrize("path", JSON_ROUTES)
@property_settings
@given(body=json_values)
def test_arbitrary_json_gives_422(publisher, path, body):
    response = publisher.post(path, data=json.dumps(body), content_type="application/json")

    assert response.status_code == 422


@property_settings
@given(field_name=field_names, value=json_values)
def test_arbitrary_value_in_an_error_code_never_gives_500(publisher, field_name, value):
    body = json.dumps({"codes": [create_change(**{field_name: value})]})

    response = publisher.post("/errorcodes", data=body, content_type="application/json")

    assert response.status_code in (201, 409, 422)
