from rest_framework import serializers

from plinth.core.serializers import CamelCaseSerializer
from plinth.push.models import MAX_TOKEN_LENGTH, Device


class DeviceRegistrationSerializer(CamelCaseSerializer):
    platform = serializers.ChoiceField(Device.Platform.choices)
    # The token becomes a path segment of the APNs URL.
    token = serializers.RegexField(r"^[A-Za-z0-9_:-]+$", max_length=MAX_TOKEN_LENGTH)
    alerts_on = serializers.BooleanField()


class AlertSettingsSerializer(CamelCaseSerializer):
    alerts_on = serializers.BooleanField()
    available_platforms = serializers.ListField(child=serializers.ChoiceField(Device.Platform.choices))
