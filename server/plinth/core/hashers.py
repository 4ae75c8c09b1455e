from threading import Lock

from django.contrib.auth.hashers import Argon2PasswordHasher

_hashing_lock = Lock()


class SerialArgon2Hasher(Argon2PasswordHasher):
    """Computes one hash at a time in each process, because each takes 100 MB."""

    def encode(self, password: str, salt: str) -> str:
        with _hashing_lock:
            return super().encode(password, salt)

    def verify(self, password: str, encoded: str) -> bool:
        with _hashing_lock:
            return super().verify(password, encoded)
