from rest_framework import serializers

from plinth.billing.models import Subscription
from plinth.billing.plans import PLANS, Feature
from plinth.core.serializers import CamelCaseModelSerializer, CamelCaseSerializer


class PlanSerializer(CamelCaseSerializer):
    name = serializers.ChoiceField(list(PLANS))
    project_limit = serializers.IntegerField(allow_null=True)
    teammate_limit = serializers.IntegerField()
    features = serializers.ListField(child=serializers.ChoiceField([feature.value for feature in Feature]))


class PlanOfferSerializer(PlanSerializer):
    product_id = serializers.CharField(allow_null=True)


class PlanUsageSerializer(CamelCaseSerializer):
    """What counts against the limits: active projects, and teammates with open invites."""

    project_count = serializers.IntegerField()
    teammate_count = serializers.IntegerField()


class SubscriptionSerializer(CamelCaseModelSerializer):
    class Meta:
        model = Subscription
        fields = ["store", "expires_at", "will_renew"]


class PlanTableSerializer(CamelCaseSerializer):
    """All plans in ascending order. `subscription` is null unless the current plan was bought in a store."""

    plans = PlanOfferSerializer(many=True)
    current_plan = serializers.ChoiceField(list(PLANS))
    usage = PlanUsageSerializer()
    subscription = SubscriptionSerializer(allow_null=True)
    available_stores = serializers.ListField(child=serializers.ChoiceField(Subscription.Store.choices))


class PurchaseSerializer(CamelCaseSerializer):
    store = serializers.ChoiceField(Subscription.Store.choices)
    purchase_token = serializers.CharField(max_length=4096)
