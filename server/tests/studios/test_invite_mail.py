from datetime import timedelta
from email import message_from_bytes, policy

import pytest
from aiosmtpd.controller import Controller
from django.utils import timezone

from plinth.core.jobs import requeue_due_jobs
from plinth.core.models import Job
from tests.studios.invites import CODE_PATTERN, invite_teammate, join_studio


class Mailbox:
    """Stores each message that it receives, and answers with `reply`."""

    def __init__(self):
        self.messages = []
        self.reply = "250 OK"

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return self.reply

    def get_last_code(self):
        return CODE_PATTERN.search(self.messages[-1].get_content()).group()


@pytest.fixture
def mailbox(settings, unused_tcp_port):
    settings.EMAIL_BACKEND = "django.core.mail.backends.smtp.EmailBackend"
    settings.EMAIL_HOST = "127.0.0.1"
    settings.EMAIL_PORT = unused_tcp_port
    controller = Controller(Mailbox(), hostname="127.0.0.1", port=unused_tcp_port)
    controller.start()
    yield controller.handler
    controller.stop()


def run_due_jobs_later(time_machine):
    time_machine.move_to(timezone.now() + timedelta(hours=1))
    requeue_due_jobs()


def get_mail_status(client):
    return client.get("/members").json()["results"][-1]["invite"]["mailStatus"]


def test_invite_arrives_over_smtp_with_a_working_code(owner_client, mailbox):
    invite_teammate(owner_client, " Asha@Example.COM ")

    assert [message["To"] for message in mailbox.messages] == ["asha@example.com"]
    assert join_studio(mailbox.get_last_code()).status_code == 200


def test_invite_is_in_the_language_of_the_studio_with_its_name_as_typed(owner_client, mailbox):
    owner_client.patch("/studio", {"language": "hi", "name": "श्री लक्ष्मी & Sons <Pune>"})

    invite_teammate(owner_client)

    # Python's parser keeps the whitespace of a header that is folded before its first word.
    assert mailbox.messages[0]["Subject"].lstrip() == "Plinth पर श्री लक्ष्मी & Sons <Pune> से जुड़ें"


def test_line_break_in_the_studio_name_stays_out_of_the_subject(owner_client, mailbox):
    owner_client.patch("/studio", {"name": "North\n\nlight"})

    invite_teammate(owner_client)

    assert mailbox.messages[0]["Subject"] == "Join North light on Plinth"


def test_job_row_of_a_refused_mail_holds_no_code(owner_client, mailbox):
    mailbox.reply = "451 Try again later"

    invite_teammate(owner_client)

    assert mailbox.get_last_code() not in str(Job.objects.values().get())


def test_refused_mail_is_sent_again(owner_client, mailbox, time_machine):
    mailbox.reply = "451 Try again later"
    invite_teammate(owner_client)
    mailbox.reply = "250 OK"

    run_due_jobs_later(time_machine)

    assert get_mail_status(owner_client) == "sent"
    assert join_studio(mailbox.get_last_code()).status_code == 200


def test_owner_sees_that_the_last_attempt_failed(owner_client, mailbox, time_machine):
    mailbox.reply = "550 No such user"
    invite_teammate(owner_client)

    for _ in range(7):
        run_due_jobs_later(time_machine)

    assert get_mail_status(owner_client) == "failed"
