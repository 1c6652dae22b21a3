from typing import Any


def build_identity_providers(
    *,
    apple_bundle_id: str,
    apple_team_id: str,
    apple_key_id: str,
    apple_private_key: str,
    google_client_id: str,
) -> dict[str, Any]:
    """Return the value of allauth's SOCIALACCOUNT_PROVIDERS setting."""
    return {
        "apple": {
            "APP": {
                "client_id": apple_bundle_id,
                "key": apple_team_id,
                "secret": apple_key_id,
                "settings": {"certificate_key": apple_private_key},
            }
        },
        "google": {"APP": {"client_id": google_client_id}},
    }
