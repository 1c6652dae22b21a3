from config.settings.base import *  # noqa: F403
from config.settings.base import env
from config.storages import build_file_storages

SECRET_KEY = env.str("SECRET_KEY")
ALLOWED_HOSTS = env.list("ALLOWED_HOSTS")
DATA_DIR = env.path("DATA_DIR")
STORAGES = build_file_storages(DATA_DIR)
