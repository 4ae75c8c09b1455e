"""A loopback FCM, with Google's OAuth token endpoint at `/token`."""

import json
from functools import cache
from http.server import BaseHTTPRequestHandler, HTTPServer
from urllib.parse import parse_qs

import jwt
from cryptography.hazmat.primitives.asymmetric import rsa

SEND_PATH = "/v1/projects/plinth-test/messages:send"
TOKEN_AUDIENCE = "https://oauth2.googleapis.com/token"


@cache
def generate_private_key():
    return rsa.generate_private_key(public_exponent=65_537, key_size=2048)


def build_failure(status, error_code, headers=None):
    detail = {"@type": "type.googleapis.com/google.firebase.fcm.v1.FcmError", "errorCode": error_code}
    return status, json.dumps({"error": {"code": status, "details": [detail]}}), headers or {}


class FcmHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        request_body = self.rfile.read(int(self.headers["Content-Length"])).decode()
        if self.path == "/token":
            status, body, headers = self.server.issue_access_token(parse_qs(request_body)["assertion"][0])
        else:
            status, body, headers = self.server.receive_message(self.path, self.headers, request_body)
        self.send_response(status)
        for name, value in headers.items():
            self.send_header(name, value)
        self.end_headers()
        self.wfile.write(body.encode())


class FcmServer(HTTPServer):
    """Answers with each `(status, body, headers)` of `failures` in turn, and then accepts valid requests."""

    def __init__(self):
        super().__init__(("127.0.0.1", 0), FcmHandler)
        self.private_key = generate_private_key()
        self.granted_scopes = []
        self.access_token = None
        self.failures = []
        self.messages = []

    def issue_access_token(self, assertion):
        key = jwt.Key.load(self.private_key.public_key(), "RS256")
        claims = jwt.decode(assertion, key, ["RS256"], audience=TOKEN_AUDIENCE, leeway=60)
        self.granted_scopes.append(claims["scope"])
        self.access_token = f"access-{len(self.granted_scopes)}"
        return 200, json.dumps({"access_token": self.access_token, "expires_in": 3600}), {}

    def receive_message(self, path, headers, body):
        if headers["Authorization"] != f"Bearer {self.access_token}":
            return 401, json.dumps({"error": {"code": 401, "status": "UNAUTHENTICATED"}}), {}
        message = json.loads(body)["message"]
        if path != SEND_PATH or not all(isinstance(value, str) for value in message["data"].values()):
            return build_failure(400, "INVALID_ARGUMENT")
        if self.failures:
            return self.failures.pop(0)
        self.messages.append(message)
        return 200, json.dumps({"name": "projects/plinth-test/messages/1"}), {}
