"""Apple, Google and passkey sign-in. A method is offered on a platform once its variables are set."""

import re
from base64 import urlsafe_b64encode
from email.utils import parseaddr
from urllib.parse import urlsplit

from config.environment import env, get_required_setting
from config.settings.base import PUBLIC_URL
from config.settings.mail import DEFAULT_FROM_EMAIL


def _build_android_origin(fingerprint: str) -> str:
    if not re.fullmatch(r"([0-9A-F]{2}:){31}[0-9A-F]{2}", fingerprint):
        raise SystemExit(
            f"ANDROID_CERTIFICATE_FINGERPRINTS holds {fingerprint!r}. "
            "Set it to comma-separated SHA-256 fingerprints of 32 bytes, such as 14:6D:...:E5."
        )
    digest = bytes.fromhex(fingerprint.replace(":", ""))
    return f"android:apk-key-hash:{urlsafe_b64encode(digest).decode().rstrip('=')}"


SUPPORT_EMAIL = env.str("SUPPORT_EMAIL", default="") or parseaddr(DEFAULT_FROM_EMAIL)[1]

SIGN_IN_METHODS_BY_PLATFORM = {"ios": ["password"], "android": ["password"]}
# Dotted path of the verifier function for each configured identity provider.
IDENTITY_VERIFIERS: dict[str, str] = {}

APPLE_ID_URL = "https://appleid.apple.com"
APPLE_SIGN_IN_PRIVATE_KEY = env.str("APPLE_SIGN_IN_PRIVATE_KEY", default="", multiline=True)
if APPLE_SIGN_IN_PRIVATE_KEY:
    APPLE_SIGN_IN_KEY_ID = get_required_setting("APPLE_SIGN_IN_KEY_ID", "the Sign in with Apple key's id")
    APPLE_SIGN_IN_TEAM_ID = get_required_setting("APPLE_TEAM_ID", "the Apple developer team's id")
    APPLE_SIGN_IN_CLIENT_ID = get_required_setting("IOS_BUNDLE_ID", "the iOS app's bundle id")
    IDENTITY_VERIFIERS["apple"] = "plinth.accounts.apple.verify_identity"
    SIGN_IN_METHODS_BY_PLATFORM["ios"].append("apple")

GOOGLE_CERTIFICATES_URL = "https://www.googleapis.com/oauth2/v1/certs"
GOOGLE_WEB_CLIENT_ID = env.str("GOOGLE_WEB_CLIENT_ID", default="")
GOOGLE_IOS_CLIENT_ID = env.str("GOOGLE_IOS_CLIENT_ID", default="")
if GOOGLE_WEB_CLIENT_ID:
    IDENTITY_VERIFIERS["google"] = "plinth.accounts.google.verify_identity"
    SIGN_IN_METHODS_BY_PLATFORM["android"].append("google")
if GOOGLE_IOS_CLIENT_ID:
    get_required_setting("GOOGLE_WEB_CLIENT_ID", "the OAuth client id of type Web application")
    SIGN_IN_METHODS_BY_PLATFORM["ios"].append("google")

PASSKEY_RP_ID = str(urlsplit(PUBLIC_URL).hostname)
# Regular expressions, one of which must match the whole origin of a passkey response.
PASSKEY_ORIGIN_PATTERNS: list[str] = []

PASSKEY_IOS_APP_ID = ""
if _team_id := env.str("APPLE_TEAM_ID", default=""):
    _bundle_id = get_required_setting("IOS_BUNDLE_ID", "the iOS app's bundle id")
    PASSKEY_IOS_APP_ID = f"{_team_id}.{_bundle_id}"
    PASSKEY_ORIGIN_PATTERNS.append(re.escape(f"https://{PASSKEY_RP_ID}"))
    SIGN_IN_METHODS_BY_PLATFORM["ios"].append("passkey")

PASSKEY_ANDROID_PACKAGE_NAME = ""
PASSKEY_ANDROID_FINGERPRINTS = [
    value.strip().upper() for value in env.list("ANDROID_CERTIFICATE_FINGERPRINTS", default=[])
]
if PASSKEY_ANDROID_FINGERPRINTS:
    PASSKEY_ANDROID_PACKAGE_NAME = get_required_setting("ANDROID_PACKAGE_NAME", "the Android app's package")
    PASSKEY_ORIGIN_PATTERNS += [
        re.escape(_build_android_origin(fingerprint)) for fingerprint in PASSKEY_ANDROID_FINGERPRINTS
    ]
    SIGN_IN_METHODS_BY_PLATFORM["android"].append("passkey")
