from django.contrib import admin
from django.urls import include, path

urlpatterns = [
    path("admin/", admin.site.urls),
    path("", include("plinth.accounts.urls")),
    path("", include("plinth.approvals.urls")),
    path("", include("plinth.billing.urls")),
    path("", include("plinth.client_page.urls")),
    path("", include("plinth.core.urls")),
    path("", include("plinth.drawings.urls")),
    path("", include("plinth.exports.urls")),
    path("", include("plinth.extra_work.urls")),
    path("", include("plinth.fees.urls")),
    path("", include("plinth.insights.urls")),
    path("", include("plinth.media.urls")),
    path("", include("plinth.notifications.urls")),
    path("", include("plinth.overview.urls")),
    path("", include("plinth.projects.urls")),
    path("", include("plinth.push.urls")),
    path("", include("plinth.search.urls")),
    path("", include("plinth.site_queries.urls")),
    path("", include("plinth.snags.urls")),
    path("", include("plinth.specs.urls")),
    path("", include("plinth.stages.urls")),
    path("", include("plinth.studios.urls")),
    path("", include("plinth.transcription.urls")),
    path("", include("plinth.visits.urls")),
]

handler400 = "plinth.core.errors.respond_bad_request"
handler404 = "plinth.core.errors.respond_not_found"
handler500 = "plinth.core.errors.respond_server_error"
