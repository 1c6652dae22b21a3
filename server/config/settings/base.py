"""Settings that every environment shares. Secrets and storage come from the importing module."""

from datetime import timedelta
from pathlib import Path
from typing import Any

import django_stubs_ext
import environ
from celery.schedules import crontab

django_stubs_ext.monkeypatch()

env = environ.Env()

BASE_DIR = Path(__file__).resolve().parents[2]
REPOSITORY_DIR = BASE_DIR.parent
CONTENT_DIR = Path(env.str("CONTENT_DIRECTORY", str(REPOSITORY_DIR / "content")))
ICON_GLYPH_MAP = REPOSITORY_DIR.joinpath(
    "node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons",
    "glyphmaps/MaterialIcons.json",
)

INSTALLED_APPS = [
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "allauth",
    "allauth.account",
    "allauth.socialaccount",
    "allauth.socialaccount.providers.apple",
    "allauth.socialaccount.providers.google",
    "rest_framework",
    "knox",
    "drf_spectacular",
    "accounts",
    "billing",
    "content",
    "library",
    "media",
    "progress",
    "speech",
]
MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "django.middleware.gzip.GZipMiddleware",
    "django.middleware.http.ConditionalGetMiddleware",
    "allauth.account.middleware.AccountMiddleware",
]
ROOT_URLCONF = "config.urls"
TEMPLATES = [{"BACKEND": "django.template.backends.django.DjangoTemplates", "APP_DIRS": True}]
AUTH_USER_MODEL = "accounts.User"
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"
TIME_ZONE = "UTC"
USE_I18N = False

MAX_REQUEST_BODY_BYTES = 2 * 1024 * 1024
MAX_CONCURRENT_REQUESTS = env.int("MAX_CONCURRENT_REQUESTS", 64)
MAX_SCORING_QUEUE_LENGTH = env.int("MAX_SCORING_QUEUE_LENGTH", 30)
HOURLY_REQUEST_LIMITS = {"email_request": 100, "sign_in": 600, "receipt": 120, "recording": 1200}

DATABASE_URL = env.str("DATABASE_URL", "postgres://postgres:postgres@localhost:5432/deskspeak")
DATABASES: dict[str, dict[str, Any]] = {
    "default": {
        **env.db_url_config(DATABASE_URL),
        "CONN_HEALTH_CHECKS": True,
    }
}
DATABASES["default"].setdefault("OPTIONS", {}).update(
    connect_timeout=3,
    # PostgreSQL plans each repeated statement once. A statement takes at most 65,535 parameters.
    server_side_binding=True,
    prepare_threshold=1,
    pool={
        "min_size": 1,
        "max_size": env.int("DATABASE_POOL_SIZE", 10),
        "timeout": 3,
        # Ends the exponential backoff early, so that a request reconnects right after an outage.
        "reconnect_timeout": 3,
    },
)

REDIS_URL = env.str("REDIS_URL", "redis://localhost:6379/0")
REDIS_KEY_PREFIX = env.str("REDIS_KEY_PREFIX", "deskspeak")
CACHES: dict[str, dict[str, Any]] = {
    "default": {
        "BACKEND": "django.core.cache.backends.redis.RedisCache",
        "LOCATION": REDIS_URL,
        "KEY_PREFIX": REDIS_KEY_PREFIX,
        "OPTIONS": {"socket_connect_timeout": 2, "socket_timeout": 2},
    }
}
CHANNEL_LAYERS: dict[str, dict[str, Any]] = {
    "default": {
        "BACKEND": "channels_redis.core.RedisChannelLayer",
        "CONFIG": {
            # socket_timeout must exceed the layer's 5 s blocking read.
            "hosts": [{"address": REDIS_URL, "socket_timeout": 15, "socket_connect_timeout": 2}],
            "prefix": REDIS_KEY_PREFIX,
        },
    }
}

CELERY_BROKER_URL = REDIS_URL
CELERY_BROKER_TRANSPORT_OPTIONS: dict[str, Any] = {
    "global_keyprefix": f"{REDIS_KEY_PREFIX}:",
    "socket_connect_timeout": 2,
}
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
# Without this, Celery closes the whole database pool after every task.
CELERY_DB_REUSE_MAX = 10_000
CELERY_TASK_IGNORE_RESULT = True
CELERY_TASK_DEFAULT_QUEUE = "default"
CELERY_TASK_ROUTES = {"speech.*": {"queue": "scoring"}, "media.*": {"queue": "media"}}
CELERY_WORKER_PREFETCH_MULTIPLIER = 1
CELERY_WORKER_HIJACK_ROOT_LOGGER = False
# A scoring process loads its models before it reports that it is alive.
CELERY_WORKER_PROC_ALIVE_TIMEOUT = 120
CELERY_BEAT_SCHEDULE = {
    "purge-deleted-accounts": {
        "task": "accounts.tasks.purge_deleted_accounts",
        "schedule": crontab(minute=10),
    },
    "delete-expired-data": {
        "task": "accounts.tasks.delete_expired_data",
        "schedule": crontab(minute=40),
    },
}

MEDIA_URL = env.str("MEDIA_URL", "/media/")
CHARACTER_VOICES = {
    "maya": env.str("MAYA_VOICE", "flite:slt"),
    "daniel": env.str("DANIEL_VOICE", "flite:rms"),
}
STUDIO_RECORDINGS_DIRECTORY = env.str("STUDIO_RECORDINGS_DIRECTORY", "")
SPEECH_SCORER = "speech.scoring.scorer.NeuralScorer"

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["accounts.authentication.BearerTokenAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_PARSER_CLASSES": ["rest_framework.parsers.JSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["config.renderers.OrjsonRenderer"],
    "DEFAULT_SCHEMA_CLASS": "config.schema.AutoSchema",
    "EXCEPTION_HANDLER": "drf_standardized_errors.handler.exception_handler",
    "NUM_PROXIES": env.int("PROXY_COUNT", 0),
    "URL_FORMAT_OVERRIDE": None,
}
DRF_STANDARDIZED_ERRORS = {
    "EXCEPTION_HANDLER_CLASS": "config.errors.ExceptionHandler",
    "ENABLE_IN_DEBUG_FOR_UNHANDLED_EXCEPTIONS": True,
}
SPECTACULAR_SETTINGS: dict[str, Any] = {
    "TITLE": "Deskspeak API",
    "VERSION": "1.0.0",
    "COMPONENT_SPLIT_REQUEST": True,
    "ENUM_ADD_EXPLICIT_BLANK_NULL_CHOICE": False,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "ENUM_SUFFIX": "",
    "ENUM_NAME_OVERRIDES": {
        "BadgeFamily": "content.constants.BADGE_FAMILIES",
        "BadgeMetric": "content.constants.BADGE_METRICS",
        "ConceptKind": "content.constants.CONCEPT_KINDS",
        "Speaker": "content.constants.SPEAKERS",
        "WordClass": "content.constants.WORD_CLASSES",
        "PartOfSpeech": "library.constants.PARTS_OF_SPEECH",
        "ReadKind": "library.constants.READ_KINDS",
        "ReadLevel": "library.constants.READ_LEVELS",
        "ReadTopic": "library.constants.READ_TOPICS",
        "TemplateCategory": "library.constants.TEMPLATE_CATEGORIES",
        "ExplanationLanguage": "config.languages.EXPLANATION_LANGUAGES",
        "LessonState": "progress.state_serializers.LESSON_STATES",
        "StorePlatform": "billing.purchases.PLATFORMS",
        "InterfaceLanguage": "config.languages.INTERFACE_LANGUAGES",
    },
}
REST_KNOX = {
    "AUTH_HEADER_PREFIX": "Bearer",
    "TOKEN_TTL": timedelta(days=90),
    "MIN_REFRESH_INTERVAL": timedelta(days=1).total_seconds(),
}

ACCOUNT_USER_MODEL_USERNAME_FIELD = None
ACCOUNT_LOGIN_METHODS = {"email"}
ACCOUNT_SIGNUP_FIELDS = ["email*"]
EMAIL_TIMEOUT = 10

RECEIPT_VERIFIERS = {
    "ios": "billing.app_store.AppStoreVerifier",
    "android": "billing.google_play.GooglePlayVerifier",
}

LOG_LEVEL = env.str("LOG_LEVEL", "INFO")
LOGGING: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"default": {"format": "%(levelname)s %(name)s %(message)s"}},
    "handlers": {
        "console": {"class": "logging.StreamHandler", "formatter": "default", "level": LOG_LEVEL}
    },
    "root": {"handlers": ["console"], "level": LOG_LEVEL},
    "loggers": {
        "django": {"handlers": [], "propagate": True},
        "uvicorn": {"handlers": [], "propagate": True, "level": "WARNING"},
        # config.access_log replaces this log, which holds query strings.
        "uvicorn.access": {"handlers": [], "propagate": False},
        # At DEBUG these log request URLs and headers, which hold purchase tokens and signatures.
        "botocore": {"level": "WARNING"},
        "google": {"level": "WARNING"},
        "urllib3": {"level": "ERROR"},
    },
}
