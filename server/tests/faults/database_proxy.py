"""A loopback proxy in front of the test's PostgreSQL server, which drops its connections."""

import select
import socket
import socketserver
from contextlib import suppress

from sqlalchemy import URL

_DEFAULT_PORT = 5432


class DatabaseProxy(socketserver.ThreadingTCPServer):
    daemon_threads = True

    def __init__(self, database_url: URL) -> None:
        super().__init__(("127.0.0.1", 0), _Relay)
        self._database_url = database_url
        self._connections: list[socket.socket] = []
        self.remaining_commit_count: int | None = None
        """The outage starts with the COMMIT that takes this to zero."""
        self.should_deliver_last_commit = False
        """Whether the database executes that COMMIT. Its reply is lost in either case."""
        self.is_down = False

    @property
    def url(self) -> str:
        host, port = self.server_address
        url = self._database_url.difference_update_query(["host", "port"])
        # Without TLS, the relay can recognize a COMMIT.
        url = url.set(host=host, port=port).update_query_dict({"sslmode": "disable"})
        return url.render_as_string(hide_password=False)

    def connect_to_database(self) -> socket.socket:
        url = self._database_url
        host, port = url.query.get("host", url.host), url.query.get("port", url.port)
        if not host.startswith("/"):
            return socket.create_connection((host, int(port or _DEFAULT_PORT)))
        connection = socket.socket(socket.AF_UNIX)
        connection.connect(f"{host}/.s.PGSQL.{port or _DEFAULT_PORT}")
        return connection

    def verify_request(self, request, client_address) -> bool:
        self._connections.append(request)
        return not self.is_down

    def start_outage(self) -> None:
        """Drop every connection, and refuse new ones until `end_outage`."""
        self.is_down = True
        for connection in self._connections:
            with suppress(OSError):
                connection.shutdown(socket.SHUT_RDWR)

    def end_outage(self) -> None:
        self.is_down, self.remaining_commit_count = False, None

    def is_last_commit(self, message: bytes) -> bool:
        if self.remaining_commit_count is None or b"COMMIT\0" not in message:
            return False
        self.remaining_commit_count -= 1
        return self.remaining_commit_count == 0


class _Relay(socketserver.BaseRequestHandler):
    server: DatabaseProxy

    def handle(self) -> None:
        proxy, client = self.server, self.request
        client.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
        with suppress(OSError), proxy.connect_to_database() as database:
            while True:
                [source, *_], _, _ = select.select([client, database], [], [])
                if not (message := source.recv(65_536)):
                    return
                if source is client and proxy.is_last_commit(message):
                    if proxy.should_deliver_last_commit:
                        database.sendall(message)
                        database.recv(65_536)
                    proxy.start_outage()
                    return
                (database if source is client else client).sendall(message)
