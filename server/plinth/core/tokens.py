import hashlib


def hash_token(token: str) -> str:
    """Return the SHA-256 digest under which a session token or one-time code is stored."""
    return hashlib.sha256(token.encode(errors="replace")).hexdigest()
