import re
import time

import pytest
from django.core import mail

from plinth.accounts.models import PasswordResetCode, User
from plinth.core.models import Job
from tests.accounts.api_calls import get_error, get_user, sign_in
from tests.accounts.factories import IdentityFactory, PasskeyFactory
from tests.api_client import ApiClient
from tests.factories import UserFactory
from tests.job_attempts import run_next_attempt

pytestmark = pytest.mark.django_db

NEW_PASSWORD = "slate-and-cedar"
INVALID_CODE_ERRORS = {"code": ["code_invalid"]}


def request_code(email, **fields):
    return ApiClient().post("/auth/reset-code", {"email": email, **fields})


def receive_code(email):
    request_code(email)
    return re.search(r"\d{8}", mail.outbox[-1].body).group()


def reset_password(email, code, password=NEW_PASSWORD):
    return ApiClient().post("/auth/reset-password", {"email": email, "code": code, "password": password})


def test_mailed_code_sets_the_password(owner):
    reset_password(owner.email, receive_code(owner.email))

    assert sign_in(owner.email, NEW_PASSWORD).status_code == 201


def test_reset_replaces_every_session_with_a_new_one(owner, owner_client):
    response = reset_password(owner.email, receive_code(owner.email))

    assert owner_client.get("/me").status_code == 401
    assert get_user(response)["email"] == owner.email


def test_code_may_hold_spaces_and_devanagari_digits(owner):
    code = receive_code(owner.email).translate(str.maketrans("0123456789", "०१२३४५६७८९"))

    assert reset_password(owner.email, f" {code[:4]} {code[4:]}\n").status_code == 201


def test_mail_is_in_the_language_of_the_studio(owner, studio):
    studio.language = "hi"
    studio.save()

    request_code(owner.email, language="en")

    assert [(message.to, message.subject) for message in mail.outbox] == [
        ([owner.email], "Plinth का पासवर्ड बदलने के लिए आपका कोड")
    ]


def test_mail_to_an_account_without_a_studio_is_in_the_requested_language():
    request_code(UserFactory().email, language="hi")

    assert "15 मिनट" in mail.outbox[0].body


def test_unknown_email_gets_the_same_response_and_no_mail(owner):
    responses = [request_code(email) for email in (owner.email, "nobody@example.com")]

    assert [response.status_code for response in responses] == [204, 204]
    assert [message.to for message in mail.outbox] == [[owner.email]]


def test_unknown_email_and_wrong_code_get_the_same_error(owner):
    request_code(owner.email)

    assert reset_password("nobody@example.com", "1").data == reset_password(owner.email, "1").data


def test_code_is_not_stored_in_plain_text(owner):
    code = receive_code(owner.email)

    assert code not in str(PasswordResetCode.objects.values().get())


def test_failed_mail_is_retried_from_a_job_without_the_code(owner, monkeypatch):
    def refuse_connection(*args):
        raise ConnectionRefusedError

    with monkeypatch.context() as patch:
        patch.setattr("django.core.mail.backends.locmem.EmailBackend.send_messages", refuse_connection)
        request_code(owner.email)
    job_arguments = Job.objects.get().arguments

    run_next_attempt()

    assert job_arguments == {"email": owner.email, "default_language": "en"}
    assert len(mail.outbox) == 1


def test_code_works_once(owner):
    code = receive_code(owner.email)
    reset_password(owner.email, code)

    assert reset_password(owner.email, code).data["fieldErrors"] == INVALID_CODE_ERRORS


def test_new_code_replaces_the_previous_one(owner):
    first_code = receive_code(owner.email)
    request_code(owner.email)

    assert reset_password(owner.email, first_code).data["fieldErrors"] == INVALID_CODE_ERRORS


def test_code_of_another_account_is_refused(owner, teammate):
    request_code(owner.email)

    assert (
        reset_password(owner.email, receive_code(teammate.email)).data["fieldErrors"] == INVALID_CODE_ERRORS
    )


def test_code_expires_after_15_minutes(owner, time_machine):
    code = receive_code(owner.email)
    time_machine.move_to(time.time() + 15 * 60 + 1)

    assert reset_password(owner.email, code).data["fieldErrors"] == INVALID_CODE_ERRORS


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 201), (5, 400)])
def test_code_allows_five_attempts(owner, failure_count, expected_status):
    code = receive_code(owner.email)
    for _ in range(failure_count):
        reset_password(owner.email, "1")

    assert reset_password(owner.email, code).status_code == expected_status


def test_weak_password_does_not_consume_the_code(owner):
    code = receive_code(owner.email)

    assert reset_password(owner.email, code, "short").status_code == 400
    assert reset_password(owner.email, code).status_code == 201


def test_code_requests_are_limited_per_email(owner):
    for _ in range(5):
        request_code(owner.email)

    assert get_error(request_code(owner.email)) == (429, "throttled")


@pytest.mark.parametrize(("is_email_verified", "expected_count"), [(False, 0), (True, 1)])
def test_reset_keeps_other_methods_only_if_the_email_was_verified(is_email_verified, expected_count):
    user = UserFactory(is_email_verified=is_email_verified)
    IdentityFactory(user=user)
    PasskeyFactory(user=user)

    reset_password(user.email, receive_code(user.email))

    assert (user.identities.count(), user.passkeys.count()) == (expected_count, expected_count)


def test_reset_verifies_the_email(owner):
    reset_password(owner.email, receive_code(owner.email))

    assert User.objects.get(id=owner.user_id).is_email_verified
