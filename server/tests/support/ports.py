import socket


def reserve_port():
    """Return a free port that the system assigns to no other socket while a server starts on it.

    A closed connection leaves the port in TIME_WAIT, where only an explicit bind can take it.
    """
    with (
        socket.create_server(("127.0.0.1", 0)) as listener,
        socket.create_connection(listener.getsockname()),
    ):
        connection, _ = listener.accept()
        connection.close()
        return listener.getsockname()[1]
