"""Verifiers that accept any token and return one fixed person per provider."""

from typing import Any

from plinth.accounts.verification import VerifiedIdentity


def verify_apple_identity(values: dict[str, Any]) -> VerifiedIdentity:
    return VerifiedIdentity("apple-user", "apple@example.com", is_email_verified=True, name="Anaya Rao")


def verify_google_identity(values: dict[str, Any]) -> VerifiedIdentity:
    return VerifiedIdentity("google-user", "google@example.com", is_email_verified=True, name="Gautam Shah")
