from django.urls import re_path

from media.views import serve_media

urlpatterns = [
    re_path(
        r"^media/(?P<variant>[0-9a-f]{12})/(?P<key>[0-9a-f]{32})\.(?P<extension>m4a|mp4)$",
        serve_media,
    ),
]
