"""The HTML responses of a client link, and the headers of all its responses."""

from base64 import b64encode
from functools import cache
from hashlib import sha256
from pathlib import Path
from typing import Any
from zoneinfo import ZoneInfo

from django.http import HttpResponse
from django.template.loader import render_to_string
from django.utils import timezone
from django.utils.safestring import SafeString, mark_safe
from rest_framework.request import Request

from plinth.client_page.translations import load_messages
from plinth.core.limits import MAX_NAME_LENGTH, MAX_PHOTO_BYTES, MAX_TEXT_LENGTH
from plinth.studios.models import Studio

STYLE_NAMES = ("base", "cards", "home", "dialogs", "viewer")
LANGUAGE_COOKIE = "client_language"
LANGUAGE_COOKIE_SECONDS = 365 * 24 * 60 * 60
LIMITS = {"name_length": MAX_NAME_LENGTH, "text_length": MAX_TEXT_LENGTH, "photo_bytes": MAX_PHOTO_BYTES}


@cache
def load_styles() -> SafeString:
    """Return the style sheet. It is inlined, because a second request would delay the first paint."""
    directory = Path(__file__).parent / "styles"
    return mark_safe("".join((directory / f"{name}.css").read_text("utf-8") for name in STYLE_NAMES))


@cache
def build_privacy_headers() -> dict[str, str]:
    style_hash = b64encode(sha256(load_styles().encode()).digest()).decode()
    policy = [
        "default-src 'none'",
        "script-src 'self'",
        f"style-src 'sha256-{style_hash}'",
        "img-src 'self' data:",
        "connect-src 'self'",
        "base-uri 'none'",
        "form-action 'none'",
        "frame-ancestors 'none'",
    ]
    return {
        "Content-Security-Policy": "; ".join(policy),
        "Cache-Control": "private, no-cache",
        "Referrer-Policy": "no-referrer",
        "X-Robots-Tag": "noindex, nofollow",
    }


def render_page(request: Request, template_name: str, data: dict[str, Any], link_path: str) -> HttpResponse:
    """Render `data` in the language of `?lang=`, else the one chosen earlier, else the studio's."""
    candidates = [request.GET.get("lang"), request.COOKIES.get(LANGUAGE_COOKIE), data["studio"]["language"]]
    language = next(code for code in candidates if code in Studio.Language.values)
    time_zone = ZoneInfo(data["studio"]["timeZone"])
    context = {
        **data,
        "time_zone": time_zone,
        "current_year": timezone.localdate(timezone=time_zone).year,
        "language": language,
        "link_path": link_path,
        "item_reference": request.GET.get("item", ""),
        "styles": load_styles(),
        "script_messages": load_messages(language)["script"],
        "limits": LIMITS,
    }
    response = HttpResponse(render_to_string(f"client_page/{template_name}.html", context))
    if language == request.GET.get("lang"):
        response.set_cookie(
            LANGUAGE_COOKIE, language, LANGUAGE_COOKIE_SECONDS, path="/c/", httponly=True, samesite="Lax"
        )
    return response


def render_unavailable_page() -> HttpResponse:
    """Render the 404 page, which is identical for unknown, disabled and regenerated tokens."""
    context = {"language": "en", "styles": load_styles()}
    return HttpResponse(render_to_string("client_page/unavailable.html", context), status=404)
