import os

from channels.routing import ProtocolTypeRouter, URLRouter
from django.core.asgi import get_asgi_application
from django.urls import path

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

http_application = get_asgi_application()

# These modules need the settings and the app registry that the call above has loaded.
from plinth.core.body_limits import BodyLimitMiddleware  # noqa: E402
from plinth.notifications.consumers import LiveConsumer  # noqa: E402

application = ProtocolTypeRouter(
    {
        "http": BodyLimitMiddleware(http_application),
        "websocket": URLRouter([path("live", LiveConsumer.as_asgi())]),
    }
)
