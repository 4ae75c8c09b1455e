import os

from channels.routing import ProtocolTypeRouter, URLRouter
from django.core.asgi import get_asgi_application
from django.urls import path

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

http_application = get_asgi_application()

# The consumer imports models, which needs the app registry that the call above has loaded.
from plinth.notifications.consumers import LiveConsumer  # noqa: E402

application = ProtocolTypeRouter(
    {"http": http_application, "websocket": URLRouter([path("live", LiveConsumer.as_asgi())])}
)
