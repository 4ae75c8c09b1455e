"""The interface of the Apple and Google verifiers, which `settings.IDENTITY_VERIFIERS` names."""

from dataclasses import dataclass
from typing import Any

from django.conf import settings
from django.utils.module_loading import import_string

from plinth.core.errors import ApiError, InvalidRequestError

CLOCK_SKEW_SECONDS = 60
PROVIDER_TIMEOUT_SECONDS = 10


@dataclass(frozen=True)
class VerifiedIdentity:
    subject: str
    email: str
    is_email_verified: bool
    name: str
    apple_authorization_code: str = ""


class InvalidIdentityTokenError(InvalidRequestError):
    def __init__(self, reason: object) -> None:
        super().__init__("identity_token_invalid", f"identityToken is invalid: {reason}")


class MethodUnavailableError(InvalidRequestError):
    def __init__(self, method: str) -> None:
        super().__init__("method_unavailable", f"The sign-in method {method} is not configured.")


class ProviderUnreachableError(ApiError):
    status_code = 503

    def __init__(self, provider: str) -> None:
        super().__init__("provider_unreachable", f"The signing keys of {provider} could not be fetched.")


def verify_identity(values: dict[str, Any]) -> VerifiedIdentity:
    """Verify the validated body of an Apple or Google sign-in."""
    verifier_path = settings.IDENTITY_VERIFIERS.get(values["method"])
    if verifier_path is None:
        raise MethodUnavailableError(values["method"])
    return import_string(verifier_path)(values)
