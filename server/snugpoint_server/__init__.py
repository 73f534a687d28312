"""The Snugpoint server: sign-in, and the error-code and firmware catalogues."""

from snugpoint_server.app import create_app

__all__ = ["create_app"]
