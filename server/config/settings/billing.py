"""Verification of store purchases. A store without credentials sells no plan."""

from config.environment import env, get_required_setting

# Dotted path of the verifier function for each configured store.
PURCHASE_VERIFIERS: dict[str, str] = {}

APP_STORE_PRIVATE_KEY = env.str("APP_STORE_PRIVATE_KEY", default="", multiline=True)
APP_STORE_URL = (
    "https://api.storekit-sandbox.apple.com"
    if env.bool("APP_STORE_USE_SANDBOX", default=False)
    else "https://api.storekit.apple.com"
)
if APP_STORE_PRIVATE_KEY:
    APP_STORE_KEY_ID = get_required_setting("APP_STORE_KEY_ID", "the id of the key in APP_STORE_PRIVATE_KEY")
    APP_STORE_ISSUER_ID = get_required_setting("APP_STORE_ISSUER_ID", "the issuer id in App Store Connect")
    APP_STORE_BUNDLE_ID = get_required_setting("IOS_BUNDLE_ID", "the iOS app's bundle id")
    PURCHASE_VERIFIERS["app_store"] = "plinth.billing.app_store.verify_purchase"

PLAY_STORE_SERVICE_ACCOUNT = env.str("PLAY_STORE_SERVICE_ACCOUNT", default="")
PLAY_STORE_URL = "https://androidpublisher.googleapis.com"
if PLAY_STORE_SERVICE_ACCOUNT:
    PLAY_STORE_PACKAGE_NAME = get_required_setting("ANDROID_PACKAGE_NAME", "the Android app's package")
    PURCHASE_VERIFIERS["play_store"] = "plinth.billing.play_store.verify_purchase"
