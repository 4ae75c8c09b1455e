"""APNs and FCM credentials. A platform without credentials is not offered to the app."""

from config.environment import env, get_required_setting

# Dotted path of the sender function for each configured platform.
PUSH_SENDERS: dict[str, str] = {}

APNS_PRIVATE_KEY = env.str("APNS_PRIVATE_KEY", default="", multiline=True)
APNS_URL = (
    "https://api.sandbox.push.apple.com"
    if env.bool("APNS_USE_SANDBOX", default=False)
    else "https://api.push.apple.com"
)
if APNS_PRIVATE_KEY:
    APNS_KEY_ID = get_required_setting("APNS_KEY_ID", "the id of the key in APNS_PRIVATE_KEY")
    APNS_TEAM_ID = get_required_setting("APPLE_TEAM_ID", "the Apple developer team's id")
    APNS_TOPIC = get_required_setting("IOS_BUNDLE_ID", "the iOS app's bundle id")
    PUSH_SENDERS["ios"] = "plinth.push.apns.send_alert"

FCM_SERVICE_ACCOUNT = env.str("FCM_SERVICE_ACCOUNT", default="")
FCM_URL = "https://fcm.googleapis.com"
if FCM_SERVICE_ACCOUNT:
    PUSH_SENDERS["android"] = "plinth.push.fcm.send_alert"
