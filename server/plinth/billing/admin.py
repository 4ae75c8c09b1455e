from typing import Any

from django.contrib import admin
from django.http import HttpRequest

from plinth.billing.models import Subscription
from plinth.billing.services import grant_plan
from plinth.studios.models import Studio


class SubscriptionInline(admin.TabularInline):
    model = Subscription
    readonly_fields = ("store", "plan", "is_active", "will_renew", "expires_at", "checked_at")
    fields = readonly_fields
    can_delete = False
    max_num = 0


@admin.register(Studio)
class StudioPlanAdmin(admin.ModelAdmin):
    """An operator sets `granted_plan` and nothing else."""

    list_display = ["name", "plan", "granted_plan", "created_at"]
    list_filter = ["plan"]
    search_fields = ["name", "members__email"]
    ordering = ["-created_at"]
    readonly_fields = ["id", "name", "plan", "plan_renews_at"]
    fields = [*readonly_fields, "granted_plan"]
    inlines = [SubscriptionInline]

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False

    def has_delete_permission(self, request: HttpRequest, obj: Studio | None = None) -> bool:
        return False

    def save_model(self, request: HttpRequest, obj: Studio, form: Any, change: bool) -> None:
        grant_plan(obj.id, obj.granted_plan)
