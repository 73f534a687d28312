import json

import pytest

from snugpoint_server.openapi import OPENAPI_PATH, render_openapi

PROTECTED_OPERATIONS = [
    (method, path)
    for path, operations in json.loads(OPENAPI_PATH.read_bytes())["paths"].items()
    for method, operation in operations.items()
    if method != "parameters" and operation.get("security") != []
]


def test_committed_file_is_current():
    assert OPENAPI_PATH.read_text() == render_openapi(), "Run `npm run generate:api`."


@pytest.mark.parametrize(("method", "path"), PROTECTED_OPERATIONS)
def test_operation_documented_as_protected_requires_a_token(client, method, path):
    assert client.open(path, method=method).status_code == 401
