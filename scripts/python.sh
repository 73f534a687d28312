#!/bin/sh
# Runs the server's Python in the directory server/, with this script's arguments.
cd "$(dirname "$0")/../server" || exit

if [ ! -x .venv/bin/gunicorn ]; then
  echo "The server's packages are not installed. Run: npm run install:server" >&2
  exit 1
fi

exec .venv/bin/python "$@"
