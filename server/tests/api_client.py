from django.test import TestCase
from rest_framework.test import APIClient

from plinth.accounts.sessions import create_session


class ApiClient(APIClient):
    """Sends JSON, and runs the on-commit callbacks of each request: jobs and change notifications."""

    default_format = "json"

    def request(self, **kwargs):
        with TestCase.captureOnCommitCallbacks(execute=True):
            return super().request(**kwargs)


def create_client(member):
    return ApiClient(headers={"Authorization": f"Bearer {create_session(member.user)}"})
