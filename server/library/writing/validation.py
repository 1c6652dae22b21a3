"""Rules for writing templates."""

import re
from collections.abc import Collection, Iterator, Mapping

from content.source.files import FieldError
from content.source.text import normalize_answer
from content.validation.duplicates import Occurrence
from library.writing.schema import FIELD_REFERENCE, TemplateSentenceSource, TemplateSource

# The longest sentence that a draft stores.
MAX_SENTENCE_LENGTH = 300


def check_template(
    template: TemplateSource, *, field_ids: Collection[str], cue_keys: Collection[str]
) -> Iterator[FieldError]:
    for field_id in template.list_field_ids():
        if field_id not in field_ids:
            yield f"{{{field_id}}}", "is not in template-fields.yaml"
    for path, sentence in template.iterate_sentences():
        if isinstance(sentence.cue, str) and sentence.cue not in cue_keys:
            yield f"{path}.cue", f"{sentence.cue!r} is not in template-cues.yaml"
        for field, message in check_sentence(sentence, template.list_field_ids()):
            yield f"{path}.{field}", message


def check_sentence(
    sentence: TemplateSentenceSource, used_field_ids: Collection[str]
) -> Iterator[FieldError]:
    texts = {
        "text": sentence.text,
        **{f"accepted[{index}]": text for index, text in enumerate(sentence.accepted)},
        **{f"distractors[{index}]": text for index, text in enumerate(sentence.distractors)},
    }
    for field, text in texts.items():
        if re.search("[{}]", FIELD_REFERENCE.sub("", text)):
            yield field, f"has an unbalanced brace: {text!r}"
        if not normalize_answer(text):
            yield field, f"has no word: {text!r}"
        if len(text) > MAX_SENTENCE_LENGTH:
            yield field, f"has {len(text)} characters; expected at most {MAX_SENTENCE_LENGTH}"
        for field_id in FIELD_REFERENCE.findall(text):
            if field_id not in used_field_ids:
                yield field, f"uses {{{field_id}}}, which no text of the template uses"
    for field, items in (
        ("accepted", [sentence.text, *sentence.accepted]),
        ("distractors", sentence.distractors),
    ):
        if len({normalize_answer(item) for item in items}) < len(items):
            yield field, "repeats an item or the text, ignoring case and punctuation"


def iterate_template_occurrences(templates: Mapping[str, TemplateSource]) -> Iterator[Occurrence]:
    """Greetings and sign-offs are formulas, so only titles and body sentences are unique."""
    for template_id, template in templates.items():
        path = f"templates/{template_id}.yaml"
        yield Occurrence("template title", template.title.en, path, "title.en")
        for index, sentence in enumerate(template.body):
            text = normalize_answer(sentence.text)
            yield Occurrence("template sentence", text, path, f"body[{index}].text")
