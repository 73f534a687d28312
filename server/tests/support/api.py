"""Calls to the API through a Flask test client."""

import io

from tests.support.factories import EMAIL


def request_code(client, email=EMAIL, **options):
    return client.post("/auth/request", json={"email": email}, **options)


def verify_code(client, code, email=EMAIL):
    return client.post("/auth/verify", json={"email": email, "code": code})


def publish_codes(client, *changes):
    return client.post("/errorcodes", json={"codes": changes})


def upload_package(client, package, filename="package.zip"):
    return client.post("/firmware", data={"package": (io.BytesIO(package), filename)})
