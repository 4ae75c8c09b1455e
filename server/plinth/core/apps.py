from django.apps import AppConfig
from django.utils.module_loading import autodiscover_modules


class CoreConfig(AppConfig):
    name = "plinth.core"

    def ready(self) -> None:
        # Importing each app's `tasks` module registers its job types in web and worker processes.
        autodiscover_modules("tasks")
