"""Rate limits of the sign-in routes, counted in Redis across all server processes."""

import hashlib
import math
import time
from ipaddress import IPv6Address, IPv6Network

from flask import current_app, request
from limits import RateLimitItem
from limits.strategies import RateLimiter
from werkzeug.exceptions import TooManyRequests

IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


def enforce_client_limit() -> None:
    """Count this request against its client. Each route has its own counter."""
    client_key = get_client_key(request.remote_addr or "")
    enforce_limits(current_app.config["CLIENT_RATE_LIMITS"], f"{request.endpoint}:{client_key}")


def enforce_address_limit(email: str) -> None:
    enforce_limits(current_app.config["ADDRESS_RATE_LIMITS"], f"address:{email}")


def enforce_limits(limits: list[RateLimitItem], key: str) -> None:
    limiter: RateLimiter = current_app.extensions["rate_limiter"]
    hashed_key = hashlib.sha256(key.encode()).hexdigest()
    for limit in limits:
        if not limiter.hit(limit, hashed_key):
            reset_time = limiter.get_window_stats(limit, hashed_key).reset_time
            retry_after_seconds = max(1, math.ceil(reset_time - time.time()))
            raise TooManyRequests("Too many sign-in requests.", retry_after=retry_after_seconds)


def get_client_key(remote_address: str) -> str:
    """Group IPv6 clients by network, since one subscriber controls a whole /64."""
    try:
        address = IPv6Address(remote_address)
    except ValueError:
        return remote_address
    network = IPv6Network((int(address), IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
    return str(address.ipv4_mapped or network)
