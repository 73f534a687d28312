"""A loopback proxy that simulates an outage without stopping the service behind it."""

import select
import socket
import threading
from contextlib import suppress

from tests.support.processes import find_free_port


class TcpProxy:
    def __init__(self, target_host, target_port):
        self.port = find_free_port()
        self.is_stalled = False
        self._target_address = (target_host, target_port)
        self._sockets = []

    def __enter__(self):
        self.start()
        return self

    def __exit__(self, *_exception):
        self.stop()

    def start(self):
        listener = socket.create_server(("127.0.0.1", self.port))
        self._sockets.append(listener)
        threading.Thread(target=self._accept_clients, args=[listener], daemon=True).start()

    def stop(self):
        """Close every connection and refuse new ones."""
        while self._sockets:
            with self._sockets.pop(0) as open_socket, suppress(OSError):
                open_socket.shutdown(socket.SHUT_RDWR)

    def _accept_clients(self, listener):
        with suppress(OSError):
            while True:
                client, _ = listener.accept()
                self._sockets.append(client)
                threading.Thread(target=self._relay_bytes, args=[client], daemon=True).start()

    def _relay_bytes(self, client):
        with (
            suppress(OSError, ValueError),
            client,
            socket.create_connection(self._target_address) as target,
        ):
            while True:
                (source, *_), _, _ = select.select([client, target], [], [])
                if not (chunk := source.recv(65536)):
                    return
                if not self.is_stalled:
                    (target if source is client else client).sendall(chunk)
