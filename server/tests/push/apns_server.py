"""A loopback APNs. It speaks only HTTP/2, with prior knowledge instead of TLS."""

import json
from dataclasses import dataclass
from socketserver import BaseRequestHandler, ThreadingTCPServer

import jwt
from cryptography.hazmat.primitives.asymmetric import ec
from h2.config import H2Configuration
from h2.connection import H2Connection
from h2.events import DataReceived, RequestReceived, StreamEnded

MAX_PAYLOAD_BYTES = 4096


@dataclass
class ApnsRequest:
    headers: dict
    body: bytes = b""

    @property
    def provider_token(self):
        return self.headers["authorization"].removeprefix("bearer ")


class ApnsHandler(BaseRequestHandler):
    def handle(self):
        self.server.connection_count += 1
        connection = H2Connection(H2Configuration(client_side=False, header_encoding="utf-8"))
        connection.initiate_connection()
        request_by_stream_id = {}
        while data := self.request.recv(65_535):
            for event in connection.receive_data(data):
                if isinstance(event, RequestReceived):
                    request_by_stream_id[event.stream_id] = ApnsRequest(dict(event.headers))
                elif isinstance(event, DataReceived):
                    request_by_stream_id[event.stream_id].body += event.data
                elif isinstance(event, StreamEnded):
                    status, reason = self.server.choose_response(request_by_stream_id[event.stream_id])
                    body = json.dumps({"reason": reason}).encode() if reason else b""
                    connection.send_headers(event.stream_id, [(":status", str(status))])
                    connection.send_data(event.stream_id, body, end_stream=True)
            self.request.sendall(connection.data_to_send())


class ApnsServer(ThreadingTCPServer):
    """Answers with each `(status, reason)` of `failures` in turn, and then accepts valid requests."""

    daemon_threads = True

    def __init__(self):
        super().__init__(("127.0.0.1", 0), ApnsHandler)
        self.private_key = ec.generate_private_key(ec.SECP256R1())
        self.connection_count = 0
        self.failures = []
        self.requests = []
        self.accepted_count = 0

    def decode_provider_token(self, request):
        key = jwt.Key.load(self.private_key.public_key(), "ES256")
        return jwt.decode_complete(request.provider_token, key, ["ES256"])

    def choose_response(self, request):
        self.requests.append(request)
        try:
            self.decode_provider_token(request)
        except jwt.InvalidTokenError:
            return 403, "InvalidProviderToken"
        if len(request.body) > MAX_PAYLOAD_BYTES:
            return 413, "PayloadTooLarge"
        if self.failures:
            return self.failures.pop(0)
        self.accepted_count += 1
        return 200, None
