from contextlib import closing
from http.client import HTTPConnection

import requests

from tests.support.factories import create_headers, create_token


def test_malformed_chunk_gives_400(base_url):
    headers = {"Content-Type": "application/json", "Transfer-Encoding": "chunked"}
    with closing(HTTPConnection(base_url.removeprefix("http://"))) as connection:
        connection.request("POST", "/auth/request", b"not a size\r\n{}\r\n", headers)

        assert connection.getresponse().status == 400


def test_size_limit_applies_without_a_content_length(app, base_url):
    headers = create_headers(create_token(app, is_publisher=True))
    headers["Content-Type"] = "multipart/form-data; boundary=x"
    part_header = b'--x\r\nContent-Disposition: form-data; name="package"; filename="p"\r\n\r\n'
    chunks = iter([part_header, bytes(64 * 1024 * 1024 + 16 * 1024)])

    assert requests.post(f"{base_url}/firmware", data=chunks, headers=headers).status_code == 413
