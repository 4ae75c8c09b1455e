from typing import ClassVar

from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.contrib.auth.models import PermissionsMixin
from django.db import models
from django.utils import timezone

from plinth.core.limits import MAX_NAME_LENGTH
from plinth.core.models import Record


class UserManager(BaseUserManager["User"]):
    def create_user(self, email: str, name: str, password: str | None = None, **fields: bool) -> "User":
        user = self.model(email=email.lower(), name=name, **fields)
        user.set_password(password)
        user.save()
        return user

    def create_superuser(self, email: str, name: str, password: str | None = None) -> "User":
        return self.create_user(email, name, password, is_staff=True, is_superuser=True)


class User(Record, AbstractBaseUser, PermissionsMixin):
    email = models.EmailField(unique=True)
    name = models.CharField(max_length=MAX_NAME_LENGTH)
    is_email_verified = models.BooleanField(default=False)
    is_staff = models.BooleanField(default=False)

    objects: ClassVar[UserManager] = UserManager()

    USERNAME_FIELD = "email"
    REQUIRED_FIELDS = ["name"]


class Session(Record):
    """One signed-in device."""

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="sessions")
    token_hash = models.CharField(max_length=64, unique=True)
    device_name = models.CharField(max_length=MAX_NAME_LENGTH, blank=True)
    last_used_at = models.DateTimeField(default=timezone.now)


class Identity(Record):
    """An Apple or Google account that signs in as `user`. `subject` is the provider's stable id for it."""

    class Provider(models.TextChoices):
        APPLE = "apple"
        GOOGLE = "google"

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="identities")
    provider = models.CharField(max_length=10, choices=Provider)
    subject = models.CharField(max_length=255)
    email = models.EmailField(blank=True)
    # Kept only to be revoked. It is unusable without the Sign in with Apple private key.
    apple_refresh_token = models.TextField(blank=True)

    class Meta:
        ordering = ["created_at"]
        constraints = [
            models.UniqueConstraint(fields=["provider", "subject"], name="unique_identity_subject"),
            models.UniqueConstraint(fields=["user", "provider"], name="unique_identity_provider"),
        ]


class Passkey(Record):
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="passkeys")
    name = models.CharField(max_length=MAX_NAME_LENGTH, blank=True)
    credential_id = models.BinaryField(unique=True)
    public_key = models.BinaryField()
    sign_count = models.PositiveBigIntegerField(default=0)
    last_used_at = models.DateTimeField(null=True)

    class Meta:
        ordering = ["created_at"]


class Challenge(models.Model):
    """A random value that a provider or an authenticator signs once. A registration's is bound to `user`."""

    class Purpose(models.TextChoices):
        APPLE_NONCE = "apple_nonce"
        PASSKEY_SIGN_IN = "passkey_sign_in"
        PASSKEY_REGISTRATION = "passkey_registration"

    value_hash = models.CharField(max_length=64, primary_key=True)
    purpose = models.CharField(max_length=20, choices=Purpose)
    user = models.ForeignKey(User, null=True, on_delete=models.CASCADE, related_name="+")
    expires_at = models.DateTimeField()


class PasswordResetCode(models.Model):
    user = models.OneToOneField(User, primary_key=True, on_delete=models.CASCADE, related_name="+")
    code_hash = models.CharField(max_length=64)
    attempt_count = models.PositiveSmallIntegerField(default=0)
    expires_at = models.DateTimeField()
