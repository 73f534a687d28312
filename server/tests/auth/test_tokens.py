import base64
from datetime import timedelta

import jwt
import pytest

from tests.support.factories import create_client, create_token


def test_sign_out_revokes_the_token(technician):
    assert technician.post("/auth/signout").status_code == 204
    assert technician.get("/errorcodes").status_code == 401


def test_sign_out_keeps_other_tokens_of_the_account(app, technician):
    second_phone = create_client(app, create_token(app))

    technician.post("/auth/signout")

    assert second_phone.get("/errorcodes").status_code == 200


def test_expired_token_gives_401(technician, time_machine):
    time_machine.move_to(timedelta(days=30, seconds=1))

    assert technician.get("/errorcodes").status_code == 401


@pytest.mark.parametrize(
    ("key", "algorithm"), [(jwt.Key.from_secret("k" * 32, "HS256"), "HS256"), (None, "none")]
)
def test_token_without_the_server_signature_gives_401(app, key, algorithm):
    claims = jwt.decode(create_token(app), options={"verify_signature": False})

    response = create_client(app, jwt.encode(claims, key, algorithm)).get("/errorcodes")

    assert response.status_code == 401


@pytest.mark.parametrize(
    "token",
    [
        "",
        ",",
        "a b",
        "a.b.c",
        "\xff.\xff.\xff",
        "e30.e30.e30",
        pytest.param(base64.b64encode(b"[" * 6000).decode() + ".e30.e30", id="deep nesting"),
    ],
)
def test_malformed_token_gives_401(app, token):
    response = create_client(app, token).get("/errorcodes")

    assert (response.status_code, response.json["code"]) == (401, "unauthorized")
    assert response.headers["WWW-Authenticate"] == "Bearer"
