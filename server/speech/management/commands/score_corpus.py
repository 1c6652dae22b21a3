import json
from dataclasses import asdict
from pathlib import Path
from typing import Any

from django.conf import settings
from django.core.management.base import BaseCommand, CommandError, CommandParser
from tqdm import tqdm

from speech.scoring.audio import decode_audio
from speech.scoring.results import Target
from speech.serializers import AttemptWordSerializer
from speech.tasks import load_scorer


class Command(BaseCommand):
    help = "Score each recording in DIRECTORY/labels.jsonl against its text."
    requires_system_checks = []

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("directory", type=Path)
        parser.add_argument("--output", type=Path, required=True, help="a JSON Lines file")

    def handle(self, *args: Any, directory: Path, output: Path, **options: Any) -> None:
        labels_path = directory / "labels.jsonl"
        try:
            lines = labels_path.read_text(encoding="utf-8-sig").splitlines()
            output_file = output.open("w", encoding="utf-8")
        except (OSError, ValueError) as error:
            raise CommandError(str(error)) from error
        with output_file:
            for line_number, line in enumerate(tqdm(lines, disable=None), start=1):
                if not line.strip():
                    continue
                try:
                    audio, text = parse_label(line)
                    samples = decode_audio((directory / audio).read_bytes())
                except (OSError, ValueError) as error:
                    raise CommandError(f"{labels_path}:{line_number}: {error}") from error
                result = load_scorer(settings.SPEECH_SCORER).score_samples(samples, Target([text]))
                words = AttemptWordSerializer(asdict(result)["words"], many=True).data
                print(json.dumps({"audio": audio, "words": words}), file=output_file)


def parse_label(line: str) -> tuple[str, str]:
    match json.loads(line):
        case {"audio": str(audio), "text": str(text)}:
            return audio, text
    raise ValueError('The line must be an object with the strings "audio" and "text".')
