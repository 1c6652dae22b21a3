import os
import tempfile
from pathlib import Path

from accounts.tests import fake_identity_provider
from config.settings.base import *  # noqa: F403
from config.settings.base import CACHES, CELERY_BROKER_TRANSPORT_OPTIONS, CHANNEL_LAYERS, DATABASES
from config.storages import build_file_storages

SECRET_KEY = "test"

# Names include the process id, so that test runs can share PostgreSQL and Redis.
RUN_NAME = f"test_deskspeak_{os.getpid()}"
DATABASES["default"]["TEST"] = {"NAME": RUN_NAME}
REDIS_KEY_PREFIX = RUN_NAME
CACHES["default"]["KEY_PREFIX"] = RUN_NAME
CHANNEL_LAYERS["default"]["CONFIG"]["prefix"] = RUN_NAME
CELERY_BROKER_TRANSPORT_OPTIONS["global_keyprefix"] = f"{RUN_NAME}:"

DATA_DIR = Path(tempfile.gettempdir()) / RUN_NAME
STORAGES = build_file_storages(DATA_DIR)

SOCIALACCOUNT_PROVIDERS = fake_identity_provider.build_provider_settings()
APP_STORE = {
    "BUNDLE_ID": "com.example.deskspeak",
    "APP_ID": 1234,
    "ROOT_CERTIFICATE_FILE": str(DATA_DIR / "apple-root.cer"),
    "ACCEPT_SANDBOX": False,
    "CHECK_REVOCATION": False,
}
GOOGLE_PLAY = {
    "PACKAGE_NAME": "com.example.deskspeak",
    "SERVICE_ACCOUNT_FILE": str(DATA_DIR / "service-account.json"),
    "PUSH_AUDIENCE": "deskspeak-notifications",
    "PUSH_SERVICE_ACCOUNT": "push@example.com",
}
