import uuid

from rest_framework import serializers

from plinth.approvals.models import ItemType
from plinth.approvals.serializers import DecisionInputSerializer
from plinth.core.limits import MAX_NAME_LENGTH, MAX_TEXT_LENGTH
from plinth.core.serializers import CamelCaseSerializer
from plinth.notifications.models import Event


class ClientWriteSerializer(CamelCaseSerializer):
    responder_name = serializers.CharField(max_length=MAX_NAME_LENGTH)


class ClientCreationSerializer(ClientWriteSerializer):
    id = serializers.UUIDField(
        default=uuid.uuid4, help_text="A request that repeats an id succeeds without writing again."
    )


class ClientResponseSerializer(ClientCreationSerializer, DecisionInputSerializer):
    item_type = serializers.ChoiceField(ItemType.choices)
    item_id = serializers.UUIDField()


class ClientPinSerializer(ClientCreationSerializer):
    revision_id = serializers.UUIDField()
    page_index = serializers.IntegerField(min_value=0)
    x = serializers.FloatField(min_value=0, max_value=1)
    y = serializers.FloatField(min_value=0, max_value=1)
    text = serializers.CharField(max_length=MAX_TEXT_LENGTH)
    file = serializers.FileField(max_length=255, required=False)


class ClientUploadSerializer(ClientCreationSerializer):
    item_type = serializers.ChoiceField(Event.RefType.choices)
    item_id = serializers.UUIDField()
    file = serializers.FileField(max_length=255)


class ClientTodoChangeSerializer(ClientWriteSerializer):
    done = serializers.BooleanField()


class ClientWriteResultSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
