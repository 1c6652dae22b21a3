"""Field types that every source schema shares."""

import json
import re
from functools import cache
from pathlib import Path
from typing import Annotated

from django.conf import settings
from pydantic import AfterValidator, BaseModel, ConfigDict, StringConstraints

from content.source.files import SLUG_MAX_LENGTH, SLUG_PATTERN
from content.source.text import strip_markers
from content.source.translations import check_language


class SourceModel(BaseModel):
    model_config = ConfigDict(extra="forbid", frozen=True)


def collapse_whitespace(text: str) -> str:
    collapsed = " ".join(text.split())
    if not collapsed:
        raise ValueError("must not be empty")
    return collapsed


def check_markers(text: str) -> str:
    if re.search("[<>]", strip_markers(text)):
        raise ValueError(f"has an empty, nested or unbalanced <> marker: {text!r}")
    return text


def reject_markers(text: str) -> str:
    if re.search("[<>]", text):
        raise ValueError(f"must not have a <> marker: {text!r}")
    return text


@cache
def load_icon_names(glyph_map_path: Path) -> frozenset[str] | None:
    """Return the MaterialIcons names, or None on a server without the app's packages."""
    if not glyph_map_path.exists():
        return None
    return frozenset(json.loads(glyph_map_path.read_text(encoding="utf-8")))


def check_icon(name: str) -> str:
    icon_names = load_icon_names(settings.ICON_GLYPH_MAP)
    if icon_names is not None and name not in icon_names:
        raise ValueError(f"{name!r} is not a MaterialIcons name")
    return name


Text = Annotated[str, AfterValidator(collapse_whitespace)]
PlainText = Annotated[Text, AfterValidator(reject_markers)]
MarkedText = Annotated[Text, AfterValidator(check_markers)]
Slug = Annotated[str, StringConstraints(pattern=SLUG_PATTERN, max_length=SLUG_MAX_LENGTH)]
Icon = Annotated[str, AfterValidator(check_icon)]


class Localized(SourceModel):
    vi: Annotated[Text, AfterValidator(lambda text: check_language(text, "vi"))]
    ja: Annotated[Text, AfterValidator(lambda text: check_language(text, "ja"))]
    es: Annotated[Text, AfterValidator(lambda text: check_language(text, "es"))]
    pt: Annotated[Text, AfterValidator(lambda text: check_language(text, "pt"))]
    th: Annotated[Text, AfterValidator(lambda text: check_language(text, "th"))]
    id: Annotated[Text, AfterValidator(lambda text: check_language(text, "id"))]


class Title(Localized):
    en: Text
