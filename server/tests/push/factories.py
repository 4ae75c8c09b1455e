import factory

from plinth.accounts.models import Session
from plinth.push.alerts import Alert
from plinth.push.models import Device

TAP_DATA = {"eventId": "event-1", "projectId": "project-1", "refType": "spec", "refId": "spec-1"}
ALERT = Alert(title="Baner Residence", body="आशा ने Teak veneer को मंज़ूरी दी", tap_data=TAP_DATA)


class SessionFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Session

    token_hash = factory.Sequence(str)


class DeviceFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Device

    session = factory.SubFactory(SessionFactory)
    platform = Device.Platform.IOS
    token = factory.Sequence(lambda index: f"{index:064x}")
    alerts_on = True
