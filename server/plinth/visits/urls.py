from plinth.core.viewsets import create_router
from plinth.visits.views import VisitViewSet

router = create_router()
router.register("visits", VisitViewSet)

urlpatterns = router.urls
