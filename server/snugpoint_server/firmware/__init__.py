"""The firmware catalogue and its package files."""
