from plinth.core.viewsets import create_router
from plinth.specs.views import SpecViewSet

router = create_router()
router.register("specs", SpecViewSet)

urlpatterns = router.urls
