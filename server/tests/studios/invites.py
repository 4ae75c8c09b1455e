import re

from django.core import mail

from plinth.accounts.sessions import create_session
from tests.api_client import ApiClient
from tests.factories import UserFactory

CODE_PATTERN = re.compile(r"[A-Z]{4}-[A-Z]{4}-[A-Z]{4}")


def invite_teammate(client, email="asha@example.com"):
    return client.post("/members", {"email": email})


def get_mailed_code():
    return CODE_PATTERN.search(mail.outbox[-1].body).group()


def create_client_without_studio(**user_fields):
    return ApiClient(headers={"Authorization": f"Bearer {create_session(UserFactory(**user_fields))}"})


def join_studio(code, client=None):
    return (client or create_client_without_studio()).post("/studio/join", {"code": code})
