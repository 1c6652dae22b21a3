"""Closed value sets that the source schema and the API share."""

from typing import Literal, get_args

ReadLevel = Literal["A2", "B1", "B2"]
ReadKind = Literal["case-study", "skill"]
ReadTopic = Literal[
    "strategy",
    "marketing",
    "operations",
    "innovation",
    "customers",
    "leadership",
    "meetings",
    "writing",
    "teamwork",
    "presenting",
    "productivity",
    "career",
]
TemplateCategory = Literal["leave", "client", "recap", "report"]

READ_LEVELS: tuple[ReadLevel, ...] = get_args(ReadLevel)
READ_KINDS: tuple[ReadKind, ...] = get_args(ReadKind)
READ_TOPICS: tuple[ReadTopic, ...] = get_args(ReadTopic)
TEMPLATE_CATEGORIES: tuple[TemplateCategory, ...] = get_args(TemplateCategory)
PARTS_OF_SPEECH = (
    "noun",
    "verb",
    "adjective",
    "adverb",
    "pronoun",
    "determiner",
    "preposition",
    "conjunction",
    "interjection",
    "phrase",
    "contraction",
    "name",
    "number",
)
