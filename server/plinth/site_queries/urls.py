from plinth.core.viewsets import create_router
from plinth.site_queries.views import SiteQueryViewSet

router = create_router()
router.register("queries", SiteQueryViewSet)

urlpatterns = router.urls
