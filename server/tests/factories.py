"""Factories of the records that most tests need. Each app's own are in `tests/<app>/factories.py`."""

import factory
from django.utils.crypto import get_random_string

from plinth.accounts.models import User
from plinth.projects.models import Project
from plinth.studios.models import Member, Studio
from plinth.visits.models import Visit

PASSWORD = "teak-and-granite"
PIN = {"pin_lat": 18.559, "pin_lng": 73.7868}


class UserFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = User

    email = factory.Sequence(lambda index: f"user{index}@example.com")
    name = factory.Sequence(lambda index: f"User {index}")
    password = factory.django.Password(PASSWORD)


class StudioFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Studio

    name = "Northlight Design"
    currency = "INR"
    time_zone = "Asia/Kolkata"
    country_code = "IN"
    plan = "firm"


class MemberFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Member

    studio = factory.SubFactory(StudioFactory)
    user = factory.SubFactory(UserFactory)
    name = factory.SelfAttribute("user.name")
    email = factory.SelfAttribute("user.email")
    role = Member.Role.TEAMMATE


class ProjectFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Project

    studio = factory.SubFactory(StudioFactory)
    name = "Baner Residence"
    client_name = "Kulkarni family"
    client_token = factory.LazyFunction(lambda: get_random_string(32))
    link_enabled = True
    pin_lat = PIN["pin_lat"]
    pin_lng = PIN["pin_lng"]


class VisitFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Visit

    project = factory.SubFactory(ProjectFactory)
    author = factory.LazyAttribute(lambda visit: visit.project.studio.members.earliest("created_at"))
    date = factory.LazyAttribute(lambda visit: visit.project.studio.get_today())
    note = "Island carcass fixed."
