from plinth.core.viewsets import create_router
from plinth.snags.views import SnagViewSet

router = create_router()
router.register("snags", SnagViewSet)

urlpatterns = router.urls
