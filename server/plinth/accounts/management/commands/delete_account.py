from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from plinth.accounts.deletion import delete_account
from plinth.accounts.models import User
from plinth.core.errors import InvalidFieldError


class Command(BaseCommand):
    help = "Delete an account whose holder asked by mail. An owner's studio is deleted too."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("email")
        parser.add_argument("--studio-name", default="", help="Required for an owner.")

    def handle(self, *args: Any, email: str, studio_name: str, **options: Any) -> None:
        try:
            delete_account(User.objects.get(email=email.strip().lower()), studio_name)
        except User.DoesNotExist as error:
            raise CommandError(f"No account has the email {email}.") from error
        except InvalidFieldError as error:
            raise CommandError("The account owns a studio. --studio-name must equal its name.") from error
        self.stdout.write(f"Deleted the account {email}.")
