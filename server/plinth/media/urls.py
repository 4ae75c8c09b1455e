from django.urls import path

from plinth.core.viewsets import create_router
from plinth.media.views import MediaFileView, MediaViewSet

router = create_router()
router.register("media", MediaViewSet)

urlpatterns = [*router.urls, path("media/<uuid:id>/<slug:variant>", MediaFileView.as_view())]
