"""Loads `config.settings` in a new interpreter, as a deployed server does."""

import json
import os
import re
import subprocess
import sys
from pathlib import Path
from urllib.parse import urlsplit

import pytest

from dev.demo.team import OWNER_EMAIL, PASSWORD, TEAMMATE_EMAIL
from plinth.accounts.models import User

SERVER_DIRECTORY = Path(__file__).parents[1]
FINGERPRINT = ":".join(["FB"] * 32)

REQUIRED_VARIABLES = {
    "SECRET_KEY": "s" * 50,
    "PUBLIC_URL": "https://plinth.example.com",
    "DATABASE_URL": "postgres://localhost/unused",
    "REDIS_URL": "memory://",
    "EMAIL_URL": "memorymail://",
    "DEFAULT_FROM_EMAIL": "Plinth <plinth@example.com>",
}
PROVIDER_VARIABLES = {
    "APPLE_TEAM_ID": "TEAM123456",
    "IOS_BUNDLE_ID": "com.example.plinth",
    "APPLE_SIGN_IN_PRIVATE_KEY": "unused",
    "APPLE_SIGN_IN_KEY_ID": "KEY1234567",
    "GOOGLE_WEB_CLIENT_ID": "web-client",
    "GOOGLE_IOS_CLIENT_ID": "ios-client",
    "ANDROID_PACKAGE_NAME": "com.example.plinth",
    "ANDROID_CERTIFICATE_FINGERPRINTS": FINGERPRINT.lower(),
}


def run_python(arguments, variables):
    # PG* variables carry the database credentials that DATABASE_URL leaves out.
    inherited = {name: value for name, value in os.environ.items() if name.startswith(("PATH", "HOME", "PG"))}
    environment = {**inherited, "DJANGO_SETTINGS_MODULE": "config.settings", **variables}
    command = [sys.executable, *arguments]
    return subprocess.run(command, cwd=SERVER_DIRECTORY, env=environment, capture_output=True, text=True)


def run_probe(probe_name, variables):
    process = run_python(["-m", "tests.production_probe", probe_name], {**REQUIRED_VARIABLES, **variables})
    assert process.returncode == 0, process.stderr
    return json.loads(process.stdout)


def find_in_production_source(pattern):
    paths = [path for name in ("config", "plinth") for path in (SERVER_DIRECTORY / name).rglob("*.py")]
    return [path for path in paths if re.search(pattern, path.read_text(), re.MULTILINE)]


@pytest.fixture(scope="module")
def minimal_server():
    return run_probe("configuration", {})


@pytest.fixture(scope="module")
def configured_server():
    return run_probe("configuration", PROVIDER_VARIABLES)


def test_fake_tokens_and_purchases_are_refused(db, settings):
    url = urlsplit(os.environ.get("DATABASE_URL") or "postgres://localhost")
    test_database_url = f"postgres://{url.netloc}/{settings.DATABASES['default']['NAME']}?{url.query}"

    assert run_probe("fake_tokens", {"DATABASE_URL": test_database_url}) == {
        "apple": "method_unavailable",
        "google": "method_unavailable",
        "app_store": "store_unavailable",
        "play_store": "store_unavailable",
    }


def test_configured_providers_use_the_real_verifiers(configured_server):
    assert configured_server["identity_verifiers"] == {
        "apple": "plinth.accounts.apple.verify_identity",
        "google": "plinth.accounts.google.verify_identity",
    }


def test_no_development_module_is_loaded(configured_server):
    assert configured_server["development_modules"] == []


def test_source_neither_imports_nor_names_a_development_module():
    assert find_in_production_source(r"""(^\s*(from|import) |["'])(dev|tests)[. ]""") == []


def test_source_holds_no_test_login():
    assert find_in_production_source("|".join(map(re.escape, [OWNER_EMAIL, TEAMMATE_EMAIL, PASSWORD]))) == []


def test_migrations_create_no_account(db):
    assert not User.objects.exists()


def test_demo_data_command_is_absent(minimal_server):
    assert "seed_demo" not in minimal_server["commands"]


def test_only_password_is_offered_without_provider_variables(minimal_server):
    assert minimal_server["providers"] == {
        "ios": ["password"],
        "android": ["password"],
        "googleWebClientId": "",
        "googleIosClientId": "",
    }


def test_configured_methods_are_offered_on_their_platforms(configured_server):
    assert configured_server["providers"] == {
        "ios": ["password", "apple", "google", "passkey"],
        "android": ["password", "google", "passkey"],
        "googleWebClientId": "web-client",
        "googleIosClientId": "ios-client",
    }


def test_passkey_origins_are_only_those_of_the_two_apps(configured_server):
    assert configured_server["passkey_origin_patterns"] == [
        re.escape("https://plinth.example.com"),
        re.escape("android:apk-key-hash:-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_s"),
    ]


def test_association_files_are_absent_without_app_variables(minimal_server):
    assert minimal_server["apple_association"]["code"] == "not_found"
    assert minimal_server["android_association"]["code"] == "not_found"


def test_apple_association_file_names_the_app(configured_server):
    assert configured_server["apple_association"] == {
        "webcredentials": {"apps": ["TEAM123456.com.example.plinth"]}
    }


def test_android_association_file_names_the_app(configured_server):
    [statement] = configured_server["android_association"]

    assert "delegate_permission/common.get_login_creds" in statement["relation"]
    assert statement["target"] == {
        "namespace": "android_app",
        "package_name": "com.example.plinth",
        "sha256_cert_fingerprints": [FINGERPRINT],
    }


@pytest.mark.parametrize(
    "name",
    [
        *REQUIRED_VARIABLES,
        "APPLE_TEAM_ID",
        "IOS_BUNDLE_ID",
        "APPLE_SIGN_IN_KEY_ID",
        "GOOGLE_WEB_CLIENT_ID",
        "ANDROID_PACKAGE_NAME",
    ],
)
def test_missing_variable_stops_start_up_with_one_message(name):
    process = run_python(["manage.py", "check"], {**REQUIRED_VARIABLES, **PROVIDER_VARIABLES, name: ""})

    assert process.returncode == 1
    assert re.fullmatch(rf"The environment variable {name} is not set\. Set it to .+\n", process.stderr)


def test_sha1_fingerprint_stops_start_up_with_one_message():
    variables = {
        **REQUIRED_VARIABLES,
        **PROVIDER_VARIABLES,
        "ANDROID_CERTIFICATE_FINGERPRINTS": FINGERPRINT[:59],
    }

    process = run_python(["manage.py", "check"], variables)

    assert re.fullmatch(r"ANDROID_CERTIFICATE_FINGERPRINTS holds .+ SHA-256 .+\n", process.stderr)
