import json
import secrets
from hashlib import sha256

from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from webauthn.helpers import bytes_to_base64url, encode_cbor

USER_PRESENT = 0x01
USER_VERIFIED = 0x04
HAS_CREDENTIAL_DATA = 0x40


class Authenticator:
    """A software WebAuthn authenticator with one ES256 credential. A test changes its attributes."""

    def __init__(self):
        self.private_key = ec.generate_private_key(ec.SECP256R1())
        self.credential_id = secrets.token_bytes(16)
        self.origin = "http://localhost:8081"
        self.flags = USER_PRESENT | USER_VERIFIED
        self.sign_count = 0
        self.user_handle = None

    def create_credential(self, options):
        self.user_handle = options["user"]["id"]
        point = self.private_key.public_key().public_numbers()
        cose_key = {1: 2, 3: -7, -1: 1, -2: point.x.to_bytes(32), -3: point.y.to_bytes(32)}
        credential_data = bytes(16) + len(self.credential_id).to_bytes(2) + self.credential_id
        header = self.build_header(options["rp"]["id"], self.flags | HAS_CREDENTIAL_DATA)
        attestation = {
            "fmt": "none",
            "attStmt": {},
            "authData": header + credential_data + encode_cbor(cose_key),
        }
        client_data = self.build_client_data("webauthn.create", options)
        return self.build_credential(
            {"clientDataJSON": client_data, "attestationObject": encode_cbor(attestation)}
        )

    def create_assertion(self, options):
        header = self.build_header(options["rpId"], self.flags)
        client_data = self.build_client_data("webauthn.get", options)
        signature = self.private_key.sign(header + sha256(client_data).digest(), ec.ECDSA(hashes.SHA256()))
        credential = self.build_credential(
            {"clientDataJSON": client_data, "authenticatorData": header, "signature": signature}
        )
        credential["response"]["userHandle"] = self.user_handle
        return credential

    def build_header(self, rp_id, flags):
        return sha256(rp_id.encode()).digest() + bytes([flags]) + self.sign_count.to_bytes(4)

    def build_client_data(self, ceremony, options):
        return json.dumps(
            {"type": ceremony, "challenge": options["challenge"], "origin": self.origin}
        ).encode()

    def build_credential(self, response):
        credential_id = bytes_to_base64url(self.credential_id)
        encoded_response = {name: bytes_to_base64url(value) for name, value in response.items()}
        return {
            "id": credential_id,
            "rawId": credential_id,
            "type": "public-key",
            "response": encoded_response,
        }
