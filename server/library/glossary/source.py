"""Loads the files under content/glossary/. docs/glossary.md describes them."""

from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from dataclasses import dataclass, field

from pydantic import TypeAdapter

from content.source.fields import Localized, SourceModel
from content.source.files import SourceReader
from library.glossary.entries import Entry, iterate_number_word_entries, parse_entry
from library.glossary.patterns import Pattern, parse_patterns

LINES = TypeAdapter(dict[str, str])
LINES_BY_READ = TypeAdapter(dict[str, dict[str, str]])
DEFAULTS_PATH = "glossary/defaults.yaml"
FORMS_PATH = "glossary/forms.yaml"
NUMBERS_PATH = "glossary/numbers.yaml"


class NumbersSource(SourceModel):
    numeral: Localized


@dataclass(frozen=True)
class Rule:
    entry: Entry
    pattern: Pattern
    path: str
    read_id: str | None = None


@dataclass
class GlossarySource:
    entries: dict[str, Entry] = field(default_factory=dict)
    extra_forms: dict[Entry, list[str]] = field(default_factory=dict)
    defaults: dict[str, Entry] = field(default_factory=dict)
    rules: list[Rule] = field(default_factory=list)
    numeral_meanings: dict[str, str] = field(default_factory=dict)

    def get_entry(self, entry_id: str) -> Entry:
        if entry_id not in self.entries:
            raise ValueError(f"entry {entry_id!r} is not in glossary/lexicon/")
        return self.entries[entry_id]


@contextmanager
def record_error(reader: SourceReader, path: str, key: str) -> Iterator[None]:
    """Report a ValueError for one line, and let the other lines load."""
    try:
        yield
    except ValueError as error:
        reader.add_errors(path, [(key, str(error))])


def load_glossary(reader: SourceReader) -> GlossarySource:
    number_words = {entry.id: entry for entry in iterate_number_word_entries()}
    glossary = GlossarySource(entries={**number_words, **load_entries(reader)})
    if numbers := reader.load_optional_file(NUMBERS_PATH, TypeAdapter(NumbersSource)):
        glossary.numeral_meanings = dict(numbers.numeral)
    for entry_id, line in (reader.load_optional_file(FORMS_PATH, LINES) or {}).items():
        with record_error(reader, FORMS_PATH, entry_id):
            forms = [form.strip() for form in line.split("|") if form.strip()]
            glossary.extra_forms[glossary.get_entry(entry_id)] = forms
    for form, entry_id in (reader.load_optional_file(DEFAULTS_PATH, LINES) or {}).items():
        with record_error(reader, DEFAULTS_PATH, form):
            glossary.defaults[form] = glossary.get_entry(entry_id)

    def add_rules(lines: Mapping[str, str], path: str, read_id: str | None = None) -> None:
        for entry_id, line in lines.items():
            with record_error(reader, path, f"{read_id}.{entry_id}" if read_id else entry_id):
                entry = glossary.get_entry(entry_id)
                patterns = parse_patterns(line)
                glossary.rules += [Rule(entry, pattern, path, read_id) for pattern in patterns]

    for path in reader.list_files("glossary/rules"):
        add_rules(reader.load_file(path, LINES) or {}, path)
    for path in reader.list_files("glossary/overrides"):
        for read_id, lines in (reader.load_file(path, LINES_BY_READ) or {}).items():
            add_rules(lines, path, read_id)
    return glossary


def load_entries(reader: SourceReader) -> dict[str, Entry]:
    entries = {}
    paths_by_id: dict[str, str] = {}
    for path in reader.list_files("glossary/lexicon"):
        for entry_id, line in (reader.load_file(path, LINES) or {}).items():
            with record_error(reader, path, entry_id):
                if paths_by_id.setdefault(entry_id, path) != path:
                    raise ValueError(f"is also in {paths_by_id[entry_id]}")
                entries[entry_id] = parse_entry(entry_id, line)
    return entries
