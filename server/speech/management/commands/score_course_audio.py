import os
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from functools import partial
from pathlib import Path
from typing import Any

from django.conf import settings
from django.core.files.storage import default_storage
from django.core.management.base import BaseCommand, CommandError, CommandParser
from tqdm import tqdm

from content.compilation.media import MediaCollector
from content.compilation.missions import MissionCompiler
from content.compilation.tiles import TileFormatter
from content.pipeline.loading import load_content
from content.source.schema import MissionSource
from media.paths import build_media_path
from media.services import MediaRequest
from media.storage import render_if_missing
from speech.scoring.audio import decode_audio
from speech.scoring.results import YELLOW_CONFIDENCE, Scorer, Target
from speech.tasks import load_scorer

MIN_CLEAN_SHARE = 0.99


@dataclass(frozen=True)
class CourseSentence:
    mission_id: str
    pronunciations: dict[str, str]
    request: MediaRequest


class Command(BaseCommand):
    help = "Score the stored audio of each course sentence against its text, and list red words."
    requires_system_checks = []

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("mission_ids", nargs="*", help="Default: every mission.")
        parser.add_argument("--content-directory", type=Path, default=settings.CONTENT_DIR)

    def handle(
        self, *args: Any, mission_ids: list[str], content_directory: Path, **options: Any
    ) -> None:
        missions = load_content(content_directory).missions
        if unknown_ids := set(mission_ids) - set(missions):
            raise CommandError(f"No valid mission has the id {', '.join(sorted(unknown_ids))}.")
        sentences = [
            sentence
            for mission_id in mission_ids or missions
            for sentence in list_sentences(mission_id, missions[mission_id])
        ]
        if not sentences:
            raise CommandError(f"{content_directory} has no valid mission.")

        check = partial(describe_fault, load_scorer(settings.SPEECH_SCORER))
        fault_count = 0
        with ThreadPoolExecutor(os.cpu_count()) as executor:
            results = tqdm(executor.map(check, sentences), total=len(sentences), disable=None)
            for fault in filter(None, results):
                fault_count += 1
                self.stdout.write(fault)
        clean_share = 1 - fault_count / len(sentences)
        self.stdout.write(f"{clean_share:.2%} of {len(sentences)} sentences have no red word.")
        if clean_share < MIN_CLEAN_SHARE:
            raise CommandError(f"At least {MIN_CLEAN_SHARE:.0%} must have no red word.")


def list_sentences(mission_id: str, mission: MissionSource) -> list[CourseSentence]:
    media = MediaCollector()
    compiler = MissionCompiler(mission_id, mission, "unused", media, TileFormatter([]))
    for order, lesson in enumerate(mission.lessons, start=1):
        compiler.compile_lesson(lesson, order)
    compiler.compile_roleplay()
    return [
        CourseSentence(mission_id, mission.pronunciations, request)
        for request in dict.fromkeys(media.sentence_requests)
        if request.speed == "normal" and not request.is_video
    ]


def describe_fault(scorer: Scorer, sentence: CourseSentence) -> str | None:
    request = sentence.request
    render_if_missing(request)
    with default_storage.open(build_media_path(request)) as audio_file:
        samples = decode_audio(audio_file.read())
    result = scorer.score_samples(samples, Target([request.text], sentence.pronunciations))
    red_words = [
        word.word or "(extra word)" for word in result.words if word.confidence < YELLOW_CONFIDENCE
    ]
    if result.words and not red_words:
        return None
    problem = " ".join(red_words) or result.outcome
    return f"{sentence.mission_id}\t{request.speaker}\t{request.text}\t{problem}"
