from typing import Any

from django.core.management.base import BaseCommand

from dev.demo.seed import seed_demo_studio


class Command(BaseCommand):
    help = "Create the demo studio unless it exists."
    requires_system_checks = []

    def handle(self, *args: Any, **options: Any) -> None:
        seed_demo_studio()
