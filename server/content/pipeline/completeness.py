"""Content totals, and the rules that only a finished catalog meets."""

from collections import Counter
from collections.abc import Iterator

from content.pipeline.loading import ContentSource
from content.source.files import SourceError
from speech.text.phonemes import PHONEMES

# Use, React, Own and the two reviews.
CHALLENGES_PER_CONCEPT = 5
MIN_MISSION_COUNT = 55
MIN_LESSON_COUNT = 179
MIN_BADGE_COUNT = 108
MIN_READ_COUNTS = {"case-study": 78, "skill": 78}
MIN_TEMPLATE_COUNTS = {"leave": 52, "client": 52, "recap": 52, "report": 52}


def count_content(source: ContentSource) -> dict[str, float]:
    lessons = [lesson for mission in source.missions.values() for lesson in mission.lessons]
    concept_count = sum(len(lesson.concepts) for lesson in lessons)
    coverage = Counter(
        bool(token.entry.meanings)
        for read in source.annotated_reads.values()
        for _, _, token in read.iterate_tokens()
    )
    return {
        "mission_count": len(source.missions),
        "lesson_count": len(lessons),
        "concept_count": concept_count,
        "challenge_count": CHALLENGES_PER_CONCEPT * concept_count,
        "roleplay_count": sum(bool(mission.roleplay) for mission in source.missions.values()),
        "read_count": len(source.reads),
        "template_count": len(source.templates),
        "badge_count": len(source.badges),
        "glossary_coverage": coverage[True] / coverage.total() if coverage else 0.0,
    }


def find_completeness_errors(source: ContentSource) -> Iterator[SourceError]:
    yield from check_totals(source)
    yield from check_references(source)
    yield from check_glossary(source)


def check_totals(source: ContentSource) -> Iterator[SourceError]:
    lesson_count = sum(len(mission.lessons) for mission in source.missions.values())
    read_counts = Counter[str](read.kind for read in source.reads.values())
    template_counts = Counter[str](template.category for template in source.templates.values())
    totals = [
        ("missions", "missions", len(source.missions), MIN_MISSION_COUNT),
        ("missions", "lessons", lesson_count, MIN_LESSON_COUNT),
        ("badges.yaml", "badges", len(source.badges), MIN_BADGE_COUNT),
        ("tips.yaml", "tips", len(source.tips), len(PHONEMES)),
        *(
            ("reads", f"{kind} reads", read_counts[kind], minimum)
            for kind, minimum in MIN_READ_COUNTS.items()
        ),
        *(
            ("templates", f"{category} templates", template_counts[category], minimum)
            for category, minimum in MIN_TEMPLATE_COUNTS.items()
        ),
    ]
    for path, name, count, minimum in totals:
        if count < minimum:
            yield SourceError(path, "", f"has {count} {name}; expected at least {minimum}")


def check_references(source: ContentSource) -> Iterator[SourceError]:
    for mission_id in source.levels_by_mission:
        if mission_id not in source.missions:
            yield SourceError("courses.yaml", mission_id, "has no valid file in missions/")
    for mission_id, mission in source.missions.items():
        if mission.template and mission.template not in source.templates:
            message = f"{mission.template!r} has no valid file in templates/"
            yield SourceError(f"missions/{mission_id}.yaml", "template", message)


def check_glossary(source: ContentSource) -> Iterator[SourceError]:
    for read_id, read in source.annotated_reads.items():
        uncovered_words: dict[str, set[str]] = {}
        for level, sentence, token in read.iterate_tokens():
            if not token.entry.meanings:
                field = level if level == "title" else f"levels.{level}"
                uncovered_words.setdefault(field, set()).add(sentence.text[token.start : token.end])
        for field, words in uncovered_words.items():
            message = f"has words without a glossary entry: {', '.join(sorted(words))}"
            yield SourceError(f"reads/{read_id}.yaml", field, message)
    for rule in source.glossary.rules:
        if rule.read_id and rule not in source.annotator.matched_rules:
            message = f"pattern {rule.pattern.source!r} matches nothing in the read"
            yield SourceError(rule.path, f"{rule.read_id}.{rule.entry.id}", message)
