from django.conf import settings
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from plinth.accounts.authentication import get_session
from plinth.core.serializers import validate_input
from plinth.push.models import Device
from plinth.push.serializers import AlertSettingsSerializer, DeviceRegistrationSerializer
from plinth.push.services import register_device


def respond_with_settings(alerts_on: bool) -> Response:
    values = {"alerts_on": alerts_on, "available_platforms": sorted(settings.PUSH_SENDERS)}
    return Response(AlertSettingsSerializer(values).data)


class DeviceView(APIView):
    """The push token and alert setting of the request's session."""

    @extend_schema(responses=AlertSettingsSerializer)
    def get(self, request: Request) -> Response:
        alerts_on = Device.objects.filter(session=get_session(request), alerts_on=True).exists()
        return respond_with_settings(alerts_on)

    @extend_schema(request=DeviceRegistrationSerializer, responses=AlertSettingsSerializer)
    def put(self, request: Request) -> Response:
        values = validate_input(DeviceRegistrationSerializer, request.data)
        device = register_device(get_session(request), **values)
        return respond_with_settings(device.alerts_on)

    @extend_schema(responses={200: AlertSettingsSerializer})
    def delete(self, request: Request) -> Response:
        Device.objects.filter(session=get_session(request)).delete()
        return respond_with_settings(alerts_on=False)
