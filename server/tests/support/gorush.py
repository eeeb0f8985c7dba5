"""A mock of Gorush's `POST /api/push` on loopback."""

import json
from contextlib import contextmanager
from http.server import BaseHTTPRequestHandler, HTTPServer
from threading import Thread


class PushRequestHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        request_body = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        messages = request_body["notifications"]
        status_code = self.server.status_code if self.path == "/api/push" else 404
        if status_code != 200:
            self.send_error(status_code)
            return
        self.server.messages.extend(messages)
        self.send_response(200)
        self.end_headers()
        response_body = {"success": "ok", "counts": len(messages), "logs": []}
        self.wfile.write(json.dumps(response_body).encode())


class MockGateway(HTTPServer):
    def __init__(self):
        super().__init__(("127.0.0.1", 0), PushRequestHandler)
        self.url = f"http://127.0.0.1:{self.server_port}"
        self.status_code = 200
        self.messages = []


@contextmanager
def run_mock_gateway():
    with MockGateway() as gateway:
        Thread(target=gateway.serve_forever, kwargs={"poll_interval": 0.01}).start()
        try:
            yield gateway
        finally:
            gateway.shutdown()
