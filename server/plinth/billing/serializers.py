from rest_framework import serializers

from plinth.billing.plans import PLANS, Feature
from plinth.core.serializers import CamelCaseSerializer


class PlanSerializer(CamelCaseSerializer):
    name = serializers.ChoiceField(list(PLANS))
    project_limit = serializers.IntegerField(allow_null=True)
    teammate_limit = serializers.IntegerField()
    features = serializers.ListField(child=serializers.ChoiceField([feature.value for feature in Feature]))


class PurchaseSerializer(CamelCaseSerializer):
    store = serializers.ChoiceField(["app_store", "play_store"])
    purchase_token = serializers.CharField(max_length=4096)
