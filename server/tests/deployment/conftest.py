from urllib.parse import urlsplit

import pytest

from tests.support.processes import run_gunicorn, run_worker
from tests.support.tcp_proxy import TcpProxy


def route_through_proxy(environment, variable, default_port):
    url = urlsplit(environment[variable])
    credentials, separator, _ = url.netloc.rpartition("@")
    proxy = TcpProxy(url.hostname, url.port or default_port)
    netloc = f"{credentials}{separator}127.0.0.1:{proxy.port}"
    environment[variable] = url._replace(netloc=netloc).geturl()
    return proxy


@pytest.fixture
def proxies(app, environment):
    """Proxies between the processes and each service. `app` keeps its direct connections."""
    with (
        route_through_proxy(environment, "SNUGPOINT_DATABASE_URL", 5432) as postgres,
        route_through_proxy(environment, "SNUGPOINT_REDIS_URL", 6379) as redis,
        route_through_proxy(environment, "SNUGPOINT_SMTP_URL", 25) as smtp,
    ):
        yield {"postgres": postgres, "redis": redis, "smtp": smtp}


@pytest.fixture
def log_path(tmp_path):
    return tmp_path / "processes.log"


@pytest.fixture
def base_url(proxies, environment, log_path):
    options = ["--workers=1", "--log-level=debug", "--access-logfile=-"]
    with run_gunicorn(environment, log_path, *options) as url:
        yield url


@pytest.fixture
def worker(proxies, environment, log_path):
    with run_worker(environment, log_path):
        yield
