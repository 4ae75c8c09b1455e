from django.apps import AppConfig

from plinth.client_page.log_filter import install_token_filter


class ClientPageConfig(AppConfig):
    name = "plinth.client_page"

    def ready(self) -> None:
        install_token_filter()
