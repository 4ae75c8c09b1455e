import runpy

import pytest

APNS_ENVIRONMENT = {
    "APNS_PRIVATE_KEY": "key",
    "APNS_KEY_ID": "KEY1234567",
    "APPLE_TEAM_ID": "TEAM123456",
    "IOS_BUNDLE_ID": "com.example.plinth",
}


@pytest.fixture
def load_production_settings(monkeypatch, settings):
    def load_settings(environment):
        for name in [*APNS_ENVIRONMENT, "APNS_USE_SANDBOX", "FCM_SERVICE_ACCOUNT"]:
            monkeypatch.delenv(name, raising=False)
        for name, value in environment.items():
            monkeypatch.setenv(name, value)
        return runpy.run_path(str(settings.BASE_DIR / "config/settings/push.py"))

    return load_settings


@pytest.mark.parametrize(
    ("environment", "expected_senders"),
    [
        ({}, {}),
        (APNS_ENVIRONMENT, {"ios": "plinth.push.apns.send_alert"}),
        ({"FCM_SERVICE_ACCOUNT": "{}"}, {"android": "plinth.push.fcm.send_alert"}),
    ],
)
def test_production_has_a_sender_only_for_a_configured_provider(
    load_production_settings, environment, expected_senders
):
    assert load_production_settings(environment)["PUSH_SENDERS"] == expected_senders


def test_incomplete_apns_settings_name_the_missing_variable(load_production_settings):
    with pytest.raises(SystemExit, match="IOS_BUNDLE_ID"):
        load_production_settings({**APNS_ENVIRONMENT, "IOS_BUNDLE_ID": ""})
