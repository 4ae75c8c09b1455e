from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest
from django.utils import timezone

from plinth.core.admin_login import RateLimitedLoginForm
from plinth.core.models import Job

admin.site.login_form = RateLimitedLoginForm


@admin.register(Job)
class JobAdmin(admin.ModelAdmin):
    """Shows unfinished jobs without their arguments, which can hold a provider's token."""

    list_display = ["name", "status", "attempt_count", "run_at", "last_error"]
    list_filter = ["status", "name"]
    ordering = ["-run_at"]
    readonly_fields = ("id", "created_at", "name", "status", "attempt_count", "run_at", "last_error")
    fields = readonly_fields
    actions = ["retry_failed_jobs"]

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False

    @admin.action(description="Retry the selected failed jobs", permissions=["change"])
    def retry_failed_jobs(self, request: HttpRequest, jobs: QuerySet[Job]) -> None:
        """Make the jobs due again, for `requeue_due_jobs` to publish."""
        job_count = jobs.filter(status=Job.Status.FAILED).update(
            status=Job.Status.PENDING, attempt_count=0, run_at=timezone.now()
        )
        self.message_user(request, f"Jobs queued again: {job_count}.")
