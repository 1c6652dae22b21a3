import json
from dataclasses import replace
from pathlib import Path
from typing import Any

from django.core.management.base import CommandError, CommandParser

from config.languages import EXPLANATION_LANGUAGES
from content.management.base import ContentCommand
from content.pipeline.compilation import InvalidContentError, compile_content
from content.pipeline.export import export_replies
from content.pipeline.loading import load_content


class Command(ContentCommand):
    help = "Write the courses and templates as the API returns them. Needs no database."

    def add_arguments(self, parser: CommandParser) -> None:
        super().add_arguments(parser)
        parser.add_argument("--lang", required=True, choices=EXPLANATION_LANGUAGES)
        parser.add_argument("--output", required=True, type=Path, help="The JSON file to write.")

    def handle(self, *args: Any, **options: Any) -> None:
        source = replace(load_content(options["content_directory"]), reads={})
        try:
            content = compile_content(source)
        except InvalidContentError as error:
            raise CommandError(f"Nothing was exported. {error}") from error
        text = json.dumps(export_replies(content, options["lang"]), ensure_ascii=False)
        output_path: Path = options["output"]
        try:
            output_path.parent.mkdir(parents=True, exist_ok=True)
            output_path.write_text(text, encoding="utf-8")
        except OSError as error:
            raise CommandError(f"Cannot write {output_path}: {error}") from error
