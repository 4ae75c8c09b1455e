"""What browsers and the operating systems fetch. The app calls none of it, so it is not in OpenAPI."""

from django.conf import settings
from django.http import HttpResponse, JsonResponse
from django.shortcuts import render
from django.utils.cache import patch_vary_headers
from django.utils.translation import get_language_from_request
from drf_spectacular.utils import extend_schema
from rest_framework.exceptions import NotFound
from rest_framework.renderers import JSONRenderer, StaticHTMLRenderer
from rest_framework.request import Request

from plinth.core.views import PublicView


@extend_schema(exclude=True)
class WebView(PublicView):
    renderer_classes = [JSONRenderer, StaticHTMLRenderer]


class AppleAssociationView(WebView):
    def get(self, request: Request) -> HttpResponse:
        if not settings.PASSKEY_IOS_APP_ID:
            raise NotFound("APPLE_TEAM_ID is not set.")
        return JsonResponse({"webcredentials": {"apps": [settings.PASSKEY_IOS_APP_ID]}})


class AndroidAssociationView(WebView):
    def get(self, request: Request) -> HttpResponse:
        if not settings.PASSKEY_ANDROID_FINGERPRINTS:
            raise NotFound("ANDROID_CERTIFICATE_FINGERPRINTS is not set.")
        statement = {
            "relation": [
                "delegate_permission/common.handle_all_urls",
                "delegate_permission/common.get_login_creds",
            ],
            "target": {
                "namespace": "android_app",
                "package_name": settings.PASSKEY_ANDROID_PACKAGE_NAME,
                "sha256_cert_fingerprints": settings.PASSKEY_ANDROID_FINGERPRINTS,
            },
        }
        return JsonResponse([statement], safe=False)


class DeletionPageView(WebView):
    def get(self, request: Request) -> HttpResponse:
        language = request.query_params.get("lang", "")
        if language not in dict(settings.LANGUAGES):
            language = get_language_from_request(request)
        context = {"language": language, "support_email": settings.SUPPORT_EMAIL}
        response = render(request, f"accounts/deletion_page.{language}.html", context)
        patch_vary_headers(response, ["Accept-Language"])
        return response
