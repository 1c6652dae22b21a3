"""Builds the lesson, concept, roleplay and speech target rows of one mission."""

from collections.abc import Sequence
from dataclasses import dataclass, field

from content.compilation.challenges import build_versioned_id, compile_challenge
from content.compilation.media import Document, MediaCollector
from content.compilation.tiles import TileFormatter
from content.constants import Speaker
from content.models import Concept, Lesson, PublishedModel, Roleplay, SpeechTarget
from content.source.schema import ChallengeSource, ConceptSource, LessonSource, MissionSource
from content.source.text import find_marked_ranges, split_words, strip_markers
from speech.text import format_ipa

MINUTES_PER_CONCEPT = 1.25
OTHER_SPEAKER: dict[Speaker, Speaker] = {"maya": "daniel", "daniel": "maya"}


@dataclass
class MissionCompiler:
    """The compile methods add to `rows` and `media`."""

    mission_id: str
    mission: MissionSource
    backdrop: str
    media: MediaCollector
    formatter: TileFormatter
    rows: list[PublishedModel] = field(default_factory=list)

    def compile_lesson(self, lesson: LessonSource, order: int) -> Document:
        """Return the lesson's summary."""
        with self.media.record_keys() as media_keys:
            concepts = [self.compile_concept(concept, lesson.id) for concept in lesson.concepts]
        summary = {
            "id": lesson.id,
            "title": dict(lesson.title),
            "est_minutes": round(MINUTES_PER_CONCEPT * len(concepts)),
            "concept_ids": [concept.id for concept in lesson.concepts],
        }
        document = {**summary, "mission_id": self.mission_id, "order": order, "concepts": concepts}
        self.rows.append(
            Lesson(
                id=lesson.id, mission_id=self.mission_id, document=document, media_keys=media_keys
            )
        )
        return summary

    def compile_concept(self, concept: ConceptSource, lesson_id: str) -> Document:
        is_grammar = concept.kind == "grammar"
        has_ipa = not is_grammar and not concept.say
        meet_audio = self.build_audio(concept.say or concept.text, concept.example.speaker)
        example = self.build_sentence(concept.example.text, concept.example.speaker)
        translation = dict(concept.example.translation)
        shared_fields = {
            "id": concept.id,
            "lesson_id": lesson_id,
            "kind": "grammar" if is_grammar else "word",
            "text": concept.text,
            "meaning": dict(concept.meaning),
        }
        summary = {**shared_fields, **meet_audio, "example": example, "translation": translation}
        self.rows.append(Concept(id=concept.id, lesson_id=lesson_id, document=summary))
        meet_step = {"id": f"{concept.id}.meet", "type": "meet", "prompt": concept.text}
        hear_step = {
            "id": build_versioned_id(f"{concept.id}.hear", example["text"]),
            "type": "hear",
            "speaker": concept.example.speaker,
            "prompt": example["text"],
            "translation": translation,
        }
        use_challenge = self.build_challenge(concept, concept.use, "use")
        return {
            **shared_fields,
            "part_of_speech": None if is_grammar else concept.kind,
            "ipa": format_ipa(concept.text, self.mission.pronunciations) if has_ipa else None,
            "strict_form": concept.strict_form,
            "explanation": dict(concept.explanation),
            "steps": [
                {**meet_step, **meet_audio},
                {**hear_step, **example},
                {"id": use_challenge["id"], "type": "use", "challenge": use_challenge},
                self.compile_react_step(concept),
                self.compile_own_step(concept),
            ],
            "reviews": [
                self.build_challenge(concept, review, f"review-{number}")
                for number, review in enumerate(concept.reviews, start=1)
            ],
        }

    def compile_react_step(self, concept: ConceptSource) -> Document:
        speaker = concept.example.speaker
        question = strip_markers(concept.react.question)
        video_url = self.media.add_video(
            question, speaker, self.backdrop, self.get_spoken_text(question)
        )
        audio = self.build_audio(question, speaker)
        replies = [
            self.build_sentence(reply, OTHER_SPEAKER[speaker]) for reply in concept.react.replies
        ]
        return {
            "id": self.compile_target(f"{concept.id}.react", replies, concept, "react"),
            "type": "react",
            "speaker": speaker,
            "prompt": question,
            "video_url": video_url,
            "answers": replies,
            **audio,
        }

    def compile_own_step(self, concept: ConceptSource) -> Document:
        example = concept.example
        wordings = [
            self.build_sentence(text, example.speaker) for text in (example.text, *example.accepted)
        ]
        return {
            "id": self.compile_target(f"{concept.id}.own", wordings, concept, "own"),
            "type": "own",
            "prompt": dict(example.translation),
            "answers": wordings,
        }

    def compile_roleplay(self) -> str:
        """Return the roleplay's id."""
        roleplay_id = f"{self.mission_id}-roleplay"
        turns = []
        with self.media.record_keys() as media_keys:
            for number, turn in enumerate(self.mission.roleplay, start=1):
                sentence = self.build_sentence(turn.text, turn.speaker)
                turns.append(
                    {
                        "id": self.compile_target(f"{self.mission_id}.turn-{number}", [sentence]),
                        "speaker": turn.speaker,
                        "translation": dict(turn.translation),
                        "concept_ids": turn.concepts,
                        **sentence,
                    }
                )
        document = {"id": roleplay_id, "mission_id": self.mission_id, "turns": turns}
        self.rows.append(
            Roleplay(
                id=roleplay_id, mission_id=self.mission_id, document=document, media_keys=media_keys
            )
        )
        return roleplay_id

    def compile_target(
        self,
        id_prefix: str,
        sentences: Sequence[Document],
        concept: ConceptSource | None = None,
        step_type: str = "",
    ) -> str:
        """Return the speech target's id. A target without `concept` is a roleplay turn."""
        answers = [sentence["text"] for sentence in sentences]
        strict_form = concept is not None and concept.strict_form
        target = SpeechTarget(
            id=build_versioned_id(id_prefix, answers, strict_form),
            ref_type=SpeechTarget.RefType.STEP if concept else SpeechTarget.RefType.TURN,
            step_type=step_type,
            concept_id=concept.id if concept else None,
            answers=answers,
            pronunciations=self.mission.pronunciations,
            strict_form=strict_form,
            audio_url=sentences[0]["audio_url"],
            slow_audio_url=sentences[0]["slow_audio_url"],
        )
        self.rows.append(target)
        for word in split_words(" ".join(answers)):
            self.media.add_word_audio(word)
        return target.id

    def build_challenge(
        self, concept: ConceptSource, challenge: ChallengeSource, name: str
    ) -> Document:
        return compile_challenge(
            challenge,
            id_prefix=f"{concept.id}.{name}",
            sentence=self.build_sentence(challenge.sentence, concept.example.speaker),
            formatter=self.formatter,
        )

    def build_sentence(self, marked_text: str, speaker: Speaker) -> Document:
        text = strip_markers(marked_text)
        highlights = [
            {"start": start, "end": end} for start, end in find_marked_ranges(marked_text)
        ]
        return {"text": text, "highlights": highlights, **self.build_audio(text, speaker)}

    def build_audio(self, text: str, speaker: Speaker) -> Document:
        return self.media.add_audio(text, speaker, self.get_spoken_text(text))

    def get_spoken_text(self, text: str) -> str | None:
        return self.mission.spoken.get(text)
