from django.urls import include, path

urlpatterns = [
    path("", include("accounts.urls")),
    path("", include("billing.urls")),
    path("", include("content.urls")),
    path("", include("library.urls")),
    path("", include("media.urls")),
    path("", include("progress.urls")),
    path("", include("speech.urls")),
]
