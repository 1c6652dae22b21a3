"""Builds a writing template's row."""

from collections.abc import Mapping
from dataclasses import dataclass

from content.compilation.media import Document
from content.compilation.shuffling import shuffle_tiles
from content.compilation.tiles import TileFormatter
from content.source.fields import Localized
from library.models import Template
from library.writing.schema import FieldSource, TemplateSentenceSource, TemplateSource

PARAGRAPH_STARTS = frozenset({"greeting", "body[0]", "sign_off"})


@dataclass
class TemplateCompiler:
    fields: Mapping[str, FieldSource]
    cues: Mapping[str, Localized]
    formatter: TileFormatter

    def compile_template(self, template_id: str, template: TemplateSource) -> Template:
        sentences = [
            self.build_sentence(sentence, template_id, path)
            for path, sentence in template.iterate_sentences()
        ]
        summary = {
            "id": template_id,
            "category": template.category,
            "title": dict(template.title),
            "sentence_count": len(sentences),
        }
        fields = [
            {"id": field_id, **self.fields[field_id].model_dump()}
            for field_id in template.list_field_ids()
        ]
        document = {
            **summary,
            "subject": template.subject,
            "fields": fields,
            "sentences": sentences,
        }
        return Template(id=template_id, summary=summary, document=document)

    def build_sentence(
        self, sentence: TemplateSentenceSource, template_id: str, path: str
    ) -> Document:
        tiles = shuffle_tiles(
            self.formatter.format_tiles(sentence.text.split()),
            self.formatter.format_distractors(sentence.distractors),
            [sentence.text, *sentence.accepted],
            seed=f"{template_id}.{path}",
        )
        return {
            "target": sentence.text,
            "accepted": sentence.accepted,
            "tiles": tiles,
            "cue": dict(self.cues[sentence.cue] if isinstance(sentence.cue, str) else sentence.cue),
            "starts_paragraph": sentence.new_paragraph or path in PARAGRAPH_STARTS,
        }
