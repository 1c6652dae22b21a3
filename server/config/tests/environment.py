import os
import secrets
from pathlib import Path

SERVER_DIRECTORY = Path(__file__).resolve().parents[2]


def build_production_environment(directory: Path, **overrides: str) -> dict[str, str]:
    """Return .env.example with throwaway secrets. `directory` receives the key file."""
    lines = (SERVER_DIRECTORY / ".env.example").read_text().splitlines()
    assignments = [line.split("=", 1) for line in lines if line and not line.startswith("#")]
    key_file = directory / "apple-sign-in.p8"
    key_file.touch()
    return {
        "PATH": os.environ["PATH"],
        **{name: value.strip('"') for name, value in assignments},
        "DJANGO_SETTINGS_MODULE": "config.settings.production",
        "SECRET_KEY": secrets.token_urlsafe(50),
        "APPLE_SIGN_IN_KEY_FILE": str(key_file),
        **overrides,
    }
