from django.urls import include, path

from config import views

handler400 = views.handle_bad_request
handler404 = views.handle_not_found

urlpatterns = [
    path("health", views.HealthView.as_view()),
    path("", include("accounts.urls")),
    path("", include("billing.urls")),
    path("", include("content.urls")),
    path("", include("library.urls")),
    path("", include("media.urls")),
    path("", include("progress.urls")),
    path("", include("speech.urls")),
]
