import uuid
from datetime import UTC, datetime
from typing import Any


def build_event(
    event_type: str, occurred_at: datetime | str | None = None, timezone: str = "UTC", **fields: Any
) -> dict[str, Any]:
    """Return an event as the app sends it. `fields` are camelCase."""
    occurred_at = occurred_at or datetime.now(UTC)
    return {
        "id": str(uuid.uuid4()),
        "type": event_type,
        "occurredAt": occurred_at if isinstance(occurred_at, str) else occurred_at.isoformat(),
        "timezone": timezone,
        **fields,
    }
