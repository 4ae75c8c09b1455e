"""A loopback server that stands in for Apple's and Google's key and token endpoints."""

import json
import time
from datetime import UTC, datetime, timedelta
from http.server import BaseHTTPRequestHandler, HTTPServer
from urllib.parse import parse_qsl

import jwt
from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import ec, rsa

BUNDLE_ID = "com.example.plinth"
TEAM_ID = "TEAM123456"
WEB_CLIENT_ID = "web.apps.googleusercontent.com"
IOS_CLIENT_ID = "ios.apps.googleusercontent.com"
APPLE_ISSUER = "https://appleid.apple.com"
KEY_ID = "test-key"

SIGNING_KEY = rsa.generate_private_key(65537, 2048)
UNTRUSTED_KEY = rsa.generate_private_key(65537, 2048)
CLIENT_SECRET_KEY = ec.generate_private_key(ec.SECP256R1())
CLIENT_SECRET_PEM = CLIENT_SECRET_KEY.private_bytes(
    serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
).decode()


def sign_token(claims, key=SIGNING_KEY):
    """Sign `claims` as a provider does. A claim whose value is None is left out."""
    now = int(time.time())
    claims = {"iat": now, "exp": now + 600, "email": "Asha@Example.com", **claims}
    present_claims = {name: value for name, value in claims.items() if value is not None}
    return jwt.encode(present_claims, jwt.Key.load(key, "RS256"), "RS256", {"kid": KEY_ID})


def build_apple_body(client, key=SIGNING_KEY, **claims):
    nonce = client.post("/auth/nonce").data["nonce"]
    defaults = {"iss": APPLE_ISSUER, "aud": BUNDLE_ID, "sub": "0001.asha", "email_verified": "true"}
    token = sign_token({**defaults, "nonce": nonce, **claims}, key)
    return {"method": "apple", "identityToken": token, "authorizationCode": "code-1"}


def build_google_body(key=SIGNING_KEY, **claims):
    defaults = {"iss": "https://accounts.google.com", "aud": WEB_CLIENT_ID, "sub": "1087"}
    token = sign_token({**defaults, "email_verified": True, "name": "Asha Nair", **claims}, key)
    return {"method": "google", "identityToken": token}


def build_certificate():
    name = x509.Name.from_rfc4514_string("CN=test")
    now = datetime.now(UTC)
    builder = x509.CertificateBuilder(name, name, SIGNING_KEY.public_key(), 1, now, now + timedelta(days=1))
    return builder.sign(SIGNING_KEY, hashes.SHA256()).public_bytes(serialization.Encoding.PEM).decode()


def is_client_valid(form):
    try:
        jwt.decode(
            form["client_secret"],
            jwt.Key.load(CLIENT_SECRET_KEY.public_key(), "ES256"),
            ["ES256"],
            audience=APPLE_ISSUER,
            issuer=TEAM_ID,
            subject=BUNDLE_ID,
            options={"require": ["iat", "exp", "sub"]},
        )
    except jwt.PyJWTError:
        return False
    return (
        form["client_id"] == BUNDLE_ID and jwt.get_unverified_header(form["client_secret"])["kid"] == KEY_ID
    )


class ProviderHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        self.server.key_request_count += 1
        jwk = jwt.algorithms.RSAAlgorithm.to_jwk(SIGNING_KEY.public_key(), as_dict=True)
        body_by_path = {
            "/auth/keys": {"keys": [{**jwk, "kid": KEY_ID, "alg": "RS256", "use": "sig"}]},
            "/certs": {KEY_ID: build_certificate()},
        }
        self.send_json(200 if self.server.is_available else 503, body_by_path[self.path])

    def do_POST(self):
        form = dict(parse_qsl(self.rfile.read(int(self.headers["Content-Length"])).decode()))
        if not self.server.is_available:
            self.send_json(503, {})
        elif not is_client_valid(form):
            self.send_json(400, {"error": "invalid_client"})
        elif self.path == "/auth/revoke" and form["token_type_hint"] == "refresh_token":
            self.server.revoked_tokens.append(form["token"])
            self.send_json(200, {})
        elif form["grant_type"] != "authorization_code" or form["code"] in self.server.used_codes:
            self.send_json(400, {"error": "invalid_grant"})
        else:
            self.server.used_codes.append(form["code"])
            self.send_json(200, {"refresh_token": f"refresh-{form['code']}"})

    def send_json(self, status_code, body):
        self.send_response(status_code)
        self.end_headers()
        self.wfile.write(json.dumps(body).encode())


class ProviderServer(HTTPServer):
    def __init__(self):
        super().__init__(("127.0.0.1", 0), ProviderHandler)
        self.url = f"http://127.0.0.1:{self.server_port}"
        self.is_available = True
        self.key_request_count = 0
        self.used_codes = []
        self.revoked_tokens = []
