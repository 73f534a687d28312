"""Sign-in by mailed code, access tokens and the publisher role."""
