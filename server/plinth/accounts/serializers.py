from django.contrib.auth.password_validation import validate_password
from rest_framework import serializers

from plinth.core.limits import MAX_NAME_LENGTH
from plinth.core.serializers import CamelCaseSerializer, EmailField

MAX_PASSWORD_LENGTH = 256


class NewSessionSerializer(CamelCaseSerializer):
    device_name = serializers.CharField(max_length=MAX_NAME_LENGTH, allow_blank=True, required=False)


class AccountSerializer(NewSessionSerializer):
    name = serializers.CharField(max_length=MAX_NAME_LENGTH)
    email = EmailField()
    password = serializers.CharField(
        max_length=MAX_PASSWORD_LENGTH, trim_whitespace=False, validators=[validate_password]
    )


class PasswordSignInSerializer(NewSessionSerializer):
    method = serializers.ChoiceField(["password"])
    email = EmailField()
    password = serializers.CharField(max_length=MAX_PASSWORD_LENGTH, trim_whitespace=False)


class TokenSerializer(CamelCaseSerializer):
    token = serializers.CharField()
