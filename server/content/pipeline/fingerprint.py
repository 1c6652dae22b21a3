"""Detects whether publishing would change anything, without parsing the source."""

import hashlib
import json
from pathlib import Path

from django.conf import settings

# The published rows depend on this code and on the locked dictionaries, as well as on the source.
CODE_PATTERNS = (
    "content/**/*.py",
    "library/**/*.py",
    "media/descriptors.py",
    "media/paths.py",
    "speech/text/*.py",
    "poetry.lock",
)


def compute_fingerprint(directory: Path) -> str:
    digest = hashlib.sha256(json.dumps([settings.MEDIA_URL, settings.CHARACTER_VOICES]).encode())
    searches = [(directory, "**/*.yaml"), *((settings.BASE_DIR, item) for item in CODE_PATTERNS)]
    for root, pattern in searches:
        for path in sorted(root.glob(pattern)):
            digest.update(path.relative_to(root).as_posix().encode())
            digest.update(hashlib.sha256(path.read_bytes()).digest())
    return digest.hexdigest()
