from rest_framework import serializers

from plinth.core.limits import MAX_NAME_LENGTH
from plinth.core.serializers import CamelCaseSerializer
from plinth.search.sources import ResultType


class SearchQuerySerializer(CamelCaseSerializer):
    q = serializers.CharField(max_length=MAX_NAME_LENGTH, allow_blank=True, help_text="All words must match.")
    project_id = serializers.UUIDField(required=False)


class SearchResultSerializer(CamelCaseSerializer):
    type = serializers.ChoiceField(ResultType.choices)
    id = serializers.UUIDField()
    title = serializers.CharField()
    excerpt = serializers.CharField(help_text="Empty if `title` holds all the text.")
    project_id = serializers.UUIDField()
    project_name = serializers.CharField()
    date = serializers.DateField(help_text="A visit's date, or the day on which another record was created.")
    thumbnail_url = serializers.CharField(allow_null=True)


class SearchResultsSerializer(CamelCaseSerializer):
    results = SearchResultSerializer(many=True, help_text="Grouped by type; the newest of each type first.")
    has_more = serializers.BooleanField(help_text="A type has more matches, which a narrower search finds.")
