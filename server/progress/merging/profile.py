from progress.events import Event
from progress.models import Profile


def merge_profile(profile: Profile, events: list[Event]) -> None:
    """Keep the latest value of each setting. Every event also reports the device's timezone."""
    for event in events:
        changes = {"timezone": event.timezone, **event.data.get("changes", {})}
        if "ui_lang" in changes:
            changes["uses_english_ui"] = changes.pop("ui_lang") == "en"
        for name, value in changes.items():
            if event.version > profile.field_versions.get(name, ""):
                profile.field_versions[name] = event.version
                setattr(profile, name, value)
    profile.save()
