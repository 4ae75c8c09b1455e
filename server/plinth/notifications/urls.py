from plinth.core.viewsets import create_router
from plinth.notifications.views import EventViewSet

router = create_router()
router.register("events", EventViewSet)

urlpatterns = router.urls
