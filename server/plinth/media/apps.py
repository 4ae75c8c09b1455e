from importlib import import_module

from django.apps import AppConfig


class MediaConfig(AppConfig):
    name = "plinth.media"

    def ready(self) -> None:
        # These tasks call `services`, which imports `tasks`, so they cannot be in that module.
        import_module("plinth.media.purging")
