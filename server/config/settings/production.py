"""Production settings. server/.env.example describes each variable."""

from pathlib import Path

from django.core.exceptions import ImproperlyConfigured

from config.identity_providers import build_identity_providers
from config.settings.base import *  # noqa: F403
from config.settings.base import CHARACTER_VOICES, LOGGING, MIDDLEWARE, env
from config.storages import build_file_storages, build_s3_storages


def get_required(name: str) -> str:
    value: str = env.str(name, "")
    if not value:
        raise ImproperlyConfigured(f"Set the {name} environment variable.")
    return value


SECRET_KEY = get_required("SECRET_KEY")
ALLOWED_HOSTS = get_required("ALLOWED_HOSTS").split(",")

# The base settings have development defaults for these.
for name in ("DATABASE_URL", "REDIS_URL", "PROXY_COUNT"):
    get_required(name)

SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https")
SECURE_SSL_REDIRECT = True
SECURE_REDIRECT_EXEMPT = [r"^health$"]
SECURE_HSTS_SECONDS = 365 * 24 * 3600
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
CSRF_COOKIE_SECURE = True
MIDDLEWARE += [
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
]

if env.str("DATA_DIRECTORY", ""):
    STORAGES = build_file_storages(Path(get_required("DATA_DIRECTORY")))
else:
    STORAGES = build_s3_storages(
        media_bucket=get_required("S3_MEDIA_BUCKET"),
        recordings_bucket=get_required("S3_RECORDINGS_BUCKET"),
        endpoint_url=env.str("S3_ENDPOINT_URL", "") or None,
        region_name=get_required("S3_REGION"),
        access_key=get_required("S3_ACCESS_KEY_ID"),
        secret_key=get_required("S3_SECRET_ACCESS_KEY"),
    )

email_settings = env.email_url("EMAIL_URL")
if email_settings["EMAIL_BACKEND"] != "django.core.mail.backends.smtp.EmailBackend":
    raise ImproperlyConfigured("EMAIL_URL must use the smtp, smtp+tls or smtp+ssl scheme.")
vars().update(email_settings)
DEFAULT_FROM_EMAIL = get_required("EMAIL_FROM")

CHARACTER_VOICES["maya"] = env.str("MAYA_VOICE", "festival:cmu_us_slt_arctic_hts")

SOCIALACCOUNT_PROVIDERS = build_identity_providers(
    apple_bundle_id=get_required("APPLE_BUNDLE_ID"),
    apple_team_id=get_required("APPLE_TEAM_ID"),
    apple_key_id=get_required("APPLE_SIGN_IN_KEY_ID"),
    apple_private_key=Path(get_required("APPLE_SIGN_IN_KEY_FILE")).read_text(),
    google_client_id=get_required("GOOGLE_WEB_CLIENT_ID"),
)
APP_STORE = {
    "BUNDLE_ID": get_required("APPLE_BUNDLE_ID"),
    "APP_ID": int(get_required("APP_STORE_APP_ID")),
    "ROOT_CERTIFICATE_FILE": get_required("APPLE_ROOT_CERTIFICATE_FILE"),
    "ACCEPT_SANDBOX": env.bool("APP_STORE_ACCEPT_SANDBOX", False),
    "CHECK_REVOCATION": True,
}
GOOGLE_PLAY = {
    "PACKAGE_NAME": get_required("GOOGLE_PLAY_PACKAGE_NAME"),
    "SERVICE_ACCOUNT_FILE": get_required("GOOGLE_PLAY_SERVICE_ACCOUNT_FILE"),
    "PUSH_AUDIENCE": get_required("GOOGLE_PLAY_PUSH_AUDIENCE"),
    "PUSH_SERVICE_ACCOUNT": get_required("GOOGLE_PLAY_PUSH_SERVICE_ACCOUNT"),
}

LOGGING["formatters"]["default"] = {
    "()": "pythonjsonlogger.json.JsonFormatter",
    "format": "%(levelname)s %(name)s %(message)s",
    "timestamp": True,
}
