from plinth.approvals.views import DecisionViewSet
from plinth.core.viewsets import create_router

router = create_router()
router.register("decisions", DecisionViewSet)

urlpatterns = router.urls
