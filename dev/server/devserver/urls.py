from django.urls import include, path

from config.urls import handler400, handler404
from devserver.identity import IdentityTokenView

__all__ = ["handler400", "handler404", "urlpatterns"]

urlpatterns = [
    path("dev/identity-token", IdentityTokenView.as_view()),
    path("", include("config.urls")),
]
