from plinth.core.viewsets import create_router
from plinth.fees.views import FeeStageViewSet, PaymentViewSet

router = create_router()
router.register("fees", FeeStageViewSet)
router.register("payments", PaymentViewSet)

urlpatterns = router.urls
