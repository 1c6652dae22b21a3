"""Reads YAML source files into typed models and records where they are wrong."""

import re
import unicodedata
from collections.abc import Hashable, Iterable
from dataclasses import dataclass, field
from pathlib import Path
from typing import Any, TypeVar

import yaml
from pydantic import TypeAdapter, ValidationError

Model = TypeVar("Model")

# A field path and a message. Checks yield these, and the caller adds the file.
FieldError = tuple[str, str]

SLUG_PATTERN = r"^[a-z0-9]+(-[a-z0-9]+)*$"
SLUG_MAX_LENGTH = 64
STRAIGHT_CHARACTERS = str.maketrans(
    {"\u2018": "'", "\u2019": "'", "\u201c": '"', "\u201d": '"', "\u00a0": " "}
)
CURLY_QUOTED_SCALAR = re.compile("\u201c([^\u201c\u201d]*)\u201d")


@dataclass(frozen=True)
class SourceError:
    path: str
    field: str
    message: str

    def __str__(self) -> str:
        return ": ".join(part for part in (self.path, self.field, self.message) if part)


class StringLoader(yaml.CBaseLoader):
    """Loads every scalar as a normalized string, and rejects duplicate keys."""

    def construct_scalar(self, node: Any) -> str:
        value: str = node.value
        # An editor that curls quotes also curls the ones that were YAML syntax.
        if not node.style and (match := CURLY_QUOTED_SCALAR.fullmatch(value)):
            value = match[1]
        return unicodedata.normalize("NFC", value).translate(STRAIGHT_CHARACTERS)

    def construct_mapping(self, node: yaml.MappingNode, deep: bool = False) -> dict[Hashable, Any]:
        mapping = super().construct_mapping(node, deep)
        if len(mapping) < len(node.value):
            keys = set()
            for key_node, _ in node.value:
                key = self.construct_scalar(key_node)
                if key in keys:
                    raise yaml.MarkedYAMLError(
                        problem=f"duplicate key {key!r}", problem_mark=key_node.start_mark
                    )
                keys.add(key)
        return mapping


def format_location(location: Iterable[int | str]) -> str:
    parts = (f"[{part}]" if isinstance(part, int) else f".{part}" for part in location)
    return "".join(parts).removeprefix(".")


@dataclass
class SourceReader:
    """Loads files below `directory`. A file that fails yields no model and adds to `errors`."""

    directory: Path
    errors: list[SourceError] = field(default_factory=list)

    def add_errors(self, path: str, field_errors: Iterable[FieldError]) -> None:
        self.errors.extend(SourceError(path, *field_error) for field_error in field_errors)

    def read_text(self, path: str) -> str | None:
        try:
            return (self.directory / path).read_text(encoding="utf-8-sig")
        except (OSError, UnicodeDecodeError) as error:
            self.add_errors(path, [("", f"cannot be read as UTF-8 text: {error}")])
            return None

    def load_file(self, path: str, adapter: TypeAdapter[Model]) -> Model | None:
        text = self.read_text(path)
        if text is None:
            return None
        try:
            return adapter.validate_python(yaml.load(text, StringLoader))
        except yaml.MarkedYAMLError as error:
            line = f"line {error.problem_mark.line + 1}" if error.problem_mark else ""
            self.add_errors(path, [(line, f"invalid YAML: {error.problem}")])
        except yaml.YAMLError as error:
            self.add_errors(path, [("", f"invalid YAML: {error}")])
        except ValidationError as error:
            for detail in error.errors():
                message = detail["msg"].removeprefix("Value error, ")
                self.add_errors(path, [(format_location(detail["loc"]), message)])
        return None

    def load_optional_file(self, path: str, adapter: TypeAdapter[Model]) -> Model | None:
        return self.load_file(path, adapter) if (self.directory / path).exists() else None

    def list_files(self, subdirectory: str) -> list[str]:
        files = (self.directory / subdirectory).glob("*.yaml")
        return sorted(f"{subdirectory}/{file.name}" for file in files)

    def load_directory(self, subdirectory: str, adapter: TypeAdapter[Model]) -> dict[str, Model]:
        """Return the models of `subdirectory` by id, which is the file name."""
        models = {}
        for path in self.list_files(subdirectory):
            file_id = Path(path).stem
            if not re.match(SLUG_PATTERN, file_id) or len(file_id) > SLUG_MAX_LENGTH:
                message = f"file name must be a slug of at most {SLUG_MAX_LENGTH} characters"
                self.add_errors(path, [("", message)])
            elif (model := self.load_file(path, adapter)) is not None:
                models[file_id] = model
        return models
