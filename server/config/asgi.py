import gc
import os

from django.core.wsgi import get_wsgi_application

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings.production")
django_application = get_wsgi_application()

# These modules import models, which need the set-up above.
from config.routing import build_application  # noqa: E402
from config.warm_up import warm_up_process  # noqa: E402

application = build_application(django_application)
warm_up_process()

# Start-up objects live as long as the process. Scanning them makes each full collection a pause.
gc.freeze()
