import secrets

import factory

from plinth.accounts.models import Identity, Passkey


class IdentityFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Identity

    provider = Identity.Provider.GOOGLE
    subject = factory.Sequence(lambda index: f"subject-{index}")


class PasskeyFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Passkey

    credential_id = factory.LazyFunction(lambda: secrets.token_bytes(16))
    public_key = b"unused"
