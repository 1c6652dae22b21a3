import json
from pathlib import Path
from typing import Any

from django.core.management.base import CommandError, CommandParser

from content.management.base import ContentCommand
from content.pipeline.completeness import count_content, find_completeness_errors
from content.pipeline.loading import load_content
from content.pipeline.validation import find_errors


def resolve_source_path(path: Path, directory: Path) -> Path:
    """Return `path` relative to `directory`. It may also start with the directory's own name."""
    for root in (directory, directory.parent, Path.cwd()):
        resolved_path = (root / path).resolve()
        if resolved_path.exists() and resolved_path.is_relative_to(directory):
            return resolved_path.relative_to(directory)
    raise CommandError(f"{path} is not a file or directory in {directory}.")


class Command(ContentCommand):
    help = "Check the content source files, and name the file and field of each error."

    def add_arguments(self, parser: CommandParser) -> None:
        super().add_arguments(parser)
        parser.add_argument(
            "paths", nargs="*", type=Path, help="Report only the errors of these paths."
        )
        parser.add_argument("--json", action="store_true", help="Print the content's counts.")
        parser.add_argument(
            "--require-complete",
            action="store_true",
            help="Also require the totals, every listed mission, and full glossary coverage.",
        )

    def handle(self, *args: Any, **options: Any) -> None:
        directory = options["content_directory"].resolve()
        paths = [resolve_source_path(path, directory) for path in options["paths"]] or [Path()]
        source = load_content(directory)
        errors = list(find_errors(source))
        if options["require_complete"]:
            errors += find_completeness_errors(source)
        errors = [error for error in errors if any(map(Path(error.path).is_relative_to, paths))]
        for error in sorted(errors, key=lambda error: error.path):
            self.stderr.write(str(error))
        if options["json"]:
            self.stdout.write(json.dumps(count_content(source), indent=2))
        if errors:
            raise CommandError(f"Found {len(errors)} content errors.")
        if not options["json"]:
            self.stdout.write("The content is valid.")
