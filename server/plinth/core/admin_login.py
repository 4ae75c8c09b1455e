from typing import Any

from django.contrib.admin.forms import AdminAuthenticationForm
from django.core.exceptions import ValidationError

from plinth.core.text import normalize_typed_text
from plinth.core.throttling import RateLimit


class AdminAddressRateLimit(RateLimit):
    rate = "10/minute"


class AdminEmailRateLimit(RateLimit):
    rate = "30/hour"

    def get_subject(self, request: Any, view: Any) -> str:
        return normalize_typed_text(request.POST.get("username", "")).strip().lower()


class RateLimitedLoginForm(AdminAuthenticationForm):
    def clean(self) -> dict[str, Any]:
        rate_limits: list[Any] = [AdminAddressRateLimit(), AdminEmailRateLimit()]
        if not all(rate_limit.allow_request(self.request, None) for rate_limit in rate_limits):
            raise ValidationError("Too many attempts. Try again later.", code="throttled")
        return super().clean()
