import gc
import os

from django.core.wsgi import get_wsgi_application

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings.production")
django_application = get_wsgi_application()

# config.routing imports models, which need the set-up above.
from config.routing import build_application  # noqa: E402

application = build_application(django_application)

# Start-up objects live as long as the process. Scanning them makes each full collection a pause.
gc.freeze()
