"""Development settings: local files, console email, and fakes for Apple, Google and the stores."""

from pathlib import Path

from accounts.tests.fake_identity_provider import build_provider_settings
from config.settings.base import *  # noqa: F403
from config.settings.base import (
    HOURLY_REQUEST_LIMITS,
    INSTALLED_APPS,
    MIDDLEWARE,
    REPOSITORY_DIR,
    env,
)
from config.storages import build_file_storages

SECRET_KEY = "development"
# A phone reaches the API by this computer's address on the local network.
ALLOWED_HOSTS = ["*"]
ROOT_URLCONF = "devserver.urls"
INSTALLED_APPS += ["corsheaders", "devserver"]

# The browser preview is served from another port.
MIDDLEWARE.insert(0, "corsheaders.middleware.CorsMiddleware")
CORS_ALLOW_ALL_ORIGINS = True
CORS_EXPOSE_HEADERS = ["ETag", "Content-Length"]
CORS_ALLOW_HEADERS = ["authorization", "content-type", "if-none-match", "range"]

DATA_DIR = Path(env.str("DATA_DIRECTORY", str(REPOSITORY_DIR / "var")))
STORAGES = build_file_storages(DATA_DIR)
CELERY_BEAT_SCHEDULE_FILENAME = str(DATA_DIR / "celerybeat-schedule")

vars().update(env.email_url("EMAIL_URL", "consolemail://"))
DEFAULT_FROM_EMAIL = "Deskspeak <sign-in@example.com>"
# The browser tests sign in many learners from one address.
HOURLY_REQUEST_LIMITS.update(email_request=10_000, sign_in=10_000)

SOCIALACCOUNT_PROVIDERS = build_provider_settings()
SOCIALACCOUNT_ADAPTER = "devserver.identity.FakeProviderAdapter"
RECEIPT_VERIFIERS = dict.fromkeys(["ios", "android"], "devserver.receipts.FakeReceiptVerifier")
