from typing import Any

from django.core.management.base import BaseCommand

from plinth.accounts.models import User
from plinth.studios.models import Studio
from plinth.studios.services import create_studio


class Command(BaseCommand):
    help = "Create the demo studio unless it exists."

    def handle(self, *args: Any, **options: Any) -> None:
        if User.objects.filter(email="owner@example.com").exists():
            return
        owner = User.objects.create_user("owner@example.com", "Meera Joshi", "plinth-demo")
        studio = Studio(
            name="Northlight Design", currency="INR", time_zone="Asia/Kolkata", country_code="IN", plan="firm"
        )
        create_studio(owner, studio)
