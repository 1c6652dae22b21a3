"""Values for the STORAGES setting: `default` is lesson media, and `recordings` is private."""

from pathlib import Path
from typing import Any


def build_file_storages(data_directory: Path) -> dict[str, dict[str, Any]]:
    backend = "django.core.files.storage.FileSystemStorage"
    return {
        "default": {
            "BACKEND": backend,
            "OPTIONS": {"location": data_directory / "media", "allow_overwrite": True},
        },
        "recordings": {
            "BACKEND": backend,
            "OPTIONS": {"location": data_directory / "recordings", "allow_overwrite": True},
        },
    }


def build_s3_storages(
    *, media_bucket: str, recordings_bucket: str, **options: Any
) -> dict[str, dict[str, Any]]:
    backend = "config.s3.SharedClientS3Storage"
    return {
        "default": {"BACKEND": backend, "OPTIONS": {**options, "bucket_name": media_bucket}},
        "recordings": {
            "BACKEND": backend,
            "OPTIONS": {**options, "bucket_name": recordings_bucket},
        },
    }
